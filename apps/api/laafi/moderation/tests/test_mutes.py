from laafi.moderation.tests.api_calls import list_comment_texts, post_mute
from laafi.moderation.tests.factories import CommentFactory


def test_mute_hides_the_comments_of_the_author_on_other_atms(device_client, comment):
    other_comment = CommentFactory(device_user_id=comment.device_user_id)

    post_mute(device_client, comment)

    assert list_comment_texts(device_client, other_comment.atm) == []


def test_mute_keeps_the_comments_of_other_authors(device_client, comment, atm):
    CommentFactory(atm=atm, comment="Vide")

    post_mute(device_client, comment)

    assert list_comment_texts(device_client, atm) == ["Vide"]


def test_mute_does_not_affect_other_readers(device_client, create_device_client, comment, atm):
    post_mute(device_client, comment)

    assert list_comment_texts(create_device_client(), atm) == ["Écran noir"]


def test_summary_counts_an_author_once(device_client, comment):
    post_mute(device_client, comment)
    post_mute(device_client, CommentFactory(device_user_id=comment.device_user_id))

    assert device_client.get("/device/mutes").json() == {"muted_author_count": 1}


def test_detached_comment_has_no_author_to_mute(device_client):
    post_mute(device_client, CommentFactory(device_user_id=None))

    assert device_client.get("/device/mutes").json() == {"muted_author_count": 0}


def test_unmute_shows_the_comments_again(device_client, comment, atm):
    post_mute(device_client, comment)

    device_client.delete("/device/mutes")

    assert list_comment_texts(device_client, atm) == ["Écran noir"]


def test_unmute_keeps_the_mutes_of_other_devices(device_client, create_device_client, comment, atm):
    post_mute(device_client, comment)

    create_device_client(comment.device_user_id).delete("/device/mutes")

    assert list_comment_texts(device_client, atm) == []
