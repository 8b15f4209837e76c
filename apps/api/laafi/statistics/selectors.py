from dataclasses import dataclass
from datetime import date, datetime
from statistics import median
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count, QuerySet

from laafi.atms.models import Atm
from laafi.operations.history import list_reports
from laafi.operations.periods import compute_period_start
from laafi.rules.choices import ReportKind
from laafi.statistics.availability import ONE_DAY, DailyDurations, compute_availability
from laafi.statistics.outages import iterate_outages, list_servicing_delays

WORST_ATM_COUNT = 5


@dataclass
class AtmOutageTotal:
    id: UUID
    name: str
    bank_name: str
    outage_count: int = 0
    outage_seconds: float = 0


class DayAvailability(NamedTuple):
    date: date
    availability: float | None


class ReasonTotal(NamedTuple):
    reason: str | None
    report_count: int


def compute_statistics(*, atms: QuerySet[Atm], day_count: int, now: datetime) -> dict[str, object]:
    start = compute_period_start(day_count=day_count, now=now)
    observed_time, outage_time = DailyDurations(), DailyDurations()
    totals: dict[UUID, AtmOutageTotal] = {}
    for atm_id, name, bank_name, created_at in atms.values_list(
        "id", "name", "bank__name", "created_at"
    ):
        totals[atm_id] = AtmOutageTotal(atm_id, name, bank_name)
        observed_time.add_interval(max(start, created_at), now)
    for outage in iterate_outages(atms=atms, start=start, end=now):
        # An ATM can join `atms` between the two queries.
        if total := totals.get(outage.atm_id):
            total.outage_count += 1
            total.outage_seconds += (outage.end - outage.start).total_seconds()
            outage_time.add_interval(outage.start, outage.end)

    days = [start.date() + index * ONE_DAY for index in range(day_count)]
    delays = list_servicing_delays(atms=atms, start=start)
    return {
        "atm_count": len(totals),
        "availability": compute_availability(
            outage_time=outage_time.total, observed_time=observed_time.total
        ),
        "days": [
            DayAvailability(
                day,
                compute_availability(
                    outage_time=outage_time[day], observed_time=observed_time[day]
                ),
            )
            for day in days
        ],
        "outage_count": sum(total.outage_count for total in totals.values()),
        "median_servicing_seconds": (
            median(delay.total_seconds() for delay in delays) if delays else None
        ),
        "fault_reasons": _count_fault_reasons(atms, start),
        "worst_atms": sorted(
            (total for total in totals.values() if total.outage_count),
            key=lambda total: (-total.outage_seconds, total.name),
        )[:WORST_ATM_COUNT],
    }


def _count_fault_reasons(atms: QuerySet[Atm], start: datetime) -> list[ReasonTotal]:
    rows = (
        list_reports(atms=atms)
        .filter(kind=ReportKind.FAULT, created_at__gte=start)
        .values_list("fault_reason")
        .annotate(report_count=Count("*"))
        .order_by("-report_count", "fault_reason")
    )
    return [ReasonTotal(*row) for row in rows]
