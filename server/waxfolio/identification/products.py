"""Clues to a card's set: the slab title, the product line, the trademark notice and logos."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from string import capwords

from rapidfuzz import fuzz, process

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import compact_text, parse_season
from waxfolio.catalog.schemas import is_valid_year
from waxfolio.catalog.vocabulary.products import PRODUCTS_BY_KEY, Product, get_product
from waxfolio.catalog.vocabulary.wording import find_sport
from waxfolio.identification.lines import Line, Role, join_keys, list_neighbors, measure_gap
from waxfolio.identification.sides import CardText
from waxfolio.identification.years import repair_years

PRODUCT_LINE_PATTERN = re.compile(
    r"(?P<lead>.*\b(?:from|received an?) ?)?(?P<season>(?:19|20)\d\d(?: ?[-/] ?(?:\d{4}|\d\d))?)"
    r" ?(?P<name>[a-z].*)",
    re.IGNORECASE,
)
SPORT_SUFFIX_PATTERN = re.compile(
    r" ?(baseball|basketball|football|hockey|soccer|racing|wrestling|golf|tennis|boxing)\b.*",
    re.IGNORECASE,
)
MANUFACTURER_PATTERNS = {
    "Topps": re.compile(r"t[oe]pps|bowman"),
    "Panini": re.compile(r"panini|[pf]amimi"),
    "Upper Deck": re.compile(r"upperdec|\dudc|caminoreal|mcwilliam"),
    "Fleer": re.compile(r"fleer"),
    "Leaf": re.compile(r"leaf(trading|inc)"),
    "Pacific": re.compile(r"pacifictrading"),
    "In The Game": re.compile(r"inthegameinc"),
    "Pinnacle": re.compile(r"pinnaclebrand"),
    "SkyBox": re.compile(r"skybox"),
    "Press Pass": re.compile(r"presspass"),
    "Playoff": re.compile(r"playoffcorp"),
}
TRADEMARK_PATTERN = re.compile(
    r"(?:t[oe0]p+s|bowman)an[do]?(.{5,28}?)(?:are|ar?e?(?:re|rg|tra)|regis|trade|www)"
    r"|(upperdeck?.{2,20}?)andt?hecard"
)
LABEL_ABBREVIATIONS = {"P/L": "Premier League", "U.D.": "Upper Deck", "NAT.": "National"}
MIN_FUZZY_KEY_LENGTH = 6
PRODUCT_KEYS = [key for key in PRODUCTS_BY_KEY if len(key) >= MIN_FUZZY_KEY_LENGTH]


@dataclass(frozen=True)
class ProductMention:
    """`season` is set when the text names the whole release, as "2024-25 Panini Mosaic" does."""

    product: Product
    probability: float
    season: tuple[int, str] | None = None


def find_manufacturer(text: CardText) -> str | None:
    key = join_keys([line for line in text.lines if line.role is not Role.PROSE])
    counts = {name: len(pattern.findall(key)) for name, pattern in MANUFACTURER_PATTERNS.items()}
    name = max(counts, key=lambda name: counts[name])
    return name if counts[name] else None


def find_product_mentions(
    text: CardText, index: CatalogIndex, manufacturer: str | None
) -> list[ProductMention]:
    release_mentions = [*_read_product_lines(text, manufacturer)]
    if text.label:
        # A label shortens the name that the card prints in full.
        release_mentions += [
            mention
            for mention in _read_label_title(text.label.title)
            if not any(
                other.product.name.startswith(f"{mention.product.name} ")
                for other in release_mentions
            )
        ]
    if release_mentions:
        return release_mentions
    mentions = [
        *_find_trademarks(text, index),
        *_find_logos(text.front, manufacturer),
        *_find_logos(text.back, manufacturer),
    ]
    # A maker's name stands on all its cards, so it names the flagship set only when alone.
    specific_mentions = [mention for mention in mentions if mention.product.name != manufacturer]
    if manufacturer and not specific_mentions:
        return [ProductMention(get_product(manufacturer), 0.7 if text.back else 0.4)]
    return specific_mentions


def _read_label_title(title: Line) -> Iterator[ProductMention]:
    match = PRODUCT_LINE_PATTERN.fullmatch(title.text.partition("#")[0])
    season = parse_season(title.text)
    if match and season:
        name = " ".join(LABEL_ABBREVIATIONS.get(word, word) for word in match["name"].split())
        yield ProductMention(_parse_product(name, season[0]), 0.98, season)


def _read_product_lines(text: CardText, manufacturer: str | None) -> Iterator[ProductMention]:
    for line in text.lines:
        match = PRODUCT_LINE_PATTERN.fullmatch(repair_years(line.text))
        season = match and parse_season(re.sub(r" ?[-/] ?", "-", match["season"]))
        if not match or not season or not is_valid_year(season[0]) or line.role is Role.LEGAL:
            continue
        name = re.sub(r"(?<=[A-Z])0+(?=[A-Z])", lambda zeros: "O" * len(zeros[0]), match["name"])
        name = re.sub(r"^NHL ", "", re.split(r"[®™]", name)[0])
        if not SPORT_SUFFIX_PATTERN.search(name):
            name = _append_wrapped_line(name, line, text.back if line in text.back else text.front)
        has_sport = SPORT_SUFFIX_PATTERN.search(name) and (
            name.isupper() or line.role is Role.DISPLAY
        )
        product = _parse_product(SPORT_SUFFIX_PATTERN.sub("", name), season[0])
        if has_sport and manufacturer and not product.manufacturer:
            product = _parse_product(f"{manufacturer} {product.name}", season[0])
        is_known = compact_text(product.name) in PRODUCTS_BY_KEY
        if product.manufacturer and (has_sport or match["lead"]):
            yield ProductMention(product, 0.997 if is_known else 0.97, season)
        elif product.manufacturer and (line.role is Role.DISPLAY or product.manufacturer in name):
            # On a front, "1993 Topps All-Stars" is an insert's title.
            if is_known or line in text.back:
                yield ProductMention(product, 0.98 if is_known else 0.85, season)


def _append_wrapped_line(name: str, line: Line, lines: Sequence[Line]) -> str:
    for other in lines:
        if other.center_y > line.box.bottom - line.height / 2 and measure_gap(line, other) < 0.5:
            joined = f"{name} {other.text}"
            is_known = compact_text(get_product(joined).name) in PRODUCTS_BY_KEY
            if other is not line and (is_known or SPORT_SUFFIX_PATTERN.search(other.text)):
                return joined
    return name


def _parse_product(name: str, year: int) -> Product:
    """Return the known product that `name` spells or nearly spells, else a product of that name."""
    name = re.sub(r"^PANINI ?- ?", "Panini ", name).strip(" .-")
    if name.isupper() or name.startswith("Panini "):
        name = " ".join(word if _is_acronym(word) else capwords(word) for word in name.split())
    key = compact_text(name)
    nearest = process.extractOne(key, PRODUCT_KEYS, scorer=fuzz.ratio, score_cutoff=90)
    if key not in PRODUCTS_BY_KEY and nearest and abs(len(nearest[0]) - len(key)) <= 1:
        return PRODUCTS_BY_KEY[nearest[0]]
    return get_product(name, year)


def _is_acronym(word: str) -> bool:
    return len(word) <= 2 or (len(word) <= 4 and find_sport(word) is not None)


def _find_trademarks(text: CardText, index: CatalogIndex) -> Iterator[ProductMention]:
    """Read a notice such as "Topps and Topps Chrome are registered trademarks"."""
    key = join_keys([line for line in text.back if line.role is not Role.VITALS])
    for notice in TRADEMARK_PATTERN.finditer(key):
        name = notice[1] or notice[2]
        nearest = process.extractOne(name, PRODUCT_KEYS, scorer=fuzz.ratio, score_cutoff=80)
        if nearest and len(name) >= MIN_FUZZY_KEY_LENGTH + 2:
            yield ProductMention(PRODUCTS_BY_KEY[nearest[0]], 0.96)
            return
    legal_text = " ".join(line.text for line in text.back if line.role is Role.LEGAL)
    for product in {match.value for match in index.find_products(legal_text)}:
        if not product.is_short_name and product.manufacturer not in ("", product.name):
            yield ProductMention(product, 0.85)


def _find_logos(lines: Sequence[Line], manufacturer: str | None) -> Iterator[ProductMention]:
    """A logo is a line, or two neighbouring lines, that holds a product's name and nothing else."""
    lines = [line for line in lines if line.role is Role.DISPLAY and not line.is_table_cell]
    keys = [line.key for line in lines]
    keys += [first.key + second.key for first, second in list_neighbors(lines)]
    probabilities: dict[Product, float] = {}
    for key in keys:
        if product := _match_logo(key, manufacturer):
            is_maker_consistent = manufacturer in (None, product.manufacturer)
            probabilities[replace(product, is_short_name=False)] = (
                0.85 if is_maker_consistent else 0.3
            )
    for product, probability in probabilities.items():
        # "Donruss" beside "Donruss Optic" is part of the same logo.
        if not any(f"{product.name} " in other.name for other in probabilities):
            yield ProductMention(product, probability)


def _match_logo(key: str, manufacturer: str | None) -> Product | None:
    if len(key) < 3:
        return None
    exact = PRODUCTS_BY_KEY.get(compact_text(manufacturer or "") + key) or PRODUCTS_BY_KEY.get(key)
    if exact or any(map(str.isdigit, key[-2:])):
        return exact
    nearest = process.extractOne(key, PRODUCT_KEYS, scorer=fuzz.ratio, score_cutoff=83)
    is_same_maker_only = (
        nearest and fuzz.ratio(key, compact_text(PRODUCTS_BY_KEY[nearest[0]].manufacturer)) >= 72
    )
    return PRODUCTS_BY_KEY[nearest[0]] if nearest and not is_same_maker_only else None
