"""Delivers events to socket.io clients without blocking the calling thread."""

import asyncio
import logging
from collections.abc import Mapping
from concurrent.futures import Future, ThreadPoolExecutor
from functools import cache

import socketio
from django.conf import settings

logger = logging.getLogger(__name__)

Payload = Mapping[str, object]


class LocalEmitter:
    """Reaches the clients of this process, from the first connection onward."""

    def __init__(self) -> None:
        self._target: tuple[socketio.AsyncServer, asyncio.AbstractEventLoop] | None = None

    def attach(self, server: socketio.AsyncServer, loop: asyncio.AbstractEventLoop) -> None:
        self._target = (server, loop)

    def emit(self, name: str, payload: Payload) -> None:
        if self._target is not None:
            server, loop = self._target
            future = asyncio.run_coroutine_threadsafe(server.emit(name, payload), loop)
            future.add_done_callback(_log_failure)


class RedisEmitter:
    """Reaches the clients of every process. One thread keeps the events in order."""

    def __init__(self, redis_url: str) -> None:
        self._manager = socketio.RedisManager(
            redis_url, write_only=True, logger=logger, redis_options=settings.REDIS_PUBLISH_TIMEOUTS
        )
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="redis-emitter")

    def emit(self, name: str, payload: Payload) -> None:
        self._executor.submit(self._manager.emit, name, payload).add_done_callback(_log_failure)


local_emitter = LocalEmitter()
_get_redis_emitter = cache(RedisEmitter)


def emit_event(name: str, payload: Payload) -> None:
    emitter = _get_redis_emitter(settings.REDIS_URL) if settings.REDIS_URL else local_emitter
    emitter.emit(name, payload)


def _log_failure(future: Future[None]) -> None:
    if error := future.exception():
        logger.error("Failed to emit a socket.io event", exc_info=error)
