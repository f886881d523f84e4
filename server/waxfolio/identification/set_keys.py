"""What the terms of a set key say about the set."""

from functools import lru_cache

from waxfolio.catalog.normalization import split_terms

# Cards print "Topps Chrome" whichever league or competition the catalog adds to the set's name.
LEAGUE_TERMS = frozenset(
    split_terms(
        "uefa club competitions champions league premier bundesliga mls la liga serie a fifa"
        " formula 1 f1 wwe ufc mma aew wnba tennis boxing wrestling golf"
    )
)
# Small print runs that repeat the checklist of their parent set.
SPECIAL_EDITION_TERMS = frozenset(
    split_terms("sapphire logofractor tiffany mini mega box factory complete lite sonic 1st")
)


@lru_cache(maxsize=4096)
def remove_league(set_key: str) -> str:
    return " ".join(term for term in set_key.split() if term not in LEAGUE_TERMS)


def is_special_edition(set_key: str) -> bool:
    return not SPECIAL_EDITION_TERMS.isdisjoint(set_key.split())
