from unittest.mock import Mock

import pytest
from django.db import OperationalError
from rest_framework import serializers
from rest_framework.response import Response
from rest_framework.test import APIRequestFactory, force_authenticate
from rest_framework.views import APIView

from laafi.core.error_handlers import handle_api_exception


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [
        ("GET", "/unknown", (404, "not_found")),
        ("GET", "/atms/", (404, "not_found")),
        ("GET", "/atms/not-a-uuid", (404, "not_found")),
        ("DELETE", "/atms", (405, "method_not_allowed")),
    ],
)
def test_routing_error_has_a_code(anonymous_client, method, path, expected):
    response = anonymous_client.generic(method, path)

    assert (response.status_code, response.json()["code"]) == expected


def test_unexpected_exception_returns_server_error_without_its_message(
    anonymous_client, monkeypatch
):
    monkeypatch.setattr("laafi.rules.views.get_params", Mock(side_effect=RuntimeError("secret")))
    anonymous_client.raise_request_exception = False

    response = anonymous_client.get("/params")

    assert response.status_code == 500
    assert response.json() == {"code": "server_error", "detail": "Unexpected server error"}


def test_health_returns_ok_when_the_database_answers(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_health_returns_503_when_the_database_is_unreachable(anonymous_client, monkeypatch):
    connection = Mock(**{"cursor.side_effect": OperationalError})
    monkeypatch.setattr("laafi.core.views.connection", connection)

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_client_that_accepts_only_html_gets_json(anonymous_client):
    response = anonymous_client.get("/health", headers={"Accept": "text/html"})

    assert response.json() == {"status": "ok"}


def test_public_route_ignores_a_stale_token(anonymous_client):
    response = anonymous_client.get("/params", headers={"Authorization": "Token revoked"})

    assert response.status_code == 200


def test_view_without_permission_classes_denies_admins(admin):
    class UndeclaredView(APIView):
        def get(self, request):
            return Response()

    request = APIRequestFactory().get("/")
    force_authenticate(request, admin)

    assert UndeclaredView.as_view()(request).status_code == 403


def test_nested_field_errors_have_dotted_paths():
    class PointSerializer(serializers.Serializer):
        lat = serializers.FloatField()

    class PathSerializer(serializers.Serializer):
        points = PointSerializer(many=True)

    with pytest.raises(serializers.ValidationError) as raised:
        PathSerializer(data={"points": [{"lat": 1}, {}]}).is_valid(raise_exception=True)

    response = handle_api_exception(raised.value, {})

    assert response.data["field_errors"] == {"points.1.lat": ["required"]}
