from django.db import models
from django.db.models.functions import Lower

from laafi.core.models import UUIDModel

MAX_BANK_NAME_LENGTH = 80
MAX_SHORT_NAME_LENGTH = 5


class Bank(UUIDModel):
    name = models.CharField(max_length=MAX_BANK_NAME_LENGTH)
    short_name = models.CharField(max_length=MAX_SHORT_NAME_LENGTH)

    class Meta:
        constraints = [
            models.UniqueConstraint(Lower("name"), name="bank_name_unique_ignoring_case"),
            models.CheckConstraint(name="bank_name_not_empty", condition=~models.Q(name="")),
        ]
