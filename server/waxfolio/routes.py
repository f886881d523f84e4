"""Every route of the API."""

from fastapi import APIRouter, FastAPI

from waxfolio.accounts.router import router as accounts_router
from waxfolio.billing.router import router as billing_router
from waxfolio.catalog.router import router as catalog_router
from waxfolio.errors import ErrorResponse
from waxfolio.http.health import router as health_router
from waxfolio.live.router import router as live_router
from waxfolio.media.router import router as media_router
from waxfolio.pricing.router import router as pricing_router
from waxfolio.quota.router import router as quota_router
from waxfolio.scans.router import router as scans_router
from waxfolio.spreadsheets.router import router as spreadsheets_router
from waxfolio.vault.router import router as vault_router
from waxfolio.watchlist.router import router as watchlist_router

ROUTERS: list[APIRouter] = [
    accounts_router,
    billing_router,
    catalog_router,
    health_router,
    live_router,
    media_router,
    pricing_router,
    quota_router,
    scans_router,
    spreadsheets_router,
    vault_router,
    watchlist_router,
]


def include_routes(app: FastAPI) -> None:
    for router in ROUTERS:
        app.include_router(
            router,
            responses={"default": {"model": ErrorResponse, "description": "Error"}},
            generate_unique_id_function=lambda route: route.name,
        )
