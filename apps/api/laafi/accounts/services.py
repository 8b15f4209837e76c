from django.contrib.auth import authenticate
from django.db import IntegrityError, transaction
from django.utils import timezone
from kombu.exceptions import OperationalError as BrokerError
from rest_framework.authtoken.models import Token

from laafi.accounts.authentication import issue_token, revoke_token
from laafi.accounts.models import Language, Role, User
from laafi.accounts.tasks import send_password_link
from laafi.banks.models import Bank
from laafi.core.errors import ApiError, ErrorCode


@transaction.atomic
def sign_in(*, email: str, password: str) -> Token:
    user = authenticate(username=email, password=password)
    if user is None or not _record_login(user):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email and password match no active account")
    return issue_token(user=user)


def _record_login(user: User) -> bool:
    """Lock the account. Return False if its password or is_active changed during the hashing."""
    unchanged = User.objects.filter(id=user.id, password=user.password, is_active=True)
    # last_login is part of a password link's signature, so signing in invalidates unused links.
    return unchanged.update(last_login=timezone.now()) == 1


def update_preferences(*, user: User, preferences: dict[str, object]) -> None:
    # Saving the whole row could undo a concurrent deactivation or password change.
    User.objects.filter(id=user.id).update(**preferences)
    user.refresh_from_db()


@transaction.atomic
def change_password(*, user: User, password: str) -> None:
    user.set_password(password)
    user.save(update_fields=["password"])
    revoke_token(user=user)


def enqueue_password_link(*, email: str) -> None:
    """The task looks `email` up, so neither the result nor the duration reveals an account."""
    try:
        send_password_link.delay(email)
    except BrokerError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The mail queue is unavailable") from error


def create_operator(
    *, email: str, bank: Bank, language: Language, password: str | None = None
) -> User:
    """Create an operator. Without `password`, mail an invitation."""
    try:
        operator = User.objects.create_user(
            email=email, password=password, role=Role.OPERATOR, bank=bank, language=language
        )
    except IntegrityError as error:
        raise ApiError(
            ErrorCode.VALIDATION_ERROR,
            f"email={email} already has an account",
            field_errors={"email": ["unique"]},
        ) from error
    if password is None:
        # The worker must see the committed row, so a rollback cannot cover a failed enqueue.
        try:
            invite_operator(operator=operator)
        except ApiError:
            operator.delete()
            raise
    return operator


def invite_operator(*, operator: User) -> None:
    if not (operator.is_active and operator.invitation_pending):
        raise ApiError(
            ErrorCode.CONFLICT, f"Operator id={operator.id} is inactive or already has a password"
        )
    enqueue_password_link(email=operator.email)


@transaction.atomic
def update_operator(
    *, operator: User, bank: Bank | None = None, active: bool | None = None
) -> None:
    if bank is not None:
        operator.profile.bank = bank
        operator.profile.save(update_fields=["bank"])
    if active is not None:
        operator.is_active = active
        operator.save(update_fields=["is_active"])
    if not operator.is_active:
        revoke_token(user=operator)
