from django.db.models import Exists, OuterRef, QuerySet, Subquery, Value
from django.db.models.functions import Coalesce

from laafi.alerts.models import AlertCursor
from laafi.operations.history import list_newest_transitions
from laafi.reports.models import StatusTransition
from laafi.rules.choices import AtmState


def list_unsent_outages(*, cursor: AlertCursor, until_id: int) -> QuerySet[StatusTransition]:
    return _list_outage_starts(until_id).filter(
        id__gt=cursor.last_transition_id,
        started_at__gte=cursor.operator.created_at,
        atm__bank=cursor.operator.profile.bank,
    )


def list_cursors_with_unsent_outages(*, until_id: int) -> QuerySet[AlertCursor]:
    unsent_outages = _list_outage_starts(until_id).filter(
        id__gt=OuterRef("last_transition_id"),
        started_at__gte=OuterRef("operator__created_at"),
        atm__bank=OuterRef("operator__profile__bank"),
    )
    return AlertCursor.objects.filter(
        Exists(unsent_outages), operator__is_active=True, operator__outage_alerts_enabled=True
    )


def _list_outage_starts(until_id: int) -> QuerySet[StatusTransition]:
    """Return the transitions by which an active ATM entered ERROR from another state."""
    earlier = list_newest_transitions("atm").filter(id__lt=OuterRef("id"))
    previous_state = Coalesce(Subquery(earlier.values("state")[:1]), Value(AtmState.OK))
    return (
        StatusTransition.objects.filter(id__lte=until_id, state=AtmState.ERROR, atm__active=True)
        .alias(previous_state=previous_state)
        .exclude(previous_state=AtmState.ERROR)
    )
