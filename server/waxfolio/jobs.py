"""The Celery application. Run `celery -A waxfolio.jobs worker` and `... beat` as two processes."""

from datetime import timedelta

from celery import Celery
from celery.schedules import crontab
from celery.signals import worker_init
from sqlalchemy import make_url

from waxfolio import maintenance
from waxfolio.database import open_session
from waxfolio.feeds.service import import_new_feed_files
from waxfolio.logs import configure_logging
from waxfolio.pricing.valuation import refresh_card_values
from waxfolio.scans.design_indexing import index_saved_scans
from waxfolio.settings import Settings
from waxfolio.watchlist.jobs import check_all_targets

FEED_INTERVAL = timedelta(minutes=5)


def get_broker_url(settings: Settings) -> str:
    """Return BROKER_URL, or the database, so that development needs no second service."""
    if settings.broker_url:
        return settings.broker_url
    url = make_url(settings.database_url).set(drivername="sqla+postgresql+psycopg")
    return url.render_as_string(hide_password=False)


app = Celery("waxfolio", broker=get_broker_url(Settings()))
# The redirection would put a text prefix before each JSON log line.
app.conf.worker_redirect_stdouts = False


@worker_init.connect
def configure_worker_logging(**_signal_arguments: object) -> None:
    configure_logging()


@app.task
def import_feeds() -> None:
    import_new_feed_files(Settings().feed_directory)


@app.task
def refresh_values() -> None:
    with open_session() as session:
        refresh_card_values(session)


@app.task
def check_watchlists() -> None:
    check_all_targets()


@app.task
def index_designs() -> None:
    index_saved_scans()


@app.task
def run_maintenance() -> None:
    maintenance.run_maintenance()


app.conf.beat_schedule = {
    "import-feeds": {
        "task": import_feeds.name,
        "schedule": FEED_INTERVAL,
        # Runs that queue up behind a long import would find nothing to do.
        "options": {"expires": FEED_INTERVAL.total_seconds()},
    },
    "check-watchlists": {"task": check_watchlists.name, "schedule": crontab(minute="*/15")},
    "index-designs": {"task": index_designs.name, "schedule": crontab(minute=30)},
    "refresh-values": {"task": refresh_values.name, "schedule": crontab(hour=3, minute=0)},
    "run-maintenance": {"task": run_maintenance.name, "schedule": crontab(hour=4, minute=0)},
}
