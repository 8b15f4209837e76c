from dataclasses import replace
from uuid import UUID, uuid4

import pytest

from fault_injection.client import COMMENT
from fault_injection.deploy_files import SOCKET_PORTS
from fault_injection.faults import stop_temporarily
from fault_injection.logins import LOGIN_LIMIT, count_unthrottled_logins
from fault_injection.processes import wait_until


def test_report_reaches_clients_of_both_socket_processes(client, atm_id, subscribe_to_states):
    received_states = [subscribe_to_states(f"http://127.0.0.1:{port}") for port in SOCKET_PORTS]

    client.send_report(atm_id)

    wait_until(lambda: all(received_states), timeout=10)
    assert received_states == [["WARNING"], ["WARNING"]]


@pytest.mark.parametrize("transport", ["websocket", "polling"])
def test_event_passes_through_nginx(client, atm_id, subscribe_to_states, transport):
    states = subscribe_to_states(transport=transport)

    client.send_report(atm_id)

    wait_until(lambda: states, timeout=10)
    assert states == ["WARNING"]


def test_beat_and_worker_publish_a_decay(deployment, client, atm_id, subscribe_to_states):
    states = subscribe_to_states()
    client.send_report(atm_id)

    deployment.fetch_column(
        "UPDATE reports_report SET created_at = created_at - interval '3 hours' RETURNING id"
    )

    wait_until(lambda: len(states) == 2, timeout=90)
    assert states == ["WARNING", "OK"]


def test_throttle_is_shared_and_ignores_a_forged_forwarded_header(client):
    assert count_unthrottled_logins(replace(client, source_address="127.0.0.2")) == LOGIN_LIMIT


def test_throttle_counts_each_client_address_separately(client):
    count_unthrottled_logins(replace(client, source_address="127.0.0.3"))

    assert count_unthrottled_logins(replace(client, source_address="127.0.0.4")) == LOGIN_LIMIT


def test_nginx_answers_with_a_code_when_no_api_process_runs(deployment, client):
    with stop_temporarily(*deployment.apis):
        response = client.send_request("GET", "/atms")

    assert (response.status, response.parse_json()["code"]) == (503, "service_unavailable")


@pytest.mark.parametrize("outage", ["database", "api"])
def test_logs_of_an_outage_hold_no_token_device_id_or_comment(
    deployment, admin_client, traffic, outage
):
    link_token = f"link-{uuid4().hex[:12]}"
    session_token = admin_client.headers["Authorization"].removeprefix("Token ")
    services = [deployment.postgres] if outage == "database" else deployment.apis

    with traffic.run(), stop_temporarily(*services):
        admin_client.send_request("GET", f"/password?user={uuid4()}&token={link_token}")
        admin_client.send_request("GET", "/auth/me")

    logs = deployment.read_logs()
    private_values = [link_token, session_token, COMMENT, *traffic.acknowledged_device_ids]
    assert "GET /password 5" in logs
    assert [value for value in private_values if value in logs] == []


@pytest.mark.parametrize(
    ("method", "path", "megabyte_count"),
    [("POST", "/admin/import/candidates", 5), ("PUT", f"/atms/{UUID(int=1)}/photo", 10)],
)
def test_upload_of_the_maximum_size_reaches_its_view(client, method, path, megabyte_count):
    response = client.send_request(method, path, bytes(megabyte_count * 1024 * 1024 + 1024))

    assert response.parse_json()["code"] == "not_authenticated"
