from io import StringIO

import pytest
from hypothesis import given, strategies

from waxfolio.tabular.reader import RowError, TableError, open_csv, read_table


def read_rows(text):
    return list(read_table(StringIO(text, newline=""), required_columns=["card_number"]).rows)


@pytest.mark.parametrize(
    "text",
    [
        'player,card_number\n"Ripken, Cal",8\n',
        "player;card_number\r\nRipken, Cal;8\r\n",
        "player\tcard_number\nRipken, Cal\t8",
        'PLAYER, Card Number\n"Ripken, Cal", 8\n',
        'My cards; 2024\n\nplayer,card_number\n,\n"Ripken, Cal",8\n\nplayer,card_number\n',
    ],
)
def test_saved_forms_give_the_same_row(text):
    rows = read_rows(text)

    assert [(row.get("player"), row.get("card_number")) for row in rows] == [("Ripken, Cal", "8")]


def test_byte_order_mark_is_not_part_of_the_header(tmp_path):
    path = tmp_path / "cards.csv"
    path.write_text('"player"\nPelé', encoding="utf-8-sig")

    with open_csv(path) as file:
        assert [row.get("player") for row in read_table(file).rows] == ["Pelé"]


def test_other_encoding_names_the_cause(tmp_path):
    path = tmp_path / "cards.csv"
    path.write_text("player\nPelé\n", encoding="cp1252")

    with open_csv(path) as file, pytest.raises(TableError, match="not UTF-8"):
        list(read_table(file).rows)


def test_line_numbers_count_titles_empty_rows_and_multiline_cells():
    rows = read_rows('Title\nplayer,card_number\n"Two\nlines",1\n\nTrout,2\n')

    assert [row.line_number for row in rows] == [3, 6]


def test_missing_column_is_named():
    with pytest.raises(TableError, match="card_number"):
        read_rows("player,team\nTrout,Angels\n")


def test_unclosed_quote_does_not_swallow_later_rows():
    with pytest.raises(TableError, match="line 2"):
        read_rows('player,card_number\n"Trout,1\nJudge,2\n')


def test_row_with_extra_cells_is_an_error():
    [row] = read_rows("player,card_number\nRipken, Cal,8\n")

    with pytest.raises(RowError, match="3 cells"):
        row.check_cells()


@given(strategies.text())
def test_any_text_gives_rows_or_a_table_error(text):
    try:
        rows = read_rows(f"card_number\n{text}")
    except TableError:
        return
    assert all(row.line_number > 1 for row in rows)
