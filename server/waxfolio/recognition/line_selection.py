"""Recognise the lines that identify a card first, and the others while the budget lasts."""

import re

import numpy as np

from waxfolio.recognition.geometry import Quad, measure_quad, slice_quad
from waxfolio.recognition.layout import Layout
from waxfolio.recognition.line_recognition import (
    IDEAL_CHARACTER_WIDTH,
    Line,
    LineRecognizer,
    get_natural_width,
)

# Budgets are in pixels of line width; 1,000 px take about 65 ms.
ESSENTIAL_BUDGET = 11_000
OPTIONAL_BUDGET = 5_000
SMALL_PRINT_HEIGHT = 21
TABLE_SEASON_ROW_COUNT = 3
TABLE_HEADER_CELL_COUNT = 7
# Words of legal notices and guarantees, as opposed to biographies.
NOTICE_WORDS = re.compile(
    r"©|topps|panini|upper ?deck|donruss|fleer|bowman|leaf|trademark|licens|rights|congrat|certif"
    r"|guarant|authentic|autograph|signature|signed ?by|memorab|material|relic|enclosed|swatch"
    r"|worn|game.?used|you ?have|you.ve|received|this ?card|trading ?card",
    re.IGNORECASE,
)


def recognize_layout(recognizer: LineRecognizer, layout: Layout, cross_turns: int) -> list[Line]:
    lines = []
    for quad in sorted(layout.single_lines, key=_rank_single_line):
        if recognizer.cost < ESSENTIAL_BUDGET:
            line = recognizer.recognize_any_direction(quad, _list_directions(quad, cross_turns))
            lines.append(recognizer.retry_if_doubtful(recognizer.widen_if_crowded(line)))

    deferred: list[tuple[Quad, float]] = []
    # Legal notices are at the bottom.
    for paragraph in reversed(layout.paragraphs):
        if recognizer.cost >= ESSENTIAL_BUDGET:
            break
        first_line = recognizer.widen_if_crowded(recognizer.recognize(paragraph[0]))
        lines.append(first_line)
        stretch = _choose_stretch(first_line)
        is_notice = NOTICE_WORDS.search(first_line.text) is not None
        is_small_print = (
            np.median([measure_quad(quad)[1] for quad in paragraph]) < SMALL_PRINT_HEIGHT
        )
        is_short = len(paragraph) <= 6
        for quad in paragraph[1:]:
            is_essential = is_notice or (is_small_print and is_short)
            if is_essential and recognizer.cost < ESSENTIAL_BUDGET:
                lines.append(recognizer.recognize(quad, stretch))
            else:
                deferred.append((quad, stretch))

    lines += [recognizer.recognize(quad) for quad in _select_table_cells(layout.table_rows)]
    for quad, stretch in deferred:
        if recognizer.cost < OPTIONAL_BUDGET:
            lines.append(recognizer.recognize(quad, stretch))
    return lines


def _rank_single_line(quad: Quad) -> float:
    """Short lines hold names and numbers, and cost least."""
    width, height = measure_quad(quad)
    return max(width, height) / max(min(width, height), 1) ** 1.5


def _list_directions(quad: Quad, cross_turns: int) -> list[int]:
    width, height = measure_quad(quad)
    if height > 2.2 * width:
        return [cross_turns, (cross_turns + 2) % 4]
    if height > 1.3 * width:
        return [0, cross_turns, (cross_turns + 2) % 4]
    return [0]


def _choose_stretch(first_line: Line) -> float:
    """Narrow wide type to save time, and widen condensed type to keep its characters."""
    if first_line.confidence < 0.9:
        return 1
    return float(np.clip(IDEAL_CHARACTER_WIDTH / first_line.character_width, 0.7, 1.25))


def _select_table_cells(rows: list[list[Quad]]) -> list[Quad]:
    """The header tells the sport, and the first cell of the last rows the latest season."""
    if not rows:
        return []
    cells = rows[0][:TABLE_HEADER_CELL_COUNT]
    cells += [row[0] for row in rows[1:][-TABLE_SEASON_ROW_COUNT:]]
    return [slice_quad(cell, 0, min(1, 400 / get_natural_width(cell))) for cell in cells]
