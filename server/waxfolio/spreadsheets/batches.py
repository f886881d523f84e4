"""Stores a previewed import in batches, which the app then applies one request at a time."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, insert
from sqlalchemy.orm import Session

from waxfolio.accounts.users import get_user
from waxfolio.accounts.viewer import format_user_key
from waxfolio.catalog.unlisted import add_unlisted_cards
from waxfolio.errors import ApiError, ErrorCode
from waxfolio.spreadsheets.entry import Entry
from waxfolio.spreadsheets.models import ImportBatch
from waxfolio.vault.changes import apply_changes
from waxfolio.vault.schemas import ChangeKind, ItemChange

BATCH_SIZE = 1000
BATCH_RETENTION = timedelta(days=1)


def store_batches(
    session: Session, *, user_id: UUID, import_id: UUID, items: Sequence[Entry]
) -> int:
    """Replace the user's earlier preview, so that two of one file cannot both be applied."""
    get_user(session, user_id=user_id, lock=True)
    session.execute(delete(ImportBatch).filter_by(user_id=user_id))
    batches = [items[start : start + BATCH_SIZE] for start in range(0, len(items), BATCH_SIZE)]
    for batch_index, batch in enumerate(batches):
        statement = insert(ImportBatch).values(
            user_id=user_id,
            import_id=import_id,
            batch_index=batch_index,
            owner_cards=[item.parse_card() for item in batch if item.is_owner_card],
            fields_by_item_id={
                str(item.item_id): item.parse_fields().model_dump(
                    mode="json", exclude_defaults=True
                )
                for item in batch
            },
        )
        session.execute(statement)
    return len(batches)


def apply_batch(session: Session, *, user_id: UUID, import_id: UUID, batch_index: int) -> None:
    """Add the batch's items to the Vault. Repeating the call changes nothing."""
    get_user(session, user_id=user_id, lock=True)
    batch = session.get(ImportBatch, (user_id, import_id, batch_index))
    if batch is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Import {import_id} has no batch {batch_index}.")
    add_unlisted_cards(session, cards=batch.owner_cards, owner_key=format_user_key(user_id))
    changes = [
        ItemChange(change_id=uuid4(), item_id=UUID(item_id), kind=ChangeKind.CREATE, fields=fields)
        for item_id, fields in batch.fields_by_item_id.items()
    ]
    if rejected := apply_changes(session, user_id=user_id, changes=changes):
        message = f"{len(rejected)} cards changed in the catalog since the preview; repeat it."
        raise ApiError(ErrorCode.CONFLICT, message)
    batch.owner_cards, batch.fields_by_item_id = [], {}


def delete_old_batches(session: Session) -> None:
    session.execute(
        delete(ImportBatch).where(ImportBatch.created_at < func.now() - BATCH_RETENTION)
    )
