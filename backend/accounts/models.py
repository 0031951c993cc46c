import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils import timezone


class Subscription(models.Model):
    """A store subscription. It outlives the accounts that present it, because the AI quota belongs to it."""

    store_id = models.CharField(max_length=255, unique=True)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Subscription {self.pk}"


class User(AbstractBaseUser):
    """An account without a usable password.

    `password` holds a random value whose digest is a claim of each session token. Replacing it revokes the tokens.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    age_declared_at = models.DateTimeField(null=True)
    subscription = models.ForeignKey(Subscription, null=True, on_delete=models.PROTECT, related_name="users")
    created_at = models.DateTimeField(auto_now_add=True)
    last_login = None

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "email"

    def __str__(self) -> str:
        return f"User {self.pk}"

    @property
    def has_declared_age(self) -> bool:
        return self.age_declared_at is not None

    @property
    def is_premium(self) -> bool:
        return self.subscription is not None and self.subscription.expires_at > timezone.now()


class SignInCode(models.Model):
    """The current code of an address and its recent failures. A new code reuses the row, so the failures persist."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    language = models.CharField(max_length=2)
    requested_at = models.DateTimeField()
    # Empty until the mail task generates the code, and again once the code is used or out of attempts.
    code_hash = models.CharField(max_length=64, blank=True)
    expires_at = models.DateTimeField(default=timezone.now)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    failure_count = models.PositiveSmallIntegerField(default=0)
    failures_reset_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"SignInCode {self.pk}"
