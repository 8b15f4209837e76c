"""Finds the header of a CSV file or worksheet, and reads the rows under it."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import chain, islice
from typing import NamedTuple

from laafi.core.errors import ApiError, ErrorCode
from laafi.imports.candidates import ParsedPosition, PositionError
from laafi.imports.readers.coordinates import parse_coordinates, parse_position
from laafi.imports.readers.fields import (
    FIELD_BY_KEY,
    MAX_HEADER_LENGTH,
    Field,
    get_value,
    normalize_header,
)
from laafi.imports.readers.records import Record, clean_value

MAX_COLUMN_COUNT = 256
HEADER_SEARCH_ROW_COUNT = 30
EXPECTED_COLUMNS = ["Latitude", "Longitude"]
# In order of precedence, latitude first.
POSITION_LAYOUTS = ((Field.LATITUDE, Field.LONGITUDE), (Field.Y, Field.X), (Field.POSITION,))
SINGLE_COLUMN_FIELDS = (Field.LATITUDE, Field.LONGITUDE)


class Row(NamedTuple):
    number: int
    cells: Sequence[str]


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
    headers = map(_parse_header, islice(rows, HEADER_SEARCH_ROW_COUNT))
    return max(headers, key=lambda header: header.score, default=_parse_header(Row(0, [])))


def read_tables(tables: Iterable[Iterator[Row]]) -> Iterator[Record]:
    """Yield the records of every table that has coordinate columns. At least one must."""
    headers = []
    for rows in tables:
        first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
        header = find_header(first_rows)
        headers.append(header)
        if header.position_fields:
            _check_unambiguous(header)
            yield from _read_records(header, chain(first_rows, rows))
    best_header = max(headers, key=lambda header: header.score, default=None)
    if best_header and best_header.labels and not best_header.position_fields:
        raise ApiError(
            ErrorCode.MISSING_COLUMNS,
            f"file has no coordinates: expected {EXPECTED_COLUMNS}, found {best_header.labels}",
            expected_columns=EXPECTED_COLUMNS,
            found_columns=best_header.labels,
        )


def _parse_header(row: Row) -> Header:
    keys = enumerate(map(normalize_header, row.cells[:MAX_COLUMN_COUNT]))
    keys_by_index = {index: key for index, key in keys if key in FIELD_BY_KEY}
    fields = {FIELD_BY_KEY[key] for key in keys_by_index.values()}
    return Header(row, keys_by_index, next(filter(fields.issuperset, POSITION_LAYOUTS), ()))


def _check_unambiguous(header: Header) -> None:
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


def _read_records(header: Header, rows: Iterable[Row]) -> Iterator[Record]:
    for number, cells in rows:
        if number <= header.row.number or cells == header.row.cells:
            continue
        values = {
            key: clean_value(cells[index])
            for index, key in header.keys_by_index.items()
            if index < len(cells)
        }
        # An unquoted delimiter, such as a decimal comma, shifts the cells that follow it.
        if "".join(cells[len(header.row.cells) :]).strip():
            yield Record(number, values, ParsedPosition(error=PositionError.EXTRA_CELLS))
        else:
            yield Record(number, values, _read_position(header, values))


def _read_position(header: Header, values: Mapping[str, str]) -> ParsedPosition:
    texts = [get_value(values, field) for field in header.position_fields]
    if len(texts) == 1:
        return parse_position(texts[0])
    return parse_coordinates(lat_text=texts[0], lon_text=texts[1])
