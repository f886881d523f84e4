"""Reads the print run ("/99", "12/25", "one of one") from a sale title."""

import re

from waxfolio.catalog.schemas import MIN_YEAR

NOT_A_PRINT_RUN = re.compile(
    r"\b(?:ebay|pop|psa|like a|true gem)[\s:]*1 ?(?:/|of) ?1\b"
    r"|\b1/1 ?(?:\?|on ebay|ebay)"
    r"|\bpop(?:ulation)?[\s:]*\d+ ?/ ?\d+"
    r"|\bw/ ?\d+|\b\d\.5(?:/[\d.]+)+"
    r"|\b\d{1,2}/\d{1,2}/\d{2,4}\b"
)
ONE_OF_ONE = re.compile(r"\b(?:one|1)[ -]?of[ -]?(?:one|1)\b")
SERIAL = re.compile(
    r"(?:(?<![\w.-])#?(?P<copy>\d{1,4})(?: (?=/ ))?|#(?:'?e?d)? ?)?"
    r"/ ?(?P<total>\d{1,4})(?![\da-z]|\.\d)"
)
NUMBERED_TO = re.compile(
    r"(?:\bnumbered (?:to |out of )?|#'?e?d (?:to )?|\bout of |\bsn ?|\b1 of (?=\d\d))"
    r"(?P<total>\d{1,4})\b(?!/)"
)


def is_season(copy: str | None, total: str) -> bool:
    """Tell "2019/20" and "2019/2020" from a serial number."""
    if copy is None or len(copy) != 4 or not copy.startswith(("19", "20")):
        return False
    return str(int(copy) + 1).endswith(total)


def is_short_season(match: re.Match[str], text: str) -> bool:
    """Read "23/24" as a season only when nothing else in the title gives the year."""
    copy, total = match["copy"], match["total"]
    if copy is None or len(copy) != 2 or len(total) != 2 or (int(copy) + 1) % 100 != int(total):
        return False
    return not re.search(r"\b(?:19|20)\d\d\b|\b\d\d-\d\d\b", text)


def parse_print_run(text: str) -> tuple[int | None, str]:
    """Return the print run in a lower-case title, and the title without it."""
    text = NOT_A_PRINT_RUN.sub(" ", text)
    for match in SERIAL.finditer(text):
        copy, total = match["copy"], match["total"]
        if is_season(copy, total) or is_short_season(match, text) or int(total) == 0:
            continue
        # In "#136/99" the first number is the card's, since no copy exceeds the print run.
        is_card_number = copy is not None and int(copy) > int(total)
        start = match.end("copy") if is_card_number else match.start()
        return int(total), f"{text[:start]} {text[match.end() :]}"
    if ONE_OF_ONE.search(text):
        return 1, ONE_OF_ONE.sub(" ", text)
    if (wording := NUMBERED_TO.search(text)) and 0 < int(wording["total"]) < MIN_YEAR:
        return int(wording["total"]), NUMBERED_TO.sub(" ", text)
    return None, text
