from datetime import timedelta

import pytest

from laafi.accounts.tests.factories import DeviceProfileFactory
from laafi.atms.tests.factories import AtmFactory
from laafi.reports.models import Report
from laafi.reports.tests.api_calls import collect_concurrent_status_codes, post_report
from laafi.rules.models import Params


@pytest.fixture
def client_in_cooldown(device_client, now):
    post_report(device_client, AtmFactory())
    return device_client


@pytest.mark.parametrize("kind", ["fault", "working"])
def test_report_on_another_atm_after_two_minutes_is_refused_for_three_minutes(
    client_in_cooldown, atm, time_machine, kind
):
    time_machine.shift(timedelta(minutes=2))

    response = post_report(client_in_cooldown, atm, kind=kind)

    assert response.status_code == 429
    assert (response.json()["code"], response.json()["remaining_seconds"]) == ("cooldown", 180)


def test_remaining_seconds_are_rounded_up(client_in_cooldown, atm, time_machine):
    time_machine.shift(timedelta(seconds=299.9))

    assert post_report(client_in_cooldown, atm).json()["remaining_seconds"] == 1


def test_report_exactly_at_the_end_of_the_cooldown_is_accepted(
    client_in_cooldown, atm, time_machine
):
    time_machine.shift(timedelta(minutes=5))

    assert post_report(client_in_cooldown, atm).status_code == 201


def test_refusal_does_not_restart_the_cooldown(client_in_cooldown, atm, time_machine):
    time_machine.shift(timedelta(minutes=4))
    post_report(client_in_cooldown, atm)
    time_machine.shift(timedelta(minutes=1))

    assert post_report(client_in_cooldown, atm).status_code == 201


def test_running_cooldown_follows_a_parameter_change(client_in_cooldown, atm):
    Params.objects.update(cooldown_minutes=0)

    assert post_report(client_in_cooldown, atm).status_code == 201


@pytest.mark.parametrize("profile_count", [0, 1], ids=["new device", "existing device"])
def test_one_of_fifty_concurrent_reports_is_accepted(
    transactional_db, create_device_client, device_id, atm, profile_count
):
    DeviceProfileFactory.create_batch(profile_count, user_id=device_id)
    Params.objects.create()

    status_codes = collect_concurrent_status_codes(
        lambda: post_report(create_device_client(device_id), atm), request_count=50
    )

    assert status_codes == [201] + [429] * 49
    assert Report.objects.count() == 1
