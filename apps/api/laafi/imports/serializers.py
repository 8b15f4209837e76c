from rest_framework import serializers

from laafi.atms.models import MAX_ATM_NAME_LENGTH, MAX_NOTE_LENGTH
from laafi.banks.models import MAX_BANK_NAME_LENGTH
from laafi.core.fields import FiniteFloatField, OptionalTextField
from laafi.imports.candidates import MAX_ROW_COUNT, PositionError
from laafi.imports.duplicates import SiteOrigin
from laafi.imports.reviews import ReviewStatus


class CandidateInputSerializer(serializers.Serializer[object]):
    name = serializers.CharField(max_length=MAX_ATM_NAME_LENGTH)
    operator = OptionalTextField(max_length=MAX_BANK_NAME_LENGTH)
    lat = FiniteFloatField(allow_null=True)
    lon = FiniteFloatField(allow_null=True)
    bank_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="Without it, `operator` names the bank."
    )
    note = OptionalTextField(max_length=MAX_NOTE_LENGTH)


class ImportSerializer(serializers.Serializer[object]):
    candidates = serializers.ListSerializer[object](
        child=CandidateInputSerializer(), max_length=MAX_ROW_COUNT
    )


class DuplicateSerializer(serializers.Serializer[object]):
    name = serializers.CharField(source="site.name")
    origin = serializers.ChoiceField(source="site.origin", choices=SiteOrigin.choices)
    distance_meters = serializers.IntegerField()


class CandidateReviewSerializer(serializers.Serializer[object]):
    review_status = serializers.ChoiceField(source="status", choices=ReviewStatus.choices)
    bank_id = serializers.UUIDField(source="registered_bank_id", allow_null=True)
    bank_name = serializers.CharField(
        source="bank.name",
        allow_null=True,
        help_text="When `bank_id` is null, the confirmation creates this bank.",
    )
    duplicate_of = DuplicateSerializer(allow_null=True)
    has_swapped_coordinates = serializers.BooleanField()


class CandidateReviewListSerializer(serializers.Serializer[object]):
    reviews = CandidateReviewSerializer(many=True)


class ImportCandidateSerializer(CandidateReviewSerializer):
    name = serializers.CharField(source="candidate.name")
    operator = serializers.CharField(source="candidate.operator", allow_null=True)
    lat = serializers.FloatField(source="candidate.lat", allow_null=True)
    lon = serializers.FloatField(source="candidate.lon", allow_null=True)
    note = serializers.CharField(source="candidate.note", allow_null=True)
    is_branch = serializers.BooleanField(
        source="candidate.is_branch", help_text="A branch where no ATM is confirmed."
    )
    row_number = serializers.IntegerField(
        source="candidate.row_number", help_text="The spreadsheet row or feature number, from 1."
    )
    position_error = serializers.ChoiceField(
        source="candidate.position_error", choices=PositionError.choices, allow_null=True
    )


class ImportPreviewSerializer(serializers.Serializer[object]):
    candidates = ImportCandidateSerializer(many=True)
    skipped_row_count = serializers.IntegerField(
        help_text="Rows that are neither an ATM nor a bank, or that have atm=no."
    )


class ImportResultSerializer(serializers.Serializer[object]):
    created_count = serializers.IntegerField()
    duplicate_count = serializers.IntegerField()
