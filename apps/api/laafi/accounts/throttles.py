from collections.abc import Mapping

from rest_framework.request import Request
from rest_framework.views import APIView

from laafi.accounts.models import User
from laafi.core.throttling import AddressThrottle


class EmailThrottle(AddressThrottle):
    """Counts by the body's `email`, whether or not it has an account."""

    def get_ident(self, request: Request) -> str:
        email = request.data.get("email") if isinstance(request.data, Mapping) else None
        return User.objects.normalize_email(email) if isinstance(email, str) else ""

    def reset_count(self, request: Request, view: APIView) -> None:
        self.cache.delete(self.get_cache_key(request, view))


class LoginAddressThrottle(AddressThrottle):
    scope = "login_address"
    rate = "60/min"


class LoginEmailThrottle(EmailThrottle):
    scope = "login_email"
    rate = "20/hour"


class PasswordResetAddressThrottle(AddressThrottle):
    scope = "password_reset_address"
    rate = "30/hour"


class PasswordResetEmailThrottle(EmailThrottle):
    scope = "password_reset_email"
    rate = "5/hour"


class PasswordChangeThrottle(AddressThrottle):
    """Keeps the holder of a stolen token from guessing `current_password`."""

    scope = "password_change"
    rate = "20/hour"

    def get_ident(self, request: Request) -> str:
        return str(request.user.pk)
