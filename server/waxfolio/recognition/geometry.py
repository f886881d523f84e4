"""Quadrilaterals and perspective warps."""

import math
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

# A BGR or greyscale image with 8 bits per channel.
Image = NDArray[Any]
# Four (x, y) corners in pixels, clockwise from the top left.
Quad = NDArray[np.float32]


def make_rectangle(left: float, top: float, right: float, bottom: float) -> Quad:
    return np.array([[left, top], [right, top], [right, bottom], [left, bottom]], np.float32)


UNIT_SQUARE = make_rectangle(0, 0, 1, 1)


def get_image_quad(image: Image) -> Quad:
    return make_rectangle(0, 0, image.shape[1], image.shape[0])


def measure_quad(quad: Quad) -> tuple[float, float]:
    """Return the mean width and height of `quad`."""
    corners = quad.tolist()
    top, right, bottom, left = map(math.dist, corners, corners[1:] + corners[:1])
    return (top + bottom) / 2, (left + right) / 2


def contains_point(quad: Quad, point: NDArray[Any]) -> bool:
    return cv2.pointPolygonTest(quad, point.tolist(), False) >= 0


def rotate_corners(quad: Quad, quarter_turns: int) -> Quad:
    """Reorder `quad` so that content turned clockwise by `quarter_turns` warps upright."""
    return np.roll(quad, -quarter_turns, axis=0)


def slice_quad(quad: Quad, start: float, end: float) -> Quad:
    """Return the part of `quad` between two fractions of its width."""
    top, bottom = quad[1] - quad[0], quad[2] - quad[3]
    return np.array(
        [
            quad[0] + start * top,
            quad[0] + end * top,
            quad[3] + end * bottom,
            quad[3] + start * bottom,
        ],
        np.float32,
    )


def transform_points(points: Quad, matrix: NDArray[Any]) -> Quad:
    return np.asarray(cv2.perspectiveTransform(points[np.newaxis], matrix)[0], np.float32)


def warp_quad(image: Image, quad: Quad, width: int, height: int) -> Image:
    # Quads address pixel edges, while OpenCV addresses pixel centres.
    target = make_rectangle(0, 0, width, height)
    matrix = cv2.getPerspectiveTransform(quad - 0.5, target - 0.5)
    return cv2.warpPerspective(
        image, matrix, (width, height), flags=cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE
    )


def resize_long_side(image: Image, long_side: int) -> Image:
    scale = long_side / max(image.shape[:2])
    size = (max(1, round(image.shape[1] * scale)), max(1, round(image.shape[0] * scale)))
    return resize_image(image, size)


def resize_image(image: Image, size: tuple[int, int]) -> Image:
    factor = max(image.shape[:2]) / max(size)
    if factor <= 1:
        return cv2.resize(image, size, interpolation=cv2.INTER_CUBIC)
    # Area averaging is several times as fast by a factor of exactly two.
    halving_count = max(1, round(math.log2(factor)))
    image = cv2.resize(image, (size[0] * 2**halving_count, size[1] * 2**halving_count))
    for _ in range(halving_count):
        image = cv2.resize(image, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
    return image
