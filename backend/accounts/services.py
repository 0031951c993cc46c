from dataclasses import dataclass
from datetime import UTC, datetime

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from accounts.codes import CODE_LIFETIME, consume_code, record_code_request
from accounts.models import SignInCode, Subscription, User
from accounts.receipts import verify_receipt
from accounts.tasks import send_sign_in_code


@dataclass(frozen=True)
class Session:
    token: str
    expires_at: datetime
    user: User


def request_code(email: str, language: str) -> None:
    """Queue a sign-in mail. This never reads the user table, so neither response nor timing reveals an account."""
    sign_in_code = record_code_request(email, language)
    transaction.on_commit(
        lambda: send_sign_in_code.apply_async((str(sign_in_code.pk),), expires=CODE_LIFETIME.total_seconds())
    )


def sign_in(email: str, code: str) -> Session:
    """Exchange `code` for a session, creating the account on first use."""
    consume_code(email, code)
    user, _ = User.objects.get_or_create(email=email, defaults={"password": make_password(None)})
    token = AccessToken.for_user(user)
    return Session(token=str(token), expires_at=datetime.fromtimestamp(token["exp"], UTC), user=user)


def sign_out(user: User) -> None:
    """Revoke every token of `user`, on all devices."""
    user.set_unusable_password()
    user.save(update_fields=["password"])


@transaction.atomic
def delete_account(user: User) -> None:
    SignInCode.objects.filter(email=user.email).delete()
    user.delete()


def set_age_declaration(user: User, *, has_declared_age: bool) -> None:
    if has_declared_age != user.has_declared_age:
        user.age_declared_at = timezone.now() if has_declared_age else None
        user.save(update_fields=["age_declared_at"])


def link_subscription(user: User, receipt: str) -> None:
    # Verified before the transaction opens, because a verifier calls the store.
    verified_receipt = verify_receipt(receipt)
    with transaction.atomic():
        user.subscription, _ = Subscription.objects.update_or_create(
            store_id=verified_receipt.subscription_id, defaults={"expires_at": verified_receipt.expires_at}
        )
        user.save(update_fields=["subscription"])
