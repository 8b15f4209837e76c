from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from laafi.core.views import PublicAPIView
from laafi.rules.selectors import get_params
from laafi.rules.serializers import ParamsSerializer


class ParamsView(PublicAPIView):
    @extend_schema(operation_id="get_params", responses=ParamsSerializer)
    def get(self, request: Request) -> Response:
        """The rule parameters and the server's clock."""
        return Response(ParamsSerializer(get_params()).data)
