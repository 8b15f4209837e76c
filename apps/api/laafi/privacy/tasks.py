from datetime import datetime, timedelta

from celery import shared_task
from django.db import connection, transaction
from django.db.models import F
from django.utils import timezone

from laafi.accounts.models import Profile, Role
from laafi.atms.services import increment_list_revision
from laafi.moderation.models import DeviceBlock, Flag
from laafi.reports.models import Mute, Report
from laafi.suggestions.models import Suggestion

DEVICE_ID_RETENTION = timedelta(days=90)


@shared_task
def detach_old_device_ids() -> None:
    """Remove the device ids older than DEVICE_ID_RETENTION, except the id of a blocked device."""
    cutoff = timezone.now() - DEVICE_ID_RETENTION
    for model in (Report, Suggestion):
        attached = model.objects.filter(created_at__lt=cutoff, device_user_id__isnull=False)
        attached.update(device_user_id=None, idempotency_key=None)
    # A device's voided reports share one voided_at, which can equal its Profile.blocked_at.
    voided = Report.objects.filter(created_at__lt=cutoff, voided_at__gt=F("created_at"))
    voided.update(voided_at=F("created_at"))
    Flag.objects.filter(created_at__lt=cutoff, device_id__isnull=False).update(device_id=None)
    Mute.objects.filter(created_at__lt=cutoff).delete()
    DeviceBlock.objects.filter(report__created_at__lt=cutoff).update(report=None)
    _delete_inactive_profiles(cutoff)
    _delete_expired_throttle_counters()


def _delete_expired_throttle_counters() -> None:
    # A counter holds a hashed address and request times, and DatabaseCache keeps expired rows
    # until its table is full.
    with connection.cursor() as cursor:
        cursor.execute("DELETE FROM core_cache WHERE expires < %s", [timezone.now()])


@transaction.atomic
def _delete_inactive_profiles(cutoff: datetime) -> None:
    # Reports and blocks write a Profile under this lock.
    increment_list_revision()
    devices = Profile.objects.filter(role=Role.PUBLIC)
    # last_report_at equals the created_at of a report, and would link it to the device again.
    devices.filter(last_report_at__lt=cutoff).update(last_report_at=None)
    devices.filter(last_report_at=None, blocked_at=None).delete()
