import json
import ssl
import time
from dataclasses import dataclass, field
from http.client import HTTPSConnection
from typing import Any
from uuid import uuid4

from fault_injection.deploy_files import HTTPS_PORT

COMMENT = "Écran noir depuis ce matin"


@dataclass(frozen=True)
class Response:
    status: int
    body: bytes
    elapsed_seconds: float

    def parse_json(self) -> Any:
        return json.loads(self.body)


@dataclass(frozen=True)
class Client:
    """Sends each request through nginx on a new connection, without retries."""

    tls_context: ssl.SSLContext
    source_address: str = "127.0.0.1"
    headers: dict[str, str] = field(default_factory=dict)

    def start_request(
        self, method: str, path: str, body: object = None, headers: dict[str, str] | None = None
    ) -> HTTPSConnection:
        connection = HTTPSConnection(
            "127.0.0.1",
            HTTPS_PORT,
            timeout=30,
            source_address=(self.source_address, 0),
            context=self.tls_context,
        )
        content = body if body is None or isinstance(body, bytes) else json.dumps(body)
        all_headers = {"Content-Type": "application/json", **self.headers, **(headers or {})}
        connection.request(method, path, content, all_headers)
        return connection

    def send_request(
        self, method: str, path: str, body: object = None, headers: dict[str, str] | None = None
    ) -> Response:
        start = time.monotonic()
        connection = self.start_request(method, path, body, headers)
        try:
            response = connection.getresponse()
            return Response(response.status, response.read(), time.monotonic() - start)
        finally:
            connection.close()

    def send_report(self, atm_id: str, *, device_id: str | None = None) -> Response:
        """Each device reports once, so its id is also the idempotency key."""
        device_id = device_id or str(uuid4())
        body = {"atm_id": atm_id, "kind": "fault", "comment": COMMENT}
        headers = {"X-Device-Id": device_id, "Idempotency-Key": device_id}
        return self.send_request("POST", "/reports", body, headers)
