from rest_framework import serializers

from laafi.banks.serializers import BankSerializer
from laafi.core.fields import OptionalTextField
from laafi.reports.models import MAX_COMMENT_LENGTH, FaultReason, Report
from laafi.rules.choices import AtmState, ReportKind


class StatusFieldsSerializer(serializers.Serializer[object]):
    state = serializers.ChoiceField(choices=AtmState.choices)
    score = serializers.IntegerField()
    last_report_at = serializers.DateTimeField(allow_null=True)
    last_report_kind = serializers.ChoiceField(choices=ReportKind.choices, allow_null=True)
    last_reset_at = serializers.DateTimeField(allow_null=True)


class AtmStatusEventSerializer(StatusFieldsSerializer):
    atm_id = serializers.UUIDField(source="id")
    computed_at = serializers.DateTimeField()


class AtmSerializer(StatusFieldsSerializer):
    id = serializers.UUIDField()
    bank_id = serializers.UUIDField()
    name = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    note = serializers.CharField(allow_null=True)


class AtmListSerializer(serializers.Serializer[object]):
    computed_at = serializers.DateTimeField()
    banks = BankSerializer(many=True)
    atms = AtmSerializer(many=True)


class CommentSerializer(serializers.Serializer[Report]):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(choices=ReportKind.choices)
    comment = serializers.CharField()
    fault_reason = serializers.ChoiceField(choices=FaultReason.choices, allow_null=True)
    created_at = serializers.DateTimeField()
    is_mine = serializers.SerializerMethodField()

    def get_is_mine(self, report: Report) -> bool:
        viewer_device_id = self.context["viewer_device_id"]
        return viewer_device_id is not None and report.device_user_id == viewer_device_id


class FaultReasonCountSerializer(serializers.Serializer[object]):
    reason = serializers.ChoiceField(choices=FaultReason.choices)
    count = serializers.IntegerField(source="report_count")
    last_reported_at = serializers.DateTimeField()


class TimelineEntrySerializer(serializers.Serializer[object]):
    state = serializers.ChoiceField(choices=AtmState.choices)
    started_at = serializers.DateTimeField()


class AtmDetailSerializer(AtmSerializer):
    computed_at = serializers.DateTimeField()
    photo_url = serializers.CharField(allow_null=True, help_text="Path relative to the API.")
    comments = CommentSerializer(many=True)
    fault_reasons = FaultReasonCountSerializer(many=True)
    timeline = TimelineEntrySerializer(many=True)


class ReportSerializer(serializers.Serializer[object]):
    atm_id = serializers.UUIDField()
    kind = serializers.ChoiceField(choices=ReportKind.choices)
    comment = OptionalTextField(max_length=MAX_COMMENT_LENGTH)
    fault_reason = serializers.ChoiceField(
        choices=FaultReason.choices, required=False, allow_null=True
    )

    def validate(self, attrs: dict[str, object]) -> dict[str, object]:
        if attrs.get("fault_reason") and attrs["kind"] != ReportKind.FAULT:
            raise serializers.ValidationError(
                {"fault_reason": "This field requires kind=fault."}, code="requires_fault"
            )
        return attrs


class ReportResultSerializer(AtmStatusEventSerializer):
    cooldown_seconds = serializers.IntegerField()
