from datetime import timedelta

import pytest

from laafi.accounts.tests.api_calls import NEW_PASSWORD, post_login, post_password_reset
from laafi.accounts.tests.factories import PASSWORD

pytestmark = pytest.mark.usefixtures("db", "now")


def send_failed_logins(email, count):
    for index in range(count):
        post_login(email, "wrong", REMOTE_ADDR=f"192.0.2.{index}")


def test_20_failures_from_any_address_block_login_for_that_email(admin):
    send_failed_logins(admin.email.upper(), 20)

    response = post_login(admin.email)

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_blocked_email_can_sign_in_after_an_hour(admin, time_machine):
    send_failed_logins(admin.email, 20)

    time_machine.shift(timedelta(hours=1))

    assert post_login(admin.email).status_code == 200


def test_blocked_email_does_not_block_another_account(admin, operator):
    send_failed_logins(admin.email, 20)

    assert post_login(operator.email).status_code == 200


def test_successful_login_resets_the_failure_count(admin):
    send_failed_logins(admin.email, 19)

    post_login(admin.email)

    assert post_login(admin.email).status_code == 200


def test_one_address_is_limited_to_60_logins_a_minute():
    statuses = [post_login(f"user{index}@example.org").status_code for index in range(61)]

    assert statuses == [401] * 60 + [429]


def test_throttled_address_consumes_no_attempt_of_an_email(admin):
    for index in range(80):
        post_login(f"user{index}@example.org" if index < 60 else admin.email, "wrong")

    assert post_login(admin.email, REMOTE_ADDR="192.0.2.1").status_code == 200


@pytest.mark.parametrize("has_account", [True, False])
def test_one_email_is_limited_to_5_reset_requests_an_hour(admin, has_account):
    email = admin.email if has_account else "unknown@example.org"

    statuses = [post_password_reset(email).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_one_address_is_limited_to_30_reset_requests_an_hour():
    statuses = [post_password_reset(f"user{index}@example.org").status_code for index in range(31)]

    assert statuses == [204] * 30 + [429]


def test_20_wrong_current_passwords_block_the_password_change(admin_client):
    body = {"current_password": "wrong", "new_password": NEW_PASSWORD}
    for _ in range(20):
        admin_client.post("/auth/password", body)

    response = admin_client.post("/auth/password", {**body, "current_password": PASSWORD})

    assert response.status_code == 429
