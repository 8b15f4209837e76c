from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from laafi.imports.tests.sample_files import (
    HEADER,
    ROWS,
    create_workbook,
    encode_workbook,
    get_refusal,
    parse_rows,
)

CLEAN_WORKBOOK = encode_workbook(create_workbook([HEADER, *ROWS]))
EQUIVALENT_SHEETS = {
    "numeric cells": [[HEADER, *ROWS]],
    "text cells": [[HEADER, *([str(cell).replace(".", ",") for cell in row] for row in ROWS)]],
    "title and empty rows": [[["Liste des GAB"], [], HEADER, ROWS[0], [" "], ROWS[1]]],
    "column without a header": [[HEADER, [*ROWS[0], "à vérifier"], ROWS[1]]],
    "cover sheet": [[["Réseau 2027"]], [HEADER, *ROWS]],
    "one sheet per bank": [[HEADER, ROWS[0]], [HEADER, ROWS[1]]],
}


def replace_in_archive(old, new):
    output = BytesIO()
    with ZipFile(BytesIO(CLEAN_WORKBOOK)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            target.writestr(name, source.read(name).replace(old, new))
    return output.getvalue()


@pytest.mark.parametrize("variant", EQUIVALENT_SHEETS)
def test_variant_gives_the_rows_of_the_clean_workbook(variant):
    workbook = create_workbook(*EQUIVALENT_SHEETS[variant])

    assert parse_rows(encode_workbook(workbook)) == ROWS


def test_hidden_sheet_is_ignored():
    workbook = create_workbook([HEADER, ROWS[0]], [HEADER, ROWS[1]])
    workbook.worksheets[1].sheet_state = "hidden"

    assert parse_rows(encode_workbook(workbook)) == [ROWS[0]]


def test_wrong_declared_dimensions_lose_no_row():
    assert parse_rows(replace_in_archive(b'ref="A1:D3"', b'ref="A1:A1"')) == ROWS


@pytest.mark.parametrize(
    ("row_template", "row_count"),
    [('<row r="{}" customHeight="1"/>', 700_000), ("<row/>", 500_000)],
    ids=["over 20 MB", "over 100 times"],
)
def test_workbook_that_expands_beyond_the_limit_is_refused(row_template, row_count):
    rows = "".join(map(row_template.format, range(row_count)))
    content = replace_in_archive(b"</sheetData>", f"{rows}</sheetData>".encode())

    assert get_refusal(content)["code"] == "payload_too_large"


@pytest.mark.parametrize(
    "content",
    [
        CLEAN_WORKBOOK[:-100],
        replace_in_archive(b"</sheetData>", b""),
        replace_in_archive(b"<worksheet", b'<!DOCTYPE a [<!ENTITY b "c">]><worksheet'),
    ],
    ids=["truncated archive", "malformed xml", "xml entity"],
)
def test_damaged_workbook_is_refused(content):
    assert get_refusal(content)["code"] == "unreadable_file"
