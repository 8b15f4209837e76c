import pytest
from django.db import IntegrityError

from laafi.banks.tests.factories import BankFactory


def test_bank_name_is_unique_regardless_of_case(db):
    BankFactory(name="Ecobank")

    with pytest.raises(IntegrityError):
        BankFactory(name="ECOBANK")
