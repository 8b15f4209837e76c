from django.db import models


class AtmState(models.TextChoices):
    OK = "OK"
    WARNING = "WARNING"
    ERROR = "ERROR"


class ReportKind(models.TextChoices):
    FAULT = "fault"
    WORKING = "working"
