from collections.abc import Collection
from datetime import datetime
from uuid import UUID, uuid4

from django.utils import timezone

from laafi.atms.models import Atm, AtmListRevision
from laafi.core.models import SINGLETON_ID


def increment_list_revision(*, only_atm_ids: Collection[UUID] | None = None) -> datetime:
    """Lock and increment the list revision, and return the time read after taking the lock.

    Call it first in every transaction that can change the body of GET /atms. The lock lasts until
    the transaction ends, so the returned times follow commit order. A write that changes nothing
    but the status of `only_atm_ids` keeps the cached entries of the other ATMs valid.
    """
    revision, _ = AtmListRevision.objects.select_for_update().get_or_create(id=SINGLETON_ID)
    revision.number += 1
    if only_atm_ids is None:
        revision.generation = uuid4()
    else:
        Atm.objects.filter(id__in=only_atm_ids).update(revision_number=revision.number)
    revision.save()
    return timezone.now()
