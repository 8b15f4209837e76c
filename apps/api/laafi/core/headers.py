from uuid import UUID

from drf_spectacular.utils import OpenApiParameter
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request

DEVICE_ID_HEADER = "X-Device-Id"
IDEMPOTENCY_KEY_HEADER = "Idempotency-Key"

DEVICE_ID_PARAMETER = OpenApiParameter(DEVICE_ID_HEADER, UUID, "header", required=True)
OPTIONAL_DEVICE_ID_PARAMETER = OpenApiParameter(DEVICE_ID_HEADER, UUID, "header")
IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(IDEMPOTENCY_KEY_HEADER, UUID, "header")


def get_device_id(request: Request) -> UUID:
    device_id = get_optional_device_id(request)
    if device_id is None:
        raise ValidationError({DEVICE_ID_HEADER: "This header is required."}, code="required")
    return device_id


def get_optional_device_id(request: Request) -> UUID | None:
    return _parse_uuid_header(request, DEVICE_ID_HEADER)


def get_idempotency_key(request: Request) -> UUID | None:
    return _parse_uuid_header(request, IDEMPOTENCY_KEY_HEADER)


def _parse_uuid_header(request: Request, name: str) -> UUID | None:
    value = request.headers.get(name)
    if value is None:
        return None
    try:
        return UUID(value)
    except ValueError:
        raise ValidationError({name: "This header must be a UUID."}, code="invalid") from None
