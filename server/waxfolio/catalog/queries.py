"""Catalog reads by id, player and release."""

from collections import defaultdict
from collections.abc import Collection
from typing import Any, NamedTuple

from sqlalchemy import Integer, Select, Text, any_, func, literal, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from waxfolio.catalog.listed_card import ListedCard, ListedParallel
from waxfolio.catalog.models import Card, CardPlayer, Parallel, Release, Subset
from waxfolio.columns import is_any_of

CARD_COLUMNS: list[Any] = [
    Card.id,
    Subset.release_id,
    Release.sport,
    Release.year,
    Release.season,
    Release.set_name,
    Release.set_key,
    Release.manufacturer,
    Card.subset_id,
    Subset.key,
    func.coalesce(Subset.name, Card.section),
    Subset.is_insert,
    *(getattr(Card, field) for field in ListedCard._fields[12:]),
]


class LookupKey(NamedTuple):
    player_key: str
    year: int
    release_id: str
    # None matches every card number.
    number_key: str | None = None


def select_cards() -> Select[Any]:
    return select(*CARD_COLUMNS).select_from(Card).join(Subset).join(Release)


def load_cards(session: Session, statement: Select[Any]) -> list[ListedCard]:
    return [ListedCard._make(row) for row in session.connection().execute(statement).all()]


def get_cards(session: Session, *, card_ids: Collection[str]) -> dict[str, ListedCard]:
    cards = load_cards(session, select_cards().where(is_any_of(Card.id, card_ids)))
    return {card.id: card for card in cards}


def get_player_cards(
    session: Session,
    *,
    player_keys: Collection[str],
    years: Collection[int] | None = None,
    release_ids: Collection[str] | None = None,
    number_keys: Collection[str] | None = None,
    subset_term: str | None = None,
) -> list[ListedCard]:
    """Return the cards that show any of `player_keys`. A filter of None is not applied."""
    card_ids = select(CardPlayer.card_id).where(is_any_of(CardPlayer.player_key, player_keys))
    if years is not None:
        card_ids = card_ids.where(CardPlayer.year.in_(years))
    if release_ids is not None:
        card_ids = card_ids.where(is_any_of(CardPlayer.release_id, release_ids))
    statement = select_cards().where(Card.id.in_(card_ids))
    if number_keys is not None:
        statement = statement.where(is_any_of(Card.number_key, number_keys))
    if subset_term is not None:
        statement = statement.where(Subset.key.contains(subset_term))
    return load_cards(session, statement)


def get_player_release_ids(
    session: Session, *, player_keys: Collection[str], year: int | None
) -> list[tuple[str, str]]:
    """Return the distinct (player key, release id) pairs of `player_keys`."""
    statement = select(CardPlayer.player_key, CardPlayer.release_id).distinct()
    statement = statement.where(is_any_of(CardPlayer.player_key, player_keys))
    if year is not None:
        statement = statement.where(CardPlayer.year == year)
    return [(player_key, release_id) for player_key, release_id in session.execute(statement)]


def get_release_cards(session: Session, *, release_ids: Collection[str]) -> list[ListedCard]:
    return load_cards(session, select_cards().where(is_any_of(Subset.release_id, release_ids)))


def look_up_cards(
    session: Session, *, keys: Collection[LookupKey]
) -> dict[LookupKey, list[ListedCard]]:
    """Return the cards of each of `keys`."""
    cards_by_key: dict[LookupKey, list[ListedCard]] = defaultdict(list)
    if not keys:
        return cards_by_key
    ordered_keys = list(keys)
    player_keys, years, release_ids, number_keys = map(list, zip(*ordered_keys, strict=True))
    requested = (
        func.unnest(
            literal(player_keys, ARRAY(Text)),
            literal(years, ARRAY(Integer)),
            literal(release_ids, ARRAY(Text)),
            literal(number_keys, ARRAY(Text)),
        )
        .table_valued(*LookupKey._fields, with_ordinality="position")
        .render_derived()
    )
    key_columns = CardPlayer.player_key, CardPlayer.year, CardPlayer.release_id
    number_key = select(Card.number_key).where(Card.id == CardPlayer.card_id).scalar_subquery()
    statement = (
        select(CardPlayer.card_id, requested.c.position)
        .join(requested, tuple_(*key_columns) == tuple_(*requested.c[:3]))
        .where(requested.c.number_key.is_(None) | (requested.c.number_key == number_key))
    )
    rows = session.connection().execute(statement).all()
    # In one joined query PostgreSQL expects a single row, and scans all releases for each card.
    cards = get_cards(session, card_ids={card_id for card_id, _ in rows})
    for card_id, position in rows:
        cards_by_key[ordered_keys[position - 1]].append(cards[card_id])
    return cards_by_key


def get_parallels(
    session: Session, *, card_ids: Collection[str], keys: Collection[str] | None = None
) -> dict[str, list[ListedParallel]]:
    """Return each card's parallels and variations, the most common first; [] if it has none."""
    statement = (
        select(Card.id, *(getattr(Parallel, field) for field in ListedParallel._fields))
        .join(Parallel, Parallel.subset_id == Card.subset_id)
        .where(is_any_of(Card.id, card_ids), Card.number_key == any_(Parallel.number_keys))
        .order_by(Parallel.print_run.desc().nulls_first(), Parallel.key)
    )
    if keys is not None:
        statement = statement.where(is_any_of(Parallel.key, keys))
    parallels: dict[str, dict[str, ListedParallel]] = {card_id: {} for card_id in card_ids}
    for card_id, *values in session.connection().execute(statement).all():
        # When two sources list one parallel, the row that has a print run comes last and wins.
        parallel = ListedParallel._make(values)
        parallels[card_id].pop(parallel.key, None)
        parallels[card_id][parallel.key] = parallel
    return {card_id: list(by_key.values()) for card_id, by_key in parallels.items()}
