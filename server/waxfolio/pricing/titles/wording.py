"""Accounts for the words of a title that are left once its card is known.

A word that nothing accounts for may name a parallel or an insert, so it makes a sale unsafe.
"""

from collections.abc import Sequence
from importlib.resources import files
from typing import NamedTuple

from waxfolio.catalog.listed_card import ListedCard, ListedParallel
from waxfolio.catalog.normalization import split_terms
from waxfolio.catalog.parsed_card import ParsedCard
from waxfolio.catalog.vocabulary import wording
from waxfolio.catalog.vocabulary.teams import TEAMS_BY_KEY

MIN_MEANINGFUL_LENGTH = 3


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


def explain_wording(
    parsed: ParsedCard, card: ListedCard | None, parallels: Sequence[ListedParallel]
) -> Wording:
    stated_parallel = split_terms(parsed.parallel or "")
    other_terms = split_terms(parsed.other_text)
    if card:
        card_terms = split_terms(f"{card.subset or ''} {card.player} {card.card_number}")
        stated_parallel = [term for term in stated_parallel if term not in card_terms]
        card_terms += split_terms(f"{card.manufacturer} {card.team}")
        other_terms = [term for term in other_terms if term not in card_terms]
    # A repeated word of the set's name adds nothing, unless it also names a parallel ("Mosaic").
    set_terms = set(split_terms(f"{parsed.product or ''} {card.set_name if card else ''}"))
    other_terms = [term for term in other_terms if term not in set_terms - wording.PARALLEL_WORDS]
    # A named part of the base set ("Young Guns") is the base card, if the number says which.
    if parsed.card_number and (card is None or card.is_base):
        sections = [terms for terms in SECTION_TERMS if terms <= set(other_terms)]
        other_terms = [term for term in other_terms if term not in set().union(*sections)]

    # The card's own parallels have names that no general vocabulary holds.
    available_terms = {*stated_parallel, *other_terms}
    listed_names = [set(parallel.key.split("-")) for parallel in parallels]
    listed_terms = max(
        (terms for terms in listed_names if terms <= available_terms and terms - FILLER_TERMS),
        key=len,
        default=set(),
    )
    # "Stars" is a team, and also a parallel of cards from other teams.
    nickname = split_terms(parsed.team or "")[-1:]
    is_own_team = card is not None and nickname == split_terms(card.team)[-1:]
    is_parallel_name = set(nickname) in listed_names and not is_own_team
    doubtful_terms = [t for t in nickname if is_parallel_name and t not in wording.COLOR_WORDS]
    return Wording(
        parallel_terms=stated_parallel + [term for term in other_terms if term in listed_terms],
        unknown_terms=doubtful_terms
        + [
            term
            for term in other_terms
            if term.isalpha()
            and len(term) >= MIN_MEANINGFUL_LENGTH
            and term not in FILLER_TERMS
            and term not in listed_terms
        ],
    )
