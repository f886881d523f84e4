from io import StringIO

import pytest
from hypothesis import given, strategies

from waxfolio.tabular.reader import RowError, TableError, open_csv, read_table

WIDE_HEADER = "player,card_number,team,notes"


def get_error(row):
    try:
        row.check_cells()
    except RowError as error:
        return str(error)
    return None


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
    path.write_text("player\nPelé\n", encoding="utf-16")

    with open_csv(path) as file, pytest.raises(TableError, match="not UTF-8"):
        read_table(file, required_columns=["player"])


def test_undecodable_byte_rejects_only_its_row(tmp_path):
    path = tmp_path / "cards.csv"
    path.write_text("player\nPelé\nTrout\n", encoding="cp1252")

    with open_csv(path) as file:
        errors = [get_error(row) for row in read_table(file).rows]

    assert errors == ['the row is not UTF-8 text; save the file as "CSV UTF-8"', None]


def test_line_numbers_count_titles_empty_rows_and_multiline_cells():
    rows = read_rows('Title\nplayer,card_number\n"Two\nlines",1\n\nTrout,2\n')

    assert [row.line_number for row in rows] == [3, 6]


def test_missing_column_is_named():
    with pytest.raises(TableError, match="card_number"):
        read_rows("player,team\nTrout,Angels\n")


@pytest.mark.parametrize(
    "bad_line",
    ['"Trout,1,,', '"Mike "Fish" Trout",1,,', '"Fish" Trout,1,,', 'Trout,1,,"', 'Trout,1,,"5x7""'],
)
@pytest.mark.parametrize(
    "later_line", ["Soto,3,,", '"Soto, Juan",3,,', 'Soto,3,,5x7"', 'Soto,3,"two\nlines",']
)
def test_malformed_quote_rejects_only_its_row(bad_line, later_line):
    rows = read_rows(f"{WIDE_HEADER}\n{bad_line}\nJudge,2,,\n{later_line}\n")

    assert "quotes are malformed" in get_error(rows[0])
    assert [(row.line_number, row.get("card_number"), get_error(row)) for row in rows[1:]] == [
        (3, "2", None),
        (4, "3", None),
    ]


def test_unclosed_quote_in_a_long_file_loses_no_row():
    rows = read_rows(f'{WIDE_HEADER}\n"Trout,1,,\n' + "Judge,2,,\n" * 20_000)

    assert [row.line_number for row in rows if not get_error(row)] == list(range(3, 20_003))


def test_rest_of_a_malformed_multiline_cell_is_not_a_row():
    rows = read_rows(f'{WIDE_HEADER}\nTrout,1,,"a "gem"\nfrom Dad"\nJudge,2,,\n')

    assert [get_error(row) for row in rows[1:]] == ["the row may continue a cell of line 2", None]


def test_rest_of_a_malformed_multiline_cell_with_a_comma_is_not_a_row():
    rows = read_rows('card_number,notes\n1,"From Dad\nbought at a show, 3" case"\n')

    assert get_error(rows[1]) == "the row may continue a cell of line 2"


def test_multiline_note_with_as_many_commas_as_a_row_is_one_cell():
    note = "From Dad\nsharp corners, clean edges, centered, no creases"

    [row] = read_rows(f'{WIDE_HEADER}\nTrout,1,Angels,"{note}"\n')

    assert row.get("notes") == note


def test_stray_quote_in_the_header_is_ignored():
    [row] = read_rows('player,"card_number\nTrout,1\n')

    assert row.get("card_number") == "1"


def test_header_cell_can_span_lines():
    [row] = read_rows('player,"Card\nNumber"\nTrout,1\n')

    assert (row.line_number, row.get("card_number")) == (3, "1")


def test_row_with_extra_cells_is_an_error():
    [row] = read_rows("player,card_number\nRipken, Cal,8\n")

    with pytest.raises(RowError, match="3 cells"):
        row.check_cells()


@given(strategies.text() | strategies.text('a,"\r\n'))
def test_any_text_gives_rows_in_line_order(text):
    line_numbers = [row.line_number for row in read_rows(f"{WIDE_HEADER}\n{text}")]

    assert line_numbers == sorted(set(line_numbers) - {1})


@given(strategies.lists(strategies.sampled_from(["a,1,,", '"a,1,,', 'a",1,,"b', '"a"b,1,,'])))
def test_every_line_with_all_columns_is_a_row(lines):
    assert len(read_rows("\n".join([WIDE_HEADER, *lines]))) == len(lines)
