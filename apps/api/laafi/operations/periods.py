from datetime import datetime, timedelta

from django.db import models


class PeriodDays(models.IntegerChoices):
    WEEK = 7
    MONTH = 30


def truncate_to_day(instant: datetime) -> datetime:
    """Return the preceding midnight in UTC, which is Ouagadougou's time zone all year."""
    return instant.replace(hour=0, minute=0, second=0, microsecond=0)


def compute_period_start(*, day_count: int, now: datetime) -> datetime:
    """Return the start of the last `day_count` calendar days, today included."""
    return truncate_to_day(now) - timedelta(days=day_count - 1)
