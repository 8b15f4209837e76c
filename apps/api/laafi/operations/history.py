"""The reports, interventions and transitions that bank staff may read."""

from datetime import UTC, datetime
from typing import TYPE_CHECKING, TypedDict

from django.db.models import Case, F, OuterRef, QuerySet, When

from laafi.atms.models import Atm
from laafi.reports.models import CommentVisibility, Intervention, Report, StatusTransition

if TYPE_CHECKING:
    from django_stubs_ext import WithAnnotations

# Precedes every transition.
EPOCH = datetime.fromtimestamp(0, UTC)


class VisibleComment(TypedDict):
    visible_comment: str | None


def list_reports(*, atms: QuerySet[Atm]) -> "QuerySet[WithAnnotations[Report, VisibleComment]]":
    """Return the reports that are not voided. Read `visible_comment`, never `comment`."""
    is_visible = When(comment_visibility=CommentVisibility.VISIBLE, then=F("comment"))
    reports = Report.objects.filter(atm__in=atms, voided_at=None)
    return reports.annotate(visible_comment=Case(is_visible))


def list_interventions(*, atms: QuerySet[Atm]) -> QuerySet[Intervention]:
    return Intervention.objects.filter(atm__in=atms).select_related("operator__profile")


def list_newest_transitions(outer_atm_field: str) -> QuerySet[StatusTransition]:
    """Return a subquery on the transitions of the ATM in `outer_atm_field`, newest first."""
    transitions = StatusTransition.objects.filter(atm=OuterRef(outer_atm_field))
    return transitions.order_by("-started_at", "-id")
