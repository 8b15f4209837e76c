import pytest

from laafi.moderation.tests.api_calls import list_comment_texts, post_block
from laafi.moderation.tests.factories import CommentFactory
from laafi.reports.models import CommentVisibility, Report
from laafi.reports.tests.api_calls import post_report


@pytest.mark.parametrize("visibility", CommentVisibility.values)
def test_erases_every_text_and_keeps_the_reports(device_client, device_id, visibility):
    CommentFactory.create_batch(2, device_user_id=device_id, comment_visibility=visibility)

    device_client.delete("/device/comments")

    assert list(Report.objects.values_list("comment", "voided_at")) == [(None, None)] * 2


def test_keeps_the_comments_of_other_devices(device_client, atm):
    CommentFactory(atm=atm)

    device_client.delete("/device/comments")

    assert list_comment_texts(device_client, atm) == ["Écran noir"]


def test_does_not_lift_the_cooldown(device_client, atm):
    post_report(device_client, atm, comment="Vide")

    device_client.delete("/device/comments")

    assert post_report(device_client, atm).json()["code"] == "cooldown"


def test_blocked_device_can_erase_and_stays_blocked(admin_client, device_client, device_id, atm):
    post_block(admin_client, CommentFactory(device_user_id=device_id))

    response = device_client.delete("/device/comments")

    assert response.status_code == 204
    assert post_report(device_client, atm).json()["code"] == "device_blocked"
