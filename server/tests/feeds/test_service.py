import json
import os
import time

import psycopg
import pytest
from sqlalchemy import delete, select

from tests.catalog.checklists import HEADER as CHECKLIST_HEADER
from waxfolio import jobs
from waxfolio.database import lock_key
from waxfolio.live.events import CHANNEL
from waxfolio.pricing.exchange import get_exchange_rates
from waxfolio.pricing.models import CardValue, ExchangeRate

CATALOG = f"{CHECKLIST_HEADER}\nBaseball,2020,2020 Topps Chrome,Base,1,Mike Trout,,"
SALES = "sale_id,sold_at,title,price,currency\na,2025-01-05,2020 Topps Chrome Mike Trout,40,USD"
RATES = "Date,USD\n2025-01-03,1.25"


@pytest.fixture
def write_feed(session, tmp_path, monkeypatch):
    monkeypatch.setenv("FEED_DIRECTORY", str(tmp_path))

    def write_file(name, text, age_seconds=600):
        path = tmp_path / name
        path.parent.mkdir(exist_ok=True)
        path.write_text(text)
        os.utime(path, (time.time() - age_seconds,) * 2)

    return write_file


def get_dollar_rate(session):
    return get_exchange_rates(session).rates.get("USD")


def test_one_run_imports_catalog_sales_and_rates(session, write_feed):
    write_feed("catalog/chrome.csv", CATALOG)
    write_feed("sales/january.csv", SALES)
    write_feed("exchange-rates/daily.csv", RATES)

    jobs.import_feeds()

    assert (session.scalar(select(CardValue.mid)), get_dollar_rate(session)) == (40, 1.25)


def test_later_catalog_file_assigns_earlier_sales(session, write_feed):
    write_feed("sales/january.csv", SALES)
    jobs.import_feeds()
    write_feed("catalog/chrome.csv", CATALOG)

    jobs.import_feeds()

    assert session.scalar(select(CardValue.mid)) == 40


def test_imported_file_is_not_read_again(session, write_feed):
    write_feed("exchange-rates/daily.csv", RATES)
    jobs.import_feeds()
    session.execute(delete(ExchangeRate))
    session.commit()

    jobs.import_feeds()

    assert get_dollar_rate(session) is None


def test_replaced_file_is_imported(session, write_feed):
    write_feed("exchange-rates/daily.csv", RATES)
    jobs.import_feeds()
    write_feed("exchange-rates/daily.csv", "Date,USD\n2025-01-06,1.50", age_seconds=300)

    jobs.import_feeds()

    assert get_dollar_rate(session) == 1.5


def test_file_that_is_still_being_written_waits(session, write_feed):
    write_feed("exchange-rates/daily.csv", RATES, age_seconds=0)
    jobs.import_feeds()
    assert get_dollar_rate(session) is None


def test_unreadable_file_does_not_block_the_others(session, write_feed):
    write_feed("exchange-rates/a.csv", "<html>Service unavailable</html>")
    write_feed("exchange-rates/b.csv", RATES)
    jobs.import_feeds()
    assert get_dollar_rate(session) == 1.25


def test_broken_link_does_not_block_the_other_files(session, write_feed, tmp_path):
    write_feed("exchange-rates/b.csv", RATES)
    (tmp_path / "exchange-rates/a.csv").symlink_to(tmp_path / "deleted.csv")
    jobs.import_feeds()
    assert get_dollar_rate(session) == 1.25


def test_run_is_skipped_while_another_holds_the_lock(session, write_feed):
    write_feed("exchange-rates/daily.csv", RATES)
    lock_key(session, "feeds")
    jobs.import_feeds()
    assert get_dollar_rate(session) is None


def test_import_notifies_open_apps(database_url, write_feed):
    write_feed("sales/january.csv", SALES)
    with psycopg.connect(database_url.replace("+psycopg", ""), autocommit=True) as listener:
        listener.execute(f"LISTEN {CHANNEL}")
        jobs.import_feeds()
        [notification] = listener.notifies(timeout=10, stop_after=1)
    assert json.loads(notification.payload)["type"] == "prices"
