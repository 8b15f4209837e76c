"""Accumulates ATM-time per calendar day."""

from collections.abc import Iterable
from datetime import timedelta

from laafi.statistics.outages import Interval


class DailyDurations:
    def __init__(self, day_count: int) -> None:
        self.by_day = [timedelta()] * day_count
        self._day_ends = [timedelta(days=index + 1) for index in range(day_count)]

    def add_intervals(self, intervals: Iterable[Interval]) -> None:
        for start, end in intervals:
            while start < end:
                segment_end = min(end, self._day_ends[start.days])
                self.by_day[start.days] += segment_end - start
                start = segment_end

    @property
    def total(self) -> timedelta:
        return sum(self.by_day, timedelta())


def compute_availability(outage_time: timedelta, observed_time: timedelta) -> float | None:
    return 1 - outage_time / observed_time if observed_time else None
