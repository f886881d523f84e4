"""Rank the listed cards of the players that were read against the card that the text spells out."""

import math
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import replace
from functools import lru_cache
from heapq import nlargest
from itertools import product
from operator import itemgetter

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.listed_card import ListedCard
from waxfolio.catalog.normalization import get_player_keys
from waxfolio.catalog.schemas import is_valid_year
from waxfolio.catalog.vocabulary.products import get_set_key
from waxfolio.identification.clues import Estimate, Value
from waxfolio.identification.evidence import SET_PRIOR, Evidence
from waxfolio.identification.hypotheses import Hypothesis
from waxfolio.identification.likelihood import SPECIAL_EDITION_TERMS, CardLikelihood, remove_league
from waxfolio.identification.names import CARD_WORDS
from waxfolio.identification.players import PlayerMention, select_featured_players
from waxfolio.identification.years import get_year_prior

# Checklists hold about two thirds of real cards, and fewer of a player with few listed cards.
LISTED_SHARE = 0.65
HALF_COVERAGE_CARD_COUNT = 130
# The relative odds of an unlisted card when its release is listed.
LISTED_RELEASE_FACTOR = 0.6
# The accuracy of a year and set from indirect clues, unless a listed number confirms them.
INFERRED_RELEASE_ACCURACY = 0.75
# Unlisted cards for each listed card of the player in one release.
CHECKLIST_GAP = 0.08
# A label shortens set names and numbers, which only the back or the catalog can correct.
LABEL_ONLY_ACCURACY = 0.85
COMMON_PRINT_RUN = 300
INSERT_PRINT_WEIGHT = 0.3
SPECIAL_EDITION_PRINT_WEIGHT = 0.15
MASS_MARKET_PRINT_WEIGHT = 1.8
OTHER_SET_PRINT_WEIGHT = 0.6
MASS_MARKET_SET_KEYS = frozenset(map(get_set_key, CARD_WORDS["mass_market_sets"]))
UNREAD_PLAYER_ODDS = 1e-4
MAX_LISTED_COUNT = 60

# The prior odds of the listed cards by player key, year and set key.
ReleaseOdds = dict[tuple[str, int, str], float]


def rank_hypotheses(
    evidence: Evidence, cards: Sequence[ListedCard], index: CatalogIndex
) -> list[Hypothesis]:
    """Return one hypothesis for each player, year, set and number, the best first."""
    likelihood = CardLikelihood(evidence)
    featured = select_featured_players(evidence.players)
    priors = {
        names: _weigh_players(names, evidence.players, featured)
        for names in {card.player for card in cards}
    }
    release_odds: ReleaseOdds = defaultdict(float)
    weighed_cards = []
    for card in cards:
        players, odds = priors[card.player]
        odds *= _get_print_weight(card.set_key, card.is_base, card.print_run)
        weighed_cards.append((odds * likelihood.weigh_card(card), players, card))
        if players:
            release_odds[players[0].key, card.year, remove_league(card.set_key)] += odds
    unlisted = list(_weigh_unlisted_cards(evidence, featured, release_odds, index))
    listed = [
        Hypothesis(odds, players, card.year, card.set_key, card.number_key, card)
        for odds, players, card in nlargest(MAX_LISTED_COUNT, weighed_cards, key=itemgetter(0))
    ]
    # The players' scores are odds against a card whose name was not read at all.
    total_odds = 1 + sum(odds for odds, _, _ in weighed_cards)
    total_odds += sum(hypothesis.probability for hypothesis in unlisted)
    merged = _merge_and_normalize([*listed, *unlisted], total_odds, evidence)
    return sorted(merged, key=lambda item: -item.confidence)


def _merge_and_normalize(
    hypotheses: Sequence[Hypothesis], total_odds: float, evidence: Evidence
) -> Iterator[Hypothesis]:
    groups = defaultdict(list)
    for hypothesis in hypotheses:
        groups[hypothesis.identity].append(hypothesis)
    for group in groups.values():
        # A listed card stands for its identity unless the evidence all but rules it out.
        best = max(group, key=lambda item: item.probability * (5 if item.card else 1))
        probability = sum(item.probability for item in group) / total_odds
        yield replace(best, probability=probability * _estimate_accuracy(best, evidence))


def _estimate_accuracy(hypothesis: Hypothesis, evidence: Evidence) -> float:
    """Allow for the errors that no competing hypothesis represents."""
    if hypothesis.card and hypothesis.number_key in evidence.numbers.probabilities:
        return 1.0
    if not evidence.is_release_named:
        return INFERRED_RELEASE_ACCURACY
    return LABEL_ONLY_ACCURACY if evidence.text.label and not evidence.text.back else 1.0


def _weigh_players(
    card_players: str, mentions: Sequence[PlayerMention], featured: Sequence[PlayerMention]
) -> tuple[tuple[PlayerMention, ...], float]:
    """Return the mentions of `card_players`, and the prior odds of one of their base cards."""
    keys = get_player_keys(card_players)
    players = tuple(mention for mention in mentions if mention.key in keys)
    odds = 0.1 ** sum(mention not in players for mention in featured)
    if not players:
        return players, odds * UNREAD_PLAYER_ODDS
    unread_count = len(keys) - len(players)
    odds *= math.exp(players[0].score) * 0.2 ** min(unread_count, 2) * 5 ** (len(players) - 1)
    card_count = players[0].known.card_count if players[0].known else 0
    total_weight = INSERT_PRINT_WEIGHT * (card_count + HALF_COVERAGE_CARD_COUNT)
    return players, odds * LISTED_SHARE / total_weight


@lru_cache(maxsize=16384)
def _get_print_weight(set_key: str, is_base: bool, print_run: int | None) -> float:
    """Base cards are printed, and so scanned, far more often than inserts and numbered cards."""
    rarity = math.sqrt(min(print_run / COMMON_PRINT_RUN, 1)) if print_run else 1
    if not SPECIAL_EDITION_TERMS.isdisjoint(set_key.split()):
        rarity *= SPECIAL_EDITION_PRINT_WEIGHT
    elif remove_league(set_key) in MASS_MARKET_SET_KEYS:
        rarity *= MASS_MARKET_PRINT_WEIGHT
    else:
        rarity *= OTHER_SET_PRINT_WEIGHT
    return rarity * (1.0 if is_base else INSERT_PRINT_WEIGHT)


def _weigh_unlisted_cards(
    evidence: Evidence,
    featured: Sequence[PlayerMention],
    release_odds: ReleaseOdds,
    index: CatalogIndex,
) -> Iterator[Hypothesis]:
    others = [(mention,) for mention in evidence.players if mention not in featured]
    for players, (year, year_share), (set_key, set_share) in product(
        [tuple(featured), *others[:2]] if featured else [],
        _list_options(evidence.years),
        _list_options(evidence.sets),
    ):
        if year and not is_valid_year(year):
            continue
        known = players[0].known
        card_count = known.card_count if known else 0
        coverage = LISTED_SHARE * card_count / (card_count + HALF_COVERAGE_CARD_COUNT)
        odds = math.exp(players[0].score) * (1 - coverage)
        if known and year and set_key:
            releases = index.get_releases(year=year, set_key=set_key)
            is_listed = any(release.sport == evidence.sport for release in releases)
            odds *= LISTED_RELEASE_FACTOR if is_listed else 1
            listed_odds = release_odds.get((known.key, year, remove_league(set_key)), 0)
            odds += CHECKLIST_GAP * listed_odds / (get_year_prior(year) * SET_PRIOR)
        for number_key, number_share in _list_options(evidence.numbers):
            share = year_share * set_share * number_share
            yield Hypothesis(
                odds * share,
                players,
                year,
                set_key,
                number_key,
                product=evidence.products.get(set_key or ""),
            )


def _list_options(estimate: Estimate[Value]) -> list[tuple[Value | None, float]]:
    best = list(estimate.probabilities.items())[:3]
    return [*best, (None, 1 - sum(probability for _, probability in best))]
