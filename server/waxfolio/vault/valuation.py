"""Keeps each item's unit value, and the history behind its change over a period."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from waxfolio.accounts.users import get_user
from waxfolio.catalog.schemas import CardRef
from waxfolio.pricing.schemas import UnitValue, ValuePoint
from waxfolio.pricing.service import get_unit_values
from waxfolio.schemas import Grader
from waxfolio.vault.cards import get_item_cards
from waxfolio.vault.fields import Condition
from waxfolio.vault.models import ItemRecord
from waxfolio.vault.revisions import lock_vault
from waxfolio.vault.schemas import MAX_PAGE_SIZE, PeriodStartAmounts, PriceRefreshResult, Valuation

FREE_PRICE_LIFETIME = timedelta(hours=24)
PRO_PRICE_LIFETIME = timedelta(hours=6)
LONGEST_PERIOD = timedelta(days=365)


def get_price_key(item: ItemRecord) -> tuple[str, Grader | None, float | None]:
    if item.condition == Condition.GRADED and item.grader and item.grade:
        return item.card_ref_id, Grader(item.grader), item.grade
    return item.card_ref_id, None, None


def price_items(
    session: Session, *, user_id: UUID, items: Sequence[ItemRecord], known_cards: dict[str, CardRef]
) -> None:
    """An item of an unlisted card first moves to the listing that an import has linked."""
    if not items:
        return
    now = datetime.now(UTC)
    with session.no_autoflush:  # A changed item is written once, with its new value.
        other_items = [item for item in items if item.card_ref_id not in known_cards]
        cards = known_cards | get_item_cards(session, user_id=user_id, items=other_items)
        for item in items:
            item.card_ref_id = cards[item.card_ref_id].id
        unit_values = get_unit_values(session, [get_price_key(item) for item in items])
    for item, unit_value in zip(items, unit_values, strict=True):
        record_unit_value(item, unit_value, today=now.date())
        item.last_priced_at = now


def record_unit_value(item: ItemRecord, unit_value: UnitValue | None, *, today: date) -> None:
    if unit_value is None:
        item.valuation, item.value_history = None, []
        return
    is_comparable = item.valuation is not None and item.valuation.currency == unit_value.currency
    history = list(item.value_history) if is_comparable else []
    if not history or history[-1].value != unit_value.amount:
        history.append(ValuePoint(date=today, value=unit_value.amount))
    item.value_history = history[find_point_index(history, today - LONGEST_PERIOD) :]

    def get_amount_before(day_count: int) -> Decimal:
        return history[find_point_index(history, today - timedelta(days=day_count))].value

    item.valuation = Valuation(
        **dict(unit_value),
        period_start_amounts=PeriodStartAmounts(
            days30=get_amount_before(30),
            days90=get_amount_before(90),
            days365=get_amount_before(365),
        ),
    )


def find_point_index(history: list[ValuePoint], day: date) -> int:
    """Return the index of the last point at or before `day`, or 0 if all points are later."""
    return max((index for index, point in enumerate(history) if point.date <= day), default=0)


def refresh_prices(
    session: Session, *, user_id: UUID, item_ids: list[UUID] | None
) -> PriceRefreshResult:
    """Reprice `item_ids`, or without them one page of the unsold items whose price is stale."""
    with lock_vault(session, user_id=user_id) as revisions:
        query = select(ItemRecord).where(ItemRecord.user_id == user_id)
        if item_ids is None:
            is_pro = get_user(session, user_id=user_id).is_pro
            lifetime = PRO_PRICE_LIFETIME if is_pro else FREE_PRICE_LIFETIME
            stale_before = datetime.now(UTC) - lifetime
            query = query.where(ItemRecord.last_priced_at < stale_before, ItemRecord.sale.is_(None))
        else:
            query = query.where(ItemRecord.id.in_(item_ids))
        matches = session.scalars(query.limit(MAX_PAGE_SIZE + 1)).all()
        items = matches[:MAX_PAGE_SIZE]
        price_items(session, user_id=user_id, items=items, known_cards={})
        for item in items:
            item.revision = next(revisions)
    return PriceRefreshResult(refreshed_count=len(items), has_more=len(matches) > len(items))
