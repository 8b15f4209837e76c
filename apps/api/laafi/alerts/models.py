from django.db import models

from laafi.accounts.models import User


class AlertCursor(models.Model):
    """An operator's position in the status transitions. Later outages are still to be mailed."""

    operator = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    # Transitions are inserted under the list revision's lock, so their ids follow commit order.
    last_transition_id = models.BigIntegerField(default=0)
    last_attempt_at = models.DateTimeField(null=True)
