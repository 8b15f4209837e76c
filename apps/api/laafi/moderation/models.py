from django.db import models
from django.utils import timezone

from laafi.accounts.models import Profile
from laafi.core.models import UUIDModel
from laafi.reports.models import Report


class Flag(models.Model):
    """One device's complaint about the comment of `report`."""

    report = models.ForeignKey(Report, models.CASCADE, related_name="flags", db_index=False)
    # Null once the retention task has detached the flag from its device.
    device_id = models.UUIDField(null=True)
    # A reviewed flag is kept, so that its device cannot flag a restored comment again.
    is_reviewed = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(name="flag_unique", fields=["report", "device_id"])]


class DeviceBlock(UUIDModel):
    """Gives a blocked Profile an id that admins can see. It exists while `blocked_at` is set."""

    profile = models.OneToOneField(Profile, models.CASCADE, related_name="block")
    # The report through which the device was blocked; null once that report is detached.
    report = models.ForeignKey(Report, models.SET_NULL, null=True, related_name="+")
