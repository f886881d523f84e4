"""Read the subset name of a card that the catalog lacks."""

import re
from collections.abc import Sequence
from itertools import pairwise

from rapidfuzz import fuzz

from waxfolio.catalog.normalization import compact_text, split_terms
from waxfolio.catalog.vocabulary.teams import find_teams
from waxfolio.catalog.vocabulary.wording import PARALLEL_WORDS, is_base_section
from waxfolio.identification.card_words import CITY_KEYS
from waxfolio.identification.lines import Line, join_keys
from waxfolio.identification.names import format_name
from waxfolio.identification.sides import CardText
from waxfolio.identification.wording import expand_label_words

# Topps introduces a subset as "Future Stars Autograph Card", above the line "from 2024 Topps".
INTRODUCTION_PATTERN = re.compile(r"from(19|20)\d\d")
MIN_TITLE_LENGTH = 6
MIN_TITLE_CONFIDENCE = 0.9
MIN_KNOWN_NAME_SIMILARITY = 80


def read_subset(text: CardText, known_names: Sequence[str]) -> str | None:
    """`known_names` are the card's players and set, which are printed as prominently."""
    known_keys = [compact_text(name) for name in known_names if name]
    titles = [
        *(expand_label_words([line]) for line in text.label_lines if "#" not in line.text),
        *(
            previous.text
            for previous, line in pairwise(text.back)
            if INTRODUCTION_PATTERN.match(line.key) and previous.text.isupper()
        ),
        *(line.text for line in text.back if _is_repeated_title(line, text)),
    ]
    for title in titles:
        words = [word for word in title.split() if not PARALLEL_WORDS.issuperset(split_terms(word))]
        name = re.sub(r" card$", "", " ".join(words), flags=re.IGNORECASE)
        key = compact_text(name)
        is_known = any(
            fuzz.partial_ratio(key, known) >= MIN_KNOWN_NAME_SIMILARITY for known in known_keys
        )
        if key.isalpha() and not (is_known or key in CITY_KEYS or find_teams(name)):
            return format_name(name)
    return None


def _is_repeated_title(line: Line, text: CardText) -> bool:
    """An insert's title stands on both sides, as a section's name stands on the back."""
    is_repeated = line.key in join_keys(text.front) and len(line.words) > 1
    is_legible = len(line.key) >= MIN_TITLE_LENGTH and line.confidence > MIN_TITLE_CONFIDENCE
    return is_legible and not line.is_table_cell and (is_repeated or is_base_section(line.text))
