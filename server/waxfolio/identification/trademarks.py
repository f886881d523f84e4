"""Recognise a product by the trademark notice on the back."""

import re
from collections.abc import Iterator
from functools import cache

from rapidfuzz import fuzz

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import compact_text
from waxfolio.catalog.vocabulary.products import PRODUCTS_BY_KEY, Product
from waxfolio.identification.card_words import AMBIGUOUS_PRODUCT_KEYS
from waxfolio.identification.lines import Role, join_keys
from waxfolio.identification.product_mention import ProductMention
from waxfolio.identification.product_names import find_nearest_product
from waxfolio.identification.sides import CardText

TRADEMARK_PATTERN = re.compile(
    r"(?:t[oe0]p+s|bowman)an[do]?(.{5,28}?)(?:are|ar?e?(?:re|rg|tra)|regis|trade|www)"
    r"|(upperdeck?.{2,20}?)andt?hecard"
)
# Words of any notice, which must not pass for Topps Reserve or Topps Sterling.
NOTICE_WORDS = "reserved registered wrestling programming exclusive respective permission"
MAX_NOTICE_WORD_SIMILARITY = 75
MIN_NOTICE_SIMILARITY = 78
MIN_WORD_LENGTH = 6
MAX_SHORT_WORD_LENGTH = 7
MIN_SHORT_WORD_SIMILARITY = 90
MIN_WORD_SIMILARITY = 83
MIN_LEGIBLE_CONFIDENCE = 0.9
NOTICE_PROBABILITY = 0.96
EXACT_WORD_PROBABILITY = 0.85
INEXACT_WORD_PROBABILITY = 0.65


def find_trademarks(
    text: CardText, index: CatalogIndex, manufacturer: str | None
) -> Iterator[ProductMention]:
    """Read a notice such as "Topps and Topps Chrome are registered trademarks"."""
    key = join_keys([line for line in text.back if line.role is not Role.VITALS])
    for notice in TRADEMARK_PATTERN.finditer(key):
        name = (notice[1] or notice[2]).rpartition("bowmanand")[2]
        product = index.products.values_by_key.get(name)
        if product := product or find_nearest_product(name, MIN_NOTICE_SIMILARITY):
            yield ProductMention(product, NOTICE_PROBABILITY)
            return
    yield from _find_product_words(text, manufacturer)


def _find_product_words(text: CardText, manufacturer: str | None) -> Iterator[ProductMention]:
    """Find a distinctive word, such as "Pristine", in a garbled notice or within a heading."""
    lines = [
        line
        for line in text.back
        if line.role is Role.LEGAL or line.confidence < MIN_LEGIBLE_CONFIDENCE
    ]
    notice_key = join_keys(lines)
    heading_key = join_keys([line for line in text.display_lines if len(line.words) > 1])
    found = {
        name: product
        for name, product in _get_product_words(manufacturer).items()
        if name in heading_key or _is_in_notice(name, notice_key)
    }
    for name, product in found.items():
        if not any(name in other and name != other for other in found):
            is_exact = name in notice_key
            yield ProductMention(
                product, EXACT_WORD_PROBABILITY if is_exact else INEXACT_WORD_PROBABILITY
            )


def _is_in_notice(name: str, notice_key: str) -> bool:
    is_short = len(name) <= MAX_SHORT_WORD_LENGTH
    minimum = MIN_SHORT_WORD_SIMILARITY if is_short else MIN_WORD_SIMILARITY
    return (
        len(notice_key) > len(name)
        and fuzz.partial_ratio(name, notice_key, score_cutoff=minimum) > 0
        and fuzz.partial_ratio(name, NOTICE_WORDS) < MAX_NOTICE_WORD_SIMILARITY
    )


@cache
def _get_product_words(manufacturer: str | None) -> dict[str, Product]:
    """Return the manufacturer's products by the key of their name without the manufacturer's."""
    products = {
        compact_text(product.name.removeprefix(f"{manufacturer} ")): product
        for product in PRODUCTS_BY_KEY.values()
        if product.manufacturer == manufacturer != product.name
    }
    return {
        key: product
        for key, product in products.items()
        if len(key) >= MIN_WORD_LENGTH and key not in AMBIGUOUS_PRODUCT_KEYS
    }
