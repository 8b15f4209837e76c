from rest_framework import serializers


class OverviewSerializer(serializers.Serializer[object]):
    atm_count = serializers.IntegerField(help_text="Active ATMs.")
    bank_count = serializers.IntegerField()
    operator_count = serializers.IntegerField(help_text="Active operators.")
    pending_comment_count = serializers.IntegerField()
    pending_suggestion_count = serializers.IntegerField()
