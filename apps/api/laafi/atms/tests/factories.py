import factory
from django.db import transaction

from laafi.atms.models import Atm
from laafi.atms.services import increment_list_revision
from laafi.banks.tests.factories import BankFactory


class ListChangingFactory(factory.django.DjangoModelFactory):
    """Invalidates the cached list, as the services that write these models do."""

    @classmethod
    def _create(cls, model_class, *args, **kwargs):
        with transaction.atomic():
            increment_list_revision()
            return super()._create(model_class, *args, **kwargs)


class AtmFactory(ListChangingFactory):
    class Meta:
        model = Atm

    name = factory.Sequence(lambda index: f"ATM {index}")
    bank = factory.SubFactory(BankFactory)
    lat = 12.3682
    lon = -1.5271
