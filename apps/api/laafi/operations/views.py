from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.accounts.permissions import CanManageBank, get_staff_user
from laafi.atms.selectors import get_atm
from laafi.core import headers
from laafi.core.errors import ErrorCode
from laafi.core.openapi import describe_errors
from laafi.operations.serializers import InterventionSerializer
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
