import logging
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused

from django.db import transaction
from django.db.models import Max, Q, QuerySet
from django.utils import timezone

from laafi.accounts.mail import send_localized_mail
from laafi.accounts.models import User
from laafi.accounts.selectors import list_operators
from laafi.alerts.digest import build_digest
from laafi.alerts.models import AlertCursor
from laafi.alerts.selectors import list_unsent_outages
from laafi.reports.models import StatusTransition

logger = logging.getLogger(__name__)

MIN_DIGEST_INTERVAL = timedelta(minutes=15)


def send_due_digests() -> None:
    """Mail each operator their unsent outages. A failure leaves them for a later call."""
    until_id = StatusTransition.objects.aggregate(last_id=Max("id", default=0))["last_id"]
    AlertCursor.objects.bulk_create(
        (AlertCursor(operator=operator) for operator in list_operators()), ignore_conflicts=True
    )
    cursors = AlertCursor.objects.filter(last_transition_id__lt=until_id)
    is_subscribed = Q(operator__is_active=True, operator__outage_alerts_enabled=True)
    # Advancing these cursors means that enabling alerts sends no backlog.
    cursors.exclude(is_subscribed).update(last_transition_id=until_id)
    due_cursors = cursors.filter(is_subscribed).exclude(
        last_attempt_at__gt=timezone.now() - MIN_DIGEST_INTERVAL
    )
    # One query per cursor has constant bounds. A join of all cursors scans every transition.
    for operator_id in due_cursors.values_list("operator", flat=True):
        try:
            _process_cursor(due_cursors.filter(operator=operator_id), until_id)
        except OSError as error:
            # Each further attempt could wait for EMAIL_TIMEOUT.
            logger.warning("Digests postponed, SMTP server unavailable: %s", error)
            return


@transaction.atomic
def _process_cursor(cursor_query: QuerySet[AlertCursor], until_id: int) -> None:
    # The row lock keeps a concurrent worker from sending the same digest.
    locking_query = cursor_query.select_for_update(skip_locked=True, of=["self"])
    cursor = locking_query.select_related("operator__profile__bank").first()
    if cursor is None:
        return
    outages = list_unsent_outages(cursor=cursor, until_id=until_id)
    try:
        if outages.exists():
            cursor.last_attempt_at = timezone.now()
            _send_digest(cursor.operator, outages)
        cursor.last_transition_id = until_id
    except (SMTPRecipientsRefused, SMTPDataError):
        logger.warning("The SMTP server refused the digest for %s", cursor.operator.email)
    cursor.save()


def _send_digest(operator: User, outages: QuerySet[StatusTransition]) -> None:
    entries = build_digest(outages=outages, language=operator.language, now=timezone.now())
    send_localized_mail(
        user=operator, template_name="alerts/outage_digest", context={"entries": entries}
    )
