from dataclasses import asdict
from uuid import UUID

from django.conf import settings
from django.http import HttpResponse, HttpResponseBase
from django.utils.cache import get_conditional_response
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from laafi.core import headers
from laafi.core.errors import ErrorCode
from laafi.core.openapi import describe_errors
from laafi.core.throttling import AddressThrottle
from laafi.core.views import PublicAPIView
from laafi.reports.atm_detail import get_atm_detail
from laafi.reports.atm_list import atm_list_cache
from laafi.reports.serializers import (
    AtmDetailSerializer,
    AtmListSerializer,
    ReportResultSerializer,
    ReportSerializer,
)
from laafi.reports.services import ReportInput, submit_report
from laafi.reports.statuses import get_current_status


class AtmListView(PublicAPIView):
    @extend_schema(
        operation_id="list_atms",
        responses={200: AtmListSerializer, 304: OpenApiResponse(description="ETag matches")},
    )
    def get(self, request: Request) -> HttpResponseBase:
        """Every active ATM with its status. Supports gzip and If-None-Match."""
        rendered = atm_list_cache.get()
        response = HttpResponse(
            content_type="application/json",
            headers={"ETag": rendered.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"},
        )
        if "gzip" in request.META.get("HTTP_ACCEPT_ENCODING", ""):
            response.content = rendered.gzipped_body
            response["Content-Encoding"] = "gzip"
        else:
            response.content = rendered.body
        response["Content-Length"] = len(response.content)
        return get_conditional_response(request, etag=rendered.etag, response=response) or response


class AtmDetailView(PublicAPIView):
    @extend_schema(
        operation_id="get_atm",
        parameters=[headers.OPTIONAL_DEVICE_ID_PARAMETER],
        responses=AtmDetailSerializer,
    )
    def get(self, request: Request, pk: UUID) -> Response:
        """One active ATM with its recent comments, fault reasons and 24-hour timeline."""
        device_id = headers.get_optional_device_id(request)
        detail = get_atm_detail(atm_id=pk, viewer_device_id=device_id)
        serializer = AtmDetailSerializer(detail, context={"viewer_device_id": device_id})
        return Response(serializer.data)


class ReportThrottle(AddressThrottle):
    scope = "reports"

    def get_rate(self) -> str:
        return settings.REPORT_THROTTLE_RATE


class ReportView(PublicAPIView):
    throttle_classes = [ReportThrottle]

    @extend_schema(
        operation_id="create_report",
        parameters=[headers.DEVICE_ID_PARAMETER, headers.IDEMPOTENCY_KEY_PARAMETER],
        request=ReportSerializer,
        responses={
            200: OpenApiResponse(ReportResultSerializer, "Replay of an Idempotency-Key"),
            201: ReportResultSerializer,
            **describe_errors(
                ErrorCode.DEVICE_BLOCKED,
                ErrorCode.NOT_FOUND,
                ErrorCode.ATM_RETIRED,
                ErrorCode.CONFLICT,
                ErrorCode.COOLDOWN,
                ErrorCode.THROTTLED,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Files a fault or working report and returns the ATM's new status."""
        serializer = ReportSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        report = ReportInput(**serializer.validated_data)
        outcome = submit_report(
            report=report,
            device_id=headers.get_device_id(request),
            idempotency_key=headers.get_idempotency_key(request),
        )
        status = get_current_status(atm_id=report.atm_id)
        result = {**asdict(status), "cooldown_seconds": outcome.cooldown_seconds}
        return Response(ReportResultSerializer(result).data, 200 if outcome.is_replay else 201)
