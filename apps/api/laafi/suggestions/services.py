from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from laafi.accounts.models import Profile
from laafi.accounts.permissions import check_device_not_blocked
from laafi.atms.models import Atm
from laafi.banks.models import Bank
from laafi.core.errors import ApiError, ErrorCode
from laafi.registry.services.atms import AtmFields, create_atm
from laafi.rules.city_bounds import check_inside_city
from laafi.rules.selectors import get_params
from laafi.suggestions.models import Suggestion

DAILY_LIMIT = 5


@dataclass(frozen=True)
class SuggestionInput:
    lat: float
    lon: float
    bank: Bank | None = None
    note: str | None = None


@transaction.atomic
def submit_suggestion(
    *, suggestion: SuggestionInput, device_id: UUID, idempotency_key: UUID | None
) -> None:
    """Store a suggestion. A replay of `idempotency_key` updates it while it is pending."""
    # The profile's row lock serialises the daily count with the insert.
    profile, _ = Profile.objects.select_for_update().get_or_create(user_id=device_id)
    check_device_not_blocked(profile)
    check_inside_city(lat=suggestion.lat, lon=suggestion.lon, params=get_params())

    device_suggestions = Suggestion.objects.filter(device_user_id=device_id)
    replayed = device_suggestions.filter(idempotency_key=idempotency_key)
    if idempotency_key is not None and replayed.exists():
        replayed.filter(reviewed_at=None).update(**vars(suggestion))
        return
    if device_suggestions.filter(created_at__date=timezone.localdate()).count() >= DAILY_LIMIT:
        raise ApiError(
            ErrorCode.SUGGESTION_LIMIT, f"The device has sent {DAILY_LIMIT} suggestions today"
        )
    Suggestion.objects.create(
        **vars(suggestion), device_user_id=device_id, idempotency_key=idempotency_key
    )


@transaction.atomic
def accept_suggestion(
    *, suggestion_id: UUID, fields: AtmFields, idempotency_key: UUID | None
) -> tuple[Atm, bool]:
    """Create the ATM and close the suggestion. Return the result of `create_atm`."""
    # create_atm takes the revision lock, which must precede row locks. A refusal rolls it back.
    atm, is_created = create_atm(fields=fields, idempotency_key=idempotency_key)
    suggestion = _lock_suggestion(suggestion_id)
    is_replay = idempotency_key is not None and suggestion.atm_id == idempotency_key
    if suggestion.reviewed_at is not None and not is_replay:
        raise ApiError(ErrorCode.CONFLICT, f"suggestion_id={suggestion_id} is already reviewed")
    suggestion.atm = atm
    suggestion.reviewed_at = timezone.now()
    suggestion.save(update_fields=["atm", "reviewed_at"])
    return atm, is_created


@transaction.atomic
def dismiss_suggestion(*, suggestion_id: UUID) -> None:
    suggestion = _lock_suggestion(suggestion_id)
    if suggestion.atm_id is not None:
        raise ApiError(ErrorCode.CONFLICT, f"suggestion_id={suggestion_id} is already accepted")
    suggestion.reviewed_at = timezone.now()
    suggestion.save(update_fields=["reviewed_at"])


def _lock_suggestion(suggestion_id: UUID) -> Suggestion:
    return get_object_or_404(Suggestion.objects.select_for_update(), id=suggestion_id)
