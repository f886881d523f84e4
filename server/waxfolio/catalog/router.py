from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from waxfolio.accounts.users import prevent_account_deletion
from waxfolio.accounts.viewer import CurrentViewer
from waxfolio.catalog import card_refs, service
from waxfolio.catalog.schemas import (
    CardDetails,
    CardRef,
    CardResults,
    PricedCard,
    ReleaseResults,
)
from waxfolio.catalog.search import cards, releases
from waxfolio.database import DatabaseSession
from waxfolio.pricing.service import get_price_summaries
from waxfolio.schemas import Currency, SafeText, Sport

router = APIRouter(tags=["catalog"])

QueryText = Annotated[SafeText, Query(max_length=200)]


def attach_prices(session: Session, results: list[CardRef], currency: Currency) -> CardResults:
    card_ref_ids = [card.id for card in results]
    prices = get_price_summaries(session, card_ref_ids=card_ref_ids, currency=currency)
    return CardResults(
        results=[PricedCard(card=card, price=prices.get(card.id)) for card in results]
    )


@router.get("/cards/search")
def search_cards(
    session: DatabaseSession,
    viewer: CurrentViewer,
    q: QueryText = "",
    sport: Sport | None = None,
    year: Annotated[int | None, Query(ge=0, le=9999)] = None,
    currency: Currency = Currency.USD,
) -> CardResults:
    results = cards.search_cards(
        session, text=q, sport=sport, year=year, owner_key=viewer.owner_key
    )
    return attach_prices(session, results, currency)


@router.post("/cards/resolve")
def resolve_card(
    session: DatabaseSession,
    viewer: CurrentViewer,
    details: CardDetails,
    edited_card_ref_id: Annotated[
        SafeText | None, Query(alias="editedCardId", description="The card that filled the form.")
    ] = None,
) -> CardRef:
    prevent_account_deletion(session, user_id=viewer.user_id)
    return service.correct_card_details(
        session, details=details, owner_key=viewer.owner_key, edited_card_ref_id=edited_card_ref_id
    )


@router.get("/cards/{card_ref_id}")
def get_card(session: DatabaseSession, viewer: CurrentViewer, card_ref_id: SafeText) -> CardRef:
    return card_refs.get_card_ref(session, card_ref_id=card_ref_id, owner_key=viewer.owner_key)


@router.get("/cards/{card_ref_id}/parallels")
def list_parallels(
    session: DatabaseSession,
    viewer: CurrentViewer,
    card_ref_id: SafeText,
    currency: Currency = Currency.USD,
) -> CardResults:
    """List the base card, then its parallels and variations from common to rare."""
    results = card_refs.list_card_versions(
        session, card_ref_id=card_ref_id, owner_key=viewer.owner_key
    )
    return attach_prices(session, results, currency)


@router.get("/releases")
def search_releases(session: DatabaseSession, q: QueryText = "") -> ReleaseResults:
    return ReleaseResults(results=releases.search_releases(session, text=q))
