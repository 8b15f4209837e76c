from pathlib import Path
from typing import Any

import environ
from celery.schedules import crontab
from corsheaders.defaults import default_headers

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "corsheaders",
    "rest_framework",
    "rest_framework.authtoken",
    "drf_spectacular",
    "laafi.core",
    "laafi.realtime",
    "laafi.banks",
    "laafi.accounts",
    "laafi.rules",
    "laafi.atms",
    "laafi.reports",
    "laafi.registry",
    "laafi.operations",
    "laafi.photos",
    "laafi.moderation",
    "laafi.imports",
    "laafi.suggestions",
    "laafi.statistics",
    "laafi.alerts",
    "laafi.privacy",
    "laafi.overview",
]

# Under ASGI, each synchronous middleware hook costs a thread switch per request.
MIDDLEWARE = [
    "corsheaders.middleware.CorsMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "laafi.core.middleware.NoStoreByDefaultMiddleware",
]

ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

LANGUAGE_CODE = "en"
LANGUAGES = [("fr", "Français"), ("en", "English")]
TIME_ZONE = "UTC"

DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
DATABASE_POOL_SIZE = 8


def build_database_settings(database_url: str) -> dict[str, Any]:
    database = env.db_url_config(database_url)
    database["OPTIONS"] = {
        "connect_timeout": 3,
        # Values travel apart from the SQL text, which also keeps them out of the PostgreSQL log.
        "server_side_binding": True,
        # A short reconnect_timeout restarts the pool's backoff, so recovery follows the database's.
        "pool": {
            "min_size": 1,
            "max_size": DATABASE_POOL_SIZE,
            "timeout": 3,
            "reconnect_timeout": 3,
        },
        **database.get("OPTIONS", {}),
    }
    return {"default": database}


# Throttle counters live in PostgreSQL: every process shares them and they survive a Redis outage.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.db.DatabaseCache",
        "LOCATION": "core_cache",
        "OPTIONS": {"MAX_ENTRIES": 10_000},
    }
}

MEGABYTE = 1024 * 1024
DEFAULT_BODY_LIMIT = 64 * 1024
# Upload routes allow the file's limit plus DEFAULT_BODY_LIMIT for the multipart envelope.
ROUTE_BODY_LIMITS = {
    r"/admin/import.*": 5 * MEGABYTE + DEFAULT_BODY_LIMIT,
    r"/atms/[^/]+/photo": 10 * MEGABYTE + DEFAULT_BODY_LIMIT,
}
REPORT_THROTTLE_RATE: str = env.str("REPORT_THROTTLE_RATE", default="120/min")

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 10},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

EMAIL_TIMEOUT = 10

# The API authenticates by header and never by cookie, so no origin has ambient credentials.
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = [*default_headers, "x-device-id", "idempotency-key", "if-none-match"]
CORS_EXPOSE_HEADERS = ["etag", "content-disposition"]

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["laafi.accounts.authentication.ExpiringTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["laafi.core.permissions.DenyAll"],
    "DEFAULT_PARSER_CLASSES": ["laafi.core.parsers.DepthSafeJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "laafi.core.negotiation.FirstRendererNegotiation",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "laafi.core.error_handlers.handle_api_exception",
    "NUM_PROXIES": 0,
    # A validation message can quote a lone surrogate, which UTF-8 cannot encode unescaped.
    "UNICODE_JSON": False,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Laafi GAB API",
    "DESCRIPTION": "Crowd-reported status of the ATMs of Ouagadougou.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_NAME_OVERRIDES": {
        "AtmState": "laafi.rules.choices.AtmState",
        "CommentVisibility": "laafi.reports.models.CommentVisibility",
        "ErrorCode": "laafi.core.errors.ErrorCode",
        "FaultReason": "laafi.reports.models.FaultReason",
        "Language": "laafi.accounts.models.Language",
        "ReportKind": "laafi.rules.choices.ReportKind",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "laafi.core.openapi.add_generic_error_responses",
    ],
}

REDIS_URL: str = env.str("REDIS_URL", default="")
# Bounds how long a request can wait for a Redis that does not answer.
REDIS_PUBLISH_TIMEOUTS = {"socket_timeout": 0.25, "socket_connect_timeout": 0.25}

CELERY_BROKER_URL = REDIS_URL or "memory://"
CELERY_TASK_ALWAYS_EAGER = not REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_PUBLISH_TIMEOUTS, "max_retries": 0}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "record-elapsed-status-changes": {
        "task": "laafi.reports.tasks.record_elapsed_status_changes",
        "schedule": crontab(),
        "options": {"expires": 60},
    },
    "send-outage-alerts": {
        "task": "laafi.alerts.tasks.send_outage_alerts",
        "schedule": crontab(),
        "options": {"expires": 60},
    },
    "detach-old-device-ids": {
        "task": "laafi.privacy.tasks.detach_old_device_ids",
        "schedule": crontab(hour=3, minute=0),
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "laafi.core.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # Django logs each 4xx as a warning; refusals are ordinary traffic for this API.
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
