from django.db.models import Count, Q

from laafi.banks.models import Bank
from laafi.core.text import normalize_words


def list_banks_with_atm_count() -> list[Bank]:
    banks = Bank.objects.annotate(atm_count=Count("atms", filter=Q(atms__active=True)))
    return sorted(banks, key=lambda bank: normalize_words(bank.name))
