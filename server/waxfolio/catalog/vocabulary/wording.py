"""What the words in a subset name, a title or a query say about a card.

All word sets hold terms, as `split_terms` returns them.
"""

import re
from functools import lru_cache

from waxfolio.catalog.normalization import get_subset_key, split_terms, split_words
from waxfolio.catalog.vocabulary.phrases import load_vocabulary
from waxfolio.schemas import Sport

WORDING = load_vocabulary("wording.toml")
COLOR_WORDS = frozenset(split_terms(" ".join(WORDING["colors"])))
FINISH_WORDS = frozenset(split_terms(" ".join(WORDING["finishes"])))
MODIFIER_WORDS = frozenset(split_terms(" ".join(WORDING["modifiers"])))
PARALLEL_WORDS = COLOR_WORDS | FINISH_WORDS | MODIFIER_WORDS
AUTOGRAPH_WORDS = frozenset(split_terms(" ".join(WORDING["autograph"])))
MEMORABILIA_WORDS = frozenset(split_terms(" ".join(WORDING["memorabilia"])))
GENERAL_WORDS = frozenset(split_terms(" ".join(WORDING["general"])))
ROOKIE_SECTION_KEYS = frozenset(map(get_subset_key, WORDING["rookie_sections"]))
SECTION_KEYS = ROOKIE_SECTION_KEYS | frozenset(map(get_subset_key, WORDING["other_sections"]))

SPORTS_BY_WORD = {
    **{sport.value: sport for sport in Sport},
    **dict.fromkeys(["nba", "wnba"], Sport.BASKETBALL),
    "nfl": Sport.FOOTBALL,
    "mlb": Sport.BASEBALL,
    "nhl": Sport.HOCKEY,
    **dict.fromkeys(["mls", "uefa", "fifa"], Sport.SOCCER),
    **dict.fromkeys(["nascar", "f1", "indycar"], Sport.RACING),
    **dict.fromkeys(
        ["ufc", "mma", "wwe", "aew", "wrestling", "golf", "tennis", "boxing", "multi"], Sport.OTHER
    ),
}


@lru_cache(maxsize=4096)
def find_sport(text: str) -> Sport | None:
    """Return the sport of the last sport or league that `text` names."""
    sports = [SPORTS_BY_WORD[word] for word in split_words(text) if word in SPORTS_BY_WORD]
    return sports[-1] if sports else None


def is_hobby_term(term: str) -> bool:
    vocabularies = GENERAL_WORDS, PARALLEL_WORDS, AUTOGRAPH_WORDS, MEMORABILIA_WORDS, SPORTS_BY_WORD
    return any(term in vocabulary for vocabulary in vocabularies)


def is_autograph_name(subset: str) -> bool:
    return any(term in AUTOGRAPH_WORDS or term.endswith("graph") for term in split_terms(subset))


def is_memorabilia_name(subset: str) -> bool:
    name = re.sub(r"new jersey|jersey number", "", subset, flags=re.IGNORECASE)
    return not MEMORABILIA_WORDS.isdisjoint(split_terms(name))


def is_rookie_name(subset: str) -> bool:
    """Return whether `subset` holds only rookies; "All-Rookie Team" or a reprint set does not."""
    terms = set(split_terms(subset))
    is_retrospective = terms & {"all", "reprint", "retro", "history", "year", "cup", "veteran"}
    has_rookie_word = bool(terms & {"rookie", "rc", "rpa"}) and not is_retrospective
    return has_rookie_word or get_subset_key(subset) in ROOKIE_SECTION_KEYS


def is_variation_name(name: str) -> bool:
    return not {"variation", "variant"}.isdisjoint(split_terms(name))


def is_short_print_name(name: str) -> bool:
    pattern = r"\b(short print|ssp|image variation)\b|(?<!^)\bsp\b|^sp$|^sp variation"
    return re.search(pattern, " ".join(split_terms(name))) is not None


def is_base_section(subset: str) -> bool:
    """Return whether `subset` is the base set or a well-known part of one."""
    key = get_subset_key(subset)
    return not key or key in SECTION_KEYS
