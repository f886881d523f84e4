"""The part of a photo that holds detail, so that text detection skips a plain background."""

import cv2
import numpy as np

from waxfolio.recognition.geometry import (
    Image,
    Quad,
    get_image_quad,
    make_rectangle,
    resize_long_side,
)

WORKING_SIZE = 400
MARGIN = 0.02


def find_detail_region(image: Image) -> Quad:
    small = resize_long_side(image, WORKING_SIZE)
    grey = cv2.cvtColor(small, cv2.COLOR_BGR2GRAY)
    corner_response = cv2.cornerMinEigenVal(grey, 3)
    rows, columns = np.nonzero(corner_response > 0.0008)
    if len(rows) < 50:
        return get_image_quad(image)
    scale = image.shape[1] / small.shape[1]
    margin = MARGIN * WORKING_SIZE
    left, right = (np.percentile(columns, [0.1, 99.9]) + (-margin, margin)) * scale
    top, bottom = (np.percentile(rows, [0.1, 99.9]) + (-margin, margin)) * scale
    return make_rectangle(
        max(left, 0), max(top, 0), min(right, image.shape[1]), min(bottom, image.shape[0])
    )
