import uuid

import pytest

from laafi.accounts.models import User
from laafi.accounts.tests.api_calls import (
    NEW_PASSWORD,
    extract_link,
    post_login,
    submit_password_page,
)
from laafi.accounts.tests.factories import OperatorFactory
from laafi.banks.tests.factories import BankFactory

EMAIL = "monetique@example.org"


@pytest.fixture
def post_operator(admin_client, bank):
    return lambda **fields: admin_client.post(
        "/admin/operators", {"email": EMAIL, "bank_id": bank.id, **fields}
    )


def test_operator_created_with_a_password_signs_in_to_its_bank(post_operator, bank):
    post_operator(password=NEW_PASSWORD)

    assert post_login(EMAIL, NEW_PASSWORD).json()["bank_id"] == str(bank.id)


def test_operator_created_with_a_password_gets_no_mail(post_operator, mailoutbox):
    response = post_operator(password=NEW_PASSWORD)

    assert (response.status_code, mailoutbox) == (201, [])


def test_invited_operator_signs_in_after_choosing_a_password(post_operator, mailoutbox):
    post_operator()

    submit_password_page(extract_link(mailoutbox[0].body))

    assert post_login(EMAIL, NEW_PASSWORD).json()["role"] == "operator"


@pytest.mark.parametrize(
    ("fields", "expected_subject"),
    [({}, "Votre invitation à Laafi GAB"), ({"language": "en"}, "Your invitation to Laafi GAB")],
)
def test_invitation_is_in_the_chosen_language(post_operator, mailoutbox, fields, expected_subject):
    post_operator(**fields)

    assert [mail.subject for mail in mailoutbox] == [expected_subject]


def test_invitation_holds_the_bank_name_unescaped(post_operator, mailoutbox):
    post_operator(bank_id=BankFactory(name="Banque de l'Union & {{ link }}").id)

    assert "Banque de l'Union & {{ link }}" in mailoutbox[0].body


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "monetique", "invalid"),
        ("email", "a@example.org\nBcc: b@example.org", "invalid"),
        ("bank_id", uuid.UUID(int=1), "does_not_exist"),
        ("bank_id", "abc", "invalid"),
        ("password", "", "blank"),
        ("password", "monetique@example", "password_too_similar"),
    ],
)
def test_invalid_field_is_refused(post_operator, field, value, expected_code):
    response = post_operator(**{field: value})

    assert response.json()["field_errors"] == {field: [expected_code]}


def test_email_is_unique_ignoring_case(post_operator, admin):
    response = post_operator(email=admin.email.upper())

    assert response.json()["field_errors"] == {"email": ["unique"]}


@pytest.mark.usefixtures("unreachable_broker")
def test_invitation_that_cannot_be_queued_leaves_no_account(post_operator):
    response = post_operator()

    assert response.status_code == 503
    assert not User.objects.filter(email=EMAIL).exists()


def test_pending_invitation_can_be_resent(admin_client, mailoutbox):
    operator = OperatorFactory(password=None)

    admin_client.post(f"/admin/operators/{operator.id}/invitation")

    assert [mail.to for mail in mailoutbox] == [[operator.email]]


@pytest.mark.parametrize(
    "account_fields",
    [
        pytest.param({}, id="has a password"),
        pytest.param({"password": None, "is_active": False}, id="deactivated"),
    ],
)
def test_resending_is_a_conflict_without_a_pending_invitation(admin_client, account_fields):
    operator = OperatorFactory(**account_fields)

    response = admin_client.post(f"/admin/operators/{operator.id}/invitation")

    assert response.json()["code"] == "conflict"
