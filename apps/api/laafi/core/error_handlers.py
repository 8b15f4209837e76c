"""Converts every exception to the Error body."""

import logging
from collections.abc import Iterator, Mapping

from django.core.exceptions import PermissionDenied, RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from laafi.core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

MAX_DETAIL_LENGTH = 500
CODE_BY_EXCEPTION_TYPE: dict[type[Exception], ErrorCode] = {
    exceptions.ParseError: ErrorCode.VALIDATION_ERROR,
    exceptions.AuthenticationFailed: ErrorCode.NOT_AUTHENTICATED,
    exceptions.NotAuthenticated: ErrorCode.NOT_AUTHENTICATED,
    exceptions.PermissionDenied: ErrorCode.PERMISSION_DENIED,
    PermissionDenied: ErrorCode.PERMISSION_DENIED,
    exceptions.NotFound: ErrorCode.NOT_FOUND,
    Http404: ErrorCode.NOT_FOUND,
    exceptions.MethodNotAllowed: ErrorCode.METHOD_NOT_ALLOWED,
    RequestDataTooBig: ErrorCode.PAYLOAD_TOO_LARGE,
    exceptions.UnsupportedMediaType: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
}


def handle_api_exception(exception: Exception, context: Mapping[str, object]) -> Response | None:
    """Return None for an unexpected exception, which Django logs and answers with handler500."""
    error = _convert_exception(exception)
    if error is None:
        return None
    status = error.code.http_status
    headers = {"WWW-Authenticate": "Token"} if status == 401 else None
    return Response(error.body, status=status, headers=headers)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(ApiError(ErrorCode.VALIDATION_ERROR, "The request is malformed"))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(ApiError(ErrorCode.NOT_FOUND, "No route matches the request path"))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _render_error(ApiError(ErrorCode.SERVER_ERROR, "Unexpected server error"))


def _render_error(error: ApiError) -> JsonResponse:
    return JsonResponse(error.body, status=error.code.http_status)


def _convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.ValidationError():
            return _convert_validation_error(exception)
        case exceptions.Throttled():
            remaining_seconds = getattr(exception, "wait", None) or 1
            return ApiError(
                ErrorCode.THROTTLED, str(exception), remaining_seconds=remaining_seconds
            )
        case OperationalError() | InterfaceError():
            logger.error("Database unavailable: %s", exception)
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")
    for exception_type, code in CODE_BY_EXCEPTION_TYPE.items():
        if isinstance(exception, exception_type):
            return ApiError(code, str(exception) or code.label)
    return None


def _convert_validation_error(exception: exceptions.ValidationError) -> ApiError:
    field_errors: dict[str, list[str]] = {}
    messages = []
    for field, error in _flatten_errors(exception.detail, path=()):
        field_errors.setdefault(field, []).append(error.code or "invalid")
        messages.append(f"{field}: {error}")
    detail = " ".join(messages)[:MAX_DETAIL_LENGTH]
    return ApiError(ErrorCode.VALIDATION_ERROR, detail, field_errors=field_errors)


def _flatten_errors(
    detail: object, path: tuple[str, ...]
) -> Iterator[tuple[str, exceptions.ErrorDetail]]:
    """Yield each error with its dotted field path, such as `candidates.3.lat`."""
    if isinstance(detail, exceptions.ErrorDetail):
        yield ".".join(path) or "non_field_errors", detail
    elif isinstance(detail, dict):
        for key, child in detail.items():
            yield from _flatten_errors(child, (*path, str(key)))
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            child_path = path if isinstance(child, str) else (*path, str(index))
            yield from _flatten_errors(child, child_path)
