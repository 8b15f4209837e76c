from rest_framework import serializers
from rest_framework.request import Request

from laafi.core.errors import ApiError, ErrorCode


class UploadSerializer(serializers.Serializer[object]):
    # An empty file is refused by its reader, with a more specific code than validation_error.
    file = serializers.FileField(allow_empty_file=True)


def read_upload(request: Request, *, max_bytes: int) -> bytes:
    """Return the content of the multipart field `file`."""
    serializer = UploadSerializer(data=request.data)
    serializer.is_valid(raise_exception=True)
    file = serializer.validated_data["file"]
    if file.size > max_bytes:
        raise ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE, f"file has {file.size} bytes; the limit is {max_bytes}"
        )
    return bytes(file.read())
