from rest_framework import serializers

from laafi.moderation.selectors import Queue
from laafi.reports.models import MAX_TERM_LENGTH, CommentVisibility, FaultReason, Report
from laafi.rules.choices import ReportKind


class MuteSummarySerializer(serializers.Serializer[object]):
    muted_author_count = serializers.IntegerField()


class QueueQuerySerializer(serializers.Serializer[object]):
    queue = serializers.ChoiceField(choices=Queue.choices)


class ReportSummarySerializer(serializers.Serializer[Report]):
    id = serializers.UUIDField()
    atm_name = serializers.CharField(source="atm.name")
    kind = serializers.ChoiceField(choices=ReportKind.choices)
    fault_reason = serializers.ChoiceField(choices=FaultReason.choices, allow_null=True)
    comment = serializers.CharField(allow_null=True)
    created_at = serializers.DateTimeField()


class QueueReportSerializer(ReportSummarySerializer):
    comment_visibility = serializers.ChoiceField(choices=CommentVisibility.choices)
    voided_at = serializers.DateTimeField(allow_null=True)
    flag_count = serializers.IntegerField(help_text="Flags since the last review.")
    has_device = serializers.SerializerMethodField(help_text="False once the report is detached.")
    device_report_count = serializers.IntegerField(
        help_text="Reports from the same device in the last 24 hours."
    )
    block_id = serializers.UUIDField(allow_null=True, help_text="Set while the device is blocked.")

    def get_has_device(self, report: Report) -> bool:
        return report.device_user_id is not None


class CommentReviewSerializer(serializers.Serializer[object]):
    is_hidden = serializers.BooleanField()


class DeviceBlockSerializer(serializers.Serializer[object]):
    id = serializers.UUIDField(read_only=True)
    blocked_at = serializers.DateTimeField(source="profile.blocked_at", read_only=True)
    report = ReportSummarySerializer(read_only=True, allow_null=True)
    report_id = serializers.UUIDField(write_only=True, help_text="A report or comment id.")
    void_reports = serializers.BooleanField(write_only=True, default=False)


class BlockedTermSerializer(serializers.Serializer[object]):
    id = serializers.UUIDField(read_only=True)
    term = serializers.CharField(max_length=MAX_TERM_LENGTH)
