"""Read one side of a card."""

import math

import cv2
from threadpoolctl import threadpool_limits

from waxfolio.recognition.border_color import measure_border_colors
from waxfolio.recognition.geometry import Image, Quad, get_image_quad, measure_quad, rotate_corners
from waxfolio.recognition.line_detection import detect_lines
from waxfolio.recognition.line_recognition import Line
from waxfolio.recognition.ocr_engine import OcrEngine
from waxfolio.recognition.orientation import estimate_orientation
from waxfolio.recognition.outline import CardOutline, locate_card, rectify_card
from waxfolio.recognition.page import Page
from waxfolio.recognition.page_text import read_page_text
from waxfolio.recognition.reading import SideReading, TextLine, Verdict
from waxfolio.recognition.region import find_text_region
from waxfolio.recognition.verdict import judge_photo

MIN_PHOTO_SIDE = 100
MAX_LINE_COUNT_BESIDE_CARD = 7


class CardReader:
    """Load once per process. `read_side` is thread-safe; all calls share `thread_count` threads."""

    def __init__(self, thread_count: int = 2) -> None:
        # Scans run in parallel threads, so the libraries' own thread pools would only compete.
        cv2.setNumThreads(1)
        threadpool_limits(1)
        self._engine = OcrEngine(thread_count)

    def read_side(self, image: Image) -> SideReading:
        """Read a BGR photo of either side of a card, in any rotation."""
        if min(image.shape[:2]) < MIN_PHOTO_SIDE:
            return SideReading(verdict=Verdict.NO_CARD)
        outline = locate_card(image)
        page, quads = self._detect_page(image, outline)
        if sum(page.is_beside_card(quad) for quad in quads) > MAX_LINE_COUNT_BESIDE_CARD:
            # The outline was that of a table or a panel on the card.
            outline = CardOutline(get_image_quad(image), is_found=False)
            page, quads = self._detect_page(image, outline)

        page_turns, cross_turns = estimate_orientation(self._engine, page, quads)
        upright = page.rotate_upright(page_turns)
        quads = [
            rotate_corners(upright.map_from_photo(page.map_to_photo(quad)), page_turns)
            for quad in quads
        ]
        lines = read_page_text(self._engine, upright, quads, cross_turns)
        return _describe_side(upright, lines, is_outline_found=outline.is_found)

    def _detect_page(self, image: Image, outline: CardOutline) -> tuple[Page, list[Quad]]:
        region = find_text_region(image, outline)
        page = Page(image, region, outline.corners if outline.is_found else region)
        return page, detect_lines(self._engine, page)


def _describe_side(page: Page, lines: list[Line], *, is_outline_found: bool) -> SideReading:
    card_image = rectify_card(page.photo, page.card_corners)
    text_lines = [_describe_line(page, line) for line in lines]
    return SideReading(
        verdict=judge_photo(card_image, text_lines, is_outline_found=is_outline_found),
        lines=sorted(text_lines, key=lambda line: (line.box.top, line.box.left)),
        is_outline_found=is_outline_found,
        card_corners=page.card_corners.tolist(),
        border_colors=measure_border_colors(card_image) if is_outline_found else [],
        card_image=card_image,
    )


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
