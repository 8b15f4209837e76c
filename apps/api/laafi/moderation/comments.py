"""Writes that change who can read a comment. A comment's id is the id of its report."""

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from laafi.accounts.models import Profile
from laafi.accounts.permissions import check_device_not_blocked
from laafi.core.errors import ApiError, ErrorCode
from laafi.moderation.models import Flag
from laafi.moderation.selectors import list_unexpired_reports
from laafi.reports.models import CommentVisibility, Mute, Report

HOLD_FLAG_THRESHOLD = 3


@transaction.atomic
def flag_comment(*, comment_id: UUID, device_id: UUID) -> None:
    if profile := Profile.objects.filter(user_id=device_id).first():
        check_device_not_blocked(profile)
    report = _lock_comment(comment_id, list_unexpired_reports())
    _check_not_author(report, device_id)
    if report.comment_visibility == CommentVisibility.HIDDEN:
        return
    report.flags.get_or_create(device_id=device_id)
    if report.flags.filter(is_reviewed=False).count() >= HOLD_FLAG_THRESHOLD:
        report.comment_visibility = CommentVisibility.HELD
        report.save(update_fields=["comment_visibility"])


@transaction.atomic
def mute_author(*, comment_id: UUID, device_id: UUID) -> None:
    # Operators know the ids of older reports, and the mute count would group those by author.
    report = _lock_comment(comment_id, list_unexpired_reports())
    _check_not_author(report, device_id)
    if report.device_user_id is not None:
        Mute.objects.get_or_create(
            viewer_device_id=device_id, author_device_id=report.device_user_id
        )


def delete_own_comment(*, comment_id: UUID, device_id: UUID) -> None:
    reports = Report.objects.filter(id=comment_id, device_user_id=device_id)
    if not reports.exists():
        raise ApiError(
            ErrorCode.NOT_FOUND, f"The device in X-Device-Id has no comment with id={comment_id}"
        )
    erase_comments(reports=reports)


@transaction.atomic
def erase_comments(*, reports: QuerySet[Report]) -> None:
    """Remove the text of `reports` and its flags. The reports keep counting."""
    reports.update(comment=None, comment_visibility=CommentVisibility.VISIBLE)
    Flag.objects.filter(report__in=reports).delete()


@transaction.atomic
def review_comment(*, comment_id: UUID, is_hidden: bool) -> None:
    report = _lock_comment(comment_id, Report.objects.all())
    report.comment_visibility = CommentVisibility.HIDDEN if is_hidden else CommentVisibility.VISIBLE
    report.save(update_fields=["comment_visibility"])
    report.flags.update(is_reviewed=True)


def _lock_comment(comment_id: UUID, reports: QuerySet[Report]) -> Report:
    # Without the lock, concurrent flags each count too few of the others to reach the threshold.
    report = reports.select_for_update().filter(id=comment_id, comment__isnull=False).first()
    if report is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No comment has id={comment_id}")
    return report


def _check_not_author(report: Report, device_id: UUID) -> None:
    if report.device_user_id == device_id:
        raise ApiError(
            ErrorCode.PERMISSION_DENIED, "The device in X-Device-Id is the comment's author"
        )
