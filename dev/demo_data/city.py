import json
from datetime import datetime, timedelta
from itertools import cycle

from laafi.atms.models import Atm
from laafi.banks.models import Bank
from laafi.imports.known_banks import KNOWN_BANKS
from laafi.imports.views import BUNDLED_FILE_PATH

SHORT_NAME_BY_BANK_NAME = {bank.name: bank.short_name for bank in KNOWN_BANKS}
SAMPLE_NOTES = [
    "À gauche de l’entrée de l’agence",
    None,
    "Dans le sas, ouvert 24 h/24",
    None,
    "Entrée nord, face au parking",
    "Au bord du goudron, sous l’auvent",
]


def get_or_create_bank(name: str) -> Bank:
    bank, _ = Bank.objects.get_or_create(name=name, short_name=SHORT_NAME_BY_BANK_NAME[name])
    return bank


def create_atms(*, now: datetime) -> list[Atm]:
    """Create an ATM at each bundled position whose bank is known."""
    features = json.loads(BUNDLED_FILE_PATH.read_bytes())["features"]
    features_with_bank = [feature for feature in features if feature["properties"]["operator"]]
    return Atm.objects.bulk_create(
        Atm(
            name=feature["properties"]["name"],
            bank=get_or_create_bank(feature["properties"]["operator"]),
            lon=feature["geometry"]["coordinates"][0],
            lat=feature["geometry"]["coordinates"][1],
            note=note,
            created_at=now - timedelta(days=60),
        )
        for feature, note in zip(features_with_bank, cycle(SAMPLE_NOTES))
    )
