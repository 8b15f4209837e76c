from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.accounts.permissions import IsAdmin
from laafi.core.errors import ErrorCode
from laafi.core.openapi import describe_errors
from laafi.registry.services.params import update_params
from laafi.rules.serializers import ParamsSerializer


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
