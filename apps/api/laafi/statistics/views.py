from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.accounts.permissions import IsStaff
from laafi.operations.scope import SCOPE_ERRORS, parse_scoped_query
from laafi.operations.serializers import PeriodQuerySerializer
from laafi.statistics.selectors import compute_statistics
from laafi.statistics.serializers import StatisticsSerializer


class StatisticsView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="get_statistics",
        parameters=[PeriodQuerySerializer],
        responses={200: StatisticsSerializer, **SCOPE_ERRORS},
    )
    def get(self, request: Request) -> Response:
        """Availability of the active ATMs over the last `days` calendar days."""
        scope, query = parse_scoped_query(request, PeriodQuerySerializer)
        statistics = compute_statistics(
            atms=scope.atms.filter(active=True), day_count=query["days"], now=timezone.now()
        )
        return Response(StatisticsSerializer({**statistics, "bank": scope.bank}).data)
