from celery import shared_task
from django.db import transaction
from django.utils import timezone

from laafi.atms.models import Atm
from laafi.atms.services import increment_list_revision
from laafi.reports.transitions import find_unrecorded_statuses, publish_statuses, record_transitions


@shared_task
def record_elapsed_status_changes() -> None:
    """Record and publish the status changes caused by decay and expiry."""
    # The scan of the whole city runs outside the lock, so that it does not delay reports.
    statuses = find_unrecorded_statuses(atms=Atm.objects.all(), now=timezone.now())
    if not statuses:
        return
    atm_ids = [status.id for status in statuses]
    with transaction.atomic():
        now = increment_list_revision(only_atm_ids=atm_ids)
        atms = Atm.objects.filter(id__in=atm_ids)
        publish_statuses(atm_ids=record_transitions(atms=atms, now=now))
