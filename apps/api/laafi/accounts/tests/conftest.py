import pytest
from kombu.exceptions import OperationalError

from laafi.accounts.tasks import send_password_link


@pytest.fixture
def unreachable_broker(monkeypatch):
    def refuse_connection(email):
        raise OperationalError("Connection refused")

    monkeypatch.setattr(send_password_link, "delay", refuse_connection)
