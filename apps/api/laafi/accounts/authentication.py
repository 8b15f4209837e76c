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


def issue_token(*, user: User) -> Token:
    """Return the account's one token, which its devices share. An expired token is replaced."""
    Token.objects.filter(user=user, created__lte=timezone.now() - TOKEN_LIFETIME).delete()
    token, _ = Token.objects.get_or_create(user=user)
    return token


def revoke_token(*, user: User) -> None:
    Token.objects.filter(user=user).delete()
