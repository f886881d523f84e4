"""One JSON log line for each request, with an id that the response repeats."""

import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from waxfolio.errors import ApiError, ErrorCode
from waxfolio.http.error_handlers import build_error_response

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Logs the route's template, never the path, query, headers or body, which hold user data."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                # Starlette's own handler runs outside this middleware, without the request id.
                logger.exception("request_failed")
                if status is None:
                    error = ApiError(ErrorCode.INTERNAL_ERROR, "The request failed.")
                    await build_error_response(error)(scope, receive, send_with_request_id)
            finally:
                logger.info(
                    "request",
                    method=scope["method"],
                    route=scope["route"].path if "route" in scope else None,
                    status=status,
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
