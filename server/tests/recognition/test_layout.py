import numpy as np

from waxfolio.recognition.geometry import make_rectangle
from waxfolio.recognition.layout import analyze_layout
from waxfolio.recognition.page import Page


def stack_lines(count, width):
    return [make_rectangle(0, 30 * row, width, 30 * row + 28) for row in range(count)]


def make_row(top):
    return [make_rectangle(80 * column, top, 80 * column + 50, top + 25) for column in range(6)]


def count_groups(quads, card_top=0):
    card = make_rectangle(0, card_top, 714, card_top + 1000)
    page = Page(np.zeros((1300, 714, 3), np.uint8), make_rectangle(0, 0, 714, 1300), card)
    layout = analyze_layout(page, quads)
    return len(layout.single_lines), len(layout.paragraphs), len(layout.table_rows)


def test_long_stacked_lines_are_a_paragraph():
    assert count_groups(stack_lines(4, width=600)) == (0, 1, 0)


def test_name_team_and_position_stay_single_lines():
    assert count_groups(stack_lines(3, width=250)) == (3, 0, 0)


def test_slab_label_is_never_a_paragraph():
    assert count_groups(stack_lines(4, width=600), card_top=300) == (4, 0, 0)


def test_adjacent_rows_of_cells_are_a_table():
    assert count_groups(make_row(0) + make_row(30)) == (0, 0, 2)


def test_one_row_of_logos_is_no_table():
    assert count_groups(make_row(0)) == (6, 0, 0)
