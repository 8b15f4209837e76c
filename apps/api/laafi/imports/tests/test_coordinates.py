import pytest

from laafi.imports.readers.coordinates import parse_coordinates, parse_position


@pytest.mark.parametrize(
    "text",
    ["-1.55", "-1,55", "−1,55", "- 1.55°", "'-1.55", "-1.55E+00", "1.55 W", "1,55° O", "1°33′00″W"],
)
def test_longitude_notations_give_the_same_value(text):
    assert parse_coordinates(lat_text="12.36", lon_text=text) == (12.36, -1.55, None)


@pytest.mark.parametrize(
    "text", ["nan", "inf", "1e999", "91", "12.36 E", "1 2", "12.3.6", "12°75'N"]
)
def test_invalid_latitude_is_marked(text):
    assert parse_coordinates(lat_text=text, lon_text="-1.55") == (None, -1.55, "invalid_latitude")


@pytest.mark.parametrize(
    ("lat_text", "lon_text", "expected_error"),
    [
        ("", "", "missing_position"),
        ("", "-1.55", "missing_latitude"),
        ("12.36", "", "missing_longitude"),
        ("12.36", "ouest", "invalid_longitude"),
    ],
)
def test_error_names_the_coordinate(lat_text, lon_text, expected_error):
    assert parse_coordinates(lat_text=lat_text, lon_text=lon_text).error == expected_error


@pytest.mark.parametrize(
    "text",
    [
        "12.36, -1.55",
        "(12.36,-1.55)",
        "12,36 -1,55",
        "12,36;-1,55",
        "12,36, -1,55",
        "12°21'36\"N 1°33'00\"W",
        "POINT (-1.55 12.36)",
        "Point( -1.55 12.36 )",
        "SRID=4326;POINT Z (-1.55 12.36 300)",
    ],
)
def test_position_notations_give_the_same_position(text):
    assert parse_position(text) == pytest.approx((12.36, -1.55, None))


@pytest.mark.parametrize("text", ["12,36", "Gounghin", "POINT EMPTY", "12.36, -1.55, 3.5"])
def test_invalid_position_is_marked(text):
    assert parse_position(text).error == "invalid_position"
