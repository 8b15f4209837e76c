import gzip
from datetime import timedelta
from unittest.mock import patch

import pytest

from laafi.atms.models import Atm
from laafi.atms.selectors import get_list_revision
from laafi.atms.tests.factories import AtmFactory
from laafi.reports.atm_list import atm_list_cache
from laafi.reports.serializers import AtmListSerializer
from laafi.reports.statuses import get_statuses
from laafi.reports.tests.api_calls import collect_concurrent_status_codes, post_report
from laafi.reports.tests.factories import ReportFactory
from laafi.rules.scoring import compute_status


def get_only_atm(client):
    [atm] = client.get("/atms").json()["atms"]
    return atm


def revalidate_list(client, response):
    return client.get("/atms", headers={"If-None-Match": response["ETag"]})


def test_fresh_database_gives_an_empty_list(anonymous_client, now):
    expected = {"computed_at": "2027-01-15T12:00:00Z", "banks": [], "atms": []}

    assert anonymous_client.get("/atms").json() == expected


def test_body_equals_the_output_of_the_documented_serializer(anonymous_client, bank, now):
    atm = AtmFactory(bank=bank, note="Côté « est »", last_reset_at=now - timedelta(hours=1))
    ReportFactory(atm=atm, created_at=now - timedelta(microseconds=1234))
    statuses = get_statuses(atms=Atm.objects.all(), now=now)
    expected = AtmListSerializer({"computed_at": now, "banks": [bank], "atms": statuses}).data

    assert anonymous_client.get("/atms").json() == expected


def test_retired_atm_is_hidden(anonymous_client):
    AtmFactory(active=False)

    assert anonymous_client.get("/atms").json()["atms"] == []


def test_two_faults_decay_to_warning_after_three_hours(anonymous_client, atm, now):
    ReportFactory.create_batch(2, atm=atm, created_at=now - timedelta(hours=3, minutes=5))

    assert get_only_atm(anonymous_client)["state"] == "WARNING"


@pytest.mark.parametrize("fault_count", [1, 5])
def test_faults_expire_after_ten_hours(anonymous_client, atm, now, fault_count):
    ReportFactory.create_batch(
        fault_count, atm=atm, created_at=now - timedelta(hours=10, minutes=1)
    )

    assert get_only_atm(anonymous_client)["state"] == "OK"


def test_voided_report_does_not_count(anonymous_client, atm, now):
    ReportFactory(atm=atm, voided_at=now)

    assert get_only_atm(anonymous_client)["score"] == 0


def test_last_report_is_the_newest_unvoided_one_of_any_age(anonymous_client, atm, now):
    ReportFactory(atm=atm, created_at=now - timedelta(days=9))
    ReportFactory(atm=atm, kind="working", created_at=now - timedelta(days=5))
    ReportFactory(atm=atm, voided_at=now)

    listed = get_only_atm(anonymous_client)

    assert listed["last_report_at"] == "2027-01-10T12:00:00Z"
    assert listed["last_report_kind"] == "working"


def test_body_is_gzipped_on_request(anonymous_client, atm):
    response = anonymous_client.get("/atms", headers={"Accept-Encoding": "gzip, br"})

    assert response["Content-Encoding"] == "gzip"
    assert gzip.decompress(response.content) == anonymous_client.get("/atms").content


def test_unchanged_list_is_not_modified(anonymous_client, atm):
    response = revalidate_list(anonymous_client, anonymous_client.get("/atms"))

    assert (response.status_code, response.content) == (304, b"")


def test_etag_is_valid_on_a_process_that_rendered_later(anonymous_client, atm, now, time_machine):
    ReportFactory(atm=atm)
    first_response = anonymous_client.get("/atms")
    atm_list_cache.clear()
    time_machine.shift(timedelta(minutes=1))

    assert revalidate_list(anonymous_client, first_response).status_code == 304


def test_report_invalidates_the_etag(device_client, atm):
    first_response = device_client.get("/atms")

    post_report(device_client, atm)

    assert revalidate_list(device_client, first_response).json()["atms"][0]["state"] == "WARNING"


def test_decay_invalidates_the_etag(anonymous_client, atm, now, time_machine):
    ReportFactory(atm=atm)
    first_response = anonymous_client.get("/atms")

    time_machine.shift(timedelta(hours=3))

    assert revalidate_list(anonymous_client, first_response).json()["atms"][0]["state"] == "OK"


def test_expiry_invalidates_the_etag(anonymous_client, atm, now, time_machine):
    ReportFactory(atm=atm, created_at=now - timedelta(hours=9))
    ReportFactory(atm=atm)
    first_response = anonymous_client.get("/atms")

    time_machine.shift(timedelta(hours=1))

    assert revalidate_list(anonymous_client, first_response).json()["atms"][0]["score"] == 1


def test_cached_list_costs_one_query(anonymous_client, atm, django_assert_num_queries):
    anonymous_client.get("/atms")

    with django_assert_num_queries(1):
        anonymous_client.get("/atms")


def test_report_recomputes_only_its_own_atm(device_client, atm):
    AtmFactory.create_batch(3)
    device_client.get("/atms")
    post_report(device_client, atm)

    with patch("laafi.reports.statuses.compute_status", wraps=compute_status) as spy:
        device_client.get("/atms")

    assert spy.call_count == 1


def test_concurrent_reports_each_increment_the_revision(transactional_db, create_device_client):
    atms = AtmFactory.create_batch(20)
    first_number = get_list_revision().number

    collect_concurrent_status_codes(
        lambda: post_report(create_device_client(), atms.pop()), request_count=20
    )

    assert get_list_revision().number == first_number + 20
