"""The score and state of an ATM, as pure functions."""

from collections.abc import Iterable
from datetime import UTC, datetime
from typing import NamedTuple

from laafi.rules.choices import AtmState, ReportKind
from laafi.rules.models import Params

NEVER = datetime.max.replace(tzinfo=UTC)


class ScoredReport(NamedTuple):
    kind: str
    created_at: datetime


class ComputedStatus(NamedTuple):
    state: AtmState
    score: int
    # The next decay or expiry instant. The score is constant until then unless the inputs change.
    valid_until: datetime


def compute_status(
    *,
    reports: Iterable[ScoredReport],
    last_reset_at: datetime | None,
    params: Params,
    now: datetime,
) -> ComputedStatus:
    cutoff = compute_counting_cutoff(last_reset_at=last_reset_at, params=params, now=now)
    counted = [report for report in reports if report.created_at > cutoff]
    fault_times = [report.created_at for report in counted if report.kind == ReportKind.FAULT]
    if not fault_times:
        return ComputedStatus(AtmState.OK, 0, NEVER)

    working_count = len(counted) - len(fault_times)
    newest_fault_at = max(fault_times)
    # A report committed between the clock read and the query is newer than `now`.
    decay_steps = max(0, (now - newest_fault_at) // params.decay_interval)
    score = max(0, len(fault_times) - working_count - decay_steps)

    next_decay_at = newest_fault_at + (decay_steps + 1) * params.decay_interval
    next_expiry_at = min(report.created_at for report in counted) + params.report_lifetime
    return ComputedStatus(_classify_score(score, params), score, min(next_decay_at, next_expiry_at))


def compute_counting_cutoff(
    *, last_reset_at: datetime | None, params: Params, now: datetime
) -> datetime:
    """Return the instant that a report must be strictly newer than in order to count."""
    expiry_cutoff = now - params.report_lifetime
    return max(expiry_cutoff, last_reset_at) if last_reset_at else expiry_cutoff


def _classify_score(score: int, params: Params) -> AtmState:
    if score >= params.fault_threshold:
        return AtmState.ERROR
    if score >= params.warn_threshold:
        return AtmState.WARNING
    return AtmState.OK
