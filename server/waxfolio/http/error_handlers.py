"""Turns the expected exceptions into an ErrorResponse. RequestLogMiddleware answers the rest."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from waxfolio.errors import STATUS_BY_CODE, ApiError, ErrorCode, ErrorResponse

OUTAGE_RETRY_SECONDS = 5
CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}

logger = structlog.get_logger()


def build_error_response(error: ApiError, *, status: int | None = None) -> JSONResponse:
    retry_seconds = error.retry_after_seconds
    return JSONResponse(
        ErrorResponse(code=error.code, message=error.message).model_dump(),
        status_code=status or STATUS_BY_CODE[error.code],
        headers={"Retry-After": str(retry_seconds)} if retry_seconds else None,
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        if error.code == ErrorCode.MAIL_UNAVAILABLE:
            logger.error("mail_unavailable", reason=error.message)
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        location = ascii(".".join(map(str, first_error["loc"])))
        message = f"{location}: {first_error['msg']}"
        return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return build_error_response(ApiError(code, error.detail), status=error.status_code)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    @app.exception_handler(OSError)
    async def handle_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("dependency_unavailable", exc_info=error)
        return build_error_response(
            ApiError(
                ErrorCode.SERVICE_UNAVAILABLE,
                "The database or the media store is unavailable.",
                retry_after_seconds=OUTAGE_RETRY_SECONDS,
            )
        )
