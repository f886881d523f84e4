from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path, UploadFile
from pydantic import ValidationError

from waxfolio.accounts.viewer import CurrentUser
from waxfolio.database import DatabaseSession
from waxfolio.errors import ApiError, ErrorCode
from waxfolio.spreadsheets import batches, export, preview
from waxfolio.spreadsheets.schemas import (
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    ImportOptions,
    ImportPreview,
    VaultExport,
)

router = APIRouter(tags=["spreadsheets"])


@router.post("/imports")
def preview_import(
    session: DatabaseSession,
    viewer: CurrentUser,
    file: UploadFile,
    options: Annotated[str, Form(description="ImportOptions as JSON.")] = "{}",
) -> ImportPreview:
    """Read a CSV file. The Vault changes only once the preview's batches are applied."""
    try:
        parsed_options = ImportOptions.model_validate_json(options)
    except ValidationError as error:
        message = f"options is invalid: {error.errors()[0]['msg']}"
        raise ApiError(ErrorCode.INVALID_REQUEST, message) from error
    return preview.preview_import(
        session,
        viewer=viewer,
        content=file.file.read(MAX_FILE_BYTES + 1),
        file_name=file.filename or "",
        options=parsed_options,
    )


@router.put("/imports/{import_id}/batches/{batch_index}", status_code=204)
def apply_import_batch(
    session: DatabaseSession,
    viewer: CurrentUser,
    import_id: UUID,
    batch_index: Annotated[int, Path(ge=0, lt=MAX_ROW_COUNT)],
) -> None:
    batches.apply_batch(
        session, user_id=viewer.user_id, import_id=import_id, batch_index=batch_index
    )


@router.get("/export")
def export_vault(session: DatabaseSession, viewer: CurrentUser) -> VaultExport:
    return export.export_vault(session, user_id=viewer.user_id, today=viewer.local_date)
