"""Creates and migrates the development database, and loads the demo data if it is empty."""

import argparse
import os
import sys

import django
import psycopg
from django.apps import apps
from django.core.cache import cache
from django.core.management import call_command
from django.db import transaction
from django.utils.module_loading import import_string

from scripts.database import create_database_if_missing, get_database_name, get_database_url

DEVELOPMENT_SETTINGS = "config.settings.development"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="delete all data first, after asking")
    parser.add_argument("--empty", action="store_true", help="load only the test logins")
    return parser.parse_args()


def create_database_or_exit() -> None:
    try:
        create_database_if_missing(get_database_url())
    except psycopg.errors.InsufficientPrivilege:
        sys.exit("The PostgreSQL role cannot create databases. Run: ALTER ROLE <role> CREATEDB")
    except psycopg.Error as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(f"PostgreSQL is unreachable ({cause}). Start it, or set DATABASE_URL in .env.")


def confirm_reset_or_exit() -> None:
    name = get_database_name(get_database_url())
    print(f'Delete all data in the database "{name}"? [y/N] ', end="", flush=True)
    if sys.stdin.readline().strip().lower() not in {"y", "yes"}:
        sys.exit("Nothing was deleted.")


def is_database_empty() -> bool:
    # Every ATM, and therefore every report, belongs to a bank.
    models = (apps.get_model(label) for label in ("accounts.User", "banks.Bank"))
    return not any(model.objects.exists() for model in models)


def main() -> None:
    arguments = parse_arguments()
    settings_module = os.environ.setdefault("DJANGO_SETTINGS_MODULE", DEVELOPMENT_SETTINGS)
    if settings_module != DEVELOPMENT_SETTINGS:
        sys.exit(f"DJANGO_SETTINGS_MODULE={settings_module}; expected {DEVELOPMENT_SETTINGS}.")
    create_database_or_exit()
    if arguments.reset:
        confirm_reset_or_exit()

    django.setup()
    call_command("migrate", verbosity=0)
    with transaction.atomic():
        if arguments.reset:
            call_command("flush", interactive=False)
            cache.clear()
        if is_database_empty():
            import_string("demo_data.loader.load_demo_data")(logins_only=arguments.empty)
    print(import_string("demo_data.logins.describe_logins")())


if __name__ == "__main__":
    main()
