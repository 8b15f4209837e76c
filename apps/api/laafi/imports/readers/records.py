"""Turns one table row or GeoJSON feature into a candidate."""

import re
import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass

from laafi.atms.models import MAX_ATM_NAME_LENGTH, MAX_NOTE_LENGTH
from laafi.banks.models import MAX_BANK_NAME_LENGTH
from laafi.core.text import normalize_words
from laafi.imports.bank_directory import find_leading_bank_name
from laafi.imports.candidates import FileCandidate, ParsedPosition
from laafi.imports.readers.fields import Field, get_value

# Whitespace, and what PostgreSQL or the API would refuse: control characters and lone surrogates.
SEPARATORS = re.compile(r"[\s\x00-\x1f\x7f\u200b\ufeff\ud800-\udfff]+")
NULL_VALUES = {"-", "?", "#n/a", "n/a", "na", "nan", "null", "inconnu", "inconnue", "unknown"}
TRUE_VALUES = {"yes", "oui", "true", "vrai", "x"}
FALSE_VALUES = {"no", "non", "false", "faux", "0"}
BRANCH_TYPES = {"agence", "bank", "banque", "branch"}


@dataclass(frozen=True)
class Record:
    row_number: int
    # Results of clean_value, by the key that normalize_header gives.
    values: Mapping[str, str]
    position: ParsedPosition


def clean_value(value: str) -> str:
    text = unicodedata.normalize("NFC", SEPARATORS.sub(" ", value)).strip()
    return "" if text.lower() in NULL_VALUES else text


def create_candidate(record: Record) -> FileCandidate | None:
    """Return None for a record that is neither an ATM nor a branch that may have one."""
    amenity = get_value(record.values, Field.AMENITY).lower()
    has_atm = get_value(record.values, Field.HAS_ATM).lower()
    if amenity not in ("", "atm", "bank") or has_atm in FALSE_VALUES:
        return None
    operator = get_value(record.values, Field.BANK)
    if amenity and not operator:
        # OpenStreetMap often gives the bank only in `name`. Elsewhere it may be a landmark.
        operator = find_leading_bank_name(get_value(record.values, Field.NAME))
    site_type = amenity or normalize_words(get_value(record.values, Field.SITE_TYPE))
    return FileCandidate(
        row_number=record.row_number,
        name=_truncate_text(_get_name(record.values, operator), MAX_ATM_NAME_LENGTH),
        operator=_truncate_text(operator, MAX_BANK_NAME_LENGTH) or None,
        note=_truncate_text(get_value(record.values, Field.NOTE), MAX_NOTE_LENGTH) or None,
        is_branch=site_type in BRANCH_TYPES and not _is_true_or_count(has_atm),
        lat=record.position.lat,
        lon=record.position.lon,
        position_error=record.position.error,
    )


def _is_true_or_count(text: str) -> bool:
    return text.lower() in TRUE_VALUES or text.isdigit()


def _get_name(values: Mapping[str, str], operator: str) -> str:
    if name := get_value(values, Field.NAME):
        return name
    # In a bank's list, the column "GAB" holds either a flag or the ATM's name.
    label = get_value(values, Field.HAS_ATM)
    if label and not _is_true_or_count(label) and not get_value(values, Field.AMENITY):
        return label
    if locality := get_value(values, Field.LOCALITY) or get_value(values, Field.NOTE):
        return f"{operator or 'GAB'} {locality}"
    return f"GAB {operator}".strip()


def _truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"
