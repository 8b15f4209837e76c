from collections import Counter

import pytest
from django.contrib.auth import authenticate
from django.core.exceptions import ImproperlyConfigured
from django.utils import timezone

from demo_data.loader import load_demo_data
from demo_data.logins import OPERATOR_EMAIL, PASSWORD
from laafi.atms.models import Atm
from laafi.reports.statuses import get_statuses
from laafi.reports.transitions import find_unrecorded_statuses

pytestmark = pytest.mark.django_db


def test_all_three_states_are_shown():
    load_demo_data()

    statuses = get_statuses(atms=Atm.objects.all(), now=timezone.now())

    assert Counter(status.state for status in statuses) == {"OK": 55, "WARNING": 7, "ERROR": 6}


def test_transitions_end_at_the_current_statuses():
    load_demo_data()

    assert find_unrecorded_statuses(atms=Atm.objects.all(), now=timezone.now()) == []


def test_logins_only_creates_logins_without_atms():
    load_demo_data(logins_only=True)

    assert authenticate(email=OPERATOR_EMAIL, password=PASSWORD).profile.bank.name == "Ecobank"
    assert not Atm.objects.exists()


def test_production_settings_are_refused(settings):
    settings.SETTINGS_MODULE = "config.settings.production"

    with pytest.raises(ImproperlyConfigured):
        load_demo_data()
