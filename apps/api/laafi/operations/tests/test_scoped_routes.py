import uuid

import pytest

from laafi.atms.tests.factories import AtmFactory
from laafi.core.tests.query_counts import count_queries
from laafi.reports.tests.factories import (
    InterventionFactory,
    ReportFactory,
    StatusTransitionFactory,
)

SCOPED_PATHS = [
    "/operator/atms",
    "/operator/interventions",
    "/operator/reports",
    "/operator/reports/export",
    "/operator/statistics",
]


@pytest.mark.parametrize("path", SCOPED_PATHS)
@pytest.mark.parametrize(
    ("bank_id", "expected_code"), [("abc", "validation_error"), (uuid.UUID(int=1), "not_found")]
)
def test_bad_bank_id_is_refused(admin_client, path, bank_id, expected_code):
    assert admin_client.get(path, {"bank_id": bank_id}).json()["code"] == expected_code


@pytest.mark.parametrize("path", [*SCOPED_PATHS, "/operator/atms/{id}"])
def test_query_count_is_independent_of_row_count(operator_client, atm, path):
    def send_request():
        assert operator_client.get(path.format(id=atm.id)).status_code == 200

    def count_request_queries(*, added_atm_count):
        for each in [atm, *AtmFactory.create_batch(added_atm_count, bank=atm.bank)]:
            ReportFactory(atm=each, comment="Vide", fault_reason="no_cash")
            StatusTransitionFactory(atm=each)
            InterventionFactory(atm=each)
        return count_queries(send_request)

    # The first request creates the Params row.
    send_request()

    assert count_request_queries(added_atm_count=1) == count_request_queries(added_atm_count=8)
