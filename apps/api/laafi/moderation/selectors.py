from datetime import timedelta

from django.db import models
from django.db.models import Func, OuterRef, Q, QuerySet, Subquery
from django.utils import timezone

from laafi.moderation.models import DeviceBlock, Flag
from laafi.reports.models import CommentVisibility, Report
from laafi.rules.selectors import get_params

DEVICE_ACTIVITY_WINDOW = timedelta(hours=24)


class Queue(models.TextChoices):
    PENDING = "pending"
    HIDDEN = "hidden"
    COMMENTS = "comments"
    REPORTS = "reports"


def count_pending_comments() -> int:
    """Count the held or flagged comments that wait for an admin's decision."""
    return _filter_reports(Queue.PENDING).count()


def list_unexpired_reports() -> QuerySet[Report]:
    """Return the reports that are neither expired nor voided."""
    cutoff = timezone.now() - get_params().report_lifetime
    return Report.objects.filter(created_at__gt=cutoff, voided_at=None)


def list_queue_reports(*, queue: Queue) -> QuerySet[Report]:
    device_id = OuterRef("device_user_id")
    recent_device_reports = Report.objects.filter(
        device_user_id=device_id, created_at__gt=timezone.now() - DEVICE_ACTIVITY_WINDOW
    )
    return (
        _filter_reports(queue)
        .select_related("atm")
        .annotate(
            flag_count=_count_rows(Flag.objects.filter(report=OuterRef("id"), is_reviewed=False)),
            device_report_count=_count_rows(recent_device_reports),
            block_id=Subquery(DeviceBlock.objects.filter(profile=device_id).values("id")),
        )
    )


def list_blocks() -> QuerySet[DeviceBlock]:
    blocks = DeviceBlock.objects.select_related("profile", "report__atm")
    return blocks.order_by("-profile__blocked_at")


def _filter_reports(queue: Queue) -> QuerySet[Report]:
    comments = Report.objects.filter(comment__isnull=False, voided_at=None)
    match queue:
        case Queue.PENDING:
            is_flagged = Q(id__in=Flag.objects.filter(is_reviewed=False).values("report"))
            return comments.filter(is_flagged | Q(comment_visibility=CommentVisibility.HELD))
        case Queue.HIDDEN:
            return comments.filter(comment_visibility=CommentVisibility.HIDDEN)
        case Queue.COMMENTS:
            return comments
        case Queue.REPORTS:
            return Report.objects.all()


def _count_rows(rows: QuerySet[models.Model]) -> Subquery:
    # Count() would add a GROUP BY and return no row, instead of 0, for an empty queryset.
    row_count = Func("pk", function="COUNT", output_field=models.IntegerField())
    return Subquery(rows.values(row_count=row_count))
