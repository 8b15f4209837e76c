import pytest


@pytest.mark.parametrize(("path", "expected"), [("/params", "no-store"), ("/atms", "no-cache")])
def test_response_is_not_stored_unless_its_view_allows_it(anonymous_client, path, expected):
    assert anonymous_client.get(path)["Cache-Control"] == expected


@pytest.mark.parametrize("header", ["x-device-id", "idempotency-key", "if-none-match"])
def test_cors_preflight_allows_header(anonymous_client, header):
    preflight_headers = {"Origin": "http://localhost:8082", "Access-Control-Request-Method": "POST"}

    response = anonymous_client.options("/reports", headers=preflight_headers)

    assert header in response["Access-Control-Allow-Headers"]
