"""The card at a fixed scale, so that every measurement is in millimetres."""

from dataclasses import dataclass

import cv2
import numpy as np

from waxfolio.grading.glare import find_glare
from waxfolio.grading.schemas import CardPosition
from waxfolio.recognition.geometry import Image

PIXELS_PER_MM = 10
PORTRAIT_SIZE = (635, 889)
PALE_LEVEL = 200
MIN_OUTLINE_CONTRAST = 8
OUTLINE_DEPTH = 6
OUTLINE_SAMPLE_STEP = 8
SHARPNESS_SAMPLE_STEP = 12
# The share of a line's pixels that lie on its strongest steps, and the width of a blurred step.
STRONG_STEP_SHARE = 0.002
BLURRED_STEP_WIDTH = 8

# In the order in which np.rot90 brings them to the top, and to the top left.
SIDES = (CardPosition.TOP, CardPosition.RIGHT, CardPosition.BOTTOM, CardPosition.LEFT)
CORNERS = (
    CardPosition.TOP_LEFT,
    CardPosition.TOP_RIGHT,
    CardPosition.BOTTOM_RIGHT,
    CardPosition.BOTTOM_LEFT,
)


@dataclass(frozen=True)
class CardView:
    image: Image
    # True where glare hides the card.
    glare: Image

    def get_strip(self, side: CardPosition, depth: int) -> Image:
        """Return the band along `side`, turned so that row 0 is the card's edge."""
        return np.rot90(self.image, SIDES.index(side))[:depth].astype(np.float32)


def create_card_view(card_image: Image) -> CardView:
    height, width = card_image.shape[:2]
    image = cv2.resize(card_image, PORTRAIT_SIZE if width < height else PORTRAIT_SIZE[::-1])
    return CardView(image, find_glare(image))


def measure_sharpness(view: CardView) -> float:
    """Return the share of the print's strongest steps that is completed within one pixel."""
    green = view.image[..., 1]
    ratios = []
    for channel in (green, green.T):
        lines = channel[::SHARPNESS_SAMPLE_STEP].astype(np.int32, order="C")
        blurred_step = _measure_strong_step(lines, BLURRED_STEP_WIDTH)
        ratios.append(_measure_strong_step(lines, 1) / max(blurred_step, 1))
    # A shaking hand blurs one direction only.
    return min(ratios)


def _measure_strong_step(lines: Image, width: int) -> int:
    steps = np.abs(lines[:, width:] - lines[:, :-width]).ravel()
    rank = round((1 - STRONG_STEP_SHARE) * (steps.size - 1))
    # Several times faster than np.percentile, which selects more than one rank.
    return int(np.partition(steps, rank)[rank])


def is_pale_on_pale(view: CardView) -> bool:
    """Wear on a white border shows only as background, so the background has to differ from it."""
    strips = [view.get_strip(side, OUTLINE_DEPTH)[:, ::OUTLINE_SAMPLE_STEP] for side in SIDES]
    profiles = np.array([np.median(strip, axis=1) for strip in strips])
    # The outermost row is a blend of the card and its background.
    outermost, border = profiles[:, 0], profiles[:, -1]
    contrast = np.median(measure_color_distance(outermost, border))
    return bool(np.median(border.min(axis=1)) > PALE_LEVEL and contrast < MIN_OUTLINE_CONTRAST)


def measure_color_distance(first: Image, second: Image) -> Image:
    """Return the largest difference among the BGR channels."""
    blue, green, red = np.moveaxis(np.abs(first - second), -1, 0)
    # Several times faster than a reduction over an axis of length 3.
    return np.asarray(np.maximum(np.maximum(blue, green), red))
