import os

import socketio
from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.asgi import get_asgi_application

from laafi.core.request_limits import RequestLimitMiddleware
from laafi.realtime.server import create_socket_server

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
# Set here instead of in DATABASES, so that it applies to requests but not migrations or tasks.
# JIT compilation of the statistics query takes longer than its execution.
os.environ.setdefault("PGOPTIONS", "-c statement_timeout=10s -c jit=off")

django_application = RequestLimitMiddleware(
    get_asgi_application(),
    max_concurrency=settings.DATABASE_POOL_SIZE,
    default_body_limit=settings.DEFAULT_BODY_LIMIT,
    route_body_limits=settings.ROUTE_BODY_LIMITS,
)
socket_server = create_socket_server()

# Polling clients reach socket.io over HTTP, so it is mounted under both protocols.
application = ProtocolTypeRouter(
    {
        "http": socketio.ASGIApp(socket_server, django_application),
        "websocket": socketio.ASGIApp(socket_server),
    }
)
