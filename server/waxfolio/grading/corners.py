"""Corner wear: rounding that shows the background, and whitening that shows the stock."""

import cv2
import numpy as np

from waxfolio.grading.card_view import CORNERS, PIXELS_PER_MM, CardView, measure_color_distance
from waxfolio.grading.schemas import ConditionAspect, ConditionNoteCode
from waxfolio.grading.subgrade import Scale, Subgrade, create_unmeasured_subgrade, grade_wear
from waxfolio.recognition.geometry import Image

TIP_SIZE = 3 * PIXELS_PER_MM
REFERENCE_END = 5 * PIXELS_PER_MM
BAND_DEPTH = 12
MAX_WEAR_DEPTH = 17
MAX_REFERENCE_SPREAD = 14
MIN_WEAR_CONTRAST = 36
MIN_MEASURED_CORNER_COUNT = 3
# The worn area in square millimetres. A corner rounded to a radius of 2 mm loses about 0.9.
CORNER_SCALE: Scale = ((0.04, 10), (0.2, 9), (0.45, 8), (0.9, 6.5), (1.8, 4.5), (3.5, 2), (5, 1))


def grade_corners(view: CardView) -> Subgrade:
    aspect = ConditionAspect.CORNERS
    worn_areas = {}
    for turns, corner in enumerate(CORNERS):
        if np.rot90(view.glare, turns)[:TIP_SIZE, :TIP_SIZE].any():
            return create_unmeasured_subgrade(aspect, ConditionNoteCode.GLARE)
        patch = np.rot90(view.image, turns)[:REFERENCE_END, :REFERENCE_END]
        area = _measure_worn_area(patch.astype(np.float32))
        if area is not None:
            worn_areas[corner] = area
    if len(worn_areas) < MIN_MEASURED_CORNER_COUNT:
        return create_unmeasured_subgrade(aspect, ConditionNoteCode.BUSY_DESIGN)

    return grade_wear(
        aspect,
        worn_areas,
        scale=CORNER_SCALE,
        clean_code=ConditionNoteCode.CORNERS_SHARP,
        wear_code=ConditionNoteCode.CORNER_WEAR,
    )


def _measure_worn_area(patch: Image) -> float | None:
    """Compare a top-left corner with the two edges that lead to it; None if they are patterned."""
    bands = [side[2:BAND_DEPTH, TIP_SIZE:] for side in (patch, patch.swapaxes(0, 1))]
    colors = [np.median(band, axis=(0, 1)) for band in bands]
    spreads = [
        np.median(measure_color_distance(band, color))
        for band, color in zip(bands, colors, strict=True)
    ]
    if (
        max(spreads) > MAX_REFERENCE_SPREAD
        or measure_color_distance(*colors) > 2 * MIN_WEAR_CONTRAST
    ):
        return None

    tip = patch[:TIP_SIZE, :TIP_SIZE]
    # Each edge's cross-section explains the blur at the outline and any frame printed near it.
    top_profile = np.median(patch[:TIP_SIZE, TIP_SIZE:], axis=1)[:, None]
    left_profile = np.median(patch[TIP_SIZE:, :TIP_SIZE], axis=0)[None]
    distances = [
        measure_color_distance(tip, expected) for expected in (top_profile, left_profile, *colors)
    ]
    deviations = np.min(distances, axis=0)
    # A stripe or a shade that runs on into the card is print.
    if _select_from_tip(deviations > MIN_WEAR_CONTRAST / 2)[MAX_WEAR_DEPTH:, MAX_WEAR_DEPTH:].any():
        return None
    return float(_select_from_tip(deviations > MIN_WEAR_CONTRAST).sum()) / PIXELS_PER_MM**2


def _select_from_tip(mask: Image) -> Image:
    """Keep the parts of `mask` that touch the tip, or that cut it off from edge to edge."""
    _, components = cv2.connectedComponents(mask.astype(np.uint8))
    spanning = np.intersect1d(components[:3], components[:, :3])
    return np.asarray(np.isin(components, np.append(components[:5, :5], spanning)) & mask)
