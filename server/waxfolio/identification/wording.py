"""What a card's wording says about memorabilia, autographs, rookies and short prints."""

import re
from collections.abc import Sequence

from waxfolio.catalog.vocabulary.wording import (
    is_autograph_name,
    is_memorabilia_name,
    is_rookie_name,
    is_short_print_name,
)
from waxfolio.identification.lines import Line, join_keys
from waxfolio.identification.schemas import CardFlag, FlagSource, MemorabiliaKind
from waxfolio.identification.sides import CardText

# These patterns apply to keys, which have no spaces. They are phrases that a biography lacks.
GUARANTEE_PATTERNS = {
    CardFlag.MEMORABILIA: re.compile(
        r"(game|player|event|race|match|athlete|fighter|practice|shoot)(worn|wom(?![ae]n)|used)|memorabil"
        r"|enclosed\w{0,30}(material|swatch|patch|jersey|piece)|relics?(card|contained|onthis|inthis)"
        r"|(piece|swatch|portion)s?of\w{0,30}(jersey|uniform|firesuit|tire|sheetmetal|stick|gamebat)"
        r"|notfromanyspecific|gameorevent|(manufactured|commemorative)\w{0,12}(patch|relic|medallion)"
    ),
    CardFlag.AUTOGRAPH: re.compile(
        r"certifiedauto|autographissue|autograph(ed)?s?(trading)?card|autographedby|(?<!farm)handsigned"
        r"|(autograph|signature)s?(is|are)guaran|signingofall|authenticityoftheautograph"
        r"|signedinthepresence|personally(signed|autographed)|authentic(autograph|signature)"
        r"|signofthetimes"
    ),
    CardFlag.ROOKIE: re.compile(r"ratedrookie|youngguns"),
}
# Products whose names would otherwise read as a claim about the card.
PRODUCT_NAME_PATTERN = re.compile(
    r"spgameused|gameused(?=e\wit|hockey(?!mem|jer|sti|pat|equ))|(absolute|ultimate)memorabilia"
    r"|rookieanthology|rookies(and)?stars|(triple|panini)threads|platesa?n?d?patches"
    r"|signature(class|edition|series)"
)
MANUFACTURED_PATTERN = re.compile(
    r"manufactured(patch|relic|logo)|commemorative\w{0,12}(patch|relic)|medallion"
)
PATCH_PATTERN = re.compile(r"(?<!dis)patch|logoman|laundrytag|nameplate|primejersey")
LABEL_ABBREVIATIONS = {"au": "autograph", "jsy": "jersey", "pat": "patch", "ptch": "patch"}
LABEL_ABBREVIATIONS |= {"ref": "refractor", "rk": "rookie", "rel": "relic", "mat": "material"}
NAME_TESTS = {
    CardFlag.MEMORABILIA: is_memorabilia_name,
    CardFlag.AUTOGRAPH: is_autograph_name,
    CardFlag.ROOKIE: is_rookie_name,
    CardFlag.SHORT_PRINT: is_short_print_name,
}
BACK_CODE_PATTERN = re.compile(r"cmp(\d{6})")
MAX_HEADING_WORD_COUNT = 4


def find_worded_flags(text: CardText) -> dict[CardFlag, FlagSource]:
    label = expand_label_words(text.label_lines)
    key = PRODUCT_NAME_PATTERN.sub("", text.key)
    headings = [line.text for line in text.display_lines if _is_heading(line)]
    flags = {}
    for flag, is_flag_name in NAME_TESTS.items():
        pattern = GUARANTEE_PATTERNS.get(flag)
        if is_flag_name(label):
            flags[flag] = FlagSource.SLAB_LABEL
        elif pattern and (pattern.search(key) or any(map(is_flag_name, headings))):
            flags[flag] = FlagSource.CARD_WORDING
    return flags


def find_memorabilia_kind(text: CardText, subset: str | None) -> MemorabiliaKind | None:
    key = text.key + expand_label_words(text.label_lines) + (subset or "").lower()
    key = PRODUCT_NAME_PATTERN.sub("", key.replace(" ", ""))
    if MANUFACTURED_PATTERN.search(key):
        return MemorabiliaKind.MANUFACTURED
    return MemorabiliaKind.PATCH if PATCH_PATTERN.search(key) else None


def has_back_code(text: CardText, back_code: str | None) -> bool:
    """Return whether Topps's production code ends as `back_code`, which may be its last digits."""
    match = BACK_CODE_PATTERN.search(join_keys(text.back))
    digits = re.sub(r"\D", "", back_code or "")
    return bool(match and digits and match[1].endswith(digits))


def expand_label_words(lines: Sequence[Line]) -> str:
    return " ".join(LABEL_ABBREVIATIONS.get(word, word) for line in lines for word in line.words)


def _is_heading(line: Line) -> bool:
    """Return whether `line` can be a subset name or a logo rather than part of a sentence."""
    return (
        len(line.words) <= MAX_HEADING_WORD_COUNT
        and line.text[0].isupper()
        and not PRODUCT_NAME_PATTERN.search(line.key)
        and not re.search(r"signed|^sig(n|ning)?$|^ink$", line.key)
    )
