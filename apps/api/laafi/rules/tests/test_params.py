import pytest
from django.db import IntegrityError

from laafi.rules.models import Params


def test_fresh_database_serves_the_default_params(anonymous_client, now):
    assert anonymous_client.get("/params").json() == {
        "warn_threshold": 1,
        "fault_threshold": 2,
        "decay_hours": 3,
        "expiry_hours": 10,
        "cooldown_minutes": 5,
        "city_bounds": {"minLat": 12.24, "minLon": -1.67, "maxLat": 12.5, "maxLon": -1.39},
        "updated_at": "2027-01-15T12:00:00Z",
        "server_time": "2027-01-15T12:00:00Z",
    }


@pytest.mark.parametrize(
    "fields",
    [
        {"id": 2},
        {"warn_threshold": 0},
        {"warn_threshold": 2, "fault_threshold": 2},
        {"fault_threshold": 101},
        {"decay_hours": 0},
        {"expiry_hours": 169},
        {"cooldown_minutes": 1441},
        {"min_lat": 13},
        {"max_lon": float("nan")},
    ],
    ids=str,
)
def test_database_refuses_invalid_params(db, fields):
    with pytest.raises(IntegrityError):
        Params.objects.create(**fields)
