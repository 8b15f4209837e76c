"""Who may call each operation of openapi.yaml, and a request that succeeds for them."""

from dataclasses import dataclass
from uuid import UUID

from laafi.accounts.tests.factories import PASSWORD

# The test creates one record of each model with this id, so that it fits every `{id}`.
RECORD_ID = UUID("11111111-1111-4111-8111-111111111111")
COMMENT_AUTHOR_ID = UUID("22222222-2222-4222-8222-222222222222")
OTHER_DEVICE_ID = UUID("33333333-3333-4333-8333-333333333333")
LOGIN_EMAIL = "login@example.org"

# An access level maps each refused caller to its HTTP status. Every other caller gets 2xx.
PUBLIC = {}
STAFF = {"anonymous": 401, "deactivated_operator": 401}
BANK = {**STAFF, "other_operator": 403}
ADMIN = {**BANK, "operator": 403}

POSITION = {"lat": 12.33, "lon": -1.5}
ATM = {**POSITION, "name": "Ouaga 2000", "bank_id": RECORD_ID}
BANK_FILTER = {"bank_id": RECORD_ID}
ATM_FILTER = {"atm_id": RECORD_ID}


@dataclass(frozen=True)
class Row:
    operation: str
    refusals: dict[str, int]
    # The query of a GET, or the JSON body of another method.
    data: dict | None = None
    file_name: str | None = None
    device_id: UUID = OTHER_DEVICE_ID


PERMISSION_TABLE = [
    Row("GET /health", PUBLIC),
    Row("GET /params", PUBLIC),
    Row("GET /atms", PUBLIC),
    Row("GET /atms/{id}", PUBLIC),
    Row("GET /atms/{id}/photo", PUBLIC),
    Row("POST /reports", PUBLIC, {"atm_id": RECORD_ID, "kind": "fault"}),
    Row("POST /suggestions", PUBLIC, {**POSITION, "bank_id": RECORD_ID}),
    Row("POST /comments/{id}/flag", PUBLIC),
    Row("POST /comments/{id}/mute", PUBLIC),
    Row("DELETE /comments/{id}", PUBLIC, device_id=COMMENT_AUTHOR_ID),
    Row("DELETE /device/comments", PUBLIC),
    Row("GET /device/mutes", PUBLIC),
    Row("DELETE /device/mutes", PUBLIC),
    Row("POST /auth/login", PUBLIC, {"email": LOGIN_EMAIL, "password": PASSWORD}),
    Row("POST /auth/password-reset", PUBLIC, {"email": LOGIN_EMAIL}),
    Row("GET /auth/me", STAFF),
    Row("PATCH /auth/me", STAFF, {"language": "en"}),
    Row("POST /auth/logout", STAFF),
    Row("POST /auth/password", STAFF, {"current_password": PASSWORD, "new_password": PASSWORD}),
    Row("POST /interventions", BANK, {"atm_id": RECORD_ID}),
    Row("PUT /atms/{id}/photo", BANK, file_name="photo.jpg"),
    Row("DELETE /atms/{id}/photo", BANK),
    Row("GET /operator/atms", BANK, BANK_FILTER),
    Row("GET /operator/atms/{id}", BANK),
    Row("GET /operator/interventions", BANK, BANK_FILTER),
    Row("GET /operator/interventions", BANK, ATM_FILTER),
    Row("GET /operator/reports", BANK, BANK_FILTER),
    Row("GET /operator/reports", BANK, ATM_FILTER),
    Row("GET /operator/reports/export", BANK, BANK_FILTER),
    Row("GET /operator/statistics", BANK, BANK_FILTER),
    Row("GET /admin/overview", ADMIN),
    Row("PATCH /admin/params", ADMIN, {"decay_hours": 4}),
    Row("GET /admin/atms", ADMIN),
    Row("POST /admin/atms", ADMIN, ATM),
    Row("PATCH /admin/atms/{id}", ADMIN, {"active": False}),
    Row("GET /admin/banks", ADMIN),
    Row("POST /admin/banks", ADMIN, {"name": "Orabank"}),
    Row("PATCH /admin/banks/{id}", ADMIN, {"name": "Orabank"}),
    Row("GET /admin/operators", ADMIN),
    Row("POST /admin/operators", ADMIN, {"email": "new@example.org", "bank_id": RECORD_ID}),
    Row("PATCH /admin/operators/{id}", ADMIN, {"active": False}),
    Row("POST /admin/operators/{id}/invitation", ADMIN),
    Row("GET /admin/import/candidates", ADMIN),
    Row("POST /admin/import/candidates", ADMIN, file_name="atms.csv"),
    Row("POST /admin/import/review", ADMIN, {"candidates": [ATM]}),
    Row("POST /admin/import", ADMIN, {"candidates": [ATM]}),
    Row("GET /admin/suggestions", ADMIN),
    Row("POST /admin/suggestions/{id}/accept", ADMIN, ATM),
    Row("POST /admin/suggestions/{id}/dismiss", ADMIN),
    Row("GET /admin/moderation/reports", ADMIN, {"queue": "pending"}),
    Row("POST /admin/moderation/comments/{id}/review", ADMIN, {"is_hidden": True}),
    Row("GET /admin/moderation/blocks", ADMIN),
    Row("POST /admin/moderation/blocks", ADMIN, {"report_id": RECORD_ID}),
    Row("DELETE /admin/moderation/blocks/{id}", ADMIN),
    Row("GET /admin/moderation/terms", ADMIN),
    Row("POST /admin/moderation/terms", ADMIN, {"term": "arnaque"}),
    Row("DELETE /admin/moderation/terms/{id}", ADMIN),
]
