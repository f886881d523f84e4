"""Find the text lines of a page, in page coordinates."""

import math

import cv2
import numpy as np

from waxfolio.recognition.geometry import Image, Quad, measure_quad, resize_image
from waxfolio.recognition.ocr_engine import DETECTOR_STRIDE, OcrEngine
from waxfolio.recognition.outline import rectify_card
from waxfolio.recognition.page import Page

# Detector pixels per page unit. A higher scale finds more foil names, at a cost in CPU time.
FIRST_PASS_SCALE = 0.73
# The second pass looks for a name in thin lettering, or for a number in a soft photo.
NAME_SCALE = 1.0
NUMBER_SCALE = 0.55
# A larger page, such as a slab's, is detected at a lower scale. A bare card has 714,000.
MAX_PAGE_AREA = 800_000
MIN_LINE_THICKNESS = 10
CONTRAST_LIMIT = 2.5


def detect_lines(engine: OcrEngine, page: Page) -> list[Quad]:
    page_image = _brighten_shadows(_render_page(page, FIRST_PASS_SCALE))
    return _detect_in_image(engine, page, page_image)


def detect_missed_lines(engine: OcrEngine, page: Page, *, scale: float) -> list[Quad]:
    """Detect without the added contrast of `detect_lines`, which amplifies noise and patterns."""
    return _detect_in_image(engine, page, _render_page(page, scale))


def _render_page(page: Page, scale: float) -> Image:
    scale *= min(1, math.sqrt(MAX_PAGE_AREA / math.prod(page.size)))
    width, height = (
        max(1, round(side * scale / DETECTOR_STRIDE)) * DETECTOR_STRIDE for side in page.size
    )
    return resize_image(rectify_card(page.photo, page.region_corners), (width, height))


def _detect_in_image(engine: OcrEngine, page: Page, page_image: Image) -> list[Quad]:
    to_page = np.divide(page.size, page_image.shape[1::-1])
    quads = [np.asarray(quad * to_page, np.float32) for quad in engine.detect_lines(page_image)]
    return [quad for quad in quads if min(measure_quad(quad)) >= MIN_LINE_THICKNESS]


def _brighten_shadows(image: Image) -> Image:
    """Foil lettering and serial stamps are nearly as dark as their background in a scan."""
    converted = cv2.cvtColor(image, cv2.COLOR_BGR2YCrCb)
    converted[..., 0] = cv2.createCLAHE(CONTRAST_LIMIT, (6, 6)).apply(converted[..., 0])
    return cv2.cvtColor(converted, cv2.COLOR_YCrCb2BGR)
