from datetime import date
from decimal import Decimal

import pytest

from waxfolio.pricing.exchange import get_exchange_rates
from waxfolio.pricing.importing.exchange_rates import import_exchange_rates

DAILY = "Date, USD, JPY, GBP, \n05 January 2026, 1.1664, 182.93, 0.8676, \n"
HISTORICAL = (
    "Date,USD,JPY,CYP,GBP,\n2026-01-05,1.1664,182.93,N/A,0.8676,\n"
    "2026-01-02,1.172,183.94,N/A,0.8719,\n"
)
SPREADSHEET = "\ufeffRates\r\n\r\nDATE;USD;GBP\r\n05.01.2026;1,1664;0,8676\r\n"


def import_text(session, tmp_path, text):
    path = tmp_path / "rates.csv"
    path.write_bytes(text.encode())
    return import_exchange_rates(session, paths=[path])


@pytest.mark.parametrize("text", [DAILY, HISTORICAL, SPREADSHEET])
def test_each_form_gives_the_latest_rates(session, tmp_path, text):
    report = import_text(session, tmp_path, text)

    rates = get_exchange_rates(session)
    assert report.rejections == []
    assert rates.as_of == date(2026, 1, 5)
    assert rates.rates == {"EUR": 1, "USD": Decimal("1.1664"), "GBP": Decimal("0.8676")}


def test_bad_row_is_reported_with_its_line_and_the_rest_loads(session, tmp_path):
    report = import_text(session, tmp_path, "Date,USD\n2026-01-05,11664\n2026-01-02,1.1721\n")

    assert report.rejections == ["rates.csv:2: USD '11664' is not between 0.1 and 10"]
    assert get_exchange_rates(session).rates["USD"] == Decimal("1.1721")


def test_unclosed_quote_rejects_only_its_row(session, tmp_path):
    report = import_text(session, tmp_path, 'Date,USD\n2026-01-05,"1.1\n2026-01-02,1.1721\n')

    assert report.rejections == ["rates.csv:2: the quotes are malformed (unexpected end of data)"]
    assert get_exchange_rates(session).rates["USD"] == Decimal("1.1721")


def test_later_file_corrects_a_rate(session, tmp_path):
    import_text(session, tmp_path, DAILY)
    import_text(session, tmp_path, "Date,USD\n2026-01-05,1.2\n")
    assert get_exchange_rates(session).rates["USD"] == Decimal("1.2")
