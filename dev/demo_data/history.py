from collections.abc import Iterator
from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from demo_data.events import FaultEvent, InterventionEvent, WorkingEvent
from demo_data.past_events import generate_past_events
from demo_data.recent_events import RECENT_EVENTS_BY_ATM_NAME
from laafi.accounts.models import User
from laafi.atms.models import Atm
from laafi.reports.models import Intervention, Report, StatusTransition
from laafi.rules.choices import ReportKind
from laafi.rules.models import Params
from laafi.rules.scoring import NEVER, ScoredReport, compute_status


def create_history(*, atms: list[Atm], admin: User, operator: User, now: datetime) -> None:
    """Store the reports and interventions of `atms`, and the transitions that follow from them."""
    all_reports: list[Report] = []
    interventions: list[Intervention] = []
    transitions: list[StatusTransition] = []
    for atm in atms:
        reports, reset_times = _build_reports_and_reset_times(atm, now)
        staff_user = operator if atm.bank_id == operator.profile.bank_id else admin
        atm.last_reset_at = max(reset_times, default=None)
        all_reports += reports
        interventions += (
            Intervention(atm=atm, operator=staff_user, created_at=time) for time in reset_times
        )
        transitions += _replay_transitions(atm, reports, reset_times, now)

    Atm.objects.bulk_update(atms, ["last_reset_at"])
    Report.objects.bulk_create(all_reports)
    Intervention.objects.bulk_create(interventions)
    StatusTransition.objects.bulk_create(sorted(transitions, key=lambda row: row.started_at))


def _build_reports_and_reset_times(atm: Atm, now: datetime) -> tuple[list[Report], list[datetime]]:
    events = [*generate_past_events(Random(atm.name)), *RECENT_EVENTS_BY_ATM_NAME.get(atm.name, [])]
    reports = []
    reset_times = []
    for event in events:
        created_at = now - timedelta(minutes=event.age_minutes)
        if isinstance(event, InterventionEvent):
            reset_times.append(created_at)
        else:
            reports.append(_build_report(atm, event, created_at))
    return reports, reset_times


def _build_report(atm: Atm, event: FaultEvent | WorkingEvent, created_at: datetime) -> Report:
    return Report(
        atm=atm,
        device_user_id=uuid4(),
        kind=ReportKind.FAULT if isinstance(event, FaultEvent) else ReportKind.WORKING,
        fault_reason=event.reason if isinstance(event, FaultEvent) else None,
        comment=event.comment,
        created_at=created_at,
    )


def _replay_transitions(
    atm: Atm, reports: list[Report], reset_times: list[datetime], now: datetime
) -> Iterator[StatusTransition]:
    """Evaluate the status at each report, reset, decay and expiry instant up to `now`."""
    params = Params()
    scored_reports = [ScoredReport(report.kind, report.created_at) for report in reports]
    event_times = [*reset_times, *(report.created_at for report in reports)]
    previous_score = 0
    instant = min(event_times, default=NEVER)
    while instant <= now:
        state, score, valid_until = compute_status(
            reports=(report for report in scored_reports if report.created_at <= instant),
            last_reset_at=max((time for time in reset_times if time <= instant), default=None),
            params=params,
            now=instant,
        )
        if score != previous_score:
            yield StatusTransition(atm=atm, state=state, score=score, started_at=instant)
        previous_score = score
        instant = min([valid_until, *(time for time in event_times if time > instant)])
