from rest_framework import serializers

from laafi.atms.models import MAX_ATM_NAME_LENGTH, MAX_NOTE_LENGTH
from laafi.banks.fields import create_bank_id_field
from laafi.banks.models import MAX_BANK_NAME_LENGTH, MAX_SHORT_NAME_LENGTH, Bank
from laafi.banks.serializers import BankSerializer
from laafi.core.fields import FiniteFloatField, OptionalTextField


class BankInputSerializer(serializers.Serializer[Bank]):
    name = serializers.CharField(max_length=MAX_BANK_NAME_LENGTH)
    short_name = OptionalTextField(max_length=MAX_SHORT_NAME_LENGTH)


class AdminBankSerializer(BankSerializer):
    atm_count = serializers.IntegerField(help_text="Active ATMs.")

    class Meta(BankSerializer.Meta):
        fields = [*BankSerializer.Meta.fields, "atm_count"]


class LocationSerializer(serializers.Serializer[object]):
    lat = FiniteFloatField(min_value=-90, max_value=90)
    lon = FiniteFloatField(min_value=-180, max_value=180)
    note = OptionalTextField(max_length=MAX_NOTE_LENGTH)


class AtmInputSerializer(LocationSerializer):
    name = serializers.CharField(max_length=MAX_ATM_NAME_LENGTH)
    bank_id = create_bank_id_field()


class AtmUpdateSerializer(AtmInputSerializer):
    active = serializers.BooleanField()


class AdminAtmSerializer(serializers.Serializer[object]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    bank_id = serializers.UUIDField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    note = serializers.CharField(allow_null=True)
    active = serializers.BooleanField()
    photo_url = serializers.CharField(allow_null=True)
