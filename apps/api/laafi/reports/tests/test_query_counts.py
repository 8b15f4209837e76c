import pytest

from laafi.core.tests.query_counts import count_queries
from laafi.reports.tasks import record_elapsed_status_changes
from laafi.reports.tests.api_calls import post_report
from laafi.reports.tests.factories import ReportFactory, StatusTransitionFactory

OPERATIONS = {
    "list": lambda client, atm: client.get("/atms"),
    "detail": lambda client, atm: client.get(f"/atms/{atm.id}"),
    "report": lambda client, atm: post_report(client, atm, comment="Vide"),
    "periodic task": lambda client, atm: record_elapsed_status_changes(),
}


@pytest.mark.parametrize("name", OPERATIONS)
def test_query_count_is_independent_of_row_count(create_device_client, atm, name):
    def count_operation_queries(*, added_row_count):
        ReportFactory.create_batch(added_row_count)
        ReportFactory.create_batch(added_row_count, atm=atm, comment="Vide", fault_reason="no_cash")
        StatusTransitionFactory.create_batch(added_row_count, atm=atm)
        return count_queries(lambda: OPERATIONS[name](create_device_client(), atm))

    # The first call creates the Params row, the throttle counter and the cached list.
    OPERATIONS[name](create_device_client(), atm)

    assert count_operation_queries(added_row_count=1) == count_operation_queries(added_row_count=12)
