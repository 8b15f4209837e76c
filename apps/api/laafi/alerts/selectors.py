from django.db.models import Exists, OuterRef, QuerySet, Subquery, Value
from django.db.models.functions import Coalesce

from laafi.alerts.models import AlertCursor
from laafi.operations.history import list_newest_transitions
from laafi.reports.models import Report, StatusTransition
from laafi.rules.choices import AtmState


def list_unsent_outages(*, cursor: AlertCursor, until_id: int) -> QuerySet[StatusTransition]:
    """Return the transitions by which an active ATM entered ERROR from another state.

    An outage that ended when an admin voided its reports was false, and is left out.
    """
    earlier = list_newest_transitions("atm").filter(id__lt=OuterRef("id"))
    later = list_newest_transitions("atm").filter(id__gt=OuterRef("id")).reverse()
    voided_at_end = Report.objects.filter(atm=OuterRef("atm"), voided_at=OuterRef("ended_at"))
    return (
        StatusTransition.objects.filter(id__gt=cursor.last_transition_id, id__lte=until_id)
        .filter(state=AtmState.ERROR, started_at__gte=cursor.operator.created_at)
        .filter(atm__bank=cursor.operator.profile.bank_id, atm__active=True)
        .alias(previous_state=Coalesce(Subquery(earlier.values("state")[:1]), Value(AtmState.OK)))
        .exclude(previous_state=AtmState.ERROR)
        .alias(ended_at=Subquery(later.exclude(state=AtmState.ERROR).values("started_at")[:1]))
        .exclude(Exists(voided_at_end))
    )
