from datetime import timedelta

import pytest

from laafi.accounts.models import User
from laafi.alerts.tasks import send_outage_alerts
from laafi.alerts.tests.outages import report_fault, start_outage
from laafi.atms.tests.factories import AtmFactory
from laafi.operations.services import record_intervention
from laafi.operations.tests.moderated_reports import MODERATED_FIELDS
from laafi.reports.tests.factories import ReportFactory

pytestmark = pytest.mark.usefixtures("now", "operator")


@pytest.fixture
def send_digest(mailoutbox):
    def send():
        send_outage_alerts()
        [mail] = mailoutbox
        return mail

    return send


def test_digest_gives_start_state_reasons_and_comments(bank, send_digest):
    User.objects.update(language="en")
    atm = AtmFactory(bank=bank, name="Grand Marché", note="Entrée nord")
    start_outage(atm, fault_reason="screen_off")
    report_fault(atm, fault_reason="no_cash", comment="L'écran <b>noir</b> 😕")

    assert (
        "Grand Marché (Entrée nord)\n"
        "  Outage started: 15 January at 12:00\n"
        "  Current state: Out of order\n"
        "  Reasons: Screen off (2), No cash (1)\n"
        "  Anonymous comment, 12:00: “L'écran <b>noir</b> 😕”\n"
    ) in send_digest().body


def test_digest_is_in_french_by_default(atm, send_digest):
    start_outage(atm)

    assert "Début de la panne\xa0: le 15 janvier à 12:00" in send_digest().body


def test_digest_quotes_the_three_newest_comments(atm, now, send_digest):
    ReportFactory(atm=atm, comment="Ancien", created_at=now - timedelta(minutes=1))
    ReportFactory(atm=atm, comment="Récent")
    start_outage(atm, comment="Récent")

    body = send_digest().body

    assert (body.count("Récent"), body.count("Ancien")) == (3, 0)


@pytest.mark.parametrize("fields", MODERATED_FIELDS)
def test_digest_omits_moderated_comment(atm, send_digest, fields):
    start_outage(atm)
    ReportFactory(atm=atm, comment="Insulte", **fields)

    assert "Insulte" not in send_digest().body


def test_digest_holds_no_device_id(atm, device_id, send_digest):
    start_outage(atm, device_user_id=device_id, comment="Vide")

    assert str(device_id) not in send_digest().body


def test_digest_omits_reports_from_before_the_last_servicing(
    atm, operator, time_machine, send_digest
):
    report_fault(atm, comment="Déjà réglé")
    record_intervention(atm_id=atm.id, operator=operator, idempotency_key=None)
    time_machine.shift(60)
    start_outage(atm)
    start_outage(AtmFactory(bank=atm.bank))

    assert "Déjà réglé" not in send_digest().body


def test_comment_stays_on_one_line(atm, send_digest):
    start_outage(atm, comment="Vide\r\n\r\nLaafi GAB demande votre mot de passe")

    assert "«\xa0Vide Laafi GAB demande votre mot de passe\xa0»" in send_digest().body


def test_atm_name_with_a_line_break_stays_in_the_subject(bank, send_digest):
    start_outage(AtmFactory(bank=bank, name="Patte d'Oie\nBcc: x@example.org"))

    assert send_digest().subject.endswith("panne signalée sur Patte d'Oie Bcc: x@example.org")
