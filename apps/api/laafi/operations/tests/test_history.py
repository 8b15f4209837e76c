from base64 import b64encode
from datetime import timedelta

import pytest

from laafi.atms.tests.factories import AtmFactory
from laafi.operations.tests.moderated_reports import MODERATED_FIELDS
from laafi.reports.tests.factories import InterventionFactory, ReportFactory

REPORT_PATHS = ["/operator/reports", "/operator/reports/export"]


def get_ids(page):
    return [entry["id"] for entry in page["results"]]


def list_operator_emails(client):
    page = client.get("/operator/interventions").json()
    return [entry["operator_email"] for entry in page["results"]]


def test_list_describes_the_reports_of_the_bank(now, operator_client, atm):
    report = ReportFactory(atm=atm, fault_reason="no_cash", comment="Vide")
    ReportFactory()

    assert operator_client.get("/operator/reports").json()["results"] == [
        {
            "id": str(report.id),
            "atm_id": str(atm.id),
            "atm_name": atm.name,
            "kind": "fault",
            "fault_reason": "no_cash",
            "comment": "Vide",
            "created_at": "2027-01-15T12:00:00Z",
        }
    ]


def test_atm_id_selects_one_atm(operator_client, atm):
    report = ReportFactory(atm=atm)
    ReportFactory(atm=AtmFactory(bank=atm.bank))

    page = operator_client.get("/operator/reports", {"atm_id": atm.id}).json()

    assert get_ids(page) == [str(report.id)]


@pytest.mark.parametrize("path", ["/operator/reports", "/operator/interventions"])
def test_atm_id_of_another_bank_is_refused(other_operator_client, atm, path):
    assert other_operator_client.get(path, {"atm_id": atm.id}).status_code == 403


def test_pages_are_newest_first_and_stable_under_a_new_report(now, operator_client, atm):
    reports = [ReportFactory(atm=atm, created_at=now - timedelta(age)) for age in range(1, 36)]
    first = operator_client.get("/operator/reports").json()
    ReportFactory(atm=atm)

    second = operator_client.get("/operator/reports", {"cursor": first["next_cursor"]}).json()

    assert get_ids(first) + get_ids(second) == [str(report.id) for report in reports]
    assert second["next_cursor"] is None


@pytest.mark.parametrize(
    "cursor", ["0", "é", b64encode(b"p=abc"), b64encode(b"p=0001-01-01T00:00%2B23:00")]
)
def test_malformed_cursor_is_refused(operator_client, cursor):
    response = operator_client.get("/operator/reports", {"cursor": cursor})

    assert response.json()["field_errors"] == {"cursor": ["invalid"]}


@pytest.mark.parametrize("path", REPORT_PATHS)
@pytest.mark.parametrize("fields", MODERATED_FIELDS)
def test_moderated_comment_is_omitted(operator_client, atm, path, fields):
    ReportFactory(atm=atm, comment="Vide")
    ReportFactory(atm=atm, comment="Insulte", **fields)

    text = operator_client.get(path).text

    assert ("Vide" in text, "Insulte" in text) == (True, False)


@pytest.mark.parametrize("path", REPORT_PATHS)
def test_voided_report_is_omitted(now, operator_client, atm, path):
    ReportFactory(atm=atm)
    ReportFactory(atm=atm, voided_at=now)

    assert operator_client.get(path).text.count(atm.name) == 1


def test_intervention_has_its_operator_email_and_time(now, operator_client, admin, atm):
    InterventionFactory(atm=atm, operator=admin)
    InterventionFactory()

    [entry] = operator_client.get("/operator/interventions").json()["results"]

    assert (entry["operator_email"], entry["created_at"]) == (admin.email, "2027-01-15T12:00:00Z")


def test_operator_reads_the_email_of_a_colleague(operator_client, atm):
    colleague = InterventionFactory(atm=atm).operator

    assert list_operator_emails(operator_client) == [colleague.email]


def test_reassigned_atm_hides_the_emails_of_its_previous_bank(admin_client, operator_client, bank):
    atm = InterventionFactory().atm

    admin_client.patch(f"/admin/atms/{atm.id}", {"bank_id": bank.id})

    assert list_operator_emails(operator_client) == [None]


def test_admin_reads_the_email_of_any_operator(admin_client):
    operator = InterventionFactory().operator

    assert list_operator_emails(admin_client) == [operator.email]
