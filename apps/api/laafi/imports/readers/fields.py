"""Maps column headers and GeoJSON property names to the fields of a candidate."""

from collections.abc import Mapping
from enum import StrEnum, auto
from functools import lru_cache

from laafi.core.text import normalize_words

MAX_HEADER_LENGTH = 60
IGNORED_WORDS = {
    *("d", "de", "des", "du", "en", "l", "la"),
    *("dd", "deg", "degres", "degrees", "decimal", "decimaux", "wgs", "84", "wgs84"),
}


class Field(StrEnum):
    NAME = auto()
    BANK = auto()
    NOTE = auto()
    LOCALITY = auto()
    AMENITY = auto()
    SITE_TYPE = auto()
    HAS_ATM = auto()
    LATITUDE = auto()
    LONGITUDE = auto()
    POSITION = auto()
    X = auto()
    Y = auto()


# Results of normalize_header, in order of precedence.
KEYS_BY_FIELD = {
    Field.NAME: (
        *("nom", "noms", "name", "nomgab", "nomdab", "nomgabdab", "nomdabgab", "atmname", "namefr"),
        *("libelle", "libellegab", "libelledab", "designation", "intitule"),
        *("distributeur", "nomdistributeur", "site", "sites", "nomsite", "sitename"),
        *("agence", "agences", "nomagence", "branch", "branchname", "lieu"),
    ),
    Field.BANK: (
        *("banque", "banques", "bank", "nombanque", "bankname", "operator", "operateur"),
        *("etablissement", "etablissementbancaire", "institution", "brand", "enseigne"),
    ),
    Field.NOTE: (
        *("repere", "reperes", "pointrepere", "landmark", "note", "emplacement"),
        *("adresse", "address", "address1", "addrfull"),
    ),
    Field.LOCALITY: ("quartier", "area", "addrsuburb", "addrstreet", "ville", "city", "addrcity"),
    Field.AMENITY: ("amenity",),
    Field.SITE_TYPE: ("type",),
    Field.HAS_ATM: ("atm", "gab", "dab"),
    Field.LATITUDE: (
        *("latitude", "latitudes", "lat"),
        *("latitudegps", "gpslatitude", "gpslat", "latitudey"),
    ),
    Field.LONGITUDE: (
        *("longitude", "longitudes", "lon", "long", "lng"),
        *("longitudegps", "gpslongitude", "gpslon", "longitudex"),
    ),
    Field.POSITION: (
        *("coordonnees", "coordonneesgps", "coordinates", "gpscoordinates", "coords", "gps"),
        *("latlon", "latlong", "latlng", "latitudelongitude", "wkt", "geometry", "geom"),
        *("positiongps", "position", "geolocalisation", "localisation", "location"),
    ),
    Field.X: ("x", "coordx", "coordonneex"),
    Field.Y: ("y", "coordy", "coordonneey"),
}
FIELD_BY_KEY = {key: field for field, keys in KEYS_BY_FIELD.items() for key in keys}


def normalize_header(header: str) -> str:
    """Return the key of `header`: " Nom de la BANQUE " gives "nombanque"."""
    return _join_header_words(header.strip()[:MAX_HEADER_LENGTH])


def get_value(values: Mapping[str, str], field: Field) -> str:
    """Return the first non-empty value among the keys of `field`, or an empty string."""
    return next((values[key] for key in KEYS_BY_FIELD[field] if values.get(key)), "")


# Every feature of a GeoJSON file repeats the same property names.
@lru_cache(maxsize=1024)
def _join_header_words(header: str) -> str:
    return "".join(word for word in normalize_words(header).split() if word not in IGNORED_WORDS)
