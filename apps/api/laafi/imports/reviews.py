"""Decides what a confirmation would do with each candidate. Writes nothing."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from django.db import models

from laafi.atms.models import Atm
from laafi.banks.models import Bank
from laafi.imports.bank_directory import BankDirectory
from laafi.imports.candidates import Candidate
from laafi.imports.duplicates import Duplicate, DuplicateIndex, Site, SiteOrigin
from laafi.rules.city_bounds import is_inside_city
from laafi.rules.models import Params


class ReviewStatus(models.TextChoices):
    READY = "ready"
    BANK_REQUIRED = "bank_required"
    DUPLICATE = "duplicate"
    OUTSIDE_CITY = "outside_city"
    INVALID = "invalid"


@dataclass(frozen=True, kw_only=True)
class Review:
    candidate: Candidate
    status: ReviewStatus
    bank: Bank | None
    is_bank_registered: bool
    duplicate_of: Duplicate | None = None
    has_swapped_coordinates: bool = False

    @property
    def registered_bank_id(self) -> UUID | None:
        return self.bank.id if self.bank and self.is_bank_registered else None


def review_candidates(*, candidates: Sequence[Candidate], params: Params) -> list[Review]:
    """Review `candidates` in order: one that duplicates an earlier, ready one is a duplicate."""
    directory = BankDirectory(list(Bank.objects.order_by("name")))
    index = _index_registered_atms()
    return [_review_candidate(candidate, directory, index, params) for candidate in candidates]


def _index_registered_atms() -> DuplicateIndex:
    index = DuplicateIndex()
    rows = Atm.objects.values_list("name", "lat", "lon", "active", "bank_id")
    for name, lat, lon, is_active, bank_id in rows:
        origin = SiteOrigin.ACTIVE_ATM if is_active else SiteOrigin.RETIRED_ATM
        index.add_site(Site(name, lat, lon, origin), bank_id)
    return index


def _review_candidate(
    candidate: Candidate, directory: BankDirectory, index: DuplicateIndex, params: Params
) -> Review:
    if candidate.bank_id:
        bank = directory.get_registered_bank(candidate.bank_id)
    else:
        bank = directory.resolve_name(candidate.operator or "")
    is_registered = bool(bank and directory.get_registered_bank(bank.id))
    create_review = partial(
        Review, candidate=candidate, bank=bank, is_bank_registered=is_registered
    )

    lat, lon = candidate.lat, candidate.lon
    if lat is None or lon is None:
        return create_review(status=ReviewStatus.INVALID)
    if not is_inside_city(lat=lat, lon=lon, params=params):
        is_swapped = is_inside_city(lat=lon, lon=lat, params=params)
        return create_review(status=ReviewStatus.OUTSIDE_CITY, has_swapped_coordinates=is_swapped)

    site = Site(candidate.name, lat, lon, SiteOrigin.CANDIDATE)
    # Branches of different banks are often neighbours, so no radius applies without a bank.
    duplicate = index.find_in_bank(site, bank.id) if bank else index.find_at_position(site)
    if duplicate:
        return create_review(status=ReviewStatus.DUPLICATE, duplicate_of=duplicate)
    if bank is None:
        return create_review(status=ReviewStatus.BANK_REQUIRED)
    index.add_site(site, bank.id)
    return create_review(status=ReviewStatus.READY)
