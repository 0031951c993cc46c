from datetime import datetime
from enum import StrEnum


class ErrorCode(StrEnum):
    """The stable `code` of an error response. The app chooses its message from it."""

    INVALID_REQUEST = "invalid_request"
    MALFORMED_JSON = "malformed_json"
    INVALID_CODE = "invalid_code"
    CODE_EXPIRED = "code_expired"
    INVALID_RECEIPT = "invalid_receipt"
    NOT_AUTHENTICATED = "not_authenticated"
    AGE_DECLARATION_REQUIRED = "age_declaration_required"
    PREMIUM_REQUIRED = "premium_required"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    BODY_TOO_LARGE = "body_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    RATE_LIMITED = "rate_limited"
    QUOTA_EXHAUSTED = "quota_exhausted"
    DAILY_LIMIT_REACHED = "daily_limit_reached"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


ERROR_CODES = [code.value for code in ErrorCode]

STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: 400,
    ErrorCode.MALFORMED_JSON: 400,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.INVALID_RECEIPT: 400,
    ErrorCode.NOT_AUTHENTICATED: 401,
    ErrorCode.AGE_DECLARATION_REQUIRED: 403,
    ErrorCode.PREMIUM_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.QUOTA_EXHAUSTED: 429,
    ErrorCode.DAILY_LIMIT_REACHED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ApiError(Exception):
    """An expected failure, which `handle_api_exception` renders as an error response."""

    def __init__(self, code: ErrorCode, message: str, *, reset_at: datetime | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.reset_at = reset_at
