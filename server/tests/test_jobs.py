from sqlalchemy import select

from tests.pricing.factories import add_exchange_rates, add_sales
from waxfolio import jobs
from waxfolio.pricing.models import CardValue
from waxfolio.schemas import Currency
from waxfolio.settings import Settings


def test_broker_is_the_database_by_default():
    settings = Settings(database_url="postgresql://app:secret@127.0.0.1/waxfolio", broker_url=None)
    assert (
        jobs.get_broker_url(settings) == "sqla+postgresql+psycopg://app:secret@127.0.0.1/waxfolio"
    )


def test_broker_setting_replaces_the_database():
    assert jobs.get_broker_url(Settings(broker_url="redis://127.0.0.1")) == "redis://127.0.0.1"


def test_daily_refresh_includes_a_sale_that_had_no_exchange_rate(session):
    add_sales(session, "card", [40, 40], days_ago=1)
    add_sales(session, "card", [40], currency=Currency.EUR)
    add_exchange_rates(session, USD=1.25)

    jobs.refresh_values()

    assert 40 < session.scalar(select(CardValue.mid)) < 50
