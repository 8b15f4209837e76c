from collections import Counter

import pytest

from laafi.atms.models import Atm
from laafi.banks.models import Bank
from laafi.banks.tests.factories import BankFactory
from laafi.imports.tests.api_calls import get_bundled_candidates, upload_file
from laafi.imports.tests.sample_files import HEADER, create_grid_rows, format_csv
from laafi.photos.tests.sample_images import encode_image


def test_bundled_data_is_reviewed(admin_client):
    candidates = get_bundled_candidates(admin_client)

    statuses = Counter(candidate["review_status"] for candidate in candidates)
    assert statuses == {"ready": 67, "bank_required": 15, "duplicate": 1}


def test_bundled_names_are_distinct(admin_client):
    assert len({candidate["name"] for candidate in get_bundled_candidates(admin_client)}) == 83


def test_listing_candidates_saves_nothing(admin_client):
    get_bundled_candidates(admin_client)

    assert (Atm.objects.count(), Bank.objects.count()) == (0, 0)


def test_french_excel_row_is_matched_with_exact_coordinates(admin_client):
    bank = BankFactory(name="Bank of Africa")
    content = "Nom;Banque;Latitude;Longitude\r\nGounghin;BOA;12,36;-1,55\r\n".encode("utf-8-sig")

    [candidate] = upload_file(admin_client, content).json()["candidates"]

    assert (candidate["lat"], candidate["lon"]) == (12.36, -1.55)
    assert (candidate["bank_id"], candidate["review_status"]) == (str(bank.id), "ready")


def test_row_without_latitude_is_marked_among_ready_rows(admin_client):
    rows = create_grid_rows(5)
    rows[2][2] = ""

    response = upload_file(admin_client, format_csv([HEADER, *rows]).encode())

    assert [
        (candidate["row_number"], candidate["review_status"], candidate["position_error"])
        for candidate in response.json()["candidates"]
    ] == [
        (2, "ready", None),
        (3, "ready", None),
        (4, "invalid", "missing_latitude"),
        (5, "ready", None),
        (6, "ready", None),
    ]


def test_file_without_bank_column_requires_a_bank(admin_client):
    response = upload_file(admin_client, b"name,lat,lon\nGounghin,12.36,-1.55")

    assert response.json()["candidates"][0]["review_status"] == "bank_required"


def test_file_of_5000_rows_is_accepted(admin_client):
    response = upload_file(admin_client, format_csv([HEADER, *create_grid_rows(5000)]).encode())

    assert len(response.json()["candidates"]) == 5000


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "empty_file"),
        (format_csv([HEADER]).encode(), "empty_file"),
        (encode_image(), "unreadable_file"),
        (format_csv([HEADER, *create_grid_rows(5001)]).encode(), "too_many_rows"),
        (b"\n" * (5 * 1024 * 1024 + 1), "payload_too_large"),
    ],
    ids=["empty", "header only", "image", "5001 rows", "over 5 MB"],
)
def test_unusable_file_is_refused(admin_client, content, expected_code):
    assert upload_file(admin_client, content).json()["code"] == expected_code
