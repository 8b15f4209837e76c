from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from laafi.core.headers import get_device_id
from laafi.moderation.comments import erase_comments
from laafi.moderation.device_views import DeviceAPIView, describe_write_responses
from laafi.reports.models import Report


class DeviceCommentsView(DeviceAPIView):
    @extend_schema(operation_id="erase_comments", responses=describe_write_responses())
    def delete(self, request: Request) -> Response:
        """Erases all of the device's comments. Its reports, cooldown and block are unchanged."""
        erase_comments(reports=Report.objects.filter(device_user_id=get_device_id(request)))
        return Response(status=204)
