"""Prepares the database for a browser test, directly through the ORM."""

from django.core.cache import cache
from django.core.management import call_command
from django.utils.module_loading import import_string

from demo_data import loader
from laafi.accounts.authentication import issue_token
from laafi.accounts.models import User
from laafi.atms.models import Atm
from laafi.banks.models import Bank
from laafi.reports.models import Report

RELATED_MODELS = {"atm_id": Atm, "bank_id": Bank, "operator_id": User, "report_id": Report}


def migrate_database():
    call_command("migrate", verbosity=0)


def reset_database():
    call_command("flush", interactive=False, inhibit_post_migrate=True)
    cache.clear()


def create_record(factory_name, fields):
    app_label, model_name = factory_name.split(".")
    factory = import_string(f"laafi.{app_label}.tests.factories.{model_name}Factory")
    for name in RELATED_MODELS.keys() & fields.keys():
        fields[name.removesuffix("_id")] = RELATED_MODELS[name].objects.get(id=fields.pop(name))
    return {name: value for name, value in vars(factory(**fields)).items() if name[0] != "_"}


def load_demo_data():
    loader.load_demo_data()


def find_staff(role):
    accounts = User.objects.filter(profile__role=role, is_active=True)
    return accounts.values("id", "email").earliest("created_at")


def issue_session(email):
    user = User.objects.get(email=email)
    token = issue_token(user=user).key
    profile = user.profile
    return {"token": token, "email": email, "role": profile.role, "bank_id": profile.bank_id}
