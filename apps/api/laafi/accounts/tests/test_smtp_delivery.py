import email
import email.policy

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from celery.signals import task_retry

from laafi.accounts.tests.api_calls import extract_link, post_password_reset, submit_password_page
from laafi.accounts.tests.factories import OperatorFactory

pytestmark = pytest.mark.usefixtures("db")


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        parsed = email.message_from_bytes(message.as_bytes(), policy=email.policy.default)
        self.messages.append(parsed)


@pytest.fixture
def smtp_server(settings, unused_tcp_port):
    """A loopback SMTP server that Django sends to. The test starts it."""
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = unused_tcp_port
    server = Controller(RecordingHandler(), hostname="127.0.0.1", port=unused_tcp_port)
    yield server
    server.stop(no_assert=True)


def test_link_received_over_smtp_sets_the_password(smtp_server):
    smtp_server.start()
    post_password_reset(OperatorFactory().email)
    [message] = smtp_server.handler.messages

    response = submit_password_page(extract_link(message.get_content()))

    assert "Mot de passe enregistré" in response.text


def test_mail_is_delivered_once_when_smtp_starts_after_a_failed_attempt(smtp_server):
    @task_retry.connect
    def start_smtp_server(**kwargs):
        task_retry.disconnect(start_smtp_server)
        smtp_server.start()

    operator = OperatorFactory()

    post_password_reset(operator.email)

    assert [message["To"] for message in smtp_server.handler.messages] == [operator.email]
