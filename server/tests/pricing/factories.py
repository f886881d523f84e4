from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import uuid4

from waxfolio.pricing.conditions import Condition
from waxfolio.pricing.models import ExchangeRate, Sale
from waxfolio.pricing.valuation import update_card_values
from waxfolio.schemas import Currency


def get_date(days_ago):
    return datetime.now(UTC).date() - timedelta(days=days_ago)


def add_sales(
    session,
    card_ref_id,
    prices,
    *,
    grader=None,
    grade=None,
    days_ago=0,
    currency=Currency.USD,
    is_sample=False,
    era="modern",
):
    """Store one sale a day, the last of `prices` on `days_ago`, and commit the new values."""
    session.add_all(
        Sale(
            marketplace="test",
            listing_id=uuid4().hex,
            sold_at=get_date(days_ago + index),
            title="A sold card",
            price=Decimal(str(price)),
            currency=currency,
            is_best_offer=False,
            is_sample=is_sample,
            card_ref_id=card_ref_id,
            is_listed=True,
            era=era,
            condition=Condition(grader, grade),
        )
        for index, price in enumerate(reversed(prices))
    )
    update_card_values(session, [card_ref_id])
    session.commit()


def add_exchange_rates(session, *, days_ago=0, **units_per_euro):
    session.add_all(
        ExchangeRate(currency=currency, published_on=get_date(days_ago), units_per_euro=rate)
        for currency, rate in units_per_euro.items()
    )
    session.commit()
