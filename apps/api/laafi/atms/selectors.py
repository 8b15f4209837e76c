from typing import NamedTuple
from uuid import UUID

from laafi.atms.models import Atm, AtmListRevision
from laafi.core.errors import ApiError, ErrorCode


class ListRevision(NamedTuple):
    generation: UUID | None
    number: int


def get_atm(*, atm_id: UUID) -> Atm:
    """Return the ATM, active or retired, or raise `not_found`."""
    try:
        return Atm.objects.get(id=atm_id)
    except Atm.DoesNotExist:
        raise ApiError(ErrorCode.NOT_FOUND, f"atm_id={atm_id} does not exist") from None


def check_atm_active(atm: Atm) -> None:
    if not atm.active:
        raise ApiError(ErrorCode.ATM_RETIRED, f"atm_id={atm.id} is retired")


def get_list_revision() -> ListRevision:
    rows = AtmListRevision.objects.values_list("generation", "number")
    return ListRevision(*rows[0]) if rows else ListRevision(generation=None, number=0)
