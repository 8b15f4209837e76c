from datetime import timedelta

import pytest
from aiosmtpd.controller import Controller

from laafi.accounts.tests.factories import OperatorFactory
from laafi.alerts.tasks import send_outage_alerts
from laafi.alerts.tests.outages import start_outage
from laafi.core.tests.concurrency import call_concurrently

REFUSED_ADDRESS = "refused@example.org"


class RecordingHandler:
    def __init__(self):
        self.recipients = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if REFUSED_ADDRESS in envelope.rcpt_tos:
            return "550 Mailbox unavailable"
        self.recipients += envelope.rcpt_tos
        return "250 OK"


@pytest.fixture
def start_smtp_server(settings, request, unused_tcp_port):
    """Point Django at a closed port. The result opens it and returns the list of recipients."""
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", unused_tcp_port
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"

    def start():
        controller = Controller(RecordingHandler(), settings.EMAIL_HOST, settings.EMAIL_PORT)
        controller.start()
        request.addfinalizer(controller.stop)
        return controller.handler.recipients

    return start


def test_alert_is_sent_once_after_the_smtp_server_recovers(atm, operator, start_smtp_server):
    start_outage(atm)
    send_outage_alerts()
    recipients = start_smtp_server()

    send_outage_alerts()
    send_outage_alerts()

    assert recipients == [operator.email]


def test_refused_recipient_does_not_block_or_repeat_the_others(atm, start_smtp_server):
    OperatorFactory(bank=atm.bank, email=REFUSED_ADDRESS)
    colleague = OperatorFactory(bank=atm.bank)
    start_outage(atm)
    recipients = start_smtp_server()

    send_outage_alerts()
    send_outage_alerts()

    assert recipients == [colleague.email]


@pytest.mark.parametrize(("elapsed_minutes", "expected_attempt_count"), [(14, 1), (15, 2)])
@pytest.mark.usefixtures("now")
def test_refused_digest_is_retried_after_15_minutes(
    atm, start_smtp_server, time_machine, caplog, elapsed_minutes, expected_attempt_count
):
    OperatorFactory(bank=atm.bank, email=REFUSED_ADDRESS)
    start_outage(atm)
    start_smtp_server()
    send_outage_alerts()
    time_machine.shift(timedelta(minutes=elapsed_minutes))

    send_outage_alerts()

    assert caplog.text.count(f"refused the digest for {REFUSED_ADDRESS}") == expected_attempt_count


def test_concurrent_workers_send_one_mail(transactional_db, atm, operator, start_smtp_server):
    start_outage(atm)
    recipients = start_smtp_server()

    call_concurrently(send_outage_alerts, call_count=4)

    assert recipients == [operator.email]
