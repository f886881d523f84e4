"""Reads what changed in a Vault after a cursor."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from waxfolio.accounts.users import get_user
from waxfolio.media.service import format_image_url, format_thumbnail_url
from waxfolio.scans.records import get_front_image_ids
from waxfolio.vault.cards import get_item_cards
from waxfolio.vault.fields import ItemFields
from waxfolio.vault.models import ItemRecord, SnapshotRecord, Tombstone
from waxfolio.vault.revisions import is_cursor_lost
from waxfolio.vault.schemas import Snapshot, VaultItem, VaultPage

FIELD_NAMES = tuple(ItemFields.model_fields)


def get_page(session: Session, *, user_id: UUID, cursor: int, limit: int) -> VaultPage:
    # Rows that change while this runs get a revision above `latest_revision`: a later page's.
    user = get_user(session, user_id=user_id)
    latest_revision = user.vault_revision
    is_reset = is_cursor_lost(session, user=user, cursor=cursor)
    if is_reset:
        cursor = 0
    records = session.scalars(
        select(ItemRecord)
        .filter_by(user_id=user_id)
        .where(ItemRecord.revision.between(cursor + 1, latest_revision))
        .order_by(ItemRecord.revision)
        .limit(limit)
    ).all()
    next_cursor = records[-1].revision if len(records) == limit else latest_revision
    deleted_item_ids = session.scalars(
        select(Tombstone.item_id)
        .filter_by(user_id=user_id)
        .where(Tombstone.revision.between(cursor + 1, next_cursor))
    )
    snapshots = session.scalars(
        select(SnapshotRecord)
        .filter_by(user_id=user_id)
        .where(SnapshotRecord.revision.between(cursor + 1, next_cursor))
        .order_by(SnapshotRecord.date)
    )
    return VaultPage(
        items=build_items(session, user_id=user_id, records=records),
        deleted_item_ids=list(deleted_item_ids),
        snapshots=[Snapshot.model_validate(snapshot) for snapshot in snapshots],
        cursor=next_cursor,
        has_more=next_cursor < latest_revision,
        is_reset=is_reset,
    )


def build_items(
    session: Session, *, user_id: UUID, records: Sequence[ItemRecord]
) -> list[VaultItem]:
    cards = get_item_cards(session, user_id=user_id, items=records)
    image_ids = get_front_image_ids(
        session, scan_ids=[record.scan_id for record in records if record.scan_id]
    )
    items = []
    for record in records:
        image_id = image_ids.get(record.scan_id) if record.scan_id else None
        items.append(
            VaultItem(
                **{name: getattr(record, name) for name in FIELD_NAMES},
                id=record.id,
                card=cards[record.card_ref_id].model_copy(update=dict(record.attributes or {})),
                image_url=format_image_url(image_id) if image_id else None,
                thumbnail_url=format_thumbnail_url(image_id) if image_id else None,
                valuation=record.valuation,
                last_priced_at=record.last_priced_at,
            )
        )
    return items
