import signal
import tempfile
import time
import uuid
from pathlib import Path
from types import SimpleNamespace

import pytest
import redis
import requests
import socketio


@pytest.fixture
def redis_server(start_process):
    # tmp_path can exceed the length limit of a Unix socket path.
    with tempfile.TemporaryDirectory() as directory:
        socket_path = Path(directory) / "redis.sock"
        process = start_process(["redis-server", "--port", "0", "--unixsocket", socket_path])
        wait_until(socket_path.exists)
        yield SimpleNamespace(process=process, url=f"unix://{socket_path}")


def wait_until(condition, timeout=30):
    deadline = time.monotonic() + timeout
    while not condition():
        assert time.monotonic() < deadline
        time.sleep(0.02)


def post_fault_report(url, atm):
    body = {"atm_id": str(atm.id), "kind": "fault"}
    return requests.post(f"{url}/reports", json=body, headers={"X-Device-Id": str(uuid.uuid4())})


@pytest.mark.parametrize("transport", ["websocket", "polling"])
def test_report_reaches_a_client_without_redis(start_daphne, atm, transport):
    url = start_daphne()
    with socketio.SimpleClient() as client:
        client.connect(url, transports=[transport])

        post_fault_report(url, atm)

        name, payload = client.receive(timeout=10)
    assert (name, payload["atm_id"], payload["state"]) == ("atm:status", str(atm.id), "WARNING")


@pytest.mark.redis
def test_report_reaches_a_client_of_another_process(start_daphne, redis_server, atm):
    with socketio.SimpleClient() as client, redis.from_url(redis_server.url) as redis_client:
        client.connect(start_daphne(redis_url=redis_server.url))
        wait_until(redis_client.pubsub_channels)

        post_fault_report(start_daphne(redis_url=redis_server.url), atm)

        name, payload = client.receive(timeout=10)
    assert (name, payload["state"]) == ("atm:status", "WARNING")


@pytest.mark.redis
@pytest.mark.parametrize("signal_number", [signal.SIGKILL, signal.SIGSTOP], ids=["killed", "hung"])
def test_report_is_saved_within_one_second_without_redis(
    start_daphne, redis_server, atm, signal_number
):
    url = start_daphne(redis_url=redis_server.url)
    post_fault_report(url, atm)
    redis_server.process.send_signal(signal_number)

    response = post_fault_report(url, atm)

    assert (response.status_code, atm.reports.count()) == (201, 2)
    assert response.elapsed.total_seconds() < 1
