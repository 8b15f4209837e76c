import asyncio

import socketio
from django.conf import settings

from laafi.realtime.emitters import local_emitter


def create_socket_server() -> socketio.AsyncServer:
    manager = socketio.AsyncRedisManager(settings.REDIS_URL) if settings.REDIS_URL else None
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=manager,
        # The feed is public and read-only, and React Native sends the API's own origin.
        cors_allowed_origins="*",
        # Clients send only handshakes and heartbeats.
        max_http_buffer_size=1024,
    )

    async def handle_connect(session_id: str, environ: object, auth: object = None) -> None:
        local_emitter.attach(server, asyncio.get_running_loop())

    server.on("connect", handle_connect)
    return server
