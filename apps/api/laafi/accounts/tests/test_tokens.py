from datetime import timedelta

import pytest

from laafi.accounts.tests.api_calls import get_account, post_login


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(timedelta(days=30, seconds=-1), 200), (timedelta(days=30), 401)],
)
def test_token_expires_after_30_days(admin, now, time_machine, age, expected_status):
    token = post_login(admin.email).json()["token"]

    time_machine.shift(age)

    assert get_account(token).status_code == expected_status


def test_login_replaces_an_expired_token(admin, now, time_machine):
    post_login(admin.email)
    time_machine.shift(timedelta(days=30))

    token = post_login(admin.email).json()["token"]

    assert get_account(token).status_code == 200


def test_login_on_a_second_device_keeps_the_first_signed_in(admin):
    first_token = post_login(admin.email).json()["token"]

    post_login(admin.email)

    assert get_account(first_token).status_code == 200


def test_logout_revokes_the_token(operator_client):
    operator_client.post("/auth/logout")

    assert operator_client.get("/auth/me").json()["code"] == "not_authenticated"


def test_device_header_grants_no_role(admin, create_device_client):
    response = create_device_client(admin.profile.user_id).get("/auth/me")

    assert response.status_code == 401
