import json

import pytest

from laafi.imports.readers.files import parse_file
from laafi.imports.tests.sample_files import (
    POINT,
    create_feature,
    encode_geojson,
    get_refusal,
    parse_candidate,
)

RING = [[-1.56, 12.35], [-1.54, 12.35], [-1.54, 12.37], [-1.56, 12.37], [-1.56, 12.35]]


def parse_feature(properties=None, geometry=POINT):
    return parse_candidate(encode_geojson(create_feature(properties, geometry)))


@pytest.mark.parametrize(
    "geometry",
    [
        {"type": "Point", "coordinates": [-1.55, 12.36, 300]},
        {"type": "Polygon", "coordinates": [RING]},
        {"type": "MultiPolygon", "coordinates": [[RING]]},
        {"type": "GeometryCollection", "geometries": [POINT]},
    ],
)
def test_geometry_gives_a_point(geometry):
    candidate = parse_feature(geometry=geometry)

    assert (candidate.lat, candidate.lon) == pytest.approx((12.36, -1.55))


@pytest.mark.parametrize(
    ("geometry", "expected_error"),
    [
        (None, "missing_position"),
        ({}, "invalid_position"),
        ({"type": "Point", "coordinates": []}, "invalid_position"),
        ({"type": "Point", "coordinates": [None, None]}, "invalid_position"),
        ({"type": "Point", "coordinates": [float("nan"), 12.36]}, "invalid_longitude"),
        ({"type": "Polygon", "coordinates": [RING[:2]]}, "invalid_position"),
        ({"type": "Point", "coordinates": [657650, 1366790]}, "invalid_latitude"),
    ],
)
def test_unusable_geometry_is_marked(geometry, expected_error):
    assert parse_feature(geometry=geometry).position_error == expected_error


@pytest.mark.parametrize(
    ("properties", "expected_name"),
    [
        (None, "GAB"),
        ({"name": None, "operator": "UBA"}, "GAB UBA"),
        ({"brand": "UBA", "addr:street": "Avenue Yennenga"}, "UBA Avenue Yennenga"),
        ({"addr:suburb": "Pissy"}, "GAB Pissy"),
        ({"name": " UBA\u0000\nPissy\ud800"}, "UBA Pissy"),
    ],
)
def test_every_feature_gets_a_name(properties, expected_name):
    assert parse_feature(properties).name == expected_name


@pytest.mark.parametrize(
    ("properties", "expected_operator"),
    [
        ({"operator": "UBA", "brand": "Visa"}, "UBA"),
        ({"operator": None, "brand": "UBA"}, "UBA"),
        ({"amenity": "bank", "name": "Agence BICIAB Pissy"}, "Vista Bank"),
        ({"amenity": "atm", "name": "Station Pissy"}, None),
    ],
)
def test_bank_comes_from_operator_then_brand_then_name(properties, expected_operator):
    assert parse_feature(properties).operator == expected_operator


@pytest.mark.parametrize(
    ("properties", "expected"),
    [
        ({"amenity": "atm"}, False),
        ({"amenity": "bank", "atm": "yes"}, False),
        ({"amenity": "bank"}, True),
    ],
)
def test_bank_without_a_confirmed_atm_is_a_branch(properties, expected):
    assert parse_feature(properties).is_branch is expected


@pytest.mark.parametrize(
    "properties", [{"amenity": "post_office"}, {"amenity": "bank", "atm": "no"}]
)
def test_feature_without_an_atm_is_skipped_and_counted(properties):
    parsed_file = parse_file(encode_geojson(create_feature(properties), create_feature()))

    assert (len(parsed_file.candidates), parsed_file.skipped_row_count) == (1, 1)


def test_single_feature_is_accepted():
    assert parse_candidate(json.dumps(create_feature()).encode()).lat == 12.36


@pytest.mark.parametrize(
    "content",
    [b'{"features": [', b'{"elements": []}', b'[{"lat": 12}]', b'{"features":' * 50_000],
    ids=["truncated", "overpass json", "array", "deeply nested"],
)
def test_json_that_is_not_geojson_is_refused(content):
    assert get_refusal(content)["code"] == "unreadable_file"
