"""Reads the current status of ATMs."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery
from django.utils import timezone

from laafi.atms.models import Atm
from laafi.reports.models import Report
from laafi.rules.choices import AtmState
from laafi.rules.scoring import ScoredReport, compute_status
from laafi.rules.selectors import get_params


@dataclass(slots=True)
class AtmStatus:
    """An ATM's fields together with its status at `computed_at`."""

    id: UUID
    name: str
    bank_id: UUID
    lat: float
    lon: float
    note: str | None
    active: bool
    last_reset_at: datetime | None
    last_report_at: datetime | None
    last_report_kind: str | None
    state: AtmState
    score: int
    valid_until: datetime
    computed_at: datetime


def get_statuses(*, atms: QuerySet[Atm], now: datetime) -> list[AtmStatus]:
    """Compute the status of each of `atms`, in their order, with a constant number of queries."""
    params = get_params()
    reports_by_atm = _group_reports(atms=atms, created_after=now - params.report_lifetime)
    last_report = Report.objects.filter(atm=OuterRef("id"), voided_at=None).order_by("-created_at")
    rows = atms.values(
        "id",
        "name",
        "bank_id",
        "lat",
        "lon",
        "note",
        "active",
        "last_reset_at",
        last_report_at=Subquery(last_report.values("created_at")[:1]),
        last_report_kind=Subquery(last_report.values("kind")[:1]),
    )
    statuses = []
    for row in rows:
        state, score, valid_until = compute_status(
            reports=reports_by_atm[row["id"]],
            last_reset_at=row["last_reset_at"],
            params=params,
            now=now,
        )
        statuses.append(
            AtmStatus(**row, state=state, score=score, valid_until=valid_until, computed_at=now)
        )
    return statuses


def get_current_status(*, atm_id: UUID) -> AtmStatus:
    """Call it after the write has committed: clients keep the newest `computed_at`."""
    [status] = get_statuses(atms=Atm.objects.filter(id=atm_id), now=timezone.now())
    return status


def _group_reports(
    *, atms: QuerySet[Atm], created_after: datetime
) -> defaultdict[UUID, list[ScoredReport]]:
    reports = Report.objects.filter(atm__in=atms, created_at__gt=created_after, voided_at=None)
    reports_by_atm: defaultdict[UUID, list[ScoredReport]] = defaultdict(list)
    for atm_id, kind, created_at in reports.values_list("atm_id", "kind", "created_at"):
        reports_by_atm[atm_id].append(ScoredReport(kind, created_at))
    return reports_by_atm
