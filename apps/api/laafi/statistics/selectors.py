from datetime import date, datetime, timedelta
from statistics import median
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count, QuerySet

from laafi.atms.models import Atm
from laafi.operations.history import list_reports
from laafi.operations.periods import compute_period_start
from laafi.rules.choices import ReportKind
from laafi.statistics.availability import DailyDurations, compute_availability
from laafi.statistics.outages import Interval, iterate_outages, list_servicing_delays

WORST_ATM_COUNT = 5


class AtmOutageTotal(NamedTuple):
    id: UUID
    name: str
    bank_name: str
    outage_count: int
    outage_seconds: float


class DayAvailability(NamedTuple):
    date: date
    availability: float | None


class ReasonTotal(NamedTuple):
    reason: str | None
    report_count: int


def compute_statistics(*, atms: QuerySet[Atm], day_count: int, now: datetime) -> dict[str, object]:
    start = compute_period_start(day_count=day_count, now=now)
    observed_time = DailyDurations(day_count)
    outage_time = DailyDurations(day_count)
    totals = []
    for atm, outages in iterate_outages(atms=atms, start=start, end=now):
        observed_time.add_intervals([(max(start, atm.created_at) - start, now - start)])
        outage_time.add_intervals(outages)
        totals.append(_sum_outages(atm, outages))

    availabilities = map(compute_availability, outage_time.by_day, observed_time.by_day)
    delays = [delay.total_seconds() for delay in list_servicing_delays(atms=atms, start=start)]
    return {
        "atm_count": len(totals),
        "availability": compute_availability(outage_time.total, observed_time.total),
        "days": [
            DayAvailability(start.date() + timedelta(days=index), availability)
            for index, availability in enumerate(availabilities)
        ],
        "outage_count": sum(total.outage_count for total in totals),
        "median_servicing_seconds": median(delays) if delays else None,
        "fault_reasons": _count_fault_reasons(atms, start),
        "worst_atms": _select_worst_atms(totals),
    }


def _sum_outages(atm: Atm, outages: list[Interval]) -> AtmOutageTotal:
    seconds = sum((end - start).total_seconds() for start, end in outages)
    return AtmOutageTotal(atm.id, atm.name, atm.bank.name, len(outages), seconds)


def _select_worst_atms(totals: list[AtmOutageTotal]) -> list[AtmOutageTotal]:
    affected = [total for total in totals if total.outage_count]
    return sorted(affected, key=lambda total: (-total.outage_seconds, total.name))[:WORST_ATM_COUNT]


def _count_fault_reasons(atms: QuerySet[Atm], start: datetime) -> list[ReasonTotal]:
    rows = (
        list_reports(atms=atms)
        .filter(kind=ReportKind.FAULT, created_at__gte=start)
        .values_list("fault_reason")
        .annotate(report_count=Count("*"))
        .order_by("-report_count", "fault_reason")
    )
    return [ReasonTotal(*row) for row in rows]
