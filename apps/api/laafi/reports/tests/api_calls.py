from laafi.core.tests.concurrency import call_concurrently


def post_report(client, atm, *, idempotency_key=None, **fields):
    headers = {"Idempotency-Key": str(idempotency_key)} if idempotency_key else {}
    return client.post("/reports", {"atm_id": atm.id, "kind": "fault", **fields}, headers=headers)


def collect_concurrent_status_codes(send_request, *, request_count):
    responses = call_concurrently(send_request, call_count=request_count)
    return sorted(response.status_code for response in responses)
