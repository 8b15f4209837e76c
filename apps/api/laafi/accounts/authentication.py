from datetime import timedelta

from django.utils import timezone
from rest_framework.authentication import TokenAuthentication
from rest_framework.authtoken.models import Token
from rest_framework.exceptions import AuthenticationFailed

from laafi.accounts.models import User

TOKEN_LIFETIME = timedelta(days=30)


class ExpiringTokenAuthentication(TokenAuthentication):
    def authenticate_credentials(self, key: str) -> tuple[User, Token]:
        user, token = super().authenticate_credentials(key)
        if timezone.now() - token.created >= TOKEN_LIFETIME:
            raise AuthenticationFailed(f"The token is older than {TOKEN_LIFETIME.days} days")
        return user, token
