"""The cards that the text spells out, in case the catalog lacks the scanned one."""

import math
from collections.abc import Iterator, Mapping, Sequence
from itertools import product

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.schemas import is_valid_year
from waxfolio.identification.clues import Estimate, Value
from waxfolio.identification.evidence import SET_PRIOR, Evidence
from waxfolio.identification.hypotheses import Hypothesis
from waxfolio.identification.players import PlayerMention
from waxfolio.identification.priors import estimate_coverage
from waxfolio.identification.set_keys import remove_league
from waxfolio.identification.years import get_year_prior

# The relative odds of an unlisted card when its release is listed.
LISTED_RELEASE_FACTOR = 0.6
# Unlisted cards for each listed card of the player in one release.
CHECKLIST_GAP = 0.08
MAX_OTHER_PLAYER_COUNT = 2
MAX_VALUE_COUNT = 3

# A player key, a year and a set key without its league.
PlayerRelease = tuple[str, int, str]


def list_unlisted_hypotheses(
    evidence: Evidence,
    featured: Sequence[PlayerMention],
    listed_odds: Mapping[PlayerRelease, float],
    index: CatalogIndex,
) -> Iterator[Hypothesis]:
    """Yield hypotheses with odds as their probability. `listed_odds` are sums of priors."""
    others = [(mention,) for mention in evidence.players if mention not in featured]
    for players, (year, year_share), (set_key, set_share) in product(
        [tuple(featured), *others[:MAX_OTHER_PLAYER_COUNT]] if featured else [],
        _list_options(evidence.years),
        _list_options(evidence.sets),
    ):
        if year and not is_valid_year(year):
            continue
        player = players[0]
        odds = math.exp(player.score) * (1 - estimate_coverage(player))
        if player.known and year and set_key:
            releases = index.get_releases(year=year, set_key=set_key)
            if any(release.sport == evidence.sport for release in releases):
                odds *= LISTED_RELEASE_FACTOR
            release_odds = listed_odds.get((player.key, year, remove_league(set_key)), 0)
            odds += CHECKLIST_GAP * release_odds / (get_year_prior(year) * SET_PRIOR)
        for number_key, number_share in _list_options(evidence.numbers):
            yield Hypothesis(
                odds * year_share * set_share * number_share,
                players,
                year,
                set_key,
                number_key,
                product=evidence.products.get(set_key or ""),
            )


def _list_options(estimate: Estimate[Value]) -> list[tuple[Value | None, float]]:
    best = list(estimate.probabilities.items())[:MAX_VALUE_COUNT]
    return [*best, (None, max(1 - sum(probability for _, probability in best), 0))]
