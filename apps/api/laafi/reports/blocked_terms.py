from laafi.core.text import normalize_words
from laafi.reports.models import BlockedTerm


def contains_blocked_term(text: str) -> bool:
    """Match whole words, ignoring case, accents and punctuation."""
    padded_words = f" {normalize_words(text)} "
    terms = BlockedTerm.objects.values_list("normalized_term", flat=True)
    return any(f" {term} " in padded_words for term in terms)
