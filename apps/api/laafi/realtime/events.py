from enum import StrEnum

from django.db import transaction

from laafi.realtime.emitters import Payload, emit_event


class Event(StrEnum):
    ATM_STATUS = "atm:status"
    ATMS_CHANGED = "atms:changed"
    PARAMS_CHANGED = "params:changed"


def publish_event(event: Event, payload: Payload | None = None) -> None:
    """Send `event` to every client after the current transaction commits. A failure is logged."""
    transaction.on_commit(lambda: emit_event(event.value, dict(payload or {})), robust=True)
