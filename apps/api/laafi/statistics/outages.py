"""Derives outages and servicing delays from the status transitions."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from itertools import zip_longest
from typing import NamedTuple

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, Q, QuerySet, Subquery, Value, Window
from django.db.models.functions import Coalesce, Lag

from laafi.atms.models import Atm
from laafi.operations.history import EPOCH, list_interventions, list_newest_transitions
from laafi.rules.choices import AtmState

ATMS_PER_FETCH = 250

# Offsets from the start of the period. Django decodes them several times faster than timestamps.
Interval = tuple[timedelta, timedelta]


class AtmOutages(NamedTuple):
    atm: Atm
    # The uninterrupted intervals in ERROR.
    outages: list[Interval]


def iterate_outages(*, atms: QuerySet[Atm], start: datetime, end: datetime) -> Iterator[AtmOutages]:
    """Yield each of `atms` with its outages, clipped to the interval from `start` to `end`."""
    state_at_start = list_newest_transitions("id").filter(started_at__lte=start).values("state")[:1]
    rows = (
        atms.select_related("bank")
        .alias(initial_state=Coalesce(Subquery(state_at_start), Value(AtmState.OK)))
        .annotate(starts_in_error=Q(initial_state=AtmState.ERROR))
        .annotate(boundaries=_select_boundaries(start, end))
    )
    for atm in rows.iterator(ATMS_PER_FETCH):
        boundaries = [timedelta(), *atm.boundaries] if atm.starts_in_error else atm.boundaries
        outages = zip_longest(boundaries[::2], boundaries[1::2], fillvalue=end - start)
        yield AtmOutages(atm, list(outages))


def _select_boundaries(start: datetime, end: datetime) -> ArraySubquery:
    """Select the offsets at which the outer ATM alternately entered and left ERROR."""
    was_error = Lag("is_error", default=OuterRef("starts_in_error"))
    return ArraySubquery(
        list_newest_transitions("id")
        .filter(started_at__gt=start, started_at__lte=end)
        .alias(is_error=Q(state=AtmState.ERROR))
        .alias(was_error=Window(was_error, order_by=["started_at", "id"]))
        .exclude(was_error=F("is_error"))
        .order_by("started_at")
        .values(offset=F("started_at") - start)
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
