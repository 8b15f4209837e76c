from laafi.moderation.selectors import count_pending_comments
from laafi.moderation.tests.api_calls import list_comment_texts
from laafi.moderation.tests.factories import FlagFactory


def test_delete_removes_the_text_from_the_database(device_client, own_comment):
    device_client.delete(f"/comments/{own_comment.id}")

    own_comment.refresh_from_db()
    assert own_comment.comment is None


def test_report_of_a_deleted_comment_still_counts(device_client, own_comment, atm):
    device_client.delete(f"/comments/{own_comment.id}")

    assert device_client.get(f"/atms/{atm.id}").json()["score"] == 1


def test_retried_delete_succeeds(device_client, own_comment):
    device_client.delete(f"/comments/{own_comment.id}")

    assert device_client.delete(f"/comments/{own_comment.id}").status_code == 204


def test_deleted_comment_leaves_the_pending_queue(device_client, own_comment):
    FlagFactory(report=own_comment)

    device_client.delete(f"/comments/{own_comment.id}")

    assert count_pending_comments() == 0


def test_delete_removes_the_flags(device_client, own_comment):
    FlagFactory(report=own_comment)

    device_client.delete(f"/comments/{own_comment.id}")

    assert not own_comment.flags.exists()


def test_another_device_cannot_delete_the_comment(device_client, comment, atm):
    response = device_client.delete(f"/comments/{comment.id}")

    assert response.status_code == 404
    assert list_comment_texts(device_client, atm) == ["Écran noir"]
