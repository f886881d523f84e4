"""Read one side of a card."""

import cv2
import numpy as np

from waxfolio.recognition.geometry import (
    Image,
    Quad,
    make_rectangle,
    measure_quad,
    rotate_corners,
    transform_points,
    warp_quad,
)
from waxfolio.recognition.ocr_engine import LINE_HEIGHT, OcrEngine, RecognizedText
from waxfolio.recognition.outline import locate_card, rectify_card
from waxfolio.recognition.reading import Box, SideReading, TextLine, Verdict
from waxfolio.recognition.region import find_text_region


class CardReader:
    """Load once per process. `read_side` is thread-safe and uses one thread per call."""

    def __init__(self) -> None:
        self._engine = OcrEngine()

    def read_side(self, image: Image) -> SideReading:
        outline = locate_card(image)
        region = find_text_region(image, outline)
        region_image = rectify_card(image, region)
        to_photo = cv2.getPerspectiveTransform(
            make_rectangle(0, 0, *region_image.shape[1::-1]), region
        )
        quads = [
            transform_points(quad, to_photo)
            for quad in self._engine.detect_lines(region_image, 500_000)
        ]
        results = []
        votes = np.zeros(4)
        for quad in quads:
            width, height = measure_quad(quad)
            turns = 1 if height > 1.5 * width else 0
            crop = self._crop(image, rotate_corners(quad, turns))
            if self._engine.estimate_inversion(crop) > (0.5 if turns else 0.9):
                turns += 2
            result = self._recognize(image, quad, turns)
            if result.confidence < 0.85:
                flipped = self._recognize(image, quad, (turns + 2) % 4)
                if flipped.confidence > result.confidence + 0.05:
                    result, turns = flipped, (turns + 2) % 4
            if result.text and result.confidence > 0.5:
                results.append((quad, turns, result))
                votes[turns] += len(result.text) * (1 if turns else 3)
        page_turns = int(votes.argmax())
        matrix = cv2.getPerspectiveTransform(
            rotate_corners(region, page_turns), make_rectangle(0, 0, 1, 1)
        )
        lines = []
        for quad, turns, result in results:
            points = transform_points(quad, matrix)
            lines.append(
                TextLine(
                    text=result.text,
                    confidence=result.confidence,
                    box=Box(*points.min(axis=0), *points.max(axis=0)),
                    text_height=measure_quad(rotate_corners(quad, turns))[1]
                    / max(measure_quad(region)),
                    rotation=(turns - page_turns) % 4 * 90,
                )
            )
        lines.sort(key=lambda line: (line.box.top, line.box.left))
        return SideReading(
            verdict=Verdict.READABLE if lines else Verdict.NO_CARD,
            lines=lines,
            is_outline_found=outline.is_found,
            card_corners=rotate_corners(outline.corners, page_turns).tolist(),
            card_image=rectify_card(image, rotate_corners(outline.corners, page_turns)),
        )

    def _crop(self, image: Image, quad: Quad) -> Image:
        width, height = measure_quad(quad)
        return warp_quad(image, quad, max(16, round(LINE_HEIGHT * width / height)), LINE_HEIGHT)

    def _recognize(self, image: Image, quad: Quad, turns: int) -> RecognizedText:
        return self._engine.recognize_line(self._crop(image, rotate_corners(quad, turns)))
