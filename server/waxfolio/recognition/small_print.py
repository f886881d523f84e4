"""A second pass for the legal notice, whose copyright year dates most cards.

The text detector ignores soft print a few pixels high, which the recogniser can often still read.
"""

import re
from functools import partial, reduce

import cv2
import numpy as np

from waxfolio.recognition.geometry import Quad, contains_point, make_rectangle, measure_quad
from waxfolio.recognition.line_recognition import BATCH_SIZE, Line, LineRecognizer
from waxfolio.recognition.page import Page

# Lengths are in page coordinates.
BAND_HEIGHT = 260
NOTICE_LINE_HEIGHT = 15
MIN_LINE_LENGTH = 150
MAX_DETECTED_HEIGHT = 26
MAX_LINE_COUNT = 6
STRETCH = 0.85
GARBLED_CONFIDENCE = 0.8
LEGIBLE_CONFIDENCE = 0.92
# In pixels of line width, like LineRecognizer.cost.
PASS_BUDGET = 4_500
TOTAL_BUDGET = 10_500
# A soft 5 or 6 is read as S, and reading it again does not settle which.
YEAR = r"(19|20)\d[\dS]"
COPYRIGHT_YEAR = re.compile(rf"©\W*{YEAR}|{YEAR}\W*(the|udc|wwe|panini ?am)", re.IGNORECASE)
PRODUCT_YEAR = re.compile(
    rf"{YEAR}\W*(-\d\d\W*)?(topps|panini|upper|leaf|fleer|donruss)", re.IGNORECASE
)


def read_small_print(
    recognizer: LineRecognizer, lines: list[Line], detected: list[Quad]
) -> list[Line]:
    """Return `lines` with the legal notice added or improved. `detected` includes unread lines."""
    if any(map(has_release_year, lines)):
        return lines
    budget = min(recognizer.cost + PASS_BUDGET, TOTAL_BUDGET)
    garbled = [line.quad for line in lines if line.confidence < GARBLED_CONFIDENCE]
    large_print = [quad for quad in detected if measure_quad(quad)[1] > MAX_DETECTED_HEIGHT]
    quads = [
        quad
        for quad in _find_small_print(recognizer.page)
        # The detector draws a box that is too tall around soft print, which garbles it.
        if _measure_coverage(quad, large_print) < 0.5 or _measure_coverage(quad, garbled) > 0.3
    ]
    legible = [line.quad for line in lines if line.confidence > LEGIBLE_CONFIDENCE]
    unread = [quad for quad in quads[-MAX_LINE_COUNT:] if _measure_coverage(quad, legible) <= 0.8]
    recognize = partial(recognizer.recognize_enhanced, stretch=STRETCH)
    for start in range(0, len(unread), BATCH_SIZE):
        batch = recognizer.recognize_lines(recognize, unread[start : start + BATCH_SIZE])
        lines = reduce(_add_if_more_legible, batch, lines)
        if any(map(has_copyright_year, batch)) or recognizer.cost > budget:
            break
    return lines


def _add_if_more_legible(lines: list[Line], new_line: Line) -> list[Line]:
    overlapped = [line for line in lines if contains_point(new_line.quad, line.quad.mean(axis=0))]
    if _count_legible_characters([new_line]) <= _count_legible_characters(overlapped):
        return lines
    return [*(line for line in lines if line not in overlapped), new_line]


def _find_small_print(page: Page) -> list[Quad]:
    """Find thin horizontal bands of dense vertical strokes near the card's bottom edge."""
    left, _ = page.card_quad.min(axis=0)
    right, bottom = page.card_quad.max(axis=0)
    origin = np.array([left, bottom - BAND_HEIGHT], np.float32)
    band = page.crop_quad(
        make_rectangle(left, bottom - BAND_HEIGHT, right, bottom), round(right - left), BAND_HEIGHT
    )
    strokes = np.sqrt(abs(cv2.Sobel(cv2.cvtColor(band, cv2.COLOR_BGR2GRAY), cv2.CV_32F, 1, 0)))
    density = cv2.GaussianBlur(cv2.blur(strokes, (41, 1)), (1, 0), 0, sigmaY=1.5)
    # A line is denser than the gaps just above and below it.
    gaps = cv2.morphologyEx(density, cv2.MORPH_OPEN, np.ones((15, 1)))
    ridge = density - gaps
    is_text = (ridge > 0.6) & (ridge > 0.5 * cv2.dilate(ridge, np.ones((9, 1))))

    quads = []
    contours, _ = cv2.findContours(
        is_text.astype(np.uint8), cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_NONE
    )
    for contour in contours:
        x, _, length, _ = cv2.boundingRect(contour)
        if length < MIN_LINE_LENGTH or not 3 < cv2.contourArea(contour) / length < 11:
            continue
        step_x, step_y, centre_x, centre_y = cv2.fitLine(
            contour, cv2.DIST_L2, 0, 0.01, 0.01
        ).ravel()
        quad = make_rectangle(
            x - 4, -NOTICE_LINE_HEIGHT / 2, x + length + 4, NOTICE_LINE_HEIGHT / 2
        )
        quad[:, 1] += centre_y + 0.5 + (quad[:, 0] - centre_x) * step_y / step_x
        quads.append(quad + origin)
    return sorted(quads, key=lambda quad: quad[0, 1])


def has_copyright_year(line: Line) -> bool:
    return line.confidence > GARBLED_CONFIDENCE and bool(COPYRIGHT_YEAR.search(line.text))


def has_release_year(line: Line) -> bool:
    has_product_year = line.confidence > GARBLED_CONFIDENCE and bool(PRODUCT_YEAR.search(line.text))
    return has_product_year or has_copyright_year(line)


def _measure_coverage(quad: Quad, others: list[Quad]) -> float:
    """Return the share of the centre line of `quad` that lies within any of `others`."""
    points = np.linspace((quad[0] + quad[3]) / 2, (quad[1] + quad[2]) / 2, 20)
    return float(
        np.mean([any(contains_point(other, point) for other in others) for point in points])
    )


def _count_legible_characters(lines: list[Line]) -> float:
    return sum(len(line.text) * line.confidence**2 for line in lines)
