from collections import Counter
from copy import deepcopy
from datetime import UTC, date, datetime, timedelta
from unittest.mock import Mock

import pytest

from accounts.models import Subscription
from ai.model_client import ModelError
from ai.models import DailyGlobalAttempts, DailyUserAttempts, MonthlyUsage
from ai.quota import get_reset_time
from ai.tasks import purge_usage
from dev.fake_model_server import Behavior, Outcome
from tests.helpers import (
    SUBSCRIPTION_ID,
    get_error,
    get_used_count,
    post_document,
    post_trip,
    put_receipt,
    run_concurrently,
    sign_in_with_premium,
)

pytestmark = pytest.mark.usefixtures("clock")


def test_usage_describes_the_current_month(premium_client):
    expected = {"periodStart": "2027-03-01", "used": 0, "limit": 30, "resetAt": "2027-04-01T00:00:00Z"}
    assert premium_client.get("/ai/usage").json() == expected


@pytest.mark.parametrize(
    ("period_start", "expected"),
    [("2027-01-01", "2027-02-01"), ("2027-02-01", "2027-03-01"), ("2027-12-01", "2028-01-01")],
)
def test_quota_resets_on_the_first_of_the_next_month(period_start, expected):
    assert get_reset_time(date.fromisoformat(period_start)).isoformat() == f"{expected}T00:00:00+00:00"


def test_both_endpoints_share_the_quota(premium_client):
    assert post_trip(premium_client).json()["usage"]["used"] == 1
    assert post_document(premium_client).json()["usage"]["used"] == 2


def test_exhausted_quota_is_a_429_without_a_model_call(premium_client, model_server, settings):
    settings.AI_MONTHLY_QUOTA = 1
    post_trip(premium_client)
    response = post_trip(premium_client)
    assert get_error(response) == (429, "quota_exhausted")
    assert response.json()["resetAt"] == "2027-04-01T00:00:00Z"
    assert (len(model_server.requests), get_used_count(premium_client)) == (1, 1)


def test_new_month_has_a_new_quota(premium_client, settings, clock):
    settings.AI_MONTHLY_QUOTA = 1
    post_trip(premium_client)
    clock.move_to(datetime(2027, 4, 1, tzinfo=UTC), tick=False)
    assert post_trip(premium_client).status_code == 200


def test_second_account_shares_the_subscription_quota(premium_client):
    post_trip(premium_client)
    assert get_used_count(sign_in_with_premium("second@example.com")) == 1


def test_recreated_account_keeps_the_usage(premium_client):
    post_trip(premium_client)
    premium_client.delete("/account")
    purge_usage()
    assert get_used_count(sign_in_with_premium()) == 1


def test_renewal_keeps_the_usage(premium_client):
    post_trip(premium_client)
    put_receipt(premium_client, lifetime=timedelta(days=700))
    assert get_used_count(premium_client) == 1


def test_another_subscription_has_its_own_quota(premium_client):
    post_trip(premium_client)
    assert get_used_count(sign_in_with_premium("second@example.com", "subscription-2")) == 0


def test_100_concurrent_requests_succeed_exactly_30_times(premium_client, model_server):
    errors = run_concurrently(lambda: get_error(post_trip(deepcopy(premium_client))), 100)
    assert Counter(errors) == {(200, None): 30, (429, "quota_exhausted"): 70}
    assert (len(model_server.requests), get_used_count(premium_client)) == (30, 30)


def test_unexpected_error_is_a_refunded_500(premium_client, monkeypatch):
    monkeypatch.setattr("ai.views.propose_reminder", Mock(side_effect=RuntimeError))
    premium_client.raise_request_exception = False
    assert get_error(post_document(premium_client)) == (500, "internal_error")
    assert get_used_count(premium_client) == 0


def test_refund_after_midnight_credits_the_charged_month(premium_client, monkeypatch, clock):
    def fail_next_month(**_arguments):
        clock.move_to(datetime(2027, 4, 1, tzinfo=UTC), tick=False)
        raise ModelError

    monkeypatch.setattr("ai.views.propose_reminder", fail_next_month)
    post_document(premium_client)
    assert list(MonthlyUsage.objects.values_list("period_start", "count")) == [(date(2027, 3, 1), 0)]


def test_failed_calls_count_against_the_daily_limit(premium_client, model_server, settings):
    settings.AI_DAILY_USER_LIMIT = 1
    model_server.behavior = Behavior(Outcome.FAIL)
    post_trip(premium_client)
    response = post_trip(premium_client)
    assert get_error(response) == (429, "daily_limit_reached")
    assert response.json()["resetAt"] == "2027-03-11T00:00:00Z"
    assert get_used_count(premium_client) == 0


def test_daily_limits_reset_the_next_day(premium_client, settings, clock):
    settings.AI_DAILY_USER_LIMIT = settings.AI_DAILY_GLOBAL_LIMIT = 1
    post_trip(premium_client)
    clock.shift(timedelta(hours=12))
    assert post_trip(premium_client).status_code == 200


def test_global_limit_is_a_logged_503_that_uses_no_quota(premium_client, settings, caplog):
    settings.AI_DAILY_GLOBAL_LIMIT = 1
    post_trip(sign_in_with_premium("second@example.com", "subscription-2"))
    assert get_error(post_trip(premium_client)) == (503, "service_unavailable")
    assert "AI_DAILY_GLOBAL_LIMIT" in caplog.text
    assert get_used_count(premium_client) == 0


@pytest.mark.parametrize(("age_days", "expected_counts"), [(7, [1, 1, 1]), (8, [0, 0, 1]), (91, [0, 0, 0])])
def test_purge_deletes_counters_past_their_retention(premium_client, clock, age_days, expected_counts):
    post_trip(premium_client)
    clock.shift(timedelta(days=age_days))
    purge_usage()
    assert [
        model.objects.count() for model in (DailyUserAttempts, DailyGlobalAttempts, MonthlyUsage)
    ] == expected_counts


def test_purge_deletes_only_subscriptions_without_account_or_usage(premium_client):
    sign_in_with_premium("second@example.com", "subscription-2").delete("/account")
    purge_usage()
    assert Subscription.objects.get().store_id == SUBSCRIPTION_ID
