"""Read one side of a card."""

import math

import cv2
import numpy as np
from threadpoolctl import threadpool_limits

from waxfolio.recognition.border_color import measure_border_colors
from waxfolio.recognition.geometry import Image, Quad, measure_quad, rotate_corners
from waxfolio.recognition.layout import analyze_layout
from waxfolio.recognition.line_recognition import Line, LineRecognizer
from waxfolio.recognition.line_selection import recognize_layout
from waxfolio.recognition.ocr_engine import OcrEngine
from waxfolio.recognition.orientation import estimate_orientation
from waxfolio.recognition.outline import locate_card, rectify_card
from waxfolio.recognition.page import Page
from waxfolio.recognition.reading import SideReading, TextLine, Verdict
from waxfolio.recognition.region import find_text_region
from waxfolio.recognition.small_print import read_small_print
from waxfolio.recognition.verdict import judge_photo

# Detector pixels per page unit, and the cap for a page that is much larger than its card.
DETECTION_SCALE = 0.85
MAX_DETECTION_PIXEL_COUNT = 700_000
MIN_PHOTO_SIDE = 100
MIN_LINE_THICKNESS = 10
MIN_CONFIDENCE = 0.5
CONTRAST_LIMIT = 2.5
MIN_BACK_CHARACTER_COUNT = 90


class CardReader:
    """Load once per process. `read_side` is thread-safe and uses one thread per call."""

    def __init__(self) -> None:
        # Scans run in parallel threads, so the libraries' own thread pools would only compete.
        cv2.setNumThreads(1)
        threadpool_limits(1)
        self._engine = OcrEngine()

    def read_side(self, image: Image) -> SideReading:
        """Read a BGR photo of either side of a card, in any rotation."""
        if min(image.shape[:2]) < MIN_PHOTO_SIDE:
            return SideReading(verdict=Verdict.NO_CARD)
        outline = locate_card(image)
        page = Page(image, find_text_region(image, outline), outline.corners)
        page, lines = self._read_lines(page)
        card_image = rectify_card(image, page.card_corners)
        text_lines = [
            _describe_line(page, line)
            for line in lines
            if line.text and line.confidence >= MIN_CONFIDENCE
        ]
        return SideReading(
            verdict=judge_photo(card_image, text_lines, is_outline_found=outline.is_found),
            lines=sorted(text_lines, key=lambda line: (line.box.top, line.box.left)),
            is_outline_found=outline.is_found,
            card_box=page.get_box(page.card_quad),
            card_corners=page.card_corners.tolist(),
            border_colors=measure_border_colors(card_image) if outline.is_found else [],
            card_image=card_image,
        )

    def _read_lines(self, page: Page) -> tuple[Page, list[Line]]:
        """Return the upright page and the lines on it."""
        quads = self._detect_lines(page)
        page_turns, cross_turns = estimate_orientation(self._engine, page, quads)
        upright = page.rotate(page_turns)
        quads = [
            rotate_corners(upright.map_from_photo(page.map_to_photo(quad)), page_turns)
            for quad in quads
        ]
        recognizer = LineRecognizer(self._engine, upright)
        layout = analyze_layout(quads, [not upright.is_outside_card(quad) for quad in quads])
        lines = recognize_layout(recognizer, layout, cross_turns)
        card_text = "".join(line.text for line in lines if not upright.is_outside_card(line.quad))
        if layout.paragraphs or layout.table_rows or len(card_text) >= MIN_BACK_CHARACTER_COUNT:
            lines = read_small_print(recognizer, lines)
        return upright, lines

    def _detect_lines(self, page: Page) -> list[Quad]:
        page_image = _brighten_shadows(rectify_card(page.photo, page.region_corners))
        pixel_count = min(math.prod(page.size) * DETECTION_SCALE**2, MAX_DETECTION_PIXEL_COUNT)
        scale = np.array(page.size, np.float32) / np.array(page_image.shape[1::-1], np.float32)
        detected = self._engine.detect_lines(page_image, round(pixel_count))
        quads = [np.asarray(quad * scale, np.float32) for quad in detected]
        return [quad for quad in quads if min(measure_quad(quad)) >= MIN_LINE_THICKNESS]


def _brighten_shadows(image: Image) -> Image:
    """Foil lettering and serial stamps are nearly as dark as their background in a scan."""
    converted = cv2.cvtColor(image, cv2.COLOR_BGR2YCrCb)
    converted[..., 0] = cv2.createCLAHE(CONTRAST_LIMIT, (6, 6)).apply(converted[..., 0])
    return cv2.cvtColor(converted, cv2.COLOR_YCrCb2BGR)


def _describe_line(page: Page, line: Line) -> TextLine:
    direction_x, direction_y = line.quad[1] - line.quad[0]
    return TextLine(
        text=line.text,
        confidence=line.confidence,
        box=page.get_box(line.quad),
        text_height=round(measure_quad(line.quad)[1] / max(page.size), 4),
        rotation=round(math.atan2(direction_y, direction_x) / (math.pi / 2)) % 4 * 90,
        is_outside_card=page.is_outside_card(line.quad),
    )
