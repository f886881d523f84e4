import csv
import io

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.spreadsheets.requests import HEADER, TROUT, post_file, preview_file, put_batch
from waxfolio.spreadsheets.schemas import MAX_FILE_BYTES, MAX_ROW_COUNT, ImportField

FIELDS = [field.value for field in ImportField]
PLAUSIBLE_CELLS = ["", "1", "0", "-1", "9.5", "2020", "12/99", "1/2/24", "€", "PSA 10", "1e999"]
PLAUSIBLE_CELLS += ["Mike Trout", "2020 Topps Chrome - Gold /50", "0001-01-01T00:00+23:00", "/0"]
reuse_fixtures = settings(max_examples=40, suppress_health_check=list(HealthCheck))


@pytest.mark.parametrize(
    ("column", "value", "reason"),
    [
        ("Qty", "0", "invalid_quantity"),
        ("Qty", "1.5", "invalid_quantity"),
        ("Cost", "cheap", "invalid_amount"),
        ("Cost", "-3", "invalid_amount"),
        ("Cost", "1.234", "ambiguous_amount"),
        ("Date", "01/02/2024", "ambiguous_date"),
        ("Date", "31/31/2024", "invalid_date"),
        ("Grade", "11", "invalid_grade"),
        ("Grade", "1.0E+01", "invalid_value"),
        ("Cert number", "1.23457E+11", "invalid_value"),
        ("Serial", "99/12", "invalid_serial"),
        ("Folder", "x" * 61, "text_too_long"),
    ],
)
def test_bad_cell_rejects_its_row_with_line_and_reason(collector, column, value, reason):
    preview = preview_file(collector, f"{HEADER},{column}", f"{TROUT},", "", f"{TROUT},{value}")

    [row] = [row for row in preview["rows"] if row["status"] == "rejected"]
    assert row["lineNumber"] == 4
    assert row["rejection"] == {"reason": reason, "column": column, "value": value[:60]}
    assert preview["cardCount"] == 1


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"", "file_empty"),
        (HEADER.encode(), "file_empty"),
        (TROUT.encode(), "file_without_header"),
        (b"PK\x03\x04workbook", "file_not_csv"),
        (f"{HEADER}\nRonald Acuña,2018,Topps,698".encode("cp1252"), "file_not_utf8"),
        (b"Player\n" + b"Al Kay\n" * (MAX_ROW_COUNT + 1), "file_too_large"),
        (b"x" * (MAX_FILE_BYTES + 1), "file_too_large"),
    ],
    ids=["empty", "header", "no-header", "workbook", "cp1252", "rows", "bytes"],
)
def test_unusable_file_is_refused_with_its_cause(collector, content, code):
    assert post_file(collector, content).json()["code"] == code


def test_unclosed_quote_rejects_only_its_row(collector):
    preview = preview_file(collector, HEADER, TROUT, '"Al Kay,1999,Ace,7', TROUT)

    [row] = [row for row in preview["rows"] if row["status"] == "rejected"]
    assert (row["lineNumber"], row["rejection"]["reason"]) == (3, "malformed_row")
    assert preview["cardCount"] == 2


def test_malformed_multiline_note_names_its_line_and_imports_nothing(collector):
    note = '"A "gem"\nfrom Dad"'

    preview = preview_file(collector, f"{HEADER},Notes", TROUT, f"{TROUT},{note}", TROUT)

    assert (preview["brokenLineNumber"], preview["batchCount"]) == (3, 0)


@pytest.mark.parametrize("fields", [["player"], ["player", "player", None, None], ["shoe size"]])
def test_mapping_that_does_not_fit_the_file_is_refused(collector, fields):
    assert post_file(collector, HEADER, TROUT, fields=fields).status_code == 422


@reuse_fixtures
@given(content=st.binary() | st.text(',;"\n\r\0aPlayer1').map(str.encode))
def test_arbitrary_file_never_gives_a_server_error(collector, content):
    assert post_file(collector, content).status_code in (200, 422)


@reuse_fixtures
@given(
    fields=st.lists(st.sampled_from(FIELDS[1:]), min_size=4, max_size=4, unique=True),
    rows=st.lists(
        st.lists(st.sampled_from(PLAUSIBLE_CELLS) | st.text(max_size=20), min_size=4, max_size=4),
        min_size=1,
    ),
)
def test_every_row_is_counted_and_every_accepted_row_imports(collector, fields, rows):
    file = io.StringIO()
    csv.writer(file).writerows([["Player", *fields], *(["Mike Trout", *row] for row in rows)])

    preview = preview_file(collector, file.getvalue(), fields=["player", *fields])

    assert sum(preview["rowCounts"].values()) == len(rows)
    assert all(put_batch(collector, preview, i).is_success for i in range(preview["batchCount"]))
