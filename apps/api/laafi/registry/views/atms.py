from uuid import UUID

from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.accounts.permissions import IsAdmin
from laafi.atms.models import Atm
from laafi.core import headers
from laafi.core.errors import ErrorCode
from laafi.core.openapi import describe_errors
from laafi.registry.serializers import (
    AdminAtmSerializer,
    AtmInputSerializer,
    AtmUpdateSerializer,
)
from laafi.registry.services.atms import create_atm, update_atm

POSITION_ERRORS = (ErrorCode.OUTSIDE_CITY, ErrorCode.COORDINATES_SWAPPED)


@method_decorator(gzip_page, name="dispatch")
class AdminAtmListView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="list_admin_atms", responses=AdminAtmSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Every ATM, active or retired."""
        return Response(AdminAtmSerializer(Atm.objects.order_by("name", "id"), many=True).data)

    @extend_schema(
        operation_id="create_atm",
        parameters=[headers.IDEMPOTENCY_KEY_PARAMETER],
        request=AtmInputSerializer,
        responses={
            200: OpenApiResponse(AdminAtmSerializer, "Replay of an Idempotency-Key"),
            201: AdminAtmSerializer,
            **describe_errors(*POSITION_ERRORS),
        },
    )
    def post(self, request: Request) -> Response:
        """Creates an ATM. The Idempotency-Key becomes its id, and a replay updates it."""
        serializer = AtmInputSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        atm, is_created = create_atm(
            fields=serializer.validated_data, idempotency_key=headers.get_idempotency_key(request)
        )
        return Response(AdminAtmSerializer(atm).data, 201 if is_created else 200)


class AdminAtmView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="update_atm",
        request=AtmUpdateSerializer,
        responses={200: AdminAtmSerializer, **describe_errors(*POSITION_ERRORS)},
    )
    def patch(self, request: Request, pk: UUID) -> Response:
        """Edits an ATM. `active: false` retires it, and `active: true` restores it."""
        serializer = AtmUpdateSerializer(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        atm = update_atm(atm_id=pk, fields=serializer.validated_data)
        return Response(AdminAtmSerializer(atm).data)
