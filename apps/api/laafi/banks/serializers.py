from rest_framework import serializers

from laafi.banks.models import Bank


class BankSerializer(serializers.ModelSerializer[Bank]):
    class Meta:
        model = Bank
        fields = ["id", "name", "short_name"]
