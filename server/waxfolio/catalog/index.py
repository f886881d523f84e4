"""The players and releases of the catalog, held in memory by each process."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import groupby
from threading import Lock
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from waxfolio.catalog.models import CatalogRevision, Player, Release
from waxfolio.catalog.normalization import compact_text, split_terms
from waxfolio.catalog.players import KnownPlayer, PlayerIndex
from waxfolio.catalog.vocabulary.phrases import Match, PhraseIndex
from waxfolio.catalog.vocabulary.products import PRODUCTS_BY_KEY, Product, get_set_key
from waxfolio.catalog.vocabulary.teams import is_team_name
from waxfolio.catalog.vocabulary.wording import is_hobby_term
from waxfolio.schemas import Sport

MAX_NAME_WORD_COUNT = 5
TITLE_TERMS = frozenset(
    {"checklist", "team", "logo", "leader", "rookie", "card", "game", "topp", "vs"}
)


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
        return self.products.find(text)

    def get_releases(self, *, year: int, set_key: str) -> list[KnownRelease]:
        """Return the releases of one set and year: at most one for each sport."""
        return self.releases_by_set.get((year, set_key), [])


def is_person_name(key: str, name: str) -> bool:
    """Return False for the teams, checklists and titles that checklists list as players."""
    terms = split_terms(name)
    if len(key) < 4 or is_team_name(key) or key in PRODUCTS_BY_KEY or ":" in name:
        return False
    is_title = len(terms) > MAX_NAME_WORD_COUNT or not TITLE_TERMS.isdisjoint(terms)
    return not is_title and not all(map(is_hobby_term, terms)) and key.isalpha()


def load_players(session: Session) -> Iterator[KnownPlayer]:
    statement = select(Player.__table__).order_by(Player.key, Player.card_count.desc())
    for key, group in groupby(session.execute(statement), key=lambda row: row.key):
        rows = list(group)
        main_row = rows[0]
        if is_person_name(key, main_row.name):
            yield KnownPlayer(
                key=key,
                name=main_row.name,
                sports=tuple(Sport(row.sport) for row in rows),
                card_count=sum(row.card_count for row in rows),
                first_year=min(row.first_year for row in rows),
                last_year=max(row.last_year for row in rows),
                rookie_year=main_row.rookie_year,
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
