"""Currency conversion at the latest stored reference rates."""

from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session

from waxfolio.pricing.models import ExchangeRate
from waxfolio.pricing.schemas import ExchangeRates
from waxfolio.schemas import Currency, round_amount

QUOTED_CURRENCIES = [currency for currency in Currency if currency != Currency.EUR]


def get_exchange_rates(session: Session) -> ExchangeRates:
    latest_rates = [
        rate
        for currency in QUOTED_CURRENCIES
        for rate in session.scalars(
            select(ExchangeRate)
            .where(ExchangeRate.currency == currency)
            .order_by(ExchangeRate.published_on.desc())
            .limit(1)
        )
    ]
    return ExchangeRates(
        as_of=min((rate.published_on for rate in latest_rates), default=None),
        rates={Currency.EUR: Decimal(1)}
        | {rate.currency: rate.units_per_euro for rate in latest_rates},
    )


def convert_amount(
    amount: Decimal, *, source: Currency, target: Currency, rates: ExchangeRates
) -> tuple[Decimal, Currency]:
    """Return `amount` in `target`, or unchanged in `source` when either has no rate."""
    if source == target or source not in rates.rates or target not in rates.rates:
        return amount, source
    return round_amount(amount * rates.rates[target] / rates.rates[source]), target
