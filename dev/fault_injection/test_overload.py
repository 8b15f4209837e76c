import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, closing, contextmanager
from uuid import uuid4

import psycopg
import pytest

from fault_injection.processes import wait_until

MEGABYTE = 1024 * 1024
POOL_SIZE = 8
# Daphne cancels the handler of a disconnected client after this delay.
APPLICATION_CLOSE_TIMEOUT_SECONDS = 10
EXCESSIVE_BODIES = [
    pytest.param(200 * MEGABYTE, "payload_too_large", id="200 MB"),
    pytest.param(5000, "validation_error", id="5,000 nested arrays"),
]


@contextmanager
def block_reports(deployment):
    """Hold the revision lock, so that reports wait inside their view."""
    with psycopg.connect(deployment.environment["DATABASE_URL"]) as connection:
        connection.execute("SELECT FROM atms_atmlistrevision FOR UPDATE")
        yield


def count_blocked_connections(deployment):
    return len(
        deployment.fetch_column("SELECT pid FROM pg_stat_activity WHERE wait_event_type = 'Lock'")
    )


def saturate_pools(deployment, client, atm_id):
    """Start reports, and return their connections once every pooled connection is in use."""
    report = {"atm_id": atm_id, "kind": "fault"}
    connections = [
        client.start_request("POST", "/reports", report, {"X-Device-Id": str(uuid4())})
        for _ in range(5 * POOL_SIZE)
    ]
    expected_count = POOL_SIZE * len(deployment.apis)
    wait_until(lambda: count_blocked_connections(deployment) >= expected_count, timeout=8)
    return connections


def collect_statuses(connections):
    with ExitStack() as exit_stack:
        return {
            exit_stack.enter_context(closing(connection)).getresponse().status
            for connection in connections
        }


def measure_memory(deployment):
    processes = [api.process for api in deployment.apis] + deployment.nginx.process.children()
    return sum(process.memory_info().rss for process in processes)


def test_300_simultaneous_connections_are_all_served(client, traffic, atm_id):
    with traffic.run(), ThreadPoolExecutor(50) as executor:
        connections = list(
            executor.map(lambda _: client.start_request("GET", f"/atms/{atm_id}"), range(300))
        )
        statuses = collect_statuses(connections)

    assert statuses == {200}
    assert traffic.list_errors() == []


def test_disconnected_clients_leak_no_database_connection(deployment, client, atm_id):
    with block_reports(deployment):
        for connection in saturate_pools(deployment, client, atm_id):
            connection.close()
        time.sleep(APPLICATION_CLOSE_TIMEOUT_SECONDS + 2)

    with block_reports(deployment):
        connections = saturate_pools(deployment, client, atm_id)

    assert collect_statuses(connections) == {201}


def test_20_slow_uploads_do_not_delay_other_requests(client, traffic):
    with traffic.run(), ExitStack() as exit_stack:
        for _ in range(20):
            connection = client.start_request("POST", "/reports", b"{", {"Content-Length": "60000"})
            exit_stack.callback(connection.close)
        traffic.wait_for_reports(100)

    assert traffic.list_errors() == []
    assert traffic.get_max_latency() < 1


@pytest.mark.parametrize(("byte_count", "expected_code"), EXCESSIVE_BODIES)
def test_excessive_body_is_refused_within_one_second(client, traffic, byte_count, expected_code):
    # This client reads the response only after its last write, so it stops after one megabyte.
    body = b"[" * min(byte_count, MEGABYTE)

    with traffic.run():
        response = client.send_request(
            "POST", "/reports", body, {"Content-Length": str(byte_count)}
        )

    print(f"refused in {response.elapsed_seconds:.2f} s")
    assert response.parse_json()["code"] == expected_code
    assert response.elapsed_seconds < 1


@pytest.mark.parametrize(("byte_count", "expected_code"), EXCESSIVE_BODIES)
def test_excessive_body_leaves_memory_flat(deployment, client, byte_count, expected_code):
    memory_before = measure_memory(deployment)

    response = client.send_request("POST", "/reports", b"[" * byte_count)

    memory_growth = measure_memory(deployment) - memory_before
    print(f"memory growth: {memory_growth / MEGABYTE:+.1f} MB")
    assert response.parse_json()["code"] == expected_code
    assert memory_growth < 10 * MEGABYTE
