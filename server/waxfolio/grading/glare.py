"""Reflections that hide a part of the card."""

import cv2
import numpy as np

from waxfolio.recognition.geometry import Image

REDUCTION = 5
CLIPPED_LEVEL = 246
# Half a millimetre outside a reflection the picture is still this bright; beside print it is not.
HALO_LEVEL = 190
MIN_HALO_SHARE = 0.4
MIN_AREA = 30


def find_glare(card_image: Image) -> Image:
    """Return a mask of clipped highlights that fade out gradually, unlike white print."""
    blue, green, red = np.moveaxis(card_image[::REDUCTION, ::REDUCTION], -1, 0)
    whiteness = np.minimum(np.minimum(blue, green), red)
    is_clipped = (cv2.medianBlur(whiteness, 3) >= CLIPPED_LEVEL).astype(np.uint8)
    contours, _ = cv2.findContours(is_clipped, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    glare = np.zeros_like(is_clipped)
    for contour in contours:
        if cv2.contourArea(contour) < MIN_AREA:
            continue
        highlight = cv2.min(cv2.fillPoly(np.zeros_like(is_clipped), [contour], 1), is_clipped)
        inner, outer = (cv2.dilate(highlight, np.ones((size, size), np.uint8)) for size in (3, 5))
        halo = whiteness[outer > inner]
        if halo.size and np.mean(halo > HALO_LEVEL) > MIN_HALO_SHARE:
            glare[outer > 0] = 1
    height, width = card_image.shape[:2]
    return np.asarray(cv2.resize(glare, (width, height), interpolation=cv2.INTER_NEAREST) > 0)
