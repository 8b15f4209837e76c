from datetime import datetime, timedelta

from django.db import models


class PeriodDays(models.IntegerChoices):
    WEEK = 7
    MONTH = 30


def compute_period_start(*, day_count: int, now: datetime) -> datetime:
    """Return the start of the last `day_count` calendar days, today included."""
    # Ouagadougou's time zone is UTC all year.
    midnight = now.replace(hour=0, minute=0, second=0, microsecond=0)
    return midnight - timedelta(days=day_count - 1)
