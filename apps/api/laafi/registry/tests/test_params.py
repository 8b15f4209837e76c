import pytest

from laafi.atms.tests.factories import AtmFactory
from laafi.reports.tests.factories import ReportFactory, StatusTransitionFactory


@pytest.fixture
def patch_params(now, admin_client):
    return lambda **changes: admin_client.patch("/admin/params", changes)


@pytest.fixture
def error_atm(now, atm):
    ReportFactory.create_batch(2, atm=atm)
    StatusTransitionFactory(atm=atm, state="ERROR")
    return atm


def test_higher_fault_threshold_turns_error_into_warning(patch_params, anonymous_client, error_atm):
    anonymous_client.get("/atms")

    patch_params(fault_threshold=3)

    assert anonymous_client.get("/atms").json()["atms"][0]["state"] == "WARNING"


def test_change_appends_to_the_history(patch_params, error_atm):
    patch_params(fault_threshold=3)

    states = error_atm.transitions.order_by("id").values_list("state", flat=True)
    assert list(states) == ["ERROR", "WARNING"]


def test_change_publishes_only_the_changed_statuses(published_events, patch_params, error_atm):
    AtmFactory()

    patch_params(fault_threshold=3)

    assert [(name, payload.get("atm_id")) for name, payload in published_events] == [
        ("atm:status", str(error_atm.id)),
        ("params:changed", None),
    ]


@pytest.mark.parametrize(
    "changes",
    [
        {"warn_threshold": 99, "fault_threshold": 100},
        {"decay_hours": 1, "expiry_hours": 168},
        {"cooldown_minutes": 0},
        {"cooldown_minutes": 1440},
        {"city_bounds": {"minLat": 12.0, "minLon": -2.0, "maxLat": 13.0, "maxLon": -1.0}},
    ],
)
def test_values_within_the_limits_are_saved(patch_params, anonymous_client, changes):
    patch_params(**changes)

    params = anonymous_client.get("/params").json()
    assert {name: params[name] for name in changes} == changes


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"decay_hours": 0}, "decay_hours"),
        ({"decay_hours": 1.5}, "decay_hours"),
        ({"expiry_hours": 169}, "expiry_hours"),
        ({"cooldown_minutes": -1}, "cooldown_minutes"),
        ({"cooldown_minutes": 1441}, "cooldown_minutes"),
        ({"warn_threshold": 0}, "warn_threshold"),
        ({"fault_threshold": 101}, "fault_threshold"),
        ({"warn_threshold": 3, "fault_threshold": 2}, "fault_threshold"),
        ({"warn_threshold": 2, "decay_hours": 5}, "fault_threshold"),
        ({"city_bounds": {"minLat": 12.6}}, "city_bounds.maxLat"),
        ({"city_bounds": {"maxLon": -1.67}}, "city_bounds.maxLon"),
        ({"city_bounds": {"minLon": "NaN"}}, "city_bounds.minLon"),
        ({"city_bounds": None}, "city_bounds"),
    ],
)
def test_invalid_value_is_named_and_changes_nothing(
    patch_params, anonymous_client, changes, expected_field
):
    previous_params = anonymous_client.get("/params").json()

    response = patch_params(**changes)

    assert list(response.json()["field_errors"]) == [expected_field]
    assert anonymous_client.get("/params").json() == previous_params


def test_bounds_that_exclude_active_atms_are_refused_with_their_count(patch_params):
    AtmFactory.create_batch(2, lat=12.45)
    AtmFactory(lat=12.45, active=False)
    AtmFactory(lat=12.4)

    error = patch_params(city_bounds={"maxLat": 12.4}).json()

    assert (error["code"], error["atm_count"]) == ("bounds_exclude_atms", 2)
