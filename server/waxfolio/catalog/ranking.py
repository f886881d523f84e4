"""Ranks listed cards against a ParsedCard. A card that contradicts the text is never a match."""

from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

from sqlalchemy.orm import Session

from waxfolio.catalog import queries
from waxfolio.catalog.index import CatalogIndex, get_catalog_index
from waxfolio.catalog.listed_card import ListedCard, ListedParallel
from waxfolio.catalog.normalization import (
    get_number_key,
    get_parallel_key,
    get_player_key,
    get_player_keys,
    get_subset_key,
)
from waxfolio.catalog.parsed_card import ParsedCard
from waxfolio.catalog.vocabulary import wording
from waxfolio.catalog.vocabulary.products import get_set_key
from waxfolio.schemas import Sport

# The lead over the second card that makes the first one the match.
MIN_SCORE_MARGIN = 1.0
FLAG_TERMS = frozenset({"rookie", "autograph"}) | wording.MEMORABILIA_WORDS


class RankedCard(NamedTuple):
    card: ListedCard
    score: float


class CardMatch(NamedTuple):
    """Without candidates the card is unlisted. With candidates and no `card` it is ambiguous."""

    card: ListedCard | None
    candidates: list[RankedCard]


@lru_cache(maxsize=4096)
def get_terms(text: str | None) -> frozenset[str]:
    return frozenset(get_subset_key(text).split())


def is_same_subset(parsed: ParsedCard, card: ListedCard) -> bool:
    if parsed.subset is None:
        return True
    stated, listed = get_terms(parsed.subset), get_terms(card.subset)
    if stated == listed or (card.is_base and wording.is_base_section(parsed.subset)):
        return True
    # People shorten a subset's name, and the number then confirms the card.
    is_shortened = bool(stated and listed) and (stated <= listed or listed <= stated)
    if not (is_shortened and parsed.card_number):
        return False
    return card.autograph or not wording.is_autograph_name(parsed.subset)


def is_contradicted(parsed: ParsedCard, card: ListedCard) -> bool:
    if parsed.card_number and get_number_key(parsed.card_number) != card.number_key:
        return True
    if not set(map(get_player_key, parsed.players)) <= set(get_player_keys(card.player)):
        return True
    if not is_same_subset(parsed, card):
        return True
    # Checklists often lack flags, so a subset that is named in full outweighs a missing one.
    is_named = not card.is_base and get_terms(parsed.subset) == get_terms(card.subset)
    lacks_flag = (parsed.autograph and not card.autograph) or (
        parsed.memorabilia and not card.memorabilia
    )
    return bool(lacks_flag) and not is_named


def score_card(parsed: ParsedCard, card: ListedCard) -> float:
    stated = get_terms(parsed.subset) | get_terms(parsed.other_text)
    listed = get_terms(card.subset)
    score = 1.5 * len((stated & listed) - FLAG_TERMS) + 0.5 * len(stated & listed & FLAG_TERMS)
    if card.is_base:
        score += 1
    else:
        score -= 0.5 * len(listed - stated)
        score += 2 * (listed <= stated and not listed <= FLAG_TERMS)
        score += 2 * (listed == get_terms(parsed.subset))
    score -= 2 * (card.autograph and not parsed.autograph)
    score -= 2 * (card.memorabilia and not parsed.memorabilia)
    score -= len(get_player_keys(card.player)) > len(parsed.players)
    score += 2 * (parsed.sport == card.sport)
    score += 0.5 * bool(parsed.rookie and card.rookie)
    score += 0.5 * (card.short_print == bool(parsed.short_print))
    score += bool(parsed.print_run and parsed.print_run == card.print_run)
    return score


def rank_candidates(parsed: ParsedCard, cards: list[ListedCard]) -> list[RankedCard]:
    ranked = [
        RankedCard(card, score_card(parsed, card))
        for card in cards
        if not is_contradicted(parsed, card)
    ]
    return sorted(ranked, key=lambda item: (-item.score, item.card.id))


def choose_card(parsed: ParsedCard, candidates: list[RankedCard]) -> ListedCard | None:
    if not candidates:
        return None
    if len(candidates) > 1 and candidates[0].score - candidates[1].score < MIN_SCORE_MARGIN:
        return None
    card = candidates[0].card
    if parsed.card_number or card.is_base:
        return card
    # Without a number, the only insert that is listed may still not be the card in question.
    stated = get_terms(parsed.subset) | get_terms(parsed.other_text)
    has_stated_flag = parsed.autograph or parsed.memorabilia
    return card if has_stated_flag or get_terms(card.subset) <= stated else None


def get_lookup_keys(index: CatalogIndex, parsed: ParsedCard) -> list[queries.LookupKey]:
    if not (parsed.players and parsed.year and parsed.product):
        return []
    releases = index.get_releases(
        year=parsed.year, set_key=get_set_key(parsed.product, parsed.year)
    )
    player_key = get_player_key(parsed.players[0])
    number_key = get_number_key(parsed.card_number) if parsed.card_number else None
    return [
        queries.LookupKey(player_key, parsed.year, release.id, number_key)
        for release in releases
        if parsed.sport in (None, Sport.OTHER, release.sport) or release.sport == Sport.OTHER
    ]


def match_cards(session: Session, *, parsed_cards: Sequence[ParsedCard]) -> list[CardMatch]:
    """Match all cards in bulk. A card without a player, year or product has no candidates."""
    index = get_catalog_index(session)
    keys_by_card = [get_lookup_keys(index, parsed) for parsed in parsed_cards]
    all_keys = {key for keys in keys_by_card for key in keys}
    cards_by_key = queries.look_up_cards(session, keys=all_keys)
    matches = []
    for parsed, keys in zip(parsed_cards, keys_by_card, strict=True):
        candidates = rank_candidates(parsed, [card for key in keys for card in cards_by_key[key]])
        matches.append(CardMatch(choose_card(parsed, candidates), candidates))
    return matches


def match_parallel(
    parallels: Sequence[ListedParallel], *, name: str | None, print_run: int | None = None
) -> ListedParallel | None:
    """Return the parallel called `name`, or the only one with `print_run` that `name` shortens."""
    key = get_parallel_key(name)
    if exact := next((parallel for parallel in parallels if parallel.key == key), None):
        return exact
    terms = set(key.split("-")) - {"", "refractor"}
    candidates = [
        parallel
        for parallel in parallels
        if print_run and parallel.print_run == print_run and terms <= set(parallel.key.split("-"))
    ]
    return candidates[0] if len(candidates) == 1 else None
