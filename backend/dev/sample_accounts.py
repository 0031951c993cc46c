from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Subscription, User


def create_premium_token(email: str, subscription_id: str) -> str:
    """Create or reset an account that passes every AI permission, and return a session token for it."""
    now = timezone.now()
    subscription, _ = Subscription.objects.update_or_create(
        store_id=subscription_id, defaults={"expires_at": now + timedelta(days=365)}
    )
    user, _ = User.objects.update_or_create(
        email=email, defaults={"subscription": subscription, "age_declared_at": now}
    )
    return str(AccessToken.for_user(user))
