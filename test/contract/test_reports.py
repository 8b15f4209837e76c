import uuid
from datetime import timedelta
from unittest.mock import ANY

import pytest

from contract.client import get_refusal

FIRST_FAULT_STATUS = {
    "state": "WARNING",
    "score": 1,
    "last_report_at": ANY,
    "last_report_kind": "fault",
    "last_reset_at": None,
    "computed_at": ANY,
}


def test_report_returns_status_and_cooldown(device, atm_id):
    response = device.send_report(atm_id)

    assert response.status_code == 201
    assert response.json() == {**FIRST_FAULT_STATUS, "atm_id": atm_id, "cooldown_seconds": 300}


def test_report_emits_status(server, device, atm_id):
    payload = server.capture_event("atm:status", lambda: device.send_report(atm_id))

    assert payload == {**FIRST_FAULT_STATUS, "atm_id": atm_id}


def test_report_during_cooldown_is_refused_with_remaining_seconds(server, device, atm_id):
    device.send_report(atm_id)
    server.advance_clock(timedelta(seconds=120.5))

    response = device.send_report(atm_id, "working")

    assert get_refusal(response) == (429, "cooldown")
    assert response.json()["remaining_seconds"] == 180


def test_report_at_end_of_cooldown_is_accepted(server, device, atm_id):
    device.send_report(atm_id)
    server.advance_clock(timedelta(minutes=5))

    assert device.send_report(atm_id).status_code == 201


def test_replayed_report_counts_once(device, atm_id):
    idempotency_key = str(uuid.uuid4())
    device.send_report(atm_id, idempotency_key=idempotency_key)

    response = device.send_report(atm_id, idempotency_key=idempotency_key)

    assert (response.status_code, response.json()["score"]) == (200, 1)


@pytest.mark.parametrize(
    ("comment", "expected"),
    [
        pytest.param("Écran, « HS » 😕", ["Écran, « HS » 😕"], id="special characters"),
        pytest.param("😕" * 280, ["😕" * 280], id="280 code points"),
        pytest.param("  vide \n", ["vide"], id="surrounding whitespace"),
        pytest.param("   ", [], id="blank"),
    ],
)
def test_comment_is_stored_trimmed(device, atm_id, comment, expected):
    device.send_report(atm_id, comment=comment).raise_for_status()

    assert [row["comment"] for row in device.get_atm(atm_id)["comments"]] == expected


def test_comment_of_281_code_points_is_refused(device, atm_id):
    response = device.send_report(atm_id, comment="😕" * 281)

    assert response.json()["field_errors"] == {"comment": ["max_length"]}


def test_report_without_device_id_is_refused(device, atm_id):
    del device.headers["X-Device-Id"]

    assert get_refusal(device.send_report(atm_id)) == (400, "validation_error")


def test_report_on_retired_atm_is_refused(admin, device, atm_id):
    admin.patch(f"/admin/atms/{atm_id}", json={"active": False})

    assert get_refusal(device.send_report(atm_id)) == (409, "atm_retired")
