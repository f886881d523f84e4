"""Clues to a card's set when no line names the release: trademarks, logos and the maker."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from functools import cache

from rapidfuzz import fuzz

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import compact_text
from waxfolio.catalog.vocabulary.products import PRODUCTS_BY_KEY, Product, get_product
from waxfolio.identification.lines import Line, Role, join_keys, list_neighbors
from waxfolio.identification.names import CITY_KEYS
from waxfolio.identification.product_names import find_nearest_product, is_known_product
from waxfolio.identification.release_lines import ProductMention, find_release_mentions
from waxfolio.identification.sides import CardText
from waxfolio.identification.years import find_copyright_year

MANUFACTURER_PATTERNS = {
    "Topps": re.compile(r"t[oeu]pps|bowman|tcgpr"),
    "Panini": re.compile(r"panini|[pf]amimi"),
    "Upper Deck": re.compile(r"up+erde?c|\dudc|caminoreal|mcwilliam"),
    "O-Pee-Chee": re.compile(r"opcp[rt]|opeecheeco"),
    "Fleer": re.compile(r"fleer"),
    "Donruss": re.compile(r"leafinc|donrussplayoff|donrusstrading"),
    "Leaf": re.compile(r"l[eo]a.tr.di.g"),
    "Pacific": re.compile(r"pacifictrading"),
    "In The Game": re.compile(r"inthegameinc"),
    "Pinnacle": re.compile(r"pinnaclebrand"),
    "SkyBox": re.compile(r"skybox"),
    "Press Pass": re.compile(r"presspass"),
    "Playoff": re.compile(r"playoffcorp"),
    "Pro Set": re.compile(r"proset"),
}
# Other brands have changed owner, so their maker's name rules no product out.
STABLE_MANUFACTURERS = frozenset({"Topps", "Panini", "Upper Deck", "Leaf"})
TRADEMARK_PATTERN = re.compile(
    r"(?:t[oe0]p+s|bowman)an[do]?(.{5,28}?)(?:are|ar?e?(?:re|rg|tra)|regis|trade|www)"
    r"|(upperdeck?.{2,20}?)andt?hecard"
)
PRODUCT_LINE_END_PATTERN = re.compile(r"(?:base|basket|foot)ball$|hockey$|soccer$")
# Product names that cards also print as ordinary words or subset titles.
COMMON_WORD_KEYS = frozenset(
    {"limited", "certified", "prizm", "classic", "playoff", "openingday", "diamondkings", "studio"}
    | {"sage", "tribute", "dynasty", "contenders", "bigleague", "prodebut", "goldstandard"}
)
# Words that name a product after a maker's name, as in "Topps Total", but rarely do on a card.
GENERIC_WORD_KEYS = frozenset(
    {"total", "gold", "stars", "big", "one", "black", "prime", "legends", "signatures", "fire"}
    | {"three", "complete", "draft", "bundesliga", "premierleague", "mls", "uefa", "worldcup"}
    | {"uefachampionsleague", "formula1", "teamcanada", "traded", "magic", "instant", "premier"}
    | {"stickers", "thenational", "premium", "classics", "champs"}
)
LEAGUE_NAMES = ("UEFA", "Bundesliga", "Premier League", "Formula 1")
# Before this year a maker had little but its flagship set.
FIRST_PREMIUM_YEAR = 1991


def find_manufacturer(text: CardText) -> str | None:
    key = join_keys([line for line in text.lines if line.role is not Role.PROSE])
    counts = {name: len(pattern.findall(key)) for name, pattern in MANUFACTURER_PATTERNS.items()}
    name = max(counts, key=lambda name: counts[name])
    return name if counts[name] else None


def is_other_manufacturer(read: str | None, product_manufacturer: str) -> bool:
    both = {read, product_manufacturer}
    is_comparable = both <= STABLE_MANUFACTURERS or ("Topps" in both and all(both))
    return len(both) == 2 and is_comparable


def find_product_mentions(
    text: CardText, index: CatalogIndex, manufacturer: str | None
) -> list[ProductMention]:
    release_mentions = find_release_mentions(text, index, manufacturer)
    if any(mention.is_reliable_release for mention in release_mentions):
        return release_mentions
    mentions = [
        *_find_trademarks(text, index, manufacturer),
        *_find_logos(text.front, manufacturer),
        *_find_logos(text.back, manufacturer),
    ]
    # A maker's name stands on all its cards, so it names the flagship set only when alone.
    mentions = [mention for mention in mentions if mention.product.name != manufacturer]
    if release_mentions:
        # An unfamiliar title may extend a family's name, which is then no evidence against it.
        title = release_mentions[0].product.name
        return release_mentions + [
            item for item in mentions if not title.startswith(item.product.name)
        ]
    if manufacturer and all(mention.probability < 0.5 for mention in mentions):
        mentions.append(
            ProductMention(get_product(manufacturer), _weigh_flagship(text, manufacturer))
        )
    return [_add_league(mention, text, index) for mention in mentions]


def _weigh_flagship(text: CardText, manufacturer: str) -> float:
    """Panini and today's Leaf have no flagship set; other makers name other sets on the back."""
    if not text.back or manufacturer in ("Panini", "Leaf"):
        return 0.4
    copyright_year = find_copyright_year(text)
    return 0.95 if copyright_year and copyright_year < FIRST_PREMIUM_YEAR else 0.7


def _add_league(mention: ProductMention, text: CardText, index: CatalogIndex) -> ProductMention:
    """A soccer or Formula 1 card names its league apart from its product."""
    key = join_keys([line for line in text.lines if line.role is not Role.PROSE])
    for league in LEAGUE_NAMES:
        product = get_product(f"{mention.product.name} {league}")
        if (
            compact_text(league) in key
            and league not in mention.product.name
            and is_known_product(product, index)
        ):
            return replace(mention, product=product)
    return mention


def _find_trademarks(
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
    excluded_keys = COMMON_WORD_KEYS | GENERIC_WORD_KEYS | CITY_KEYS
    return {
        key: product
        for key, product in products.items()
        if len(key) >= 6 and key not in excluded_keys
    }


def _find_logos(lines: Sequence[Line], manufacturer: str | None) -> Iterator[ProductMention]:
    """A logo is a line, or two neighbouring lines, that holds a product's name and nothing else."""
    lines = [line for line in lines if line.role is Role.DISPLAY and not line.key.isdecimal()]
    keys = [line.key for line in lines]
    keys += [first.key + second.key for first, second in list_neighbors(lines)]
    probabilities: dict[Product, float] = {}
    for key in keys:
        name = PRODUCT_LINE_END_PATTERN.sub("", key).strip("0123456789")
        if product := _match_logo(name, manufacturer):
            is_doubtful = name in COMMON_WORD_KEYS | CITY_KEYS or (
                name not in PRODUCTS_BY_KEY and name in GENERIC_WORD_KEYS
            )
            probability = 0.3 if is_doubtful else 0.85
            if is_other_manufacturer(manufacturer, product.manufacturer):
                probability /= 5
            product = replace(product, is_short_name=False)
            probabilities[product] = max(probability, probabilities.get(product, 0))
    for product, probability in probabilities.items():
        # "Donruss" beside "Donruss Optic" is part of the same logo.
        if not any(f"{product.name} " in other.name for other in probabilities):
            yield ProductMention(product, probability)


def _match_logo(key: str, manufacturer: str | None) -> Product | None:
    if len(key) < 3:
        return None
    exact = PRODUCTS_BY_KEY.get(compact_text(manufacturer or "") + key) or PRODUCTS_BY_KEY.get(key)
    return (
        exact
        or find_nearest_product(key, 83 if len(key) < 10 else 86)
        or (
            find_nearest_product(compact_text(manufacturer) + key, 86)
            if manufacturer and len(key) > 5
            else None
        )
    )
