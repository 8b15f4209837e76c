from laafi.core.models import SINGLETON_ID
from laafi.rules.models import Params


def get_params() -> Params:
    params, _ = Params.objects.get_or_create(id=SINGLETON_ID)
    return params
