from uuid import UUID

from django.http import HttpResponse
from django.utils import timezone
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.accounts.permissions import CanManageBank, IsStaff, get_staff_user
from laafi.atms.models import Atm
from laafi.atms.selectors import get_atm
from laafi.core import headers
from laafi.core.errors import ErrorCode
from laafi.core.openapi import describe_errors
from laafi.operations.atm_summaries import summarize_atms
from laafi.operations.export import render_reports_csv
from laafi.operations.periods import compute_period_start
from laafi.operations.scope import SCOPE_ERRORS, parse_scoped_query
from laafi.operations.serializers import (
    ExportQuerySerializer,
    InterventionSerializer,
    OperatorAtmDetailSerializer,
    OperatorAtmListSerializer,
    ScopeQuerySerializer,
)
from laafi.operations.services import record_intervention
from laafi.reports.serializers import AtmStatusEventSerializer
from laafi.reports.statuses import get_current_status


class InterventionView(APIView):
    permission_classes = [CanManageBank]

    @extend_schema(
        operation_id="create_intervention",
        parameters=[headers.IDEMPOTENCY_KEY_PARAMETER],
        request=InterventionSerializer,
        responses={
            200: OpenApiResponse(AtmStatusEventSerializer, "Replay of an Idempotency-Key"),
            201: AtmStatusEventSerializer,
            **describe_errors(ErrorCode.NOT_FOUND, ErrorCode.ATM_RETIRED, ErrorCode.CONFLICT),
        },
    )
    def post(self, request: Request) -> Response:
        """Marks an ATM as serviced, which returns it to OK."""
        serializer = InterventionSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        atm = get_atm(atm_id=serializer.validated_data["atm_id"])
        self.check_object_permissions(request, atm)
        is_created = record_intervention(
            atm_id=atm.id,
            operator=get_staff_user(request),
            idempotency_key=headers.get_idempotency_key(request),
        )
        status = get_current_status(atm_id=atm.id)
        return Response(AtmStatusEventSerializer(status).data, 201 if is_created else 200)


@method_decorator(gzip_page, name="dispatch")
class OperatorAtmListView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="list_operator_atms",
        parameters=[ScopeQuerySerializer],
        responses={200: OperatorAtmListSerializer, **SCOPE_ERRORS},
    )
    def get(self, request: Request) -> Response:
        """The active ATMs of a bank, with the start of their current state."""
        scope, _ = parse_scoped_query(request, ScopeQuerySerializer)
        now = timezone.now()
        atms = summarize_atms(atms=scope.atms.filter(active=True).order_by("name", "id"), now=now)
        body = {"computed_at": now, "bank": scope.bank, "atms": atms}
        return Response(OperatorAtmListSerializer(body).data)


class OperatorAtmDetailView(APIView):
    permission_classes = [CanManageBank]

    @extend_schema(operation_id="get_operator_atm", responses=OperatorAtmDetailSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        """One ATM of the bank, active or retired."""
        atm = get_atm(atm_id=pk)
        self.check_object_permissions(request, atm)
        [summary] = summarize_atms(atms=Atm.objects.filter(id=pk), now=timezone.now())
        return Response(OperatorAtmDetailSerializer({**summary, "photo_url": atm.photo_url}).data)


@method_decorator(gzip_page, name="dispatch")
class ReportExportView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="export_operator_reports",
        parameters=[ExportQuerySerializer],
        responses={(200, "text/csv"): OpenApiTypes.STR, **SCOPE_ERRORS},
    )
    def get(self, request: Request) -> HttpResponse:
        """A bank's reports of the last `days` calendar days, as CSV."""
        scope, query = parse_scoped_query(request, ExportQuerySerializer)
        if scope.bank is None:
            raise ValidationError({"bank_id": "This parameter is required."}, code="required")
        content = render_reports_csv(
            atms=scope.atms,
            created_since=compute_period_start(day_count=query["days"], now=timezone.now()),
            language=query["language"],
        )
        return HttpResponse(
            content,
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": 'attachment; filename="reports.csv"'},
        )
