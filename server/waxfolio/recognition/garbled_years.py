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
    start = max(0, garbled.start() - CONTEXT_CHARACTER_COUNT)
    end = min(len(line.text), garbled.end() + CONTEXT_CHARACTER_COUNT)
    quad = slice_quad(line.quad, start / len(line.text), end / len(line.text))
    # The context may hold another year, as in 2025-202S.
    years = [
        year
        for year in LEGIBLE_YEAR.findall(recognizer.recognize_quad(quad).text)
        if year not in line.text[start:end]
    ]
    return replace(line, text=line.text.replace(garbled[0], years[0], 1)) if years else line
