from rest_framework import serializers

from laafi.banks.models import Bank
from laafi.banks.serializers import BankSerializer
from laafi.registry.serializers import LocationSerializer
from laafi.suggestions.models import Suggestion


class SuggestionInputSerializer(LocationSerializer):
    bank_id = serializers.PrimaryKeyRelatedField(
        source="bank",
        queryset=Bank.objects.all(),
        pk_field=serializers.UUIDField(),
        required=False,
        allow_null=True,
    )


class SuggestionSerializer(serializers.ModelSerializer[Suggestion]):
    bank = BankSerializer(allow_null=True)

    class Meta:
        model = Suggestion
        fields = ["id", "lat", "lon", "bank", "note", "created_at"]
        read_only_fields = fields


class SuggestionQueueSerializer(serializers.Serializer[object]):
    pending_count = serializers.IntegerField()
    suggestions = SuggestionSerializer(many=True)
