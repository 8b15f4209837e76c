from datetime import datetime

from django.utils import timezone

from laafi.atms.models import AtmListRevision
from laafi.core.models import SINGLETON_ID


def increment_list_revision() -> datetime:
    """Lock and increment the list revision, and return the time read after taking the lock.

    Call it first in every transaction that can change the body of GET /atms. The lock lasts until
    the transaction ends, so the returned times follow commit order.
    """
    revision, _ = AtmListRevision.objects.select_for_update().get_or_create(id=SINGLETON_ID)
    revision.number += 1
    revision.changed_at = timezone.now()
    revision.save()
    return revision.changed_at
