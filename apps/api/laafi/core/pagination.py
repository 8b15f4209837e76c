from typing import Any
from urllib.parse import parse_qs, urlsplit

from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.fields import DateTimeField
from rest_framework.pagination import Cursor, CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response


class NewestFirstPagination(CursorPagination):
    """Returns the next page's cursor instead of its URL, which the typed client cannot follow."""

    ordering = ("-created_at", "-id")
    page_size = 30

    def decode_cursor(self, request: Request) -> Cursor | None:
        # DRF passes the cursor's position to the query without validating it.
        try:
            cursor = super().decode_cursor(request)
            if cursor is None or cursor.position is None:
                return cursor
            return cursor._replace(position=DateTimeField().run_validation(cursor.position))
        except (NotFound, ValidationError):
            raise ValidationError({"cursor": "Expected a next_cursor value."}) from None

    def get_paginated_response(self, data: object) -> Response:
        next_link = self.get_next_link()
        next_cursor = parse_qs(urlsplit(next_link).query)["cursor"][0] if next_link else None
        return Response({"next_cursor": next_cursor, "results": data})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["next_cursor", "results"],
            "properties": {"next_cursor": {"type": "string", "nullable": True}, "results": schema},
        }
