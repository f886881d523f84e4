"""A real worker process is killed in the middle of a feed import."""

import os

from celery import Celery
from sqlalchemy import func, select, text

from dev.databases import create_temporary_database
from dev.processes import start_worker_process, wait_until
from tests.catalog.checklists import import_checklist
from waxfolio import jobs
from waxfolio.feeds.models import FeedImport
from waxfolio.pricing.importing.sales import BATCH_SIZE
from waxfolio.pricing.models import CardValue, Sale
from waxfolio.settings import Settings

SALE_COUNT = BATCH_SIZE + 10
# While this row is uncommitted, the import of the sale with the same id waits.
INSERT_BLOCKING_SALE = text("""
    INSERT INTO sales (marketplace, listing_id, sold_at, title, price, currency,
                       is_best_offer, is_sample, is_listed)
    VALUES ('', :listing_id, current_date, '', 1, 'USD', false, false, false)
""")
COUNT_BLOCKED_LOCKS = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted"
    " AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def write_sales_feed(feed_directory):
    path = feed_directory / "sales" / "january.csv"
    path.parent.mkdir()
    rows = (f"{index},2025-01-05,2020 Topps Mike Trout #1,40,USD" for index in range(SALE_COUNT))
    path.write_text("\n".join(["sale_id,sold_at,title,price,currency", *rows]))
    os.utime(path, (0, 0))


def count_stored_and_valued_sales(session):
    return session.scalar(select(func.count(Sale.id))), session.scalar(select(CardValue.sale_count))


def test_next_scheduled_run_completes_the_import_of_a_killed_worker(session, tmp_path):
    import_checklist(session, "Baseball,2020,2020 Topps,Base,1,Mike Trout,,")
    write_sales_feed(tmp_path)
    session.execute(INSERT_BLOCKING_SALE, {"listing_id": str(SALE_COUNT - 1)})
    with create_temporary_database() as broker_database_url:
        broker_url = jobs.get_broker_url(Settings(database_url=broker_database_url))
        environment = {"BROKER_URL": broker_url, "FEED_DIRECTORY": str(tmp_path)}
        with Celery(broker=broker_url, set_as_current=False) as scheduler:
            scheduler.send_task(jobs.import_feeds.name)
            with start_worker_process(**environment):
                wait_until(lambda: session.scalar(COUNT_BLOCKED_LOCKS))
            session.rollback()
            assert count_stored_and_valued_sales(session) == (0, None)

            scheduler.send_task(jobs.import_feeds.name)
            with start_worker_process(**environment):
                wait_until(lambda: session.scalar(select(FeedImport.path)))

    assert count_stored_and_valued_sales(session) == (SALE_COUNT, SALE_COUNT)
