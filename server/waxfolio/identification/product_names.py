"""Match misread or abbreviated text to a known product."""

import re
from string import capwords

from rapidfuzz import fuzz, process

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import compact_text, split_terms, split_words
from waxfolio.catalog.vocabulary.products import PRODUCTS_BY_KEY, Product, get_product, get_set_key
from waxfolio.catalog.vocabulary.wording import find_sport, is_hobby_term

MIN_FUZZY_KEY_LENGTH = 6
FUZZY_KEYS = [key for key in PRODUCTS_BY_KEY if len(key) >= MIN_FUZZY_KEY_LENGTH]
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
}
OMITTED_BRANDS = ("Panini", "Donruss", "Topps", "Upper Deck", "Playoff", "Fleer")


def find_nearest_product(key: str, min_score: int) -> Product | None:
    nearest = process.extractOne(key, FUZZY_KEYS, scorer=fuzz.ratio, score_cutoff=min_score)
    return PRODUCTS_BY_KEY[nearest[0]] if nearest else None


def is_known_product(product: Product, index: CatalogIndex) -> bool:
    return compact_text(product.name) in index.products.values_by_key


def parse_product(name: str, year: int, index: CatalogIndex) -> Product:
    """Return the known product that `name` stands for, or else a new product of that name."""
    name = " ".join(map(_format_word, re.sub(r"(?i)^(panini) ?- ?", r"\1 ", name).split()))
    name = name.strip(" .,-")
    product = get_product(name, year)
    if not product.manufacturer:
        product = _add_brand(name, year, index) or product
    if is_known_product(product, index):
        return product
    key = compact_text(name)
    nearest = find_nearest_product(key, 88)
    return (
        index.products.values_by_key.get(key)
        or (nearest if nearest and _is_misreading(key, nearest) else None)
        or _expand_abbreviations(name)
        or product
    )


def strip_variety(product: Product, year: int, index: CatalogIndex) -> Product:
    """Remove the subset or parallel that a slab's title appends: "Topps Chrome Refractors"."""
    words = product.name.split()
    while len(words) > 1 and is_hobby_term("".join(split_terms(words[-1]))):
        if find_sport(words[-1]) or is_known_product(get_product(" ".join(words), year), index):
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
    names = (product.name, product.manufacturer + product.name, product.name.partition(" ")[2])
    return any(abs(len(compact_text(name)) - len(key)) <= 1 for name in names)


def _expand_abbreviations(name: str) -> Product | None:
    """Labels drop letters to fit: "Pan. Natl. Treas." is "Panini National Treasures"."""
    words = split_words(name.replace(".", ". "))
    pattern = re.compile(" ".join("".join(f"{letter}[a-z]*" for letter in word) for word in words))
    for product in PRODUCTS_BY_KEY.values():
        full_name = " ".join(split_words(product.name))
        names = (
            full_name,
            full_name.partition(" ")[2],
            f"{product.manufacturer.lower()} {full_name}",
        )
        if len("".join(words)) >= 4 and any(map(pattern.fullmatch, names)):
            return product
    return None
