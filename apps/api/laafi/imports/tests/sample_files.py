import json
from io import BytesIO

import pytest
from openpyxl import Workbook

from laafi.core.errors import ApiError
from laafi.imports.readers.files import parse_file

HEADER = ["Nom", "Banque", "Latitude", "Longitude"]
ROWS = [["Gounghin", "BOA", 12.36, -1.55], ["Patte d’Oie", "Société Générale", 12.33, -1.516]]
POINT = {"type": "Point", "coordinates": [-1.55, 12.36]}


def format_csv(rows, delimiter=";", newline="\n"):
    return "".join(delimiter.join(map(str, row)) + newline for row in rows)


def create_workbook(*sheets):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    return workbook


def encode_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def create_feature(properties=None, geometry=POINT):
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def encode_geojson(*features):
    return json.dumps({"type": "FeatureCollection", "features": features}).encode()


def create_grid_rows(row_count):
    """Return rows of one bank inside the city, about 110 m apart."""
    return [
        [f"GAB {index}", "BOA", 12.3 + index // 100 / 1000, -1.6 + index % 100 / 1000]
        for index in range(row_count)
    ]


def parse_rows(content):
    candidates = parse_file(content).candidates
    return [[row.name, row.operator, row.lat, row.lon] for row in candidates]


def parse_candidate(content):
    [candidate] = parse_file(content).candidates
    return candidate


def get_refusal(content):
    with pytest.raises(ApiError) as refusal:
        parse_file(content)
    return refusal.value.body
