"""Parses WGS 84 coordinates as people and spreadsheets write them."""

import re

from laafi.imports.candidates import ParsedPosition, PositionError

# Bounds the backtracking of the patterns below.
MAX_TEXT_LENGTH = 100
ASCII_SYMBOLS = str.maketrans("−–—‑’′″”º", "----''\"\"°")

NUMBER = r"\d+(?:[.,]\d+)?"
SIGNED_DEGREES = re.compile(rf"'?([+-]?{NUMBER}(?:E[+-]?\d+)?)°?")
HEMISPHERE_DEGREES = re.compile(
    rf"""({NUMBER})(?:°(?:([0-5]?\d(?:\.\d+)?)'(?:([0-5]?\d(?:\.\d+)?)(?:"|''))?)?)?([NSEWO])"""
)
WKT_POINT = re.compile(r"(?:SRID=4326;)?POINT ?Z? ?\( ?(?P<lon>\S+) (?P<lat>\S+?)(?: \S+?)? ?\)")
# Both members need decimals or a hemisphere, so that "12,36" is not read as a pair.
PAIR_MEMBER = r"""(?:[+-]?\d+[.,]\d+°?|\d[\d.,°'" ]*[NSEWO])"""
PAIR = re.compile(rf"[(\[]?(?P<lat>{PAIR_MEMBER})[ ,;/]+(?P<lon>{PAIR_MEMBER})[)\]]?")

LATITUDE_SIGNS = {"N": 1, "S": -1}
# "O" is French for west.
LONGITUDE_SIGNS = {"E": 1, "W": -1, "O": -1}


def parse_coordinates(*, lat_text: str, lon_text: str) -> ParsedPosition:
    if not lat_text and not lon_text:
        return ParsedPosition(error=PositionError.MISSING_POSITION)
    lat = _parse_degrees(lat_text, signs=LATITUDE_SIGNS, limit=90)
    lon = _parse_degrees(lon_text, signs=LONGITUDE_SIGNS, limit=180)
    error = None
    if lat is None:
        error = PositionError.INVALID_LATITUDE if lat_text else PositionError.MISSING_LATITUDE
    elif lon is None:
        error = PositionError.INVALID_LONGITUDE if lon_text else PositionError.MISSING_LONGITUDE
    return ParsedPosition(lat, lon, error)


def parse_position(text: str) -> ParsedPosition:
    """Parse "12.36, -1.55" (latitude first) or "POINT (-1.55 12.36)" (longitude first)."""
    if not text:
        return ParsedPosition(error=PositionError.MISSING_POSITION)
    normalized = _normalize_symbols(text)
    match = WKT_POINT.fullmatch(normalized) or PAIR.fullmatch(normalized)
    if not match:
        return ParsedPosition(error=PositionError.INVALID_POSITION)
    return parse_coordinates(lat_text=match["lat"], lon_text=match["lon"])


def _normalize_symbols(text: str) -> str:
    return text.translate(ASCII_SYMBOLS).upper() if len(text) <= MAX_TEXT_LENGTH else ""


def _parse_degrees(text: str, *, signs: dict[str, int], limit: int) -> float | None:
    # A space between two digits is kept, and fails the match.
    normalized = re.sub(r"(?<!\d) | (?!\d)", "", _normalize_symbols(text)).replace(",", ".")
    if match := SIGNED_DEGREES.fullmatch(normalized):
        value = float(match[1])
    elif (match := HEMISPHERE_DEGREES.fullmatch(normalized)) and match[4] in signs:
        degrees, minutes, seconds = (float(part or 0) for part in match.group(1, 2, 3))
        value = signs[match[4]] * (degrees + minutes / 60 + seconds / 3600)
    else:
        return None
    return value if abs(value) <= limit else None
