import factory

from laafi.accounts.models import Profile, Role, User
from laafi.banks.tests.factories import BankFactory

PASSWORD = "correct-horse-battery"


class AdminFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"staff{index}@example.org")
    password = factory.django.Password(PASSWORD)
    role = Role.ADMIN
    bank = None

    @classmethod
    def _create(cls, model_class, *, role, bank, **fields):
        user = model_class.objects.create(**fields)
        Profile.objects.create(account=user, role=role, bank=bank)
        return user


class OperatorFactory(AdminFactory):
    role = Role.OPERATOR
    bank = factory.SubFactory(BankFactory)


class DeviceProfileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Profile
