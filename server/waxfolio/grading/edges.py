"""Edge wear: chips and nicks that interrupt the color along the card's edge."""

import cv2
import numpy as np

from waxfolio.grading.card_view import SIDES, CardView, measure_color_distance
from waxfolio.grading.corners import TIP_SIZE
from waxfolio.grading.schemas import ConditionAspect, ConditionNoteCode
from waxfolio.grading.subgrade import Scale, Subgrade, create_unmeasured_subgrade, grade_wear
from waxfolio.recognition.geometry import Image

# Chips rarely reach a millimetre into the card, while print carries on inwards.
OUTER_ROWS = slice(2, 5)
INNER_ROWS = slice(10, 13)
BASELINE_LENGTH = 61
MAX_PRINT_CONTRAST = 16
# Print that meets the edge at an angle is offset between the two bands.
PRINT_MARGIN_KERNEL = np.ones((31, 1), np.uint8)
MIN_CHIP_CONTRAST = 32
MIN_PLAIN_SHARE = 0.8
MIN_MEASURED_SIDE_COUNT = 2
MAX_GLARE_SHARE = 0.1
# The chipped share of an edge's length.
EDGE_SCALE: Scale = ((0.008, 10), (0.035, 9), (0.07, 8), (0.15, 6), (0.3, 3), (0.45, 1))


def grade_edges(view: CardView) -> Subgrade:
    aspect = ConditionAspect.EDGES
    chipped_shares = {}
    for turns, side in enumerate(SIDES):
        if np.rot90(view.glare, turns)[OUTER_ROWS].mean() > MAX_GLARE_SHARE:
            return create_unmeasured_subgrade(aspect, ConditionNoteCode.GLARE)
        share = _measure_chipped_share(view.get_strip(side, INNER_ROWS.stop)[:, TIP_SIZE:-TIP_SIZE])
        if share is not None:
            chipped_shares[side] = share
    if len(chipped_shares) < MIN_MEASURED_SIDE_COUNT:
        return create_unmeasured_subgrade(aspect, ConditionNoteCode.BUSY_DESIGN)

    return grade_wear(
        aspect,
        chipped_shares,
        scale=EDGE_SCALE,
        clean_code=ConditionNoteCode.EDGES_CLEAN,
        wear_code=ConditionNoteCode.EDGE_WEAR,
    )


def _measure_chipped_share(strip: Image) -> float | None:
    """Return the chipped share of the plain stretches, or None if too few are plain."""
    is_print = _measure_local_contrast(strip[INNER_ROWS]) > MAX_PRINT_CONTRAST
    is_plain = cv2.dilate(is_print.astype(np.uint8), PRINT_MARGIN_KERNEL).ravel() == 0
    if is_plain.mean() < MIN_PLAIN_SHARE:
        return None
    is_chipped = _measure_local_contrast(strip[OUTER_ROWS]) > MIN_CHIP_CONTRAST
    return float(is_chipped[is_plain].mean())


def _measure_local_contrast(band: Image) -> Image:
    """Return each position's distance from the running median color along `band`."""
    colors = band.mean(axis=0, keepdims=True)
    baseline = cv2.medianBlur(colors.astype(np.uint8), BASELINE_LENGTH)
    return measure_color_distance(colors[0], baseline[0])
