from rest_framework.permissions import BasePermission
from rest_framework.request import Request


class DenyAll(BasePermission):
    """The default, so that a view that declares no permission is closed."""

    def has_permission(self, request: Request, view: object) -> bool:
        return False
