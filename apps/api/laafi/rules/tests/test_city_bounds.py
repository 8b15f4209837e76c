import pytest

from laafi.core.errors import ApiError
from laafi.rules.city_bounds import check_inside_city, is_inside_city
from laafi.rules.models import Params


@pytest.mark.parametrize(("lat", "lon"), [(12.3682, -1.5271), (12.24, -1.67), (12.5, -1.39)])
def test_city_includes_its_boundary(lat, lon):
    assert is_inside_city(lat=lat, lon=lon, params=Params())


@pytest.mark.parametrize(
    ("lat", "lon", "expected_code"),
    [
        (11.1771, -1.5271, "outside_city"),
        (12.3682, 1.5271, "outside_city"),
        (-1.5271, 12.3682, "coordinates_swapped"),
    ],
)
def test_position_outside_the_city_is_refused_with_its_cause(lat, lon, expected_code):
    with pytest.raises(ApiError) as raised:
        check_inside_city(lat=lat, lon=lon, params=Params())

    assert raised.value.code == expected_code
