import re

from laafi.banks.models import MAX_SHORT_NAME_LENGTH
from laafi.core.text import normalize_words

PREFIX_LENGTH = 3
STOP_WORDS = {"d", "de", "des", "du", "et", "for", "l", "la", "le", "pour", "the"}
LEADING_ACRONYM = re.compile(rf"[A-Z]{{2,{MAX_SHORT_NAME_LENGTH}}}\b")


def derive_short_name(name: str) -> str:
    """Return the leading acronym of `name`, else its initials, else the prefix of its only word."""
    acronym = LEADING_ACRONYM.match(name)
    is_uppercase_phrase = name.isupper() and " " in name
    if acronym and not is_uppercase_phrase:
        return acronym.group()
    words = [word for word in normalize_words(name).split() if word not in STOP_WORDS] or [name]
    if len(words) == 1:
        return words[0].upper()[:PREFIX_LENGTH]
    return "".join(word[0] for word in words).upper()[:MAX_SHORT_NAME_LENGTH]
