from config.settings.base import *  # noqa: F403
from config.settings.base import build_database_settings, env

# DEBUG stays off: this server listens on the local network, and errors keep the API's shape.
SECRET_KEY = env.str("DJANGO_SECRET_KEY", default="insecure-development-key")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=["*"])
PUBLIC_URL: str = env.str("PUBLIC_URL", default="http://localhost:8000").rstrip("/")
DATABASES = build_database_settings(env.str("DATABASE_URL", default="postgres:///laafi_gab"))

CONTACT_EMAIL: str = env.str("CONTACT_EMAIL", default="contact@example.org")
DEFAULT_FROM_EMAIL = f"Laafi GAB <{CONTACT_EMAIL}>"
vars().update(env.email_url("EMAIL_URL", default="consolemail://"))
