"""Matches the bank names of an import file to banks."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from laafi.banks.models import Bank
from laafi.core.text import normalize_words
from laafi.imports.known_banks import KNOWN_BANKS
from laafi.registry.short_names import derive_short_name

GENERIC_WORDS = {
    *("agence", "atm", "dab", "gab", "bank", "banque"),
    *("bf", "burkina", "faso", "sa", "du", "la"),
}
MAX_BANK_WORD_COUNT = 6


def _normalize_bank_name(name: str) -> str:
    words = normalize_words(name.replace(".", "")).split()
    return "".join([word for word in words if word not in GENERIC_WORDS] or words)


KNOWN_BANKS_BY_SPELLING = {
    _normalize_bank_name(spelling): bank
    for bank in KNOWN_BANKS
    for spelling in (bank.name, bank.short_name, *bank.aliases)
}


def find_leading_bank_name(text: str) -> str:
    """Return the name of the known bank that `text` starts with, or an empty string."""
    words = normalize_words(text).split()[:MAX_BANK_WORD_COUNT]
    for word_count in range(len(words), 0, -1):
        if bank := KNOWN_BANKS_BY_SPELLING.get(_normalize_bank_name(" ".join(words[:word_count]))):
            return bank.name
    return ""


def _get_bank_key(name: str) -> str:
    """Return a value that is equal for all the spellings of one bank."""
    spelling = _normalize_bank_name(name)
    # Files often append the abbreviation, as in "Bank of Africa (BOA)".
    known_bank = KNOWN_BANKS_BY_SPELLING.get(_normalize_bank_name(name.partition(" (")[0]))
    return _normalize_bank_name(known_bank.name) if known_bank else spelling


class BankDirectory:
    """The registered banks, and one unsaved Bank for each other bank that was looked up."""

    def __init__(self, banks: Sequence[Bank]) -> None:
        self._banks_by_id = {bank.id: bank for bank in banks}
        self._banks_by_name = {bank.name.lower(): bank for bank in banks}
        short_keys = [_get_bank_key(bank.short_name) for bank in banks]
        short_key_counts = Counter(short_keys)
        # A short name can be derived, so it counts only when no other bank can be meant.
        self._banks_by_key = {
            key: bank
            for key, bank in zip(short_keys, banks, strict=True)
            if short_key_counts[key] == 1 and key not in KNOWN_BANKS_BY_SPELLING
        } | {_get_bank_key(bank.name): bank for bank in banks}

    def get_registered_bank(self, bank_id: UUID) -> Bank | None:
        return self._banks_by_id.get(bank_id)

    def resolve_name(self, name: str) -> Bank | None:
        if bank := self._banks_by_name.get(name.lower()):
            return bank
        key = _get_bank_key(name)
        if not key:
            return None
        if key not in self._banks_by_key:
            known_bank = KNOWN_BANKS_BY_SPELLING.get(key)
            self._banks_by_key[key] = Bank(
                name=known_bank.name if known_bank else name,
                short_name=known_bank.short_name if known_bank else derive_short_name(name),
            )
        return self._banks_by_key[key]
