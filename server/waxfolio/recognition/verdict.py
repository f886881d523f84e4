"""Decide whether a photo is usable. Legible text always makes it so."""

import cv2
import numpy as np

from waxfolio.recognition.geometry import Image, resize_long_side
from waxfolio.recognition.reading import TextLine, Verdict

WORKING_SIZE = 500
LEGIBLE_CONFIDENCE = 0.9
MIN_LEGIBLE_CHARACTER_COUNT = 6
MIN_CONTRAST = 12
MIN_SHARPNESS = 1.55


def judge_photo(card_image: Image, lines: list[TextLine], *, is_outline_found: bool) -> Verdict:
    legible_text = "".join(line.text for line in lines if line.confidence > LEGIBLE_CONFIDENCE)
    if len(legible_text) >= MIN_LEGIBLE_CHARACTER_COUNT:
        return Verdict.READABLE

    grey = cv2.cvtColor(resize_long_side(card_image, WORKING_SIZE), cv2.COLOR_BGR2GRAY)
    if _measure_contrast(grey) < MIN_CONTRAST:
        return Verdict.NO_CARD
    if _measure_sharpness(grey) < MIN_SHARPNESS:
        return Verdict.BLURRY
    # A sharp front with a foil name can still be matched by its design.
    return Verdict.READABLE if is_outline_found or lines else Verdict.NO_CARD


def _measure_contrast(grey: Image) -> float:
    """Measure shapes of the size of a player, which survive blur, and ignore uneven light."""
    thumbnail = resize_long_side(grey, 32).astype(np.float32)
    return float(np.percentile(abs(thumbnail - cv2.GaussianBlur(thumbnail, (0, 0), 3)), 95))


def _measure_sharpness(grey: Image) -> float:
    """Return how much further blur flattens the steepest edges, in the softest direction.

    Camera shake leaves the edges that run along the movement sharp.
    """
    fine, coarse = (
        cv2.GaussianBlur(grey.astype(np.float32), (0, 0), sigma) for sigma in (0.7, 2.5)
    )

    def measure_slope(image: Image, step: tuple[int, int]) -> float:
        differences = abs(image - np.roll(image, step, axis=(0, 1)))
        return float(np.percentile(differences, 99)) + 0.1

    steps = [(0, 1), (1, 0), (1, 1), (1, -1)]
    return min(measure_slope(fine, step) / measure_slope(coarse, step) for step in steps)
