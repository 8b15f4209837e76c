"""Finds probable duplicates with a spatial hash, in constant time per lookup."""

import math
from collections import defaultdict
from dataclasses import dataclass
from itertools import product
from uuid import UUID

from django.db import models

DUPLICATE_RADIUS_METERS = 30
EARTH_RADIUS_METERS = 6_371_000
# Five decimals of a degree are about one metre.
SAME_POSITION_DECIMALS = 5

Point = tuple[float, float, float]
Cell = tuple[int, ...]


class SiteOrigin(models.TextChoices):
    ACTIVE_ATM = "active_atm"
    RETIRED_ATM = "retired_atm"
    CANDIDATE = "candidate"


@dataclass(frozen=True)
class Site:
    name: str
    lat: float
    lon: float
    origin: SiteOrigin


@dataclass(frozen=True)
class Duplicate:
    site: Site
    distance_meters: int


class DuplicateIndex:
    def __init__(self) -> None:
        self._entries: dict[tuple[UUID, Cell], list[tuple[Point, Site]]] = defaultdict(list)
        self._registered_sites: dict[tuple[float, float], Site] = {}

    def add_site(self, site: Site, bank_id: UUID) -> None:
        point = _convert_to_cartesian(site)
        self._entries[bank_id, _get_cell(point)].append((point, site))
        if site.origin != SiteOrigin.CANDIDATE:
            self._registered_sites[_round_position(site)] = site

    def find_in_bank(self, site: Site, bank_id: UUID) -> Duplicate | None:
        """Return the bank's nearest site within DUPLICATE_RADIUS_METERS."""
        point = _convert_to_cartesian(site)
        cells = product(*((index - 1, index, index + 1) for index in _get_cell(point)))
        duplicates = (
            Duplicate(other_site, round(distance))
            for cell in cells
            for other_point, other_site in self._entries.get((bank_id, cell), ())
            if (distance := math.dist(point, other_point)) <= DUPLICATE_RADIUS_METERS
        )
        return min(duplicates, key=lambda duplicate: duplicate.distance_meters, default=None)

    def find_at_position(self, site: Site) -> Duplicate | None:
        """Return a registered ATM of any bank at the same position."""
        other_site = self._registered_sites.get(_round_position(site))
        return Duplicate(other_site, 0) if other_site else None


def _convert_to_cartesian(site: Site) -> Point:
    """Return Earth-centred coordinates in metres, in which cells have one size at any latitude."""
    lat, lon = math.radians(site.lat), math.radians(site.lon)
    radius = EARTH_RADIUS_METERS * math.cos(lat)
    return radius * math.cos(lon), radius * math.sin(lon), EARTH_RADIUS_METERS * math.sin(lat)


def _get_cell(point: Point) -> Cell:
    return tuple(math.floor(coordinate / DUPLICATE_RADIUS_METERS) for coordinate in point)


def _round_position(site: Site) -> tuple[float, float]:
    return round(site.lat, SAME_POSITION_DECIMALS), round(site.lon, SAME_POSITION_DECIMALS)
