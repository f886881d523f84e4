"""Canonical set names, and the product names that are known without a catalog."""

import re
from dataclasses import dataclass
from functools import lru_cache

from waxfolio.catalog.normalization import compact_text, split_terms, split_words
from waxfolio.catalog.vocabulary.phrases import load_vocabulary

# Panini revived older brands (Select, Prestige, Limited) when it bought Donruss Playoff.
PANINI_FIRST_YEAR = 2009
YEAR_PATTERN = re.compile(r"^\s*((18|19|20)\d\d([-/](\d{4}|\d\d))?(\s+|$))+")
SPORT_PATTERN = re.compile(
    r"(\s+(baseball|basketball|football|hockey|soccer|racing|wrestling|golf|tennis|boxing|mma|nascar"
    r"|multi(ple)?[- ]sport|trading|cards?))+\s*$",
    re.IGNORECASE,
)
REDUNDANT_PATTERN = re.compile(
    r"\s+series\s+(1|2|one|two|i|ii)\b|(?<=update)\s+series|(?<=uefa)\s+club\s+competitions?"
    r"|\bmma\s+(?=ufc)|(?<=mls)\s+major league|(?<=topps)\s+flagship|(?<=sapphire)\s+edition",
    re.IGNORECASE,
)
SET_STOP_WORDS = frozenset(
    split_terms(
        "the and edition collection series cards baseball basketball football hockey soccer"
        " racing nba nfl nhl mlb nascar"
    )
)


@dataclass(frozen=True)
class Product:
    name: str
    manufacturer: str
    # True when the text named the product without its brand ("Select" for "Panini Select").
    is_short_name: bool = False


def load_products() -> dict[str, Product]:
    """Return the products by the compact text of each of their names."""
    products: dict[str, Product] = {}
    for manufacturer, entries in load_vocabulary("products.toml").items():
        for name in entries["names"]:
            products[compact_text(name)] = Product(name, manufacturer)
            if manufacturer not in name:
                products[compact_text(manufacturer + name)] = Product(name, manufacturer)
        for line in entries.get("lines", []):
            name = f"{manufacturer} {line}"
            products[compact_text(name)] = Product(name, manufacturer)
            products.setdefault(compact_text(line), Product(name, manufacturer, is_short_name=True))
        for alias, name in entries.get("aliases", {}).items():
            is_short_name = len(split_words(alias)) == 1
            products[compact_text(alias)] = Product(name, manufacturer, is_short_name)
    return products


PRODUCTS_BY_KEY = load_products()


@lru_cache(maxsize=16384)
def get_product(name: str, year: int | None = None) -> Product:
    """Return the canonical product of a release name: "2018-19 Prizm Basketball" is "Panini Prizm".

    The series of a flagship set are one product, since they share one numbering.
    """
    words = SPORT_PATTERN.sub("", REDUNDANT_PATTERN.sub("", YEAR_PATTERN.sub("", name))).split()
    for word_count in range(len(words), 0, -1):
        product = PRODUCTS_BY_KEY.get(compact_text("".join(words[:word_count])))
        if product is None:
            continue
        is_before_panini = year is not None and year < PANINI_FIRST_YEAR
        if product.is_short_name and product.manufacturer == "Panini" and is_before_panini:
            continue
        return Product(" ".join([product.name, *words[word_count:]]), product.manufacturer)
    return Product(" ".join(words), "")


@lru_cache(maxsize=16384)
def get_set_key(name: str, year: int | None = None) -> str:
    """Return a key that is equal for all spellings and word orders of one set name."""
    terms = set(split_terms(get_product(name, year).name))
    return " ".join(sorted(terms - SET_STOP_WORDS or terms))
