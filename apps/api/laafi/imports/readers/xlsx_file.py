from collections.abc import Iterable, Iterator, Sequence
from io import BytesIO
from zipfile import ZipFile

from django.conf import settings
from openpyxl import load_workbook
from openpyxl.xml.constants import MAX_ROW

from laafi.core.errors import ApiError, ErrorCode
from laafi.imports.readers.headers import MAX_COLUMN_COUNT, Row
from laafi.imports.readers.records import Record
from laafi.imports.readers.tables import read_tables

# 5,000 rows of 50 columns take about 12 MB of XML.
MAX_UNCOMPRESSED_BYTES = 20 * settings.MEGABYTE
MAX_COMPRESSION_RATIO = 100


def read_xlsx(content: bytes) -> Iterator[Record]:
    try:
        _check_uncompressed_size(content)
        yield from read_tables(_read_visible_sheets(content))
    except ApiError:
        raise
    # openpyxl has no base exception: it lets zip, zlib, XML, lookup and type errors through.
    except Exception as error:
        raise ApiError(
            ErrorCode.UNREADABLE_FILE, f"file is not a valid XLSX workbook ({type(error).__name__})"
        ) from error


def _check_uncompressed_size(content: bytes) -> None:
    # zipfile reads no more than a member's declared size, so a false one cannot pass the limit.
    with ZipFile(BytesIO(content)) as archive:
        byte_count = sum(member.file_size for member in archive.infolist())
    limit = min(MAX_UNCOMPRESSED_BYTES, MAX_COMPRESSION_RATIO * len(content))
    if byte_count > limit:
        raise ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE, f"file expands to {byte_count} bytes; the limit is {limit}"
        )


def _read_visible_sheets(content: bytes) -> Iterator[Iterator[Row]]:
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    for sheet in workbook.worksheets:
        if sheet.sheet_state == "visible":
            # Explicit bounds replace the sheet's declared dimensions, which can be wrong.
            yield _convert_rows(
                sheet.iter_rows(max_row=MAX_ROW, max_col=MAX_COLUMN_COUNT, values_only=True)
            )


def _convert_rows(rows: Iterable[Sequence[object]]) -> Iterator[Row]:
    for number, values in enumerate(rows, start=1):
        # Sheets can hold a million formatted but empty rows, so this test comes first.
        if values.count(None) == len(values):
            continue
        cells = ["" if value is None else str(value) for value in values]
        if "".join(cells).strip():
            yield Row(number, cells)
