"""Find the text lines of a page, in page coordinates."""

import math

import cv2
import numpy as np

from waxfolio.recognition.geometry import Image, Quad, measure_quad, resize_image
from waxfolio.recognition.ocr_engine import DETECTOR_STRIDE, OcrEngine
from waxfolio.recognition.outline import rectify_card
from waxfolio.recognition.page import Page

# Detector pixels per page unit. A higher scale finds more foil names, at a cost in CPU time.
FIRST_PASS_SCALE = 0.69
# The second pass looks for a name in thin lettering, or for a number in a soft photo.
NAME_SCALE = 1.0
NUMBER_SCALE = 0.55
# A larger page, such as a slab's, is detected at a lower scale. A bare card has 714,000.
MAX_PAGE_AREA = 800_000
# Most names and numbers lie within this share of the card's height from its top or bottom.
BAND_SHARE = 0.22
MIN_LINE_THICKNESS = 10
CONTRAST_LIMIT = 2.5


def detect_lines(engine: OcrEngine, page: Page) -> list[Quad]:
    page_image = _brighten_shadows(_render_page(page, FIRST_PASS_SCALE))
    return _map_to_page(engine.detect_lines(page_image), page, page_image)


def detect_missed_lines(engine: OcrEngine, page: Page, *, scale: float) -> list[Quad]:
    """Detect along the card's top and bottom, without added contrast, which amplifies noise."""
    page_image = _render_page(page, scale)
    card_rows = page.card_quad[:, 1] * len(page_image) / page.size[1]
    band_height = math.ceil(BAND_SHARE * np.ptp(card_rows) / DETECTOR_STRIDE) * DETECTOR_STRIDE

    def detect_in_band(first_row: int) -> list[Quad]:
        quads = engine.detect_lines(page_image[first_row : first_row + band_height])
        return [quad + np.array([0, first_row]) for quad in quads]

    first_rows = np.clip(
        [card_rows.min(), card_rows.max() - band_height], 0, len(page_image) - band_height
    )
    top_quads, bottom_quads = engine.executor.map(detect_in_band, first_rows.astype(int))
    return _map_to_page(top_quads + bottom_quads, page, page_image)


def _render_page(page: Page, scale: float) -> Image:
    scale *= min(1, math.sqrt(MAX_PAGE_AREA / math.prod(page.size)))
    width, height = (
        max(1, round(side * scale / DETECTOR_STRIDE)) * DETECTOR_STRIDE for side in page.size
    )
    return resize_image(rectify_card(page.photo, page.region_corners), (width, height))


def _map_to_page(image_quads: list[Quad], page: Page, page_image: Image) -> list[Quad]:
    to_page = np.divide(page.size, page_image.shape[1::-1])
    quads = [np.asarray(quad * to_page, np.float32) for quad in image_quads]
    return [quad for quad in quads if min(measure_quad(quad)) >= MIN_LINE_THICKNESS]


def _brighten_shadows(image: Image) -> Image:
    """Foil lettering and serial stamps are nearly as dark as their background in a scan."""
    converted = cv2.cvtColor(image, cv2.COLOR_BGR2YCrCb)
    converted[..., 0] = cv2.createCLAHE(CONTRAST_LIMIT, (6, 6)).apply(converted[..., 0])
    return cv2.cvtColor(converted, cv2.COLOR_YCrCb2BGR)
