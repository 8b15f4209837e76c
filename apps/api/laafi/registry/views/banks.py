from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.accounts.permissions import IsAdmin
from laafi.banks.serializers import BankSerializer
from laafi.registry.selectors import list_banks_with_atm_count
from laafi.registry.serializers import (
    AdminBankSerializer,
    BankInputSerializer,
)
from laafi.registry.services.banks import create_bank, update_bank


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
