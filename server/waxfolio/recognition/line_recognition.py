"""Recognise single lines of a page, and account for the work."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import TypeVar

from waxfolio.recognition.geometry import Image, Quad, measure_quad, rotate_corners, slice_quad
from waxfolio.recognition.line_images import (
    crop_line,
    enhance_contrast,
    get_natural_width,
    narrow_wide_type,
)
from waxfolio.recognition.ocr_engine import LINE_HEIGHT, OcrEngine
from waxfolio.recognition.page import Page

RELIABLE_CONFIDENCE = 0.88
RELIABLE_NUMBER_CONFIDENCE = 0.97
MAX_RETRY_WIDTH = 420
# In page coordinates.
SMALL_PRINT_HEIGHT = 21
# The strokes of smaller type merge, so it would be narrowed too much.
MIN_NARROWED_HEIGHT = 28
# The recogniser drops characters that are narrower than this, in pixels.
CROWDED_CHARACTER_WIDTH = 12.8
# The fixed cost of one call, in pixels of line width.
CALL_COST = 40
TYPICAL_NARROWING = 0.75
# Lines read at the same time where each result may end the reading.
BATCH_SIZE = 2

T = TypeVar("T")


@dataclass(frozen=True, eq=False)
class Line:
    """Text with its corners on the page, in the text's own reading direction."""

    quad: Quad
    text: str
    confidence: float

    @property
    def quality(self) -> float:
        """Confidence alone would prefer a misreading that drops all but one character."""
        character_count = sum(character.isalnum() for character in self.text)
        return self.confidence * character_count / (character_count + 0.5)

    @property
    def is_reliable(self) -> bool:
        """Identification tolerates a wrong letter in a word, but no wrong digit in a number."""
        has_digits = any(character.isdigit() for character in self.text)
        min_confidence = RELIABLE_NUMBER_CONFIDENCE if has_digits else RELIABLE_CONFIDENCE
        return self.confidence >= min_confidence

    @property
    def is_worth_retrying(self) -> bool:
        return (
            bool(self.text)
            and not self.is_reliable
            and measure_quad(self.quad)[1] >= SMALL_PRINT_HEIGHT
            and get_natural_width(self.quad) <= MAX_RETRY_WIDTH
        )


class LineRecognizer:
    """Used for one page. `cost` is in pixels of line width, to which CPU time is proportional."""

    def __init__(self, engine: OcrEngine, page: Page) -> None:
        self._engine = engine
        self.page = page
        # Several threads record costs: `append` is atomic, and `+=` is not.
        self._call_costs: list[int] = []

    @property
    def cost(self) -> int:
        return sum(self._call_costs)

    def recognize_lines(self, recognize: Callable[[T], Line], items: Sequence[T]) -> list[Line]:
        """Call `recognize`, a method of this recognizer, for several items at the same time."""
        return list(self._engine.executor.map(recognize, items))

    def count_within_budget(self, quads: Sequence[Quad], budget: int) -> int:
        """Return how many of `quads` would probably start before `cost` reaches `budget`."""
        cost = float(self.cost)
        for index, quad in enumerate(quads):
            if cost >= budget:
                return index
            thickness, length = sorted(measure_quad(quad))
            cost += TYPICAL_NARROWING * LINE_HEIGHT * length / max(thickness, 1) + CALL_COST
        return len(quads)

    def recognize_quad(self, quad: Quad) -> Line:
        line_image = crop_line(self.page, quad)
        if measure_quad(quad)[1] >= MIN_NARROWED_HEIGHT:
            line_image = narrow_wide_type(line_image)
        line = self._recognize_image(quad, line_image)
        is_crowded = line_image.shape[1] < CROWDED_CHARACTER_WIDTH * len(line.text)
        if not is_crowded or line.is_reliable:
            return line
        stretch = 1.3 * line_image.shape[1] / get_natural_width(quad)
        widened = self._recognize_image(quad, crop_line(self.page, quad, stretch))
        return max(line, widened, key=lambda candidate: candidate.confidence)

    def recognize_enhanced(self, quad: Quad, stretch: float = 1) -> Line:
        return self._recognize_image(quad, enhance_contrast(crop_line(self.page, quad, stretch)))

    def recognize_any_direction(self, quad: Quad, quarter_turns: list[int]) -> Line:
        """Try each of `quarter_turns` until one gives a reliable reading."""
        best = self.recognize_quad(rotate_corners(quad, quarter_turns[0]))
        for turns in quarter_turns[1:]:
            if best.confidence >= RELIABLE_CONFIDENCE and len(best.text) > 1:
                break
            other = self.recognize_quad(rotate_corners(quad, turns))
            if other.quality > best.quality + 0.05:
                best = other
        return best

    def retry_line(self, line: Line) -> Line:
        """Read a line again with more contrast and with room for clipped characters."""
        padding = 0.4 * LINE_HEIGHT / get_natural_width(line.quad)
        retried = self.recognize_enhanced(slice_quad(line.quad, -padding, 1 + padding))
        return retried if retried.quality > line.quality else line

    def _recognize_image(self, quad: Quad, line_image: Image) -> Line:
        self._call_costs.append(line_image.shape[1] + CALL_COST)
        return Line(quad, *self._engine.recognize_line(line_image))
