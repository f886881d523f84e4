"""Keys that make different spellings of one name, number, subset or parallel compare equal."""

import re
from functools import lru_cache

from anyascii import anyascii

PLAYER_SEPARATOR = " / "
# The key is part of a CardRef id, which is indexed and appears in URLs.
MAX_PARALLEL_KEY_LENGTH = 250
NAME_SUFFIXES = frozenset({"jr", "sr", "ii", "iii", "iv"})
NO_NUMBER_KEYS = frozenset({"nno", "na", "none"})
SUBSET_STOP_WORDS = frozenset({"base", "set", "card", "insert", "the", "and", "checklist"})
PARALLEL_STOP_WORDS = frozenset({"base", "set", "parallel", "and", "the"})
FINISH_WORDS = frozenset({"prizm", "refractor"})
WORD_PATTERN = re.compile(r"[a-z0-9]+")
ELIDED_CHARACTER_PATTERN = re.compile(r"[.'`]")
PLURAL_ENDING_PATTERN = re.compile(r"(?<=[cs]h)es$|(?<=\w\w[^s])s$|(?<=^sp)s$")
SEASON_PATTERN = re.compile(r"(?<![\d#/])(18[89]\d|19\d\d|20\d\d)(?:[-/](\d{4}|\d\d))?(?!\d)")
SHORT_SEASON_PATTERN = re.compile(r"(?<![\w#/-])(\d\d)[-/](\d\d)(?![\w/-])", re.ASCII)
FIRST_SHORT_YEAR_OF_1900S = 40
WORD_ALIASES = {
    "auto": "autograph",
    "autographed": "autograph",
    "grey": "gray",
    "lazer": "laser",
    "var": "variation",
    "photo": "image",
}


def split_words(text: str) -> list[str]:
    """Return the lower-case ASCII words of `text`. Periods and apostrophes do not split a word."""
    return WORD_PATTERN.findall(ELIDED_CHARACTER_PATTERN.sub("", anyascii(text).lower()))


@lru_cache(maxsize=4096)
def compact_text(text: str) -> str:
    return "".join(split_words(text))


@lru_cache(maxsize=16384)
def normalize_word(word: str) -> str:
    singular = PLURAL_ENDING_PATTERN.sub("", word)
    return WORD_ALIASES.get(singular, singular)


def split_terms(text: str) -> list[str]:
    """Return the words of `text` in the singular and in one spelling ("Autos" is "autograph")."""
    return list(map(normalize_word, split_words(text)))


@lru_cache(maxsize=65536)
def get_player_key(name: str) -> str:
    """Return the key of one name. It omits "Jr." and "II", which titles and labels often drop."""
    words = split_words(name)
    return "".join(words[:1] + [word for word in words[1:] if word not in NAME_SUFFIXES])


@lru_cache(maxsize=16384)
def split_players(players: str) -> tuple[str, ...]:
    names = []
    for part in re.split(r"[/|;]", players):
        pieces = re.split(r",|&| and ", part)
        # A comma also precedes "Jr.", so it separates only what looks like full names.
        names += pieces if all(len(piece.split()) > 1 for piece in pieces) else [part]
    return tuple(name.strip() for name in names if get_player_key(name))


@lru_cache(maxsize=65536)
def get_player_keys(players: str) -> tuple[str, ...]:
    """Return the sorted, distinct keys of a field that may list several players."""
    return tuple(sorted({get_player_key(name) for name in split_players(players)}))


@lru_cache(maxsize=65536)
def get_number_key(card_number: str) -> str:
    """Return the key of a card number ("No. BCP-088" is "bcp88"), or "" for an unnumbered card."""
    number = re.sub(r"^\s*no(\.|\s)", "", card_number, flags=re.IGNORECASE)
    key = "".join(re.sub(r"(?<!\d)0+(?=\d)", "", word) for word in split_words(number))
    return "" if key in NO_NUMBER_KEYS else key


@lru_cache(maxsize=65536)
def get_subset_key(subset: str | None) -> str:
    """Return the key of a subset name, or "" for the base set."""
    return " ".join(sorted(set(split_terms(subset or "")) - SUBSET_STOP_WORDS))


@lru_cache(maxsize=65536)
def get_parallel_key(parallel: str | None) -> str:
    """Return the URL-safe key of a parallel name, or "" for the base card.

    "Prizms Gold", "Gold Prizm" and "Gold" have one key. A plain "Prizm" is the silver one.
    """
    text = re.sub(r"\bx\W?fractor", "xfractor", parallel or "", flags=re.IGNORECASE)
    text = re.sub(r"\bshort\W?prints?\b", "sp", text, flags=re.IGNORECASE)
    terms = set(split_terms(re.sub(r"/\s*\d+", "", text))) - PARALLEL_STOP_WORDS
    if terms == {"prizm"}:
        return "silver"
    return "-".join(sorted(terms - FINISH_WORDS or terms))[:MAX_PARALLEL_KEY_LENGTH]


@lru_cache(maxsize=4096)
def parse_season(text: str) -> tuple[int, str] | None:
    """Return the first year and the label of the first year or season in `text`."""
    match = SEASON_PATTERN.search(text)
    if match is None:
        return None
    year = int(match[1])
    is_season = match[2] is not None and int(match[2]) % 100 == (year + 1) % 100
    return year, format_season(year) if is_season else str(year)


def expand_short_season(text: str) -> str:
    """Write "23-24" as "2023-24" in a text that has no full year."""
    if parse_season(text):
        return text
    for match in SHORT_SEASON_PATTERN.finditer(text):
        if (int(match[1]) + 1) % 100 == int(match[2]):
            century = "19" if int(match[1]) >= FIRST_SHORT_YEAR_OF_1900S else "20"
            return f"{text[: match.start()]}{century}{text[match.start() :]}"
    return text


def format_season(first_year: int) -> str:
    return f"{first_year}-{(first_year + 1) % 100:02}"
