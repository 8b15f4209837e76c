import secrets
import uuid
from pathlib import PurePath

from django.db import models
from django.db.models import Q
from django.utils import timezone

from laafi.banks.models import Bank
from laafi.core.models import SingletonModel, UUIDModel

MAX_ATM_NAME_LENGTH = 80
MAX_NOTE_LENGTH = 200


def generate_photo_path(atm: models.Model, filename: str) -> str:
    """Return a new random path, whose stem is the version in `Atm.photo_url`."""
    return f"atm-photos/{secrets.token_hex(8)}{PurePath(filename).suffix}"


class Atm(UUIDModel):
    name = models.CharField(max_length=MAX_ATM_NAME_LENGTH)
    bank = models.ForeignKey(Bank, models.PROTECT, related_name="atms")
    lat = models.FloatField()
    lon = models.FloatField()
    note = models.CharField(max_length=MAX_NOTE_LENGTH, null=True)
    photo = models.ImageField(upload_to=generate_photo_path, blank=True)
    active = models.BooleanField(default=True)
    last_reset_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    # AtmListRevision.number of the last write that named this ATM in only_atm_ids.
    revision_number = models.PositiveBigIntegerField(default=0, db_default=0)

    class Meta:
        constraints = [
            models.CheckConstraint(name="atm_name_not_empty", condition=~Q(name="")),
            models.CheckConstraint(
                name="atm_coordinates_in_range",
                condition=Q(lat__range=(-90, 90), lon__range=(-180, 180)),
            ),
        ]

    @property
    def photo_url(self) -> str | None:
        if not self.photo.name:
            return None
        return f"/atms/{self.id}/photo?v={PurePath(self.photo.name).stem}"


class AtmListRevision(SingletonModel):
    """Versions the public list. Its row lock serialises every write that can change the list."""

    number = models.PositiveBigIntegerField(default=0)
    # Replaced by each write without only_atm_ids, which invalidates every cached entry.
    generation = models.UUIDField(default=uuid.uuid4)
