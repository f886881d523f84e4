from fastapi import APIRouter

from waxfolio.accounts.viewer import CurrentUser
from waxfolio.database import DatabaseSession
from waxfolio.schemas import Currency, SafeText
from waxfolio.watchlist import service
from waxfolio.watchlist.schemas import SeenCrossings, TargetChange, Watchlist

router = APIRouter(tags=["watchlist"])


@router.post("/watchlist/refresh")
def refresh_watchlist(
    session: DatabaseSession, viewer: CurrentUser, currency: Currency = Currency.USD
) -> Watchlist:
    """Compare each target with the card's current value, and return the list."""
    return service.refresh_watchlist(session, user_id=viewer.user_id, currency=currency)


@router.post("/watchlist/seen", status_code=204)
def dismiss_crossings(session: DatabaseSession, viewer: CurrentUser, body: SeenCrossings) -> None:
    service.dismiss_crossings(session, user_id=viewer.user_id, crossing_ids=body.crossing_ids)


@router.put("/watchlist/cards/{card_ref_id}", status_code=204)
def watch_card(session: DatabaseSession, viewer: CurrentUser, card_ref_id: SafeText) -> None:
    service.watch_card(session, user_id=viewer.user_id, card_ref_id=card_ref_id)


@router.put("/watchlist/cards/{card_ref_id}/target", status_code=204)
def set_target(
    session: DatabaseSession, viewer: CurrentUser, card_ref_id: SafeText, body: TargetChange
) -> None:
    service.set_target(session, user_id=viewer.user_id, card_ref_id=card_ref_id, price=body.target)


@router.delete("/watchlist/cards/{card_ref_id}", status_code=204)
def unwatch_card(session: DatabaseSession, viewer: CurrentUser, card_ref_id: SafeText) -> None:
    service.unwatch_card(session, user_id=viewer.user_id, card_ref_id=card_ref_id)
