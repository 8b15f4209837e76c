import uuid
from datetime import timedelta

import pytest

from laafi.atms.models import Atm
from laafi.atms.tests.factories import AtmFactory
from laafi.reports.models import Report
from laafi.reports.tests.api_calls import collect_concurrent_status_codes, post_report
from laafi.reports.tests.factories import ReportFactory

KEY = uuid.uuid4()


@pytest.fixture
def reported_atm(device_client, atm, now):
    post_report(device_client, atm, idempotency_key=KEY)
    return atm


@pytest.mark.parametrize("delay", [timedelta(seconds=10), timedelta(hours=1)], ids=str)
def test_retry_succeeds_without_a_second_report(device_client, reported_atm, time_machine, delay):
    time_machine.shift(delay)

    response = post_report(device_client, reported_atm, idempotency_key=KEY)

    assert (response.status_code, Report.objects.count()) == (200, 1)


def test_retry_returns_the_current_score(device_client, reported_atm):
    ReportFactory(atm=reported_atm)

    assert post_report(device_client, reported_atm, idempotency_key=KEY).json()["score"] == 2


def test_retry_returns_the_remaining_cooldown(device_client, reported_atm, time_machine):
    time_machine.shift(timedelta(seconds=40))

    response = post_report(device_client, reported_atm, idempotency_key=KEY)

    assert response.json()["cooldown_seconds"] == 260


def test_retry_succeeds_after_the_atm_is_retired(device_client, reported_atm):
    Atm.objects.update(active=False)

    assert post_report(device_client, reported_atm, idempotency_key=KEY).status_code == 200


def test_key_is_scoped_to_its_device(create_device_client, reported_atm):
    assert post_report(create_device_client(), reported_atm, idempotency_key=KEY).status_code == 201


def test_key_reused_for_another_atm_is_a_conflict(device_client, reported_atm):
    response = post_report(device_client, AtmFactory(), idempotency_key=KEY)

    assert (response.status_code, response.json()["code"]) == (409, "conflict")


def test_two_simultaneous_sends_store_one_report_without_a_cooldown_error(
    transactional_db, create_device_client, device_id, atm
):
    status_codes = collect_concurrent_status_codes(
        lambda: post_report(create_device_client(device_id), atm, idempotency_key=KEY),
        request_count=2,
    )

    assert (status_codes, Report.objects.count()) == ([200, 201], 1)
