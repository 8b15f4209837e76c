"""Reads the rows of a CSV file or worksheet as records."""

from collections.abc import Iterable, Iterator, Mapping
from itertools import chain, islice, pairwise

from laafi.core.errors import ApiError, ErrorCode
from laafi.imports.candidates import ParsedPosition, PositionError
from laafi.imports.readers.coordinates import parse_coordinates, parse_position
from laafi.imports.readers.fields import (
    get_value,
)
from laafi.imports.readers.headers import (
    EMPTY_ROW,
    HEADER_SEARCH_ROW_COUNT,
    Header,
    Row,
    check_unambiguous,
    find_header,
    is_header_row,
    merge_header_rows,
    parse_header,
)
from laafi.imports.readers.records import Record, clean_value

EXPECTED_COLUMNS = ["Latitude", "Longitude"]


def read_tables(tables: Iterable[Iterator[Row]]) -> Iterator[Record]:
    """Yield the records of every table that has coordinate columns. At least one must."""
    headers = []
    for rows in tables:
        first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
        header = find_header(first_rows)
        headers.append(header)
        if header.position_fields:
            yield from _read_records(header, chain(first_rows, rows))
    best_header = max(headers, key=lambda header: header.score, default=None)
    if best_header and best_header.labels and not best_header.position_fields:
        raise ApiError(
            ErrorCode.MISSING_COLUMNS,
            f"file has no coordinates: expected {EXPECTED_COLUMNS}, found {best_header.labels}",
            expected_columns=EXPECTED_COLUMNS,
            found_columns=best_header.labels,
        )


def _read_records(main_header: Header, rows: Iterable[Row]) -> Iterator[Record]:
    """Read each row with the nearest header above it. Stacked tables can differ in columns."""
    header = None
    for previous_row, row in pairwise(chain([EMPTY_ROW], rows)):
        record = _read_record(header, row) if header else None
        has_position = record is not None and record.position.error is None
        if not has_position and is_header_row(row, main_header):
            header = parse_header(merge_header_rows(previous_row, row))
            check_unambiguous(header)
        elif record:
            yield record


def _read_record(header: Header, row: Row) -> Record:
    values = {
        key: clean_value(row.cells[index])
        for index, key in header.keys_by_index.items()
        if index < len(row.cells)
    }
    # An unquoted delimiter, such as a decimal comma, shifts the cells that follow it.
    if "".join(row.cells[len(header.row.cells) :]).strip():
        return Record(row.number, values, ParsedPosition(error=PositionError.EXTRA_CELLS))
    return Record(row.number, values, _read_position(header, values))


def _read_position(header: Header, values: Mapping[str, str]) -> ParsedPosition:
    texts = [get_value(values, field) for field in header.position_fields]
    if len(texts) == 1:
        return parse_position(texts[0])
    return parse_coordinates(lat_text=texts[0], lon_text=texts[1])
