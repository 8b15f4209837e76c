from django.db.models import QuerySet

from laafi.accounts.models import Role, User


def list_operators() -> QuerySet[User]:
    operators = User.objects.filter(profile__role=Role.OPERATOR)
    return operators.select_related("profile__bank").order_by("email")
