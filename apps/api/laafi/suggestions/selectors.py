from django.db.models import QuerySet

from laafi.suggestions.models import Suggestion


def list_pending_suggestions() -> QuerySet[Suggestion]:
    return Suggestion.objects.filter(reviewed_at=None).order_by("created_at", "id")
