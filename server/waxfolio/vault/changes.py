"""Applies an outbox: each change once, in order, and only the fields that it names."""

from collections.abc import Iterator, Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session, undefer

from waxfolio.accounts.viewer import format_user_key
from waxfolio.bulk_insert import build_bulk_insert
from waxfolio.columns import is_any_of
from waxfolio.errors import ErrorCode
from waxfolio.scans.records import filter_owned_scan_ids
from waxfolio.vault.cards import get_or_add_cards
from waxfolio.vault.fields import Condition, ItemFields
from waxfolio.vault.models import AppliedChange, ItemRecord, Tombstone
from waxfolio.vault.revisions import lock_vault
from waxfolio.vault.schemas import ChangeKind, ItemChange, RejectedChange, SentCard
from waxfolio.vault.valuation import get_price_key, price_items

CHANGE_ID_RETENTION = timedelta(days=365)
ITEM_COLUMN_NAMES = ItemRecord.__table__.columns.keys()


def apply_changes(
    session: Session, *, user_id: UUID, changes: Sequence[ItemChange]
) -> list[RejectedChange]:
    """Apply `changes` and return those that are invalid. A deleted item ignores later changes."""
    rejected = []
    with lock_vault(session, user_id=user_id) as revisions:
        batch = ChangeBatch(session, user_id=user_id, changes=changes, revisions=revisions)
        for change in changes:
            if error_code := batch.apply_change(change):
                rejected.append(RejectedChange(change_id=change.change_id, code=error_code))
        unpriced_items = [item for item in batch.changed_items.values() if not item.valuation]
        price_items(session, user_id=user_id, items=unpriced_items, known_cards=batch.visible_cards)
        for item_id in batch.newly_deleted_ids:
            session.add(Tombstone(user_id=user_id, item_id=item_id, revision=next(revisions)))
        batch.insert_new_rows()
    return rejected


def parse_fields(change: ItemChange) -> ItemFields | None:
    try:
        return ItemFields.model_validate(change.fields)
    except ValidationError:
        return None


def parse_card(change: ItemChange) -> SentCard | None:
    try:
        return SentCard.model_validate(change.card)
    except ValidationError:
        return None


def select_values(
    change: ItemChange, fields: ItemFields, item: ItemRecord | None
) -> dict[str, Any]:
    """Return the values to write. A resend skips the fields that changed after its cursor."""
    if item is None:
        return dict(fields)
    names = fields.model_fields_set
    if change.kind == ChangeKind.RESEND:
        names = {name for name in names if item.field_revisions.get(name, 0) <= change.lost_cursor}
    return {name: getattr(fields, name) for name in names}


class ChangeBatch:
    """The rows that a list of changes refers to, each kind loaded by one query."""

    def __init__(
        self,
        session: Session,
        *,
        user_id: UUID,
        changes: Sequence[ItemChange],
        revisions: Iterator[int],
    ) -> None:
        self.session = session
        self.user_id = user_id
        self.revisions = revisions
        self.changed_items: dict[UUID, ItemRecord] = {}
        self.newly_deleted_ids: set[UUID] = set()
        self.newly_applied_ids: set[UUID] = set()

        self.fields_by_change_id = {change.change_id: parse_fields(change) for change in changes}
        all_fields = [fields for fields in self.fields_by_change_id.values() if fields]
        owner_key = format_user_key(user_id)
        sent_cards = {}
        for change in changes:
            fields = self.fields_by_change_id[change.change_id]
            if fields and fields.card_ref_id and (card := parse_card(change)):
                sent_cards[fields.card_ref_id] = card
        self.visible_cards = get_or_add_cards(
            session,
            card_ref_ids=[fields.card_ref_id for fields in all_fields],
            sent_cards=sent_cards,
            owner_key=owner_key,
        )
        self.owned_scan_ids = filter_owned_scan_ids(
            session,
            scan_ids=[fields.scan_id for fields in all_fields if fields.scan_id],
            owner_key=owner_key,
        )
        item_ids = {change.item_id for change in changes}
        item_query = (
            select(ItemRecord)
            .filter_by(user_id=user_id)
            .where(is_any_of(ItemRecord.id, item_ids))
            .options(undefer(ItemRecord.field_revisions))
        )
        self.items = {item.id: item for item in session.scalars(item_query)}
        tombstone_query = select(Tombstone.item_id).filter_by(user_id=user_id)
        self.deleted_ids = set(
            session.scalars(tombstone_query.where(is_any_of(Tombstone.item_id, item_ids)))
        )
        applied_query = select(AppliedChange.change_id).filter_by(user_id=user_id)
        self.applied_ids = set(
            session.scalars(
                applied_query.where(is_any_of(AppliedChange.change_id, self.fields_by_change_id))
            )
        )

    def apply_change(self, change: ItemChange) -> ErrorCode | None:
        if change.change_id in self.applied_ids or change.item_id in self.deleted_ids:
            return None
        if change.kind == ChangeKind.DELETE:
            self.delete_item(change.item_id)
        elif error_code := self.write_item(change):
            return error_code
        self.applied_ids.add(change.change_id)
        self.newly_applied_ids.add(change.change_id)
        return None

    def insert_new_rows(self) -> None:
        """The session writes the changes to the items that it loaded."""
        new_items = [
            {name: getattr(item, name) for name in ITEM_COLUMN_NAMES}
            for item in self.changed_items.values()
            if item not in self.session
        ]
        if new_items:
            self.session.execute(build_bulk_insert(ItemRecord, new_items))
        if self.newly_applied_ids:
            rows = [{"user_id": self.user_id, "change_id": id} for id in self.newly_applied_ids]
            self.session.execute(build_bulk_insert(AppliedChange, rows))

    def delete_item(self, item_id: UUID) -> None:
        item = self.items.pop(item_id, None)
        if item is not None and item in self.session:
            self.session.delete(item)
        self.changed_items.pop(item_id, None)
        self.deleted_ids.add(item_id)
        self.newly_deleted_ids.add(item_id)

    def write_item(self, change: ItemChange) -> ErrorCode | None:
        fields = self.fields_by_change_id[change.change_id]
        if fields is None:
            return ErrorCode.INVALID_REQUEST
        item = self.items.get(change.item_id)
        if item is None and change.kind == ChangeKind.UPDATE:
            return ErrorCode.NOT_FOUND
        if item is not None and change.kind == ChangeKind.CREATE:
            return None
        values = select_values(change, fields, item)
        is_card_missing = "card_ref_id" in values and fields.card_ref_id not in self.visible_cards
        # A resend may be the item's only copy, so it is stored even with a blank card.
        if is_card_missing and change.kind != ChangeKind.RESEND:
            return ErrorCode.NOT_FOUND
        condition, grader, grade = (
            values[name] if name in values else getattr(item, name)
            for name in ("condition", "grader", "grade")
        )
        if condition == Condition.GRADED and not (grader and grade):
            return ErrorCode.INVALID_REQUEST
        if "scan_id" in values and fields.scan_id not in self.owned_scan_ids:
            values["scan_id"] = None

        item = item or ItemRecord(user_id=self.user_id, id=change.item_id, field_revisions={})
        previous_price_key = get_price_key(item)
        for name, value in values.items():
            setattr(item, name, value)
        if get_price_key(item) != previous_price_key:
            item.valuation = None
        item.revision = next(self.revisions)
        # A create sets no field revision: any resend of its item is at least as new.
        if change.kind != ChangeKind.CREATE:
            revision = item.revision
            if change.kind == ChangeKind.RESEND:
                # A `lost_cursor` in the future would make every later resend skip these fields.
                revision = min(change.lost_cursor, revision)
            item.field_revisions = item.field_revisions | dict.fromkeys(values, revision)
        self.items[item.id] = self.changed_items[item.id] = item
        return None


def delete_old_change_ids(session: Session) -> None:
    session.execute(
        delete(AppliedChange).where(AppliedChange.applied_at < func.now() - CHANGE_ID_RETENTION)
    )
