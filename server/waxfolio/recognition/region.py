"""The part of a photo to read: the card, and a slab label if there may be one."""

import cv2
import numpy as np

from waxfolio.recognition.geometry import (
    UNIT_SQUARE,
    Image,
    Quad,
    get_image_quad,
    make_rectangle,
    measure_quad,
    resize_long_side,
    transform_points,
)
from waxfolio.recognition.outline import CardOutline

WORKING_SIZE = 400
MIN_CORNER_RESPONSE = 0.0008
MIN_DETAIL_POINT_COUNT = 50
# In fractions of the card: how far a slab label lies beyond its long and its short sides.
LABEL_REACH = (0.14, 0.55)
UNCERTAIN_REACH = 1
STRIP_WIDTH = 0.02
MIN_DETAIL_DENSITY = 0.08
MARGIN = 0.03


def find_text_region(image: Image, outline: CardOutline) -> Quad:
    """Return a quadrilateral in the card's own perspective, without the plain background."""
    to_card = cv2.getPerspectiveTransform(outline.corners, UNIT_SQUARE)
    detail_points = _find_detail_points(image)
    if len(detail_points) < MIN_DETAIL_POINT_COUNT:
        return outline.corners

    width, height = measure_quad(outline.corners)
    reach = np.array(LABEL_REACH if width < height else LABEL_REACH[::-1])
    if not outline.is_certain:
        reach = np.maximum(reach, UNCERTAIN_REACH)
    points = transform_points(detail_points, to_card)
    points = points[((points > -reach) & (points < 1 + reach)).all(axis=1)]
    if len(points) < MIN_DETAIL_POINT_COUNT:
        return outline.corners

    spacing = max(image.shape[:2]) / WORKING_SIZE
    low, high = np.array(
        [_find_dense_range(points[:, axis], width * height / spacing**2) for axis in (0, 1)]
    ).T
    if outline.is_found:
        low, high = np.minimum(low, -MARGIN), np.maximum(high, 1 + MARGIN)
    # Under strong perspective the photo's corners can map anywhere, so they never cut the card.
    photo = transform_points(get_image_quad(image), to_card)
    low, high = (
        np.maximum(low, photo.min(axis=0, initial=0)),
        np.minimum(high, photo.max(axis=0, initial=1)),
    )
    return transform_points(make_rectangle(*low, *high), np.linalg.inv(to_card))


def _find_dense_range(positions: np.ndarray, card_point_count: float) -> tuple[float, float]:
    """Return the extent of the strips that are dense with detail, unlike a stand or a sleeve."""
    strips, counts = np.unique(np.floor(positions / STRIP_WIDTH), return_counts=True)
    is_dense = counts >= min(MIN_DETAIL_DENSITY * STRIP_WIDTH * card_point_count, np.median(counts))
    dense = strips[is_dense] * STRIP_WIDTH
    return dense.min() - MARGIN, dense.max() + STRIP_WIDTH + MARGIN


def _find_detail_points(image: Image) -> Quad:
    """Print has corners, while a holder's edge and wood grain run in one direction."""
    grey = resize_long_side(cv2.cvtColor(image, cv2.COLOR_BGR2GRAY), WORKING_SIZE)
    rows, columns = np.nonzero(cv2.cornerMinEigenVal(grey, 3) > MIN_CORNER_RESPONSE)
    scale = max(image.shape[:2]) / WORKING_SIZE
    return np.asarray(np.column_stack([columns, rows]) * scale, np.float32)
