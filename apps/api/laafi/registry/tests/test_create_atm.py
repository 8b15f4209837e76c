import uuid

import pytest

from laafi.atms.models import Atm
from laafi.reports.tests.api_calls import collect_concurrent_status_codes

RETRY_HEADERS = {"Idempotency-Key": str(uuid.UUID(int=1))}


@pytest.fixture
def post_atm(admin_client, bank):
    def post(headers=None, **fields):
        body = {"name": "Coris Larlé", "bank_id": bank.id, "lat": 12.3714, "lon": -1.5197}
        return admin_client.post("/admin/atms", body | fields, headers=headers)

    return post


def test_new_atm_is_ok_in_the_cached_public_list(post_atm, anonymous_client):
    anonymous_client.get("/atms")

    post_atm()

    [atm] = anonymous_client.get("/atms").json()["atms"]
    assert (atm["name"], atm["lon"], atm["state"]) == ("Coris Larlé", -1.5197, "OK")


def test_creation_publishes_atms_changed(published_events, post_atm):
    post_atm()

    assert published_events == [("atms:changed", {})]


def test_blank_note_is_stored_as_null(post_atm):
    assert post_atm(note="  ").json()["note"] is None


@pytest.mark.parametrize(
    ("lat", "lon", "expected_code"),
    [(11.1771, -4.2979, "outside_city"), (-1.5197, 12.3714, "coordinates_swapped")],
)
def test_position_outside_the_bounds_is_refused_with_its_cause(post_atm, lat, lon, expected_code):
    response = post_atm(lat=lat, lon=lon)

    assert (response.json()["code"], Atm.objects.count()) == (expected_code, 0)


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("lat", "NaN", "invalid"),
        ("lon", "Infinity", "invalid"),
        ("lat", 91, "max_value"),
        ("name", " ", "blank"),
        ("name", "é" * 81, "max_length"),
        ("note", "é" * 201, "max_length"),
        ("bank_id", "Ecobank", "invalid"),
        ("bank_id", uuid.UUID(int=2), "does_not_exist"),
    ],
)
def test_invalid_field_is_named(post_atm, field, value, expected_code):
    assert post_atm(**{field: value}).json()["field_errors"] == {field: [expected_code]}


def test_second_atm_at_the_same_position_is_accepted(post_atm):
    post_atm()

    assert post_atm().status_code == 201


def test_retry_with_a_correction_updates_the_first_atm(post_atm):
    post_atm(RETRY_HEADERS, name="Larle")

    post_atm(RETRY_HEADERS, name="Larlé")

    assert [atm.name for atm in Atm.objects.all()] == ["Larlé"]


def test_concurrent_retries_create_one_atm(transactional_db, post_atm):
    status_codes = collect_concurrent_status_codes(lambda: post_atm(RETRY_HEADERS), request_count=6)

    assert (status_codes, Atm.objects.count()) == ([200] * 5 + [201], 1)
