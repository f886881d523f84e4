"""Reads a sale title: the seller's wording here, and the card through the catalog's text parser."""

import re
import unicodedata
from dataclasses import dataclass, replace

from anyascii import anyascii

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import expand_short_season
from waxfolio.catalog.parsed_card import ParsedCard
from waxfolio.catalog.text_parser import parse_card_text
from waxfolio.pricing.titles.exclusions import NON_SPORT_TERM, Exclusion, find_exclusion
from waxfolio.pricing.titles.grades import parse_grade
from waxfolio.pricing.titles.print_runs import parse_print_run
from waxfolio.pricing.titles.shorthand import complete_number, complete_player

MAX_TITLE_LENGTH = 300

# Sales talk that would be read as a number, a colour or a flag.
SALES_TALK = re.compile(
    r"\b(?:low )?pop(?:ulation)?[\s:#-]*(?:of )?\d+\b"
    r"|#\d+ (?:overall|draft|pick|prospect)\b|\bjersey (?:#\d*|number(?:ed)?|match)"
    r"|\b(?:gold|silver|platinum) (?:glove|slugger|medal|boot)s?\b|\b(?:black|gold|silver) label\b"
    r"|\b(?:red )?hot(?! pink| box)\b|\bcolou?r match\b|\bnon[ -]?(?:auto|refractor)\w*"
    r"|(?:#|\bnumber) match\b|\b(?:ultra|super|very) rare\b|\bfast (?:free )?ship\w*"
    r"|\b\d[ -]?(?:colou?r|clr)s?\b|\bpack fresh\b|\bset[ -]?break\w*|\bcase hit\b"
)
# Sellers end titles with their own stock code.
STOCK_CODE = re.compile(r"(?<!#)(?:\s[-*\[(]?[a-z]{1,3}\d{1,6}[a-z]?|\s[-*\[(]\d+)[\s)\]]*$")
SPELLINGS = {
    re.compile(r"\bx[ -]?fr?actor"): "xfractor",
    re.compile(r"\b(?:ref|refrac|refactor|refracter|reflector)\b"): "refractor",
    re.compile(r"\bray wave\b"): "raywave",
    re.compile(r"\brwb\b"): "red white blue",
    re.compile(r"\bgeo\b"): "geometric",
    re.compile(r"\bbowman's (?=draft|chrome)"): "bowman ",
    re.compile(r"\bucl\b"): "uefa champions league",
    re.compile(r"\bucc\b"): "uefa club competitions",
    re.compile(r"\be?pl\b(?!-)"): "premier league",
    re.compile(r"\bprizm dp\b"): "prizm draft picks",
    re.compile(r"\bice hockey\b"): "hockey",
    re.compile(r"\bseries (?:one|two)\b"): "series",
    re.compile(r"\b1st(?=[a-z])"): "1st ",
    re.compile(r"^#\d+ (?=.*#\w)"): "",
    re.compile(r"\bprism silver\b|\bsilver prism\b(?! ref)"): "silver",
    re.compile(r"\bjsy\b"): "jersey",
    re.compile(r"(?<![#-])\bau\b"): "auto",
    re.compile(r"(?<=[a-z])(?=(?:19|20)\d\d\b)|(?<=\b(?:19|20)\d\d)(?=[a-z]{4})"): " ",
}


@dataclass(frozen=True)
class ParsedTitle:
    card: ParsedCard
    exclusion: Exclusion | None


def normalize_title(title: str) -> str:
    """Return lower-case ASCII, without emoji, which transliteration would turn into words."""
    characters = (
        " " if unicodedata.category(character) in ("So", "Sk", "Cc", "Cs") else character
        for character in title[:MAX_TITLE_LENGTH]
    )
    return " ".join(anyascii("".join(characters)).lower().split())


def is_non_sport(card: ParsedCard, text: str) -> bool:
    """Judge a title that names no known franchise by what it lacks."""
    if card.sport:
        return False
    has_full_name = any(" " in name for name in card.players)
    if NON_SPORT_TERM.search(text):
        return not (has_full_name and card.product)
    return not (has_full_name or card.product or card.team)


def parse_title(index: CatalogIndex, title: str) -> ParsedTitle:
    grade = parse_grade(normalize_title(title))
    if exclusion := find_exclusion(" ".join(grade.remaining_text.split())):
        return ParsedTitle(ParsedCard(), exclusion)
    print_run, text = parse_print_run(grade.remaining_text)
    text = expand_short_season(SALES_TALK.sub(" ", STOCK_CODE.sub(" ", text)))
    for pattern, spelling in SPELLINGS.items():
        text = pattern.sub(spelling, text)
    # The catalog's parser recognises a number without "#" only in upper case.
    card = parse_card_text(index, text.upper())
    if not card.players:
        card = complete_player(index, card)
    if card.players and not card.card_number:
        card = complete_number(card, text)
    if is_non_sport(card, grade.remaining_text):
        exclusion = Exclusion.NOT_SPORTS
    elif grade.has_several_grades:
        exclusion = Exclusion.LOT
    card = replace(card, print_run=print_run, grader=grade.grader, grade=grade.grade)
    return ParsedTitle(card, exclusion)
