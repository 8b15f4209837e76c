from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from django.db import models

MAX_ROW_COUNT = 5_000


class PositionError(models.TextChoices):
    MISSING_POSITION = "missing_position"
    MISSING_LATITUDE = "missing_latitude"
    MISSING_LONGITUDE = "missing_longitude"
    INVALID_POSITION = "invalid_position"
    INVALID_LATITUDE = "invalid_latitude"
    INVALID_LONGITUDE = "invalid_longitude"
    EXTRA_CELLS = "extra_cells"


class ParsedPosition(NamedTuple):
    lat: float | None = None
    lon: float | None = None
    error: PositionError | None = None


@dataclass(frozen=True, kw_only=True)
class Candidate:
    """An ATM that may be imported. `bank_id` takes precedence over the bank name in `operator`."""

    name: str
    lat: float | None
    lon: float | None
    operator: str | None = None
    bank_id: UUID | None = None
    note: str | None = None


@dataclass(frozen=True, kw_only=True)
class FileCandidate(Candidate):
    row_number: int
    is_branch: bool
    position_error: PositionError | None


@dataclass(frozen=True)
class ParsedFile:
    candidates: list[FileCandidate]
    skipped_row_count: int
