import pytest

from laafi.rules.selectors import get_params

HEADINGS = {
    "/terms?lang=fr": "Conditions d’utilisation",
    "/terms?lang=en": "Terms of use",
    "/privacy?lang=fr": "Politique de confidentialité",
    "/privacy?lang=en": "Privacy policy",
}


@pytest.mark.parametrize(("path", "heading"), HEADINGS.items())
def test_page_is_public(anonymous_client, path, heading):
    assert f"<h1>{heading}</h1>" in anonymous_client.get(path).text


@pytest.mark.parametrize("path", HEADINGS)
def test_page_links_to_the_configured_contact_address(anonymous_client, settings, path):
    settings.CONTACT_EMAIL = "aide@example.org"

    assert 'href="mailto:aide@example.org"' in anonymous_client.get(path).text


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_language"),
    [
        ("", "", "fr"),
        ("", "de-DE, *;q=0.5", "fr"),
        ("", ";;q=", "fr"),
        ("", "en-GB", "en"),
        ("", "mos, fr;q=0.4, en;q=0.8", "en"),
        ("?lang=fr", "en", "fr"),
        ("?lang=../base", "en", "en"),
    ],
)
def test_language_comes_from_the_query_then_the_header(
    anonymous_client, query, accept_language, expected_language
):
    response = anonymous_client.get(f"/terms{query}", headers={"Accept-Language": accept_language})

    assert f'<html lang="{expected_language}">' in response.text


def test_privacy_policy_states_the_current_comment_lifetime(anonymous_client):
    params = get_params()
    params.expiry_hours = 12
    params.save()

    assert "read a comment for 12 h" in anonymous_client.get("/privacy?lang=en").text
