from dataclasses import dataclass

from laafi.reports.models import FaultReason


@dataclass(frozen=True)
class FaultEvent:
    age_minutes: float
    reason: FaultReason | None = None
    comment: str | None = None


@dataclass(frozen=True)
class WorkingEvent:
    age_minutes: float
    comment: str | None = None


@dataclass(frozen=True)
class InterventionEvent:
    age_minutes: float


Event = FaultEvent | WorkingEvent | InterventionEvent
