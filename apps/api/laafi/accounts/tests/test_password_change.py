import pytest

from laafi.accounts.tests.api_calls import NEW_PASSWORD, get_account, post_login
from laafi.accounts.tests.factories import PASSWORD, AdminFactory


def post_password_change(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"current_password": current_password, "new_password": new_password}
    return client.post("/auth/password", body)


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_only_the_new_password_signs_in(admin_client, admin, password, expected_status):
    post_password_change(admin_client)

    assert post_login(admin.email, password).status_code == expected_status


def test_password_change_revokes_the_previous_token(admin_client):
    post_password_change(admin_client)

    assert admin_client.get("/auth/me").status_code == 401


def test_password_change_returns_a_valid_token(admin_client):
    token = post_password_change(admin_client).json()["token"]

    assert get_account(token).status_code == 200


def test_wrong_current_password_is_a_field_error(admin_client):
    response = post_password_change(admin_client, current_password="wrong")

    assert response.json()["field_errors"] == {"current_password": ["password_incorrect"]}


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [
        ("zx9!kq2#v", "password_too_short"),
        ("basketball", "password_too_common"),
        ("738291046155", "password_entirely_numeric"),
        ("monetique@example", "password_too_similar"),
    ],
)
def test_each_validator_reports_its_own_code(create_staff_client, password, expected_code):
    client = create_staff_client(AdminFactory(email="monetique@example.org"))

    response = post_password_change(client, new_password=password)

    assert response.json()["field_errors"] == {"new_password": [expected_code]}
