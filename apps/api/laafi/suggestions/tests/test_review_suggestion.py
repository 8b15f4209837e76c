import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from laafi.atms.models import Atm
from laafi.reports.tests.api_calls import collect_concurrent_status_codes
from laafi.suggestions.tests.factories import SuggestionFactory


@pytest.fixture
def suggestion(db):
    return SuggestionFactory()


@pytest.fixture
def accept_suggestion(admin_client, suggestion, bank):
    def accept(headers=None, **fields):
        body = {"name": "Tanghin", "bank_id": bank.id, "lat": 12.39, "lon": -1.52, **fields}
        path = f"/admin/suggestions/{suggestion.id}/accept"
        return admin_client.post(path, body, headers=headers)

    return accept


@pytest.fixture
def dismiss_suggestion(admin_client, suggestion):
    return lambda: admin_client.post(f"/admin/suggestions/{suggestion.id}/dismiss")


def get_queue_ids(client):
    return [uuid.UUID(row["id"]) for row in client.get("/admin/suggestions").json()["suggestions"]]


def test_queue_lists_the_oldest_first(admin_client, suggestion):
    older = SuggestionFactory(created_at=timezone.now() - timedelta(hours=1))

    assert get_queue_ids(admin_client) == [older.id, suggestion.id]


def test_queue_omits_the_device_id(admin_client, suggestion):
    assert str(suggestion.device_user_id) not in admin_client.get("/admin/suggestions").text


def test_long_queue_returns_one_page_and_the_full_count(admin_client):
    SuggestionFactory.create_batch(101)

    queue = admin_client.get("/admin/suggestions").json()

    assert (len(queue["suggestions"]), queue["pending_count"]) == (100, 101)


@pytest.mark.parametrize("row_count", [1, 20])
def test_queue_query_count_is_constant(
    admin_client, bank, django_assert_max_num_queries, row_count
):
    SuggestionFactory.create_batch(row_count, bank=bank)

    with django_assert_max_num_queries(4):
        admin_client.get("/admin/suggestions")


def test_acceptance_publishes_the_atm_with_the_admins_values(accept_suggestion, anonymous_client):
    accept_suggestion()

    [atm] = anonymous_client.get("/atms").json()["atms"]
    assert (atm["name"], atm["lat"]) == ("Tanghin", 12.39)


def test_acceptance_removes_the_suggestion_from_the_queue(accept_suggestion, admin_client):
    accept_suggestion()

    assert get_queue_ids(admin_client) == []


def test_refused_acceptance_keeps_the_suggestion(accept_suggestion, admin_client, suggestion):
    accept_suggestion(lat=11.1771)

    assert get_queue_ids(admin_client) == [suggestion.id]


def test_retried_acceptance_creates_one_atm(accept_suggestion):
    headers = {"Idempotency-Key": str(uuid.uuid4())}
    accept_suggestion(headers)

    assert (accept_suggestion(headers).status_code, Atm.objects.count()) == (200, 1)


def test_concurrent_acceptances_create_one_atm(transactional_db, accept_suggestion):
    status_codes = collect_concurrent_status_codes(accept_suggestion, request_count=4)

    assert (status_codes, Atm.objects.count()) == ([201, 409, 409, 409], 1)


def test_dismissal_closes_the_suggestion_without_an_atm(dismiss_suggestion, admin_client):
    dismiss_suggestion()

    assert (get_queue_ids(admin_client), Atm.objects.count()) == ([], 0)


def test_retried_dismissal_succeeds(dismiss_suggestion):
    dismiss_suggestion()

    assert dismiss_suggestion().status_code == 204


def test_dismissed_suggestion_cannot_be_accepted(accept_suggestion, dismiss_suggestion):
    dismiss_suggestion()

    assert accept_suggestion().json()["code"] == "conflict"


def test_accepted_suggestion_cannot_be_dismissed(accept_suggestion, dismiss_suggestion):
    accept_suggestion()

    assert dismiss_suggestion().json()["code"] == "conflict"
