from typing import Annotated

from fastapi import APIRouter, Query

from waxfolio.accounts.viewer import CurrentUser
from waxfolio.database import DatabaseSession
from waxfolio.vault.changes import apply_changes
from waxfolio.vault.pages import get_page
from waxfolio.vault.schemas import (
    MAX_PAGE_SIZE,
    ChangeResult,
    PriceRefresh,
    PriceRefreshResult,
    VaultChanges,
    VaultPage,
)
from waxfolio.vault.snapshots import add_snapshots
from waxfolio.vault.valuation import refresh_prices

router = APIRouter(tags=["vault"])


@router.get("/vault")
def get_vault_page(
    session: DatabaseSession,
    viewer: CurrentUser,
    cursor: Annotated[int, Query(ge=0, lt=2**62)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 1000,
) -> VaultPage:
    return get_page(session, user_id=viewer.user_id, cursor=cursor, limit=limit)


@router.put("/vault")
def put_vault_changes(
    body: VaultChanges, session: DatabaseSession, viewer: CurrentUser
) -> ChangeResult:
    rejected = apply_changes(session, user_id=viewer.user_id, changes=body.changes)
    add_snapshots(session, user_id=viewer.user_id, snapshots=body.snapshots)
    return ChangeResult(rejected=rejected)


@router.post("/vault/refresh-prices")
def refresh_vault_prices(
    body: PriceRefresh, session: DatabaseSession, viewer: CurrentUser
) -> PriceRefreshResult:
    return refresh_prices(session, user_id=viewer.user_id, item_ids=body.item_ids)
