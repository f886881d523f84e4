"""Surface wear: scratches and creases, seen as thin pale lines across plain print."""

import cv2
import numpy as np

from waxfolio.grading.card_view import PIXELS_PER_MM, CardView
from waxfolio.grading.schemas import ConditionAspect, ConditionNote, ConditionNoteCode
from waxfolio.grading.subgrade import (
    CLEAN_SCORE,
    Scale,
    Subgrade,
    convert_to_score,
    create_unmeasured_subgrade,
)
from waxfolio.recognition.geometry import Image

MAX_GLARE_SHARE = 0.01
MAX_PLAIN_CONTRAST = 22
# A pale line does not show on print that is lighter than this.
MAX_PLAIN_LEVEL = 215
MIN_PLAIN_SHARE = 0.2
MIN_MARK_CONTRAST = 24
MIN_MARK_LENGTH = 3 * PIXELS_PER_MM
MAX_MARK_WIDTH = 6
MIN_TILT_DEGREES = 2
# Millimetres of marks for each square centimetre of plain print.
SURFACE_SCALE: Scale = ((0.2, 10), (1, 9), (2, 8), (4, 6), (8, 3), (12, 1))


def grade_surface(view: CardView) -> Subgrade:
    aspect = ConditionAspect.SURFACE
    if view.glare.mean() > MAX_GLARE_SHARE:
        return create_unmeasured_subgrade(aspect, ConditionNoteCode.GLARE)
    gray = cv2.blur(cv2.cvtColor(view.image, cv2.COLOR_BGR2GRAY), (2, 2))
    without_lines = cv2.morphologyEx(gray, cv2.MORPH_OPEN, np.ones((5, 5), np.uint8))
    contrast = cv2.morphologyEx(without_lines, cv2.MORPH_GRADIENT, np.ones((11, 11), np.uint8))
    is_plain = (contrast < MAX_PLAIN_CONTRAST) & (without_lines < MAX_PLAIN_LEVEL)
    if is_plain.mean() < MIN_PLAIN_SHARE:
        return create_unmeasured_subgrade(aspect, ConditionNoteCode.BUSY_DESIGN)

    is_line = cv2.subtract(gray, without_lines) > MIN_MARK_CONTRAST
    mark_millimetres = _measure_mark_length(is_line, is_plain) / PIXELS_PER_MM
    plain_square_centimetres = np.count_nonzero(is_plain) / (10 * PIXELS_PER_MM) ** 2
    score = convert_to_score(mark_millimetres / plain_square_centimetres, SURFACE_SCALE)
    is_clean = score >= CLEAN_SCORE
    code = ConditionNoteCode.SURFACE_CLEAN if is_clean else ConditionNoteCode.SURFACE_MARKS
    return Subgrade(score, ConditionNote(aspect=aspect, code=code))


def _measure_mark_length(is_line: Image, is_plain: Image) -> float:
    """Sum the straight lines that are not part of the design."""
    lines = is_line.astype(np.uint8)
    # Printed line work is usually symmetric about the card's vertical axis.
    is_mirrored = cv2.dilate(cv2.flip(lines, 1), np.ones((9, 31), np.uint8)) > 0
    marks = (is_line & is_plain).astype(np.uint8)
    contours, _ = cv2.findContours(marks, cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
    total_length = 0.0
    for contour in contours:
        if len(contour) < MIN_MARK_LENGTH:
            continue
        _, sides, angle = cv2.minAreaRect(contour)
        is_thin = max(sides) >= MIN_MARK_LENGTH and min(sides) <= MAX_MARK_WIDTH
        is_tilted = abs((angle + 45) % 90 - 45) >= MIN_TILT_DEGREES
        columns, rows = contour[:, 0].T
        if is_thin and is_tilted and is_mirrored[rows, columns].mean() < 0.8:
            total_length += max(sides)
    return total_length
