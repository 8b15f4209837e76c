import uuid
from datetime import UTC, datetime

import hypothesis
import pytest
from django.core.cache import cache
from rest_framework.authtoken.models import Token
from rest_framework.test import APIClient

from laafi.accounts.tests.factories import AdminFactory, OperatorFactory
from laafi.atms.tests.factories import AtmFactory
from laafi.banks.tests.factories import BankFactory
from laafi.reports.atm_list import atm_list_cache

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def _isolate_process_state(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    atm_list_cache.clear()


@pytest.fixture(autouse=True)
def _clear_throttle_counters(request):
    # The cache table has no model, so the flush after a transactional test leaves its rows.
    if {"db", "transactional_db", "live_server"} & set(request.fixturenames):
        request.getfixturevalue("db")
        cache.clear()


@pytest.fixture
def now(time_machine):
    """Freeze the clock and return its time. Advance it with `time_machine.shift`."""
    instant = datetime(2027, 1, 15, 12, tzinfo=UTC)
    time_machine.move_to(instant, tick=False)
    return instant


@pytest.fixture
def published_events(transactional_db, monkeypatch):
    """The (name, payload) pairs emitted so far. Transactions commit, so on_commit hooks run."""
    events = []
    monkeypatch.setattr("laafi.realtime.events.emit_event", lambda *event: events.append(event))
    return events


@pytest.fixture
def bank(db):
    return BankFactory()


@pytest.fixture
def atm(bank):
    return AtmFactory(bank=bank)


@pytest.fixture
def operator(bank):
    return OperatorFactory(bank=bank)


@pytest.fixture
def admin(db):
    return AdminFactory()


@pytest.fixture
def device_id():
    return uuid.uuid4()


@pytest.fixture
def create_device_client(db):
    def create(device_id=None):
        return APIClient(headers={"X-Device-Id": str(device_id or uuid.uuid4())})

    return create


@pytest.fixture
def create_staff_client(db):
    def create(user):
        token, _ = Token.objects.get_or_create(user=user)
        return APIClient(headers={"Authorization": f"Token {token.key}"})

    return create


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def device_client(create_device_client, device_id):
    return create_device_client(device_id)


@pytest.fixture
def operator_client(create_staff_client, operator):
    return create_staff_client(operator)


@pytest.fixture
def other_operator_client(create_staff_client):
    return create_staff_client(OperatorFactory())


@pytest.fixture
def admin_client(create_staff_client, admin):
    return create_staff_client(admin)
