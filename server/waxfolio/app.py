"""Assembles the API from settings and the services that an entry point hands in."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.exc import OperationalError

from waxfolio.catalog.index import get_catalog_index
from waxfolio.database import MAX_REQUEST_SESSION_COUNT, get_session_factory
from waxfolio.http.body_limit import BodyLimitMiddleware
from waxfolio.http.error_handlers import register_error_handlers
from waxfolio.http.request_log import RequestLogMiddleware
from waxfolio.interpreter import tune_interpreter
from waxfolio.live.hub import EventHub
from waxfolio.recognition.reader import CardReader
from waxfolio.routes import include_routes
from waxfolio.scans.scheduler import ScanScheduler
from waxfolio.scans.threads import create_scan_executor
from waxfolio.services import Services
from waxfolio.settings import ApiSettings


def preload_catalog_index(database_url: str) -> None:
    """Spare the first request the load. If the database is down, that request loads the index."""
    with suppress(OperationalError), get_session_factory(database_url)() as session:
        get_catalog_index(session)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: ApiSettings = app.state.settings
    preload_catalog_index(settings.database_url)
    app.state.session_semaphore = asyncio.Semaphore(MAX_REQUEST_SESSION_COUNT)
    app.state.card_reader = CardReader(settings.scan_worker_count)
    app.state.scan_scheduler = ScanScheduler(
        worker_count=settings.scan_worker_count, queue_length=settings.scan_queue_length
    )
    app.state.event_hub = event_hub = EventHub()
    tune_interpreter()
    relay_task = asyncio.create_task(event_hub.relay_notifications(settings.database_url))
    with (
        create_scan_executor(worker_count=settings.scan_worker_count) as app.state.photo_executor,
        create_scan_executor(worker_count=settings.scan_worker_count) as app.state.scan_executor,
    ):
        yield
    relay_task.cancel()


def create_routed_app() -> FastAPI:
    # The interactive documentation pages would load their scripts from a third party's host.
    app = FastAPI(
        title="Waxfolio",
        version=version("waxfolio"),
        lifespan=run_lifespan,
        docs_url=None,
        redoc_url=None,
    )
    include_routes(app)
    return app


def create_app(settings: ApiSettings, services: Services) -> FastAPI:
    app = create_routed_app()
    app.state.settings = settings
    app.state.services = services
    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


def build_openapi_document() -> dict[str, Any]:
    return create_routed_app().openapi()
