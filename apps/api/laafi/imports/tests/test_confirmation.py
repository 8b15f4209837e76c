import uuid

import pytest

from laafi.atms.models import Atm
from laafi.banks.models import Bank
from laafi.core.tests.concurrency import call_concurrently
from laafi.core.tests.query_counts import count_queries
from laafi.imports.candidates import Candidate
from laafi.imports.services import import_candidates
from laafi.imports.tests.api_calls import (
    confirm_import,
    create_candidate,
    get_bundled_candidates,
    upload_file,
)
from laafi.imports.tests.sample_files import HEADER, create_grid_rows, format_csv


@pytest.fixture
def ready_candidates(admin_client):
    candidates = get_bundled_candidates(admin_client)
    return [candidate for candidate in candidates if candidate["review_status"] == "ready"]


def test_candidates_are_accepted_as_they_were_returned(admin_client, ready_candidates):
    response = confirm_import(admin_client, *ready_candidates)

    assert response.status_code == 201
    assert response.json() == {"created_count": 67, "duplicate_count": 0}


def test_repeated_confirmation_creates_nothing(admin_client, ready_candidates):
    confirm_import(admin_client, *ready_candidates)

    response = confirm_import(admin_client, *ready_candidates)

    assert response.json() == {"created_count": 0, "duplicate_count": 67}
    assert (Atm.objects.count(), Bank.objects.count()) == (67, 13)


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_confirmations_create_one_atm():
    candidates = [Candidate(**create_candidate())]

    results = call_concurrently(lambda: import_candidates(candidates=candidates), call_count=4)

    assert sorted(result.created_count for result in results) == [0, 0, 0, 1]


def test_imported_atm_appears_in_a_cached_public_list(admin_client, anonymous_client):
    anonymous_client.get("/atms")

    confirm_import(admin_client, create_candidate(bank_id=None, note="Sous l’auvent"))

    [atm] = anonymous_client.get("/atms").json()["atms"]
    assert (atm["name"], atm["note"], atm["state"]) == ("Gounghin", "Sous l’auvent", "OK")


def test_missing_bank_is_created_once_for_all_its_spellings(admin_client):
    confirm_import(
        admin_client,
        create_candidate(operator="Crédit Sahel"),
        create_candidate(operator="CREDIT SAHEL", lat=12.37),
    )

    assert list(Bank.objects.values_list("name", "short_name")) == [("Crédit Sahel", "CS")]


def test_bank_id_takes_precedence_over_operator(admin_client, bank):
    confirm_import(admin_client, create_candidate(bank_id=bank.id))

    assert Atm.objects.get().bank == Bank.objects.get() == bank


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"lat": 11.18}, "outside_city"),
        ({"lat": -1.55, "lon": 12.36}, "coordinates_swapped"),
        ({"lat": None}, "validation_error"),
        ({"lat": "NaN"}, "validation_error"),
        ({"name": " "}, "validation_error"),
        ({"operator": None}, "validation_error"),
        ({"bank_id": uuid.UUID(int=1)}, "validation_error"),
    ],
)
def test_one_refused_candidate_saves_nothing(admin_client, fields, expected_code):
    response = confirm_import(admin_client, create_candidate(), create_candidate(**fields))

    assert response.json()["code"] == expected_code
    assert (Atm.objects.count(), Bank.objects.count()) == (0, 0)


def test_more_than_5000_candidates_are_refused_before_validation(admin_client):
    response = confirm_import(admin_client, *[{}] * 5001)

    assert list(response.json()["field_errors"].values()) == [["max_length"]]


def test_only_an_import_that_creates_atms_publishes_an_event(published_events, admin_client):
    confirm_import(admin_client, create_candidate())
    confirm_import(admin_client, create_candidate())

    assert published_events == [("atms:changed", {})]


def count_import_queries(client, *, bank_name, row_count):
    text = format_csv([HEADER, *create_grid_rows(row_count)]).replace("BOA", bank_name)
    return count_queries(
        lambda: confirm_import(client, *upload_file(client, text.encode()).json()["candidates"])
    )


@pytest.mark.usefixtures("atm", "ready_candidates")
def test_query_count_does_not_depend_on_row_count(admin_client):
    baseline_count = count_import_queries(admin_client, bank_name="UBA", row_count=1)

    assert count_import_queries(admin_client, bank_name="BSIC", row_count=5000) == baseline_count
