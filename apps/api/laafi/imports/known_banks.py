"""Banks present in Ouagadougou in 2024. The list is not the regulator's."""

from dataclasses import dataclass


@dataclass(frozen=True)
class KnownBank:
    name: str
    short_name: str
    # Former names and other spellings that import files use.
    aliases: tuple[str, ...] = ()


KNOWN_BANKS = (
    KnownBank("BADF", "BADF"),
    KnownBank("Bank of Africa", "BOA"),
    KnownBank("Banque Atlantique", "BA"),
    KnownBank("Banque Postale", "BPBF"),
    KnownBank("BCB", "BCB", ("Banque Commerciale du Burkina",)),
    KnownBank("BDU-BF", "BDU"),
    KnownBank("BSIC", "BSIC"),
    KnownBank("CBAO", "CBAO"),
    KnownBank("Coris Bank", "CBI", ("Coris", "Coris Bank International")),
    KnownBank("Ecobank", "ECO"),
    KnownBank("IB Bank", "IB", ("Banque de l’Habitat",)),
    KnownBank("Orabank", "ORA"),
    KnownBank("Société Générale", "SG", ("SGBF", "SGBB")),
    KnownBank("UBA", "UBA", ("United Bank for Africa", "BIB")),
    KnownBank("Vista Bank", "VISTA", ("BICIAB", "BICIA-B")),
    KnownBank("Wendkuni Bank", "WBI", ("Wendkuni", "Wendkuni Bank International")),
)
