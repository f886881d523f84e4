"""Read the set from a sentence such as "An autograph card from Topps Chrome WWE"."""

import re
from collections.abc import Iterator

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import parse_season
from waxfolio.identification.product_mention import ProductMention
from waxfolio.identification.product_names import is_known_product, parse_product
from waxfolio.identification.sides import CardText

# The name is the run of capitalised words on the line of its brand. A season may follow it.
INTRODUCTION_PATTERN = re.compile(
    r"\b(?i:from)\s(?P<name>(?i:topps|bowman)(?: (?!OF\b)[A-Z][\w'&]*)*)"
    r"(?:[A-Za-z'\s]{0,32}(?P<season>20\d\d/\d\d))?"
)
KNOWN_NAME_PROBABILITY = 0.95
NEW_NAME_PROBABILITY = 0.7


def find_introductions(text: CardText, index: CatalogIndex) -> Iterator[ProductMention]:
    for match in INTRODUCTION_PATTERN.finditer("\n".join(line.text for line in text.back)):
        product = parse_product(match["name"], None, index)
        is_known = is_known_product(product, index)
        probability = KNOWN_NAME_PROBABILITY if is_known else NEW_NAME_PROBABILITY
        yield ProductMention(product, probability, parse_season(match["season"] or ""))
