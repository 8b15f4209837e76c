import math
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from laafi.rules.choices import ReportKind
from laafi.rules.models import Params
from laafi.rules.scoring import ScoredReport, compute_status

NOW = datetime(2027, 1, 15, 12, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

# Half-hour steps make reports land exactly on the decay, expiry and reset boundaries.
past_instants = st.integers(0, 48).map(lambda steps: NOW - timedelta(minutes=30 * steps))
report_lists = st.lists(
    st.builds(ScoredReport, st.sampled_from(["fault", "fault", "working"]), past_instants)
)
parameter_sets = st.builds(Params, decay_hours=st.integers(1, 12), expiry_hours=st.integers(1, 24))


def create_fault(**age):
    return ScoredReport(ReportKind.FAULT, NOW - timedelta(**age))


def create_working(**age):
    return ScoredReport(ReportKind.WORKING, NOW - timedelta(**age))


def compute_with_defaults(reports, *, params=None, last_reset_at=None, now=NOW):
    return compute_status(
        reports=reports, last_reset_at=last_reset_at, params=params or Params(), now=now
    )


@pytest.mark.parametrize(
    ("reports", "expected_score"),
    [
        pytest.param([], 0, id="no report"),
        pytest.param([create_working()], 0, id="no fault"),
        pytest.param([create_fault()] * 7, 7, id="no ceiling"),
        pytest.param([create_working(hours=1), create_fault()], 0, id="earlier working report"),
        pytest.param([create_fault(hours=3, seconds=-1)] * 2, 2, id="just before decay"),
        pytest.param([create_fault(hours=3)] * 2, 1, id="exactly at decay"),
        pytest.param([create_fault(hours=9), create_fault()], 2, id="newest fault restarts decay"),
        pytest.param([create_fault(hours=10, seconds=-1)] * 5, 2, id="just before expiry"),
        pytest.param([create_fault(hours=10)] * 5, 0, id="exactly at expiry"),
        pytest.param([create_working(hours=10), create_fault()], 1, id="expired working report"),
        pytest.param([create_fault(seconds=-1)], 1, id="report newer than now"),
    ],
)
def test_score_with_default_params(reports, expected_score):
    assert compute_with_defaults(reports).score == expected_score


@pytest.mark.parametrize(("last_reset_at", "expected_score"), [(NOW, 0), (NOW - MICROSECOND, 1)])
def test_report_counts_only_after_the_last_reset(last_reset_at, expected_score):
    status = compute_with_defaults([create_fault()], last_reset_at=last_reset_at)

    assert status.score == expected_score


@pytest.mark.parametrize(
    ("fault_count", "expected_state"),
    [(1, "OK"), (2, "WARNING"), (3, "WARNING"), (4, "ERROR"), (5, "ERROR")],
)
def test_state_follows_the_thresholds(fault_count, expected_state):
    params = Params(warn_threshold=2, fault_threshold=4)

    status = compute_with_defaults([create_fault()] * fault_count, params=params)

    assert status.state == expected_state


@given(report_lists, parameter_sets, past_instants)
def test_score_equals_the_reference_formula(reports, params, last_reset_at):
    ages_in_hours = {"fault": [], "working": []}
    for kind, created_at in reports:
        age = (NOW - created_at).total_seconds() / 3600
        if created_at > last_reset_at and age < params.expiry_hours:
            ages_in_hours[kind].append(age)
    decay = math.floor(min(ages_in_hours["fault"], default=0) / params.decay_hours)
    expected = max(0, len(ages_in_hours["fault"]) - len(ages_in_hours["working"]) - decay)

    status = compute_with_defaults(reports, params=params, last_reset_at=last_reset_at)

    assert status.score == expected


@given(report_lists, parameter_sets, st.timedeltas(timedelta(0), timedelta(days=2)))
def test_score_is_constant_before_valid_until(reports, params, elapsed):
    status = compute_with_defaults(reports, params=params)
    later = min(NOW + elapsed, status.valid_until - MICROSECOND)

    assert compute_with_defaults(reports, params=params, now=later).score == status.score
