from datetime import datetime
from typing import Annotated, Any

from sqlalchemy import ForeignKey, Text, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from waxfolio.database import Base

# Byte-order comparison makes the indexes on these ASCII keys several times faster to fill.
Key = Annotated[str, mapped_column(Text(collation="C"))]


class Release(Base):
    __tablename__ = "releases"

    id: Mapped[Key] = mapped_column(primary_key=True)
    sport: Mapped[str]
    year: Mapped[int]
    season: Mapped[str]
    set_name: Mapped[str]
    set_key: Mapped[str]
    manufacturer: Mapped[str]


class Subset(Base):
    """An insert, autograph or memorabilia set, or (with an empty key) the whole base set."""

    __tablename__ = "subsets"

    id: Mapped[Key] = mapped_column(primary_key=True)
    release_id: Mapped[Key] = mapped_column(ForeignKey("releases.id"), index=True)
    key: Mapped[str]
    name: Mapped[str | None]
    is_insert: Mapped[bool]


class Card(Base):
    __tablename__ = "cards"

    id: Mapped[Key] = mapped_column(primary_key=True)
    subset_id: Mapped[Key] = mapped_column(ForeignKey("subsets.id"), index=True)
    # A named part of the base set, such as "Rated Rookies" or "Concourse".
    section: Mapped[str | None]
    card_number: Mapped[str]
    number_key: Mapped[Key]
    player: Mapped[str]
    team: Mapped[str]
    rookie: Mapped[bool]
    autograph: Mapped[bool]
    memorabilia: Mapped[bool]
    short_print: Mapped[bool]
    print_run: Mapped[int | None]
    back_code: Mapped[str | None]


class Parallel(Base):
    """A parallel or variation at one print run, of the cards of a subset in `number_keys`."""

    __tablename__ = "parallels"

    id: Mapped[Key] = mapped_column(primary_key=True)
    subset_id: Mapped[Key] = mapped_column(ForeignKey("subsets.id"), index=True)
    key: Mapped[str]
    name: Mapped[str]
    print_run: Mapped[int | None]
    is_variation: Mapped[bool]
    short_print: Mapped[bool]
    back_code: Mapped[str | None]
    number_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))


class CardPlayer(Base):
    """The index from a player to their cards. The importer writes it together with `cards`."""

    __tablename__ = "card_players"

    player_key: Mapped[Key] = mapped_column(primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)
    release_id: Mapped[Key] = mapped_column(primary_key=True)
    card_id: Mapped[Key] = mapped_column(primary_key=True)
    name: Mapped[str]


class Player(Base):
    """A summary of `card_players`, rebuilt at the end of an import."""

    __tablename__ = "players"

    key: Mapped[Key] = mapped_column(primary_key=True)
    sport: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    card_count: Mapped[int]
    first_year: Mapped[int]
    last_year: Mapped[int]
    rookie_year: Mapped[int | None]


class CatalogRevision(Base):
    """One row, replaced by each import, which tells processes to reload their in-memory index."""

    __tablename__ = "catalog_revisions"

    id: Mapped[str] = mapped_column(primary_key=True)


class UnlistedCard(Base):
    """An owner's description of a card or parallel that the catalog lacks or lists differently."""

    __tablename__ = "unlisted_cards"

    owner_key: Mapped[str] = mapped_column(primary_key=True)
    card_ref_id: Mapped[Key] = mapped_column(primary_key=True)
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # True when the owner edited a listed card's team or flags, which then override the catalog's.
    is_correction: Mapped[bool]
    # Set when an import lists the card under another id, for example in a named subset.
    listed_card_ref_id: Mapped[str | None]
    # The card's words, for search. Null unless the owner entered the card by hand.
    search_text: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now(), deferred=True)
