import json
from collections.abc import Iterator

from shapely.errors import ShapelyError
from shapely.geometry import Point, shape

from laafi.core.errors import ApiError, ErrorCode
from laafi.imports.candidates import ParsedPosition, PositionError
from laafi.imports.readers.coordinates import parse_coordinates
from laafi.imports.readers.fields import FIELD_BY_KEY, normalize_header
from laafi.imports.readers.records import Record, clean_value

# shapely.geometry.shape does not validate its argument.
GEOMETRY_ERRORS = (
    *(ShapelyError, ArithmeticError, AttributeError),
    *(LookupError, RecursionError, TypeError, ValueError),
)


def read_geojson(text: str) -> Iterator[Record]:
    for number, feature in enumerate(_parse_features(text), start=1):
        members = feature if isinstance(feature, dict) else {}
        values = _read_properties(members.get("properties"))
        yield Record(number, values, _read_geometry(members.get("geometry")))


def _parse_features(text: str) -> list[object]:
    try:
        document = json.loads(text)
    except (ValueError, RecursionError) as error:
        raise ApiError(ErrorCode.UNREADABLE_FILE, f"file is not valid JSON: {error}") from None
    match document:
        case {"features": list(features)}:
            return features
        case {"type": "Feature"}:
            return [document]
    raise ApiError(ErrorCode.UNREADABLE_FILE, "file is not a GeoJSON FeatureCollection or Feature")


def _read_properties(properties: object) -> dict[str, str]:
    if not isinstance(properties, dict):
        return {}
    return {
        key: clean_value(str(value))
        for name, value in properties.items()
        if isinstance(value, str | int | float) and (key := normalize_header(name)) in FIELD_BY_KEY
    }


def _read_geometry(geometry: object) -> ParsedPosition:
    if not isinstance(geometry, dict):
        return ParsedPosition(error=PositionError.MISSING_POSITION)
    try:
        parsed = shape(geometry)
        # Unlike the centroid, the representative point is inside a concave building.
        point = parsed if isinstance(parsed, Point) else parsed.representative_point()
        return parse_coordinates(lat_text=str(point.y), lon_text=str(point.x))
    except GEOMETRY_ERRORS:
        return ParsedPosition(error=PositionError.INVALID_POSITION)
