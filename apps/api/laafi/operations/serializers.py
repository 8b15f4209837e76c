from rest_framework import serializers

from laafi.accounts.models import Language, Role
from laafi.accounts.permissions import get_staff_user
from laafi.banks.serializers import BankSerializer
from laafi.operations.periods import PeriodDays
from laafi.reports.models import FaultReason, Intervention, Report
from laafi.reports.serializers import AtmSerializer
from laafi.rules.choices import ReportKind


class InterventionSerializer(serializers.Serializer[Intervention]):
    id = serializers.UUIDField(read_only=True)
    atm_id = serializers.UUIDField()
    operator_email = serializers.SerializerMethodField(
        help_text="Null when the reader and the author are operators of different banks."
    )
    created_at = serializers.DateTimeField(read_only=True)

    def get_operator_email(self, intervention: Intervention) -> str | None:
        reader = get_staff_user(self.context["request"]).profile
        author = intervention.operator.profile
        is_visible = Role.ADMIN in (reader.role, author.role) or reader.bank_id == author.bank_id
        return intervention.operator.email if is_visible else None


class OperatorReportSerializer(serializers.Serializer[Report]):
    id = serializers.UUIDField()
    atm_id = serializers.UUIDField()
    atm_name = serializers.CharField(source="atm.name")
    kind = serializers.ChoiceField(choices=ReportKind.choices)
    fault_reason = serializers.ChoiceField(choices=FaultReason.choices, allow_null=True)
    comment = serializers.CharField(source="visible_comment", allow_null=True)
    created_at = serializers.DateTimeField()


class OperatorAtmSerializer(AtmSerializer):
    state_since = serializers.DateTimeField()
    main_fault_reason = serializers.ChoiceField(
        choices=FaultReason.choices,
        allow_null=True,
        help_text="The most frequent reason among the reports that still count.",
    )


class OperatorAtmListSerializer(serializers.Serializer[object]):
    computed_at = serializers.DateTimeField()
    bank = BankSerializer(allow_null=True, help_text="Null for the whole city.")
    atms = OperatorAtmSerializer(many=True)


class OperatorAtmDetailSerializer(OperatorAtmSerializer):
    computed_at = serializers.DateTimeField()
    active = serializers.BooleanField()
    photo_url = serializers.CharField(allow_null=True, help_text="Path relative to the API.")


class ScopeQuerySerializer(serializers.Serializer[object]):
    bank_id = serializers.UUIDField(
        required=False,
        help_text="Defaults to the operator's bank, or to the whole city for an admin.",
    )


class HistoryQuerySerializer(ScopeQuerySerializer):
    atm_id = serializers.UUIDField(required=False)


class PeriodQuerySerializer(ScopeQuerySerializer):
    days = serializers.ChoiceField(choices=PeriodDays.choices, default=PeriodDays.MONTH.value)


class ExportQuerySerializer(PeriodQuerySerializer):
    bank_id = serializers.UUIDField(required=False, help_text="Required for an admin.")
    language = serializers.ChoiceField(choices=Language.choices, default=Language.FRENCH.value)
