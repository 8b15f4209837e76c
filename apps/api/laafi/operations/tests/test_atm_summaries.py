from datetime import timedelta

import pytest

from laafi.atms.models import Atm
from laafi.atms.tests.factories import AtmFactory
from laafi.reports.tests.factories import ReportFactory, StatusTransitionFactory

pytestmark = pytest.mark.usefixtures("now")


def get_only_atm(client):
    [atm] = client.get("/operator/atms").json()["atms"]
    return atm


def test_list_holds_only_the_active_atms_of_the_bank(operator_client, atm):
    AtmFactory(bank=atm.bank, active=False)
    AtmFactory()

    assert get_only_atm(operator_client)["id"] == str(atm.id)


def test_admin_without_bank_id_lists_the_whole_city(admin_client):
    AtmFactory.create_batch(2)

    body = admin_client.get("/operator/atms").json()

    assert (body["bank"], len(body["atms"])) == (None, 2)


def test_admin_lists_the_selected_bank(admin_client, atm):
    AtmFactory()

    body = admin_client.get("/operator/atms", {"bank_id": atm.bank_id}).json()

    assert (body["bank"]["name"], len(body["atms"])) == (atm.bank.name, 1)


@pytest.mark.parametrize(
    ("states_by_hour", "fault_count", "expected_hour"),
    [
        pytest.param({}, 0, 1, id="no transition: since creation"),
        pytest.param({5: "OK", 6: "OK"}, 0, 1, id="only score changes in OK: since creation"),
        pytest.param({8: "WARNING"}, 1, 8, id="first transition"),
        pytest.param({7: "WARNING", 8: "ERROR", 9: "ERROR"}, 3, 8, id="score change in ERROR"),
        pytest.param({2: "ERROR", 3: "OK", 9: "ERROR"}, 2, 9, id="second outage"),
        pytest.param({2: "ERROR", 3: "OK"}, 0, 3, id="back to OK"),
        pytest.param({8: "ERROR"}, 1, 12, id="change not recorded yet: since now"),
    ],
)
def test_state_since_is_the_start_of_the_current_state(
    operator_client, bank, now, states_by_hour, fault_count, expected_hour
):
    atm = AtmFactory(bank=bank, created_at=now.replace(hour=1))
    ReportFactory.create_batch(fault_count, atm=atm)
    for hour, state in states_by_hour.items():
        StatusTransitionFactory(atm=atm, state=state, started_at=now.replace(hour=hour))

    assert get_only_atm(operator_client)["state_since"] == f"2027-01-15T{expected_hour:02}:00:00Z"


def test_main_fault_reason_is_the_most_frequent(operator_client, atm, now):
    earlier = now - timedelta(hours=1)
    ReportFactory.create_batch(2, atm=atm, fault_reason="screen_off", created_at=earlier)
    ReportFactory(atm=atm, fault_reason="no_cash")

    assert get_only_atm(operator_client)["main_fault_reason"] == "screen_off"


def test_main_fault_reason_ignores_reports_from_before_servicing(operator_client, atm, now):
    ReportFactory(atm=atm, fault_reason="no_cash")
    Atm.objects.update(last_reset_at=now)

    assert get_only_atm(operator_client)["main_fault_reason"] is None


def test_main_fault_reason_ignores_expired_reports(operator_client, atm, now):
    ReportFactory(atm=atm, fault_reason="no_cash", created_at=now - timedelta(hours=10))

    assert get_only_atm(operator_client)["main_fault_reason"] is None


def test_detail_of_a_retired_atm_is_readable(operator_client, bank):
    atm = AtmFactory(bank=bank, active=False)

    assert operator_client.get(f"/operator/atms/{atm.id}").json()["active"] is False
