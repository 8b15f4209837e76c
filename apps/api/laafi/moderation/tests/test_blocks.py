import uuid

import pytest

from laafi.moderation.tests.api_calls import list_comment_texts, list_queue, post_block
from laafi.reports.models import Report
from laafi.reports.tests.api_calls import post_report
from laafi.reports.tests.factories import ReportFactory

BLOCKS_PATH = "/admin/moderation/blocks"


@pytest.fixture
def report(atm, device_id):
    """A fault report without a comment."""
    return ReportFactory(atm=atm, device_user_id=device_id)


def list_scores(client):
    return sorted(atm["score"] for atm in client.get("/atms").json()["atms"])


def test_blocked_device_cannot_report(admin_client, device_client, report, atm):
    post_block(admin_client, report)

    assert post_report(device_client, atm).json()["code"] == "device_blocked"


def test_block_keeps_the_reports_by_default(admin_client, report):
    post_block(admin_client, report)

    assert list_scores(admin_client) == [1]


def test_void_removes_only_the_reports_of_the_device_from_the_cached_list(
    admin_client, report, atm, device_id
):
    ReportFactory(device_user_id=device_id)
    ReportFactory(atm=atm)
    assert list_scores(admin_client) == [1, 2]

    post_block(admin_client, report, void_reports=True)

    assert list_scores(admin_client) == [0, 1]


def test_void_of_a_false_working_report_restores_the_fault(admin_client, report, atm):
    post_block(admin_client, ReportFactory(atm=atm, kind="working"), void_reports=True)

    assert list_scores(admin_client) == [1]


def test_void_publishes_the_new_status(published_events, admin_client, report, atm):
    post_block(admin_client, report, void_reports=True)

    [(name, payload)] = published_events
    assert (name, payload["atm_id"], payload["state"]) == ("atm:status", str(atm.id), "OK")


def test_void_publishes_every_atm_of_the_device(published_events, admin_client, report, device_id):
    other_report = ReportFactory(device_user_id=device_id, kind="working")

    post_block(admin_client, report, void_reports=True)

    published_ids = {payload["atm_id"] for _, payload in published_events}
    assert published_ids == {str(report.atm_id), str(other_report.atm_id)}


def test_void_records_a_transition(admin_client, device_client, atm):
    post_report(device_client, atm)

    post_block(admin_client, Report.objects.get(), void_reports=True)

    assert [row.state for row in atm.transitions.order_by("id")] == ["WARNING", "OK"]


def test_void_removes_the_comments(admin_client, comment, atm):
    post_block(admin_client, comment, void_reports=True)

    assert list_comment_texts(admin_client, atm) == []


def test_second_block_of_a_device_returns_the_first(admin_client, report, own_comment):
    first_block = post_block(admin_client, report).json()

    assert post_block(admin_client, own_comment).json() == first_block


def test_list_shows_the_report_behind_each_block(admin_client, comment, atm):
    post_block(admin_client, comment)

    [block] = admin_client.get(BLOCKS_PATH).json()

    assert (block["report"]["atm_name"], block["report"]["comment"]) == (atm.name, "Écran noir")


def test_every_report_of_a_blocked_device_carries_the_block_id(admin_client, report, own_comment):
    block_id = post_block(admin_client, report).json()["id"]

    assert [row["block_id"] for row in list_queue(admin_client, "reports")] == [block_id] * 2


def test_detached_report_cannot_be_used_to_block(admin_client):
    response = post_block(admin_client, ReportFactory(device_user_id=None), void_reports=True)

    assert response.json()["code"] == "not_found"


def test_unblocked_device_can_report(admin_client, device_client, report, atm):
    block_id = post_block(admin_client, report).json()["id"]

    admin_client.delete(f"{BLOCKS_PATH}/{block_id}")

    assert post_report(device_client, atm).status_code == 201


def test_unblocked_device_leaves_the_list(admin_client, report):
    block_id = post_block(admin_client, report).json()["id"]

    admin_client.delete(f"{BLOCKS_PATH}/{block_id}")

    assert admin_client.get(BLOCKS_PATH).json() == []


def test_unblock_keeps_the_reports_voided(admin_client, report):
    block_id = post_block(admin_client, report, void_reports=True).json()["id"]

    admin_client.delete(f"{BLOCKS_PATH}/{block_id}")

    assert list_scores(admin_client) == [0]


def test_unknown_block_is_not_found(admin_client):
    assert admin_client.delete(f"{BLOCKS_PATH}/{uuid.uuid4()}").json()["code"] == "not_found"
