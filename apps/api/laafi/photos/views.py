from uuid import UUID

from django.conf import settings
from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import SAFE_METHODS, AllowAny, BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.accounts.permissions import CanManageBank
from laafi.atms.selectors import get_atm
from laafi.core.errors import ErrorCode
from laafi.core.openapi import describe_errors
from laafi.core.uploads import UploadSerializer, read_upload
from laafi.photos.selectors import read_photo
from laafi.photos.serializers import PhotoSerializer
from laafi.photos.services import delete_photo, replace_photo

MAX_UPLOAD_BYTES = 10 * settings.MEGABYTE


class AtmPhotoView(APIView):
    parser_classes = [MultiPartParser]

    def perform_authentication(self, request: Request) -> None:
        """Defer authentication to the permission check, so that GET ignores a stale token."""

    def get_permissions(self) -> list[BasePermission]:
        return [AllowAny() if self.request.method in SAFE_METHODS else CanManageBank()]

    @extend_schema(
        operation_id="get_atm_photo",
        auth=[],
        parameters=[OpenApiParameter("v", str, description="The version in `photo_url`.")],
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        """An ATM's photo. The current `v` makes it immutable, and is required once retired."""
        atm = get_atm(atm_id=pk)
        is_current_version = request.get_full_path_info() == atm.photo_url
        content = read_photo(atm=atm, is_current_version=is_current_version)
        response = HttpResponse(content, content_type="image/jpeg")
        if is_current_version:
            response["Cache-Control"] = "public, max-age=31536000, immutable"
        return response

    @extend_schema(
        operation_id="replace_atm_photo",
        request=UploadSerializer,
        responses={
            200: PhotoSerializer,
            **describe_errors(ErrorCode.INVALID_IMAGE, ErrorCode.IMAGE_TOO_LARGE),
        },
    )
    def put(self, request: Request, pk: UUID) -> Response:
        """Sets the photo from a JPEG, PNG or WebP file of at most 10 MB and 50 megapixels."""
        self.check_object_permissions(request, get_atm(atm_id=pk))
        atm = replace_photo(atm_id=pk, content=read_upload(request, max_bytes=MAX_UPLOAD_BYTES))
        return Response(PhotoSerializer(atm).data)

    @extend_schema(operation_id="delete_atm_photo", responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Removes the photo, if there is one."""
        self.check_object_permissions(request, get_atm(atm_id=pk))
        delete_photo(atm_id=pk)
        return Response(status=204)
