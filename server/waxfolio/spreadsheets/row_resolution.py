"""Turns the rows of a sheet into the items that they would add, or into rejections."""

from typing import Any, NamedTuple
from uuid import UUID, uuid5

from pydantic import ValidationError
from sqlalchemy.orm import Session

from waxfolio.catalog.card_refs import get_card_refs
from waxfolio.catalog.index import CatalogIndex, get_catalog_index
from waxfolio.catalog.schemas import CardDetails, CardRef
from waxfolio.schemas import Sport
from waxfolio.spreadsheets.card_details import RowCard, get_description, read_card
from waxfolio.spreadsheets.card_marks import infer_sport
from waxfolio.spreadsheets.cells import RejectedRowError, RowCells
from waxfolio.spreadsheets.copy_fields import read_copy_fields
from waxfolio.spreadsheets.entry import Entry, get_copy_key
from waxfolio.spreadsheets.layout import Layout
from waxfolio.spreadsheets.matching import match_row_cards
from waxfolio.spreadsheets.schemas import ImportField, Rejection, RejectionReason
from waxfolio.tabular.reader import Row, RowError
from waxfolio.vault.fields import CopyAttributes, ItemFields

ITEM_ID_NAMESPACE = UUID("5b0c6d0e-8f0a-4f43-9a57-2f6f1f1d7c21")
# A row's readings, candidates and parallels take far more memory than its entry.
ROW_BATCH_SIZE = 1000
ATTRIBUTE_NAMES = tuple(CopyAttributes.model_fields)
# Rows that differ only in these describe further copies of one item.
MERGED_FIELDS: dict[str, Any] = {
    "quantity": True,
    "notes": True,
    "added_at": True,
    "own_value": {"source", "date"},
}


class ParsedRow(NamedTuple):
    line_number: int
    card: RowCard
    fields: ItemFields
    item_id: UUID | None
    card_id: str


def parse_row(row: Row, layout: Layout, index: CatalogIndex) -> ParsedRow:
    try:
        row.check_cells()
    except RowError as error:
        raise RejectedRowError(RejectionReason.MALFORMED_ROW) from error
    cells = RowCells(row, layout)
    description = get_description(cells)
    try:
        card, fields = read_card(cells, index, description), read_copy_fields(cells, description)
    except ValidationError as error:
        raise RejectedRowError(RejectionReason.MALFORMED_ROW) from error
    item_id, card_id = cells.get_uuid(ImportField.ITEM_ID), cells.get_text(ImportField.CARD_ID)
    return ParsedRow(row.line_number, card, fields, item_id, card_id)


def is_same_card(card: CardRef, details: CardDetails) -> bool:
    """False if the user edited an exported row, whose card id then no longer applies."""
    names = ("player", "year", "set", "subset", "card_number", "parallel")
    return all((getattr(card, name) or None) == (getattr(details, name) or None) for name in names)


def build_entry(row: ParsedRow, resolved_card: CardRef, *, is_exported: bool) -> Entry:
    """An exported row states everything about its card; any other row only adds to the catalog."""
    details, card = row.card.details, resolved_card
    attributes = {name: getattr(details, name) for name in ATTRIBUTE_NAMES}
    if is_exported:
        card = card.model_copy(update={"team": details.team, "manufacturer": details.manufacturer})
    else:
        attributes = {name: value or getattr(card, name) for name, value in attributes.items()}
    row.fields.card_ref_id = card.id
    row.fields.attributes = CopyAttributes.model_validate(attributes)
    content_id = uuid5(ITEM_ID_NAMESPACE, row.fields.model_dump_json(exclude=MERGED_FIELDS))
    is_owner_card = not card.is_listed or (card is not resolved_card and card != resolved_card)
    return Entry(
        line_number=row.line_number,
        item_id=row.item_id or content_id,
        content_id=content_id,
        copy_key=get_copy_key(row.fields, card),
        is_listed=card.is_listed,
        is_owner_card=is_owner_card,
        quantity=row.fields.quantity,
        notes=row.fields.notes,
        added_at=row.fields.added_at,
        card_json=card.model_dump_json(),
        fields_json=row.fields.model_dump_json(exclude_defaults=True),
    )


def resolve_rows(
    session: Session, parsed_rows: list[ParsedRow], *, index: CatalogIndex, owner_key: str
) -> list[Entry]:
    card_ids = {row.card_id for row in parsed_rows if row.card_id}
    cards_by_id = get_card_refs(session, card_ref_ids=card_ids, owner_key=owner_key)
    matched_cards = match_row_cards(session, [row.card for row in parsed_rows])
    entries = []
    for parsed_row, matched_card in zip(parsed_rows, matched_cards, strict=True):
        candidates = filter(None, [cards_by_id.get(parsed_row.card_id), matched_card])
        same_cards = (card for card in candidates if is_same_card(card, parsed_row.card.details))
        exported_card = next(same_cards, None) if parsed_row.card_id else None
        card = exported_card or matched_card
        # The sport is guessed only now, since a wrong guess would rule out the listed card.
        is_sport_stated = "sport" in parsed_row.card.details.model_fields_set
        if not (card.is_listed or is_sport_stated) and card.sport == Sport.OTHER:
            card.sport = infer_sport(index, player=card.player, team=card.team)
        entries.append(build_entry(parsed_row, card, is_exported=exported_card is not None))
    return entries


def build_entries(
    session: Session, *, rows: list[Row], layout: Layout, owner_key: str
) -> tuple[list[Entry], list[tuple[Row, Rejection]]]:
    index = get_catalog_index(session)
    entries, rejections = [], []
    for start in range(0, len(rows), ROW_BATCH_SIZE):
        parsed_rows = []
        for row in rows[start : start + ROW_BATCH_SIZE]:
            try:
                parsed_rows.append(parse_row(row, layout, index))
            except RejectedRowError as error:
                rejections.append((row, error.rejection))
        entries += resolve_rows(session, parsed_rows, index=index, owner_key=owner_key)
    return entries, rejections
