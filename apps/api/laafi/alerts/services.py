import logging
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from uuid import UUID

from django.db import transaction
from django.db.models import Max, QuerySet
from django.utils import timezone

from laafi.accounts.mail import send_localized_mail
from laafi.accounts.selectors import list_operators
from laafi.alerts.digest import build_digest
from laafi.alerts.models import AlertCursor
from laafi.alerts.selectors import list_cursors_with_unsent_outages, list_outage_starts
from laafi.reports.models import StatusTransition

logger = logging.getLogger(__name__)

MIN_DIGEST_INTERVAL = timedelta(minutes=15)


def send_due_digests() -> None:
    """Mail each operator their unsent outages. A failure leaves them for a later call."""
    until_id = StatusTransition.objects.aggregate(last_id=Max("id", default=0))["last_id"]
    _advance_idle_cursors(until_id)
    for operator_id in _list_due_cursors(until_id).values_list("operator", flat=True):
        try:
            _send_digest(operator_id, until_id)
        except OSError as error:
            # Each further attempt could wait for EMAIL_TIMEOUT.
            logger.warning("Digests postponed, SMTP server unavailable: %s", error)
            return


def _advance_idle_cursors(until_id: int) -> None:
    """Skip the transitions that need no mail, so that enabling alerts sends no backlog."""
    AlertCursor.objects.bulk_create(
        (AlertCursor(operator=operator) for operator in list_operators()), ignore_conflicts=True
    )
    AlertCursor.objects.filter(last_transition_id__lt=until_id).exclude(
        pk__in=list_cursors_with_unsent_outages(until_id=until_id).values("pk")
    ).update(last_transition_id=until_id)


def _list_due_cursors(until_id: int) -> QuerySet[AlertCursor]:
    cursors = list_cursors_with_unsent_outages(until_id=until_id)
    return cursors.exclude(last_attempt_at__gt=timezone.now() - MIN_DIGEST_INTERVAL)


@transaction.atomic
def _send_digest(operator_id: UUID, until_id: int) -> None:
    # The row lock keeps a concurrent worker from sending the same digest.
    due_cursors = _list_due_cursors(until_id).select_for_update(skip_locked=True, of=["self"])
    cursor = due_cursors.select_related("operator__profile__bank").filter(pk=operator_id).first()
    if cursor is None:
        return
    now = timezone.now()
    outages = list_outage_starts(
        bank_id=cursor.operator.profile.bank_id,
        since=cursor.operator.created_at,
        after_id=cursor.last_transition_id,
        until_id=until_id,
    )
    entries = build_digest(outages=outages, language=cursor.operator.language, now=now)
    try:
        send_localized_mail(
            user=cursor.operator, template_name="alerts/outage_digest", context={"entries": entries}
        )
    except (SMTPRecipientsRefused, SMTPDataError):
        logger.warning("The SMTP server refused the digest for %s", cursor.operator.email)
    else:
        cursor.last_transition_id = until_id
    cursor.last_attempt_at = now
    cursor.save()
