"""ASGI limits that protect the database pool and the process's memory."""

import asyncio
import json
import re
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from laafi.core.errors import ApiError, ErrorCode

Scope = dict[str, Any]
Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class RequestLimitMiddleware:
    """Bounds the size of request bodies and the number of requests inside `application`."""

    def __init__(
        self,
        application: Callable[..., Awaitable[None]],
        *,
        max_concurrency: int,
        default_body_limit: int,
        route_body_limits: Mapping[str, int],
    ) -> None:
        self._application = application
        self._semaphore = asyncio.Semaphore(max_concurrency)
        self._default_body_limit = default_body_limit
        self._route_body_limits = route_body_limits

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # The body is buffered first, so that a slow upload does not hold the semaphore.
        try:
            messages = await _buffer_body(receive, self._get_body_limit(scope["path"]))
        except ApiError as error:
            await _send_error(send, error)
            return
        if messages is None:
            return
        # Daphne cancels this task after a disconnect, which drops a request that is still queued.
        await self._semaphore.acquire()
        # A cancelled Django handler never returns its connection to the pool. The shield stops the
        # cancellation, and `messages` holds no http.disconnect for Django to act on.
        await asyncio.shield(self._run_and_release(scope, messages.get, send))

    def _get_body_limit(self, path: str) -> int:
        for pattern, limit in self._route_body_limits.items():
            if re.fullmatch(pattern, path):
                return limit
        return self._default_body_limit

    async def _run_and_release(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await self._application(scope, receive, send)
        finally:
            self._semaphore.release()


async def _buffer_body(receive: Receive, limit: int) -> asyncio.Queue[Message] | None:
    """Return the body's messages, or None when the client disconnects before the last one."""
    messages: asyncio.Queue[Message] = asyncio.Queue()
    byte_count = 0
    while (message := await receive())["type"] == "http.request":
        byte_count += len(message.get("body", b""))
        if byte_count > limit:
            raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"The request body exceeds {limit} bytes")
        messages.put_nowait(message)
        if not message.get("more_body"):
            return messages
    return None


async def _send_error(send: Send, error: ApiError) -> None:
    headers = [(b"content-type", b"application/json"), (b"access-control-allow-origin", b"*")]
    status = error.code.http_status
    await send({"type": "http.response.start", "status": status, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(error.body).encode()})
