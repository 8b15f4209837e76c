import pytest
from hypothesis import given, strategies

from laafi.registry.short_names import derive_short_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Bank of Africa", "BOA"),
        ("BANK OF AFRICA", "BOA"),
        ("Banque Commerciale du Burkina", "BCB"),
        ("Banque de l’Habitat", "BH"),
        ("United Bank for Africa", "UBA"),
        ("Société Générale", "SG"),
        ("Écobank", "ECO"),
        ("ORABANK", "ORA"),
        ("CBAO", "CBAO"),
        ("BDU-BF", "BDU"),
        ("IB Bank", "IB"),
    ],
)
def test_derives_the_short_name(name, expected):
    assert derive_short_name(name) == expected


@given(strategies.text(min_size=1, max_size=80))
def test_short_name_has_one_to_five_characters(name):
    assert 1 <= len(derive_short_name(name)) <= 5
