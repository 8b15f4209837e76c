"""Reads the evidence behind one ATM's status."""

from dataclasses import asdict
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count, Max, Q, QuerySet

from laafi.atms.selectors import get_atm
from laafi.core.errors import ApiError, ErrorCode
from laafi.reports.models import CommentVisibility, Mute, Report, StatusTransition
from laafi.reports.statuses import AtmStatus, get_current_status
from laafi.rules.choices import AtmState
from laafi.rules.scoring import compute_counting_cutoff
from laafi.rules.selectors import get_params

MAX_COMMENT_COUNT = 10
TIMELINE_DURATION = timedelta(hours=24)


class FaultReasonCount(NamedTuple):
    reason: str | None
    report_count: int
    last_reported_at: datetime


class TimelineEntry(NamedTuple):
    state: str
    started_at: datetime


def get_atm_detail(*, atm_id: UUID, viewer_device_id: UUID | None) -> dict[str, object]:
    atm = get_atm(atm_id=atm_id)
    if not atm.active:
        raise ApiError(ErrorCode.NOT_FOUND, f"atm_id={atm_id} is retired")
    status = get_current_status(atm_id=atm_id)
    params = get_params()
    now = status.computed_at
    unexpired = atm.reports.filter(voided_at=None, created_at__gt=now - params.report_lifetime)
    cutoff = compute_counting_cutoff(last_reset_at=status.last_reset_at, params=params, now=now)
    return {
        **asdict(status),
        "photo_url": atm.photo_url,
        "comments": _list_comments(unexpired, viewer_device_id),
        "fault_reasons": _count_fault_reasons(unexpired.filter(created_at__gt=cutoff)),
        "timeline": _build_timeline(status),
    }


def _list_comments(reports: QuerySet[Report], viewer_device_id: UUID | None) -> list[Report]:
    is_shown = Q(comment_visibility=CommentVisibility.VISIBLE)
    if viewer_device_id is not None:
        mutes = Mute.objects.filter(viewer_device_id=viewer_device_id)
        is_shown &= ~Q(device_user_id__in=mutes.values("author_device_id"))
        is_shown |= Q(comment_visibility=CommentVisibility.HELD, device_user_id=viewer_device_id)
    comments = reports.filter(is_shown, comment__isnull=False).order_by("-created_at")
    return list(comments[:MAX_COMMENT_COUNT])


def _count_fault_reasons(reports: QuerySet[Report]) -> list[FaultReasonCount]:
    rows = (
        reports.filter(fault_reason__isnull=False)
        .values("fault_reason")
        .annotate(report_count=Count("id"), last_reported_at=Max("created_at"))
        .order_by("-report_count", "-last_reported_at")
        .values_list("fault_reason", "report_count", "last_reported_at")
    )
    return [FaultReasonCount(*row) for row in rows]


def _build_timeline(status: AtmStatus) -> list[TimelineEntry]:
    window_start = status.computed_at - TIMELINE_DURATION
    transitions = StatusTransition.objects.filter(atm_id=status.id).order_by("started_at", "id")
    previous = transitions.filter(started_at__lte=window_start).last()
    in_window = transitions.filter(started_at__gt=window_start, started_at__lte=status.computed_at)
    # The current state ends the list because decay and expiry are recorded up to a minute late.
    changes = [*in_window.values_list("state", "started_at"), (status.state, status.computed_at)]

    timeline = [TimelineEntry(previous.state if previous else AtmState.OK, window_start)]
    for state, started_at in changes:
        if state != timeline[-1].state:
            timeline.append(TimelineEntry(state, started_at))
    return timeline
