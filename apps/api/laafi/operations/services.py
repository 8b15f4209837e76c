from uuid import UUID

from django.db import transaction

from laafi.accounts.models import User
from laafi.atms.models import Atm
from laafi.atms.selectors import check_atm_active, get_atm
from laafi.atms.services import increment_list_revision
from laafi.core.errors import ApiError, ErrorCode
from laafi.reports.models import Intervention
from laafi.reports.transitions import publish_statuses, record_transitions


@transaction.atomic
def record_intervention(*, atm_id: UUID, operator: User, idempotency_key: UUID | None) -> bool:
    """Reset the ATM's score. Return False, and reset nothing, for a replayed `idempotency_key`."""
    now = increment_list_revision(only_atm_ids=[atm_id])
    if _is_replay(atm_id, operator, idempotency_key):
        return False
    check_atm_active(get_atm(atm_id=atm_id))

    Intervention.objects.create(
        atm_id=atm_id, operator=operator, idempotency_key=idempotency_key, created_at=now
    )
    atms = Atm.objects.filter(id=atm_id)
    atms.update(last_reset_at=now)
    record_transitions(atms=atms, now=now)
    publish_statuses(atm_ids=[atm_id])
    return True


def _is_replay(atm_id: UUID, operator: User, idempotency_key: UUID | None) -> bool:
    if idempotency_key is None:
        return False
    stored = operator.interventions.filter(idempotency_key=idempotency_key).first()
    if stored is not None and stored.atm_id != atm_id:
        raise ApiError(ErrorCode.CONFLICT, "Idempotency-Key was already used with another atm_id")
    return stored is not None
