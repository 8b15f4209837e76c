import uuid

import pytest

from laafi.accounts.tests.factories import DeviceProfileFactory
from laafi.atms.tests.factories import AtmFactory
from laafi.reports.models import Report
from laafi.reports.tests.api_calls import post_report
from laafi.reports.tests.factories import BlockedTermFactory, ReportFactory


def test_first_fault_report_returns_warning(device_client, atm, now):
    response = post_report(device_client, atm)

    assert response.status_code == 201
    assert response.json() == {
        "atm_id": str(atm.id),
        "state": "WARNING",
        "score": 1,
        "last_report_at": "2027-01-15T12:00:00Z",
        "last_report_kind": "fault",
        "last_reset_at": None,
        "computed_at": "2027-01-15T12:00:00Z",
        "cooldown_seconds": 300,
    }


def test_fault_report_from_a_second_device_returns_error(create_device_client, atm):
    post_report(create_device_client(), atm)

    assert post_report(create_device_client(), atm).json()["state"] == "ERROR"


def test_fault_report_in_error_raises_the_score(device_client, atm):
    ReportFactory.create_batch(2, atm=atm)

    status = post_report(device_client, atm).json()

    assert (status["state"], status["score"]) == ("ERROR", 3)


def test_working_report_lowers_the_score(device_client, atm):
    ReportFactory.create_batch(2, atm=atm)

    assert post_report(device_client, atm, kind="working").json()["score"] == 1


@pytest.mark.parametrize(
    "comment", ["Écran noir, « hors service » 😕", "😕" * 280, '\'); DROP TABLE x; --\n<b>"%s"</b>']
)
def test_comment_is_displayed_unchanged(device_client, atm, comment):
    post_report(device_client, atm, comment=comment)

    assert device_client.get(f"/atms/{atm.id}").json()["comments"][0]["comment"] == comment


@pytest.mark.parametrize(
    ("comment", "expected"), [("", None), (" \n\u00a0", None), (None, None), (" Vide ", "Vide")]
)
def test_comment_is_trimmed_and_blank_is_null(device_client, atm, comment, expected):
    post_report(device_client, atm, comment=comment)

    assert Report.objects.get().comment == expected


def test_fault_reason_is_stored(device_client, atm):
    post_report(device_client, atm, fault_reason="no_cash")

    assert Report.objects.get().fault_reason == "no_cash"


@pytest.mark.parametrize(
    ("term", "comment", "expected_visibility"),
    [
        ("imbécile", "Quel IMBECILE !", "held"),
        ("imbecile", "l’imbé\u200bcile", "held"),
        ("sans coeur", "Sans-cœur", "held"),
        ("con", "Pas de connexion", "visible"),
        ("sans coeur", "cœur sans billets", "visible"),
    ],
)
def test_comment_is_held_when_whole_words_match_a_blocked_term(
    device_client, atm, term, comment, expected_visibility
):
    BlockedTermFactory(term=term)

    post_report(device_client, atm, comment=comment)

    assert Report.objects.get().comment_visibility == expected_visibility


def test_report_on_an_unknown_atm_is_refused(device_client, atm):
    response = post_report(device_client, atm, atm_id=uuid.uuid4())

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_report_on_a_retired_atm_is_refused(device_client):
    response = post_report(device_client, AtmFactory(active=False))

    assert (response.status_code, response.json()["code"]) == (409, "atm_retired")


def test_report_from_a_blocked_device_is_refused(device_client, device_id, atm, now):
    DeviceProfileFactory(user_id=device_id, blocked_at=now)

    response = post_report(device_client, atm)

    assert (response.status_code, response.json()["code"]) == (403, "device_blocked")


def test_device_id_equal_to_a_staff_id_does_not_touch_the_staff_profile(
    create_device_client, admin, atm
):
    post_report(create_device_client(admin.id), atm)

    admin.profile.refresh_from_db()
    assert admin.profile.last_report_at is None
