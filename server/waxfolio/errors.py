"""Errors with stable codes, which the app translates."""

from enum import StrEnum
from http import HTTPStatus

from waxfolio.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    UNAUTHORIZED = "unauthorized"
    PRO_REQUIRED = "pro_required"
    NOT_FOUND = "not_found"
    CONFLICT = "conflict"
    RATE_LIMITED = "rate_limited"
    REQUEST_TOO_LARGE = "request_too_large"
    CODE_INCORRECT = "code_incorrect"
    CODE_EXPIRED = "code_expired"
    MAIL_UNAVAILABLE = "mail_unavailable"
    RECEIPT_REJECTED = "receipt_rejected"
    QUOTA_EXHAUSTED = "quota_exhausted"
    IMAGE_UNREADABLE = "image_unreadable"
    IMAGE_TOO_LARGE = "image_too_large"
    FILE_TOO_LARGE = "file_too_large"
    FILE_NOT_CSV = "file_not_csv"
    FILE_NOT_UTF8 = "file_not_utf8"
    FILE_EMPTY = "file_empty"
    FILE_WITHOUT_HEADER = "file_without_header"
    WATCHLIST_FULL = "watchlist_full"
    SERVER_BUSY = "server_busy"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.PRO_REQUIRED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.CODE_INCORRECT: HTTPStatus.BAD_REQUEST,
    ErrorCode.CODE_EXPIRED: HTTPStatus.BAD_REQUEST,
    ErrorCode.MAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.RECEIPT_REJECTED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.QUOTA_EXHAUSTED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.IMAGE_UNREADABLE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.IMAGE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.FILE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.FILE_NOT_CSV: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.FILE_NOT_UTF8: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.FILE_EMPTY: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.FILE_WITHOUT_HEADER: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.WATCHLIST_FULL: HTTPStatus.CONFLICT,
    ErrorCode.SERVER_BUSY: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, message: str, *, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after_seconds = retry_after_seconds
