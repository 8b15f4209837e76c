from datetime import timedelta
from unittest.mock import Mock

from laafi.atms.selectors import get_list_revision
from laafi.atms.tests.factories import AtmFactory
from laafi.reports.models import StatusTransition
from laafi.reports.tasks import record_elapsed_status_changes
from laafi.reports.tests.api_calls import post_report
from laafi.reports.tests.factories import ReportFactory

HOUR = timedelta(hours=1)


def list_transitions():
    return list(StatusTransition.objects.order_by("id").values_list("state", "score", "started_at"))


def test_each_score_change_appends_a_transition(create_device_client, atm, now):
    post_report(create_device_client(), atm)
    post_report(create_device_client(), atm)
    post_report(create_device_client(), atm)

    assert list_transitions() == [("WARNING", 1, now), ("ERROR", 2, now), ("ERROR", 3, now)]


def test_report_that_keeps_the_score_appends_no_transition(device_client, atm):
    post_report(device_client, atm, kind="working")

    assert list_transitions() == []


def test_report_publishes_the_status_even_when_the_score_is_unchanged(
    published_events, device_client, atm, now
):
    post_report(device_client, atm, kind="working")

    expected_payload = {
        "atm_id": str(atm.id),
        "state": "OK",
        "score": 0,
        "last_report_at": "2027-01-15T12:00:00Z",
        "last_report_kind": "working",
        "last_reset_at": None,
        "computed_at": "2027-01-15T12:00:00Z",
    }
    assert published_events == [("atm:status", expected_payload)]


def test_refused_report_publishes_nothing(published_events, device_client):
    post_report(device_client, AtmFactory(active=False))

    assert published_events == []


def test_failed_publish_does_not_fail_the_report(transactional_db, device_client, atm, monkeypatch):
    monkeypatch.setattr("laafi.realtime.events.emit_event", Mock(side_effect=ConnectionError))

    assert post_report(device_client, atm).status_code == 201


def test_task_records_a_decay(device_client, atm, now, time_machine):
    post_report(device_client, atm)
    time_machine.shift(3 * HOUR)

    record_elapsed_status_changes()

    assert list_transitions() == [("WARNING", 1, now), ("OK", 0, now + 3 * HOUR)]


def test_task_publishes_a_rise_caused_by_an_expired_working_report(published_events, atm, now):
    ReportFactory(atm=atm, kind="working", created_at=now - 10 * HOUR)
    ReportFactory(atm=atm, created_at=now - HOUR)
    AtmFactory()

    record_elapsed_status_changes()

    [(_, payload)] = published_events
    assert (payload["atm_id"], payload["state"]) == (str(atm.id), "WARNING")


def test_task_publishes_nothing_for_a_retired_atm(published_events):
    ReportFactory(atm__active=False)

    record_elapsed_status_changes()

    assert published_events == []


def test_task_keeps_the_list_revision_when_nothing_changed(device_client, atm):
    post_report(device_client, atm)
    revision = get_list_revision()

    record_elapsed_status_changes()

    assert get_list_revision() == revision
