from concurrent.futures import ThreadPoolExecutor

from django.conf import settings
from django.db import connection


def post_report(client, atm, *, idempotency_key=None, **fields):
    headers = {"Idempotency-Key": str(idempotency_key)} if idempotency_key else {}
    return client.post("/reports", {"atm_id": atm.id, "kind": "fault", **fields}, headers=headers)


def collect_concurrent_status_codes(send_request, *, request_count):
    def get_status_code(_):
        try:
            return send_request().status_code
        finally:
            connection.close()

    # The test's own thread holds one connection of the pool.
    with ThreadPoolExecutor(settings.DATABASE_POOL_SIZE - 1) as executor:
        return sorted(executor.map(get_status_code, range(request_count)))
