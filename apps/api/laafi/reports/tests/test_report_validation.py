import pytest

from laafi.reports.tests.api_calls import post_report


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"comment": "😕" * 281}, {"comment": ["max_length"]}),
        ({"comment": "a\x00b"}, {"comment": ["null_characters_not_allowed"]}),
        ({"comment": "a\ud83d"}, {"comment": ["surrogate_characters_not_allowed"]}),
        ({"comment": ["text"]}, {"comment": ["invalid"]}),
        ({"kind": "\ud83d"}, {"kind": ["invalid_choice"]}),
        ({"kind": None}, {"kind": ["null"]}),
        ({"atm_id": "not-a-uuid"}, {"atm_id": ["invalid"]}),
        ({"fault_reason": "unknown"}, {"fault_reason": ["invalid_choice"]}),
        ({"kind": "working", "fault_reason": "no_cash"}, {"fault_reason": ["requires_fault"]}),
    ],
)
def test_invalid_field_is_named_with_its_code(device_client, atm, fields, expected_errors):
    response = post_report(device_client, atm, **fields)

    assert (response.status_code, response.json()["field_errors"]) == (400, expected_errors)


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"null", b"[]", b"\xff\xfe", b'{"kind": NaN}', b"[" * 5000, b"9" * 5000],
    ids=lambda body: repr(body[:14]),
)
def test_malformed_body_is_a_validation_error(device_client, body):
    response = device_client.post("/reports", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")


def test_body_that_is_not_json_is_an_unsupported_media_type(device_client):
    response = device_client.post("/reports", "kind=fault", content_type="text/plain")

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_media_type")


def test_missing_device_id_is_refused(anonymous_client, atm):
    response = post_report(anonymous_client, atm)

    assert response.json()["field_errors"] == {"X-Device-Id": ["required"]}


def test_malformed_device_id_is_refused(create_device_client, atm):
    response = post_report(create_device_client("not-a-uuid"), atm)

    assert response.json()["field_errors"] == {"X-Device-Id": ["invalid"]}


def test_malformed_idempotency_key_is_refused(device_client, atm):
    response = post_report(device_client, atm, idempotency_key="not-a-uuid")

    assert response.json()["field_errors"] == {"Idempotency-Key": ["invalid"]}
