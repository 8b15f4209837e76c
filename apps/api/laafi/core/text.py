import re
import unicodedata

LIGATURES = str.maketrans({"œ": "oe", "æ": "ae"})
# Combining marks (accents) and format characters (zero-width spaces, soft hyphens).
IGNORED_CATEGORIES = {"Mn", "Cf"}


def normalize_words(text: str) -> str:
    """Return the words of `text` in lower case, without accents, separated by single spaces."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(LIGATURES)
    unaccented = "".join(
        character
        for character in decomposed
        if unicodedata.category(character) not in IGNORED_CATEGORIES
    )
    return " ".join(re.findall(r"[^\W_]+", unaccented))
