from typing import TypedDict, Unpack
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from laafi.atms.services import increment_list_revision
from laafi.banks.models import Bank
from laafi.core.errors import ApiError, ErrorCode
from laafi.core.text import normalize_words
from laafi.realtime.events import Event, publish_event
from laafi.registry.short_names import derive_short_name


class BankChanges(TypedDict, total=False):
    name: str
    short_name: str | None


@transaction.atomic
def create_bank(*, name: str, short_name: str | None = None) -> Bank:
    increment_list_revision()
    return _save_bank(Bank(), name=name, short_name=short_name)


@transaction.atomic
def update_bank(*, bank_id: UUID, **changes: Unpack[BankChanges]) -> Bank:
    increment_list_revision()
    bank = get_object_or_404(Bank, id=bank_id)
    return _save_bank(
        bank,
        name=changes.get("name", bank.name),
        short_name=changes.get("short_name", bank.short_name),
    )


def _save_bank(bank: Bank, *, name: str, short_name: str | None) -> Bank:
    # The caller's revision lock serialises this check with the write.
    other_names = Bank.objects.exclude(id=bank.id).values_list("name", flat=True)
    if normalize_words(name) in map(normalize_words, other_names):
        raise ApiError(
            ErrorCode.VALIDATION_ERROR,
            f"name={name!r} matches another bank, ignoring case, accents and punctuation",
            field_errors={"name": ["unique"]},
        )
    bank.name = name
    bank.short_name = short_name or derive_short_name(name)
    bank.save()
    publish_event(Event.ATMS_CHANGED)
    return bank
