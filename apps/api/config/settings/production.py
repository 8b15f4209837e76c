from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *  # noqa: F403
from config.settings.base import REST_FRAMEWORK, build_database_settings, env


def get_required_variable(name: str) -> str:
    value: str = env.str(name, default="").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value


SECRET_KEY = get_required_variable("DJANGO_SECRET_KEY")
ALLOWED_HOSTS = [host.strip() for host in get_required_variable("ALLOWED_HOSTS").split(",")]
PUBLIC_URL = get_required_variable("PUBLIC_URL").rstrip("/")
DATABASES = build_database_settings(get_required_variable("DATABASE_URL"))
REDIS_URL = get_required_variable("REDIS_URL")

CONTACT_EMAIL = get_required_variable("CONTACT_EMAIL")
DEFAULT_FROM_EMAIL = f"Laafi GAB <{CONTACT_EMAIL}>"
vars().update(env.email_url_config(get_required_variable("EMAIL_URL")))

# nginx is the only proxy, and it overwrites X-Forwarded-For and X-Forwarded-Proto.
REST_FRAMEWORK = {**REST_FRAMEWORK, "NUM_PROXIES": 1}
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
