"""Sends generated valid and invalid requests to every operation of openapi.yaml, in process."""

import pytest
import schemathesis
from django.conf import settings
from django.core.cache import cache
from django.core.files.base import ContentFile
from django.core.wsgi import get_wsgi_application
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from rest_framework.authtoken.models import Token

from laafi.moderation.blocks import block_device
from laafi.moderation.tests.factories import CommentFactory, FlagFactory
from laafi.reports.tasks import record_elapsed_status_changes
from laafi.reports.tests.factories import BlockedTermFactory, InterventionFactory
from laafi.suggestions.models import Suggestion

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_headers_conformance",
    "response_schema_conformance",
]
CITY_POSITION = {"lat": 12.37, "lon": -1.52}

schema = schemathesis.openapi.from_path(
    settings.BASE_DIR / "openapi.yaml",
    config=schemathesis.Config.from_dict(
        {
            "seed": 1,
            "generation": {"max-examples": 10, "mode": "all", "with-security-parameters": False},
            "phases": {"coverage": {"unexpected-methods": []}},
            "checks": {"enabled": False, **{name: {"enabled": True} for name in CHECKS}},
        }
    ),
)
schema.app = get_wsgi_application()


@pytest.fixture
def ids_by_collection(transactional_db, atm, operator):
    """One stored row for each path segment that precedes an `{id}`."""
    atm.photo.save("photo.jpg", ContentFile(b"JPEG data"))
    report = CommentFactory(atm=atm, fault_reason="no_cash")
    FlagFactory(report=report)
    InterventionFactory(atm=atm, operator=operator)
    record_elapsed_status_changes()
    rows = {
        "atms": atm,
        "banks": atm.bank,
        "blocks": block_device(report_id=report.id, void_reports=False),
        "comments": report,
        "operators": operator,
        "suggestions": Suggestion.objects.create(**CITY_POSITION),
        "terms": BlockedTermFactory(),
    }
    return {collection: str(row.id) for collection, row in rows.items()}


def replace_values(data, replacements):
    if isinstance(data, list):
        return [replace_values(item, replacements) for item in data]
    if isinstance(data, dict):
        return {
            key: replacements.get(key, replace_values(value, replacements))
            for key, value in data.items()
        }
    return data


def bind_to_stored_rows(case, ids_by_collection):
    """Random ids and positions are refused early, which leaves the success responses untested."""
    replacements = {
        "atm_id": ids_by_collection["atms"],
        "bank_id": ids_by_collection["banks"],
        "report_id": ids_by_collection["comments"],
        **CITY_POSITION,
    }
    case.body = replace_values(case.body, replacements)
    case.query = replace_values(case.query, replacements)
    if "/{id}" in case.path:
        collection = case.path.partition("/{id}")[0].rpartition("/")[2]
        case.path_parameters = {"id": ids_by_collection[collection]}


def validate_response(case, user):
    # The in-process transport does not decompress responses.
    headers = {"Accept-Encoding": "identity"}
    # Earlier examples fill the throttles, and sign-out deletes the token.
    cache.clear()
    if user:
        token, _ = Token.objects.get_or_create(user=user)
        headers["Authorization"] = f"Token {token.key}"
    case.call_and_validate(headers=headers)


@pytest.mark.parametrize("role", ["anonymous", "admin"])
@schema.parametrize()
@hypothesis_settings(suppress_health_check=list(HealthCheck))
def test_response_conforms_to_the_schema(case, role, ids_by_collection, admin):
    user = admin if role == "admin" else None

    validate_response(case, user)
    bind_to_stored_rows(case, ids_by_collection)
    validate_response(case, user)
