"""Read the serial number stamp, such as 007/099."""

import re
from collections import Counter
from collections.abc import Iterable
from typing import NamedTuple

from waxfolio.identification.lines import Line

SERIAL_PATTERN = re.compile(r"(?<![\d/,-])(?<!\d\.)(\d{1,5}) ?[/|] ?(\d{1,5})(?![\d/.,%-])")
# OCR often reads the slash of a foil stamp as 1 or 7, or drops it.
MISREAD_SLASH_PATTERN = re.compile(r"(\d{2})[17](\d{2})|(\d{3})[17]?(\d{3})")
COMMON_PRINT_RUNS = frozenset(
    {10, 15, 20, 25, 35, 49, 50, 60, 75, 99, 100, 125, 149, 150, 175, 199, 249, 250, 275}
    | {299, 349, 350, 399, 499, 500, 599, 699, 799, 899, 999}
)
MAX_STAMP_LETTER_COUNT = 2
LABEL_VOTES = 4
COMMON_RUN_VOTES = 3
OTHER_RUN_VOTES = 2
MISREAD_VOTES = 1


class Serial(NamedTuple):
    number: int
    total: int


def read_serial(card_lines: Iterable[Line], label_lines: Iterable[Line]) -> Serial | None:
    votes: Counter[Serial] = Counter()
    for line in card_lines:
        if line.key in ("oneofone", "1of1"):
            votes[Serial(1, 1)] += COMMON_RUN_VOTES
        elif sum(map(str.isalpha, line.text)) > MAX_STAMP_LETTER_COUNT or line.is_table_cell:
            continue
        elif serial := _parse_serial(line.text):
            votes[serial] += (
                COMMON_RUN_VOTES if serial.total in COMMON_PRINT_RUNS else OTHER_RUN_VOTES
            )
        elif serial := _parse_misread_serial(line.text):
            votes[serial] += MISREAD_VOTES
    for line in label_lines:
        if serial := _parse_serial(line.text):
            votes[serial] += LABEL_VOTES
    return votes.most_common(1)[0][0] if votes else None


def _parse_serial(text: str) -> Serial | None:
    match = SERIAL_PATTERN.search(text)
    if not match:
        return None
    serial = Serial(int(match[1]), int(match[2]))
    is_season = (
        len(match[2]) == 2
        and serial.total == serial.number + 1
        and serial.total not in COMMON_PRINT_RUNS
    )
    return serial if 0 < serial.number <= serial.total and not is_season else None


def _parse_misread_serial(text: str) -> Serial | None:
    match = MISREAD_SLASH_PATTERN.fullmatch(text)
    serial = _parse_serial("/".join(filter(None, match.groups()))) if match else None
    return serial if serial and serial.total in COMMON_PRINT_RUNS else None
