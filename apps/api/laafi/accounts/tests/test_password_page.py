from datetime import timedelta

import pytest
from django.test import Client

from laafi.accounts.password_links import build_password_link
from laafi.accounts.tests.api_calls import NEW_PASSWORD, post_login, submit_password_page
from laafi.accounts.tests.factories import OperatorFactory

pytestmark = pytest.mark.usefixtures("db")


@pytest.fixture
def link(now, operator):
    return build_password_link(user=operator)


def test_opening_the_link_does_not_consume_it(client, link):
    client.get(link)

    assert "Mot de passe enregistré" in submit_password_page(link).text


def test_link_works_once(link, operator):
    submit_password_page(link)

    response = submit_password_page(link, "a second password")

    assert response.status_code == 410
    assert post_login(operator.email, NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=3), 200), (timedelta(days=3, seconds=1), 410)]
)
def test_link_expires_after_3_days(client, link, time_machine, age, expected_status):
    time_machine.shift(age)

    assert client.get(link).status_code == expected_status


def test_signing_in_invalidates_the_link(client, link, operator):
    post_login(operator.email)

    assert client.get(link).status_code == 410


def test_deactivation_invalidates_the_link(admin_client, link, operator):
    admin_client.patch(f"/admin/operators/{operator.id}", {"active": False})

    assert submit_password_page(link).status_code == 410


def test_token_of_one_account_is_invalid_for_another(link, operator, admin):
    response = submit_password_page(link.replace(str(operator.id), str(admin.id)))

    assert response.status_code == 410


@pytest.mark.parametrize("query", ["", "user=abc&token=abc", "user=%00", "lang=../base"])
def test_malformed_link_shows_the_invalid_link_page(client, query):
    assert "Ce lien n’est plus valable" in client.get(f"/password?{query}").text


def test_new_password_revokes_the_token(link, operator_client):
    submit_password_page(link)

    assert operator_client.get("/auth/me").status_code == 401


@pytest.mark.parametrize(
    ("language", "expected_message"),
    [("fr", "Ce mot de passe est trop court"), ("en", "This password is too short")],
)
def test_weak_password_is_refused_in_the_language_of_the_account(language, expected_message):
    link = build_password_link(user=OperatorFactory(language=language))

    assert expected_message in submit_password_page(link, "zx9!k").text


def test_form_requires_a_csrf_token(link):
    fields = {"new_password1": NEW_PASSWORD, "new_password2": NEW_PASSWORD}

    assert Client(enforce_csrf_checks=True).post(link, fields).status_code == 403


@pytest.mark.parametrize(
    ("header", "expected_value"),
    [
        ("X-Frame-Options", "DENY"),
        ("Cache-Control", "no-store"),
        ("Referrer-Policy", "same-origin"),
    ],
)
def test_page_sets_protective_headers(client, link, header, expected_value):
    assert client.get(link)[header] == expected_value
