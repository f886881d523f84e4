"""Writes records with COPY, and merges them with what earlier imports stored."""

from collections.abc import Callable, Collection
from typing import Any
from uuid import uuid4

from sqlalchemy import (
    ColumnElement,
    Table,
    column,
    delete,
    func,
    literal_column,
    select,
    table,
    text,
    tuple_,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from waxfolio.catalog.importing.records import Record, ReleaseRecords
from waxfolio.catalog.models import Card, CardPlayer, CatalogRevision, Player, Release
from waxfolio.database import Base

Merge = Callable[[Any, Any], ColumnElement[Any]]


def merge_flag(stored: Any, new: Any) -> Any:
    return stored | new


def merge_optional(stored: Any, new: Any) -> Any:
    return func.coalesce(new, stored)


def merge_text(stored: Any, new: Any) -> Any:
    return func.coalesce(func.nullif(new, ""), stored)


def merge_number_keys(_stored: Any, _new: Any) -> Any:
    # SQLAlchemy cannot correlate a subquery with the row of an ON CONFLICT clause.
    union = "unnest(parallels.number_keys || excluded.number_keys)"
    return literal_column(f'ARRAY(SELECT DISTINCT key COLLATE "C" FROM {union} key ORDER BY 1)')


# Sources omit facts far more often than they state wrong ones, so a blank never erases a value.
MERGES_BY_TABLE: dict[str, dict[str, Merge]] = {
    "releases": {"season": func.greatest},
    "cards": {
        **dict.fromkeys(["rookie", "autograph", "memorabilia", "short_print"], merge_flag),
        **dict.fromkeys(["section", "print_run", "back_code"], merge_optional),
        "team": merge_text,
    },
    "parallels": {
        **dict.fromkeys(["is_variation", "short_print"], merge_flag),
        "back_code": merge_optional,
        "number_keys": merge_number_keys,
    },
}


def copy_records(session: Session, target: Table, records: Collection[Record]) -> None:
    names = [target_column.name for target_column in target.columns]
    staging_name = f"staged_{target.name}"
    session.execute(text(f"CREATE TEMP TABLE {staging_name} (LIKE {target.name}) ON COMMIT DROP"))
    cursor = session.connection().connection.cursor()
    with cursor.copy(f"COPY {staging_name} ({', '.join(names)}) FROM STDIN") as copy:
        for record in records:
            copy.write_row([record[name] for name in names])
    staged = select(table(staging_name, *map(column, names)))
    statement = insert(target).from_select(names, staged)
    merges = MERGES_BY_TABLE.get(target.name, {})
    values = {
        name: merge(target.c[name], statement.excluded[name]) for name, merge in merges.items()
    }
    if values:
        is_changed = tuple_(*target.c[tuple(values)]).is_distinct_from(tuple_(*values.values()))
        statement = statement.on_conflict_do_update(
            target.primary_key, set_=values, where=is_changed
        )
    else:
        statement = statement.on_conflict_do_nothing()
    session.execute(statement)


def store_releases(session: Session, releases: Collection[ReleaseRecords]) -> None:
    """Store `releases`, whose ids must differ, since a statement can merge a row only once."""
    # Two sports can share a card such as "Checklist #132" of one year and set.
    cards = {card["id"]: card for release in releases for card in release.cards.values()}
    records_by_table: dict[str, Collection[Record]] = {
        "releases": [release.release for release in releases],
        "subsets": [subset for release in releases for subset in release.subsets.values()],
        "cards": cards.values(),
        "parallels": [
            parallel | {"number_keys": sorted(set(parallel["number_keys"]))}
            for release in releases
            for parallel in release.parallels.values()
        ],
        "card_players": [record for release in releases for record in release.card_players],
    }
    for table_name, records in records_by_table.items():
        copy_records(session, Base.metadata.tables[table_name], records)


def publish_catalog(session: Session) -> None:
    """Rebuild the player summaries, and make running processes reload their index."""
    session.execute(text("ANALYZE releases, subsets, cards, parallels, card_players"))
    summaries = (
        select(
            CardPlayer.player_key,
            Release.sport,
            func.mode().within_group(CardPlayer.name),
            func.count(),
            func.min(CardPlayer.year),
            func.max(CardPlayer.year),
            # The most frequent year, since later reprints carry the rookie flag too.
            func.mode().within_group(CardPlayer.year).filter(Card.rookie),
        )
        .join(Release, Release.id == CardPlayer.release_id)
        .join(Card, Card.id == CardPlayer.card_id)
        .group_by(CardPlayer.player_key, Release.sport)
    )
    session.execute(delete(Player))
    session.execute(insert(Player).from_select(Player.__table__.columns.keys(), summaries))
    session.execute(delete(CatalogRevision))
    session.execute(insert(CatalogRevision).values(id=uuid4().hex))
