from laafi.accounts.models import Role, User
from laafi.banks.models import Bank

ADMIN_EMAIL = "admin@example.org"
OPERATOR_EMAIL = "operator@example.org"
OPERATOR_BANK_NAME = "Ecobank"
PASSWORD = "laafi-demo-2027"


def create_logins(*, operator_bank: Bank) -> tuple[User, User]:
    admin = User.objects.create_user(email=ADMIN_EMAIL, password=PASSWORD, role=Role.ADMIN)
    operator = User.objects.create_user(
        email=OPERATOR_EMAIL, password=PASSWORD, role=Role.OPERATOR, bank=operator_bank
    )
    return admin, operator


def describe_logins() -> str:
    return (
        f"Test logins: {ADMIN_EMAIL} and {OPERATOR_EMAIL} ({OPERATOR_BANK_NAME}), "
        f"password {PASSWORD}"
    )
