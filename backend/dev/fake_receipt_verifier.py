import re
from datetime import UTC, datetime, timedelta

from accounts.receipts import VerifiedReceipt

RECEIPT_PATTERN = re.compile(r"fake-store:(?P<subscription_id>.{1,200}):(?P<expires_at_ms>[0-9]{1,14})")


def verify_fake_receipt(receipt: str) -> VerifiedReceipt | None:
    """Accept the receipts of the app's fake store: `fake-store:<subscriptionId>:<expiresAt in epoch ms>`."""
    match = RECEIPT_PATTERN.fullmatch(receipt)
    if match is None:
        return None
    expires_at = datetime.fromtimestamp(0, UTC) + timedelta(milliseconds=int(match["expires_at_ms"]))
    return VerifiedReceipt(match["subscription_id"], expires_at)
