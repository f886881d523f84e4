"""The word lists of card_words.toml."""

import tomllib
from importlib.resources import files

from waxfolio.catalog.normalization import compact_text, split_terms
from waxfolio.catalog.vocabulary.products import get_set_key
from waxfolio.catalog.vocabulary.teams import TEAMS_BY_KEY
from waxfolio.catalog.vocabulary.wording import (
    AUTOGRAPH_WORDS,
    FINISH_WORDS,
    MEMORABILIA_WORDS,
    SPORTS_BY_WORD,
)

_WORDS = tomllib.loads(files(__package__).joinpath("card_words.toml").read_text("utf-8"))

NON_NAME_TERMS = (
    frozenset(split_terms(_WORDS["non_name_words"]))
    | AUTOGRAPH_WORDS
    | MEMORABILIA_WORDS
    | FINISH_WORDS
    | SPORTS_BY_WORD.keys()
)
NON_PERSON_TERMS = frozenset(split_terms(_WORDS["non_person_words"]))
FIRST_NAMES = frozenset(_WORDS["first_names"].split())
CITY_KEYS = frozenset(
    compact_text(team.name).removesuffix(key)
    for key, teams in TEAMS_BY_KEY.items()
    for team in teams
)
AMBIGUOUS_PRODUCT_KEYS = CITY_KEYS | frozenset(_WORDS["ambiguous_product_keys"].split())
MASS_MARKET_SET_KEYS = frozenset(map(get_set_key, _WORDS["mass_market_sets"]))
