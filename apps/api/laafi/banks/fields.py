from rest_framework import serializers

from laafi.banks.models import Bank


def create_bank_id_field(*, is_optional: bool = False) -> serializers.PrimaryKeyRelatedField[Bank]:
    """Return a `bank_id` input field, whose validated value is the Bank under the key `bank`."""
    return serializers.PrimaryKeyRelatedField(
        source="bank",
        queryset=Bank.objects.all(),
        pk_field=serializers.UUIDField(),
        required=not is_optional,
        allow_null=is_optional,
    )
