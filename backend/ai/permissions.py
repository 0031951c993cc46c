"""These permissions raise instead of returning False, because their 403 carries a code and the quota's reset time."""

from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.authentication import get_authenticated_user
from ai.quota import get_period_start, get_reset_time
from api.errors import ApiError, ErrorCode


class IsPremium(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        if not get_authenticated_user(request).is_premium:
            raise _build_denial(ErrorCode.PREMIUM_REQUIRED, "The account has no active subscription.")
        return True


class HasDeclaredAge(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        if not get_authenticated_user(request).has_declared_age:
            raise _build_denial(ErrorCode.AGE_DECLARATION_REQUIRED, "The account has no 16+ declaration.")
        return True


def _build_denial(code: ErrorCode, message: str) -> ApiError:
    return ApiError(code, message, reset_at=get_reset_time(get_period_start()))
