import threading
import time
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import uuid4

from fault_injection.client import Client, Response
from fault_injection.processes import wait_until

THREAD_COUNT = 4
REQUEST_INTERVAL_SECONDS = 0.05


class Traffic:
    """Devices that read the list and report, each retrying its report until it is acknowledged."""

    def __init__(self, client: Client, atm_id: str) -> None:
        self._client = client
        self._atm_id = atm_id
        self._stop_event = threading.Event()
        self.responses: list[Response] = []
        self.acknowledged_device_ids: list[str] = []

    @contextmanager
    def run(self) -> Iterator[None]:
        """Run from before the block until reports are acknowledged after it."""
        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            futures = [executor.submit(self._send_until_stopped) for _ in range(THREAD_COUNT)]
            try:
                self.wait_for_reports()
                yield
                self.wait_for_reports()
            finally:
                self._stop_event.set()
        for future in futures:
            future.result()

    def wait_for_reports(self, count: int = 20) -> float:
        expected_count = len(self.acknowledged_device_ids) + count
        return wait_until(lambda: len(self.acknowledged_device_ids) >= expected_count)

    def list_errors(self) -> list[tuple[int, str]]:
        errors = [response for response in self.responses if response.status >= 400]
        return [(response.status, response.parse_json()["code"]) for response in errors]

    def get_max_latency(self) -> float:
        return max(response.elapsed_seconds for response in self.responses)

    def _send_until_stopped(self) -> None:
        while not self._stop_event.is_set():
            self.responses.append(self._client.send_request("GET", "/atms"))
            self._report_with_retries(str(uuid4()))
            time.sleep(REQUEST_INTERVAL_SECONDS)

    def _report_with_retries(self, device_id: str) -> None:
        def attempt_report() -> bool:
            response = self._client.send_report(self._atm_id, device_id=device_id)
            self.responses.append(response)
            return response.status in (200, 201)

        wait_until(attempt_report)
        self.acknowledged_device_ids.append(device_id)
