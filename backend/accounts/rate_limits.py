from datetime import timedelta
from ipaddress import IPv6Address, ip_address

from django.utils import timezone
from django_ratelimit.core import get_usage
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from api.errors import ApiError, ErrorCode


def get_client_ip(request: Request) -> str:
    """Return the address that the trusted proxies recorded (`NUM_PROXIES`), never one supplied by the client."""
    address = ip_address(BaseThrottle().get_ident(request) or "")
    # django-ratelimit counts IPv6 by /64 network, which would put all IPv4-mapped clients in one bucket.
    if isinstance(address, IPv6Address) and address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(address)


def limit_code_requests(request: Request, email: str) -> None:
    _enforce_rate(request, "request-code.ip", "30/h")
    _enforce_rate(request, "request-code.address", "5/15m", identity=email)
    _enforce_rate(request, "request-code.address", "20/d", identity=email)


def limit_verifications(request: Request) -> None:
    """The limit for each address is in the database: see `accounts.codes`."""
    _enforce_rate(request, "verify.ip", "60/h")


def limit_receipt_checks(request: Request) -> None:
    _enforce_rate(request, "receipt.user", "60/h", identity=str(request.user.pk))


def _enforce_rate(request: Request, group: str, rate: str, *, identity: str | None = None) -> None:
    """Count the request for `identity`, by default the client's IP address, and raise ApiError above `rate`."""
    key = "ip" if identity is None else lambda _group, _request: identity
    usage = get_usage(request, group=group, key=key, rate=rate, increment=True)
    if usage["should_limit"]:
        reset_at = timezone.now() + timedelta(seconds=usage["time_left"] + 1)
        raise ApiError(ErrorCode.RATE_LIMITED, f"Rate limit {group} of {rate} exceeded.", reset_at=reset_at)
