"""The monthly quota and the daily limits. Periods are UTC calendar months and days."""

import logging
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

from django.conf import settings
from django.db.models import F
from django.utils import timezone

from accounts.models import Subscription, User
from ai.models import Counter, DailyGlobalAttempts, DailyUserAttempts, MonthlyUsage
from api.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

DAILY_RETENTION = timedelta(days=7)
MONTHLY_RETENTION = timedelta(days=90)


@dataclass(frozen=True)
class Usage:
    period_start: date
    used: int
    limit: int
    reset_at: datetime


@dataclass(frozen=True)
class Reservation:
    """One unit of quota. It names its period, so that a refund after midnight credits the month that was charged."""

    subscription_id: int | None
    period_start: date


def get_period_start() -> date:
    return timezone.now().date().replace(day=1)


def get_reset_time(period_start: date) -> datetime:
    next_period_start = (period_start + timedelta(days=31)).replace(day=1)
    return datetime.combine(next_period_start, time.min, UTC)


def get_usage(user: User) -> Usage:
    period_start = get_period_start()
    rows = MonthlyUsage.objects.filter(subscription=user.subscription_id, period_start=period_start)
    return Usage(
        period_start, sum(rows.values_list("count", flat=True)), settings.AI_MONTHLY_QUOTA, get_reset_time(period_start)
    )


def reserve_quota(user: User) -> Reservation:
    period_start = get_period_start()
    limit = settings.AI_MONTHLY_QUOTA
    if not _increment_below_limit(MonthlyUsage, limit, subscription_id=user.subscription_id, period_start=period_start):
        raise ApiError(
            ErrorCode.QUOTA_EXHAUSTED,
            f"The subscription used its {limit} calls for this month.",
            reset_at=get_reset_time(period_start),
        )
    return Reservation(user.subscription_id, period_start)


def refund_quota(reservation: Reservation) -> None:
    MonthlyUsage.objects.filter(subscription=reservation.subscription_id, period_start=reservation.period_start).update(
        count=F("count") - 1
    )


def count_daily_attempt(user: User) -> None:
    """Count a model call against the user's daily limit, then against the global one.

    Attempts are never refunded: the provider bills failed calls too, and the monthly quota does not bound them.
    """
    today = timezone.now().date()
    if not _increment_below_limit(DailyUserAttempts, settings.AI_DAILY_USER_LIMIT, user=user, period_start=today):
        raise ApiError(
            ErrorCode.DAILY_LIMIT_REACHED,
            f"The account used its {settings.AI_DAILY_USER_LIMIT} attempts for today.",
            reset_at=datetime.combine(today + timedelta(days=1), time.min, UTC),
        )
    if not _increment_below_limit(DailyGlobalAttempts, settings.AI_DAILY_GLOBAL_LIMIT, period_start=today):
        logger.error("AI_DAILY_GLOBAL_LIMIT of %d is reached.", settings.AI_DAILY_GLOBAL_LIMIT)
        # Not a 429: the user's own allowance is intact.
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The service reached its daily capacity.")


def delete_old_usage() -> None:
    """Delete counters past their retention, then the subscriptions left with no account and no counter."""
    today = timezone.now().date()
    DailyUserAttempts.objects.filter(period_start__lt=today - DAILY_RETENTION).delete()
    DailyGlobalAttempts.objects.filter(period_start__lt=today - DAILY_RETENTION).delete()
    MonthlyUsage.objects.filter(period_start__lt=today - MONTHLY_RETENTION).delete()
    Subscription.objects.filter(users=None, monthly_usage=None).delete()


def _increment_below_limit(model: type[Counter], limit: int, **key: object) -> bool:
    """Increment the counter with this `key` unless it has reached `limit`. One conditional UPDATE makes it atomic."""
    below_limit = model._default_manager.filter(**key, count__lt=limit)
    if below_limit.update(count=F("count") + 1):
        return True
    # The counter is at its limit, or this is the first call of the period.
    model._default_manager.get_or_create(defaults=None, **key)
    return below_limit.update(count=F("count") + 1) == 1
