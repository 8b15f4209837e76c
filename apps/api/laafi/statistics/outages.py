"""Derives outages and servicing delays from the status transitions."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db.models import F, OuterRef, Q, QuerySet, Subquery, Window
from django.db.models.functions import Coalesce, Lag

from laafi.atms.models import Atm
from laafi.operations.history import EPOCH, list_interventions, list_newest_transitions
from laafi.reports.models import StatusTransition
from laafi.rules.choices import AtmState


class Outage(NamedTuple):
    """An uninterrupted interval in ERROR."""

    atm_id: UUID
    start: datetime
    end: datetime


def iterate_outages(*, atms: QuerySet[Atm], start: datetime, end: datetime) -> Iterator[Outage]:
    """Yield the outages that overlap the interval from `start` to `end`, clipped to it."""
    state_at_start = list_newest_transitions("id").filter(started_at__lte=start).values("state")[:1]
    atms_in_error = atms.alias(state=Subquery(state_at_start)).filter(state=AtmState.ERROR)
    open_starts = dict.fromkeys(atms_in_error.values_list("id", flat=True), start)

    for atm_id, is_error, started_at in _iterate_boundaries(atms, start, end):
        if is_error:
            open_starts.setdefault(atm_id, started_at)
        elif atm_id in open_starts:
            yield Outage(atm_id, open_starts.pop(atm_id), started_at)
    for atm_id, open_start in open_starts.items():
        yield Outage(atm_id, open_start, end)


def _iterate_boundaries(
    atms: QuerySet[Atm], start: datetime, end: datetime
) -> Iterator[tuple[UUID, bool, datetime]]:
    """Yield each ATM's first transition, then those that enter or leave ERROR, oldest first."""
    is_error = Q(state=AtmState.ERROR)
    return (
        StatusTransition.objects.filter(atm__in=atms, started_at__gt=start, started_at__lte=end)
        .annotate(is_error=is_error)
        .alias(
            was_error=Window(
                Lag("is_error", default=~is_error),
                partition_by="atm",
                order_by=["started_at", "id"],
            )
        )
        .exclude(was_error=F("is_error"))
        .order_by("atm", "started_at", "id")
        .values_list("atm", "is_error", "started_at")
        .iterator()
    )


def list_servicing_delays(*, atms: QuerySet[Atm], start: datetime) -> list[timedelta]:
    """For each intervention since `start`, the time since the first ERROR after the last OK.

    An outage that has decayed to WARNING still awaits servicing. An intervention on an ATM that
    has not been in ERROR since it was last OK has no delay.
    """
    earlier = list_newest_transitions("atm").filter(started_at__lt=OuterRef("created_at"))
    last_ok = earlier.filter(state=AtmState.OK)
    first_error = earlier.filter(state=AtmState.ERROR, started_at__gt=OuterRef("ok_at")).reverse()
    rows = (
        list_interventions(atms=atms)
        .filter(created_at__gte=start)
        .annotate(ok_at=Coalesce(Subquery(last_ok.values("started_at")[:1]), EPOCH))
        .values_list("created_at", Subquery(first_error.values("started_at")[:1]))
    )
    return [serviced_at - error_at for serviced_at, error_at in rows.iterator() if error_at]
