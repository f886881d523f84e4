"""Group the detected lines of an upright page into tables, paragraphs and single lines."""

from dataclasses import dataclass

import numpy as np

from waxfolio.recognition.geometry import Quad, measure_quad
from waxfolio.recognition.page import Page

MIN_ROW_CELL_COUNT = 5
MAX_CELL_HEIGHT = 48
MIN_LINE_ASPECT = 6
MAX_PARAGRAPH_LINE_HEIGHT = 52
MIN_PARAGRAPH_LINE_COUNT = 3
# In line heights. A stack of name, team and position is shorter than any paragraph.
MIN_PARAGRAPH_LENGTH = 42


@dataclass(frozen=True)
class Layout:
    single_lines: list[Quad]
    # Each paragraph from top to bottom.
    paragraphs: list[list[Quad]]
    # Each row from left to right.
    table_rows: list[list[Quad]]


def analyze_layout(page: Page, quads: list[Quad]) -> Layout:
    """Text outside the card, such as a slab label, always counts as single lines."""
    if not quads:
        return Layout([], [], [])
    centres = np.array([quad.mean(axis=0) for quad in quads])
    sizes = np.array([measure_quad(quad) for quad in quads])
    remaining = [
        int(index) for index in np.argsort(centres[:, 1]) if not page.is_outside_card(quads[index])
    ]

    rows = _find_table_rows(remaining, centres, sizes)
    grouped = {index for row in rows for index in row}
    paragraphs = _find_paragraphs([i for i in remaining if i not in grouped], centres, sizes)
    grouped |= {index for paragraph in paragraphs for index in paragraph}
    return Layout(
        [quad for index, quad in enumerate(quads) if index not in grouped],
        [[quads[index] for index in paragraph] for paragraph in paragraphs],
        [[quads[index] for index in row] for row in rows],
    )


def _find_table_rows(indexes: list[int], centres: np.ndarray, sizes: np.ndarray) -> list[list[int]]:
    rows: list[list[int]] = []
    for index in indexes:
        if sizes[index, 1] > MAX_CELL_HEIGHT:
            continue
        if rows and centres[index, 1] - centres[rows[-1], 1].mean() < 0.4 * sizes[index, 1]:
            rows[-1].append(index)
        else:
            rows.append([index])
    rows = [row for row in rows if len(row) >= MIN_ROW_CELL_COUNT]
    # One such row alone is a strip of logos or of the player's details.
    positions = np.array([centres[row, 1].mean() for row in rows])
    return [
        sorted(row, key=lambda index: centres[index, 0])
        for row, position in zip(rows, positions, strict=True)
        if (abs(positions - position) < 2 * MAX_CELL_HEIGHT).sum() > 1
    ]


def _find_paragraphs(indexes: list[int], centres: np.ndarray, sizes: np.ndarray) -> list[list[int]]:
    def is_continuation(above: int, below: int) -> bool:
        offset_x, offset_y = abs(centres[below] - centres[above])
        heights = sizes[[above, below], 1]
        return bool(
            offset_x < sizes[[above, below], 0].max() / 2
            and 0.4 * heights.min() < offset_y < 1.35 * heights.mean()
            and heights.max() < 1.45 * heights.min()
        )

    paragraphs: list[list[int]] = []
    for index in indexes:
        width, height = sizes[index]
        if width < MIN_LINE_ASPECT * height or height > MAX_PARAGRAPH_LINE_HEIGHT:
            continue
        paragraph = next((lines for lines in paragraphs if is_continuation(lines[-1], index)), None)
        if paragraph is None:
            paragraphs.append([index])
        else:
            paragraph.append(index)
    return [
        lines
        for lines in paragraphs
        if len(lines) >= MIN_PARAGRAPH_LINE_COUNT
        and (sizes[lines, 0] / sizes[lines, 1]).sum() > MIN_PARAGRAPH_LENGTH
    ]
