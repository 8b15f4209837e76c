import uuid

import pytest

from laafi.atms.tests.factories import AtmFactory
from laafi.banks.tests.factories import BankFactory
from laafi.reports.tasks import record_elapsed_status_changes
from laafi.reports.tests.api_calls import post_report
from laafi.reports.tests.factories import ReportFactory, StatusTransitionFactory


@pytest.fixture
def patch_atm(admin_client):
    return lambda atm, **fields: admin_client.patch(f"/admin/atms/{atm.id}", fields)


def test_edit_keeps_the_omitted_fields(patch_atm):
    atm = AtmFactory(note="Sous l’auvent")

    patch_atm(atm, name="Gounghin")

    atm.refresh_from_db()
    assert (atm.name, atm.note, atm.active) == ("Gounghin", "Sous l’auvent", True)


def test_edit_assigns_another_bank(patch_atm, atm):
    other_bank = BankFactory()

    patch_atm(atm, bank_id=other_bank.id)

    assert other_bank.atms.get() == atm


@pytest.mark.parametrize("active", [True, False])
def test_move_outside_the_bounds_is_refused(patch_atm, active):
    atm = AtmFactory(lat=12.37, active=active)

    response = patch_atm(atm, lat=11.1771)

    atm.refresh_from_db()
    assert (response.json()["code"], atm.lat) == ("outside_city", 12.37)


def test_restore_outside_the_bounds_is_refused(patch_atm):
    atm = AtmFactory(lat=11.1771, active=False)

    assert patch_atm(atm, active=True).json()["code"] == "outside_city"


def test_retired_atm_outside_the_bounds_can_be_renamed(patch_atm):
    atm = AtmFactory(lat=11.1771, active=False)

    assert patch_atm(atm, name="Bobo-Dioulasso").status_code == 200


def test_retired_atm_leaves_the_cached_public_list(patch_atm, anonymous_client, atm):
    anonymous_client.get("/atms")

    patch_atm(atm, active=False)

    assert anonymous_client.get("/atms").json()["atms"] == []


def test_retired_atm_refuses_reports(patch_atm, device_client, atm):
    patch_atm(atm, active=False)

    assert post_report(device_client, atm).json()["code"] == "atm_retired"


def test_retirement_publishes_atms_changed(published_events, patch_atm, atm):
    patch_atm(atm, active=False)

    assert published_events == [("atms:changed", {})]


def test_restored_atm_keeps_its_reports(patch_atm, anonymous_client):
    atm = ReportFactory(atm__active=False).atm

    patch_atm(atm, active=True)

    assert anonymous_client.get(f"/atms/{atm.id}").json()["state"] == "WARNING"


def test_history_of_a_retired_atm_records_expiry(db):
    atm = StatusTransitionFactory(atm__active=False, state="ERROR").atm

    record_elapsed_status_changes()

    assert atm.transitions.latest("id").state == "OK"


def test_unknown_atm_returns_not_found(admin_client):
    assert admin_client.patch(f"/admin/atms/{uuid.uuid4()}", {}).json()["code"] == "not_found"
