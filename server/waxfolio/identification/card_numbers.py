"""Find the card number among the jersey numbers, statistics and codes that a card prints."""

import math
import re
from collections import Counter
from collections.abc import Iterator, Sequence

from waxfolio.identification.clues import Clue, split_clue
from waxfolio.identification.label_numbers import find_label_number_clues
from waxfolio.identification.lines import Line, Role, measure_gap
from waxfolio.identification.sides import CardText

NUMBER = r"[A-Z0-9]{1,7}(?: ?- ?[A-Z0-9]{1,6}){0,2}"
PREFIXED_PATTERN = re.compile(
    rf"(?:CARD ?(?:N[O0]\.?|#|NUMBER)|N[O0º°]\.|N[OA] |N[O0](?=\d|\w+-)|#(?=[A-Z]))[ :-]*({NUMBER})"
)
# A number that OCR joined to the heading beside it.
RUN_IN_PATTERN = re.compile(
    rf"N[O0]\. ?({NUMBER}) .*"
    r"|([1-9]\d{0,2}) [A-Z][A-Z .'-]{8,}|[A-Z][A-Z .'-]{8,} ([1-9]\d{0,2})"
)
PREFIX_PATTERN = re.compile(r"(?:CARD ?)?N[O0º°]\.?")
HYPHENATED_PATTERN = re.compile(r"(?=.*[A-Z])[A-Z0-9]{1,6} ?- ?[A-Z0-9]{1,4}")
LETTERED_PATTERN = re.compile(r"[A-Z]{1,4} ?\d{1,3}|\d{2,3}[A-E]|[A-Z]{2}II")
INSERT_COUNT_PATTERN = re.compile(r"(\d{1,3}) ?OF ?\d{1,3}(?: ?[A-Z]{1,3})?")
DIGITS_PATTERN = re.compile(r"#?((?!0+$)\d{1,3})")
# Positions, measurements, hyphenated words and logos that have the shape of a lettered number.
NON_NUMBER_PATTERN = re.compile(
    r"(HT|WT|QB|RB|WR|TE|OF|SS|[123]B|ALL|NM|EX|VG|PSA|TOP)\b.*|(HT|WT)\d+"
    r"|[A-Z]{4,}-([A-Z]{4}|P|C)|.*-(OF|[123]B)|[TL][OE]PP5"
)
# The back of a slab may show the autograph's grade.
SLAB_GRADE_PATTERN = re.compile(r"10|9")
UPSIDE_DOWN_DIGITS = str.maketrans("69", "96")

# The probability that text of each form is the card number, at full prominence and confidence.
PREFIXED_PROBABILITY = 0.996
STANDALONE_PROBABILITY = 0.95
INSERT_COUNT_PROBABILITY = 0.9
FRONT_PROBABILITY = 0.6
RUN_IN_PROBABILITY = 0.6
# From no prominence to full prominence.
HYPHENATED_PROBABILITIES = (0.8, 0.98)
UPSIDE_DOWN_SHARE = 0.2
# Pairs of a depth within the back's text, from 0 to 1, and the prominence down to that depth.
PROMINENCE_BY_DEPTH = ((0.12, 1.0), (0.22, 0.6), (0.85, 0.25), (math.inf, 0.6))
MIN_TEXT_EXTENT = 0.3
TOP_ROW_DEPTH = 0.05
TOP_ROW_CELL_FACTOR = 0.5
TABLE_CELL_FACTOR = 0.02
SINGLE_DIGIT_FACTOR = 0.8


def find_number_clues(text: CardText) -> list[Clue[str]]:
    """The back comes last, so that its spelling wins: labels omit hyphens."""
    back = [
        line
        for line in text.back
        if not (text.label and SLAB_GRADE_PATTERN.fullmatch(line.text) and line.is_outside_card)
    ]
    back_clues = list(_find_back_clues(back, text.front))
    label_clues = find_label_number_clues(text.label, back_clues) if text.label else []
    return [*label_clues, *_find_front_clues(text.front), *back_clues]


def get_number_prior(number: str) -> float:
    """Return the chance that a card of the same player has `number` by coincidence.

    It stays well above zero, since sister sets share numbers and lettered ones hold initials.
    """
    return max(0.14 / (int(number) + 10), 0.002) if number.isdecimal() else 0.0005


def _find_front_clues(lines: Sequence[Line]) -> Iterator[Clue[str]]:
    for line in lines:
        if match := PREFIXED_PATTERN.fullmatch(line.text.upper()):
            yield _build_clue(match[1], FRONT_PROBABILITY)


def _find_back_clues(lines: Sequence[Line], front: Sequence[Line]) -> Iterator[Clue[str]]:
    prefixes = [line for line in lines if PREFIX_PATTERN.fullmatch(line.text.upper())]
    key_counts = Counter(line.key for line in [*front, *lines] if not line.is_table_cell)
    for line in lines:
        text = line.text.upper()
        if line.role is not Role.DISPLAY or NON_NUMBER_PATTERN.fullmatch(text):
            continue
        prominence = _measure_prominence(line, lines)
        if any(measure_gap(line, prefix) < 1 for prefix in prefixes):
            prominence = 1.0
        if match := PREFIXED_PATTERN.fullmatch(text):
            yield _build_clue(match[1], PREFIXED_PROBABILITY * line.confidence**0.5)
        elif match := RUN_IN_PATTERN.fullmatch(text):
            yield _build_clue(match[1] or match[2] or match[3], RUN_IN_PROBABILITY * prominence**2)
        elif match := INSERT_COUNT_PATTERN.fullmatch(text):
            yield {match[1]: INSERT_COUNT_PROBABILITY}
        elif HYPHENATED_PATTERN.fullmatch(text):
            low, high = HYPHENATED_PROBABILITIES
            yield _build_clue(text, (low + (high - low) * prominence) * line.confidence**3)
        elif LETTERED_PATTERN.fullmatch(text):
            yield _build_clue(text, STANDALONE_PROBABILITY * prominence)
        elif match := DIGITS_PATTERN.fullmatch(text):
            # A number that occurs again is usually the one on the player's jersey.
            repeat_count = max(key_counts[line.key], 1)
            yield _build_digits_clue(
                match[1], STANDALONE_PROBABILITY * prominence / repeat_count**1.5
            )


def _measure_prominence(line: Line, lines: Sequence[Line]) -> float:
    """Return 0 to 1: a card number stands alone at the edge of the text, usually at the top."""
    card_lines = [other for other in lines if not other.is_outside_card or other is line]
    top = min(other.box.top for other in card_lines)
    bottom = max(other.box.bottom for other in card_lines)
    depth = (line.box.top - top) / max(bottom - top, MIN_TEXT_EXTENT)
    prominence = next(value for max_depth, value in PROMINENCE_BY_DEPTH if depth < max_depth)
    if line.is_table_cell:
        prominence *= TOP_ROW_CELL_FACTOR if depth < TOP_ROW_DEPTH else TABLE_CELL_FACTOR
    if len(line.key) == 1:
        prominence *= SINGLE_DIGIT_FACTOR
    return prominence * line.confidence**2


def _build_clue(text: str, probability: float) -> Clue[str]:
    number = re.sub(r" ?- ?", "-", text)
    # A trailing I after letters is the digit 1.
    if match := re.fullmatch(r"([A-Z]{2})(II)", number):
        number = match[1] + "1" * len(match[2])
    return {number: probability}


def _build_digits_clue(digits: str, probability: float) -> Clue[str]:
    """OCR cannot tell which way up a lone number of the digits 0, 6, 8 and 9 stands."""
    rotated = digits[::-1].translate(UPSIDE_DOWN_DIGITS)
    if set(digits) <= set("0689") and rotated != digits and not rotated.startswith("0"):
        return split_clue(digits, rotated, probability, UPSIDE_DOWN_SHARE)
    return {digits: probability}
