from django.http import HttpRequest, HttpResponseBase
from django.utils.deprecation import MiddlewareMixin


class NoStoreByDefaultMiddleware(MiddlewareMixin):
    """Keeps a response out of the phone's HTTP cache unless its view sets Cache-Control."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        response.setdefault("Cache-Control", "no-store")
        return response
