"""The players and releases of the catalog, held in memory by each process."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import groupby
from threading import Lock
from typing import Any, NamedTuple

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from waxfolio.catalog.models import CatalogRevision, Player, Release
from waxfolio.catalog.normalization import NAME_SUFFIXES, compact_text, split_terms, split_words
from waxfolio.catalog.players import KnownPlayer, PlayerIndex
from waxfolio.catalog.vocabulary.phrases import Match, PhraseIndex
from waxfolio.catalog.vocabulary.products import PRODUCTS_BY_KEY, Product, get_set_key
from waxfolio.catalog.vocabulary.teams import find_teams, is_team_name
from waxfolio.catalog.vocabulary.wording import is_hobby_term
from waxfolio.schemas import Sport

MAX_NAME_WORD_COUNT = 5
MAX_TITLE_CARD_COUNT = 20
MAX_YEARS_BEFORE_ROOKIE_CARD = 10
TITLE_TERMS = frozenset({"checklist", "team", "logo", "leader", "rookie", "game", "topp", "vs"})


class KnownRelease(NamedTuple):
    id: str
    sport: str
    year: int
    season: str
    set_name: str
    set_key: str
    manufacturer: str


class CatalogIndex:
    def __init__(self, players: list[KnownPlayer], releases: list[KnownRelease]) -> None:
        self.players = PlayerIndex(sorted(players, key=lambda player: -player.card_count))
        self.releases = {release.id: release for release in releases}
        self.releases_by_set: dict[tuple[int, str], list[KnownRelease]] = defaultdict(list)
        listed_products = {}
        for release in releases:
            self.releases_by_set[release.year, release.set_key].append(release)
            product = Product(release.set_name, release.manufacturer)
            listed_products[compact_text(release.set_name)] = product
        self.products = PhraseIndex(listed_products | PRODUCTS_BY_KEY)
        self.products_by_terms = {
            frozenset(get_set_key(product.name).split()): product
            for product in self.products.values_by_key.values()
        }

    def find_products(self, text: str) -> list[Match[Product]]:
        """Return the product names in `text` that do not overlap, longest first."""
        return self.products.find_matches(text)

    def get_releases(self, *, year: int, set_key: str) -> list[KnownRelease]:
        """Return the releases of one set and year: at most one for each sport."""
        return self.releases_by_set.get((year, set_key), [])


def is_person_name(key: str, name: str, card_count: int) -> bool:
    """Return False for the teams, checklists and titles that checklists list as players."""
    if len(key) < 4 or not key.isalpha() or key in PRODUCTS_BY_KEY or is_team_name(key):
        return False
    words, terms = split_words(name), split_terms(name)
    if ":" in name or not TITLE_TERMS.isdisjoint(terms) or all(map(is_hobby_term, terms)):
        return False
    # Maxx Crosby and Jazz Chisholm Jr. share a word with a product or team, but have many cards.
    if card_count > MAX_TITLE_CARD_COUNT:
        return True
    has_team = len(words) > 2 and any(match.is_whole_words for match in find_teams(name))
    return not has_team and words[0] not in PRODUCTS_BY_KEY and len(words) <= MAX_NAME_WORD_COUNT


def get_rookie_year(player: Row[Any]) -> int | None:
    """Return the rookie year, unless it comes so late that only reprints carry the flag."""
    # A son shares his father's key, and with it the father's first year.
    is_son = split_words(player.name)[-1] in NAME_SUFFIXES
    year: int | None = player.rookie_year
    is_late = year is not None and year - player.first_year > MAX_YEARS_BEFORE_ROOKIE_CARD
    return None if is_late and not is_son else year


def load_players(session: Session) -> Iterator[KnownPlayer]:
    statement = select(Player.__table__).order_by(Player.key, Player.card_count.desc())
    for key, group in groupby(session.execute(statement), key=lambda row: row.key):
        rows = list(group)
        main_row = rows[0]
        if is_person_name(key, main_row.name, main_row.card_count):
            yield KnownPlayer(
                key=key,
                name=main_row.name,
                sports=tuple(Sport(row.sport) for row in rows),
                card_count=sum(row.card_count for row in rows),
                first_year=min(row.first_year for row in rows),
                last_year=max(row.last_year for row in rows),
                rookie_year=get_rookie_year(main_row),
            )


def load_releases(session: Session) -> list[KnownRelease]:
    columns = (getattr(Release, field) for field in KnownRelease._fields)
    return [KnownRelease._make(row) for row in session.execute(select(*columns).order_by("id"))]


class IndexCache:
    def __init__(self) -> None:
        self.lock = Lock()
        self.loaded: tuple[str | None, CatalogIndex] | None = None

    def get_index(self, session: Session) -> CatalogIndex:
        revision = session.scalar(select(CatalogRevision.id))
        # While one thread reloads, the others go on with the previous index instead of waiting.
        if self.loaded and (self.loaded[0] == revision or self.lock.locked()):
            return self.loaded[1]
        with self.lock:
            if self.loaded is None or self.loaded[0] != revision:
                players = list(load_players(session))
                self.loaded = revision, CatalogIndex(players, load_releases(session))
            return self.loaded[1]


index_cache = IndexCache()


def get_catalog_index(session: Session) -> CatalogIndex:
    """Return this process's index, reloading it if an import has finished since the last call."""
    return index_cache.get_index(session)
