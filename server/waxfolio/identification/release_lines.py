"""Read the lines that name a whole release: a slab's title and a card's product line."""

import re
from collections.abc import Iterator, Sequence

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import compact_text, parse_season
from waxfolio.catalog.schemas import is_valid_year
from waxfolio.catalog.vocabulary.products import Product, get_product
from waxfolio.identification.lines import Line, Role, measure_gap
from waxfolio.identification.product_mention import ProductMention
from waxfolio.identification.product_names import is_known_product, parse_product, strip_variety
from waxfolio.identification.set_keys import HEADING_LEAGUE_NAMES
from waxfolio.identification.sides import CardText
from waxfolio.identification.slab_labels import SlabLabel
from waxfolio.identification.years import find_copyright_year, repair_years

RELEASE_PATTERN = re.compile(
    r"(?P<lead>.*?)(?P<season>(?:18|19|20)\d\d(?: ?[-/] ?(?:\d{4}|\d\d))?) ?(?P<name>[a-z].*)",
    re.IGNORECASE,
)
INTRODUCTION_PATTERN = re.compile(r"(from|received an?)( the)? ?$", re.IGNORECASE)
SPORT_PATTERN = re.compile(
    r" ?([b8]a[s5][ek]\w{0,3}[b8]a|f\w{1,2}t[b8]a"
    r"|h\wc[kx]ey|s\wccer|racing|nascar|wrestling|golf|tennis).*",
    re.IGNORECASE,
)
# A sentence goes on with the player: "... from 2025 Topps Royalty of:".
NAME_END_PATTERN = re.compile(r"[®™©]| (?:of|featuring):?$", re.IGNORECASE)
ZEROS_IN_WORD_PATTERN = re.compile(r"(?<=[A-Z])0+(?=[A-Z])|(?<= )0(?=[A-Z]{3})")
EDITION_NAMES = (
    *("Update", "Traded", "High Number", "Draft Picks", "Sapphire", "Tiffany", "1st Edition"),
    *HEADING_LEAGUE_NAMES,
)
MAX_NAME_LENGTH = 70
MIN_CLEAR_CONFIDENCE = 0.96
MAX_LEAD_LENGTH = 6
# An anniversary insert names the old release whose design it repeats, this many years before.
ANNIVERSARY_AGES = range(3, 101)
CERTAIN_LINE_PROBABILITY = 0.997
LABEL_TITLE_PROBABILITY = 0.99
KNOWN_NAME_PROBABILITY = 0.98
# An unfamiliar name is a new product if it was read clearly, and else a misreading.
CLEAR_NEW_NAME_PROBABILITY = 0.92
UNCLEAR_NEW_NAME_PROBABILITY = 0.55
BRAND_ONLY_PROBABILITY = 0.3
# In text heights.
MAX_WRAP_GAP = 0.8


def find_release_mentions(
    text: CardText, index: CatalogIndex, manufacturer: str | None
) -> list[ProductMention]:
    copyright_year = find_copyright_year(text) or 0
    mentions = [
        mention
        for side in (text.front, text.back)
        for line in side
        if (mention := _read_product_line(line, side, index, manufacturer))
        and mention.season
        and copyright_year - mention.season[0] not in ANNIVERSARY_AGES
        # On a front, "1993 Topps All-Stars" is a subset's title.
        and (side is text.back or is_known_product(mention.product, index))
    ]
    for title in _read_label_title(text.label, index) if text.label else ():
        # A label shortens the name that the card prints in full.
        if not any(
            other.is_reliable_release and other.product.name.startswith(f"{title.product.name} ")
            for other in mentions
        ):
            mentions.append(title)
    return mentions


def _read_label_title(label: SlabLabel, index: CatalogIndex) -> Iterator[ProductMention]:
    match = RELEASE_PATTERN.fullmatch(label.title.text.partition("#")[0])
    season = parse_season(label.title.text)
    if not match or not season:
        return
    name = SPORT_PATTERN.sub("", match["name"]) or match["name"]
    product = strip_variety(parse_product(name, label.year, index), label.year, index)
    product = _continue_title(product, label, index)
    is_known = is_known_product(product, index)
    probability = LABEL_TITLE_PROBABILITY if is_known else UNCLEAR_NEW_NAME_PROBABILITY
    yield ProductMention(product, probability, season)


def _continue_title(product: Product, label: SlabLabel, index: CatalogIndex) -> Product:
    """A long title wraps, and a special edition may stand among the varieties."""
    for line in label.description:
        for edition in EDITION_NAMES:
            if compact_text(edition) in line.key and edition not in product.name:
                continued = get_product(f"{product.name} {edition}", label.year)
                product = continued if is_known_product(continued, index) else product
    return product


def _read_product_line(
    line: Line, side: Sequence[Line], index: CatalogIndex, manufacturer: str | None
) -> ProductMention | None:
    match = RELEASE_PATTERN.fullmatch(repair_years(line.text))
    season = parse_season(re.sub(r" ?[-/] ?", "-", match["season"])) if match else None
    if not match or not season or not is_valid_year(season[0]):
        return None
    previous_lines = side[: side.index(line)]
    lead = match["lead"] or (previous_lines[-1].text if previous_lines else "")
    is_introduced = INTRODUCTION_PATTERN.search(lead) is not None
    if "©" in match["lead"] or (len(match["lead"]) > MAX_LEAD_LENGTH and not is_introduced):
        return None
    name = ZEROS_IN_WORD_PATTERN.sub(lambda zeros: "O" * len(zeros[0]), match["name"])
    name = NAME_END_PATTERN.split(name)[0].removeprefix("NHL ")
    if not SPORT_PATTERN.search(name):
        name = _append_wrapped_line(name, line, side, index)
    has_sport = SPORT_PATTERN.search(name) is not None
    name = SPORT_PATTERN.sub("", name)
    if not 0 < len(name) <= MAX_NAME_LENGTH or re.search(r"(?i)\b(inc|company|america)\b", name):
        return None
    product = parse_product(name, season[0], index)
    if has_sport and manufacturer and not product.manufacturer and line.role is Role.DISPLAY:
        product = parse_product(f"{manufacturer} {name}", season[0], index)
    if not product.manufacturer:
        return None
    is_certain = has_sport or is_introduced or ("panini" in line.key and line.role is Role.DISPLAY)
    if not is_certain and (
        line.role is Role.LEGAL or (product.is_short_name and line.role is Role.PROSE)
    ):
        return None
    if product.name == product.manufacturer and not (has_sport or is_introduced):
        # The rest of the line is unread, but its year holds.
        return ProductMention(product, BRAND_ONLY_PROBABILITY, season) if is_certain else None
    if is_known_product(product, index):
        probability = CERTAIN_LINE_PROBABILITY if is_certain else KNOWN_NAME_PROBABILITY
    elif is_certain and line.confidence > MIN_CLEAR_CONFIDENCE:
        probability = CLEAR_NEW_NAME_PROBABILITY
    else:
        probability = UNCLEAR_NEW_NAME_PROBABILITY
    return ProductMention(product, probability, season)


def _append_wrapped_line(name: str, line: Line, side: Sequence[Line], index: CatalogIndex) -> str:
    for other in side:
        is_next = other.center_y > line.center_y + line.height / 2 or other.box.left > line.center_x
        if other is not line and is_next and measure_gap(line, other) < MAX_WRAP_GAP:
            joined = f"{name} {other.text}"
            is_sport_end = other.role is Role.DISPLAY and SPORT_PATTERN.search(other.text)
            if is_sport_end or is_known_product(get_product(joined), index):
                return joined
    return name
