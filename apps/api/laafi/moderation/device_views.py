from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle

from laafi.core.errors import ErrorCode
from laafi.core.headers import DEVICE_ID_PARAMETER, get_device_id
from laafi.core.openapi import describe_errors
from laafi.core.throttling import AddressThrottle
from laafi.core.views import PublicAPIView
from laafi.moderation.comments import delete_own_comment, flag_comment, mute_author
from laafi.moderation.serializers import MuteSummarySerializer
from laafi.reports.models import Mute


class DeviceWriteThrottle(AddressThrottle):
    scope = "moderation"
    rate = "60/min"


@extend_schema(parameters=[DEVICE_ID_PARAMETER])
class DeviceAPIView(PublicAPIView):
    """Acts for the device in X-Device-Id. The writes of all subclasses share one throttle."""

    def get_throttles(self) -> list[BaseThrottle]:
        return [] if self.request.method == "GET" else [DeviceWriteThrottle()]


def describe_write_responses(*codes: ErrorCode) -> dict[int, object]:
    return {204: None, **describe_errors(ErrorCode.THROTTLED, *codes)}


class CommentView(DeviceAPIView):
    @extend_schema(operation_id="delete_comment", responses=describe_write_responses())
    def delete(self, request: Request, pk: UUID) -> Response:
        """Deletes one comment of the device. Its report keeps counting."""
        delete_own_comment(comment_id=pk, device_id=get_device_id(request))
        return Response(status=204)


class CommentFlagView(DeviceAPIView):
    @extend_schema(
        operation_id="flag_comment",
        request=None,
        responses=describe_write_responses(ErrorCode.DEVICE_BLOCKED, ErrorCode.PERMISSION_DENIED),
    )
    def post(self, request: Request, pk: UUID) -> Response:
        """Flags another device's comment. Flags from three devices hold it for review."""
        flag_comment(comment_id=pk, device_id=get_device_id(request))
        return Response(status=204)


class CommentMuteView(DeviceAPIView):
    @extend_schema(
        operation_id="mute_comment_author",
        request=None,
        responses=describe_write_responses(ErrorCode.PERMISSION_DENIED),
    )
    def post(self, request: Request, pk: UUID) -> Response:
        """Hides every comment of this comment's author from the device."""
        mute_author(comment_id=pk, device_id=get_device_id(request))
        return Response(status=204)


class DeviceMutesView(DeviceAPIView):
    @extend_schema(operation_id="get_mute_summary", responses=MuteSummarySerializer)
    def get(self, request: Request) -> Response:
        """The number of authors that the device has muted."""
        mutes = Mute.objects.filter(viewer_device_id=get_device_id(request))
        return Response(MuteSummarySerializer({"muted_author_count": mutes.count()}).data)

    @extend_schema(operation_id="delete_mutes", responses=describe_write_responses())
    def delete(self, request: Request) -> Response:
        """Removes all of the device's mutes."""
        Mute.objects.filter(viewer_device_id=get_device_id(request)).delete()
        return Response(status=204)
