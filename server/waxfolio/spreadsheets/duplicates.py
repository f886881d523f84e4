"""Finds the copies that the Vault already holds, and merges the repeated rows of a file."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import replace
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from waxfolio.spreadsheets.entry import CopyKey, Entry, get_copy_key
from waxfolio.vault.cards import get_item_cards
from waxfolio.vault.fields import MAX_NOTES_LENGTH, MAX_QUANTITY
from waxfolio.vault.models import ItemRecord, Tombstone
from waxfolio.vault.schemas import MAX_PAGE_SIZE


class HeldItem(NamedTuple):
    id: UUID
    quantity: int
    copy_key: CopyKey


def load_held_items(session: Session, *, user_id: UUID) -> Iterator[HeldItem]:
    query = select(ItemRecord).filter_by(user_id=user_id).execution_options(yield_per=MAX_PAGE_SIZE)
    for items in session.scalars(query).partitions():
        cards = get_item_cards(session, user_id=user_id, items=items)
        for item in items:
            yield HeldItem(item.id, item.quantity, get_copy_key(item, cards[item.card_ref_id]))


def count_new_copies(entries: Sequence[Entry], items: Sequence[HeldItem]) -> list[int]:
    """Return, per entry, its quantity less the copies among `items`. Each copy counts once.

    An entry first claims the item with its id, then any other copy of its card in its grade.
    """
    unclaimed_by_id = Counter({item.id: item.quantity for item in items})
    counts = []
    for entry in entries:
        claimed_count = min(entry.quantity, unclaimed_by_id[entry.item_id])
        unclaimed_by_id[entry.item_id] -= claimed_count
        counts.append(entry.quantity - claimed_count)
    unclaimed_by_key: Counter[CopyKey] = Counter()
    for item in items:
        unclaimed_by_key[item.copy_key] += unclaimed_by_id[item.id]
    for index, entry in enumerate(entries):
        claimed_count = min(counts[index], unclaimed_by_key[entry.copy_key])
        unclaimed_by_key[entry.copy_key] -= claimed_count
        counts[index] -= claimed_count
    return counts


def combine_entries(first: Entry, second: Entry) -> Entry | None:
    """Return one item for both, or None if its quantity or notes would exceed their limits."""
    quantity = first.quantity + second.quantity
    is_known_note = f"\n{second.notes}\n" in f"\n{first.notes}\n"
    notes = first.notes if is_known_note else "\n".join(filter(None, [first.notes, second.notes]))
    if quantity > MAX_QUANTITY or len(notes) > MAX_NOTES_LENGTH:
        return None
    added_at = min(first.added_at, second.added_at)
    return replace(first, quantity=quantity, notes=notes, added_at=added_at)


def merge_entries(entries: Sequence[Entry], *, used_ids: set[UUID]) -> list[Entry]:
    """Return one entry per new item, each with an id that is not among `used_ids`."""
    items: dict[UUID, Entry] = {}
    latest_items: dict[tuple[UUID, UUID], Entry] = {}
    for entry in entries:
        key = entry.item_id, entry.content_id
        item = combine_entries(latest_items[key], entry) if key in latest_items else None
        if item is None:
            is_used = entry.item_id in used_ids or entry.item_id in items
            item = replace(entry, item_id=uuid4()) if is_used else entry
        items[item.item_id] = latest_items[key] = item
    return list(items.values())


def plan_items(
    session: Session, *, user_id: UUID, entries: Sequence[Entry], include_duplicates: bool
) -> tuple[list[Entry], list[int]]:
    """Return the items to create, and the number of copies that each of `entries` adds."""
    items = list(load_held_items(session, user_id=user_id))
    deleted_ids = session.scalars(select(Tombstone.item_id).filter_by(user_id=user_id))
    counts = count_new_copies(entries, [] if include_duplicates else items)
    new_entries = [
        replace(entry, quantity=count)
        for entry, count in zip(entries, counts, strict=True)
        if count
    ]
    used_ids = {*deleted_ids, *(item.id for item in items)}
    return merge_entries(new_entries, used_ids=used_ids), counts
