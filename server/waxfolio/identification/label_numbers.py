"""Find the card number on a slab label."""

import re
from collections.abc import Iterator, Sequence

from waxfolio.identification.clues import Clue, split_clue
from waxfolio.identification.lines import Line
from waxfolio.identification.slab_labels import SlabLabel
from waxfolio.schemas import Grader

# The name may follow without a space.
LABEL_PATTERN = re.compile(r"# ?(\d+(?=[A-Z]{5}[A-Z .]*$)|[A-Z0-9]+(?:-[A-Z0-9]+)*)")
SGC_LABEL_PATTERN = re.compile(r"([A-Z]{1,4}-[A-Z0-9]{1,4}) [A-Z]{2}")
MIN_CLEAR_NUMBER_PROBABILITY = 0.9
LABEL_PROBABILITY = 0.97
MISREAD_SIGN_SHARE = 0.54


def find_label_number_clues(
    label: SlabLabel, back_clues: Sequence[Clue[str]]
) -> Iterator[Clue[str]]:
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
            yield {match[1]: LABEL_PROBABILITY}
        elif label.grader is Grader.PSA and text.isdecimal() and _is_in_row(line, label.title):
            yield _build_unsigned_clue(text)


def _build_unsigned_clue(digits: str) -> Clue[str]:
    """PSA prints the number beside the title. OCR dropped its "#", or read it as 4 or 8."""
    if len(digits) > 1 and digits[0] in "48":
        return split_clue(digits, digits[1:], LABEL_PROBABILITY, MISREAD_SIGN_SHARE)
    return {digits: LABEL_PROBABILITY}


def _is_in_row(line: Line, other: Line) -> bool:
    return other.box.top < line.center_y < other.box.bottom
