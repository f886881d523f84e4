"""Ranks releases by the words of a query."""

import heapq
from functools import lru_cache

from sqlalchemy.orm import Session

from waxfolio.catalog.index import CatalogIndex, KnownRelease, get_catalog_index
from waxfolio.catalog.listed_card import ListedCard
from waxfolio.catalog.normalization import split_terms, split_words
from waxfolio.catalog.schemas import ReleaseSummary
from waxfolio.catalog.search.query import match_words, parse_query
from waxfolio.catalog.vocabulary.products import PRODUCTS_BY_KEY, SET_STOP_WORDS

MAX_RESULT_COUNT = 30
UNTYPED_WORD_PENALTY = 0.3
UNTYPED_MANUFACTURER_PENALTY = 0.05


@lru_cache(maxsize=16384)
def score_set_name(
    words: tuple[str, ...], set_name: str, manufacturer: str, sport: str
) -> tuple[float, tuple[str, ...]]:
    """Return how well `words` name a set, and the words that are left over."""
    set_words = split_words(set_name)
    maker_words = split_words(manufacturer)
    named = match_words(words, set_words)
    implied = match_words([word for word in words if word not in named], [*maker_words, sport])
    score = sum(named.values()) + 0.5 * sum(implied.values())
    if named:
        for word in set_words:
            if not match_words(named, [word]) and split_terms(word)[0] not in SET_STOP_WORDS:
                score -= (
                    UNTYPED_MANUFACTURER_PENALTY if word in maker_words else UNTYPED_WORD_PENALTY
                )
        score = max(score, UNTYPED_MANUFACTURER_PENALTY)
    return score, tuple(word for word in words if word not in named and word not in implied)


def score_set(
    words: tuple[str, ...], release: KnownRelease | ListedCard
) -> tuple[float, tuple[str, ...]]:
    return score_set_name(words, release.set_name, release.manufacturer, release.sport)


@lru_cache(maxsize=4096)
def get_prominence(set_name: str) -> float:
    """Return a tie-break below 0.1 that favours well-known sets with short names."""
    words = split_words(set_name)
    return 0.05 * ("".join(words) in PRODUCTS_BY_KEY) + 0.04 / max(len(words), 1)


def find_releases(
    index: CatalogIndex, *, words: tuple[str, ...], year: int | None, sport: str | None
) -> list[KnownRelease]:
    """Return the best releases for `words`, the newest first among equals."""

    def get_rank(release: KnownRelease) -> tuple[float, int, float]:
        return score_set(words, release)[0], release.year, get_prominence(release.set_name)

    releases = [
        release
        for release in index.releases.values()
        if year in (None, release.year)
        and sport in (None, release.sport)
        and (not words or score_set(words, release)[0] > 0)
    ]
    return heapq.nlargest(MAX_RESULT_COUNT, releases, key=get_rank)


def search_releases(session: Session, *, text: str) -> list[ReleaseSummary]:
    query = parse_query(text)
    index = get_catalog_index(session)
    return [
        ReleaseSummary.model_validate({**release._asdict(), "set": release.set_name})
        for release in find_releases(index, words=query.words, year=query.year, sport=None)
    ]
