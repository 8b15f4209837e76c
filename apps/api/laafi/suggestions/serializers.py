from rest_framework import serializers

from laafi.banks.fields import create_bank_id_field
from laafi.banks.serializers import BankSerializer
from laafi.registry.serializers import LocationSerializer
from laafi.suggestions.models import Suggestion


class SuggestionInputSerializer(LocationSerializer):
    bank_id = create_bank_id_field(is_optional=True)


class SuggestionSerializer(serializers.ModelSerializer[Suggestion]):
    bank = BankSerializer(allow_null=True)

    class Meta:
        model = Suggestion
        fields = ["id", "lat", "lon", "bank", "note", "created_at"]
        read_only_fields = fields


class SuggestionQueueSerializer(serializers.Serializer[object]):
    pending_count = serializers.IntegerField()
    suggestions = SuggestionSerializer(many=True)
