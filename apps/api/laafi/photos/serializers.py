from rest_framework import serializers


class PhotoSerializer(serializers.Serializer[object]):
    photo_url = serializers.CharField(help_text="Path relative to the API.")
