"""Finds the listed card of each title, allowing for how sellers name releases and numbers."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from sqlalchemy.orm import Session

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.listed_card import ListedCard
from waxfolio.catalog.normalization import get_number_key
from waxfolio.catalog.parsed_card import ParsedCard
from waxfolio.catalog.ranking import CardMatch, get_terms, match_cards
from waxfolio.catalog.vocabulary.products import get_set_key

# Sellers add and omit these freely: "Bowman Chrome #BCP-71" is in the release "Bowman".
INTERCHANGEABLE_SET_TERMS = [{"chrome"}, {"update"}, {"draft"}, {"chrome", "draft"}]
MEGA_BOX_TERMS = {"mega", "box"}


def list_related_readings(index: CatalogIndex, card: ParsedCard) -> list[ParsedCard]:
    """Return `card` in the neighbouring releases in which its number would be conclusive."""
    if not card.product or not card.card_number:
        return []
    set_terms = frozenset(get_set_key(card.product, card.year).split())
    keys = [set_terms | MEGA_BOX_TERMS] if "Mojo" in (card.parallel or "") else []
    if not card.card_number.isdigit():
        keys += [set_terms ^ terms for terms in INTERCHANGEABLE_SET_TERMS]
    products = filter(None, map(index.products_by_terms.get, keys))
    return [replace(card, product=product.name) for product in products]


def lacks_stated_chrome(stated: ParsedCard, card: ListedCard) -> bool:
    """A paper card often has the number of its chrome version, and a lower price."""
    return "chrome" in get_terms(stated.product) - get_terms(f"{card.set_name} {card.subset}")


def choose_by_bare_number(card: ParsedCard, match: CardMatch) -> CardMatch:
    """Prefer the one candidate whose number the title gives without a "#"."""
    words = card.other_text.split()
    keys = {get_number_key(" ".join(pair)) for pair in pairwise(words)}
    keys |= {get_number_key(word) for word in words}
    stated_terms = get_terms(card.other_text)
    numbered = [
        candidate
        for candidate, _ in match.candidates
        if candidate.number_key in keys - {""}
        and (not candidate.number_key.isdigit() or get_terms(candidate.subset) <= stated_terms)
    ]
    return match._replace(card=numbered[0]) if len(numbered) == 1 else match


def match_title_cards(
    session: Session, index: CatalogIndex, cards: Sequence[ParsedCard]
) -> list[CardMatch]:
    # A colour can belong to the name of an insert instead of a parallel.
    readings = [
        replace(card, other_text=f"{card.other_text} {card.parallel or ''}") for card in cards
    ]
    matches = match_cards(session, parsed_cards=readings)
    retries = [
        (position, related)
        for position, reading in enumerate(readings)
        if not matches[position].candidates
        for related in list_related_readings(index, reading)
    ]
    retry_matches = match_cards(session, parsed_cards=[related for _, related in retries])
    for (position, _), retry in zip(retries, retry_matches, strict=True):
        if retry.card and lacks_stated_chrome(cards[position], retry.card):
            retry = retry._replace(card=None)
        if retry.candidates:
            earlier = matches[position].candidates
            matches[position] = CardMatch(None, earlier + retry.candidates) if earlier else retry
    return [
        match if card.card_number else choose_by_bare_number(card, match)
        for card, match in zip(cards, matches, strict=True)
    ]
