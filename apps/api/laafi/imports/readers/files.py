import re
from collections.abc import Iterator
from itertools import islice

from charset_normalizer import from_bytes

from laafi.core.errors import ApiError, ErrorCode
from laafi.imports.candidates import MAX_ROW_COUNT, ParsedFile
from laafi.imports.readers.csv_file import read_csv
from laafi.imports.readers.geojson_file import read_geojson
from laafi.imports.readers.records import Record, create_candidate
from laafi.imports.readers.xlsx_file import read_xlsx

ZIP_SIGNATURE = b"PK\x03\x04"
JSON_START = re.compile(r"[\s\[]*\{")


def parse_file(content: bytes) -> ParsedFile:
    """Read a GeoJSON, CSV or XLSX file. The content decides the format: phones rename files."""
    records = list(islice(_read_records(content), MAX_ROW_COUNT + 1))
    if not records:
        raise ApiError(ErrorCode.EMPTY_FILE, "file has no data rows")
    if len(records) > MAX_ROW_COUNT:
        raise ApiError(ErrorCode.TOO_MANY_ROWS, f"file has more than {MAX_ROW_COUNT} data rows")
    candidates = [candidate for record in records if (candidate := create_candidate(record))]
    return ParsedFile(candidates, skipped_row_count=len(records) - len(candidates))


def _read_records(content: bytes) -> Iterator[Record]:
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx(content)
    decoded = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if decoded is None:
        raise ApiError(ErrorCode.UNREADABLE_FILE, "file is not UTF-8, UTF-16 or Windows-1252 text")
    text = str(decoded)
    return read_geojson(text) if JSON_START.match(text) else read_csv(text)
