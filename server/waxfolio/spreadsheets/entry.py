"""The form in which a preview holds all rows of a file at once."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from waxfolio.catalog.schemas import CardRef
from waxfolio.vault.fields import ItemFields
from waxfolio.vault.models import ItemRecord

CopyKey = tuple[str, int | None, str | None, float | None, str | None]


@dataclass(slots=True)
class Entry:
    """The item that a row would add.

    Its card and fields are JSON: as models, each row takes several times the memory, and the
    garbage collector stops all threads while it traverses them.
    """

    line_number: int
    # The exported id, else `content_id`: a repeated import finds its items even after edits.
    item_id: UUID
    content_id: UUID
    copy_key: CopyKey
    is_listed: bool
    # True if the card must be stored for its owner: it is unlisted, or they corrected it.
    is_owner_card: bool
    # These three change when rows are merged, and override `fields_json`.
    quantity: int
    notes: str
    added_at: datetime
    card_json: str
    fields_json: str

    def parse_card(self) -> CardRef:
        return CardRef.model_validate_json(self.card_json)

    def parse_fields(self) -> ItemFields:
        update = {"quantity": self.quantity, "notes": self.notes, "added_at": self.added_at}
        return ItemFields.model_validate_json(self.fields_json).model_copy(update=update)


def get_copy_key(item: ItemFields | ItemRecord, card: CardRef) -> CopyKey:
    """Use the id of `card`: an item keeps its unlisted id until its next price refresh."""
    serial_number = item.attributes.serial_number if item.attributes else None
    return card.id, serial_number, item.grader, item.grade, item.cert_number
