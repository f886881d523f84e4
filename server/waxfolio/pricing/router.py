from typing import Annotated

from fastapi import APIRouter, Depends, Path
from sqlalchemy.orm import Session

from waxfolio.accounts.viewer import CurrentViewer, Viewer
from waxfolio.catalog.card_refs import get_card_ref
from waxfolio.catalog.schemas import CardRef
from waxfolio.database import DatabaseSession
from waxfolio.errors import ApiError, ErrorCode
from waxfolio.pricing import exchange, history, quotes
from waxfolio.pricing.conditions import RAW, Condition
from waxfolio.pricing.schemas import ExchangeRates, PriceQuote, SalesHistory
from waxfolio.schemas import Currency, Grade, Grader, SafeText
from waxfolio.vault.access import can_view_graded_value

router = APIRouter(tags=["pricing"])


def get_visible_card(
    session: DatabaseSession, viewer: CurrentViewer, id: Annotated[SafeText, Path()]
) -> CardRef:
    """The card's id is what sales are keyed by: that of the listing, once an import links one."""
    return get_card_ref(session, card_ref_id=id, owner_key=viewer.owner_key)


def get_requested_condition(grader: Grader | None = None, grade: Grade | None = None) -> Condition:
    if (grader is None) != (grade is None):
        raise ApiError(ErrorCode.INVALID_REQUEST, "grader and grade must be given together.")
    return Condition(grader, grade)


VisibleCard = Annotated[CardRef, Depends(get_visible_card)]
RequestedCondition = Annotated[Condition, Depends(get_requested_condition)]


def can_view_condition(
    session: Session, *, viewer: Viewer, card: CardRef, condition: Condition
) -> bool:
    grader, grade = condition
    if grader is None or grade is None:
        return True
    return can_view_graded_value(session, viewer=viewer, card=card, grader=grader, grade=grade)


@router.get("/cards/{id}/price")
def get_price_quote(
    session: DatabaseSession,
    viewer: CurrentViewer,
    card: VisibleCard,
    condition: RequestedCondition,
    currency: Currency = Currency.USD,
) -> PriceQuote:
    has_visible_slab = condition != RAW and can_view_condition(
        session, viewer=viewer, card=card, condition=condition
    )
    return quotes.get_price_quote(
        session,
        card_ref_id=card.id,
        currency=currency,
        include_graded=viewer.is_pro,
        slab=condition if has_visible_slab else None,
    )


@router.get("/cards/{id}/sales")
def get_sales_history(
    session: DatabaseSession,
    viewer: CurrentViewer,
    card: VisibleCard,
    condition: RequestedCondition,
    currency: Currency = Currency.USD,
) -> SalesHistory:
    if not can_view_condition(session, viewer=viewer, card=card, condition=condition):
        raise ApiError(ErrorCode.PRO_REQUIRED, "Sales in this grader and grade require Pro.")
    return history.get_sales_history(
        session, card_ref_id=card.id, condition=condition, currency=currency
    )


@router.get("/exchange-rates")
def get_exchange_rates(session: DatabaseSession) -> ExchangeRates:
    return exchange.get_exchange_rates(session)
