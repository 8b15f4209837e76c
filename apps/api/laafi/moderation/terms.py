from django.db import transaction
from rest_framework.exceptions import ValidationError

from laafi.core.text import normalize_words
from laafi.moderation.selectors import list_unexpired_reports
from laafi.reports.blocked_terms import contains_any_term
from laafi.reports.models import BlockedTerm, CommentVisibility


@transaction.atomic
def add_blocked_term(*, term: str) -> BlockedTerm:
    """Store `term`, and hold the comments on display that contain it."""
    normalized_term = normalize_words(term)
    if not normalized_term:
        raise ValidationError({"term": "This field needs a letter or a digit."}, code="no_words")
    blocked_term, is_new = BlockedTerm.objects.get_or_create(
        normalized_term=normalized_term, defaults={"term": term}
    )
    if not is_new:
        raise ValidationError({"term": "This term is already blocked."}, code="unique")
    _hold_matching_comments(normalized_term)
    return blocked_term


def _hold_matching_comments(normalized_term: str) -> None:
    displayed = list_unexpired_reports().filter(
        comment__isnull=False, comment_visibility=CommentVisibility.VISIBLE
    )
    matching_ids = [
        report_id
        for report_id, comment in displayed.values_list("id", "comment")
        if comment and contains_any_term(comment, [normalized_term])
    ]
    displayed.filter(id__in=matching_ids).update(comment_visibility=CommentVisibility.HELD)
