"""Adds to each ATM's status what an operator needs to prioritise repairs."""

from collections import Counter, defaultdict
from dataclasses import fields
from datetime import datetime
from uuid import UUID

from django.db.models import F, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce

from laafi.atms.models import Atm
from laafi.operations.history import EPOCH, list_newest_transitions, list_reports
from laafi.reports.statuses import get_statuses
from laafi.rules.choices import AtmState
from laafi.rules.selectors import get_params


def summarize_atms(*, atms: QuerySet[Atm], now: datetime) -> list[dict[str, object]]:
    """Return one summary for each of `atms`, in their order."""
    state_starts = _get_recorded_state_starts(atms)
    fault_reasons = _get_main_fault_reasons(atms, now)
    return [
        {
            # asdict() deep-copies each value, which dominates the time of a long list.
            **{field.name: getattr(status, field.name) for field in fields(status)},
            # Decay and expiry are recorded up to a minute late; until then, the state is new.
            "state_since": state_starts.get((status.id, status.state), now),
            "main_fault_reason": fault_reasons.get(status.id),
        }
        for status in get_statuses(atms=atms, now=now)
    ]


def _get_recorded_state_starts(atms: QuerySet[Atm]) -> dict[tuple[UUID, str], datetime]:
    """Map (ATM id, latest recorded state) to the time at which the ATM entered that state."""
    newest = list_newest_transitions("id")
    of_other_states = newest.exclude(state=OuterRef("recorded_state"))
    of_current_state = newest.filter(started_at__gt=OuterRef("other_state_at")).reverse()
    rows = (
        atms.annotate(recorded_state=Subquery(newest.values("state")[:1]))
        .annotate(
            other_state_at=Coalesce(Subquery(of_other_states.values("started_at")[:1]), EPOCH)
        )
        .annotate(entered_at=Subquery(of_current_state.values("started_at")[:1]))
        .values_list("id", "created_at", "recorded_state", "other_state_at", "entered_at")
    )
    state_starts: dict[tuple[UUID, str], datetime] = {}
    for atm_id, created_at, recorded_state, other_state_at, entered_at in rows:
        state = recorded_state or AtmState.OK
        has_always_been_ok = state == AtmState.OK and other_state_at == EPOCH
        state_starts[atm_id, state] = created_at if has_always_been_ok else entered_at
    return state_starts


def _get_main_fault_reasons(atms: QuerySet[Atm], now: datetime) -> dict[UUID, str | None]:
    """Map each ATM id to the most frequent reason of its counted reports; the newest wins a tie."""
    counted_reports = list_reports(atms=atms).filter(
        Q(atm__last_reset_at=None) | Q(created_at__gt=F("atm__last_reset_at")),
        created_at__gt=now - get_params().report_lifetime,
        fault_reason__isnull=False,
    )
    counts: defaultdict[UUID, Counter[str | None]] = defaultdict(Counter)
    for atm_id, reason in counted_reports.order_by("-created_at").values_list(
        "atm", "fault_reason"
    ):
        counts[atm_id][reason] += 1
    return {atm_id: counter.most_common(1)[0][0] for atm_id, counter in counts.items()}
