"""Recognise a product by its logo."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import compact_text
from waxfolio.catalog.vocabulary.products import PRODUCTS_BY_KEY, Product
from waxfolio.identification.card_words import AMBIGUOUS_PRODUCT_KEYS
from waxfolio.identification.lines import Line, Role, list_neighbors
from waxfolio.identification.manufacturers import is_other_manufacturer
from waxfolio.identification.product_mention import ProductMention
from waxfolio.identification.product_names import MIN_FUZZY_KEY_LENGTH, find_nearest_product

PRODUCT_LINE_END_PATTERN = re.compile(r"(?:base|basket|foot)ball$|hockey$|soccer$")
MIN_LOGO_LENGTH = 3
MAX_SHORT_LOGO_LENGTH = 9
MIN_SHORT_LOGO_SIMILARITY = 83
MIN_SIMILARITY = 86
LOGO_PROBABILITY = 0.85
AMBIGUOUS_LOGO_PROBABILITY = 0.3
# The catalog also has small sets that are named like another set's inserts.
LISTED_LOGO_PROBABILITY = 0.5
MIN_LISTED_LOGO_LENGTH = 8
UNREAD_BRAND_KEYS = ("panini", "upperdeck", "topps")
OTHER_MANUFACTURER_FACTOR = 0.2


def find_logos(
    lines: Sequence[Line], index: CatalogIndex, manufacturer: str | None
) -> Iterator[ProductMention]:
    """A logo is a line, or two neighbouring lines, that holds a product's name and nothing else."""
    lines = [line for line in lines if line.role is Role.DISPLAY and not line.key.isdecimal()]
    keys = [line.key for line in lines]
    keys += [first.key + second.key for first, second in list_neighbors(lines)]
    brand_key = "bowman" if "bowman" in keys else compact_text(manufacturer or "")
    probabilities: dict[Product, float] = {}
    for key in keys:
        name = PRODUCT_LINE_END_PATTERN.sub("", key).strip("0123456789")
        if product := _match_logo(name, brand_key):
            probability = LOGO_PROBABILITY
        elif product := _match_listed_logo(name, brand_key, index):
            probability = LISTED_LOGO_PROBABILITY if brand_key else AMBIGUOUS_LOGO_PROBABILITY
        else:
            continue
        if name in AMBIGUOUS_PRODUCT_KEYS:
            probability = AMBIGUOUS_LOGO_PROBABILITY
        if is_other_manufacturer(manufacturer, product.manufacturer):
            probability *= OTHER_MANUFACTURER_FACTOR
        product = replace(product, is_short_name=False)
        probabilities[product] = max(probability, probabilities.get(product, 0))
    return (ProductMention(product, probability) for product, probability in probabilities.items())


def _match_logo(key: str, brand_key: str) -> Product | None:
    if len(key) < MIN_LOGO_LENGTH:
        return None
    if exact := PRODUCTS_BY_KEY.get(brand_key + key) or PRODUCTS_BY_KEY.get(key):
        return exact
    is_short = len(key) <= MAX_SHORT_LOGO_LENGTH
    nearest = find_nearest_product(key, MIN_SHORT_LOGO_SIMILARITY if is_short else MIN_SIMILARITY)
    if nearest is None and brand_key and len(key) >= MIN_FUZZY_KEY_LENGTH:
        return find_nearest_product(brand_key + key, MIN_SIMILARITY)
    return nearest


def _match_listed_logo(key: str, brand_key: str, index: CatalogIndex) -> Product | None:
    if len(key) < MIN_LISTED_LOGO_LENGTH:
        return None
    brand_keys = [brand_key] if brand_key else UNREAD_BRAND_KEYS
    products = (index.products.values_by_key.get(brand + key) for brand in brand_keys)
    return next(filter(None, products), None)
