import uuid

import factory

from laafi.moderation.models import Flag
from laafi.reports.tests.factories import ReportFactory


class CommentFactory(ReportFactory):
    comment = "Écran noir"


class FlagFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Flag

    report = factory.SubFactory(CommentFactory)
    device_id = factory.LazyFunction(uuid.uuid4)
