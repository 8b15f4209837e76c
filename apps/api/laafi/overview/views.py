from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.accounts.permissions import IsAdmin
from laafi.overview.selectors import get_overview_counts
from laafi.overview.serializers import OverviewSerializer


class OverviewView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="get_overview", responses=OverviewSerializer)
    def get(self, request: Request) -> Response:
        """The counts on the Admin Console's home screen."""
        return Response(OverviewSerializer(get_overview_counts()).data)
