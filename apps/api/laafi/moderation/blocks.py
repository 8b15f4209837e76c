from uuid import UUID

from django.db import transaction

from laafi.accounts.models import Profile
from laafi.atms.models import Atm
from laafi.atms.services import increment_list_revision
from laafi.core.errors import ApiError, ErrorCode
from laafi.moderation.models import DeviceBlock
from laafi.reports.models import Report
from laafi.reports.transitions import publish_statuses, record_transitions


@transaction.atomic
def block_device(*, report_id: UUID, void_reports: bool) -> DeviceBlock:
    """Block the device that sent `report_id`. A device that is already blocked keeps its block."""
    # The revision lock also keeps a concurrent report from escaping both the block and the void.
    now = increment_list_revision()
    report = Report.objects.filter(id=report_id).first()
    if report is None or report.device_user_id is None:
        raise ApiError(
            ErrorCode.NOT_FOUND,
            f"report_id={report_id} does not exist or is detached from its device",
        )
    profile, _ = Profile.objects.get_or_create(user_id=report.device_user_id)
    profile.blocked_at = profile.blocked_at or now
    profile.save(update_fields=["blocked_at"])
    block, _ = DeviceBlock.objects.get_or_create(profile=profile, defaults={"report": report})

    if void_reports:
        reports = Report.objects.filter(device_user_id=profile.user_id, voided_at=None)
        atm_ids = set(reports.values_list("atm_id", flat=True))
        reports.update(voided_at=now)
        record_transitions(atms=Atm.objects.filter(id__in=atm_ids), now=now)
        # last_report_at can change where the score does not, so every ATM is published.
        publish_statuses(atm_ids=atm_ids)
    return block


@transaction.atomic
def unblock_device(*, block_id: UUID) -> None:
    """Accept the device's reports again. Its voided reports stay voided."""
    updated_count = Profile.objects.filter(block=block_id).update(blocked_at=None)
    if updated_count == 0:
        raise ApiError(ErrorCode.NOT_FOUND, f"No block has id={block_id}")
    DeviceBlock.objects.filter(id=block_id).delete()
