"""Applies an outbox: each change once, in order, and only the fields that it names."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from waxfolio.accounts.viewer import format_user_key
from waxfolio.bulk_insert import build_bulk_insert
from waxfolio.catalog.card_refs import get_card_refs
from waxfolio.columns import is_any_of
from waxfolio.errors import ErrorCode
from waxfolio.scans.records import filter_owned_scan_ids
from waxfolio.vault.fields import Condition, ItemFields
from waxfolio.vault.models import AppliedChange, ItemRecord, Tombstone
from waxfolio.vault.revisions import lock_vault
from waxfolio.vault.schemas import ChangeKind, ItemChange, RejectedChange
from waxfolio.vault.valuation import get_price_key, price_items

CHANGE_ID_RETENTION = timedelta(days=365)
ITEM_COLUMN_NAMES = ItemRecord.__table__.columns.keys()


def apply_changes(
    session: Session, *, user_id: UUID, changes: Sequence[ItemChange]
) -> list[RejectedChange]:
    """Apply `changes` and return those that are invalid. A deleted item ignores later changes."""
    rejected = []
    with lock_vault(session, user_id=user_id) as revisions:
        batch = ChangeBatch(session, user_id=user_id, changes=changes)
        for change in changes:
            if error_code := batch.apply_change(change):
                rejected.append(RejectedChange(change_id=change.change_id, code=error_code))
        unpriced_items = [item for item in batch.changed_items.values() if not item.valuation]
        price_items(session, user_id=user_id, items=unpriced_items, known_cards=batch.visible_cards)
        for item in batch.changed_items.values():
            item.revision = next(revisions)
        for item_id in batch.newly_deleted_ids:
            session.add(Tombstone(user_id=user_id, item_id=item_id, revision=next(revisions)))
        batch.insert_new_rows()
    return rejected


def parse_fields(change: ItemChange) -> ItemFields | None:
    try:
        return ItemFields.model_validate(change.fields)
    except ValidationError:
        return None


class ChangeBatch:
    """The rows that a list of changes refers to, each kind loaded by one query."""

    def __init__(self, session: Session, *, user_id: UUID, changes: Sequence[ItemChange]) -> None:
        self.session = session
        self.user_id = user_id
        self.changed_items: dict[UUID, ItemRecord] = {}
        self.newly_deleted_ids: set[UUID] = set()
        self.newly_applied_ids: set[UUID] = set()

        self.fields_by_change_id = {change.change_id: parse_fields(change) for change in changes}
        all_fields = [fields for fields in self.fields_by_change_id.values() if fields]
        owner_key = format_user_key(user_id)
        self.visible_cards = get_card_refs(
            session, card_ref_ids=[fields.card_ref_id for fields in all_fields], owner_key=owner_key
        )
        self.owned_scan_ids = filter_owned_scan_ids(
            session,
            scan_ids=[fields.scan_id for fields in all_fields if fields.scan_id],
            owner_key=owner_key,
        )
        item_ids = {change.item_id for change in changes}
        item_query = (
            select(ItemRecord).filter_by(user_id=user_id).where(is_any_of(ItemRecord.id, item_ids))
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
        values = {
            name: value
            for name, value in vars(fields).items()
            if not item or name in fields.model_fields_set
        }
        if "card_ref_id" in values and fields.card_ref_id not in self.visible_cards:
            return ErrorCode.NOT_FOUND
        condition, grader, grade = (
            values[name] if name in values else getattr(item, name)
            for name in ("condition", "grader", "grade")
        )
        if condition == Condition.GRADED and not (grader and grade):
            return ErrorCode.INVALID_REQUEST
        if "scan_id" in values and fields.scan_id not in self.owned_scan_ids:
            values["scan_id"] = None

        item = item or ItemRecord(user_id=self.user_id, id=change.item_id)
        previous_price_key = get_price_key(item)
        for name, value in values.items():
            setattr(item, name, value)
        if get_price_key(item) != previous_price_key:
            item.valuation = None
        self.items[item.id] = self.changed_items[item.id] = item
        return None


def delete_old_change_ids(session: Session) -> None:
    session.execute(
        delete(AppliedChange).where(AppliedChange.applied_at < func.now() - CHANGE_ID_RETENTION)
    )
