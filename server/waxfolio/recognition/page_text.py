"""The passes that turn the detected lines of an upright page into text."""

import re

from waxfolio.recognition.garbled_years import correct_garbled_year
from waxfolio.recognition.geometry import Quad, contains_point
from waxfolio.recognition.layout import Layout, analyze_layout
from waxfolio.recognition.line_detection import NAME_SCALE, NUMBER_SCALE, detect_missed_lines
from waxfolio.recognition.line_images import get_natural_width
from waxfolio.recognition.line_recognition import RELIABLE_CONFIDENCE, Line, LineRecognizer
from waxfolio.recognition.line_selection import recognize_layout
from waxfolio.recognition.ocr_engine import OcrEngine
from waxfolio.recognition.page import Page
from waxfolio.recognition.small_print import read_small_print

MIN_CONFIDENCE = 0.5
# With fewer legible letters, even the player's name may be missing.
MIN_NAME_LETTER_COUNT = 16
MIN_BACK_CHARACTER_COUNT = 90
MAX_NEW_LINE_COUNT = 10
MAX_NUMBER_WIDTH = 260
# Anything shaped like 154, No. RJA-JML or BCP-88. Identification decides whether it is the number.
CARD_NUMBER = re.compile(r"^(?i:no\b|no\d|#)|^[A-Z]{0,5} ?\d{1,4}$|^[A-Z\d]{1,6}-[A-Z\d]{1,5}$")


def read_page_text(
    engine: OcrEngine, page: Page, quads: list[Quad], cross_turns: int
) -> list[Line]:
    recognizer = LineRecognizer(engine, page)
    layout = analyze_layout(page, quads)
    lines = recognize_layout(recognizer, layout, cross_turns)

    card_text = "".join(line.text for line in lines if not page.is_outside_card(line.quad))
    is_back = (
        bool(layout.paragraphs or layout.table_rows) or len(card_text) >= MIN_BACK_CHARACTER_COUNT
    )
    if is_back:
        lines = read_small_print(recognizer, lines, quads)
        lines = [correct_garbled_year(recognizer, line) for line in lines]

    legible = [line for line in lines if line.confidence > RELIABLE_CONFIDENCE]
    letter_count = sum(character.isalpha() for line in legible for character in line.text)
    lacks_name = letter_count < MIN_NAME_LETTER_COUNT
    lacks_number = is_back and not any(CARD_NUMBER.search(line.text) for line in legible)
    if lacks_name or lacks_number:
        found = detect_missed_lines(engine, page, scale=NAME_SCALE if lacks_name else NUMBER_SCALE)
        new_quads = [quad for quad in found if not _is_on_any(quad, legible)]
        if not lacks_name:
            new_quads = [quad for quad in new_quads if get_natural_width(quad) < MAX_NUMBER_WIDTH]
        new_layout = Layout(
            analyze_layout(page, new_quads).single_lines[:MAX_NEW_LINE_COUNT], [], []
        )
        lines = _merge_lines(
            lines, recognize_layout(LineRecognizer(engine, page), new_layout, cross_turns)
        )
    return [line for line in lines if _is_text(line)]


def _is_on_any(quad: Quad, lines: list[Line]) -> bool:
    return any(contains_point(line.quad, quad.mean(axis=0)) for line in lines)


def _merge_lines(lines: list[Line], new_lines: list[Line]) -> list[Line]:
    """Where both passes read the same line, keep the better reading."""
    for new_line in new_lines:
        rivals = [line for line in lines if _is_on_any(line.quad, [new_line])]
        if all(new_line.quality > rival.quality for rival in rivals):
            lines = [*(line for line in lines if line not in rivals), new_line]
    return lines


def _is_text(line: Line) -> bool:
    # The recogniser reads a regular texture as one character repeated.
    is_texture = len(line.text) > 12 and len(set(line.text)) <= 3
    return bool(line.text) and line.confidence >= MIN_CONFIDENCE and not is_texture
