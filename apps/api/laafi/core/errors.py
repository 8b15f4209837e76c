from typing import TypedDict, Unpack

from django.db import models


class ErrorCode(models.TextChoices):
    VALIDATION_ERROR = "validation_error"
    OUTSIDE_CITY = "outside_city"
    COORDINATES_SWAPPED = "coordinates_swapped"
    BOUNDS_EXCLUDE_ATMS = "bounds_exclude_atms"
    INVALID_IMAGE = "invalid_image"
    IMAGE_TOO_LARGE = "image_too_large"
    UNREADABLE_FILE = "unreadable_file"
    EMPTY_FILE = "empty_file"
    TOO_MANY_ROWS = "too_many_rows"
    MISSING_COLUMNS = "missing_columns"
    AMBIGUOUS_COLUMNS = "ambiguous_columns"
    INVALID_CREDENTIALS = "invalid_credentials"
    NOT_AUTHENTICATED = "not_authenticated"
    PERMISSION_DENIED = "permission_denied"
    DEVICE_BLOCKED = "device_blocked"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    ATM_RETIRED = "atm_retired"
    CONFLICT = "conflict"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    COOLDOWN = "cooldown"
    THROTTLED = "throttled"
    SUGGESTION_LIMIT = "suggestion_limit"
    SERVER_ERROR = "server_error"
    SERVICE_UNAVAILABLE = "service_unavailable"

    @property
    def http_status(self) -> int:
        return HTTP_STATUS_OVERRIDES.get(self, 400)


HTTP_STATUS_OVERRIDES = {
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.NOT_AUTHENTICATED: 401,
    ErrorCode.PERMISSION_DENIED: 403,
    ErrorCode.DEVICE_BLOCKED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.ATM_RETIRED: 409,
    ErrorCode.CONFLICT: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.COOLDOWN: 429,
    ErrorCode.THROTTLED: 429,
    ErrorCode.SUGGESTION_LIMIT: 429,
    ErrorCode.SERVER_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ErrorContext(TypedDict, total=False):
    field_errors: dict[str, list[str]]
    remaining_seconds: int
    atm_count: int
    expected_columns: list[str]
    found_columns: list[str]


class ApiError(Exception):
    """A refusal that is answered with the Error body and the HTTP status of `code`."""

    def __init__(self, code: ErrorCode, detail: str, **context: Unpack[ErrorContext]) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.context = context

    @property
    def body(self) -> dict[str, object]:
        return {"code": self.code.value, "detail": self.detail, **self.context}
