from datetime import timedelta

import pytest

from laafi.reports.tests.api_calls import collect_concurrent_status_codes, post_report


@pytest.fixture
def throttled_client(settings, create_device_client, atm, now):
    settings.REPORT_THROTTLE_RATE = "1/min"
    post_report(create_device_client(), atm)
    return create_device_client()


def test_new_device_id_does_not_lift_the_address_throttle(throttled_client, atm):
    error = post_report(throttled_client, atm).json()

    assert (error["code"], error["remaining_seconds"]) == ("throttled", 60)


def test_forwarded_header_does_not_lift_the_throttle_without_a_proxy(throttled_client, atm):
    throttled_client.defaults["HTTP_X_FORWARDED_FOR"] = "192.0.2.1"

    assert post_report(throttled_client, atm).json()["code"] == "throttled"


def test_another_address_is_not_throttled(throttled_client, atm):
    throttled_client.defaults["REMOTE_ADDR"] = "192.0.2.1"

    assert post_report(throttled_client, atm).status_code == 201


def test_throttle_ends_with_its_window(throttled_client, atm, time_machine):
    time_machine.shift(timedelta(minutes=1))

    assert post_report(throttled_client, atm).status_code == 201


def test_concurrent_requests_are_each_counted(
    transactional_db, settings, create_device_client, atm
):
    settings.REPORT_THROTTLE_RATE = "5/min"

    status_codes = collect_concurrent_status_codes(
        lambda: post_report(create_device_client(), atm), request_count=20
    )

    assert status_codes == [201] * 5 + [429] * 15
