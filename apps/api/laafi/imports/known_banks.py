"""Banks present in Ouagadougou in 2024. The list is not the regulator's."""

from dataclasses import dataclass


@dataclass(frozen=True)
class KnownBank:
    name: str
    short_name: str
    # Former names and other spellings that import files use.
    aliases: tuple[str, ...] = ()


KNOWN_BANKS = (
    KnownBank("BADF", "BADF", ("Banque Agricole du Faso",)),
    KnownBank("Bank of Africa", "BOA"),
    KnownBank("Banque Atlantique", "BA"),
    KnownBank("Banque Postale", "BPBF"),
    KnownBank("BCB", "BCB", ("Banque Commerciale du Burkina",)),
    KnownBank("BDU-BF", "BDU", ("Banque de l’Union",)),
    KnownBank("BSIC", "BSIC"),
    KnownBank("CBAO", "CBAO"),
    KnownBank("Coris Bank", "CBI", ("Coris", "Corisbank", "Coris Bank International")),
    KnownBank("Ecobank", "ECO"),
    KnownBank("IB Bank", "IB", ("Banque de l’Habitat", "International Business Bank")),
    KnownBank("Orabank", "ORA"),
    KnownBank("Société Générale", "SG", ("SGBF", "SGBB")),
    KnownBank("UBA", "UBA", ("United Bank for Africa", "BIB")),
    KnownBank("Vista Bank", "VISTA", ("Vistabank", "BICIAB", "BICIA-B")),
    KnownBank("Wendkuni Bank", "WBI", ("Wendkuni", "Wendkuni Bank International")),
)
