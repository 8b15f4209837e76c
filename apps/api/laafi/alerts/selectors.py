from datetime import datetime
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet, Subquery, Value
from django.db.models.functions import Coalesce

from laafi.alerts.models import AlertCursor
from laafi.operations.history import list_newest_transitions
from laafi.reports.models import Report, StatusTransition
from laafi.rules.choices import AtmState


def list_outage_starts(
    *,
    bank_id: UUID | OuterRef | None,
    since: datetime | OuterRef,
    after_id: int | OuterRef,
    until_id: int,
) -> QuerySet[StatusTransition]:
    """Return the transitions by which an active ATM entered ERROR from another state.

    An outage that ended when an admin voided its reports was false, and is left out.
    """
    earlier = list_newest_transitions("atm").filter(id__lt=OuterRef("id"))
    later = list_newest_transitions("atm").filter(id__gt=OuterRef("id")).reverse()
    voided_at_end = Report.objects.filter(atm=OuterRef("atm"), voided_at=OuterRef("ended_at"))
    return (
        StatusTransition.objects.filter(atm__bank=bank_id, atm__active=True, state=AtmState.ERROR)
        .filter(started_at__gte=since, id__gt=after_id, id__lte=until_id)
        .alias(previous_state=Coalesce(Subquery(earlier.values("state")[:1]), Value(AtmState.OK)))
        .exclude(previous_state=AtmState.ERROR)
        .alias(ended_at=Subquery(later.exclude(state=AtmState.ERROR).values("started_at")[:1]))
        .exclude(Exists(voided_at_end))
    )


def list_cursors_with_unsent_outages(*, until_id: int) -> QuerySet[AlertCursor]:
    unsent_outages = list_outage_starts(
        bank_id=OuterRef("operator__profile__bank"),
        since=OuterRef("operator__created_at"),
        after_id=OuterRef("last_transition_id"),
        until_id=until_id,
    )
    return AlertCursor.objects.filter(
        Exists(unsent_outages), operator__is_active=True, operator__outage_alerts_enabled=True
    )
