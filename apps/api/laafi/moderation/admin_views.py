from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from laafi.accounts.permissions import IsAdmin
from laafi.core.errors import ErrorCode
from laafi.core.openapi import describe_errors
from laafi.core.pagination import NewestFirstPagination
from laafi.moderation.blocks import block_device, unblock_device
from laafi.moderation.comments import review_comment
from laafi.moderation.selectors import list_blocks, list_queue_reports
from laafi.moderation.serializers import (
    BlockedTermSerializer,
    CommentReviewSerializer,
    DeviceBlockSerializer,
    QueueQuerySerializer,
    QueueReportSerializer,
)
from laafi.moderation.terms import add_blocked_term
from laafi.reports.models import BlockedTerm, Report


@extend_schema_view(
    get=extend_schema(operation_id="list_queue_reports", parameters=[QueueQuerySerializer])
)
class QueueView(ListAPIView[Report]):
    """The reports of one moderation queue, newest first."""

    permission_classes = [IsAdmin]
    pagination_class = NewestFirstPagination
    serializer_class = QueueReportSerializer

    def get_queryset(self) -> QuerySet[Report]:
        query = QueueQuerySerializer(data=self.request.query_params)
        query.is_valid(raise_exception=True)
        return list_queue_reports(**query.validated_data)


class CommentReviewView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="review_comment", request=CommentReviewSerializer, responses={204: None}
    )
    def post(self, request: Request, pk: UUID) -> Response:
        """Hides or restores a comment, and closes its flags."""
        serializer = CommentReviewSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        review_comment(comment_id=pk, **serializer.validated_data)
        return Response(status=204)


class BlockListView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="list_blocks", responses=DeviceBlockSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The blocked devices, most recently blocked first."""
        return Response(DeviceBlockSerializer(list_blocks(), many=True).data)

    @extend_schema(
        operation_id="block_device",
        request=DeviceBlockSerializer,
        responses={201: DeviceBlockSerializer, **describe_errors(ErrorCode.NOT_FOUND)},
    )
    def post(self, request: Request) -> Response:
        """Blocks the device that sent a report, and optionally voids all of its reports."""
        serializer = DeviceBlockSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        block = block_device(**serializer.validated_data)
        return Response(DeviceBlockSerializer(block).data, 201)


class BlockView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="unblock_device", responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Unblocks a device. Its voided reports stay voided."""
        unblock_device(block_id=pk)
        return Response(status=204)


class BlockedTermListView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="list_blocked_terms", responses=BlockedTermSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The blocked terms in alphabetical order."""
        terms = BlockedTerm.objects.order_by("normalized_term")
        return Response(BlockedTermSerializer(terms, many=True).data)

    @extend_schema(
        operation_id="create_blocked_term",
        request=BlockedTermSerializer,
        responses={201: BlockedTermSerializer},
    )
    def post(self, request: Request) -> Response:
        """Adds a term. Unexpired and future comments that contain it are held for review."""
        serializer = BlockedTermSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        blocked_term = add_blocked_term(**serializer.validated_data)
        return Response(BlockedTermSerializer(blocked_term).data, 201)


class BlockedTermView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="delete_blocked_term", responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Removes a term. The comments that it held stay in the queue."""
        get_object_or_404(BlockedTerm, id=pk).delete()
        return Response(status=204)
