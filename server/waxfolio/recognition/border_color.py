"""The colours along a card's edge, which tell many parallels apart."""

import cv2
import numpy as np

from waxfolio.recognition.geometry import Image, resize_long_side
from waxfolio.recognition.reading import BorderColor

WORKING_SIZE = 140
# The band skips the outermost pixels, which may show the holder or the table.
BAND_START, BAND_END = 2, 8
MIN_SHARE = 0.1
# Each name with the hue in degrees at which it ends.
HUE_NAMES = (
    ("red", 12),
    ("orange", 34),
    ("gold", 68),
    ("green", 160),
    ("teal", 192),
    ("blue", 248),
    ("purple", 300),
    ("pink", 345),
    ("red", 361),
)


def measure_border_colors(card_image: Image) -> list[BorderColor]:
    """Return the colours that cover at least `MIN_SHARE` of the border, largest first."""
    small = resize_long_side(card_image, WORKING_SIZE)
    in_band = np.zeros(small.shape[:2], bool)
    in_band[BAND_START:-BAND_START, BAND_START:-BAND_START] = True
    in_band[BAND_END:-BAND_END, BAND_END:-BAND_END] = False
    hue, saturation, value = cv2.cvtColor(small / np.float32(255), cv2.COLOR_BGR2HSV)[in_band].T

    hue_names, hue_limits = zip(*HUE_NAMES, strict=True)
    is_neutral = (saturation < 0.28) | (saturation * value < 0.11)
    pixel_names = np.select(
        [is_neutral & (value < 0.3), is_neutral & (value > 0.75), is_neutral],
        ["black", "white", "silver"],
        np.array(hue_names)[np.searchsorted(hue_limits, hue)],
    )
    names, counts = np.unique(pixel_names, return_counts=True)
    shares = counts / max(len(pixel_names), 1)
    return [
        BorderColor(name=str(names[index]), share=round(float(shares[index]), 3))
        for index in np.argsort(-shares)
        if shares[index] >= MIN_SHARE
    ]
