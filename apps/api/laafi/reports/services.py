import math
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction

from laafi.accounts.models import Profile
from laafi.accounts.permissions import check_device_not_blocked
from laafi.atms.models import Atm
from laafi.atms.selectors import check_atm_active, get_atm
from laafi.atms.services import increment_list_revision
from laafi.core.errors import ApiError, ErrorCode
from laafi.reports.blocked_terms import contains_blocked_term
from laafi.reports.models import CommentVisibility, Report
from laafi.reports.transitions import publish_statuses, record_transitions
from laafi.rules.models import Params
from laafi.rules.selectors import get_params


@dataclass(frozen=True)
class ReportInput:
    atm_id: UUID
    kind: str
    comment: str | None = None
    fault_reason: str | None = None


@dataclass(frozen=True)
class ReportOutcome:
    is_replay: bool
    cooldown_seconds: int


@transaction.atomic
def submit_report(
    *, report: ReportInput, device_id: UUID, idempotency_key: UUID | None
) -> ReportOutcome:
    # The revision lock also serialises the cooldown check with the insert.
    now = increment_list_revision(only_atm_ids=[report.atm_id])
    params = get_params()
    profile, _ = Profile.objects.get_or_create(user_id=device_id)
    remaining_seconds = _compute_remaining_cooldown(profile, params, now)

    if _is_replay(report, device_id, idempotency_key):
        return ReportOutcome(is_replay=True, cooldown_seconds=remaining_seconds)
    check_device_not_blocked(profile)
    check_atm_active(get_atm(atm_id=report.atm_id))
    if remaining_seconds > 0:
        raise ApiError(
            ErrorCode.COOLDOWN,
            f"The last report is more recent than cooldown_minutes={params.cooldown_minutes}",
            remaining_seconds=remaining_seconds,
        )

    is_held = report.comment is not None and contains_blocked_term(report.comment)
    Report.objects.create(
        atm_id=report.atm_id,
        kind=report.kind,
        fault_reason=report.fault_reason,
        comment=report.comment,
        comment_visibility=CommentVisibility.HELD if is_held else CommentVisibility.VISIBLE,
        device_user_id=device_id,
        idempotency_key=idempotency_key,
        created_at=now,
    )
    profile.last_report_at = now
    profile.save(update_fields=["last_report_at"])
    record_transitions(atms=Atm.objects.filter(id=report.atm_id), now=now)
    publish_statuses(atm_ids=[report.atm_id])
    return ReportOutcome(is_replay=False, cooldown_seconds=params.cooldown_seconds)


def _compute_remaining_cooldown(profile: Profile, params: Params, now: datetime) -> int:
    if profile.last_report_at is None:
        return 0
    elapsed_seconds = (now - profile.last_report_at).total_seconds()
    return max(0, math.ceil(params.cooldown_seconds - elapsed_seconds))


def _is_replay(report: ReportInput, device_id: UUID, idempotency_key: UUID | None) -> bool:
    if idempotency_key is None:
        return False
    stored = Report.objects.filter(
        device_user_id=device_id, idempotency_key=idempotency_key
    ).first()
    if stored is None:
        return False
    if (stored.atm_id, stored.kind) != (report.atm_id, report.kind):
        raise ApiError(
            ErrorCode.CONFLICT, "Idempotency-Key was already used with another atm_id or kind"
        )
    return True
