from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError as DjangoValidationError
from rest_framework import serializers
from rest_framework.authtoken.models import Token
from rest_framework.fields import get_error_detail

from laafi.accounts.models import STAFF_ROLES, Language, User
from laafi.banks.fields import create_bank_id_field
from laafi.banks.serializers import BankSerializer

MAX_EMAIL_LENGTH = 254


class PasswordField(serializers.CharField):
    def __init__(self, *, required: bool = True) -> None:
        super().__init__(required=required, trim_whitespace=False, write_only=True)


def check_password_strength(*, password: str, user: User, field_name: str) -> None:
    """Report the code of each failed password validator under `field_name`."""
    try:
        validate_password(password, user)
    except DjangoValidationError as error:
        raise serializers.ValidationError({field_name: get_error_detail(error)}) from error


class LoginSerializer(serializers.Serializer[object]):
    email = serializers.CharField(max_length=MAX_EMAIL_LENGTH)
    password = PasswordField()


class SessionSerializer(serializers.Serializer[Token]):
    token = serializers.CharField(source="key")
    email = serializers.CharField(source="user.email")
    role = serializers.ChoiceField(STAFF_ROLES, source="user.profile.role")
    bank_id = serializers.UUIDField(source="user.profile.bank_id", allow_null=True)


class AccountSerializer(serializers.Serializer[User]):
    email = serializers.CharField(read_only=True)
    role = serializers.ChoiceField(STAFF_ROLES, source="profile.role", read_only=True)
    bank_id = serializers.UUIDField(source="profile.bank_id", allow_null=True, read_only=True)
    bank_name = serializers.CharField(source="profile.bank.name", allow_null=True, read_only=True)
    language = serializers.ChoiceField(Language.choices)
    outage_alerts_enabled = serializers.BooleanField()


class PasswordChangeSerializer(serializers.Serializer[object]):
    current_password = PasswordField()
    new_password = PasswordField()

    def validate_current_password(self, password: str) -> str:
        if not self.context["user"].check_password(password):
            raise serializers.ValidationError("Does not match the account.", "password_incorrect")
        return password

    def validate(self, attrs: dict[str, str]) -> dict[str, str]:
        check_password_strength(
            password=attrs["new_password"], user=self.context["user"], field_name="new_password"
        )
        return attrs


class PasswordResetSerializer(serializers.Serializer[object]):
    email = serializers.EmailField(max_length=MAX_EMAIL_LENGTH)


class OperatorAccountSerializer(serializers.Serializer[object]):
    id = serializers.UUIDField()
    email = serializers.CharField()
    bank = BankSerializer(source="profile.bank")
    active = serializers.BooleanField(source="is_active")
    invitation_pending = serializers.BooleanField()
    last_login = serializers.DateTimeField(allow_null=True)


class OperatorCreationSerializer(serializers.Serializer[object]):
    email = serializers.EmailField(max_length=MAX_EMAIL_LENGTH)
    bank_id = create_bank_id_field()
    language = serializers.ChoiceField(Language.choices, default=Language.FRENCH)
    password = PasswordField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "password" in attrs:
            check_password_strength(
                password=attrs["password"], user=User(email=attrs["email"]), field_name="password"
            )
        return attrs


class OperatorUpdateSerializer(serializers.Serializer[object]):
    bank_id = create_bank_id_field()
    active = serializers.BooleanField()
