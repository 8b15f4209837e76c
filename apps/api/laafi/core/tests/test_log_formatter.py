import logging

import pytest
from django.contrib.auth.tokens import default_token_generator
from django.db import IntegrityError
from rest_framework.authtoken.models import Token

from laafi.core.log_formatter import RedactingFormatter
from laafi.reports.tests.factories import ReportFactory

COMMENT = "first line\n\nsecret line"


def format_record(**attributes):
    return RedactingFormatter().format(logging.makeLogRecord(attributes))


def test_device_id_is_redacted(device_id):
    assert format_record(msg=f"device {device_id} failed") == "device [uuid] failed"


def test_session_token_is_redacted():
    assert format_record(msg=f"Token {Token.generate_key()}") == "Token [token]"


def test_password_link_token_is_redacted(admin):
    token = default_token_generator.make_token(admin)

    assert token not in format_record(msg=f"Internal Server Error: /password/abc/{token}")


def test_constraint_violation_is_logged_without_the_row(db):
    with pytest.raises(IntegrityError) as raised:
        ReportFactory(kind="unknown", comment=COMMENT)

    text = format_record(msg="failed", exc_info=(raised.type, raised.value, raised.tb))

    assert "report_kind_valid" in text
    assert "secret line" not in text
