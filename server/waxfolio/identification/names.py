"""Recognise a person's name by its shape, for players that the catalog lacks."""

import re

from rapidfuzz import fuzz, process

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import NAME_SUFFIXES, compact_text, split_terms, split_words
from waxfolio.catalog.vocabulary.teams import TEAMS_BY_KEY, find_teams
from waxfolio.identification.card_words import (
    CITY_KEYS,
    FIRST_NAMES,
    NON_NAME_TERMS,
    NON_PERSON_TERMS,
)

MIN_TEAM_SIMILARITY = 88
# A shorter team name, such as Magic or Jazz, may be part of a person's name.
MIN_EMBEDDED_TEAM_LENGTH = 10
MAX_NAME_WORD_LENGTH = 19
MIN_RUN_ON_PART_LENGTH = 4
# Positions, and the marks that a grader appends to a name.
POSITION = (
    r"(?:[123]B|SS|OF|DH|[LRC]F|[LR]HP|QB|RB|WR|TE|LB|CB|DE|DT|[PS][GF]|[LR]W|GK|[CPFGDK]"
    r"|RC|AU|JSY|SP|UER)"
)
SEPARATOR_PATTERN = re.compile(
    rf"[·•|/®]| - |(?:[ -]+{POSITION})+$|^{POSITION} |^#\S+ |^[A-Z]{{1,3}}-[A-Z]{{1,3}}\b"
)
NAME_PATTERN = re.compile(r"[^\W\d_a-z](?:[^\W\d_]|[.'-])*(?: (?:[^\W\d_]|[.'-])+){0,3}")


def parse_name(phrase: str, index: CatalogIndex) -> str | None:
    """Return the part of `phrase` that can be a name, without a position or team beside it."""
    phrase = re.sub(
        r"(?<=\.)(?=[A-Z]\w{2})|(?<=[A-Z])(?=Mc[A-Z])|(?<=[A-HJ-Z])(?=JR\.|II$)", " ", phrase
    )
    for part in map(str.strip, SEPARATOR_PATTERN.split(phrase)):
        words = split_words(part)
        if (
            NAME_PATTERN.fullmatch(part)
            and words
            and min(map(len, words)) > 1
            and 2 < max(map(len, words)) <= MAX_NAME_WORD_LENGTH
            and NON_NAME_TERMS.isdisjoint(split_terms(part))
            and compact_text(part) not in CITY_KEYS
            and not find_teams(part)
            and not index.find_products(part)
        ):
            return _split_first_name(part)
    return None


def is_team_or_title(name: str) -> bool:
    """Checklists also list teams, cities and titles in the player column."""
    terms, key = split_terms(name), compact_text(name)
    nearest_team = process.extractOne(
        key, TEAMS_BY_KEY.keys(), scorer=fuzz.ratio, score_cutoff=MIN_TEAM_SIMILARITY
    )
    return (
        nearest_team is not None
        or any(match.end - match.start >= MIN_EMBEDDED_TEAM_LENGTH for match in find_teams(name))
        or key in CITY_KEYS
        or terms[0] == "the"
        or NON_NAME_TERMS.issuperset(terms)
        or not NON_PERSON_TERMS.isdisjoint(terms)
    )


def is_full_name(name: str) -> bool:
    return sum(word not in NAME_SUFFIXES for word in split_words(name)) >= 2


def has_first_name(name: str) -> bool:
    first_word = split_words(name)[0]
    return first_word in FIRST_NAMES or re.fullmatch(r"[a-z]j", first_word) is not None


def format_name(name: str) -> str:
    """Return `name` in the usual letter case: "J.J. McCARTHY JR." is "J.J. McCarthy Jr."."""
    return " ".join(map(_format_word, name.split()))


def _split_first_name(name: str) -> str:
    """Restore the space that OCR drops from a name in capitals, as in "GEORGEKITTLE"."""
    if not is_full_name(name) and name.lower() not in FIRST_NAMES:
        for length in range(
            len(name.split()[0]) - MIN_RUN_ON_PART_LENGTH, MIN_RUN_ON_PART_LENGTH - 1, -1
        ):
            if name[:length].lower() in FIRST_NAMES:
                return f"{name[:length]} {name[length:]}"
    return name


def _format_word(word: str) -> str:
    if re.fullmatch(r"II|III|IV|(?!JR|SR)[A-Z][JMD]", word):
        return word
    return re.sub(r"^Mc(\w)", lambda match: f"Mc{match[1].upper()}", word.title())
