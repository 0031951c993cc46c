"""The interface between the server and an app store. `settings.RECEIPT_VERIFIER` names the implementation."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.utils.module_loading import import_string

from api.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class VerifiedReceipt:
    """`subscription_id` must be stable across renewals. `expires_at` is the store's current value and may be past."""

    subscription_id: str
    expires_at: datetime


class StoreUnavailableError(Exception):
    """Raised by a verifier that cannot reach the store."""


# Returns None for a receipt that the store does not recognise.
ReceiptVerifier = Callable[[str], VerifiedReceipt | None]


def reject_receipt(receipt: str) -> VerifiedReceipt | None:
    """The default verifier: a deployment grants no Premium until it names one for its store."""
    return None


def verify_receipt(receipt: str) -> VerifiedReceipt:
    verifier: ReceiptVerifier = import_string(settings.RECEIPT_VERIFIER)
    try:
        verified_receipt = verifier(receipt)
    except StoreUnavailableError as error:
        logger.error("Receipt verification failed: %s", error)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The store is unavailable.") from error
    if verified_receipt is None:
        raise ApiError(ErrorCode.INVALID_RECEIPT, "The store does not recognise the receipt.")
    return verified_receipt
