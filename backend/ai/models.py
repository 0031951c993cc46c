from django.db import models

from accounts.models import Subscription, User


class Counter(models.Model):
    """A number of model calls in the UTC period that begins on `period_start`."""

    period_start = models.DateField()
    count = models.PositiveIntegerField(default=0)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return f"{self.count} since {self.period_start}"


class MonthlyUsage(Counter):
    """Successful and in-flight calls of one subscription."""

    subscription = models.ForeignKey(Subscription, on_delete=models.CASCADE, related_name="monthly_usage")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["subscription", "period_start"], name="unique_monthly_usage")]


class DailyUserAttempts(Counter):
    """Calls of one user, including failed ones."""

    user = models.ForeignKey(User, on_delete=models.CASCADE)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "period_start"], name="unique_daily_user_attempts")]


class DailyGlobalAttempts(Counter):
    """Calls of all users, including failed ones."""

    class Meta:
        constraints = [models.UniqueConstraint(fields=["period_start"], name="unique_daily_global_attempts")]
