import asyncio
from collections.abc import Callable
from contextvars import copy_context
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Request, UploadFile
from fastapi.concurrency import run_in_threadpool

from waxfolio.accounts.viewer import CurrentViewer, Viewer
from waxfolio.database import AppSessionFactory, DatabaseSession
from waxfolio.http.dependencies import AppSettings, ClientAddress
from waxfolio.scans import records, service
from waxfolio.scans.scheduler import ScanScheduler
from waxfolio.scans.schemas import CandidatePick, Scan
from waxfolio.scans.uploads import UploadHandler
from waxfolio.schemas import SafeText
from waxfolio.services import AppServices

router = APIRouter(tags=["scans"])


async def create_upload_handler(
    request: Request,
    session_factory: AppSessionFactory,
    services: AppServices,
    settings: AppSettings,
    viewer: CurrentViewer,
    client_address: ClientAddress,
) -> UploadHandler:
    return UploadHandler(
        session_factory=session_factory,
        reader=request.app.state.card_reader,
        photo_executor=request.app.state.photo_executor,
        media_store=services.media_store,
        settings=settings,
        viewer=viewer,
        client_address=client_address,
    )


Uploads = Annotated[UploadHandler, Depends(create_upload_handler)]


async def process_upload(
    request: Request,
    viewer: Viewer,
    *,
    admit: Callable[[], Scan | None],
    recognize: Callable[[], Scan],
) -> Scan:
    """Return the stored scan that `admit` finds, or run `recognize` on a scan worker."""
    scheduler: ScanScheduler = request.app.state.scan_scheduler
    scheduler.require_capacity(is_pro=viewer.is_pro)  # Refuse without a database query.
    if stored_scan := await run_in_threadpool(admit):
        return stored_scan
    async with scheduler.acquire_worker(is_pro=viewer.is_pro):
        return await asyncio.get_running_loop().run_in_executor(
            request.app.state.scan_executor, copy_context().run, recognize
        )


@router.post("/scans")
async def create_scan(
    request: Request,
    uploads: Uploads,
    scan_id: Annotated[UUID, Form(alias="id")],
    front: UploadFile,
    back: UploadFile | None = None,
    release_id: Annotated[SafeText | None, Form(alias="releaseId", max_length=200)] = None,
) -> Scan:
    files = [front.file, back.file] if back else [front.file]
    return await process_upload(
        request,
        uploads.viewer,
        admit=lambda: uploads.admit_scan(scan_id),
        recognize=lambda: uploads.create_scan(scan_id, files, release_id),
    )


@router.post("/scans/{scan_id}/back")
async def add_scan_back(
    request: Request, uploads: Uploads, scan_id: UUID, back: UploadFile
) -> Scan:
    return await process_upload(
        request,
        uploads.viewer,
        admit=lambda: uploads.admit_back(scan_id),
        recognize=lambda: uploads.add_back(scan_id, back.file),
    )


@router.get("/scans/{scan_id}")
def get_scan(scan_id: UUID, session: DatabaseSession, viewer: CurrentViewer) -> Scan:
    record = records.get_scan(session, scan_id=scan_id, owner_key=viewer.owner_key)
    return service.build_scan(session, record=record, viewer=viewer)


@router.put("/scans/{scan_id}/card")
def pick_scan_candidate(
    scan_id: UUID, body: CandidatePick, session: DatabaseSession, viewer: CurrentViewer
) -> Scan:
    return service.pick_candidate(
        session, scan_id=scan_id, card_ref_id=body.card_ref_id, viewer=viewer
    )
