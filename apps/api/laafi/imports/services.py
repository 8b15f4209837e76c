from collections.abc import Sequence
from dataclasses import dataclass

from django.db import transaction

from laafi.atms.models import Atm
from laafi.atms.services import increment_list_revision
from laafi.banks.models import Bank
from laafi.core.errors import ApiError, ErrorCode
from laafi.imports.candidates import Candidate
from laafi.imports.reviews import Review, ReviewStatus, review_candidates
from laafi.realtime.events import Event, publish_event
from laafi.rules.city_bounds import check_inside_city
from laafi.rules.models import Params
from laafi.rules.selectors import get_params


@dataclass(frozen=True)
class ImportResult:
    created_count: int
    duplicate_count: int


@transaction.atomic
def import_candidates(*, candidates: Sequence[Candidate]) -> ImportResult:
    """Create the ATMs and their missing banks, or nothing when one candidate is refused.

    Duplicates are skipped under the list revision's lock, so a repeated call creates nothing.
    """
    increment_list_revision()
    params = get_params()
    reviews = review_candidates(candidates=candidates, params=params)
    atms = [
        _build_atm(review, index, params)
        for index, review in enumerate(reviews)
        if review.status != ReviewStatus.DUPLICATE
    ]
    registered_bank_ids = {review.registered_bank_id for review in reviews}
    Bank.objects.bulk_create({atm.bank for atm in atms if atm.bank_id not in registered_bank_ids})
    Atm.objects.bulk_create(atms)
    if atms:
        publish_event(Event.ATMS_CHANGED)
    return ImportResult(created_count=len(atms), duplicate_count=len(candidates) - len(atms))


def _build_atm(review: Review, index: int, params: Params) -> Atm:
    candidate = review.candidate
    lat, lon = candidate.lat, candidate.lon
    if lat is None or lon is None:
        raise _create_field_error(index, "lat" if lat is None else "lon", "required")
    check_inside_city(lat=lat, lon=lon, params=params)
    if review.bank is None:
        code = "does_not_exist" if candidate.bank_id else "required"
        raise _create_field_error(index, "bank_id", code)
    return Atm(name=candidate.name, bank=review.bank, lat=lat, lon=lon, note=candidate.note)


def _create_field_error(index: int, field_name: str, code: str) -> ApiError:
    path = f"candidates.{index}.{field_name}"
    return ApiError(ErrorCode.VALIDATION_ERROR, f"{path}: {code}", field_errors={path: [code]})
