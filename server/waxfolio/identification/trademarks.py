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
from waxfolio.identification.product_names import find_nearest_product
from waxfolio.identification.release_lines import ProductMention
from waxfolio.identification.sides import CardText

TRADEMARK_PATTERN = re.compile(
    r"(?:t[oe0]p+s|bowman)an[do]?(.{5,28}?)(?:are|ar?e?(?:re|rg|tra)|regis|trade|www)"
    r"|(upperdeck?.{2,20}?)andt?hecard"
)


def find_trademarks(
    text: CardText, index: CatalogIndex, manufacturer: str | None
) -> Iterator[ProductMention]:
    """Read a notice such as "Topps and Topps Chrome are registered trademarks"."""
    key = join_keys([line for line in text.back if line.role is not Role.VITALS])
    for notice in TRADEMARK_PATTERN.finditer(key):
        name = (notice[1] or notice[2]).rpartition("bowmanand")[2]
        product = index.products.values_by_key.get(name)
        if product := product or find_nearest_product(name, 78):
            yield ProductMention(product, 0.96)
            return
    yield from _find_product_words(text, manufacturer)


def _find_product_words(text: CardText, manufacturer: str | None) -> Iterator[ProductMention]:
    """Find a distinctive word, such as "Pristine", in a garbled notice or within a heading."""
    lines = [line for line in text.back if line.role is Role.LEGAL or line.confidence < 0.9]
    notice_key = join_keys(lines)
    heading_key = join_keys([line for line in text.display_lines if len(line.words) > 1])
    found = {
        name: product
        for name, product in _get_product_words(manufacturer).items()
        if name in heading_key
        or (
            len(notice_key) > len(name)
            and fuzz.partial_ratio(name, notice_key, score_cutoff=83 if len(name) > 7 else 90)
        )
    }
    for name, product in found.items():
        if not any(name in other and name != other for other in found):
            yield ProductMention(product, 0.85 if name in notice_key else 0.65)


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
        if len(key) >= 6 and key not in AMBIGUOUS_PRODUCT_KEYS
    }
