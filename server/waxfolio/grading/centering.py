"""Centering, from the width of the printed border on each side."""

from typing import NamedTuple

import cv2
import numpy as np

from waxfolio.grading.card_view import PIXELS_PER_MM, SIDES, CardView, measure_color_distance
from waxfolio.grading.schemas import ConditionAspect, ConditionNote, ConditionNoteCode
from waxfolio.grading.subgrade import Scale, Subgrade, convert_to_score, create_unmeasured_subgrade
from waxfolio.recognition.geometry import Image

MIN_BORDER_WIDTH = PIXELS_PER_MM // 2
MAX_BORDER_WIDTH = 9 * PIXELS_PER_MM
SEGMENT_COUNT = 24
MIN_FRAME_CONTRAST = 12
# Logos and nameplates may cover this percentage of the frame.
FRAME_PERCENTILE = 35
# The frame's step against the variation within the border, which a patterned border fails.
MIN_FRAME_PROMINENCE = 2.5
MAX_BORDER_COLOR_DISTANCE = 70
# A miscut moves the frame but keeps the sum of opposite borders, which an even border has equal
# in both directions. Unequal sums mean that the design is asymmetric.
MAX_BORDER_SUM_RATIO = 1.15
# PSA's limits for the wider border's share of the front.
CENTERING_SCALE: Scale = ((55, 10), (60, 9), (65, 8), (70, 7), (80, 6), (85, 5), (90, 3), (100, 1))


class Border(NamedTuple):
    width: float
    color: Image


def grade_centering(view: CardView) -> Subgrade:
    shares = measure_border_shares(view)
    if shares is None:
        has_glare = any(np.rot90(view.glare, turns)[:MAX_BORDER_WIDTH].any() for turns in range(4))
        reason = ConditionNoteCode.GLARE if has_glare else ConditionNoteCode.BORDERLESS
        return create_unmeasured_subgrade(ConditionAspect.CENTERING, reason)
    left_share, top_share = (round(share) for share in shares)
    widest_share = max(left_share, 100 - left_share, top_share, 100 - top_share)
    note = ConditionNote(
        aspect=ConditionAspect.CENTERING,
        code=ConditionNoteCode.CENTERING_MEASURED,
        left_share=left_share,
        top_share=top_share,
    )
    return Subgrade(convert_to_score(widest_share, CENTERING_SCALE), note)


def measure_border_shares(view: CardView) -> tuple[float, float] | None:
    """Return the left and top borders' percentages, or None without an even border."""
    borders = []
    for side in SIDES:
        border = _find_border(view.get_strip(side, MAX_BORDER_WIDTH))
        if border is None:
            return None
        borders.append(border)
    colors = np.array([border.color for border in borders])
    if measure_color_distance(colors, np.median(colors, axis=0)).max() > MAX_BORDER_COLOR_DISTANCE:
        return None
    top, right, bottom, left = (border.width for border in borders)
    if not 1 / MAX_BORDER_SUM_RATIO < (left + right) / (top + bottom) < MAX_BORDER_SUM_RATIO:
        return None
    return 100 * left / (left + right), 100 * top / (top + bottom)


def _find_border(strip: Image) -> Border | None:
    """Find the first color step that runs along most of the side."""
    middle = strip[:, MAX_BORDER_WIDTH:-MAX_BORDER_WIDTH]
    averaged = cv2.resize(middle, (SEGMENT_COUNT, len(middle)), interpolation=cv2.INTER_AREA)
    profiles = averaged.swapaxes(0, 1)
    # steps[:, row] is the change across the pixel row + 1.
    steps = measure_color_distance(profiles[:, 2:], profiles[:, :-2])
    strengths = np.percentile(steps, FRAME_PERCENTILE, axis=0)
    for row in range(MIN_BORDER_WIDTH, len(strengths) - 2):
        if strengths[row] >= max(MIN_FRAME_CONTRAST, strengths[row - 2 : row + 3].max()):
            pixels = middle[row // 2]
            variation = measure_color_distance(pixels[10:], pixels[:-10])
            if np.median(steps[:, row]) < MIN_FRAME_PROMINENCE * np.median(variation):
                return None
            before, peak, after = steps[:, row - 1 : row + 2].mean(axis=0)
            vertex = (after - before) / max(2 * (2 * peak - before - after), 1e-6)
            color = np.median(profiles[:, row // 2], axis=0)
            return Border(row + 1.5 + float(np.clip(vertex, -1, 1)), color)
    return None
