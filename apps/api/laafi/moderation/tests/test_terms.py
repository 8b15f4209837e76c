from datetime import timedelta

import pytest

from laafi.moderation.selectors import count_pending_comments
from laafi.moderation.tests.api_calls import list_comment_texts
from laafi.moderation.tests.factories import CommentFactory
from laafi.reports.tests.api_calls import post_report
from laafi.reports.tests.factories import BlockedTermFactory

TERMS_PATH = "/admin/moderation/terms"


@pytest.mark.parametrize(
    ("text", "expected_count"), [("PRET-rapide ici", 1), ("Prêt rapidement réparé", 0)]
)
def test_new_comment_with_the_term_is_held(admin_client, device_client, atm, text, expected_count):
    admin_client.post(TERMS_PATH, {"term": "prêt rapide"})

    post_report(device_client, atm, comment=text)

    assert count_pending_comments() == expected_count


def test_new_term_holds_the_matching_comments_on_display(admin_client, comment, atm):
    CommentFactory(atm=atm, comment="Prêt rapide ici")

    admin_client.post(TERMS_PATH, {"term": "pret"})

    assert list_comment_texts(admin_client, atm) == ["Écran noir"]


def test_new_term_ignores_expired_and_hidden_comments(admin_client, now):
    CommentFactory(created_at=now - timedelta(hours=10))
    CommentFactory(comment_visibility="hidden")

    admin_client.post(TERMS_PATH, {"term": "noir"})

    assert count_pending_comments() == 0


@pytest.mark.parametrize(
    ("term", "expected_code"),
    [("PRET", "unique"), (" ", "blank"), ("?!😕", "no_words"), ("a" * 61, "max_length")],
)
def test_invalid_term_is_refused(admin_client, term, expected_code):
    BlockedTermFactory(term="prêt")

    response = admin_client.post(TERMS_PATH, {"term": term})

    assert response.json()["field_errors"] == {"term": [expected_code]}


def test_terms_are_listed_alphabetically(admin_client):
    BlockedTermFactory(term="Loterie")
    BlockedTermFactory(term="écris-moi")

    terms = [row["term"] for row in admin_client.get(TERMS_PATH).json()]

    assert terms == ["écris-moi", "Loterie"]


def test_removed_term_holds_no_new_comment(admin_client, device_client, atm):
    admin_client.delete(f"{TERMS_PATH}/{BlockedTermFactory(term='loterie').id}")

    post_report(device_client, atm, comment="Loterie")

    assert list_comment_texts(admin_client, atm) == ["Loterie"]
