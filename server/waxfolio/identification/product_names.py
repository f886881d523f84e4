"""Match misread or abbreviated text to a known product."""

import re
from functools import lru_cache
from string import capwords

from rapidfuzz import fuzz, process

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import compact_text, split_terms, split_words
from waxfolio.catalog.vocabulary.products import PRODUCTS_BY_KEY, Product, get_product, get_set_key
from waxfolio.catalog.vocabulary.wording import (
    AUTOGRAPH_WORDS,
    MEMORABILIA_WORDS,
    PARALLEL_WORDS,
    find_sport,
    is_hobby_term,
)
from waxfolio.identification.set_keys import LEAGUE_NAMES

MIN_FUZZY_KEY_LENGTH = 6
MIN_NAME_SIMILARITY = 82
UNBRANDED_SIMILARITY_MARGIN = 4
MIN_ABBREVIATED_LENGTH = 4
MAX_ABBREVIATED_LENGTH = 36
FUZZY_KEYS = [key for key in PRODUCTS_BY_KEY if len(key) >= MIN_FUZZY_KEY_LENGTH]
PRODUCT_WORDS = frozenset(
    word for product in PRODUCTS_BY_KEY.values() for word in split_words(product.name)
) | {"womens"}
LEAGUE_SUFFIX_PATTERN = re.compile(f"({'|'.join(map(compact_text, LEAGUE_NAMES))})+$")
VARIETY_TERMS = (
    PARALLEL_WORDS
    | AUTOGRAPH_WORDS
    | MEMORABILIA_WORDS
    | {"rookie", "prospect", "edition", "variation", "chrome"}
)
BRAND_PATTERN = re.compile(r"(topps|panini|upperdeck|bowman|donruss|fleer|leaf|pacific)(?=.)")
ABBREVIATIONS = {
    "pl": "Premier League",
    "epl": "Premier League",
    "dp": "Draft Picks",
    "wc": "World Cup",
    "nt": "National Treasures",
    "ag": "Allen & Ginter",
    "cl": "Champions League",
    "cc": "",
    "ed": "Edition",
    "pros": "Prospects",
    "chr": "Chrome",
    "bow": "Bowman",
    "pan": "Panini",
    "sapp": "Sapphire",
    "saph": "Sapphire",
    "upd": "Update",
    "ucl": "UEFA Champions League",
    "uwcl": "UEFA Women's Champions League",
    "ucc": "UEFA",
    "f1": "Formula 1",
    "coll": "Collection",
    "univ": "University",
}
OMITTED_BRANDS = ("Panini", "Donruss", "Topps", "Upper Deck", "Playoff", "Fleer")


def find_nearest_product(key: str, min_score: int) -> Product | None:
    """A shared brand must not carry the match: a misread "Topps" is not "Topps Rip"."""
    for nearest, _, _ in process.extract(
        key, FUZZY_KEYS, scorer=fuzz.ratio, score_cutoff=min_score
    ):
        brand = BRAND_PATTERN.match(nearest)
        start = brand.end() if brand else 0
        if fuzz.ratio(key[start:], nearest[start:]) >= min_score - UNBRANDED_SIMILARITY_MARGIN:
            return PRODUCTS_BY_KEY[nearest]
    return None


def is_known_product(product: Product, index: CatalogIndex) -> bool:
    """A known product stays known with a league after its name."""
    key = compact_text(product.name)
    return (
        key in index.products.values_by_key or LEAGUE_SUFFIX_PATTERN.sub("", key) in PRODUCTS_BY_KEY
    )


def parse_product(name: str, year: int | None, index: CatalogIndex) -> Product:
    """Return the known product that `name` stands for, or else a new product of that name."""
    name = " ".join(map(_format_word, re.sub(r"(?i)(?<=^panini) ?- ?| - ", " ", name).split()))
    name = name.strip(" .,-")
    product = get_product(name, year)
    if year and not product.manufacturer:
        product = _add_brand(name, year, index) or product
    if is_known_product(product, index):
        return product
    key = compact_text(name)
    # A name of familiar words is a product that the catalog lacks, not a misreading.
    if all(
        word in PRODUCT_WORDS or is_hobby_term(split_terms(word)[0]) for word in split_words(name)
    ):
        return index.products.values_by_key.get(key, product)
    nearest = find_nearest_product(key, MIN_NAME_SIMILARITY)
    return (
        index.products.values_by_key.get(key)
        or (nearest if nearest and _is_misreading(key, nearest) else None)
        or _expand_abbreviations(name, index)
        or product
    )


def strip_variety(product: Product, year: int, index: CatalogIndex) -> Product:
    """Remove the subset or parallel that a slab's title appends: "Topps Chrome Refractors"."""
    words = product.name.split()
    while len(words) > 1 and VARIETY_TERMS.issuperset(split_terms(words[-1])):
        if is_known_product(get_product(" ".join(words), year), index):
            break
        words.pop()
    stripped = get_product(" ".join(words), year)
    return stripped if is_known_product(stripped, index) else product


def _add_brand(name: str, year: int, index: CatalogIndex) -> Product | None:
    """Labels omit the brand: "Elite" is "Donruss Elite" if that release exists in `year`."""
    for brand in OMITTED_BRANDS:
        if releases := index.get_releases(year=year, set_key=get_set_key(f"{brand} {name}", year)):
            return Product(releases[0].set_name, releases[0].manufacturer)
    return None


def _format_word(word: str) -> str:
    if compact_text(word) in ABBREVIATIONS:
        return ABBREVIATIONS[compact_text(word)]
    is_acronym = (
        len(word) <= 2 or "." in word[:-1] or (len(word) <= 4 and find_sport(word) is not None)
    )
    return capwords(word) if word.isupper() and not is_acronym else word


def _is_misreading(key: str, product: Product) -> bool:
    """A name with a further word is another product, however similar."""
    return any(abs(len(compact_text(name)) - len(key)) <= 1 for name in _list_spellings(product))


def _expand_abbreviations(name: str, index: CatalogIndex) -> Product | None:
    """Labels drop letters to fit: "Pan. Natl. Treas." is "Panini National Treasures"."""
    words = split_words(name.replace(".", ". "))
    if not MIN_ABBREVIATED_LENGTH <= len("".join(words)) <= MAX_ABBREVIATED_LENGTH:
        return None
    pattern = re.compile(" ".join("".join(f"{letter}[^ ]*?" for letter in word) for word in words))
    for product in (*PRODUCTS_BY_KEY.values(), *index.products.values_by_key.values()):
        if any(map(pattern.fullmatch, _list_spellings(product))):
            return product
    return None


@lru_cache(maxsize=8192)
def _list_spellings(product: Product) -> tuple[str, ...]:
    """Return the name in full, without its brand, and after its manufacturer."""
    name = " ".join(split_words(product.name))
    return name, name.partition(" ")[2], f"{product.manufacturer.lower()} {name}"
