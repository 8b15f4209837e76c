"""Accumulates ATM-time per calendar day."""

from collections import defaultdict
from datetime import date, datetime, timedelta

from laafi.operations.periods import truncate_to_day

ONE_DAY = timedelta(days=1)


class DailyDurations(defaultdict[date, timedelta]):
    def __init__(self) -> None:
        super().__init__(timedelta)

    def add_interval(self, start: datetime, end: datetime) -> None:
        while start < end:
            segment_end = min(end, truncate_to_day(start) + ONE_DAY)
            self[start.date()] += segment_end - start
            start = segment_end

    @property
    def total(self) -> timedelta:
        return sum(self.values(), timedelta())


def compute_availability(*, outage_time: timedelta, observed_time: timedelta) -> float | None:
    return 1 - outage_time / observed_time if observed_time else None
