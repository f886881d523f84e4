"""Find the card number among the jersey numbers, statistics and codes that a card prints."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence

from waxfolio.identification.clues import Clue
from waxfolio.identification.lines import Line, Role, measure_gap
from waxfolio.identification.sides import CardText
from waxfolio.identification.slab_labels import SlabLabel
from waxfolio.schemas import Grader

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
# The name may follow without a space.
LABEL_PATTERN = re.compile(r"# ?(\d+(?=[A-Z]{5}[A-Z .]*$)|[A-Z0-9]+(?:-[A-Z0-9]+)*)")
SGC_LABEL_PATTERN = re.compile(r"([A-Z]{1,4}-[A-Z0-9]{1,4}) [A-Z]{2}")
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
MIN_CLEAR_NUMBER_PROBABILITY = 0.9


def find_number_clues(text: CardText) -> list[Clue[str]]:
    """The back comes last, so that its spelling wins: labels omit hyphens."""
    back = [
        line
        for line in text.back
        if not (text.label and SLAB_GRADE_PATTERN.fullmatch(line.text) and line.is_outside_card)
    ]
    back_clues = list(_find_back_clues(back, text.front))
    label_clues = _find_label_clues(text.label, back_clues) if text.label else []
    return [*label_clues, *_find_front_clues(text.front), *back_clues]


def get_number_prior(number: str) -> float:
    """Return the chance that a card of the same player has `number` by coincidence.

    It stays well above zero, since sister sets share numbers and lettered ones hold initials.
    """
    return max(0.14 / (int(number) + 10), 0.002) if number.isdecimal() else 0.0005


def _find_label_clues(label: SlabLabel, back_clues: Sequence[Clue[str]]) -> Iterator[Clue[str]]:
    """Graders often replace a lettered number with its ending or its checklist position."""
    lettered_numbers = [
        number
        for clue in back_clues
        for number, probability in clue.items()
        if "-" in number and probability > MIN_CLEAR_NUMBER_PROBABILITY
    ]
    for clue in _read_label_numbers(label):
        number = next(iter(clue))
        if not any(number.isdecimal() or item.endswith(f"-{number}") for item in lettered_numbers):
            yield clue


def _read_label_numbers(label: SlabLabel) -> Iterator[Clue[str]]:
    for line in label.lines:
        text = line.text.upper()
        match = LABEL_PATTERN.search(text)
        if match := match or (
            SGC_LABEL_PATTERN.match(text) if label.grader is Grader.SGC else None
        ):
            yield {match[1]: 0.97}
        elif label.grader is Grader.PSA and text.isdecimal() and _is_in_row(line, label.title):
            # PSA prints the number beside the title. OCR dropped its "#", or read it as a digit.
            may_start_with_sign = len(text) > 1 and text[0] in "48"
            yield {text: 0.45, text[1:]: 0.52} if may_start_with_sign else {text: 0.97}


def _is_in_row(line: Line, other: Line) -> bool:
    return other.box.top < line.center_y < other.box.bottom


def _find_front_clues(lines: Sequence[Line]) -> Iterator[Clue[str]]:
    for line in lines:
        if match := PREFIXED_PATTERN.fullmatch(line.text.upper()):
            yield _build_clue(match[1], 0.6)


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
            yield _build_clue(match[1], 0.996 * line.confidence**0.5)
        elif match := RUN_IN_PATTERN.fullmatch(text):
            yield _build_clue(match[1] or match[2] or match[3], 0.6 * prominence**2)
        elif match := INSERT_COUNT_PATTERN.fullmatch(text):
            yield {match[1]: 0.9}
        elif HYPHENATED_PATTERN.fullmatch(text):
            yield _build_clue(text, (0.8 + 0.18 * prominence) * line.confidence**3)
        elif LETTERED_PATTERN.fullmatch(text):
            yield _build_clue(text, 0.95 * prominence)
        elif match := DIGITS_PATTERN.fullmatch(text):
            # A number that occurs again is usually the one on the player's jersey.
            repeat_count = max(key_counts[line.key], 1)
            yield _build_digits_clue(match[1], 0.95 * prominence / repeat_count**1.5)


def _measure_prominence(line: Line, lines: Sequence[Line]) -> float:
    """Return 0 to 1: a card number stands alone at the edge of the text, usually at the top."""
    card_lines = [other for other in lines if not other.is_outside_card or other is line]
    top = min(other.box.top for other in card_lines)
    bottom = max(other.box.bottom for other in card_lines)
    depth = (line.box.top - top) / max(bottom - top, 0.3)
    prominence = 1.0 if depth < 0.12 else 0.6 if depth < 0.22 else 0.6 if depth > 0.85 else 0.25
    if line.is_table_cell:
        prominence *= 0.5 if depth < 0.05 else 0.02
    if len(line.key) == 1:
        prominence *= 0.8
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
        return {digits: 0.8 * probability, rotated: 0.2 * probability}
    return {digits: probability}
