"""The cards that a user watches. Each function locks the user, so a crossing is recorded once."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from waxfolio.accounts.users import get_user
from waxfolio.accounts.viewer import format_user_key
from waxfolio.catalog.card_refs import get_card_ref, get_card_refs
from waxfolio.catalog.schemas import CardRef
from waxfolio.errors import ApiError, ErrorCode
from waxfolio.pricing.service import get_price_summaries
from waxfolio.schemas import Currency, Money
from waxfolio.watchlist.crossings import get_amounts, is_target_reached, record_crossings
from waxfolio.watchlist.models import WatchRecord
from waxfolio.watchlist.schemas import MAX_WATCHED_COUNT, Direction, Target, WatchedCard, Watchlist


def lock_records(session: Session, *, user_id: UUID) -> Sequence[WatchRecord]:
    """Return the user's records, newest first."""
    get_user(session, user_id=user_id, lock=True)
    query = select(WatchRecord).filter_by(user_id=user_id).order_by(WatchRecord.created_at.desc())
    return session.scalars(query).all()


def check_targets(session: Session, *, user_id: UUID) -> list[tuple[WatchRecord, CardRef]]:
    """Record the user's new crossings, and return the records with their cards."""
    records = lock_records(session, user_id=user_id)
    card_ref_ids = [record.card_ref_id for record in records]
    cards = get_card_refs(session, card_ref_ids=card_ref_ids, owner_key=format_user_key(user_id))
    records = [record for record in records if record.card_ref_id in cards]
    record_crossings(session, records, cards)
    return [(record, cards[record.card_ref_id]) for record in records]


def list_users_with_targets(session: Session) -> Sequence[UUID]:
    query = select(WatchRecord.user_id).where(WatchRecord.target.is_not(None)).distinct()
    return session.scalars(query).all()


def refresh_watchlist(session: Session, *, user_id: UUID, currency: Currency) -> Watchlist:
    pairs = check_targets(session, user_id=user_id)
    prices = get_price_summaries(session, [card.id for _, card in pairs], currency)
    return Watchlist(
        cards=[
            WatchedCard(
                id=record.card_ref_id,
                card=card,
                price=prices.get(card.id),
                target=record.target,
                is_reached=record.is_reached,
                crossing=record.crossing,
            )
            for record, card in pairs
        ]
    )


def watch_card(session: Session, *, user_id: UUID, card_ref_id: str) -> WatchRecord:
    """Return the card's record, which is created unless the user already watches it."""
    records = lock_records(session, user_id=user_id)
    if record := next((record for record in records if record.card_ref_id == card_ref_id), None):
        return record
    get_card_ref(session, card_ref_id=card_ref_id, owner_key=format_user_key(user_id))
    if len(records) >= MAX_WATCHED_COUNT:
        raise ApiError(ErrorCode.WATCHLIST_FULL, f"The limit is {MAX_WATCHED_COUNT} cards.")
    record = WatchRecord(user_id=user_id, card_ref_id=card_ref_id)
    session.add(record)
    return record


def set_target(session: Session, *, user_id: UUID, card_ref_id: str, price: Money | None) -> None:
    """A target above today's value waits for a rise; any other waits for a fall."""
    record = watch_card(session, user_id=user_id, card_ref_id=card_ref_id)
    if price is None:
        record.target, record.is_reached, record.crossing = None, False, None
        return
    if record.target and Money.model_validate(dict(record.target)) == price:
        return
    card = get_card_ref(session, card_ref_id=card_ref_id, owner_key=format_user_key(user_id))
    amount = get_amounts(session, [card.id], price.currency).get(card.id)
    is_rising = amount is not None and price.amount > amount
    record.target = Target(
        **dict(price), direction=Direction.RISES if is_rising else Direction.FALLS
    )
    record.is_reached = amount is not None and is_target_reached(record.target, amount)
    record.crossing = None


def unwatch_card(session: Session, *, user_id: UUID, card_ref_id: str) -> None:
    get_user(session, user_id=user_id, lock=True)
    session.execute(delete(WatchRecord).filter_by(user_id=user_id, card_ref_id=card_ref_id))


def dismiss_crossings(session: Session, *, user_id: UUID, crossing_ids: Collection[UUID]) -> None:
    for record in lock_records(session, user_id=user_id):
        if record.crossing and record.crossing.id in crossing_ids:
            record.crossing = None
