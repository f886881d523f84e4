"""Prepare the image of one text line for the recogniser."""

import cv2
import numpy as np

from waxfolio.recognition.geometry import Image, Quad, measure_quad
from waxfolio.recognition.ocr_engine import LINE_HEIGHT
from waxfolio.recognition.page import Page

MIN_LINE_WIDTH, MAX_LINE_WIDTH = 16, 2600
MIN_NARROWED_WIDTH = 160
MIN_NARROWING = 0.62
# The width in pixels that the recogniser needs for each vertical stroke.
STROKE_WIDTH = 11


def get_natural_width(quad: Quad) -> float:
    """Return the width in pixels of the undistorted line at LINE_HEIGHT."""
    width, height = measure_quad(quad)
    return LINE_HEIGHT * width / max(height, 1)


def crop_line(page: Page, quad: Quad, stretch: float = 1) -> Image:
    width = int(np.clip(get_natural_width(quad) * stretch, MIN_LINE_WIDTH, MAX_LINE_WIDTH))
    return page.crop_quad(quad, width, LINE_HEIGHT)


def narrow_wide_type(line_image: Image) -> Image:
    """Recognition time grows with width, and most type stays legible when it is narrowed."""
    width = line_image.shape[1]
    needed_width = max(
        STROKE_WIDTH * _count_strokes(line_image), MIN_NARROWING * width, MIN_NARROWED_WIDTH
    )
    if needed_width >= width:
        return line_image
    return cv2.resize(line_image, (round(needed_width), LINE_HEIGHT), interpolation=cv2.INTER_AREA)


def enhance_contrast(line_image: Image) -> Image:
    grey = cv2.cvtColor(line_image, cv2.COLOR_BGR2GRAY).astype(np.float32)
    low, high = np.percentile(grey, [1, 99])
    stretched = np.clip((grey - low) * 255 / max(high - low, 1), 0, 255)
    return np.asarray(cv2.cvtColor(stretched.astype(np.uint8), cv2.COLOR_GRAY2BGR))


def _count_strokes(line_image: Image) -> float:
    """Count light-dark alternations along the middle. Noise adds to them, which is safe."""
    middle = line_image[LINE_HEIGHT // 2 - 2 : LINE_HEIGHT // 2 + 6]
    profile = cv2.cvtColor(middle, cv2.COLOR_BGR2GRAY).mean(axis=0, keepdims=True)
    detail = cv2.blur(profile, (3, 1)) - cv2.blur(profile, (15, 1))
    signs = np.sign(detail[abs(detail) > 0.25 * detail.std()])
    return np.count_nonzero(np.diff(signs)) / 2
