import pytest

from laafi.moderation.selectors import count_pending_comments
from laafi.moderation.tests.api_calls import list_comment_texts, post_block, post_flag, post_review
from laafi.moderation.tests.factories import FlagFactory
from laafi.reports.tests.api_calls import collect_concurrent_status_codes


@pytest.fixture
def flag_from_new_devices(create_device_client, comment):
    def send_flags(device_count):
        clients = [create_device_client() for _ in range(device_count)]
        for client in clients:
            post_flag(client, comment)
        return clients

    return send_flags


@pytest.mark.parametrize(("device_count", "expected"), [(2, ["Écran noir"]), (3, [])])
def test_three_distinct_devices_hide_the_text(
    flag_from_new_devices, anonymous_client, atm, device_count, expected
):
    flag_from_new_devices(device_count)

    assert list_comment_texts(anonymous_client, atm) == expected


def test_report_of_a_held_comment_still_counts(flag_from_new_devices, anonymous_client, atm):
    flag_from_new_devices(3)

    assert anonymous_client.get(f"/atms/{atm.id}").json()["score"] == 1


def test_repeated_flags_from_one_device_count_once(device_client, comment):
    status_codes = [post_flag(device_client, comment).status_code for _ in range(3)]

    assert (status_codes, comment.flags.count()) == ([204] * 3, 1)


def test_three_concurrent_flags_hide_the_text(transactional_db, create_device_client, comment, atm):
    collect_concurrent_status_codes(
        lambda: post_flag(create_device_client(), comment), request_count=3
    )

    assert list_comment_texts(create_device_client(), atm) == []


def test_same_devices_cannot_hide_a_restored_comment(
    flag_from_new_devices, admin_client, comment, atm
):
    clients = flag_from_new_devices(3)
    post_review(admin_client, comment, is_hidden=False)

    for client in clients:
        post_flag(client, comment)

    assert list_comment_texts(admin_client, atm) == ["Écran noir"]


@pytest.mark.parametrize(("device_count", "expected"), [(1, ["Écran noir"]), (3, [])])
def test_restored_comment_needs_three_new_flags(
    flag_from_new_devices, anonymous_client, comment, atm, device_count, expected
):
    FlagFactory.create_batch(3, report=comment, is_reviewed=True)

    flag_from_new_devices(device_count)

    assert list_comment_texts(anonymous_client, atm) == expected


def test_flags_do_not_reopen_a_hidden_comment(flag_from_new_devices, admin_client, comment):
    post_review(admin_client, comment, is_hidden=True)

    flag_from_new_devices(3)

    assert count_pending_comments() == 0


def test_blocked_device_cannot_flag(admin_client, device_client, own_comment, comment):
    post_block(admin_client, own_comment)

    assert post_flag(device_client, comment).json()["code"] == "device_blocked"
