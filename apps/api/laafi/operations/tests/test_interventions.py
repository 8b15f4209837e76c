import uuid

import pytest

from laafi.atms.models import Atm
from laafi.atms.tests.factories import AtmFactory
from laafi.reports.models import Intervention
from laafi.reports.tests.api_calls import collect_concurrent_status_codes, post_report
from laafi.reports.tests.factories import ReportFactory, StatusTransitionFactory

IDEMPOTENCY_HEADERS = {"Idempotency-Key": str(uuid.uuid4())}


def post_intervention(client, atm, headers=None):
    return client.post("/interventions", {"atm_id": atm.id}, headers=headers)


@pytest.mark.parametrize("client_name", ["operator_client", "admin_client"])
def test_intervention_returns_an_error_atm_to_ok(request, atm, client_name):
    ReportFactory.create_batch(3, atm=atm)

    response = post_intervention(request.getfixturevalue(client_name), atm)

    assert (response.status_code, response.data["state"], response.data["score"]) == (201, "OK", 0)


def test_intervention_updates_the_cached_public_list(operator_client, anonymous_client, atm):
    ReportFactory.create_batch(2, atm=atm)
    anonymous_client.get("/atms")

    post_intervention(operator_client, atm)

    assert anonymous_client.get("/atms").json()["atms"][0]["state"] == "OK"


def test_fault_after_an_intervention_gives_warning(operator_client, device_client, atm):
    ReportFactory.create_batch(3, atm=atm)
    post_intervention(operator_client, atm)

    assert post_report(device_client, atm).data["state"] == "WARNING"


def test_intervention_records_a_transition_at_its_own_time(operator_client, atm):
    StatusTransitionFactory(atm=atm, state="ERROR")

    post_intervention(operator_client, atm)

    assert atm.transitions.get(state="OK").started_at == atm.interventions.get().created_at


def test_intervention_publishes_the_status(published_events, operator_client, atm):
    ReportFactory(atm=atm)

    post_intervention(operator_client, atm)

    assert [(name, event["state"]) for name, event in published_events] == [("atm:status", "OK")]


def test_retry_keeps_a_fault_reported_in_between(operator_client, device_client, atm):
    post_intervention(operator_client, atm, IDEMPOTENCY_HEADERS)
    post_report(device_client, atm)

    response = post_intervention(operator_client, atm, IDEMPOTENCY_HEADERS)

    assert (response.status_code, response.data["state"]) == (200, "WARNING")


def test_concurrent_retries_store_one_intervention(transactional_db, operator_client, atm):
    status_codes = collect_concurrent_status_codes(
        lambda: post_intervention(operator_client, atm, IDEMPOTENCY_HEADERS), request_count=5
    )

    assert (status_codes, Intervention.objects.count()) == ([200, 200, 200, 200, 201], 1)


def test_key_reused_for_another_atm_is_a_conflict(operator_client, atm):
    post_intervention(operator_client, atm, IDEMPOTENCY_HEADERS)

    response = post_intervention(operator_client, AtmFactory(bank=atm.bank), IDEMPOTENCY_HEADERS)

    assert response.data["code"] == "conflict"


def test_keys_are_separate_for_each_account(operator_client, admin_client, atm):
    post_intervention(operator_client, atm, IDEMPOTENCY_HEADERS)

    assert post_intervention(admin_client, atm, IDEMPOTENCY_HEADERS).status_code == 201


def test_operator_of_another_bank_is_refused(other_operator_client, atm):
    response = post_intervention(other_operator_client, atm)

    assert (response.data["code"], Intervention.objects.count()) == ("permission_denied", 0)


def test_retired_atm_is_refused(operator_client, atm):
    Atm.objects.update(active=False)

    assert post_intervention(operator_client, atm).data["code"] == "atm_retired"


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({}, "validation_error"),
        ({"atm_id": "abc"}, "validation_error"),
        ({"atm_id": str(uuid.UUID(int=1))}, "not_found"),
    ],
)
def test_bad_atm_id_is_refused(operator_client, body, expected_code):
    assert operator_client.post("/interventions", body).data["code"] == expected_code
