"""Decides which bank's data a staff request reads."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.request import Request

from laafi.accounts.models import Profile, Role
from laafi.accounts.permissions import get_staff_user
from laafi.atms.models import Atm
from laafi.banks.models import Bank
from laafi.core.errors import ApiError, ErrorCode
from laafi.core.openapi import describe_errors
from laafi.operations.serializers import ScopeQuerySerializer

SCOPE_ERRORS = describe_errors(ErrorCode.NOT_FOUND)


@dataclass(frozen=True)
class Scope:
    """One bank, or the whole city when `bank` is None."""

    bank: Bank | None

    @property
    def atms(self) -> QuerySet[Atm]:
        return self.bank.atms.all() if self.bank else Atm.objects.all()


def parse_scoped_query(
    request: Request, serializer_class: type[ScopeQuerySerializer]
) -> tuple[Scope, dict[str, Any]]:
    """Return the scope that the user may read and the validated query parameters."""
    serializer = serializer_class(data=request.query_params)
    serializer.is_valid(raise_exception=True)
    query = serializer.validated_data
    return _resolve_scope(get_staff_user(request).profile, query.get("bank_id")), query


def _resolve_scope(profile: Profile, bank_id: UUID | None) -> Scope:
    if profile.role == Role.ADMIN:
        return Scope(None if bank_id is None else get_object_or_404(Bank, id=bank_id))
    if profile.bank is None or bank_id not in (None, profile.bank_id):
        raise ApiError(ErrorCode.PERMISSION_DENIED, f"bank_id={bank_id} is not the operator's bank")
    return Scope(profile.bank)
