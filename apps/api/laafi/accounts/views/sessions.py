from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.accounts.authentication import revoke_token
from laafi.accounts.permissions import IsStaff, get_staff_user
from laafi.accounts.serializers import AccountSerializer, LoginSerializer, SessionSerializer
from laafi.accounts.services import sign_in, update_preferences
from laafi.accounts.throttles import LoginAddressThrottle, LoginEmailThrottle
from laafi.accounts.views.base import SequentiallyThrottledView
from laafi.core.errors import ErrorCode
from laafi.core.openapi import describe_errors


class LoginView(SequentiallyThrottledView):
    throttle_classes = [LoginAddressThrottle, LoginEmailThrottle]

    @extend_schema(
        operation_id="sign_in",
        request=LoginSerializer,
        responses={
            200: SessionSerializer,
            **describe_errors(ErrorCode.INVALID_CREDENTIALS, ErrorCode.THROTTLED),
        },
    )
    def post(self, request: Request) -> Response:
        """Exchanges the credentials of an operator or admin for a token."""
        serializer = LoginSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        token = sign_in(**serializer.validated_data)
        LoginEmailThrottle().reset_count(request, self)
        return Response(SessionSerializer(token).data)


class LogoutView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="sign_out", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revokes the account's token."""
        revoke_token(user=get_staff_user(request))
        return Response(status=204)


class AccountView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="get_account", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        """The signed-in account, with its current role and bank."""
        return Response(AccountSerializer(get_staff_user(request)).data)

    @extend_schema(
        operation_id="update_account", request=AccountSerializer, responses=AccountSerializer
    )
    def patch(self, request: Request) -> Response:
        """Sets the language of the account's mail, or turns its outage alerts on or off."""
        serializer = AccountSerializer(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        user = get_staff_user(request)
        update_preferences(user=user, preferences=serializer.validated_data)
        return Response(AccountSerializer(user).data)
