"""Recognise a person's name by its shape, for players that the catalog lacks."""

import re
import tomllib
from importlib.resources import files

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import split_terms, split_words
from waxfolio.catalog.vocabulary.teams import find_teams
from waxfolio.catalog.vocabulary.wording import (
    AUTOGRAPH_WORDS,
    FINISH_WORDS,
    MEMORABILIA_WORDS,
    SPORTS_BY_WORD,
)

CARD_WORDS = tomllib.loads(files(__package__).joinpath("card_words.toml").read_text("utf-8"))
NON_NAME_TERMS = (
    frozenset(split_terms(CARD_WORDS["non_name_words"]))
    | AUTOGRAPH_WORDS
    | MEMORABILIA_WORDS
    | FINISH_WORDS
    | SPORTS_BY_WORD.keys()
)
POSITION = r"(?:[123]B|SS|OF|DH|[LRC]F|[LR]HP|QB|RB|WR|TE|LB|CB|DE|DT|[PS][GF]|[LR]W|GK|[CPFGDK])"
SEPARATOR_PATTERN = re.compile(rf"[·•|/®]| - |(?:[ -]+{POSITION})+$|^{POSITION} |^#\S+ ")
NAME_PATTERN = re.compile(r"[^\W\d_a-z](?:[^\W\d_]|[.'-])*(?: (?:[^\W\d_]|[.'-])+){0,3}")


def parse_name(phrase: str, index: CatalogIndex) -> str | None:
    """Return the part of `phrase` that can be a name, without a position or team beside it."""
    for part in map(str.strip, SEPARATOR_PATTERN.split(phrase)):
        words = split_words(part)
        if (
            NAME_PATTERN.fullmatch(part)
            and words
            and min(map(len, words)) > 1
            and max(map(len, words)) > 2
            and NON_NAME_TERMS.isdisjoint(split_terms(part))
            and not find_teams(part)
            and not index.find_products(part)
        ):
            return part
    return None


def format_name(name: str) -> str:
    """Return `name` in the usual letter case: "J.J. McCARTHY JR." is "J.J. McCarthy Jr."."""
    return " ".join(map(_format_word, name.split()))


def _format_word(word: str) -> str:
    if re.fullmatch(r"II|III|IV|(?!JR|SR)[A-Z][JMD]", word):
        return word
    return re.sub(r"^Mc(\w)", lambda match: f"Mc{match[1].upper()}", word.title())
