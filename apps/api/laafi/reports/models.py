from django.db import models
from django.db.models import Q
from django.utils import timezone

from laafi.accounts.models import User
from laafi.atms.models import Atm
from laafi.core.models import UUIDModel
from laafi.rules.choices import AtmState, ReportKind

MAX_COMMENT_LENGTH = 280
MAX_TERM_LENGTH = 60


class FaultReason(models.TextChoices):
    NO_CASH = "no_cash"
    NETWORK_ERROR = "network_error"
    SCREEN_OFF = "screen_off"
    CARD_RETAINED = "card_retained"
    ACCESS_CLOSED = "access_closed"


class CommentVisibility(models.TextChoices):
    VISIBLE = "visible"
    HELD = "held"
    HIDDEN = "hidden"


class Report(UUIDModel):
    atm = models.ForeignKey(Atm, models.PROTECT, related_name="reports", db_index=False)
    # Null once the retention task has detached the report from its device.
    device_user_id = models.UUIDField(null=True)
    kind = models.CharField(max_length=7, choices=ReportKind)
    fault_reason = models.CharField(max_length=20, choices=FaultReason, null=True)
    comment = models.CharField(max_length=MAX_COMMENT_LENGTH, null=True)
    comment_visibility = models.CharField(
        max_length=7, choices=CommentVisibility, default=CommentVisibility.VISIBLE
    )
    idempotency_key = models.UUIDField(null=True)
    voided_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(name="report_created", fields=["created_at"]),
            models.Index(name="report_atm_newest", fields=["atm", "-created_at"]),
            models.Index(
                name="report_moderated",
                fields=["comment_visibility", "-created_at"],
                condition=~Q(comment_visibility=CommentVisibility.VISIBLE),
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                name="report_idempotency_key_unique", fields=["device_user_id", "idempotency_key"]
            ),
            models.CheckConstraint(
                name="report_kind_valid", condition=Q(kind__in=ReportKind.values)
            ),
            models.CheckConstraint(name="report_comment_not_empty", condition=~Q(comment="")),
            models.CheckConstraint(
                name="report_fault_reason_only_on_fault",
                condition=Q(fault_reason__isnull=True) | Q(kind=ReportKind.FAULT),
            ),
        ]


class Intervention(UUIDModel):
    atm = models.ForeignKey(Atm, models.PROTECT, related_name="interventions", db_index=False)
    operator = models.ForeignKey(User, models.PROTECT, related_name="interventions", db_index=False)
    idempotency_key = models.UUIDField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(name="intervention_atm_newest", fields=["atm", "-created_at"])]
        constraints = [
            models.UniqueConstraint(
                name="intervention_idempotency_key_unique", fields=["operator", "idempotency_key"]
            )
        ]


class StatusTransition(models.Model):
    """A change of an ATM's state or score. Before its first one, an ATM is OK with score 0."""

    atm = models.ForeignKey(Atm, models.PROTECT, related_name="transitions", db_index=False)
    state = models.CharField(max_length=7, choices=AtmState)
    score = models.PositiveIntegerField()
    started_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(name="transition_started", fields=["started_at"]),
            models.Index(
                name="transition_atm_newest",
                fields=["atm", "-started_at", "-id"],
                include=["state"],
            ),
        ]
        constraints = [
            models.CheckConstraint(
                name="transition_state_valid", condition=Q(state__in=AtmState.values)
            )
        ]


class Mute(models.Model):
    """Hides the comments of one device from another."""

    viewer_device_id = models.UUIDField()
    author_device_id = models.UUIDField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="mute_unique", fields=["viewer_device_id", "author_device_id"]
            )
        ]


class BlockedTerm(UUIDModel):
    term = models.CharField(max_length=MAX_TERM_LENGTH)
    # The result of normalize_words(term).
    normalized_term = models.TextField(unique=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(name="blocked_term_not_empty", condition=~Q(normalized_term=""))
        ]
