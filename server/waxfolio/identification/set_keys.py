"""What the terms of a set key say about the set."""

from functools import lru_cache

from waxfolio.catalog.normalization import split_terms

# The leagues whose names are distinctive enough to be found in text without spaces.
HEADING_LEAGUE_NAMES = (
    "UEFA",
    "Champions League",
    "Bundesliga",
    "Premier League",
    "La Liga",
    "Formula 1",
)
# Cards print "Topps Chrome" whichever league or competition the catalog adds to the set's name.
LEAGUE_NAMES = (
    *HEADING_LEAGUE_NAMES,
    *("Club Competitions", "Serie A", "MLS", "FIFA", "F1", "WWE", "UFC", "MMA", "AEW", "WNBA"),
    *("Tennis", "Boxing", "Wrestling", "Golf"),
)
LEAGUE_TERMS = frozenset(split_terms(" ".join(LEAGUE_NAMES)))
# Small print runs that repeat the checklist of their parent set.
SPECIAL_EDITION_TERMS = frozenset(
    split_terms("sapphire logofractor tiffany mini mega box factory complete lite sonic 1st")
)


@lru_cache(maxsize=4096)
def remove_league(set_key: str) -> str:
    return " ".join(term for term in set_key.split() if term not in LEAGUE_TERMS)


def is_related_set(first_key: str, second_key: str) -> bool:
    """Return whether one name extends the other, as "Topps Chrome Update" does "Topps Chrome"."""
    first, second = (set(remove_league(key).split()) for key in (first_key, second_key))
    return first <= second or second <= first


def is_special_edition(set_key: str) -> bool:
    return not SPECIAL_EDITION_TERMS.isdisjoint(set_key.split())
