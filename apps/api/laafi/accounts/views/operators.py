from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.accounts.permissions import IsAdmin
from laafi.accounts.selectors import list_operators
from laafi.accounts.serializers import (
    OperatorAccountSerializer,
    OperatorCreationSerializer,
    OperatorUpdateSerializer,
)
from laafi.accounts.services import create_operator, invite_operator, update_operator
from laafi.core.errors import ErrorCode
from laafi.core.openapi import describe_errors


class OperatorListView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="list_operators", responses=OperatorAccountSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Every operator, deactivated ones included, by e-mail address."""
        return Response(OperatorAccountSerializer(list_operators(), many=True).data)

    @extend_schema(
        operation_id="create_operator",
        request=OperatorCreationSerializer,
        responses={201: OperatorAccountSerializer},
    )
    def post(self, request: Request) -> Response:
        """Creates an operator. Without `password`, an invitation is mailed in `language`."""
        serializer = OperatorCreationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        operator = create_operator(**serializer.validated_data)
        return Response(OperatorAccountSerializer(operator).data, status=201)


class OperatorDetailView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="update_operator",
        request=OperatorUpdateSerializer,
        responses=OperatorAccountSerializer,
    )
    def patch(self, request: Request, pk: UUID) -> Response:
        """Reassigns, deactivates or reactivates an operator, from its next request on."""
        operator = get_object_or_404(list_operators(), pk=pk)
        serializer = OperatorUpdateSerializer(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        update_operator(operator=operator, **serializer.validated_data)
        return Response(OperatorAccountSerializer(operator).data)


class OperatorInvitationView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="resend_operator_invitation",
        request=None,
        responses={204: None, **describe_errors(ErrorCode.CONFLICT)},
    )
    def post(self, request: Request, pk: UUID) -> Response:
        """Mails a new invitation to an active operator that has no password yet."""
        invite_operator(operator=get_object_or_404(list_operators(), pk=pk))
        return Response(status=204)
