import asyncio
import json
from unittest.mock import AsyncMock

import pytest
from django.conf import settings

from laafi.core.request_limits import RequestLimitMiddleware

pytestmark = pytest.mark.asyncio

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE


class PausingApplication:
    """Records the paths that start and finish. Requests to /slow wait for `resume`."""

    def __init__(self):
        self.started_paths = []
        self.finished_paths = []
        self.resume = asyncio.Event()

    async def __call__(self, scope, receive, send):
        self.started_paths.append(scope["path"])
        if scope["path"] == "/slow":
            await self.resume.wait()
        await send({"type": "http.response.start", "status": 200})
        self.finished_paths.append(scope["path"])


@pytest.fixture
def application():
    return PausingApplication()


@pytest.fixture
def send():
    return AsyncMock()


@pytest.fixture
def start_request(application, send):
    middleware = RequestLimitMiddleware(
        application,
        max_concurrency=1,
        default_body_limit=settings.DEFAULT_BODY_LIMIT,
        route_body_limits=settings.ROUTE_BODY_LIMITS,
    )

    async def start(path, *, byte_count=0, more_body=False):
        queue = asyncio.Queue()
        await queue.put({"type": "http.request", "body": bytes(byte_count), "more_body": more_body})
        task = asyncio.create_task(middleware({"path": path}, queue.get, send))
        await run_pending_tasks()
        return task

    return start


async def run_pending_tasks():
    for _ in range(10):
        await asyncio.sleep(0)


@pytest.mark.parametrize(
    ("path", "byte_count", "expected_status"),
    [
        ("/reports", 64 * KILOBYTE, 200),
        ("/reports", 64 * KILOBYTE + 1, 413),
        ("/admin/import/candidates", 5 * MEGABYTE, 200),
        ("/admin/import", 6 * MEGABYTE, 413),
        ("/atms/1/photo", 10 * MEGABYTE, 200),
        ("/atms/1/photo", 11 * MEGABYTE, 413),
    ],
)
async def test_body_limit_depends_on_the_route(
    start_request, send, path, byte_count, expected_status
):
    await start_request(path, byte_count=byte_count)

    assert send.await_args_list[0].args[0]["status"] == expected_status


async def test_oversized_body_is_refused_before_it_ends(start_request, send):
    await start_request("/reports", byte_count=MEGABYTE, more_body=True)

    assert json.loads(send.await_args.args[0]["body"])["code"] == "payload_too_large"


async def test_request_beyond_max_concurrency_waits(start_request, application):
    await start_request("/slow")

    await start_request("/atms")

    assert application.started_paths == ["/slow"]


async def test_unfinished_upload_does_not_block_other_requests(start_request, application):
    await start_request("/reports", more_body=True)

    await start_request("/atms")

    assert application.finished_paths == ["/atms"]


async def test_cancelled_request_runs_to_completion(start_request, application):
    task = await start_request("/slow")

    task.cancel()
    await run_pending_tasks()
    application.resume.set()
    await run_pending_tasks()

    assert application.finished_paths == ["/slow"]


async def test_request_cancelled_while_queued_never_starts(start_request, application):
    await start_request("/slow")
    queued_task = await start_request("/reports")

    queued_task.cancel()
    application.resume.set()
    await start_request("/atms")

    assert application.started_paths == ["/slow", "/atms"]
