"""Builds the per-ATM entries of an outage digest."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery

from laafi.atms.models import Atm
from laafi.operations.history import list_reports
from laafi.operations.labels import FAULT_REASON_LABELS
from laafi.reports.models import Intervention, StatusTransition
from laafi.reports.statuses import AtmStatus, get_statuses
from laafi.rules.choices import ReportKind
from laafi.rules.scoring import compute_counting_cutoff
from laafi.rules.selectors import get_params

MAX_COMMENTS_PER_ATM = 3


class DigestComment(NamedTuple):
    text: str
    created_at: datetime


@dataclass
class DigestEntry:
    atm: AtmStatus
    # Older reports did not count when the first of the outages started.
    report_cutoff: datetime
    outage_starts: list[datetime] = field(default_factory=list)
    reason_counts: Counter[str] = field(default_factory=Counter)
    comments: list[DigestComment] = field(default_factory=list)

    @property
    def reasons(self) -> list[str]:
        return [f"{label} ({count})" for label, count in self.reason_counts.most_common()]


def build_digest(
    *, outages: QuerySet[StatusTransition], language: str, now: datetime
) -> list[DigestEntry]:
    """Return one entry per ATM of `outages`, in the order of their first outage."""
    entries = _group_outages(outages, now)
    oldest_cutoff = min((entry.report_cutoff for entry in entries.values()), default=now)
    reports = list_reports(atms=Atm.objects.filter(id__in=entries)).filter(
        kind=ReportKind.FAULT, created_at__gt=oldest_cutoff
    )
    for report in reports.order_by("-created_at"):
        entry = entries[report.atm_id]
        if report.created_at <= entry.report_cutoff:
            continue
        if report.fault_reason:
            entry.reason_counts[FAULT_REASON_LABELS[language][report.fault_reason]] += 1
        if report.visible_comment and len(entry.comments) < MAX_COMMENTS_PER_ATM:
            # Without line breaks, a comment cannot imitate a paragraph of the mail.
            text = " ".join(report.visible_comment.split())
            entry.comments.append(DigestComment(text, report.created_at))
    return list(entries.values())


def _group_outages(outages: QuerySet[StatusTransition], now: datetime) -> dict[UUID, DigestEntry]:
    earlier_interventions = Intervention.objects.filter(
        atm=OuterRef("atm"), created_at__lt=OuterRef("started_at")
    ).order_by("-created_at")
    rows = outages.order_by("id").values_list(
        "atm", "started_at", Subquery(earlier_interventions.values("created_at")[:1])
    )
    atms = Atm.objects.filter(id__in={atm_id for atm_id, _, _ in rows})
    statuses = {status.id: status for status in get_statuses(atms=atms, now=now)}
    params = get_params()

    entries: dict[UUID, DigestEntry] = {}
    for atm_id, started_at, reset_at in rows:
        cutoff = compute_counting_cutoff(last_reset_at=reset_at, params=params, now=started_at)
        entry = entries.setdefault(atm_id, DigestEntry(statuses[atm_id], cutoff))
        entry.outage_starts.append(started_at)
    return entries
