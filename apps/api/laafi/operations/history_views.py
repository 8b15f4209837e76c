from typing import TypeVar

from django.db.models import QuerySet
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView

from laafi.accounts.permissions import CanManageBank
from laafi.atms.models import Atm
from laafi.atms.selectors import get_atm
from laafi.core.pagination import NewestFirstPagination
from laafi.operations.history import list_interventions, list_reports
from laafi.operations.scope import SCOPE_ERRORS, parse_scoped_query
from laafi.operations.serializers import (
    HistoryQuerySerializer,
    InterventionSerializer,
    OperatorReportSerializer,
)
from laafi.reports.models import Intervention, Report

Entry = TypeVar("Entry", Report, Intervention)


@method_decorator(gzip_page, name="dispatch")
class HistoryView(ListAPIView[Entry]):
    permission_classes = [CanManageBank]
    pagination_class = NewestFirstPagination

    def get_requested_atms(self) -> QuerySet[Atm]:
        scope, query = parse_scoped_query(self.request, HistoryQuerySerializer)
        if "atm_id" not in query:
            return scope.atms
        self.check_object_permissions(self.request, get_atm(atm_id=query["atm_id"]))
        return scope.atms.filter(id=query["atm_id"])


@extend_schema_view(
    get=extend_schema(
        operation_id="list_operator_reports",
        parameters=[HistoryQuerySerializer],
        responses={200: OperatorReportSerializer(many=True), **SCOPE_ERRORS},
    )
)
class ReportHistoryView(HistoryView[Report]):
    """The reports on a bank's ATMs, or on one of them, newest first."""

    serializer_class = OperatorReportSerializer

    def get_queryset(self) -> QuerySet[Report]:
        return list_reports(atms=self.get_requested_atms()).select_related("atm")


@extend_schema_view(
    get=extend_schema(
        operation_id="list_operator_interventions",
        parameters=[HistoryQuerySerializer],
        responses={200: InterventionSerializer(many=True), **SCOPE_ERRORS},
    )
)
class InterventionHistoryView(HistoryView[Intervention]):
    """The interventions on a bank's ATMs, or on one of them, newest first."""

    serializer_class = InterventionSerializer

    def get_queryset(self) -> QuerySet[Intervention]:
        return list_interventions(atms=self.get_requested_atms())
