import uuid

import factory

from laafi.suggestions.models import Suggestion


class SuggestionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Suggestion

    lat = 12.3714
    lon = -1.5197
    device_user_id = factory.LazyFunction(uuid.uuid4)
