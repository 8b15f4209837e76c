import time

from django.db import connection, transaction
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView


class AddressThrottle(SimpleRateThrottle):
    """Limits requests per client address. A subclass declares `scope` and `rate`.

    Override `get_ident` to count by another identifier. Identifiers are stored hashed.
    """

    def timer(self) -> float:
        return time.time()

    def get_cache_key(self, request: Request, view: APIView) -> str:
        digest = salted_hmac("throttle", ascii(self.get_ident(request)), algorithm="sha256")
        return f"throttle:{self.scope}:{digest.hexdigest()}"

    def allow_request(self, request: Request, view: APIView) -> bool:
        # DRF reads and then writes the counter; without the lock, concurrent requests count once.
        with transaction.atomic(), connection.cursor() as cursor:
            cache_key = self.get_cache_key(request, view)
            cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [cache_key])
            return super().allow_request(request, view)
