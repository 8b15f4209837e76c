from datetime import timedelta

import pytest

from laafi.moderation.device_views import DeviceWriteThrottle
from laafi.moderation.tests.api_calls import post_flag, post_mute
from laafi.moderation.tests.factories import CommentFactory
from laafi.reports.tests.factories import ReportFactory

WRITE_ROUTES = [
    ("POST", "/comments/{id}/flag"),
    ("POST", "/comments/{id}/mute"),
    ("DELETE", "/comments/{id}"),
    ("DELETE", "/device/mutes"),
    ("DELETE", "/device/comments"),
]


@pytest.fixture
def throttled_client(monkeypatch, create_device_client):
    monkeypatch.setattr(DeviceWriteThrottle, "rate", "1/min")
    create_device_client().delete("/device/mutes")
    return create_device_client()


@pytest.mark.parametrize(("method", "path"), WRITE_ROUTES)
def test_write_is_throttled_by_address(throttled_client, comment, method, path):
    response = throttled_client.generic(method, path.format(id=comment.id))

    assert response.json()["code"] == "throttled"


def test_mute_summary_is_not_throttled(throttled_client):
    assert throttled_client.get("/device/mutes").status_code == 200


@pytest.mark.parametrize(("method", "path"), WRITE_ROUTES)
def test_write_requires_a_device_id(anonymous_client, comment, method, path):
    response = anonymous_client.generic(method, path.format(id=comment.id))

    assert response.json()["field_errors"] == {"X-Device-Id": ["required"]}


@pytest.mark.parametrize("send_request", [post_flag, post_mute])
def test_author_cannot_flag_or_mute_their_own_comment(device_client, own_comment, send_request):
    assert send_request(device_client, own_comment).json()["code"] == "permission_denied"


@pytest.mark.parametrize("send_request", [post_flag, post_mute])
def test_report_without_a_comment_is_not_found(device_client, send_request):
    assert send_request(device_client, ReportFactory()).json()["code"] == "not_found"


@pytest.mark.parametrize("send_request", [post_flag, post_mute])
def test_expired_comment_is_not_found(now, device_client, send_request):
    comment = CommentFactory(created_at=now - timedelta(hours=10))

    assert send_request(device_client, comment).status_code == 404


@pytest.mark.parametrize("send_request", [post_flag, post_mute])
def test_voided_comment_is_not_found(now, device_client, send_request):
    assert send_request(device_client, CommentFactory(voided_at=now)).status_code == 404
