import pytest

from laafi.banks.tests.factories import BankFactory


def test_account_of_an_operator_names_its_bank(operator_client, operator, bank):
    assert operator_client.get("/auth/me").json() == {
        "email": operator.email,
        "role": "operator",
        "bank_id": str(bank.id),
        "bank_name": bank.name,
        "language": "fr",
        "outage_alerts_enabled": True,
    }


def test_account_of_an_admin_has_no_bank(admin_client):
    account = admin_client.get("/auth/me").json()

    assert (account["bank_id"], account["bank_name"]) == (None, None)


@pytest.mark.parametrize(("field", "value"), [("language", "en"), ("outage_alerts_enabled", False)])
def test_patch_saves_one_preference_and_keeps_the_rest(operator_client, field, value):
    expected = {**operator_client.get("/auth/me").json(), field: value}

    response = operator_client.patch("/auth/me", {field: value})

    assert response.json() == operator_client.get("/auth/me").json() == expected


def test_patch_refuses_an_unsupported_language(operator_client):
    response = operator_client.patch("/auth/me", {"language": "de"})

    assert response.json()["field_errors"] == {"language": ["invalid_choice"]}


def test_patch_cannot_change_email_role_or_bank(operator_client):
    expected = operator_client.get("/auth/me").json()
    body = {"email": "other@example.org", "role": "admin", "bank_id": BankFactory().id}

    assert operator_client.patch("/auth/me", body).json() == expected
