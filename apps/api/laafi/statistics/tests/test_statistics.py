"""The clock reads 15 January 2027 at 12:00, so the 7-day period starts on 9 January."""

from datetime import UTC, datetime

import pytest

from laafi.atms.tests.factories import AtmFactory
from laafi.reports.tests.factories import (
    InterventionFactory,
    ReportFactory,
    StatusTransitionFactory,
)

SERVICED = "SERVICED"

pytestmark = pytest.mark.usefixtures("now")


def build_time(day, hour=0):
    return datetime(2027, 1, day, hour, tzinfo=UTC)


@pytest.fixture
def create_history(bank):
    """Create an ATM from (day, hour, state) events. SERVICED is an intervention."""

    def create(*events, **atm_fields):
        atm = AtmFactory(**{"bank": bank, "created_at": build_time(1), **atm_fields})
        for day, hour, state in events:
            if state == SERVICED:
                InterventionFactory(atm=atm, created_at=build_time(day, hour))
            recorded_state = "OK" if state == SERVICED else state
            StatusTransitionFactory(atm=atm, state=recorded_state, started_at=build_time(day, hour))
        return atm

    return create


@pytest.fixture
def get_statistics(operator_client):
    return lambda days=7: operator_client.get("/operator/statistics", {"days": days}).json()


@pytest.mark.parametrize(
    ("events", "expected"),
    [
        pytest.param([], [1, 1, 1, 1, 1, 1, 1], id="no transition"),
        pytest.param([(10, 6, "WARNING")], [1, 1, 1, 1, 1, 1, 1], id="warning only"),
        pytest.param([(10, 6, "ERROR"), (10, 12, "WARNING")], [1, 0.75, 1, 1, 1, 1, 1], id="6 h"),
        pytest.param(
            [(10, 18, "ERROR"), (12, 12, "OK")], [1, 0.75, 0, 0.5, 1, 1, 1], id="across midnight"
        ),
        pytest.param(
            [(5, 0, "ERROR"), (9, 3, "ERROR"), (9, 6, "OK")],
            [0.75, 1, 1, 1, 1, 1, 1],
            id="started before the period",
        ),
        pytest.param([(5, 0, "ERROR")], [0, 0, 0, 0, 0, 0, 0], id="spans the period"),
        pytest.param([(15, 9, "ERROR")], [1, 1, 1, 1, 1, 1, 0.75], id="today ends now"),
    ],
)
def test_daily_availability_is_the_share_of_time_outside_error(
    create_history, get_statistics, events, expected
):
    create_history(*events)

    assert [day["availability"] for day in get_statistics()["days"]] == expected


def test_atm_counts_from_its_creation(create_history, get_statistics):
    create_history((14, 18, "ERROR"), (15, 0, "OK"), created_at=build_time(14, 12))

    assert [day["availability"] for day in get_statistics()["days"]] == [*[None] * 5, 0.5, 1]


def test_overall_availability_weighs_each_atm_by_its_time(create_history, get_statistics):
    create_history((9, 0, "ERROR"), (10, 18, "OK"))
    create_history(created_at=build_time(15))

    # 42 hours of outage in 156 + 12 hours.
    assert get_statistics()["availability"] == 0.75


@pytest.mark.parametrize(("days", "expected_start"), [(7, "2027-01-09"), (30, "2026-12-17")])
def test_period_ends_today(get_statistics, days, expected_start):
    dates = [day["date"] for day in get_statistics(days)["days"]]

    assert (dates[0], dates[-1], len(dates)) == (expected_start, "2027-01-15", days)


def test_other_period_is_refused(get_statistics):
    assert get_statistics(365)["field_errors"] == {"days": ["invalid_choice"]}


@pytest.mark.parametrize(
    ("events", "expected"),
    [
        pytest.param([(10, 1, "ERROR"), (10, 2, "ERROR"), (10, 3, "OK")], 1, id="score change"),
        pytest.param([(10, 1, "ERROR"), (10, 4, "WARNING"), (10, 5, "ERROR")], 2, id="re-entry"),
        pytest.param([(5, 0, "ERROR"), (9, 6, "OK")], 1, id="started before the period"),
        pytest.param([(5, 0, "ERROR"), (9, 0, "OK")], 0, id="ended as the period starts"),
    ],
)
def test_outage_count_is_the_number_of_error_intervals(
    create_history, get_statistics, events, expected
):
    create_history(*events)

    assert get_statistics()["outage_count"] == expected


@pytest.mark.parametrize(
    ("events", "expected_seconds"),
    [
        pytest.param([(10, 1, "ERROR"), (10, 2, "ERROR"), (10, 3, SERVICED)], 7200, id="in ERROR"),
        pytest.param(
            [(10, 0, "WARNING"), (10, 1, "ERROR"), (10, 4, "WARNING"), (10, 5, SERVICED)],
            14400,
            id="decayed to WARNING",
        ),
        pytest.param([(8, 23, "ERROR"), (9, 1, SERVICED)], 7200, id="started before the period"),
        pytest.param([(8, 1, "ERROR"), (8, 2, SERVICED)], None, id="serviced before the period"),
        pytest.param([(10, 1, "ERROR"), (10, 7, "OK"), (11, 0, SERVICED)], None, id="already OK"),
        pytest.param([(10, 1, "WARNING"), (10, 2, SERVICED)], None, id="never in ERROR"),
        pytest.param([(10, 1, "ERROR"), (10, 2, SERVICED), (10, 9, SERVICED)], 3600, id="twice"),
    ],
)
def test_servicing_delay_starts_at_the_first_error(
    create_history, get_statistics, events, expected_seconds
):
    create_history(*events)

    assert get_statistics()["median_servicing_seconds"] == expected_seconds


def test_servicing_delay_is_the_median(create_history, get_statistics):
    create_history((10, 0, "ERROR"), (10, 1, SERVICED), (11, 0, "ERROR"), (11, 20, SERVICED))
    create_history((10, 0, "ERROR"), (10, 3, SERVICED))

    assert get_statistics()["median_servicing_seconds"] == 10800


def test_fault_reasons_count_the_valid_fault_reports_of_the_period(get_statistics, atm, now):
    ReportFactory.create_batch(2, atm=atm, fault_reason="no_cash")
    ReportFactory(atm=atm)
    ReportFactory(atm=atm, kind="working")
    ReportFactory(atm=atm, fault_reason="screen_off", voided_at=now)
    ReportFactory(atm=atm, fault_reason="screen_off", created_at=build_time(8, 23))

    assert get_statistics()["fault_reasons"] == [
        {"reason": "no_cash", "report_count": 2},
        {"reason": None, "report_count": 1},
    ]


def test_worst_atms_are_the_five_with_the_most_outage_time(create_history, get_statistics):
    for hours in (3, 1, 6, 2, 5, 4):
        create_history((10, 0, "ERROR"), (10, hours, "OK"), name=f"{hours} h")

    names = [atm["name"] for atm in get_statistics()["worst_atms"]]

    assert names == ["6 h", "5 h", "4 h", "3 h", "2 h"]


def test_worst_atms_total_their_outages_and_omit_the_others(create_history, get_statistics):
    create_history((10, 0, "ERROR"), (10, 1, "OK"), (15, 10, "ERROR"))
    create_history()

    [atm] = get_statistics()["worst_atms"]

    assert (atm["outage_count"], atm["outage_seconds"]) == (2, 10800)


def test_retired_atms_and_other_banks_are_excluded(create_history, get_statistics):
    create_history((10, 0, "ERROR"), active=False)
    StatusTransitionFactory(state="ERROR")

    statistics = get_statistics()

    assert (statistics["outage_count"], statistics["availability"]) == (0, None)


def test_admin_gets_the_whole_city(admin_client):
    StatusTransitionFactory.create_batch(2, state="ERROR")

    statistics = admin_client.get("/operator/statistics").json()

    assert (statistics["bank"], statistics["outage_count"]) == (None, 2)
