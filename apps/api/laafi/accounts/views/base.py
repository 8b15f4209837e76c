from rest_framework.exceptions import Throttled
from rest_framework.request import Request

from laafi.core.views import PublicAPIView


class SequentiallyThrottledView(PublicAPIView):
    """Stops at the first throttle that refuses, where DRF would run them all.

    Otherwise a refused address could still create one counter per `email`, until the cache
    reaches MAX_ENTRIES and evicts the counters in use.
    """

    def check_throttles(self, request: Request) -> None:
        for throttle in self.get_throttles():
            if not throttle.allow_request(request, self):
                raise Throttled(throttle.wait())
