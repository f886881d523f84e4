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
MIN_PLAIN_SHARE = 0.25
MIN_MARK_CONTRAST = 20
MIN_MARK_LENGTH = 3 * PIXELS_PER_MM
# Lines parallel to an edge are rules and frames. This is the sine of about 3 degrees.
MIN_TILT = 0.05
MIN_MIRRORED_SHARE = 0.8
# Printed stripes share a direction and scratches do not, so one direction counts only so far.
DIRECTION_COUNT = 9
MAX_LENGTH_PER_DIRECTION = 35 * PIXELS_PER_MM
# Millimetres of marks for each square centimetre of plain print.
SURFACE_SCALE: Scale = ((0.2, 10), (1, 9), (2, 8), (4, 6), (8, 3), (12, 1))


def grade_surface(view: CardView) -> Subgrade:
    aspect = ConditionAspect.SURFACE
    if np.count_nonzero(view.glare) > MAX_GLARE_SHARE * view.glare.size:
        return create_unmeasured_subgrade(aspect, ConditionNoteCode.GLARE)
    gray = cv2.blur(cv2.cvtColor(view.image, cv2.COLOR_BGR2GRAY), (2, 2))
    without_lines = cv2.morphologyEx(gray, cv2.MORPH_OPEN, np.ones((5, 5), np.uint8))
    contrast = cv2.morphologyEx(without_lines, cv2.MORPH_GRADIENT, np.ones((11, 11), np.uint8))
    is_plain = (contrast < MAX_PLAIN_CONTRAST) & (without_lines < MAX_PLAIN_LEVEL)
    plain_count = np.count_nonzero(is_plain)
    if plain_count < MIN_PLAIN_SHARE * is_plain.size:
        return create_unmeasured_subgrade(aspect, ConditionNoteCode.BUSY_DESIGN)

    is_line = cv2.subtract(gray, without_lines) > MIN_MARK_CONTRAST
    mark_millimetres = _measure_mark_length(is_line, is_plain) / PIXELS_PER_MM
    plain_square_centimetres = plain_count / (10 * PIXELS_PER_MM) ** 2
    score = convert_to_score(mark_millimetres / plain_square_centimetres, SURFACE_SCALE)
    is_clean = score >= CLEAN_SCORE
    code = ConditionNoteCode.SURFACE_CLEAN if is_clean else ConditionNoteCode.SURFACE_MARKS
    return Subgrade(score, ConditionNote(aspect=aspect, code=code))


def _measure_mark_length(is_line: Image, is_plain: Image) -> float:
    """Sum the straight lines that are not part of the design."""
    marks = (is_line & is_plain).astype(np.uint8)
    segments = cv2.HoughLinesP(
        marks, 1, np.pi / 90, MIN_MARK_LENGTH, minLineLength=MIN_MARK_LENGTH, maxLineGap=2
    )
    if segments is None:
        return 0
    starts, ends = segments.reshape(-1, 2, 2).swapaxes(0, 1)
    widths, heights = np.abs(ends - starts).T
    lengths = np.hypot(widths, heights)
    is_tilted = np.minimum(widths, heights) > MIN_TILT * lengths
    # Printed line work is usually symmetric about the vertical axis, give or take a miscut.
    mirrored = cv2.dilate(cv2.flip(is_line.astype(np.uint8), 1), np.ones((5, 41), np.uint8))
    points = np.linspace(starts, ends, 10).round().astype(int)
    is_symmetric = mirrored[points[..., 1], points[..., 0]].mean(axis=0) >= MIN_MIRRORED_SHARE
    length_by_direction, _ = np.histogram(
        np.arctan2(heights, widths),
        bins=DIRECTION_COUNT,
        range=(0, np.pi / 2),
        weights=lengths * (is_tilted & ~is_symmetric),
    )
    return float(np.minimum(length_by_direction, MAX_LENGTH_PER_DIRECTION).sum())
