"""Recognises the header rows of a CSV file or worksheet."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from itertools import islice, zip_longest
from typing import NamedTuple

from laafi.core.errors import ApiError, ErrorCode
from laafi.imports.readers.fields import (
    FIELD_BY_KEY,
    MAX_HEADER_LENGTH,
    Field,
    normalize_header,
)

MAX_COLUMN_COUNT = 256
HEADER_SEARCH_ROW_COUNT = 30
# In order of precedence, latitude first.
POSITION_LAYOUTS = ((Field.LATITUDE, Field.LONGITUDE), (Field.Y, Field.X), (Field.POSITION,))
SINGLE_COLUMN_FIELDS = (Field.LATITUDE, Field.LONGITUDE)


class Row(NamedTuple):
    number: int
    cells: Sequence[str]


EMPTY_ROW = Row(0, [])


@dataclass(frozen=True)
class Header:
    row: Row
    keys_by_index: Mapping[int, str]
    position_fields: tuple[Field, ...]

    @property
    def labels(self) -> list[str]:
        cells = self.row.cells[:MAX_COLUMN_COUNT]
        return [label for cell in cells if (label := cell.strip()[:MAX_HEADER_LENGTH])]

    @property
    def score(self) -> tuple[bool, int, bool]:
        """Ranks rows by their likelihood of being the header. A title has a single cell."""
        return bool(self.position_fields), len(self.keys_by_index), len(self.labels) > 1


def find_header(rows: Iterable[Row]) -> Header:
    headers = map(parse_header, islice(rows, HEADER_SEARCH_ROW_COUNT))
    return max(headers, key=lambda header: header.score, default=parse_header(EMPTY_ROW))


def parse_header(row: Row) -> Header:
    keys = enumerate(map(normalize_header, row.cells[:MAX_COLUMN_COUNT]))
    keys_by_index = {index: key for index, key in keys if key in FIELD_BY_KEY}
    fields = {FIELD_BY_KEY[key] for key in keys_by_index.values()}
    return Header(row, keys_by_index, next(filter(fields.issuperset, POSITION_LAYOUTS), ()))


def check_unambiguous(header: Header) -> None:
    labels_by_role: dict[str, list[str]] = {}
    for index, key in header.keys_by_index.items():
        role = FIELD_BY_KEY[key] if FIELD_BY_KEY[key] in SINGLE_COLUMN_FIELDS else key
        labels = labels_by_role.setdefault(role, [])
        labels.append(header.row.cells[index].strip())
        if len(labels) > 1:
            raise ApiError(
                ErrorCode.AMBIGUOUS_COLUMNS,
                f"Columns {labels} both give {role}",
                found_columns=labels,
            )


def is_header_row(row: Row, main_header: Header) -> bool:
    header = parse_header(row)
    # One label of Field.POSITION is not enough: "GPS" can be the value of a cell.
    has_coordinate_pair = len(header.position_fields) == 2
    has_same_keys = set(header.keys_by_index.values()) == set(main_header.keys_by_index.values())
    return has_coordinate_pair or has_same_keys


def merge_header_rows(upper_row: Row, row: Row) -> Row:
    """Fill the blank cells of `row`. Vertically merged cells keep their label in the upper one."""
    if upper_row.number != row.number - 1:
        return row
    cell_pairs = zip_longest(row.cells, upper_row.cells[: len(row.cells)], fillvalue="")
    return Row(row.number, [cell.strip() or upper_cell for cell, upper_cell in cell_pairs])
