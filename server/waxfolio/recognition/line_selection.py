"""Recognise the lines that identify a card first, and the others while the budget lasts."""

import math
import re
from functools import partial

import numpy as np

from waxfolio.recognition.geometry import Quad, measure_quad, slice_quad
from waxfolio.recognition.layout import Layout
from waxfolio.recognition.line_images import get_natural_width
from waxfolio.recognition.line_recognition import (
    BATCH_SIZE,
    SMALL_PRINT_HEIGHT,
    Line,
    LineRecognizer,
)
from waxfolio.recognition.page import Page
from waxfolio.recognition.small_print import GARBLED_CONFIDENCE, has_release_year

# Budgets are in pixels of line width; 1,000 px take about 40 ms.
SINGLE_LINE_BUDGET = 6_500
RETRY_BUDGET = 750
NOTICE_BUDGET = 9_000
OPTIONAL_BUDGET = 3_500
# In page coordinates.
EDGE_BAND = 170
TABLE_SEASON_ROW_COUNT = 3
TABLE_HEADER_CELL_COUNT = 7
# In pixels of line width. The detector may join a whole row into one cell.
MAX_CELL_WIDTH = 400
# Words of legal notices and guarantees, as opposed to biographies.
NOTICE_WORDS = re.compile(
    r"©|topps|panini|upper ?deck|donruss|fleer|bowman|leaf|trademark|licens|likeness|rights|congrat"
    r"|certif|guarant|authentic|autograph|signature|signed ?by|memorab|material|relic|enclosed"
    r"|swatch|worn|game.?used|you ?have|you.ve|received|this ?card|trading ?card",
    re.IGNORECASE,
)


def recognize_layout(recognizer: LineRecognizer, layout: Layout, cross_turns: int) -> list[Line]:
    lines = _recognize_single_lines(recognizer, layout.single_lines, cross_turns)
    lines = _retry_doubtful_lines(recognizer, lines)

    deferred: list[Quad] = []
    # Legal notices are at the bottom.
    for paragraph in reversed(layout.paragraphs):
        paragraph_lines, unread = _recognize_notice(recognizer, paragraph)
        lines += paragraph_lines
        deferred += unread

    lines += _recognize_within(recognizer, _select_table_cells(layout.table_rows), NOTICE_BUDGET)
    return lines + _recognize_within(recognizer, deferred, OPTIONAL_BUDGET)


def _recognize_single_lines(
    recognizer: LineRecognizer, quads: list[Quad], cross_turns: int
) -> list[Line]:
    ranked = sorted(quads, key=partial(_rank_single_line, recognizer.page))
    selected = ranked[: recognizer.count_within_budget(ranked, SINGLE_LINE_BUDGET)]
    # The longest lines rank last. They start first, so that all threads finish together.
    lines = recognizer.recognize_lines(
        lambda quad: recognizer.recognize_any_direction(quad, _list_directions(quad, cross_turns)),
        selected[::-1],
    )
    return lines[::-1]


def _retry_doubtful_lines(recognizer: LineRecognizer, lines: list[Line]) -> list[Line]:
    doubtful = [line for line in lines if line.is_worth_retrying]
    budget = recognizer.cost + RETRY_BUDGET
    retried = doubtful[: recognizer.count_within_budget([line.quad for line in doubtful], budget)]
    other_lines = [line for line in lines if line not in retried]
    return other_lines + recognizer.recognize_lines(recognizer.retry_line, retried)


def _recognize_within(recognizer: LineRecognizer, quads: list[Quad], budget: int) -> list[Line]:
    selected_quads = quads[: recognizer.count_within_budget(quads, budget)]
    return recognizer.recognize_lines(recognizer.recognize_quad, selected_quads)


def _recognize_notice(
    recognizer: LineRecognizer, paragraph: list[Quad]
) -> tuple[list[Line], list[Quad]]:
    """Read as much of `paragraph` as is a legal notice or a guarantee; also return the rest."""
    is_small_print = np.median([measure_quad(quad)[1] for quad in paragraph]) < SMALL_PRINT_HEIGHT
    lines: list[Line] = []
    index = 0
    while index < len(paragraph):
        is_at_bottom = (
            paragraph[index][:, 1].mean() > recognizer.page.card_quad[:, 1].max() - EDGE_BAND
        )
        is_notice = (
            is_small_print or is_at_bottom or any(NOTICE_WORDS.search(line.text) for line in lines)
        )
        is_biography = index > 0 and not is_notice
        if is_biography or recognizer.cost >= NOTICE_BUDGET:
            return lines, paragraph[index:]
        if is_at_bottom and lines and lines[-1].confidence < GARBLED_CONFIDENCE:
            # The small print pass reads soft lines better.
            break
        # The line after the copyright ends the product's name, and the last holds Topps's code.
        if is_small_print and any(map(has_release_year, lines[:-1])):
            index = len(paragraph) - 1
        is_year_pending = is_notice and not any(map(has_release_year, lines))
        batch = paragraph[index : index + (BATCH_SIZE if is_year_pending else 1)]
        lines += recognizer.recognize_lines(recognizer.recognize_quad, batch)
        index += len(batch)
    return lines, []


def _rank_single_line(page: Page, quad: Quad) -> float:
    """Numbers, copyrights and slab labels are near an edge; names are short and large."""
    card_top, card_bottom = page.card_quad[:, 1].min(), page.card_quad[:, 1].max()
    is_central = card_top + EDGE_BAND < quad[:, 1].mean() < card_bottom - EDGE_BAND
    length, thickness = sorted(measure_quad(quad), reverse=True)
    return (2 if is_central else 1) * length / math.pow(max(thickness, 1), 1.5)


def _list_directions(quad: Quad, cross_turns: int) -> list[int]:
    width, height = measure_quad(quad)
    if height > 2.2 * width:
        return [cross_turns, (cross_turns + 2) % 4]
    if height > 1.3 * width:
        return [0, cross_turns, (cross_turns + 2) % 4]
    return [0]


def _select_table_cells(rows: list[list[Quad]]) -> list[Quad]:
    """The header tells the sport, and the first cell of the last rows the latest season."""
    if not rows:
        return []
    cells = rows[0][:TABLE_HEADER_CELL_COUNT]
    cells += [row[0] for row in rows[1:][-TABLE_SEASON_ROW_COUNT:]]
    return [slice_quad(cell, 0, min(1, MAX_CELL_WIDTH / get_natural_width(cell))) for cell in cells]
