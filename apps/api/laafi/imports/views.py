from pathlib import Path

from django.conf import settings
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.accounts.permissions import IsAdmin
from laafi.core.errors import ErrorCode
from laafi.core.openapi import describe_errors
from laafi.core.uploads import UploadSerializer, read_upload
from laafi.imports.candidates import Candidate
from laafi.imports.readers.files import parse_file
from laafi.imports.reviews import review_candidates
from laafi.imports.serializers import (
    CandidateReviewListSerializer,
    ImportPreviewSerializer,
    ImportResultSerializer,
    ImportSerializer,
)
from laafi.imports.services import import_candidates
from laafi.rules.selectors import get_params

BUNDLED_FILE_PATH = Path(__file__).parent / "data" / "ouagadougou.geojson"
MAX_FILE_BYTES = 5 * settings.MEGABYTE


def _preview_file(content: bytes) -> Response:
    parsed_file = parse_file(content)
    reviews = review_candidates(candidates=parsed_file.candidates, params=get_params())
    preview = {"candidates": reviews, "skipped_row_count": parsed_file.skipped_row_count}
    return Response(ImportPreviewSerializer(preview).data)


def _parse_candidates(request: Request) -> list[Candidate]:
    serializer = ImportSerializer(data=request.data)
    serializer.is_valid(raise_exception=True)
    return [Candidate(**fields) for fields in serializer.validated_data["candidates"]]


@method_decorator(gzip_page, name="dispatch")
class CandidateListView(APIView):
    permission_classes = [IsAdmin]
    parser_classes = [MultiPartParser]

    @extend_schema(operation_id="list_import_candidates", responses=ImportPreviewSerializer)
    def get(self, request: Request) -> Response:
        """The candidates of the bundled map data. Saves nothing."""
        return _preview_file(BUNDLED_FILE_PATH.read_bytes())

    @extend_schema(
        operation_id="parse_import_file",
        request=UploadSerializer,
        responses={
            200: ImportPreviewSerializer,
            **describe_errors(
                ErrorCode.UNREADABLE_FILE,
                ErrorCode.EMPTY_FILE,
                ErrorCode.TOO_MANY_ROWS,
                ErrorCode.MISSING_COLUMNS,
                ErrorCode.AMBIGUOUS_COLUMNS,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """The candidates of a GeoJSON, CSV or XLSX file (5 MB, 5,000 rows). Saves nothing."""
        return _preview_file(read_upload(request, max_bytes=MAX_FILE_BYTES))


@method_decorator(gzip_page, name="dispatch")
class CandidateReviewView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="review_import_candidates",
        request=ImportSerializer,
        responses=CandidateReviewListSerializer,
    )
    def post(self, request: Request) -> Response:
        """Reviews edited candidates, and answers in the same order. Saves nothing."""
        reviews = review_candidates(candidates=_parse_candidates(request), params=get_params())
        return Response(CandidateReviewListSerializer({"reviews": reviews}).data)


class ImportView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="import_candidates",
        request=ImportSerializer,
        responses={
            200: OpenApiResponse(ImportResultSerializer, "Every candidate is a duplicate"),
            201: ImportResultSerializer,
            **describe_errors(ErrorCode.OUTSIDE_CITY, ErrorCode.COORDINATES_SWAPPED),
        },
    )
    def post(self, request: Request) -> Response:
        """Creates the ATMs and their missing banks, all or nothing. Skips duplicates."""
        result = import_candidates(candidates=_parse_candidates(request))
        return Response(ImportResultSerializer(result).data, 201 if result.created_count else 200)
