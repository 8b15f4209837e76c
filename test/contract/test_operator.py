import uuid
from datetime import timedelta
from unittest.mock import ANY

from contract.client import get_refusal
from laafi.accounts.tests.factories import PASSWORD


def test_login_ignores_email_case(device, operator_account, bank_id):
    email = operator_account["email"]

    response = device.post("/auth/login", json={"email": email.upper(), "password": PASSWORD})

    assert response.json() == {"token": ANY, "email": email, "role": "operator", "bank_id": bank_id}


def test_login_with_wrong_password_is_refused(device, operator_account):
    credentials = {"email": operator_account["email"], "password": "wrong"}

    assert get_refusal(device.post("/auth/login", json=credentials)) == (401, "invalid_credentials")


def test_logout_revokes_token(operator):
    operator.post("/auth/logout")

    assert get_refusal(operator.get("/auth/me")) == (401, "not_authenticated")


def test_operator_lists_only_own_bank(server, admin, operator, atm_id):
    admin.create_atm(server.create_bank())

    assert [atm["id"] for atm in operator.get("/operator/atms").json()["atms"]] == [atm_id]


def test_intervention_returns_atm_to_ok(operator, atm_id, send_reports):
    send_reports("fault", "fault")

    response = operator.send_intervention(atm_id)

    assert (response.status_code, response.json()["state"]) == (201, "OK")


def test_fault_after_intervention_gives_warning(server, operator, atm_id, send_reports):
    send_reports("fault", "fault")
    operator.send_intervention(atm_id)
    server.advance_clock(timedelta(seconds=1))

    send_reports("fault")

    assert operator.get_atm(atm_id)["state"] == "WARNING"


def test_replayed_intervention_keeps_later_reports(server, operator, atm_id, send_reports):
    idempotency_key = str(uuid.uuid4())
    operator.send_intervention(atm_id, idempotency_key)
    server.advance_clock(timedelta(seconds=1))
    send_reports("fault")

    response = operator.send_intervention(atm_id, idempotency_key)

    assert (response.status_code, response.json()["state"]) == (200, "WARNING")


def test_intervention_on_other_bank_is_refused(server, admin, operator):
    other_atm_id = admin.create_atm(server.create_bank()).json()["id"]

    assert get_refusal(operator.send_intervention(other_atm_id)) == (403, "permission_denied")


def test_anonymous_intervention_is_refused(device, atm_id):
    assert get_refusal(device.send_intervention(atm_id)) == (401, "not_authenticated")
