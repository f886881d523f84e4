"""Compares raw values with targets, and records each crossing once."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from decimal import Decimal
from uuid import uuid4

from sqlalchemy.orm import Session

from waxfolio.catalog.schemas import CardRef
from waxfolio.pricing.service import get_price_summaries
from waxfolio.schemas import Currency
from waxfolio.watchlist.models import WatchRecord
from waxfolio.watchlist.schemas import Crossing, Direction, Target


def get_amounts(
    session: Session, card_ref_ids: list[str], currency: Currency
) -> dict[str, Decimal]:
    """Return the raw values, without those that lack an exchange rate to `currency`."""
    prices = get_price_summaries(session, card_ref_ids, currency)
    return {card_id: price.mid for card_id, price in prices.items() if price.currency == currency}


def is_target_reached(target: Target, amount: Decimal) -> bool:
    is_falling = target.direction == Direction.FALLS
    return amount <= target.amount if is_falling else amount >= target.amount


def record_crossings(
    session: Session, records: Sequence[WatchRecord], cards: Mapping[str, CardRef]
) -> None:
    """A target that was reached is armed again once the value moves back across it."""
    targets = [(record, record.target) for record in records if record.target]
    card_ids = [cards[record.card_ref_id].id for record, _ in targets]
    currencies = {target.currency for _, target in targets}
    amounts = {currency: get_amounts(session, card_ids, currency) for currency in currencies}
    for (record, target), card_id in zip(targets, card_ids, strict=True):
        amount = amounts[target.currency].get(card_id)
        if amount is None:
            continue
        was_reached, record.is_reached = record.is_reached, is_target_reached(target, amount)
        if record.is_reached and not was_reached:
            record.crossing = Crossing(
                id=uuid4(), amount=amount, currency=target.currency, crossed_at=datetime.now(UTC)
            )
