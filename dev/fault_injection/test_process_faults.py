from uuid import UUID

from fault_injection.faults import kill_temporarily, stop_temporarily
from fault_injection.processes import wait_until

UNAVAILABLE = (503, "service_unavailable")


def list_stored_device_ids(deployment, atm_id):
    query = "SELECT device_user_id::text FROM reports_report WHERE atm_id = %s"
    return sorted(deployment.fetch_column(query, UUID(atm_id)))


def test_killed_api_processes_lose_and_duplicate_no_report(deployment, traffic, atm_id):
    with traffic.run():
        for api in deployment.apis * 3:
            with kill_temporarily(api):
                traffic.wait_for_reports()
            traffic.wait_for_reports()

    assert list_stored_device_ids(deployment, atm_id) == sorted(traffic.acknowledged_device_ids)
    assert set(traffic.list_errors()) <= {UNAVAILABLE}


def test_database_restart_gives_503_and_then_recovers(deployment, traffic, atm_id):
    with traffic.run():
        with stop_temporarily(deployment.postgres):
            wait_until(lambda: len(traffic.list_errors()) >= 20)
        print(f"first report after the restart: {traffic.wait_for_reports(1):.2f} s")

    assert set(traffic.list_errors()) == {UNAVAILABLE}
    assert list_stored_device_ids(deployment, atm_id) == sorted(traffic.acknowledged_device_ids)
