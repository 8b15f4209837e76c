from rest_framework import serializers

from laafi.core.errors import ErrorCode


class ErrorSerializer(serializers.Serializer[object]):
    code = serializers.ChoiceField(choices=ErrorCode.choices)
    detail = serializers.CharField()
    field_errors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()), required=False
    )
    remaining_seconds = serializers.IntegerField(required=False)
    atm_count = serializers.IntegerField(required=False)
    expected_columns = serializers.ListField(child=serializers.CharField(), required=False)
    found_columns = serializers.ListField(child=serializers.CharField(), required=False)


class HealthSerializer(serializers.Serializer[object]):
    status = serializers.CharField()
