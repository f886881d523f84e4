"""Decide which way up the text of a page runs."""

from typing import NamedTuple

import cv2
import numpy as np

from waxfolio.recognition.geometry import Quad, measure_quad, rotate_corners, slice_quad
from waxfolio.recognition.line_images import crop_line
from waxfolio.recognition.ocr_engine import OcrEngine
from waxfolio.recognition.page import Page

MIN_LINE_ASPECT = 2
SAMPLE_COUNT = 5
# The direction classifier was trained on crops of this aspect ratio.
SAMPLE_ASPECT = 4
MAX_UPRIGHT_INVERSION = 0.2
# In units of the recognizer's confidence.
CLASSIFIER_WEIGHT = 0.6
UPRIGHT_BIAS = 0.05
DECISIVE_EVIDENCE = 0.3


class Orientation(NamedTuple):
    """Clockwise quarter turns of the dominant text, and of text at right angles to it."""

    page_turns: int
    cross_turns: int


def estimate_orientation(engine: OcrEngine, page: Page, quads: list[Quad]) -> Orientation:
    horizontal = [quad for quad in quads if _get_aspect(quad) > MIN_LINE_ASPECT]
    vertical = [
        rotate_corners(quad, 1) for quad in quads if _get_aspect(quad) < 1 / MIN_LINE_ASPECT
    ]
    horizontal_turns = 2 if _is_inverted(engine, page, horizontal) else 0
    vertical_turns = 3 if _is_inverted(engine, page, vertical) else 1
    # Many upright fronts print a name along one side, so vertical text must clearly dominate.
    if sum(map(_get_aspect, vertical)) > 2 * sum(map(_get_aspect, horizontal)) + 10:
        return Orientation(vertical_turns, (horizontal_turns - vertical_turns) % 4)
    return Orientation(horizontal_turns, (vertical_turns - horizontal_turns) % 4)


def _get_aspect(quad: Quad) -> float:
    width, height = measure_quad(quad)
    return width / max(height, 1)


def _is_inverted(engine: OcrEngine, page: Page, quads: list[Quad]) -> bool:
    largest = sorted(
        quads, key=lambda quad: -min(_get_aspect(quad), 8) * measure_quad(quad)[1] ** 0.5
    )
    samples = [
        crop_line(page, slice_quad(quad, 0, min(1, SAMPLE_ASPECT / _get_aspect(quad))))
        for quad in largest[:SAMPLE_COUNT]
    ]
    if not samples:
        return False
    inversion = np.mean(list(engine.executor.map(engine.estimate_inversion, samples)))
    if inversion < MAX_UPRIGHT_INVERSION:
        return False

    # The classifier often errs on capitals, so the recognizer's confidence can outweigh it.
    evidence = CLASSIFIER_WEIGHT * (inversion - 0.5) - UPRIGHT_BIAS
    for sample in samples:
        directions = sample, cv2.rotate(sample, cv2.ROTATE_180)
        upright, inverted = engine.executor.map(engine.recognize_line, directions)
        evidence += inverted.confidence - upright.confidence
        if abs(evidence) > DECISIVE_EVIDENCE:
            break
    return bool(evidence > 0)
