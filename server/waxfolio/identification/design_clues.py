"""Add what the known front designs say about a card's year and set."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace

from waxfolio.catalog.vocabulary.products import get_product, get_set_key
from waxfolio.designs.service import DesignMatch
from waxfolio.identification.evidence import Evidence

# A design counts twice, for the year and for the set, and sister sets share their designs.
MAX_DESIGN_ODDS = 5


def add_design_clues(evidence: Evidence, matches: Sequence[DesignMatch]) -> Evidence:
    """Return `evidence` with the year and set of the known front designs that match."""
    strongest: dict[tuple[int, str], DesignMatch] = {}
    for match in matches:
        strongest.setdefault((match.design.year, get_set_key(match.design.set_name)), match)
    # The matches compete, so together they are one clue.
    odds = {
        key: min(match.strength / (1 - match.strength), MAX_DESIGN_ODDS)
        for key, match in strongest.items()
    }
    year_clue: dict[int, float] = defaultdict(float)
    set_clue: dict[str, float] = defaultdict(float)
    for (year, set_key), release_odds in odds.items():
        year_clue[year] += release_odds / (1 + sum(odds.values()))
        set_clue[set_key] += release_odds / (1 + sum(odds.values()))
    products = {key: get_product(match.design.set_name) for (_, key), match in strongest.items()}
    return replace(
        evidence,
        years=evidence.years.add_clue(year_clue),
        sets=evidence.sets.add_clue(set_clue),
        products=products | evidence.products,
        design_matches=list(matches),
    )
