"""Find the text lines of a page, in page coordinates."""

import math

import cv2
import numpy as np

from waxfolio.recognition.geometry import Image, Quad, measure_quad
from waxfolio.recognition.ocr_engine import OcrEngine
from waxfolio.recognition.outline import rectify_card
from waxfolio.recognition.page import Page

# Detector pixels per page unit, and the cap for a page that is much larger than its card.
FINE_SCALE = 0.85
COARSE_SCALE = 0.55
MAX_PIXEL_COUNT = 700_000
MIN_LINE_THICKNESS = 10
CONTRAST_LIMIT = 2.5


def detect_lines(engine: OcrEngine, page: Page) -> list[Quad]:
    page_image = rectify_card(page.photo, page.region_corners)
    return _detect_at_scale(engine, page, _brighten_shadows(page_image), FINE_SCALE)


def detect_soft_lines(engine: OcrEngine, page: Page) -> list[Quad]:
    """Find text in a dark or soft photo, whose noise the contrast of `detect_lines` amplifies."""
    page_image = rectify_card(page.photo, page.region_corners)
    return _detect_at_scale(engine, page, page_image, COARSE_SCALE)


def _detect_at_scale(engine: OcrEngine, page: Page, page_image: Image, scale: float) -> list[Quad]:
    pixel_count = round(min(math.prod(page.size) * scale**2, MAX_PIXEL_COUNT))
    to_page = np.divide(page.size, page_image.shape[1::-1])
    quads = [
        np.asarray(quad * to_page, np.float32)
        for quad in engine.detect_lines(page_image, pixel_count)
    ]
    return [quad for quad in quads if min(measure_quad(quad)) >= MIN_LINE_THICKNESS]


def _brighten_shadows(image: Image) -> Image:
    """Foil lettering and serial stamps are nearly as dark as their background in a scan."""
    converted = cv2.cvtColor(image, cv2.COLOR_BGR2YCrCb)
    converted[..., 0] = cv2.createCLAHE(CONTRAST_LIMIT, (6, 6)).apply(converted[..., 0])
    return cv2.cvtColor(converted, cv2.COLOR_YCrCb2BGR)
