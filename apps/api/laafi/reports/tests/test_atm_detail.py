import uuid
from datetime import timedelta

import pytest

from laafi.atms.models import Atm
from laafi.atms.tests.factories import AtmFactory
from laafi.reports.models import Mute
from laafi.reports.tests.factories import ReportFactory, StatusTransitionFactory

HOUR = timedelta(hours=1)


def get_detail(client, atm):
    return client.get(f"/atms/{atm.id}").json()


def list_comment_texts(client, atm):
    return [comment["comment"] for comment in get_detail(client, atm)["comments"]]


def list_timeline(client, atm):
    return [(entry["state"], entry["started_at"]) for entry in get_detail(client, atm)["timeline"]]


def test_unknown_atm_is_not_found(anonymous_client):
    assert anonymous_client.get(f"/atms/{uuid.uuid4()}").status_code == 404


def test_retired_atm_is_not_found(anonymous_client):
    assert get_detail(anonymous_client, AtmFactory(active=False))["code"] == "not_found"


def test_detail_includes_the_list_entry(anonymous_client, atm):
    ReportFactory(atm=atm)
    [listed] = anonymous_client.get("/atms").json()["atms"]

    assert listed.items() <= get_detail(anonymous_client, atm).items()


def test_comments_are_the_ten_newest(anonymous_client, atm, now):
    for index in range(12):
        ReportFactory(atm=atm, comment=str(index), created_at=now - timedelta(minutes=index))

    assert list_comment_texts(anonymous_client, atm) == list("0123456789")


@pytest.mark.parametrize(
    "fields",
    [
        {"comment": None},
        {"created_at": "2027-01-15T02:00:00Z"},
        {"voided_at": "2027-01-15T12:00:00Z"},
        {"comment_visibility": "held"},
        {"comment_visibility": "hidden"},
    ],
    ids=["no text", "expired", "voided", "held", "hidden"],
)
def test_comment_is_omitted(device_client, atm, now, fields):
    ReportFactory(**{"atm": atm, "comment": "Vide", **fields})

    assert list_comment_texts(device_client, atm) == []


def test_comment_from_before_an_intervention_is_shown(anonymous_client, now):
    atm = AtmFactory(last_reset_at=now)
    ReportFactory(atm=atm, comment="Vide", created_at=now - HOUR)

    assert list_comment_texts(anonymous_client, atm) == ["Vide"]


@pytest.mark.parametrize(("visibility", "expected"), [("held", ["Vide"]), ("hidden", [])])
def test_author_sees_own_comment_until_it_is_hidden(
    device_client, device_id, atm, visibility, expected
):
    ReportFactory(atm=atm, comment="Vide", device_user_id=device_id, comment_visibility=visibility)

    assert list_comment_texts(device_client, atm) == expected


def test_only_own_comment_is_mine(device_client, device_id, atm, now):
    ReportFactory(atm=atm, comment="Own", device_user_id=device_id)
    ReportFactory(atm=atm, comment="Other", created_at=now - HOUR)

    comments = get_detail(device_client, atm)["comments"]

    assert [comment["is_mine"] for comment in comments] == [True, False]


def test_detached_comment_does_not_belong_to_an_anonymous_viewer(anonymous_client, atm):
    ReportFactory(atm=atm, comment="Vide", device_user_id=None)

    assert get_detail(anonymous_client, atm)["comments"][0]["is_mine"] is False


def test_mute_hides_the_author_from_its_viewer_only(create_device_client, device_id, atm):
    report = ReportFactory(atm=atm, comment="Vide")
    Mute.objects.create(viewer_device_id=device_id, author_device_id=report.device_user_id)

    assert list_comment_texts(create_device_client(device_id), atm) == []
    assert list_comment_texts(create_device_client(), atm) == ["Vide"]


def test_detail_exposes_no_device_id(device_client, device_id, atm):
    ReportFactory(atm=atm, comment="Vide", device_user_id=device_id)

    assert str(device_id) not in device_client.get(f"/atms/{atm.id}").text


def test_fault_reasons_are_counted_most_frequent_first(anonymous_client, atm, now):
    ReportFactory(atm=atm, fault_reason="screen_off", comment="Écran noir")
    ReportFactory(atm=atm, fault_reason="no_cash", created_at=now - HOUR)
    ReportFactory(atm=atm, fault_reason="no_cash", created_at=now - 2 * HOUR)
    ReportFactory(atm=atm)

    assert get_detail(anonymous_client, atm)["fault_reasons"] == [
        {"reason": "no_cash", "count": 2, "last_reported_at": "2027-01-15T11:00:00Z"},
        {"reason": "screen_off", "count": 1, "last_reported_at": "2027-01-15T12:00:00Z"},
    ]


def test_fault_reason_from_before_an_intervention_is_omitted(anonymous_client, atm, now):
    ReportFactory(atm=atm, fault_reason="no_cash", created_at=now - HOUR)
    Atm.objects.update(last_reset_at=now)

    assert get_detail(anonymous_client, atm)["fault_reasons"] == []


def test_timeline_without_transitions_is_ok_for_24_hours(anonymous_client, atm, now):
    assert list_timeline(anonymous_client, atm) == [("OK", "2027-01-14T12:00:00Z")]


def test_timeline_starts_with_the_state_at_the_window_start(anonymous_client, atm, now):
    StatusTransitionFactory(atm=atm, state="WARNING", started_at=now - 26 * HOUR)
    StatusTransitionFactory(atm=atm, state="ERROR", started_at=now - 25 * HOUR)
    StatusTransitionFactory(atm=atm, state="OK", started_at=now - 20 * HOUR)

    assert list_timeline(anonymous_client, atm) == [
        ("ERROR", "2027-01-14T12:00:00Z"),
        ("OK", "2027-01-14T16:00:00Z"),
    ]


def test_timeline_merges_score_changes_within_one_state(anonymous_client, atm, now):
    StatusTransitionFactory(atm=atm, score=2, started_at=now - 3 * HOUR)
    StatusTransitionFactory(atm=atm, score=3, started_at=now - 2 * HOUR)
    StatusTransitionFactory(atm=atm, state="OK", started_at=now - HOUR)

    assert [state for state, _ in list_timeline(anonymous_client, atm)] == ["OK", "ERROR", "OK"]


def test_timeline_ends_with_a_change_that_is_not_yet_recorded(anonymous_client, atm, now):
    ReportFactory(atm=atm, created_at=now - 3 * HOUR)
    StatusTransitionFactory(atm=atm, state="WARNING", started_at=now - 3 * HOUR)

    assert list_timeline(anonymous_client, atm)[-1] == ("OK", "2027-01-15T12:00:00Z")
