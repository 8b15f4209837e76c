from dataclasses import replace
from itertools import count

import pytest

from fault_injection.deployment import ADMIN_EMAIL
from fault_injection.faults import stop_temporarily, suspend_temporarily
from fault_injection.logins import LOGIN_LIMIT, count_unthrottled_logins
from fault_injection.processes import wait_until

pytestmark = pytest.mark.parametrize("apply_fault", [stop_temporarily, suspend_temporarily])

unused_addresses = (f"127.0.1.{index}" for index in count(1))


def request_password_reset(client):
    return client.send_request("POST", "/auth/password-reset", {"email": ADMIN_EMAIL})


def test_reads_and_reports_answer_within_one_second(deployment, traffic, apply_fault):
    with traffic.run(), apply_fault(deployment.redis):
        traffic.wait_for_reports(100)

    assert traffic.list_errors() == []
    assert traffic.get_max_latency() < 1


def test_sign_in_stays_throttled(deployment, client, apply_fault):
    new_client = replace(client, source_address=next(unused_addresses))

    with apply_fault(deployment.redis):
        assert count_unthrottled_logins(new_client) == LOGIN_LIMIT


def test_events_resume(deployment, client, atm_id, subscribe_to_states, apply_fault):
    states = subscribe_to_states()
    with apply_fault(deployment.redis):
        client.send_report(atm_id)

    elapsed_seconds = wait_until(lambda: client.send_report(atm_id) and "ERROR" in states)

    print(f"first event after the fault: {elapsed_seconds:.2f} s")
    assert elapsed_seconds < 30


def test_password_reset_is_refused_within_one_second(deployment, client, apply_fault):
    with apply_fault(deployment.redis):
        response = request_password_reset(client)

    assert response.parse_json()["code"] == "service_unavailable"
    assert response.elapsed_seconds < 1


def test_worker_sends_mail_afterwards(deployment, client, mailbox, apply_fault):
    with apply_fault(deployment.redis):
        client.send_request("GET", "/health")

    request_password_reset(client)

    wait_until(lambda: len(mailbox))
    assert {message["To"] for message in mailbox} == {ADMIN_EMAIL}
