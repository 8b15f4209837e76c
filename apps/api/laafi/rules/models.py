from datetime import timedelta

from django.db import models
from django.db.models import F, Q

from laafi.core.models import SingletonModel

MAX_THRESHOLD = 100
MAX_HOURS = 168
MAX_COOLDOWN_MINUTES = 1440


class Params(SingletonModel):
    warn_threshold = models.PositiveSmallIntegerField(default=1)
    fault_threshold = models.PositiveSmallIntegerField(default=2)
    decay_hours = models.PositiveSmallIntegerField(default=3)
    expiry_hours = models.PositiveSmallIntegerField(default=10)
    cooldown_minutes = models.PositiveSmallIntegerField(default=5)
    min_lat = models.FloatField(default=12.24)
    min_lon = models.FloatField(default=-1.67)
    max_lat = models.FloatField(default=12.50)
    max_lon = models.FloatField(default=-1.39)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            *SingletonModel.Meta.constraints,
            models.CheckConstraint(
                name="params_thresholds_ordered",
                condition=Q(
                    warn_threshold__gte=1,
                    fault_threshold__gt=F("warn_threshold"),
                    fault_threshold__lte=MAX_THRESHOLD,
                ),
            ),
            models.CheckConstraint(
                name="params_durations_in_range",
                condition=Q(
                    decay_hours__range=(1, MAX_HOURS),
                    expiry_hours__range=(1, MAX_HOURS),
                    cooldown_minutes__lte=MAX_COOLDOWN_MINUTES,
                ),
            ),
            # PostgreSQL sorts NaN above every number, so these comparisons also exclude it.
            models.CheckConstraint(
                name="params_city_bounds_ordered",
                condition=Q(min_lat__gte=-90, max_lat__gt=F("min_lat"), max_lat__lte=90)
                & Q(min_lon__gte=-180, max_lon__gt=F("min_lon"), max_lon__lte=180),
            ),
        ]

    @property
    def decay_interval(self) -> timedelta:
        return timedelta(hours=self.decay_hours)

    @property
    def report_lifetime(self) -> timedelta:
        return timedelta(hours=self.expiry_hours)

    @property
    def cooldown_seconds(self) -> int:
        return self.cooldown_minutes * 60
