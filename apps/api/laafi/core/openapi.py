from typing import Any

from drf_spectacular.utils import OpenApiResponse

from laafi.core.errors import ErrorCode
from laafi.core.serializers import ErrorSerializer

ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}}


def describe_errors(*codes: ErrorCode) -> dict[int, OpenApiResponse]:
    """Build the `responses` entries for the refusals that are specific to one operation."""
    return {
        status: OpenApiResponse(
            ErrorSerializer, ", ".join(code for code in codes if code.http_status == status)
        )
        for status in sorted({code.http_status for code in codes})
    }


def add_generic_error_responses(result: dict[str, Any], **kwargs: object) -> dict[str, Any]:
    """drf-spectacular hook that declares the refusals implied by each operation's signature."""
    for path, operations in result["paths"].items():
        for operation in operations.values():
            responses = operation["responses"]
            for code in _list_generic_codes(path, operation):
                response = responses.setdefault(str(code.http_status), {"content": ERROR_CONTENT})
                codes = {code.value, *response.get("description", "").split(", ")} - {""}
                response["description"] = ", ".join(sorted(codes))
            operation["responses"] = dict(sorted(responses.items()))
    return result


def _list_generic_codes(path: str, operation: dict[str, Any]) -> list[ErrorCode]:
    codes = [ErrorCode.SERVER_ERROR, ErrorCode.SERVICE_UNAVAILABLE]
    if "requestBody" in operation or "parameters" in operation:
        codes.append(ErrorCode.VALIDATION_ERROR)
    if "requestBody" in operation:
        codes += [ErrorCode.PAYLOAD_TOO_LARGE, ErrorCode.UNSUPPORTED_MEDIA_TYPE]
    if any(operation.get("security", [])):
        codes += [ErrorCode.NOT_AUTHENTICATED, ErrorCode.PERMISSION_DENIED]
    if "{" in path:
        codes.append(ErrorCode.NOT_FOUND)
    return codes
