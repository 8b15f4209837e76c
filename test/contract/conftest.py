import subprocess
from datetime import UTC, datetime
from pathlib import Path

import pytest
from django.core.cache import cache

from contract.client import ApiClient
from contract.servers import DjangoServer, StandInServer
from laafi.reports.atm_list import atm_list_cache

START_TIME = datetime(2027, 1, 15, 12, tzinfo=UTC)


@pytest.fixture(scope="session")
def running_stand_in():
    with subprocess.Popen(
        ["node", "--import", "tsx", "stand-in-process.ts"],
        cwd=Path(__file__).parent,
        stdin=subprocess.PIPE,
        stdout=subprocess.PIPE,
        text=True,
    ) as process:
        yield StandInServer(process)


@pytest.fixture
def stand_in_server(running_stand_in):
    running_stand_in.reset(START_TIME)
    return running_stand_in


@pytest.fixture
def django_server(live_server, transactional_db, time_machine, monkeypatch):
    time_machine.move_to(START_TIME, tick=False)
    cache.clear()
    atm_list_cache.clear()
    return DjangoServer(live_server.url, time_machine, monkeypatch)


@pytest.fixture(
    params=[pytest.param("django", marks=pytest.mark.django_db(transaction=True)), "stand_in"]
)
def server(request):
    return request.getfixturevalue(f"{request.param}_server")


@pytest.fixture
def create_client(server):
    return lambda: ApiClient(server.url)


@pytest.fixture
def device(create_client):
    return create_client()


@pytest.fixture
def admin(server, create_client):
    return create_client().sign_in(server.create_admin())


@pytest.fixture
def bank_id(server):
    return server.create_bank()


@pytest.fixture
def atm_id(admin, bank_id):
    return admin.create_atm(bank_id).json()["id"]


@pytest.fixture
def operator_account(admin, bank_id):
    return admin.create_operator(bank_id).json()


@pytest.fixture
def operator(create_client, operator_account):
    return create_client().sign_in(operator_account["email"])


@pytest.fixture
def send_reports(create_client, atm_id):
    """Send one report of each given kind, each from a new device."""

    def send(*kinds):
        for kind in kinds:
            create_client().send_report(atm_id, kind).raise_for_status()

    return send
