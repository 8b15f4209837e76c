from rest_framework import serializers

from laafi.banks.serializers import BankSerializer
from laafi.reports.models import FaultReason

AVAILABILITY_HELP = "Share of ATM-time outside ERROR, from 0 to 1. Null when there was no ATM."


class DayAvailabilitySerializer(serializers.Serializer[object]):
    date = serializers.DateField()
    availability = serializers.FloatField(allow_null=True, help_text=AVAILABILITY_HELP)


class ReasonTotalSerializer(serializers.Serializer[object]):
    reason = serializers.ChoiceField(choices=FaultReason.choices, allow_null=True)
    report_count = serializers.IntegerField()


class AtmOutageTotalSerializer(serializers.Serializer[object]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    bank_name = serializers.CharField()
    outage_count = serializers.IntegerField()
    outage_seconds = serializers.IntegerField()


class StatisticsSerializer(serializers.Serializer[object]):
    bank = BankSerializer(allow_null=True, help_text="Null for the whole city.")
    atm_count = serializers.IntegerField()
    availability = serializers.FloatField(allow_null=True, help_text=AVAILABILITY_HELP)
    days = DayAvailabilitySerializer(many=True)
    outage_count = serializers.IntegerField()
    median_servicing_seconds = serializers.IntegerField(allow_null=True)
    fault_reasons = ReasonTotalSerializer(many=True)
    worst_atms = AtmOutageTotalSerializer(many=True)
