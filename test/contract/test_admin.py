import uuid

from contract.client import get_refusal


def test_atm_outside_city_is_refused(admin, bank_id):
    response = admin.create_atm(bank_id, lat=11.1771, lon=-4.2979)

    assert get_refusal(response) == (400, "outside_city")


def test_operator_cannot_create_atm(operator, bank_id):
    assert get_refusal(operator.create_atm(bank_id)) == (403, "permission_denied")


def test_replayed_creation_updates_the_same_atm(admin, bank_id):
    admin.headers["Idempotency-Key"] = str(uuid.uuid4())
    admin.create_atm(bank_id)

    admin.create_atm(bank_id, name="Zogona")

    assert [atm["name"] for atm in admin.get("/admin/atms").json()] == ["Zogona"]


def test_retired_atm_is_listed_only_for_admin(admin, atm_id):
    admin.patch(f"/admin/atms/{atm_id}", json={"active": False})

    assert admin.get("/atms").json()["atms"] == []
    assert [atm["id"] for atm in admin.get("/admin/atms").json()] == [atm_id]


def test_parameter_change_emits_new_status(server, admin, send_reports):
    send_reports("fault", "fault")

    payload = server.capture_event(
        "atm:status", lambda: admin.patch("/admin/params", json={"fault_threshold": 3})
    )

    assert (payload["state"], payload["score"]) == ("WARNING", 2)


def test_reassignment_changes_operator_bank(server, admin, operator, operator_account):
    other_bank_id = server.create_bank()

    admin.patch(f"/admin/operators/{operator_account['id']}", json={"bank_id": other_bank_id})

    assert operator.get("/auth/me").json()["bank_id"] == other_bank_id


def test_deactivation_ends_operator_session(admin, operator, operator_account):
    admin.patch(f"/admin/operators/{operator_account['id']}", json={"active": False})

    assert get_refusal(operator.get("/auth/me")) == (401, "not_authenticated")
