import pytest

from laafi.accounts.tests.api_calls import (
    NEW_PASSWORD,
    extract_link,
    post_login,
    post_password_reset,
    submit_password_page,
)
from laafi.accounts.tests.factories import OperatorFactory

pytestmark = pytest.mark.usefixtures("db")


def test_mailed_link_sets_the_password(admin, mailoutbox):
    post_password_reset(f" {admin.email.upper()} ")

    submit_password_page(extract_link(mailoutbox[0].body))

    assert post_login(admin.email, NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("fr", "Votre mot de passe Laafi GAB"), ("en", "Your Laafi GAB password")],
)
def test_mail_is_in_the_language_of_the_account(mailoutbox, language, expected_subject):
    operator = OperatorFactory(language=language)

    post_password_reset(operator.email)

    assert [(mail.to, mail.subject) for mail in mailoutbox] == [
        ([operator.email], expected_subject)
    ]


def test_link_uses_public_url_and_not_the_host_header(
    anonymous_client, admin, mailoutbox, settings
):
    settings.PUBLIC_URL = "https://api.example.org"

    anonymous_client.post(
        "/auth/password-reset", {"email": admin.email}, headers={"Host": "other.example"}
    )

    assert extract_link(mailoutbox[0].body).startswith("https://api.example.org/password?")


@pytest.mark.parametrize("email", ["unknown@example.org", "deactivated@example.org"])
def test_address_without_an_active_account_gets_204_and_no_mail(mailoutbox, email):
    OperatorFactory(email="deactivated@example.org", is_active=False)

    response = post_password_reset(email)

    assert (response.status_code, mailoutbox) == (204, [])


@pytest.mark.parametrize("email", ["unknown@example.org", "known@example.org"])
@pytest.mark.usefixtures("unreachable_broker")
def test_unreachable_broker_is_503_for_any_address(email):
    OperatorFactory(email="known@example.org")

    assert post_password_reset(email).json()["code"] == "service_unavailable"
