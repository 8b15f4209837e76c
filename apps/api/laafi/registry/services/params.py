from collections.abc import Mapping

from django.db import transaction

from laafi.atms.models import Atm
from laafi.atms.services import increment_list_revision
from laafi.core.errors import ApiError, ErrorCode
from laafi.realtime.events import Event, publish_event
from laafi.reports.transitions import publish_statuses, record_transitions
from laafi.rules.models import Params
from laafi.rules.selectors import get_params


@transaction.atomic
def update_params(*, changes: Mapping[str, float]) -> Params:
    now = increment_list_revision()
    params = get_params()
    for field_name, value in changes.items():
        setattr(params, field_name, value)
    _check_above("fault_threshold", params.fault_threshold, lower_limit=params.warn_threshold)
    _check_above("city_bounds.maxLat", params.max_lat, lower_limit=params.min_lat)
    _check_above("city_bounds.maxLon", params.max_lon, lower_limit=params.min_lon)
    _check_bounds_include_active_atms(params)
    params.save()

    changed_ids = record_transitions(atms=Atm.objects.all(), now=now)
    publish_statuses(atm_ids=changed_ids)
    publish_event(Event.PARAMS_CHANGED)
    return params


def _check_above(field_path: str, value: float, *, lower_limit: float) -> None:
    if value <= lower_limit:
        raise ApiError(
            ErrorCode.VALIDATION_ERROR,
            f"{field_path}={value} must be greater than {lower_limit}",
            field_errors={field_path: ["not_ordered"]},
        )


def _check_bounds_include_active_atms(params: Params) -> None:
    excluded_atms = Atm.objects.filter(active=True).exclude(
        lat__range=(params.min_lat, params.max_lat), lon__range=(params.min_lon, params.max_lon)
    )
    if excluded_count := excluded_atms.count():
        raise ApiError(
            ErrorCode.BOUNDS_EXCLUDE_ATMS,
            f"city_bounds excludes {excluded_count} active ATMs",
            atm_count=excluded_count,
        )
