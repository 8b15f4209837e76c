from datetime import timedelta

import pytest

from laafi.core.tests.query_counts import count_queries
from laafi.moderation.selectors import Queue, count_pending_comments
from laafi.moderation.tests.api_calls import list_comment_texts, list_queue, post_block, post_review
from laafi.moderation.tests.factories import CommentFactory, FlagFactory
from laafi.reports.tests.factories import BlockedTermFactory, ReportFactory

LIST_PATHS = [
    *(f"/admin/moderation/reports?queue={queue}" for queue in Queue),
    "/admin/moderation/blocks",
    "/admin/moderation/terms",
]


@pytest.fixture
def mixed_reports(db, now):
    CommentFactory(comment="plain")
    CommentFactory(comment="held", comment_visibility="held")
    CommentFactory(comment="hidden", comment_visibility="hidden")
    CommentFactory(comment="voided", comment_visibility="held", voided_at=now)
    FlagFactory.create_batch(2, report=CommentFactory(comment="flagged"))
    FlagFactory(report__comment="restored", is_reviewed=True)
    ReportFactory()


@pytest.fixture
def add_row_to_each_list(admin_client):
    def add_rows(**report_fields):
        CommentFactory(comment_visibility="hidden", **report_fields)
        flag = FlagFactory(report=CommentFactory(**report_fields))
        post_block(admin_client, flag.report)
        BlockedTermFactory()

    return add_rows


@pytest.mark.parametrize(
    ("queue", "expected"),
    [
        ("pending", {"held", "flagged"}),
        ("hidden", {"hidden"}),
        ("comments", {"plain", "held", "hidden", "flagged", "restored"}),
        ("reports", {"plain", "held", "hidden", "flagged", "restored", "voided", None}),
    ],
)
def test_queue_selects_its_reports(admin_client, mixed_reports, queue, expected):
    assert {report["comment"] for report in list_queue(admin_client, queue)} == expected


def test_pending_count_counts_each_comment_once(mixed_reports):
    assert count_pending_comments() == 2


def test_unknown_queue_is_refused(admin_client):
    response = admin_client.get("/admin/moderation/reports?queue=spam")

    assert response.json()["field_errors"] == {"queue": ["invalid_choice"]}


def test_flag_count_excludes_reviewed_flags(admin_client, comment):
    FlagFactory(report=comment, is_reviewed=True)
    FlagFactory.create_batch(2, report=comment)

    assert list_queue(admin_client, "pending")[0]["flag_count"] == 2


def test_device_report_count_covers_24_hours(admin_client, now, own_comment, device_id):
    ReportFactory(device_user_id=device_id, created_at=now - timedelta(hours=23))
    ReportFactory(device_user_id=device_id, created_at=now - timedelta(hours=24))
    ReportFactory()

    assert list_queue(admin_client, "comments")[0]["device_report_count"] == 2


def test_detached_report_has_no_device(admin_client):
    ReportFactory(device_user_id=None)

    [report] = list_queue(admin_client, "reports")

    assert (report["has_device"], report["device_report_count"]) == (False, 0)


def test_hidden_comment_is_not_shown_to_its_author(admin_client, device_client, own_comment, atm):
    post_review(admin_client, own_comment, is_hidden=True)

    assert list_comment_texts(device_client, atm) == []


def test_expired_comment_can_be_hidden_from_operators(now, admin_client, operator_client, atm):
    comment = CommentFactory(atm=atm, created_at=now - timedelta(days=2))

    post_review(admin_client, comment, is_hidden=True)

    assert operator_client.get("/operator/reports").json()["results"][0]["comment"] is None


@pytest.mark.parametrize("visibility", ["held", "hidden"])
def test_restored_comment_is_public(admin_client, anonymous_client, atm, visibility):
    comment = CommentFactory(atm=atm, comment_visibility=visibility)

    post_review(admin_client, comment, is_hidden=False)

    assert list_comment_texts(anonymous_client, atm) == ["Écran noir"]


@pytest.mark.parametrize("is_hidden", [True, False])
def test_reviewed_comment_leaves_the_pending_queue(admin_client, is_hidden):
    post_review(admin_client, FlagFactory().report, is_hidden=is_hidden)

    assert list_queue(admin_client, "pending") == []


@pytest.mark.parametrize("path", LIST_PATHS)
def test_list_exposes_no_device_id(admin_client, add_row_to_each_list, device_id, path):
    add_row_to_each_list(device_user_id=device_id)

    response = admin_client.get(path)

    assert response.status_code == 200
    assert str(device_id) not in response.text


@pytest.mark.parametrize("path", LIST_PATHS)
def test_query_count_is_independent_of_row_count(admin_client, add_row_to_each_list, path):
    def count_list_queries(*, added_row_count):
        for _ in range(added_row_count):
            add_row_to_each_list()
        return count_queries(lambda: admin_client.get(path))

    assert count_list_queries(added_row_count=1) == count_list_queries(added_row_count=4)
