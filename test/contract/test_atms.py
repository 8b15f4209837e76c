import uuid
from datetime import timedelta
from unittest.mock import ANY

import pytest

from contract.client import get_refusal


def test_params_have_default_values(device):
    assert device.get("/params").json() == {
        "warn_threshold": 1,
        "fault_threshold": 2,
        "decay_hours": 3,
        "expiry_hours": 10,
        "cooldown_minutes": 5,
        "city_bounds": {"minLat": 12.24, "minLon": -1.67, "maxLat": 12.5, "maxLon": -1.39},
        "updated_at": ANY,
        "server_time": ANY,
    }


def test_new_atm_is_listed_as_ok(device, atm_id, bank_id):
    assert device.get("/atms").json()["atms"] == [
        {
            "id": atm_id,
            "name": "Koulouba",
            "bank_id": bank_id,
            "lat": 12.37,
            "lon": -1.52,
            "note": None,
            "state": "OK",
            "score": 0,
            "last_report_at": None,
            "last_report_kind": None,
            "last_reset_at": None,
        }
    ]


@pytest.mark.parametrize(("kinds", "expected_status"), [([], 304), (["fault"], 200)])
def test_etag_matches_until_the_list_changes(device, send_reports, kinds, expected_status):
    etag = device.get("/atms").headers["ETag"]

    send_reports(*kinds)

    assert device.get("/atms", headers={"If-None-Match": etag}).status_code == expected_status


def test_unknown_atm_is_not_found(device):
    assert get_refusal(device.get(f"/atms/{uuid.uuid4()}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("kinds", "elapsed", "expected"),
    [
        (["fault"], timedelta(), ("WARNING", 1)),
        (["fault"] * 2, timedelta(), ("ERROR", 2)),
        (["fault"] * 3, timedelta(), ("ERROR", 3)),
        (["fault", "fault", "working"], timedelta(), ("WARNING", 1)),
        (["working", "working", "fault"], timedelta(), ("OK", 0)),
        (["fault"] * 2, timedelta(hours=3, seconds=-1), ("ERROR", 2)),
        (["fault"] * 2, timedelta(hours=3), ("WARNING", 1)),
        (["fault"] * 5, timedelta(hours=10, seconds=-1), ("ERROR", 2)),
        (["fault"] * 5, timedelta(hours=10), ("OK", 0)),
    ],
)
def test_status_follows_reports_and_time(
    server, device, atm_id, send_reports, kinds, elapsed, expected
):
    send_reports(*kinds)

    server.advance_clock(elapsed)

    atm = device.get_atm(atm_id)
    assert (atm["state"], atm["score"]) == expected


def test_detail_has_the_ten_newest_comments(server, create_client, device, atm_id):
    for index in range(11):
        server.advance_clock(timedelta(seconds=1))
        create_client().send_report(atm_id, comment=str(index))

    comments = device.get_atm(atm_id)["comments"]

    assert [int(comment["comment"]) for comment in comments] == list(range(10, 0, -1))


def test_detail_omits_expired_comments(server, device, atm_id):
    device.send_report(atm_id, comment="Écran noir")

    server.advance_clock(timedelta(hours=10))

    assert device.get_atm(atm_id)["comments"] == []


def test_detail_marks_the_comments_of_the_requesting_device(create_client, device, atm_id):
    device.send_report(atm_id, comment="own")
    create_client().send_report(atm_id, comment="other")

    comments = device.get_atm(atm_id)["comments"]

    assert {row["comment"]: row["is_mine"] for row in comments} == {"own": True, "other": False}


def test_detail_counts_fault_reasons(create_client, device, atm_id):
    device.send_report(atm_id, fault_reason="no_cash")
    create_client().send_report(atm_id, fault_reason="no_cash")

    assert device.get_atm(atm_id)["fault_reasons"] == [
        {"reason": "no_cash", "count": 2, "last_reported_at": ANY}
    ]
