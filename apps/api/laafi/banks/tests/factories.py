import factory

from laafi.banks.models import Bank


class BankFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Bank

    name = factory.Sequence(lambda index: f"Bank {index}")
    short_name = factory.Sequence(lambda index: f"B{index % 1000}")
