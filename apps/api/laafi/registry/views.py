from uuid import UUID

from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.accounts.permissions import IsAdmin
from laafi.atms.models import Atm
from laafi.banks.serializers import BankSerializer
from laafi.core import headers
from laafi.core.errors import ErrorCode
from laafi.core.openapi import describe_errors
from laafi.registry.selectors import list_banks_with_atm_count
from laafi.registry.serializers import (
    AdminAtmSerializer,
    AdminBankSerializer,
    AtmInputSerializer,
    AtmUpdateSerializer,
    BankInputSerializer,
)
from laafi.registry.services.atms import create_atm, update_atm
from laafi.registry.services.banks import create_bank, update_bank
from laafi.registry.services.params import update_params
from laafi.rules.serializers import ParamsSerializer

POSITION_ERRORS = (ErrorCode.OUTSIDE_CITY, ErrorCode.COORDINATES_SWAPPED)


class BankListView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="list_banks", responses=AdminBankSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Every bank, sorted by name."""
        return Response(AdminBankSerializer(list_banks_with_atm_count(), many=True).data)

    @extend_schema(
        operation_id="create_bank", request=BankInputSerializer, responses={201: BankSerializer}
    )
    def post(self, request: Request) -> Response:
        """Creates a bank. Without `short_name`, one is derived from `name`."""
        serializer = BankInputSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return Response(BankSerializer(create_bank(**serializer.validated_data)).data, 201)


class BankView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="update_bank", request=BankInputSerializer, responses=BankSerializer
    )
    def patch(self, request: Request, pk: UUID) -> Response:
        """Renames a bank. A blank `short_name` is derived from the name."""
        serializer = BankInputSerializer(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        return Response(BankSerializer(update_bank(bank_id=pk, **serializer.validated_data)).data)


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


class AdminParamsView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="update_params",
        request=ParamsSerializer,
        responses={200: ParamsSerializer, **describe_errors(ErrorCode.BOUNDS_EXCLUDE_ATMS)},
    )
    def patch(self, request: Request) -> Response:
        """Changes rule parameters. The new values apply at once to every status."""
        serializer = ParamsSerializer(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        return Response(ParamsSerializer(update_params(changes=serializer.validated_data)).data)
