from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest

from waxfolio.schemas import Currency
from waxfolio.spreadsheets.cells import RowCells
from waxfolio.spreadsheets.layout import build_layout
from waxfolio.spreadsheets.schemas import ImportField, ImportOptions
from waxfolio.spreadsheets.sheet import read_sheet


@pytest.mark.parametrize("text", ["2026-01-05", "2026-01-05T22:00:00-08:00"])
def test_date_keeps_its_day_where_the_utc_day_differs(text):
    sheet = read_sheet(f"Player,Sale date\nMike Trout,{text}".encode())
    layout = build_layout(
        sheet,
        options=ImportOptions(),
        file_name="cards.csv",
        account_currency=Currency.USD,
        imported_at=datetime.now(ZoneInfo("Pacific/Auckland")),
    )

    assert RowCells(sheet.rows[0], layout).get_date(ImportField.SALE_DATE) == date(2026, 1, 5)
