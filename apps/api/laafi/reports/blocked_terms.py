from collections.abc import Iterable

from laafi.core.text import normalize_words
from laafi.reports.models import BlockedTerm


def contains_any_term(text: str, normalized_terms: Iterable[str]) -> bool:
    """Match whole words, ignoring case, accents and punctuation."""
    padded_words = f" {normalize_words(text)} "
    return any(f" {term} " in padded_words for term in normalized_terms)


def contains_blocked_term(text: str) -> bool:
    return contains_any_term(text, BlockedTerm.objects.values_list("normalized_term", flat=True))
