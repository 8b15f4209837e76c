from rest_framework import serializers


class InterventionSerializer(serializers.Serializer[object]):
    atm_id = serializers.UUIDField()
