import json

import pytest
from django.contrib.auth import authenticate
from django.core.management import call_command

from laafi.accounts.models import User
from laafi.accounts.tests.api_calls import get_account, post_login
from laafi.accounts.tests.factories import PASSWORD, AdminFactory, OperatorFactory

pytestmark = pytest.mark.usefixtures("db")


def test_login_returns_the_session_of_an_operator(operator, bank):
    session = post_login(operator.email).json()

    assert session == {
        "token": operator.auth_token.key,
        "email": operator.email,
        "role": "operator",
        "bank_id": str(bank.id),
    }


def test_createsuperuser_creates_an_admin_that_can_sign_in(monkeypatch):
    monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", PASSWORD)
    call_command("createsuperuser", email="first@example.org", interactive=False)

    token = post_login("first@example.org").json()["token"]

    assert get_account(token).json()["role"] == "admin"


def test_login_ignores_case_and_surrounding_spaces_in_email():
    AdminFactory(email="admin@example.org")

    assert post_login(" Admin@Example.org ").json()["email"] == "admin@example.org"


def test_login_keeps_surrounding_spaces_in_password():
    admin = AdminFactory(password=" padded password ")

    assert post_login(admin.email, " padded password ").status_code == 200


@pytest.mark.parametrize(
    "account_fields",
    [
        pytest.param({"password": "another-password"}, id="wrong password"),
        pytest.param({"is_active": False}, id="deactivated"),
        pytest.param({"password": None}, id="invitation pending"),
    ],
)
def test_refused_login_is_identical_to_that_of_an_unknown_address(account_fields):
    operator = OperatorFactory(**account_fields)

    response = post_login(operator.email)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")
    assert response.json() == post_login("unknown@example.org").json()


@pytest.mark.parametrize("changes", [{"password": "another hash"}, {"is_active": False}])
def test_account_change_during_the_password_check_refuses_the_login(admin, monkeypatch, changes):
    def authenticate_then_change_account(**credentials):
        user = authenticate(**credentials)
        User.objects.update(**changes)
        return user

    monkeypatch.setattr("laafi.accounts.services.authenticate", authenticate_then_change_account)

    assert post_login(admin.email).status_code == 401


def test_login_ignores_a_stale_token(admin):
    response = post_login(admin.email, headers={"Authorization": "Token revoked"})

    assert response.status_code == 200


@pytest.mark.parametrize(
    "body",
    [
        {},
        [],
        None,
        {"email": ["a@example.org"], "password": PASSWORD},
        {"email": "a\x00@example.org", "password": PASSWORD},
        {"email": "\ud800@example.org", "password": PASSWORD},
        {"email": "a@example.org", "password": "\ud800"},
    ],
)
def test_malformed_login_is_a_validation_error(anonymous_client, body):
    response = anonymous_client.post(
        "/auth/login", json.dumps(body), content_type="application/json"
    )

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")
