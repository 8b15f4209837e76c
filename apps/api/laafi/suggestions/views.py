from uuid import UUID

from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.accounts.permissions import IsAdmin
from laafi.core import headers
from laafi.core.errors import ErrorCode
from laafi.core.openapi import describe_errors
from laafi.core.throttling import AddressThrottle
from laafi.core.views import PublicAPIView
from laafi.registry.serializers import AdminAtmSerializer, AtmInputSerializer
from laafi.registry.views.atms import POSITION_ERRORS
from laafi.suggestions import services
from laafi.suggestions.selectors import list_pending_suggestions
from laafi.suggestions.serializers import SuggestionInputSerializer, SuggestionQueueSerializer

QUEUE_PAGE_SIZE = 100


class SuggestionThrottle(AddressThrottle):
    """Bounds a client that evades the daily limit by regenerating its device id."""

    scope = "suggestions"
    rate = "120/hour"


class SuggestionView(PublicAPIView):
    throttle_classes = [SuggestionThrottle]

    @extend_schema(
        operation_id="create_suggestion",
        parameters=[headers.DEVICE_ID_PARAMETER, headers.IDEMPOTENCY_KEY_PARAMETER],
        request=SuggestionInputSerializer,
        responses={
            204: None,
            **describe_errors(
                *POSITION_ERRORS,
                ErrorCode.DEVICE_BLOCKED,
                ErrorCode.SUGGESTION_LIMIT,
                ErrorCode.THROTTLED,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Suggests a missing ATM. Only admins can read a suggestion."""
        serializer = SuggestionInputSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        services.submit_suggestion(
            suggestion=services.SuggestionInput(**serializer.validated_data),
            device_id=headers.get_device_id(request),
            idempotency_key=headers.get_idempotency_key(request),
        )
        return Response(status=204)


class SuggestionQueueView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="list_suggestions", responses=SuggestionQueueSerializer)
    def get(self, request: Request) -> Response:
        """The 100 oldest pending suggestions, and the count of all pending ones."""
        pending = list_pending_suggestions().select_related("bank")
        queue = {"pending_count": pending.count(), "suggestions": pending[:QUEUE_PAGE_SIZE]}
        return Response(SuggestionQueueSerializer(queue).data)


class SuggestionAcceptView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="accept_suggestion",
        parameters=[headers.IDEMPOTENCY_KEY_PARAMETER],
        request=AtmInputSerializer,
        responses={
            200: OpenApiResponse(AdminAtmSerializer, "Replay of an Idempotency-Key"),
            201: AdminAtmSerializer,
            **describe_errors(*POSITION_ERRORS, ErrorCode.CONFLICT),
        },
    )
    def post(self, request: Request, pk: UUID) -> Response:
        """Creates the ATM in the body and closes the suggestion, in one transaction."""
        serializer = AtmInputSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        atm, is_created = services.accept_suggestion(
            suggestion_id=pk,
            fields=serializer.validated_data,
            idempotency_key=headers.get_idempotency_key(request),
        )
        return Response(AdminAtmSerializer(atm).data, 201 if is_created else 200)


class SuggestionDismissView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="dismiss_suggestion",
        request=None,
        responses={204: None, **describe_errors(ErrorCode.CONFLICT)},
    )
    def post(self, request: Request, pk: UUID) -> Response:
        """Closes a suggestion without creating an ATM."""
        services.dismiss_suggestion(suggestion_id=pk)
        return Response(status=204)
