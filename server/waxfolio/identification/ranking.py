"""Rank the listed cards of the players that were read against the card that the text spells out."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import UTC, datetime
from heapq import nlargest

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.listed_card import ListedCard
from waxfolio.identification.evidence import Evidence
from waxfolio.identification.hypotheses import Hypothesis
from waxfolio.identification.likelihood import CardLikelihood
from waxfolio.identification.players import select_featured_players
from waxfolio.identification.priors import get_age_weight, get_print_weight, weigh_players
from waxfolio.identification.schemas import CardFlag
from waxfolio.identification.set_keys import remove_league
from waxfolio.identification.unlisted_hypotheses import PlayerRelease, list_unlisted_hypotheses
from waxfolio.schemas import Grader

MAX_LISTED_COUNT = 60
# A listed card stands for its identity unless the evidence all but rules it out.
LISTED_PREFERENCE = 5
# The accuracy of a year and set from indirect clues, unless a listed number confirms them.
INFERRED_RELEASE_ACCURACY = 0.75
# A label shortens set names and numbers, which only the back or the catalog can correct.
LABEL_ONLY_ACCURACY = 0.85
# Panini's checklists, and Beckett's labels, count many autograph and memorabilia cards that print
# a lettered number.
CHECKLIST_POSITION_ACCURACY = 0.5


def rank_hypotheses(
    evidence: Evidence, cards: Sequence[ListedCard], index: CatalogIndex
) -> list[Hypothesis]:
    """Return one hypothesis for each player, year, set and number, the best first."""
    likelihood = CardLikelihood(evidence)
    featured = select_featured_players(evidence.players)
    priors = {
        names: weigh_players(names, evidence.players, featured)
        for names in {card.player for card in cards}
    }
    current_year = datetime.now(UTC).year
    release_odds: dict[PlayerRelease, float] = defaultdict(float)
    weighed_cards = []
    for card in cards:
        players, odds = priors[card.player]
        odds *= get_print_weight(card.set_key, card.is_base, card.short_print, card.print_run)
        if players:
            release_odds[players[0].key, card.year, remove_league(card.set_key)] += odds
        odds *= get_age_weight(current_year - card.year) * likelihood.weigh_card(card)
        weighed_cards.append((odds, card))
    hypotheses = [
        Hypothesis(
            odds,
            priors[card.player][0],
            card.year,
            card.set_key,
            likelihood.get_printed_number(card),
            card,
        )
        for odds, card in nlargest(MAX_LISTED_COUNT, weighed_cards, key=_get_rank_key)
    ]
    unlisted = list(list_unlisted_hypotheses(evidence, featured, release_odds, index))
    # The players' scores are odds against a card whose name was not read at all.
    total_odds = 1 + sum(odds for odds, _ in weighed_cards)
    total_odds += sum(hypothesis.probability for hypothesis in unlisted)
    merged = _merge_and_normalize(hypotheses + unlisted, total_odds, evidence)
    return sorted(merged, key=lambda item: -item.confidence)


def _get_rank_key(weighed_card: tuple[float, ListedCard]) -> tuple[float, bool, str]:
    """Break ties without regard to the order of the rows. A lettered number marks a variation."""
    odds, card = weighed_card
    return odds, card.number_key.isdecimal(), card.id


def _merge_and_normalize(
    hypotheses: Sequence[Hypothesis], total_odds: float, evidence: Evidence
) -> Iterator[Hypothesis]:
    groups = defaultdict(list)
    for hypothesis in hypotheses:
        groups[hypothesis.identity].append(hypothesis)
    for group in groups.values():
        best = max(
            group, key=lambda item: item.probability * (LISTED_PREFERENCE if item.card else 1)
        )
        probability = sum(item.probability for item in group) / total_odds
        yield replace(best, probability=probability * _estimate_accuracy(best, evidence))


def _estimate_accuracy(hypothesis: Hypothesis, evidence: Evidence) -> float:
    """Allow for the errors that no competing hypothesis represents."""
    if _may_be_checklist_position(hypothesis, evidence):
        return CHECKLIST_POSITION_ACCURACY
    if hypothesis.card and hypothesis.number_key in evidence.numbers.probabilities:
        return 1.0
    if not evidence.is_release_named:
        return INFERRED_RELEASE_ACCURACY
    return LABEL_ONLY_ACCURACY if evidence.text.label and not evidence.text.back else 1.0


def _may_be_checklist_position(hypothesis: Hypothesis, evidence: Evidence) -> bool:
    if evidence.text.back or not (hypothesis.number_key or "").isdecimal():
        return False
    card = hypothesis.card
    release = card or hypothesis.product
    has_lettered_kind = (
        card.autograph or card.memorabilia
        if card
        else not evidence.worded_flags.keys().isdisjoint({CardFlag.AUTOGRAPH, CardFlag.MEMORABILIA})
    )
    label = evidence.text.label
    is_number_printed = label is not None and label.grader is not Grader.BGS
    return bool(
        release and release.manufacturer == "Panini" and has_lettered_kind and not is_number_printed
    )
