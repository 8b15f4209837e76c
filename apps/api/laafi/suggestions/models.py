from django.db import models
from django.db.models import Q
from django.utils import timezone

from laafi.atms.models import MAX_NOTE_LENGTH, Atm
from laafi.banks.models import Bank
from laafi.core.models import UUIDModel


class Suggestion(UUIDModel):
    """A missing ATM. It is pending until `reviewed_at`; it was then accepted if it has an `atm`."""

    lat = models.FloatField()
    lon = models.FloatField()
    bank = models.ForeignKey(Bank, models.PROTECT, null=True, related_name="+")
    note = models.CharField(max_length=MAX_NOTE_LENGTH, null=True)
    # Null once the retention task has detached the suggestion from its device.
    device_user_id = models.UUIDField(null=True)
    idempotency_key = models.UUIDField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    reviewed_at = models.DateTimeField(null=True)
    atm = models.ForeignKey(Atm, models.PROTECT, null=True, related_name="+")

    class Meta:
        indexes = [
            models.Index(
                name="suggestion_pending", fields=["created_at"], condition=Q(reviewed_at=None)
            )
        ]
        constraints = [
            models.UniqueConstraint(
                name="suggestion_idempotency_key_unique",
                fields=["device_user_id", "idempotency_key"],
            ),
            models.CheckConstraint(
                name="suggestion_atm_requires_review",
                condition=Q(atm__isnull=True) | Q(reviewed_at__isnull=False),
            ),
        ]
