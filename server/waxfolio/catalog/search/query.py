"""A search query, and how well its words match other words."""

import re
from collections.abc import Collection
from dataclasses import dataclass
from functools import lru_cache

from rapidfuzz.distance import OSA

from waxfolio.catalog.normalization import (
    NAME_SUFFIXES,
    SEASON_PATTERN,
    expand_short_season,
    get_number_key,
    parse_season,
    split_words,
)

MAX_WORD_COUNT = 12
MIN_TYPO_LENGTH = 4
MIN_TWO_TYPO_LENGTH = 8
PREFIX_SIMILARITY = 0.8
TYPO_SIMILARITY = 0.7
NUMBER_PATTERN = re.compile(r"#\s*(\S+)|(?<!\S)((?:[a-z]+-?)?\d+[a-z]?)(?!\S)", re.IGNORECASE)
GRADE_PATTERN = re.compile(r"\b(psa|bgs|sgc|cgc)\s*(10|\d(\.5)?)?\b|\d*/\d+", re.IGNORECASE)


@dataclass(frozen=True)
class SearchQuery:
    words: tuple[str, ...]
    year: int | None
    number_keys: frozenset[str]


def parse_query(text: str) -> SearchQuery:
    text = expand_short_season(text)
    season = parse_season(text)
    text = GRADE_PATTERN.sub(" ", SEASON_PATTERN.sub(" ", text, count=1))
    numbers = (match[1] or match[2] for match in NUMBER_PATTERN.finditer(text))
    words = [
        word for word in split_words(re.sub(r"#\s*\S+", " ", text)) if word not in NAME_SUFFIXES
    ]
    return SearchQuery(
        words=tuple(words[:MAX_WORD_COUNT]),
        year=season[0] if season else None,
        number_keys=frozenset(map(get_number_key, numbers)) - {""},
    )


def get_edit_limit(word: str) -> int:
    if not word.isalpha():
        return 0
    return (len(word) >= MIN_TYPO_LENGTH) + (len(word) >= MIN_TWO_TYPO_LENGTH)


@lru_cache(maxsize=65536)
def compare_words(typed: str, word: str) -> float:
    """Return 1 for the same word, less for a partial or misspelled one, and else 0."""
    if typed == word:
        return 1
    if word.startswith(typed) and not typed.isdigit():
        return PREFIX_SIMILARITY
    edit_limit = get_edit_limit(typed)
    edit_count = OSA.distance(typed, word, score_cutoff=edit_limit)
    return TYPO_SIMILARITY**edit_count if edit_count <= edit_limit else 0


def match_words(typed_words: Collection[str], words: Collection[str]) -> dict[str, float]:
    """Pair each of `words` with at most one typed word, and return the typed words' similarity."""
    pairs = [(compare_words(typed, word), typed, word) for typed in typed_words for word in words]
    similarities: dict[str, float] = {}
    paired_words = set()
    for similarity, typed, word in sorted(pairs, reverse=True):
        if similarity and typed not in similarities and word not in paired_words:
            similarities[typed] = similarity
            paired_words.add(word)
    return similarities
