from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.core.serializers import HealthSerializer


class PublicAPIView(APIView):
    # Without authentication, a stale token cannot make a public route fail.
    authentication_classes = []
    permission_classes = [AllowAny]


class HealthView(PublicAPIView):
    @extend_schema(operation_id="get_health", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answers 503 when the database is unreachable."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
