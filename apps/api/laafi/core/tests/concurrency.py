from concurrent.futures import ThreadPoolExecutor

from django.conf import settings
from django.db import connection


def call_concurrently(function, *, call_count):
    """Return the results of `call_count` calls, each on its own database connection."""

    def call_and_close_connection(_):
        try:
            return function()
        finally:
            connection.close()

    # The test's own thread holds one connection of the pool.
    with ThreadPoolExecutor(settings.DATABASE_POOL_SIZE - 1) as executor:
        return list(executor.map(call_and_close_connection, range(call_count)))
