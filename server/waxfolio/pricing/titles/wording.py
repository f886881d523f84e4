"""Accounts for the words of a title that are left once its card is known.

A word that nothing accounts for may name a parallel or an insert, so it makes a sale unsafe.
"""

from collections.abc import Sequence
from importlib.resources import files
from typing import NamedTuple

from waxfolio.catalog.listed_card import ListedCard, ListedParallel
from waxfolio.catalog.normalization import split_terms
from waxfolio.catalog.parsed_card import ParsedCard
from waxfolio.catalog.schemas import MIN_YEAR
from waxfolio.catalog.vocabulary import wording
from waxfolio.catalog.vocabulary.teams import TEAMS_BY_KEY

MIN_MEANINGFUL_LENGTH = 3
# A league has releases of its own, so an unlisted card that ignores one gets the wrong set.
LEAGUE_TERMS = frozenset({"fifa", "mls", "uefa", "wnba"})


def load_filler_terms() -> frozenset[str]:
    lines = files(__package__).joinpath("filler_words.txt").read_text("utf-8").splitlines()
    team_names = {team.name for teams in TEAMS_BY_KEY.values() for team in teams}
    phrases = [*(line for line in lines if not line.startswith("#")), *team_names]
    terms = set(split_terms(" ".join([*phrases, *wording.SPORTS_BY_WORD])))
    terms |= wording.AUTOGRAPH_WORDS | wording.MEMORABILIA_WORDS
    return frozenset(terms - wording.PARALLEL_WORDS | {"and"})


FILLER_TERMS = load_filler_terms()
SECTION_TERMS = [set(key.split()) for key in wording.SECTION_KEYS]


class Wording(NamedTuple):
    parallel_terms: list[str]
    unknown_terms: list[str]


def list_remaining_terms(parsed: ParsedCard, card: ListedCard | None) -> list[str]:
    """Return the terms of `parsed.other_text` that do not describe the card or its set."""
    terms = split_terms(parsed.other_text)
    # A repeated word of the set's name adds nothing, unless it also names a parallel ("Mosaic").
    set_names = f"{parsed.product or ''} {card.set_name if card else ''}"
    explained = set(split_terms(set_names)) - wording.PARALLEL_WORDS
    if card:
        fields = card.subset, card.player, card.card_number, card.manufacturer, card.team
        explained.update(split_terms(" ".join(filter(None, fields))))
    # A named part of the base set ("Young Guns") is the base card, if the number says which.
    if parsed.card_number and (card is None or card.is_base):
        explained.update(*(section for section in SECTION_TERMS if section <= set(terms)))
    return [term for term in terms if term not in explained]


def is_filler(term: str, parsed: ParsedCard, card: ListedCard | None) -> bool:
    if card is None and term in LEAGUE_TERMS:
        return False
    # Prospect cards are numbered with letters, apart from the same player's base card.
    if term == "prospect" and card and card.number_key.isdigit() and not parsed.card_number:
        return False
    # In "2018 Topps 1983 Baseball", the earlier year names an insert with that year's design.
    if term.isdigit() and parsed.year and MIN_YEAR <= int(term) < parsed.year - 1:
        return False
    return term in FILLER_TERMS or len(term) < MIN_MEANINGFUL_LENGTH or not term.isalpha()


def find_doubtful_nickname(
    parsed: ParsedCard, card: ListedCard, parallel_names: list[set[str]]
) -> list[str]:
    """Return a team's nickname, such as "Stars", that also names a parallel of `card`."""
    nickname = split_terms(parsed.team or "")[-1:]
    is_own_team = nickname == split_terms(card.team)[-1:]
    is_parallel_name = set(nickname) - wording.COLOR_WORDS in parallel_names
    return nickname if is_parallel_name and not is_own_team else []


def explain_wording(
    parsed: ParsedCard, card: ListedCard | None, parallels: Sequence[ListedParallel]
) -> Wording:
    subset_terms = split_terms(card.subset or "") if card else []
    stated_terms = [term for term in split_terms(parsed.parallel or "") if term not in subset_terms]
    remaining_terms = list_remaining_terms(parsed, card)

    # The card's own parallels have names that no general vocabulary holds.
    parallel_names = [set(parallel.key.split("-")) for parallel in parallels]
    available_terms = {*stated_terms, *remaining_terms}
    listed_terms = max(
        (name for name in parallel_names if name <= available_terms and name - FILLER_TERMS),
        key=len,
        default=set(),
    )
    unknown_terms = [
        term
        for term in remaining_terms
        if term not in listed_terms and not is_filler(term, parsed, card)
    ]
    if card:
        unknown_terms += find_doubtful_nickname(parsed, card, parallel_names)
    return Wording(stated_terms + [t for t in remaining_terms if t in listed_terms], unknown_terms)
