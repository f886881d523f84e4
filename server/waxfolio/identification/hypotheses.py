"""Rank the listed cards of the players that were read against the card that the text spells out."""

import math
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from heapq import nlargest
from itertools import product

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.listed_card import ListedCard
from waxfolio.catalog.normalization import get_player_keys
from waxfolio.catalog.schemas import is_valid_year
from waxfolio.identification.clues import Estimate, Value
from waxfolio.identification.evidence import Evidence
from waxfolio.identification.likelihood import CardLikelihood, remove_league
from waxfolio.identification.players import PlayerMention, select_featured_players

# Checklists hold about two thirds of real cards.
LISTED_SHARE = 0.65
# The listed share is half of that for a player with this much listed weight, as in a small catalog.
HALF_COVERAGE_WEIGHT = 40
# Relative odds that a card is unlisted although its release is listed.
LISTED_RELEASE_GAP = 0.4
# Another base card has the number that was read, which only an insert can repeat.
TAKEN_NUMBER_FACTOR = 0.4
COMMON_PRINT_RUN = 300
MEAN_PRINT_WEIGHT = 0.3
MAX_HYPOTHESIS_COUNT = 150
UNREAD_PLAYER_ODDS = 1e-4
UNREAD_CARD_ODDS = 1.0
# Rank factor for each of year, set and number that an unlisted card lacks.
MISSING_FIELD_FACTOR = 0.35
PLAYER_ONLY_FACTOR = 0.001
# Inserts repeat the numbers of the base set, so a number alone never identifies a card.
UNREAD_PLAYER_FACTOR = 0.55


@dataclass(frozen=True)
class Hypothesis:
    """A listed `card`, or else the fields of an unlisted one, of which None means unread."""

    probability: float
    players: tuple[PlayerMention, ...]
    year: int | None
    set_key: str | None
    number_key: str | None
    card: ListedCard | None = None

    @property
    def identity(self) -> tuple[str | None, int | None, str | None, str | None]:
        player_key = self.players[0].key if self.players else None
        return player_key, self.year, self.set_key and remove_league(self.set_key), self.number_key

    @property
    def confidence(self) -> float:
        """The probability that the card is exactly right, which an unread field rarely is."""
        if not self.players:
            return self.probability * UNREAD_PLAYER_FACTOR
        if self.year is None and self.set_key is None:
            return self.probability * PLAYER_ONLY_FACTOR
        return self.probability * MISSING_FIELD_FACTOR ** self.identity[1:].count(None)


def rank_hypotheses(
    evidence: Evidence, cards: Sequence[ListedCard], index: CatalogIndex
) -> list[Hypothesis]:
    """Return one hypothesis for each player, year, set and number, the best first."""
    hypotheses = [
        *_weigh_listed_cards(evidence, cards),
        *_weigh_unlisted_cards(evidence, cards, index),
    ]
    total = sum(hypothesis.probability for hypothesis in hypotheses) + UNREAD_CARD_ODDS
    groups = defaultdict(list)
    for hypothesis in nlargest(MAX_HYPOTHESIS_COUNT, hypotheses, key=lambda item: item.probability):
        groups[hypothesis.identity].append(hypothesis)
    merged = [
        replace(
            max(group, key=lambda item: (item.card is not None, item.probability)),
            probability=sum(item.probability for item in group) / total,
        )
        for group in groups.values()
    ]
    return sorted(merged, key=lambda item: -item.confidence)


def select_distinct(ranked: Sequence[Hypothesis], count: int) -> list[Hypothesis]:
    """Return the first `count`, without those that only repeat part of a better one."""
    selected: list[Hypothesis] = []
    for hypothesis in ranked:
        if len(selected) < count and not any(_is_part_of(hypothesis, other) for other in selected):
            selected.append(hypothesis)
    return selected


def _is_part_of(part: Hypothesis, whole: Hypothesis) -> bool:
    pairs = zip(part.identity, whole.identity, strict=True)
    return part.card is None and all(value in (None, other) for value, other in pairs)


def _weigh_listed_cards(evidence: Evidence, cards: Sequence[ListedCard]) -> Iterator[Hypothesis]:
    likelihood = CardLikelihood(evidence)
    featured_keys = {mention.key for mention in select_featured_players(evidence.players)}
    priors = {
        player: _weigh_players(player, evidence, featured_keys)
        for player in {card.player for card in cards}
    }
    for card in cards:
        players, prior = priors[card.player]
        probability = prior * _get_print_weight(card) * likelihood.weigh_card(card)
        yield Hypothesis(probability, players, card.year, card.set_key, card.number_key, card)


def _weigh_players(
    card_players: str, evidence: Evidence, featured_keys: set[str]
) -> tuple[tuple[PlayerMention, ...], float]:
    """Return the mentions of `card_players`, and the prior odds of each of their listed cards."""
    keys = get_player_keys(card_players)
    players = tuple(mention for mention in evidence.players if mention.key in keys)
    odds = 0.1 ** len(featured_keys - set(keys))
    if not players:
        return players, odds * UNREAD_PLAYER_ODDS
    unread_count = len(keys) - len(players)
    odds *= math.exp(players[0].score) * 0.2 ** min(unread_count, 2) * 5 ** (len(players) - 1)
    card_count = players[0].known.card_count if players[0].known else 0
    return players, odds * LISTED_SHARE / (MEAN_PRINT_WEIGHT * card_count + HALF_COVERAGE_WEIGHT)


def _get_print_weight(card: ListedCard) -> float:
    """Base cards are printed, and so scanned, far more often than inserts."""
    rarity = min(card.print_run / COMMON_PRINT_RUN, 1) ** 0.5 if card.print_run else 1
    return rarity * (1.0 if card.is_base else 0.3)


def _weigh_unlisted_cards(
    evidence: Evidence, cards: Sequence[ListedCard], index: CatalogIndex
) -> Iterator[Hypothesis]:
    featured = select_featured_players(evidence.players)
    taken_numbers = {
        (card.year, card.set_key, card.number_key)
        for card in cards
        if card.is_base and card.sport == evidence.sport
    }
    others = [(mention,) for mention in evidence.players if mention not in featured]
    for players, (year, year_odds), (set_key, set_odds), (number_key, number_odds) in product(
        [tuple(featured), *others[:2]] if featured else [],
        _list_options(evidence.years),
        _list_options(evidence.sets),
        _list_options(evidence.numbers),
    ):
        if year and not is_valid_year(year):
            continue
        known = players[0].known
        prior = 1 - LISTED_SHARE if known and known.card_count > HALF_COVERAGE_WEIGHT else 0.9
        if known and year and set_key:
            releases = index.get_releases(year=year, set_key=set_key)
            is_release_listed = any(release.sport == evidence.sport for release in releases)
            prior *= LISTED_RELEASE_GAP if is_release_listed else 1.5
        if (year, set_key, number_key) in taken_numbers:
            prior *= TAKEN_NUMBER_FACTOR
        probability = math.exp(players[0].score) * prior * year_odds * set_odds * number_odds
        yield Hypothesis(probability, players, year, set_key, number_key)


def _list_options(estimate: Estimate[Value]) -> list[tuple[Value | None, float]]:
    best = list(estimate.probabilities.items())[:3]
    return [*best, (None, 1 - sum(probability for _, probability in best))]
