from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.accounts import throttles
from laafi.accounts.authentication import issue_token
from laafi.accounts.permissions import IsStaff, get_staff_user
from laafi.accounts.serializers import (
    PasswordChangeSerializer,
    PasswordResetSerializer,
    SessionSerializer,
)
from laafi.accounts.services import change_password, enqueue_password_link
from laafi.accounts.views.base import SequentiallyThrottledView
from laafi.core.errors import ErrorCode
from laafi.core.openapi import describe_errors


class PasswordChangeView(APIView):
    permission_classes = [IsStaff]
    throttle_classes = [throttles.PasswordChangeThrottle]

    @extend_schema(
        operation_id="change_password",
        request=PasswordChangeSerializer,
        responses={200: SessionSerializer, **describe_errors(ErrorCode.THROTTLED)},
    )
    def post(self, request: Request) -> Response:
        """Changes the password, revokes the token and returns its replacement."""
        user = get_staff_user(request)
        serializer = PasswordChangeSerializer(data=request.data, context={"user": user})
        serializer.is_valid(raise_exception=True)
        change_password(user=user, password=serializer.validated_data["new_password"])
        return Response(SessionSerializer(issue_token(user=user)).data)


class PasswordResetView(SequentiallyThrottledView):
    throttle_classes = [
        throttles.PasswordResetAddressThrottle,
        throttles.PasswordResetEmailThrottle,
    ]

    @extend_schema(
        operation_id="request_password_reset",
        request=PasswordResetSerializer,
        responses={204: None, **describe_errors(ErrorCode.THROTTLED)},
    )
    def post(self, request: Request) -> Response:
        """Mails a link to choose a password. The response is the same for an unknown address."""
        serializer = PasswordResetSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        enqueue_password_link(email=serializer.validated_data["email"])
        return Response(status=204)
