import uuid
from datetime import timedelta

import pytest

from laafi.accounts.tests.factories import DeviceProfileFactory
from laafi.reports.tests.api_calls import collect_concurrent_status_codes, post_report
from laafi.suggestions.models import Suggestion
from laafi.suggestions.tests.factories import SuggestionFactory
from laafi.suggestions.views import SuggestionThrottle

RETRY_HEADERS = {"Idempotency-Key": str(uuid.UUID(int=1))}


def post_suggestion(client, headers=None, **fields):
    return client.post("/suggestions", {"lat": 12.3714, "lon": -1.5197, **fields}, headers=headers)


def test_stores_the_bank_and_the_note(device_client, bank):
    post_suggestion(device_client, bank_id=bank.id, note=" Face au marché 🏧 ")

    suggestion = Suggestion.objects.get()
    assert (suggestion.bank, suggestion.note) == (bank, "Face au marché 🏧")


def test_bank_can_be_unknown(device_client):
    assert post_suggestion(device_client, bank_id=None).status_code == 204


def test_suggestion_is_not_public(published_events, device_client):
    post_suggestion(device_client)

    assert (device_client.get("/atms").json()["atms"], published_events) == ([], [])


def test_suggestion_does_not_start_the_report_cooldown(device_client, atm):
    post_suggestion(device_client)

    assert post_report(device_client, atm).status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"lat": 11.1771}, "outside_city"),
        ({"lat": "NaN"}, "validation_error"),
        ({"note": "a" * 201}, "validation_error"),
        ({"bank_id": uuid.UUID(int=2)}, "validation_error"),
    ],
)
def test_invalid_suggestion_is_not_stored(device_client, fields, expected_code):
    response = post_suggestion(device_client, **fields)

    assert (response.json()["code"], Suggestion.objects.count()) == (expected_code, 0)


def test_device_id_is_required(anonymous_client):
    assert post_suggestion(anonymous_client).json()["field_errors"] == {"X-Device-Id": ["required"]}


def test_blocked_device_is_refused(now, device_client, device_id):
    DeviceProfileFactory(user_id=device_id, blocked_at=now)

    assert post_suggestion(device_client).json()["code"] == "device_blocked"


def test_sixth_suggestion_of_the_day_is_refused_even_after_review(now, device_client, device_id):
    midnight = now.replace(hour=0)
    SuggestionFactory.create_batch(
        5, device_user_id=device_id, created_at=midnight, reviewed_at=now
    )

    assert post_suggestion(device_client).json()["code"] == "suggestion_limit"


def test_limit_resets_at_midnight(now, device_client, device_id):
    before_midnight = now.replace(hour=0) - timedelta(seconds=1)
    SuggestionFactory.create_batch(5, device_user_id=device_id, created_at=before_midnight)

    assert post_suggestion(device_client).status_code == 204


def test_limit_ignores_other_devices(device_client):
    SuggestionFactory.create_batch(5)

    assert post_suggestion(device_client).status_code == 204


@pytest.mark.parametrize("profile_count", [0, 1], ids=["new device", "known device"])
def test_limit_holds_under_concurrency(transactional_db, device_client, device_id, profile_count):
    DeviceProfileFactory.create_batch(profile_count, user_id=device_id)

    status_codes = collect_concurrent_status_codes(
        lambda: post_suggestion(device_client), request_count=20
    )

    assert status_codes == [204] * 5 + [429] * 15


def test_retry_with_a_correction_updates_the_first_suggestion(device_client):
    post_suggestion(device_client, RETRY_HEADERS, note="Marche")

    post_suggestion(device_client, RETRY_HEADERS, note="Marché")

    assert Suggestion.objects.get().note == "Marché"


def test_retry_does_not_update_a_reviewed_suggestion(now, device_client):
    post_suggestion(device_client, RETRY_HEADERS, note="Marche")
    Suggestion.objects.update(reviewed_at=now)

    post_suggestion(device_client, RETRY_HEADERS, note="Marché")

    assert Suggestion.objects.get().note == "Marche"


def test_retry_of_the_fifth_suggestion_succeeds(device_client, device_id):
    SuggestionFactory.create_batch(4, device_user_id=device_id)
    post_suggestion(device_client, RETRY_HEADERS)

    assert post_suggestion(device_client, RETRY_HEADERS).status_code == 204


def test_address_is_throttled_across_device_ids(create_device_client, monkeypatch):
    monkeypatch.setattr(SuggestionThrottle, "rate", "1/hour")
    post_suggestion(create_device_client())

    assert post_suggestion(create_device_client()).json()["code"] == "throttled"
