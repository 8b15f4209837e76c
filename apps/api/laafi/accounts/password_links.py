from urllib.parse import urlencode

from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.core.exceptions import ValidationError
from django.urls import reverse

from laafi.accounts.models import User


def build_password_link(*, user: User) -> str:
    token = default_token_generator.make_token(user)
    # The token is in the query string because logs record the path.
    query = urlencode({"lang": user.language, "user": user.id, "token": token})
    return f"{settings.PUBLIC_URL}{reverse('password-page')}?{query}"


def find_link_user(*, user_id: str, token: str) -> User | None:
    """Return the active account of a link that is authentic, unused and unexpired."""
    try:
        user = User.objects.get(id=user_id, is_active=True)
    except (User.DoesNotExist, ValidationError):
        return None
    return user if default_token_generator.check_token(user, token) else None
