import pytest

from laafi.imports.readers.files import parse_file
from laafi.imports.tests.sample_files import (
    HEADER,
    ROWS,
    format_csv,
    get_refusal,
    parse_candidate,
    parse_rows,
)

TABLE = [HEADER, *ROWS]
CLEAN_TEXT = format_csv(TABLE)
EQUIVALENT_TEXTS = {
    "commas": format_csv(TABLE, ","),
    "tabs": format_csv(TABLE, "\t"),
    "pipes": format_csv(TABLE, "|"),
    "crlf": format_csv(TABLE, newline="\r\n"),
    "cr": format_csv(TABLE, newline="\r"),
    "decimal commas": CLEAN_TEXT.replace(".", ","),
    "padded cells": format_csv(TABLE, " ; "),
    "trailing delimiters": format_csv(TABLE, newline=";;\n"),
    "upper-case header": format_csv([[label.upper() for label in HEADER], *ROWS]),
    "english header": format_csv([["name", "operator", "@lat", "lng"], *ROWS]),
    "long header": format_csv([["Nom du GAB", "Nom de la banque", "Lat. (°)", "Long."], *ROWS]),
    "reversed columns": format_csv([row[::-1] for row in TABLE]),
    "title": f"Liste des GAB, Ouagadougou, 2027\n\n{CLEAN_TEXT}",
    "excel separator line": f"sep=;\n{CLEAN_TEXT}",
    "empty rows": format_csv(TABLE, newline="\n\n;;;\n"),
    "repeated header": format_csv([HEADER, ROWS[0], HEADER, ROWS[1]]),
    "plural header": format_csv([["Noms", "Banques", "Latitudes", "Longitudes"], *ROWS]),
    "header with units": format_csv(
        [["Nom du DAB", "Institution", "Lat (WGS 84)", "Long (degrés décimaux)"], *ROWS]
    ),
    "gis header": format_csv([["Site name", "Bank", "Coord. Y", "Coord. X"], *ROWS]),
    "two-row header": format_csv(
        [["Nom", "Banque", "Coordonnées GPS", ""], ["", "", "Latitude", "Longitude"], *ROWS]
    ),
    "two-row header under an unknown label": format_csv(
        [["Nom", "Banque", "Situation", ""], ["", "", "Y", "X"], *ROWS]
    ),
    "second table in another order": format_csv([HEADER, ROWS[0], [], HEADER[::-1], ROWS[1][::-1]]),
    "second table with more columns": format_csv([HEADER, ROWS[0], [*HEADER, "Repère"], ROWS[1]]),
}


@pytest.mark.parametrize("variant", EQUIVALENT_TEXTS)
def test_variant_gives_the_rows_of_the_clean_file(variant):
    assert parse_rows(EQUIVALENT_TEXTS[variant].encode()) == ROWS


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_encoding_keeps_accents(encoding):
    assert parse_rows(CLEAN_TEXT.encode(encoding)) == ROWS


@pytest.mark.parametrize(
    "text",
    [
        "Nom;Coordonnées GPS\nGounghin;12.36, -1.55",
        'name,position\nGounghin,"12.36, -1.55"',
        "Nom;Position\nGounghin, rue 9;12.36,-1.55",
        "Position\n12.36, -1.55",
        "name,WKT\nGounghin,POINT (-1.55 12.36)",
        "X,Y\n-1.55,12.36",
        "X,Y,lat,lon\n657650,1366790,12.36,-1.55",
        "Localisation;X;Y\nGounghin;-1.55;12.36",
    ],
)
def test_position_layouts_give_the_same_position(text):
    candidate = parse_candidate(text.encode())

    assert (candidate.lat, candidate.lon) == (12.36, -1.55)


def test_row_number_counts_the_title_and_empty_rows():
    content = format_csv([["Liste"], [], HEADER, [], ROWS[0]]).encode()

    assert parse_candidate(content).row_number == 5


def test_unquoted_decimal_commas_in_a_comma_separated_row_are_marked():
    candidate = parse_candidate(b"name,lat,lon\nGounghin,12,36,-1,55")

    assert (candidate.lat, candidate.position_error) == (None, "extra_cells")


def test_missing_coordinate_columns_are_named():
    refusal = get_refusal(b"Liste des GAB\nNom;Banque;Secteur\nGounghin;BOA;9")

    assert refusal["code"] == "missing_columns"
    assert refusal["expected_columns"] == ["Latitude", "Longitude"]
    assert refusal["found_columns"] == ["Nom", "Banque", "Secteur"]


def test_two_latitude_columns_are_named():
    refusal = get_refusal(b"Lat;Latitude;Longitude\n12.1;12.2;-1.5")

    assert (refusal["code"], refusal["found_columns"]) == ("ambiguous_columns", ["Lat", "Latitude"])


def test_unclosed_quote_is_refused_instead_of_merging_rows():
    content = CLEAN_TEXT.replace("Gounghin", '"Gounghin').encode()

    assert get_refusal(content)["code"] == "unreadable_file"


@pytest.mark.parametrize("label", ["Adresse", "Repère", "Landmark"])
def test_address_or_landmark_becomes_the_note(label):
    assert parse_candidate(f"{label};Lat;Lon\nRue 9.12;12.36;-1.55".encode()).note == "Rue 9.12"


def test_gab_column_can_hold_the_name():
    assert parse_candidate(b"GAB;Lat;Lon\nGounghin;12.36;-1.55").name == "Gounghin"


def test_type_column_distinguishes_branches_from_atms():
    content = b"Type;GAB;Lat;Lon\nAgence;;12;-1\nAgence;Oui;12;-1\nGAB;;12;-1"

    assert [row.is_branch for row in parse_file(content).candidates] == [True, False, False]


def test_bank_is_not_inferred_from_a_landmark_in_the_name():
    assert parse_candidate(b"Nom;Lat;Lon\nEcobank (en face);12.36;-1.55").operator is None


def test_long_name_ends_with_an_ellipsis():
    content = format_csv([HEADER, ["Gounghin " * 10, "BOA", 12.36, -1.55]]).encode()

    assert parse_candidate(content).name == "Gounghin " * 8 + "Gounghi…"
