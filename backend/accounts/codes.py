"""The life cycle of a sign-in code: requested, generated, then consumed or expired."""

import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import SignInCode
from api.errors import ApiError, ErrorCode

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
MAX_FAILURES_PER_WINDOW = 15
FAILURE_WINDOW = timedelta(days=1)


def hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY: an unkeyed hash of six digits can be reversed by enumeration.
    return salted_hmac("accounts.sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


@transaction.atomic
def record_code_request(email: str, language: str) -> SignInCode:
    sign_in_code, _ = SignInCode.objects.update_or_create(
        email=email, defaults={"language": language, "requested_at": timezone.now()}
    )
    _check_failure_limit(sign_in_code)
    return sign_in_code


def generate_code(sign_in_code: SignInCode) -> str:
    """Replace the current code of `sign_in_code` and return the new one, which is stored only as a hash."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    SignInCode.objects.filter(pk=sign_in_code.pk).update(
        code_hash=hash_code(sign_in_code.email, code), expires_at=timezone.now() + CODE_LIFETIME, attempt_count=0
    )
    return code


def consume_code(email: str, code: str) -> None:
    """Invalidate the code of `email` if `code` matches it. Otherwise count the failure and raise ApiError."""
    with transaction.atomic():
        sign_in_code = SignInCode.objects.select_for_update().filter(email=email).first()
        if sign_in_code is not None:
            _check_failure_limit(sign_in_code)
        if sign_in_code is None or not sign_in_code.code_hash or sign_in_code.expires_at <= timezone.now():
            raise ApiError(ErrorCode.CODE_EXPIRED, "The address has no valid code. Request a new one.")

        is_match = constant_time_compare(sign_in_code.code_hash, hash_code(email, code))
        if not is_match:
            _count_failure(sign_in_code)
        if is_match or sign_in_code.attempt_count >= MAX_ATTEMPTS_PER_CODE:
            sign_in_code.code_hash = ""
        sign_in_code.save()

    # Raised after the commit: inside the transaction it would roll the failure count back.
    if not is_match:
        raise ApiError(ErrorCode.INVALID_CODE, "The code does not match.")


def delete_expired_codes() -> None:
    """Delete the rows that hold no valid code, no request awaiting its mail and no failure that still counts."""
    now = timezone.now()
    SignInCode.objects.filter(
        expires_at__lt=now, requested_at__lt=now - CODE_LIFETIME, failures_reset_at__lt=now
    ).delete()


def _check_failure_limit(sign_in_code: SignInCode) -> None:
    if sign_in_code.failure_count >= MAX_FAILURES_PER_WINDOW and sign_in_code.failures_reset_at > timezone.now():
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The address reached its limit of {MAX_FAILURES_PER_WINDOW} wrong codes a day.",
            reset_at=sign_in_code.failures_reset_at,
        )


def _count_failure(sign_in_code: SignInCode) -> None:
    now = timezone.now()
    if sign_in_code.failures_reset_at <= now:
        sign_in_code.failure_count = 0
        sign_in_code.failures_reset_at = now + FAILURE_WINDOW
    sign_in_code.failure_count += 1
    sign_in_code.attempt_count += 1
