import ssl
import tempfile
from collections import Counter
from contextlib import ExitStack
from dataclasses import replace
from mailbox import Maildir
from pathlib import Path

import pytest
import requests
import socketio
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from fault_injection.client import Client
from fault_injection.deploy_files import SMTP_PORT
from fault_injection.deployment import ADMIN_EMAIL, ADMIN_PASSWORD, PUBLIC_URL, Deployment
from fault_injection.traffic import Traffic


@pytest.fixture(scope="session")
def deployment():
    with ExitStack() as exit_stack:
        directory = exit_stack.enter_context(tempfile.TemporaryDirectory(prefix="laafi-faults-"))
        deployment = Deployment(Path(directory))
        deployment.start(exit_stack)
        yield deployment


@pytest.fixture(scope="session")
def client(deployment):
    return Client(ssl.create_default_context(cafile=deployment.certificate_path))


@pytest.fixture(scope="session")
def admin_client(client):
    credentials = {"email": ADMIN_EMAIL, "password": ADMIN_PASSWORD}
    token = client.send_request("POST", "/auth/login", credentials).parse_json()["token"]
    return replace(client, headers={"Authorization": f"Token {token}"})


@pytest.fixture(scope="session")
def bank_id(admin_client):
    return admin_client.send_request("POST", "/admin/banks", {"name": "Ecobank"}).parse_json()["id"]


@pytest.fixture
def atm_id(admin_client, bank_id):
    atm = {"name": "Ecobank Koulouba", "bank_id": bank_id, "lat": 12.3687, "lon": -1.5156}
    return admin_client.send_request("POST", "/admin/atms", atm).parse_json()["id"]


@pytest.fixture
def traffic(client, atm_id):
    traffic = Traffic(client, atm_id)
    yield traffic
    status_counts = Counter(response.status for response in traffic.responses)
    print(f"traffic: {dict(status_counts)}, max latency {traffic.get_max_latency():.2f} s")


@pytest.fixture
def subscribe_to_states(deployment, atm_id):
    """Connect a socket.io client, and return the list of states that it receives for `atm_id`."""

    def subscribe(url=PUBLIC_URL, transport="websocket"):
        def record_state(event):
            if event["atm_id"] == atm_id:
                states.append(event["state"])

        states = []
        session = requests.Session()
        session.trust_env = False
        session.verify = str(deployment.certificate_path)
        socket = socketio.Client(http_session=session, reconnection=False)
        socket.on("atm:status", record_state)
        socket.connect(url, transports=[transport], wait_timeout=10)
        exit_stack.callback(socket.disconnect)
        return states

    with ExitStack() as exit_stack:
        yield subscribe


@pytest.fixture
def mailbox(tmp_path):
    controller = Controller(Mailbox(tmp_path / "mail"), hostname="127.0.0.1", port=SMTP_PORT)
    controller.start()
    yield Maildir(tmp_path / "mail")
    controller.stop()
