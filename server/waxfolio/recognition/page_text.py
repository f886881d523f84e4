"""The passes that turn the detected lines of an upright page into text."""

from waxfolio.recognition.geometry import Quad, contains_point
from waxfolio.recognition.layout import analyze_layout
from waxfolio.recognition.line_detection import detect_soft_lines
from waxfolio.recognition.line_recognition import RELIABLE_CONFIDENCE, Line, LineRecognizer
from waxfolio.recognition.line_selection import recognize_layout
from waxfolio.recognition.ocr_engine import OcrEngine
from waxfolio.recognition.page import Page
from waxfolio.recognition.small_print import read_small_print

MIN_CONFIDENCE = 0.5
# With fewer legible characters, even the player's name may be missing.
MIN_NAME_CHARACTER_COUNT = 16
MIN_BACK_CHARACTER_COUNT = 90


def read_page_text(
    engine: OcrEngine, page: Page, quads: list[Quad], cross_turns: int
) -> list[Line]:
    recognizer = LineRecognizer(engine, page)
    layout = analyze_layout(page, quads)
    lines = recognize_layout(recognizer, layout, cross_turns)

    legible = [line for line in lines if line.confidence > RELIABLE_CONFIDENCE]
    if sum(len(line.text) for line in legible) < MIN_NAME_CHARACTER_COUNT:
        soft_quads = [
            quad for quad in detect_soft_lines(engine, page) if not _is_on_any(quad, legible)
        ]
        soft_lines = recognize_layout(recognizer, analyze_layout(page, soft_quads), cross_turns)
        lines = _merge_lines(lines + soft_lines)

    card_text = "".join(line.text for line in lines if not page.is_outside_card(line.quad))
    if layout.paragraphs or layout.table_rows or len(card_text) >= MIN_BACK_CHARACTER_COUNT:
        lines = read_small_print(recognizer, lines, quads)
    return [line for line in lines if _is_text(line)]


def _is_on_any(quad: Quad, lines: list[Line]) -> bool:
    return any(contains_point(line.quad, quad.mean(axis=0)) for line in lines)


def _merge_lines(lines: list[Line]) -> list[Line]:
    """Of several readings of one line, keep the best."""
    merged: list[Line] = []
    for line in sorted(lines, key=lambda line: -line.quality):
        if not _is_on_any(line.quad, merged):
            merged.append(line)
    return merged


def _is_text(line: Line) -> bool:
    # The recogniser reads a regular texture as one character repeated.
    is_texture = len(line.text) > 12 and len(set(line.text)) <= 3
    return bool(line.text) and line.confidence >= MIN_CONFIDENCE and not is_texture
