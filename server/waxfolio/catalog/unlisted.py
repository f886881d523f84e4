"""Cards and parallels that only their owner can see, until an import lists them."""

from collections.abc import Collection, Sequence
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Select, Text, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import QueryableAttribute, Session

from waxfolio.bulk_insert import build_bulk_insert
from waxfolio.catalog.identity import PARALLEL_SEPARATOR, split_card_ref_id
from waxfolio.catalog.models import UnlistedCard
from waxfolio.catalog.normalization import split_words
from waxfolio.catalog.schemas import CardRef
from waxfolio.columns import is_any_of


class StoredCard(NamedTuple):
    card_ref_id: str
    details: dict[str, Any]
    is_correction: bool
    listed_card_ref_id: str | None


def extract_card_id(column: QueryableAttribute[str | None]) -> ColumnElement[str]:
    """Return the SQL form of `split_card_ref_id(column)[0]`."""
    return func.split_part(column, PARALLEL_SEPARATOR, 1, type_=Text)


def build_row(card: CardRef, owner_key: str) -> dict[str, object]:
    # A serial number belongs to one copy, not to the card.
    details = card.model_dump(mode="json", by_alias=False) | {"serial_number": None}
    return {
        "owner_key": owner_key,
        "card_ref_id": card.id,
        "details": details,
        "is_correction": card.is_listed,
    }


def add_unlisted_cards(session: Session, *, cards: Sequence[CardRef], owner_key: str) -> None:
    """Store `cards` for their owner, keeping the details of those that are already stored."""
    rows = [build_row(card, owner_key) for card in sorted(cards, key=lambda card: card.id)]
    if rows:
        session.execute(build_bulk_insert(UnlistedCard, rows).on_conflict_do_nothing())


def save_edited_card(session: Session, *, card: CardRef, owner_key: str) -> None:
    """Store the owner's version of `card`, replacing an earlier one."""
    fields = card.season, card.set, card.subset, card.player, card.team, card.card_number
    words = split_words(" ".join(filter(None, [*fields, card.parallel])))
    row = build_row(card, owner_key) | {"search_text": " ".join(words), "listed_card_ref_id": None}
    statement = insert(UnlistedCard).values(row)
    key_columns = [UnlistedCard.owner_key, UnlistedCard.card_ref_id]
    session.execute(statement.on_conflict_do_update(index_elements=key_columns, set_=row))


def delete_edited_card(session: Session, *, card_ref_id: str, owner_key: str) -> None:
    session.execute(delete(UnlistedCard).filter_by(owner_key=owner_key, card_ref_id=card_ref_id))


def select_stored_cards(owner_key: str) -> Select[*tuple[Any, ...]]:
    columns = (getattr(UnlistedCard, field) for field in StoredCard._fields)
    return select(*columns).where(UnlistedCard.owner_key == owner_key)


def get_unlisted_cards(
    session: Session, *, card_ref_ids: Collection[str], owner_key: str
) -> list[StoredCard]:
    is_requested = is_any_of(UnlistedCard.card_ref_id, card_ref_ids)
    rows = session.execute(select_stored_cards(owner_key).where(is_requested))
    return list(map(StoredCard._make, rows))


def get_unlisted_parallels(
    session: Session, *, card_ids: Collection[str], owner_key: str
) -> list[StoredCard]:
    """Return the owner's stored versions of `card_ids`, oldest first."""
    statement = (
        select_stored_cards(owner_key)
        .where(is_any_of(extract_card_id(UnlistedCard.card_ref_id), card_ids))
        .order_by(UnlistedCard.created_at, UnlistedCard.card_ref_id)
    )
    return list(map(StoredCard._make, session.execute(statement)))


def search_unlisted_cards(
    session: Session, *, words: Sequence[str], owner_key: str, limit: int
) -> list[CardRef]:
    """Return the cards that the owner added by hand whose text contains all of `words`."""
    statement = select(UnlistedCard.details).where(
        UnlistedCard.owner_key == owner_key,
        ~UnlistedCard.is_correction,
        UnlistedCard.listed_card_ref_id.is_(None),
        *(UnlistedCard.search_text.contains(word) for word in words),
    )
    return [CardRef.model_validate(details) for details in session.scalars(statement.limit(limit))]


def list_linked_ids(session: Session, *, listed_card_ref_id: str, owner_key: str) -> Sequence[str]:
    """Return the ids under which the owner knew a card before an import listed it."""
    link = UnlistedCard.listed_card_ref_id
    query = select(UnlistedCard.card_ref_id).filter_by(owner_key=owner_key)
    linked_ids = session.scalars(query.where(link == listed_card_ref_id)).all()
    # A derived base version has no row, and follows the link of its parallel.
    version_ids = session.scalars(query.where(extract_card_id(link) == listed_card_ref_id))
    return [*linked_ids, *(split_card_ref_id(version_id)[0] for version_id in version_ids)]


def transfer_unlisted_cards(session: Session, *, from_owner_key: str, to_owner_key: str) -> None:
    columns = [
        column
        for column in UnlistedCard.__table__.columns
        if column.name not in ("owner_key", "created_at")
    ]
    rows = select(literal(to_owner_key), *columns).where(UnlistedCard.owner_key == from_owner_key)
    column_names = ["owner_key", *(column.name for column in columns)]
    session.execute(insert(UnlistedCard).from_select(column_names, rows).on_conflict_do_nothing())
    delete_unlisted_cards(session, owner_key=from_owner_key)


def delete_unlisted_cards(session: Session, *, owner_key: str) -> None:
    session.execute(delete(UnlistedCard).filter_by(owner_key=owner_key))
