import uuid

import pytest

from laafi.atms.tests.factories import AtmFactory
from laafi.banks.tests.factories import BankFactory
from laafi.reports.tests.api_calls import collect_concurrent_status_codes


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({}, "CB"), ({"short_name": " "}, "CB"), ({"short_name": "CBI"}, "CBI")],
)
def test_short_name_is_derived_unless_given(admin_client, fields, expected):
    response = admin_client.post("/admin/banks", {"name": "Coris Bank", **fields})

    assert (response.status_code, response.json()["short_name"]) == (201, expected)


@pytest.mark.parametrize("name", ["SOCIÉTÉ GÉNÉRALE", " société générale ", "Societe-Generale"])
def test_name_is_unique_ignoring_case_accents_and_punctuation(admin_client, name):
    BankFactory(name="Société Générale")

    response = admin_client.post("/admin/banks", {"name": name})

    assert response.json()["field_errors"] == {"name": ["unique"]}


def test_concurrent_requests_create_one_bank(transactional_db, admin_client):
    status_codes = collect_concurrent_status_codes(
        lambda: admin_client.post("/admin/banks", {"name": "Ecobank"}), request_count=6
    )

    assert status_codes == [201] + [400] * 5


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": "  "}, {"name": ["blank"]}),
        ({"name": "a" * 81}, {"name": ["max_length"]}),
        ({"name": "Ecobank", "short_name": "ECOBANK"}, {"short_name": ["max_length"]}),
    ],
)
def test_invalid_field_is_named(admin_client, fields, expected):
    assert admin_client.post("/admin/banks", fields).json()["field_errors"] == expected


def test_rename_updates_the_cached_public_list(admin_client, bank):
    admin_client.get("/atms")

    admin_client.patch(f"/admin/banks/{bank.id}", {"name": "Vista Bank"})

    assert admin_client.get("/atms").json()["banks"][0]["name"] == "Vista Bank"


def test_rename_publishes_atms_changed(published_events, admin_client, bank):
    admin_client.patch(f"/admin/banks/{bank.id}", {"name": "Vista Bank"})

    assert published_events == [("atms:changed", {})]


def test_rename_keeps_the_short_name(admin_client, bank):
    response = admin_client.patch(f"/admin/banks/{bank.id}", {"name": "Vista Bank"})

    assert response.json()["short_name"] == bank.short_name


def test_rename_can_change_only_the_case(admin_client):
    bank = BankFactory(name="ECOBANK")

    response = admin_client.patch(f"/admin/banks/{bank.id}", {"name": "Ecobank"})

    assert response.json()["name"] == "Ecobank"


def test_rename_to_the_name_of_another_bank_is_refused(admin_client, bank):
    response = admin_client.patch(f"/admin/banks/{BankFactory().id}", {"name": bank.name})

    assert response.json()["field_errors"] == {"name": ["unique"]}


def test_rename_of_an_unknown_bank_returns_not_found(admin_client):
    response = admin_client.patch(f"/admin/banks/{uuid.uuid4()}", {"name": "Ecobank"})

    assert response.json()["code"] == "not_found"


def test_list_is_sorted_ignoring_case_and_accents(admin_client):
    BankFactory(name="UBA")
    BankFactory(name="Écobank")
    BankFactory(name="coris")

    banks = admin_client.get("/admin/banks").json()

    assert [bank["name"] for bank in banks] == ["coris", "Écobank", "UBA"]


def test_list_counts_active_atms(admin_client, atm):
    AtmFactory(bank=atm.bank, active=False)

    assert admin_client.get("/admin/banks").json()[0]["atm_count"] == 1
