import uuid

from django.db import models

SINGLETON_ID = 1


class UUIDModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class SingletonModel(models.Model):
    """A table of one row, which is created with its defaults on first use."""

    id = models.PositiveSmallIntegerField(primary_key=True, default=SINGLETON_ID, editable=False)

    class Meta:
        abstract = True
        constraints = [
            models.CheckConstraint(name="%(class)s_single_row", condition=models.Q(id=SINGLETON_ID))
        ]
