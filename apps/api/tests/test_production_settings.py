import secrets
import subprocess
import sys

import pytest
from django.conf import settings

from config.celery import app as celery_app

REQUIRED_VARIABLES = {
    "DJANGO_SECRET_KEY": secrets.token_hex(32),
    "ALLOWED_HOSTS": "api.example.org",
    "PUBLIC_URL": "https://api.example.org",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "unix:///unused",
    "EMAIL_URL": "dummymail://",
    "CONTACT_EMAIL": "contact@example.org",
}


def run_python(*arguments, environment):
    command = [sys.executable, *arguments]
    return subprocess.run(
        command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


def test_deployment_check_is_clean():
    environment = {**REQUIRED_VARIABLES, "DJANGO_SETTINGS_MODULE": "config.settings.production"}

    result = run_python("manage.py", "check", "--deploy", environment=environment)

    assert result.stdout + result.stderr == "System check identified no issues (0 silenced).\n"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_startup_fails_and_names_an_empty_variable(name):
    environment = {**REQUIRED_VARIABLES, name: ""}

    result = run_python("-c", "import config.settings.production", environment=environment)

    assert f"Set the {name} environment variable" in result.stderr


def test_every_scheduled_task_is_registered():
    celery_app.autodiscover_tasks(force=True)

    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_names <= celery_app.tasks.keys()
