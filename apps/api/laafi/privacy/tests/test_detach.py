import uuid
from datetime import timedelta

import pytest
from django.apps import apps
from django.db import connection

from laafi.accounts.models import Profile
from laafi.moderation.blocks import block_device
from laafi.moderation.models import DeviceBlock
from laafi.moderation.tests.api_calls import post_flag, post_mute
from laafi.moderation.tests.factories import CommentFactory
from laafi.privacy.tasks import detach_old_device_ids
from laafi.reports.models import Report
from laafi.reports.tests.api_calls import post_report

PAST_RETENTION = timedelta(days=90, seconds=1)


@pytest.fixture
def report(now, device_client, create_device_client, device_id, atm):
    """The report of a device that has used every route that stores its id."""
    post_report(device_client, atm, comment="Vide", idempotency_key=uuid.uuid4())
    device_client.post("/suggestions", {"lat": 12.37, "lon": -1.52})
    post_flag(device_client, CommentFactory())
    post_mute(device_client, CommentFactory())
    own_report = Report.objects.get(device_user_id=device_id)
    post_mute(create_device_client(), own_report)
    return own_report


def find_models_containing(value):
    return {
        model.__name__
        for model in apps.get_models()
        if any(str(value) in str(row) for row in model.objects.values_list())
    }


@pytest.mark.parametrize(
    ("age", "expected_models"),
    [
        (timedelta(days=90), {"Flag", "Mute", "Profile", "Report", "Suggestion"}),
        (PAST_RETENTION, set()),
    ],
)
def test_device_id_leaves_every_table_after_90_days(
    report, device_id, time_machine, age, expected_models
):
    time_machine.shift(age)

    detach_old_device_ids()

    assert find_models_containing(device_id) == expected_models


def test_detached_report_stays_as_history(report, time_machine):
    time_machine.shift(PAST_RETENTION)

    detach_old_device_ids()

    report.refresh_from_db()
    assert (report.comment, report.device_user_id, report.idempotency_key) == ("Vide", None, None)


def test_active_device_keeps_its_cooldown(report, device_client, atm, time_machine):
    time_machine.shift(PAST_RETENTION)
    post_report(device_client, atm)

    detach_old_device_ids()

    assert post_report(device_client, atm).json()["code"] == "cooldown"


def test_blocked_device_stays_blocked(report, device_client, atm, time_machine):
    block_device(report_id=report.id, void_reports=False)
    time_machine.shift(PAST_RETENTION)

    detach_old_device_ids()

    assert post_report(device_client, atm).json()["code"] == "device_blocked"


def test_blocked_device_loses_its_links_to_old_reports(report, time_machine):
    block_device(report_id=report.id, void_reports=False)
    time_machine.shift(PAST_RETENTION)

    detach_old_device_ids()

    block = DeviceBlock.objects.get()
    assert (block.report, block.profile.last_report_at) == (None, None)


def test_voided_report_stays_voided_without_the_time_of_its_block(report, time_machine):
    time_machine.shift(60)
    block_device(report_id=report.id, void_reports=True)
    time_machine.shift(PAST_RETENTION)

    detach_old_device_ids()

    report.refresh_from_db()
    assert report.voided_at == report.created_at


@pytest.mark.parametrize(("age_seconds", "expected_count"), [(59, 1), (61, 0)])
def test_throttle_counter_is_deleted_once_expired(
    now, device_client, atm, time_machine, age_seconds, expected_count
):
    post_report(device_client, atm)
    time_machine.shift(age_seconds)

    detach_old_device_ids()

    with connection.cursor() as cursor:
        cursor.execute("SELECT count(*) FROM core_cache")
        assert cursor.fetchone() == (expected_count,)


def test_staff_profiles_are_kept(admin, operator):
    detach_old_device_ids()

    assert {profile.account for profile in Profile.objects.all()} == {admin, operator}
