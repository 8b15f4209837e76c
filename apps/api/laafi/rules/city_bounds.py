from laafi.core.errors import ApiError, ErrorCode
from laafi.rules.models import Params


def is_inside_city(*, lat: float, lon: float, params: Params) -> bool:
    return params.min_lat <= lat <= params.max_lat and params.min_lon <= lon <= params.max_lon


def check_inside_city(*, lat: float, lon: float, params: Params) -> None:
    """Raise `coordinates_swapped` or `outside_city` unless the position is within city_bounds."""
    if is_inside_city(lat=lat, lon=lon, params=params):
        return
    if is_inside_city(lat=lon, lon=lat, params=params):
        raise ApiError(
            ErrorCode.COORDINATES_SWAPPED,
            f"lat={lat} and lon={lon} are inside city_bounds only when swapped",
        )
    raise ApiError(
        ErrorCode.OUTSIDE_CITY,
        f"lat={lat}, lon={lon} is outside city_bounds "
        f"(lat {params.min_lat} to {params.max_lat}, lon {params.min_lon} to {params.max_lon})",
    )
