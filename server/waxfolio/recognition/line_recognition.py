"""Recognise single lines of a page, and account for the work."""

from dataclasses import dataclass

import cv2
import numpy as np

from waxfolio.recognition.geometry import Image, Quad, measure_quad, rotate_corners, slice_quad
from waxfolio.recognition.ocr_engine import LINE_HEIGHT, OcrEngine
from waxfolio.recognition.page import Page

MIN_LINE_WIDTH, MAX_LINE_WIDTH = 16, 3200
RELIABLE_CONFIDENCE = 0.88
RELIABLE_NUMBER_CONFIDENCE = 0.97
MAX_RETRY_WIDTH = 420
# The recogniser drops characters that are narrower than about 12 px.
CROWDED_CHARACTER_WIDTH = 12.8
IDEAL_CHARACTER_WIDTH = 15.5
# The fixed cost of one call, in pixels of line width.
CALL_COST = 40


@dataclass(frozen=True)
class Line:
    """Text with its corners on the page, in the text's own reading direction."""

    quad: Quad
    text: str
    confidence: float

    @property
    def character_width(self) -> float:
        return get_natural_width(self.quad) / max(1, len(self.text))

    @property
    def quality(self) -> float:
        """Confidence alone would prefer a misreading that drops all but one character."""
        character_count = sum(character.isalnum() for character in self.text)
        return self.confidence * character_count / (character_count + 0.5)


def get_natural_width(quad: Quad) -> float:
    width, height = measure_quad(quad)
    return LINE_HEIGHT * width / max(height, 1)


def crop_line(page: Page, quad: Quad, stretch: float = 1) -> Image:
    width = int(np.clip(get_natural_width(quad) * stretch, MIN_LINE_WIDTH, MAX_LINE_WIDTH))
    return page.crop(quad, width, LINE_HEIGHT)


class LineRecognizer:
    """Used for one page. `cost` is in pixels of line width, to which CPU time is proportional."""

    def __init__(self, engine: OcrEngine, page: Page) -> None:
        self._engine = engine
        self.page = page
        self.cost = 0

    def recognize(self, quad: Quad, stretch: float = 1, *, enhance: bool = False) -> Line:
        line_image = crop_line(self.page, quad, stretch)
        if enhance:
            line_image = _enhance_contrast(line_image)
        self.cost += line_image.shape[1] + CALL_COST
        return Line(quad, *self._engine.recognize_line(line_image))

    def recognize_any_direction(self, quad: Quad, quarter_turns: list[int]) -> Line:
        """Try each of `quarter_turns` until one gives a reliable reading."""
        best = self.recognize(rotate_corners(quad, quarter_turns[0]))
        for turns in quarter_turns[1:]:
            if best.confidence >= RELIABLE_CONFIDENCE and len(best.text) > 1:
                break
            other = self.recognize(rotate_corners(quad, turns))
            if other.quality > best.quality + 0.05:
                best = other
        return best

    def retry_if_doubtful(self, line: Line) -> Line:
        """Read a short line again with more contrast and with room for clipped characters."""
        has_digits = any(character.isdigit() for character in line.text)
        threshold = RELIABLE_NUMBER_CONFIDENCE if has_digits else RELIABLE_CONFIDENCE
        natural_width = get_natural_width(line.quad)
        if line.confidence >= threshold or natural_width > MAX_RETRY_WIDTH:
            return line
        padding = 0.4 * LINE_HEIGHT / natural_width
        retried = self.recognize(slice_quad(line.quad, -padding, 1 + padding), 1.15, enhance=True)
        return retried if retried.quality > line.quality else line

    def widen_if_crowded(self, line: Line) -> Line:
        if (
            len(line.text) < 8
            or line.character_width > CROWDED_CHARACTER_WIDTH
            or line.confidence > 0.97
        ):
            return line
        widened = self.recognize(line.quad, stretch=1.35)
        return widened if widened.confidence > line.confidence else line


def _enhance_contrast(line_image: Image) -> Image:
    grey = cv2.cvtColor(line_image, cv2.COLOR_BGR2GRAY).astype(np.float32)
    low, high = np.percentile(grey, [1, 99])
    stretched = np.clip((grey - low) * 255 / max(high - low, 1), 0, 255)
    return cv2.cvtColor(stretched.astype(np.uint8), cv2.COLOR_GRAY2BGR)
