from typing import Protocol
from uuid import UUID

from rest_framework.exceptions import NotAuthenticated
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from laafi.accounts.models import STAFF_ROLES, Profile, Role, User
from laafi.core.errors import ApiError, ErrorCode


class HasBankId(Protocol):
    bank_id: UUID


def get_staff_user(request: Request) -> User:
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user


def check_device_not_blocked(profile: Profile) -> None:
    if profile.blocked_at is not None:
        raise ApiError(ErrorCode.DEVICE_BLOCKED, "The device in X-Device-Id is blocked")


class IsStaff(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return get_staff_user(request).profile.role in STAFF_ROLES


class IsAdmin(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return get_staff_user(request).profile.role == Role.ADMIN


class CanManageBank(IsStaff):
    """Admits admins, and the operators of the bank of the object in `check_object_permissions`."""

    def has_object_permission(self, request: Request, view: APIView, obj: HasBankId) -> bool:
        profile = get_staff_user(request).profile
        return profile.role == Role.ADMIN or profile.bank_id == obj.bank_id
