import math
from unittest.mock import Mock

import pytest

from laafi.atms.tests.factories import AtmFactory
from laafi.banks.tests.factories import BankFactory
from laafi.imports.tests.api_calls import create_candidate, request_reviews
from laafi.imports.tests.sample_files import create_grid_rows

DEGREES_PER_METER = 1 / 111_195


def create_candidate_near(atm, meters, **fields):
    return create_candidate(lat=atm.lat + meters * DEGREES_PER_METER, lon=atm.lon, **fields)


@pytest.mark.parametrize(
    ("registered_name", "operator"),
    [
        ("Société Générale", "SOCIETE GENERALE Burkina Faso"),
        ("Bank of Africa", "B.O.A."),
        ("Vista Bank", "BICIA-B"),
        ("BICIAB", "Vista Bank"),
        ("Coris Bank International", "CBI"),
        ("Ecobank", "Ecobank Burkina S.A."),
        ("Bank of Africa", "Bank of Africa (BOA)"),
        ("Coris Bank", "CorisBank"),
        ("BADF", "Banque Agricole du Faso"),
        ("Caisse Populaire", "RCPB"),
    ],
)
def test_operator_is_matched_to_the_registered_bank(admin_client, registered_name, operator):
    bank = BankFactory(name=registered_name, short_name="RCPB")

    [review] = request_reviews(admin_client, create_candidate(operator=operator))

    assert review["bank_id"] == str(bank.id)


def test_short_name_shared_by_two_banks_matches_neither(admin_client):
    BankFactory.create_batch(2, short_name="CP")

    [review] = request_reviews(admin_client, create_candidate(operator="CP"))

    assert review["bank_id"] is None


def test_unregistered_known_bank_gets_its_current_name(admin_client):
    [review] = request_reviews(admin_client, create_candidate(operator="SGBB"))

    assert (review["bank_id"], review["bank_name"]) == (None, "Société Générale")


@pytest.mark.parametrize(
    ("meters", "expected"), [(-29, "duplicate"), (29, "duplicate"), (31, "ready")]
)
def test_same_bank_within_30_m_is_a_duplicate(admin_client, atm, meters, expected):
    [review] = request_reviews(
        admin_client, create_candidate_near(atm, meters, bank_id=atm.bank_id)
    )

    assert review["review_status"] == expected


def test_other_bank_at_the_same_position_is_ready(admin_client, atm):
    [review] = request_reviews(admin_client, create_candidate_near(atm, 0))

    assert review["review_status"] == "ready"


def test_retired_atm_is_named_as_the_duplicate(admin_client):
    atm = AtmFactory(name="Zogona", active=False)

    [review] = request_reviews(admin_client, create_candidate_near(atm, 8, bank_id=atm.bank_id))

    assert review["duplicate_of"] == {
        "name": "Zogona",
        "origin": "retired_atm",
        "distance_meters": 8,
    }


def test_second_of_two_close_candidates_is_the_duplicate(admin_client):
    reviews = request_reviews(
        admin_client, create_candidate(), create_candidate(operator="Bank of Africa")
    )

    assert [review["review_status"] for review in reviews] == ["ready", "duplicate"]


@pytest.mark.parametrize(("meters", "expected"), [(0, "duplicate"), (10, "bank_required")])
def test_candidate_without_bank_duplicates_only_the_same_position(
    admin_client, atm, meters, expected
):
    [review] = request_reviews(admin_client, create_candidate_near(atm, meters, operator=None))

    assert review["review_status"] == expected


@pytest.mark.parametrize(("lat", "lon", "is_swapped"), [(11.18, -4.3, False), (-1.55, 12.36, True)])
def test_position_outside_the_city_is_marked(admin_client, lat, lon, is_swapped):
    [review] = request_reviews(admin_client, create_candidate(lat=lat, lon=lon))

    assert review["review_status"] == "outside_city"
    assert review["has_swapped_coordinates"] is is_swapped


def test_distance_count_grows_linearly(admin_client, monkeypatch):
    candidates = [create_candidate(lat=lat, lon=lon) for _, _, lat, lon in create_grid_rows(500)]
    measure_distance = Mock(wraps=math.dist)
    monkeypatch.setattr(math, "dist", measure_distance)

    request_reviews(admin_client, *candidates, *candidates)

    assert measure_distance.call_count == 500
