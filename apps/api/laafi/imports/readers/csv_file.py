import csv
from collections.abc import Iterator
from io import StringIO

from laafi.core.errors import ApiError, ErrorCode
from laafi.imports.readers.headers import Row, find_header
from laafi.imports.readers.records import Record
from laafi.imports.readers.tables import read_tables

DELIMITERS = ";\t,|"
SAMPLE_LENGTH = 64 * 1024


def read_csv(text: str) -> Iterator[Record]:
    # The header decides. A statistical sniffer takes the comma of "12.36, -1.55" for a delimiter.
    sample = text[:SAMPLE_LENGTH]
    delimiter = max(
        DELIMITERS,
        key=lambda delimiter: find_header(_read_rows(sample, delimiter, is_strict=False)).score,
    )
    # Without strict mode, an unclosed quote would merge the remaining rows into one cell.
    return read_tables([_read_rows(text, delimiter, is_strict=True)])


def _read_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[Row]:
    lines = StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    try:
        for number, cells in enumerate(reader, start=1):
            if "".join(cells).strip():
                yield Row(number, cells)
    except csv.Error as error:
        raise ApiError(
            ErrorCode.UNREADABLE_FILE, f"file is not valid CSV at line {reader.line_num}: {error}"
        ) from None
