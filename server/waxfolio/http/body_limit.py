"""Refuses an oversized request body before it is read."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from waxfolio.errors import ApiError, ErrorCode
from waxfolio.http.error_handlers import build_error_response

MAX_UPLOAD_BYTES = 31 * 1024 * 1024  # Two 15 MB photos and their form fields.
MAX_JSON_BYTES = 8 * 1024 * 1024


class BodyLimitMiddleware:
    """Starlette's limiter covers chunked bodies; its answer to Content-Length has no error code."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = Headers(raw=scope.get("headers", []))
        is_upload = headers.get("content-type", "").startswith("multipart/form-data")
        max_bytes = MAX_UPLOAD_BYTES if is_upload else MAX_JSON_BYTES
        if int(headers.get("content-length", 0)) > max_bytes:
            error = ApiError(ErrorCode.REQUEST_TOO_LARGE, f"The body exceeds {max_bytes} bytes.")
            await build_error_response(error)(scope, receive, send)
        else:
            await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
