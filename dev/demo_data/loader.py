from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.db import transaction

from demo_data.city import create_atms, get_or_create_bank
from demo_data.history import create_history
from demo_data.logins import OPERATOR_BANK_NAME, create_logins
from demo_data.review_queues import create_moderation_queue, create_suggestions
from laafi.atms.services import increment_list_revision


@transaction.atomic
def load_demo_data(*, logins_only: bool = False) -> None:
    """Fill an empty database. Times are relative to now; everything else is deterministic."""
    if settings.SETTINGS_MODULE == "config.settings.production":
        raise ImproperlyConfigured("Demo data cannot be loaded with config.settings.production")
    now = increment_list_revision()
    admin, operator = create_logins(operator_bank=get_or_create_bank(OPERATOR_BANK_NAME))
    if logins_only:
        return
    atms = create_atms(now=now)
    create_history(atms=atms, admin=admin, operator=operator, now=now)
    create_moderation_queue()
    create_suggestions(now=now)
