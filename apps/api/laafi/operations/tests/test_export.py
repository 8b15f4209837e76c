import csv
import gzip
import io
from datetime import UTC, datetime

import pytest

from laafi.atms.tests.factories import AtmFactory
from laafi.reports.tests.factories import ReportFactory

PATH = "/operator/reports/export"

pytestmark = pytest.mark.usefixtures("now")


def export_rows(client, **query):
    text = client.get(PATH, query).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline=""), delimiter=";"))


def test_file_has_a_byte_order_mark_semicolons_and_no_device_id(operator_client, bank):
    atm = AtmFactory(bank=bank, name="Grand Marché", note="Entrée nord")
    ReportFactory(atm=atm, fault_reason="screen_off", comment='Écran "noir"; 😕')
    ReportFactory()

    assert operator_client.get(PATH).content.decode() == (
        '\ufeff"Date";"GAB";"Repère";"Signalement";"Motif";"Commentaire"\r\n'
        '"2027-01-15 12:00:00";"Grand Marché";"Entrée nord";"Ne fonctionne pas";"Écran éteint";'
        '"Écran ""noir""; 😕"\r\n'
    )


@pytest.mark.parametrize(
    ("comment", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+22670000000", "'+22670000000"),
        ("-2+3", "'-2+3"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("a,=1+1,b", "a,'=1+1,b"),
        ('a,"=1+1', "a,'\"=1+1"),
        ("a\n=1+1", "a\n'=1+1"),
        ("Vide, 1+1=2 - hors service", "Vide, 1+1=2 - hors service"),
    ],
)
def test_comment_stays_text(operator_client, atm, comment, expected):
    ReportFactory(atm=atm, comment=comment)

    assert export_rows(operator_client)[0]["Commentaire"] == expected


def test_atm_name_and_note_stay_text(operator_client, bank):
    ReportFactory(atm=AtmFactory(bank=bank, name="=A1", note="=B1"))

    [row] = export_rows(operator_client)

    assert (row["GAB"], row["Repère"]) == ("'=A1", "'=B1")


def test_language_selects_headers_and_labels(operator_client, atm):
    ReportFactory(atm=atm, fault_reason="no_cash")

    [row] = export_rows(operator_client, language="en")

    assert (row["Report"], row["Reason"]) == ("Not working", "No cash")


def test_period_starts_at_midnight(operator_client, atm):
    ReportFactory(atm=atm, created_at=datetime(2027, 1, 8, 23, 59, 59, tzinfo=UTC))
    ReportFactory(atm=atm, created_at=datetime(2027, 1, 9, tzinfo=UTC))

    assert [row["Date"] for row in export_rows(operator_client, days=7)] == ["2027-01-09 00:00:00"]


def test_file_is_compressed_on_request(operator_client, atm):
    ReportFactory.create_batch(20, atm=atm)

    response = operator_client.get(PATH, headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.content) == operator_client.get(PATH).content


def test_admin_must_select_a_bank(admin_client):
    assert admin_client.get(PATH).json()["field_errors"] == {"bank_id": ["required"]}
