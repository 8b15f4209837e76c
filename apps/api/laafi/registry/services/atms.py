from typing import TypedDict
from uuid import UUID, uuid4

from django.db import transaction

from laafi.atms.models import Atm
from laafi.atms.selectors import get_atm
from laafi.atms.services import increment_list_revision
from laafi.banks.models import Bank
from laafi.realtime.events import Event, publish_event
from laafi.rules.city_bounds import check_inside_city
from laafi.rules.selectors import get_params


class AtmFields(TypedDict, total=False):
    name: str
    bank: Bank
    lat: float
    lon: float
    note: str | None
    active: bool


@transaction.atomic
def create_atm(*, fields: AtmFields, idempotency_key: UUID | None) -> tuple[Atm, bool]:
    """Return the ATM, and whether it was created.

    `idempotency_key` becomes the id. A retry updates that ATM, so a correction made between two
    attempts is kept.
    """
    now = increment_list_revision()
    atm_id = idempotency_key or uuid4()
    stored_atm = Atm.objects.filter(id=atm_id).first()
    atm = stored_atm or Atm(id=atm_id, created_at=now)
    _save_atm(atm, fields)
    return atm, stored_atm is None


@transaction.atomic
def update_atm(*, atm_id: UUID, fields: AtmFields) -> Atm:
    increment_list_revision()
    atm = get_atm(atm_id=atm_id)
    _save_atm(atm, fields)
    return atm


def _save_atm(atm: Atm, fields: AtmFields) -> None:
    previous_position = (atm.lat, atm.lon)
    for field_name, value in fields.items():
        setattr(atm, field_name, value)
    # A retired ATM can lie outside bounds that were narrowed later, and stays editable.
    if atm.active or (atm.lat, atm.lon) != previous_position:
        check_inside_city(lat=atm.lat, lon=atm.lon, params=get_params())
    atm.save()
    publish_event(Event.ATMS_CHANGED)
