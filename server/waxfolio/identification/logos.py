"""Recognise a product by its logo."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace

from waxfolio.catalog.normalization import compact_text
from waxfolio.catalog.vocabulary.products import PRODUCTS_BY_KEY, Product
from waxfolio.identification.lines import Line, Role, list_neighbors
from waxfolio.identification.manufacturers import is_other_manufacturer
from waxfolio.identification.names import CARD_WORDS, CITY_KEYS
from waxfolio.identification.product_names import find_nearest_product
from waxfolio.identification.release_lines import ProductMention

PRODUCT_LINE_END_PATTERN = re.compile(r"(?:base|basket|foot)ball$|hockey$|soccer$")
AMBIGUOUS_KEYS = CITY_KEYS | frozenset(CARD_WORDS["ambiguous_product_keys"].split())


def find_logos(lines: Sequence[Line], manufacturer: str | None) -> Iterator[ProductMention]:
    """A logo is a line, or two neighbouring lines, that holds a product's name and nothing else."""
    lines = [line for line in lines if line.role is Role.DISPLAY and not line.key.isdecimal()]
    keys = [line.key for line in lines]
    keys += [first.key + second.key for first, second in list_neighbors(lines)]
    brand_key = "bowman" if "bowman" in keys else compact_text(manufacturer or "")
    probabilities: dict[Product, float] = {}
    for key in keys:
        name = PRODUCT_LINE_END_PATTERN.sub("", key).strip("0123456789")
        if product := _match_logo(name, brand_key):
            probability = 0.3 if name in AMBIGUOUS_KEYS else 0.85
            if is_other_manufacturer(manufacturer, product.manufacturer):
                probability /= 5
            product = replace(product, is_short_name=False)
            probabilities[product] = max(probability, probabilities.get(product, 0))
    return (ProductMention(product, probability) for product, probability in probabilities.items())


def _match_logo(key: str, brand_key: str) -> Product | None:
    if len(key) < 3:
        return None
    if exact := PRODUCTS_BY_KEY.get(brand_key + key) or PRODUCTS_BY_KEY.get(key):
        return exact
    nearest = find_nearest_product(key, 83 if len(key) < 10 else 86)
    if nearest is None and brand_key and len(key) > 5:
        return find_nearest_product(brand_key + key, 86)
    return nearest
