"""Stores and publishes status changes."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import OuterRef, QuerySet, Subquery
from django.utils import timezone

from laafi.atms.models import Atm
from laafi.realtime.events import Event, publish_event
from laafi.reports.models import StatusTransition
from laafi.reports.serializers import AtmStatusEventSerializer
from laafi.reports.statuses import AtmStatus, get_statuses
from laafi.rules.choices import AtmState

INITIAL_STATE_AND_SCORE = (AtmState.OK, 0)


def find_unrecorded_statuses(*, atms: QuerySet[Atm], now: datetime) -> list[AtmStatus]:
    """Return the statuses whose state or score differs from the ATM's latest transition."""
    newest = StatusTransition.objects.filter(atm=OuterRef("id")).order_by("-started_at", "-id")
    latest_ids = atms.values(transition_id=Subquery(newest.values("id")[:1]))
    latest = StatusTransition.objects.filter(id__in=latest_ids)
    recorded = {
        atm_id: (state, score)
        for atm_id, state, score in latest.values_list("atm_id", "state", "score")
    }
    return [
        status
        for status in get_statuses(atms=atms, now=now)
        if (status.state, status.score) != recorded.get(status.id, INITIAL_STATE_AND_SCORE)
    ]


def record_transitions(*, atms: QuerySet[Atm], now: datetime) -> list[UUID]:
    """Append a transition for each of `atms` whose status changed, and return their ids.

    `now` is the result of `increment_list_revision` in the current transaction.
    """
    statuses = find_unrecorded_statuses(atms=atms, now=now)
    StatusTransition.objects.bulk_create(
        StatusTransition(atm_id=status.id, state=status.state, score=status.score, started_at=now)
        for status in statuses
    )
    return [status.id for status in statuses]


def publish_statuses(*, atm_ids: Collection[UUID]) -> None:
    """Emit `atm:status` for each active ATM of `atm_ids` after the transaction commits.

    The status is computed after the commit, so that its `computed_at` is later than that of any
    read that missed the write.
    """

    def compute_and_publish() -> None:
        atms = Atm.objects.filter(id__in=atm_ids, active=True)
        statuses = get_statuses(atms=atms, now=timezone.now())
        serializer = AtmStatusEventSerializer()
        for status in statuses:
            publish_event(Event.ATM_STATUS, serializer.to_representation(status))

    transaction.on_commit(compute_and_publish, robust=True)
