from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from accounts.authentication import get_authenticated_user
from ai.quota import Reservation, refund_quota, reserve_quota


class MonthlyQuotaThrottle(BaseThrottle):
    """Reserves one unit of the subscription's quota. DRF's own rate throttles are not atomic and have no month."""

    reservation: Reservation | None = None

    def allow_request(self, request: Request, view: APIView) -> bool:
        self.reservation = reserve_quota(get_authenticated_user(request))
        return True

    def refund_reservation(self) -> None:
        if self.reservation is not None:
            refund_quota(self.reservation)
            self.reservation = None
