"""A second reading for a year in soft print, such as 202S for 2025 or 2026."""

import re
from dataclasses import replace

from waxfolio.recognition.geometry import slice_quad
from waxfolio.recognition.line_recognition import Line, LineRecognizer

# Four characters that resemble a year, of which at least one is a letter.
GARBLED_YEAR = re.compile(r"(?!\d{4})[2Z][0Oa][\dZz][\dSs]")
LEGIBLE_YEAR = re.compile(r"20\d\d")
CONTEXT_CHARACTER_COUNT = 5


def correct_garbled_year(recognizer: LineRecognizer, line: Line) -> Line:
    """Within a line of words the recognizer favors letters, so read the year almost alone."""
    garbled = GARBLED_YEAR.search(line.text)
    if not garbled or len(line.text) <= 4 * CONTEXT_CHARACTER_COUNT:
        return line
    start = max(0, (garbled.start() - CONTEXT_CHARACTER_COUNT) / len(line.text))
    end = min(1, (garbled.end() + CONTEXT_CHARACTER_COUNT) / len(line.text))
    year = LEGIBLE_YEAR.search(recognizer.recognize_quad(slice_quad(line.quad, start, end)).text)
    return replace(line, text=line.text.replace(garbled[0], year[0], 1)) if year else line
