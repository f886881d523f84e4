"""Finds the product in a description whose words come in any order."""

from itertools import pairwise

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import split_terms
from waxfolio.catalog.vocabulary import wording
from waxfolio.catalog.vocabulary.phrases import CompactText, Match, drop_overlaps
from waxfolio.catalog.vocabulary.products import PRODUCTS_BY_KEY, Product, get_set_key

GENERAL_PRODUCT_NAMES = frozenset(product.name for product in PRODUCTS_BY_KEY.values())
PARALLEL_COLORS = wording.COLOR_WORDS - {"sapphire"}
# Apart from the rest of a product's name, these describe the card.
CARD_TERMS = wording.PARALLEL_WORDS - {"sapphire"} | {"1st", "rookie", "prospect", "autograph"}


def get_product_terms(product: Product) -> set[str]:
    return set(get_set_key(product.name).split())


def find_whole_products(index: CatalogIndex, text: str) -> list[Match[Product]]:
    """Unlike in OCR output, a name in typed text starts and ends at a word boundary."""
    matches = (m for m in index.products.find_all(CompactText(text)) if m.is_whole_words)
    return drop_overlaps(sorted(matches, key=lambda match: match.start - match.end))


def choose_product(index: CatalogIndex, text: str, year: int | None) -> Product | None:
    """Start from the first product that `text` names, and extend it with words from elsewhere."""
    matches = find_whole_products(index, text)
    if not matches:
        return None
    # "Panini" alone says less than a "Donruss" that comes later.
    first = min(matches, key=lambda m: (m.value.name == m.value.manufacturer, m.start)).value
    terms = split_terms(text)
    brand_terms = set(split_terms(first.manufacturer))
    named_terms = get_product_terms(first)
    # In "Topps Chrome Black Refractor", the colour belongs to the parallel.
    named_terms -= {
        a for a, b in pairwise(terms) if a in PARALLEL_COLORS and b in wording.FINISH_WORDS
    }
    line_terms = named_terms - brand_terms or named_terms
    available_terms = named_terms | (set(terms) - CARD_TERMS)
    positions = {term: terms.index(term) for term in terms}

    def rank_key(key: frozenset[str]) -> tuple[int, int, int]:
        stated_terms = key & (line_terms | set(terms))
        position = min(positions.get(term, len(terms)) for term in key & line_terms)
        return len(stated_terms), len(stated_terms - brand_terms), -position

    keys = [
        key
        for key, product in index.products_by_terms.items()
        if key <= available_terms
        and key & line_terms
        and (
            year is None
            or product.name in GENERAL_PRODUCT_NAMES
            or index.get_releases(year=year, set_key=get_set_key(product.name, year))
        )
    ]
    return index.products_by_terms[max(keys, key=rank_key)] if keys else first


def cut_product(
    index: CatalogIndex, text: str, year: int | None
) -> tuple[Product | None, list[str]]:
    """Return the most specific product whose words are all in `text`, and the other words."""
    product = choose_product(index, text, year)
    product_terms = set(split_terms(f"{product.name} {product.manufacturer}")) if product else set()
    other_words = []
    for word, term in zip(text.split(), split_terms(text), strict=True):
        if term in product_terms:
            product_terms.remove(term)
        else:
            other_words.append(word)
    return product, other_words
