from datetime import datetime

from django.utils import timezone
from rest_framework import serializers

from laafi.core.fields import FiniteFloatField
from laafi.rules.models import MAX_COOLDOWN_MINUTES, MAX_HOURS, MAX_THRESHOLD, Params


class CityBoundsSerializer(serializers.Serializer[Params]):
    minLat = FiniteFloatField(source="min_lat", min_value=-90, max_value=90)
    minLon = FiniteFloatField(source="min_lon", min_value=-180, max_value=180)
    maxLat = FiniteFloatField(source="max_lat", min_value=-90, max_value=90)
    maxLon = FiniteFloatField(source="max_lon", min_value=-180, max_value=180)


class ParamsSerializer(serializers.Serializer[Params]):
    warn_threshold = serializers.IntegerField(min_value=1, max_value=MAX_THRESHOLD)
    fault_threshold = serializers.IntegerField(min_value=1, max_value=MAX_THRESHOLD)
    decay_hours = serializers.IntegerField(min_value=1, max_value=MAX_HOURS)
    expiry_hours = serializers.IntegerField(min_value=1, max_value=MAX_HOURS)
    cooldown_minutes = serializers.IntegerField(min_value=0, max_value=MAX_COOLDOWN_MINUTES)
    city_bounds = CityBoundsSerializer(source="*")
    updated_at = serializers.DateTimeField(read_only=True)
    server_time = serializers.SerializerMethodField()

    def get_server_time(self, params: Params) -> datetime:
        return timezone.now()
