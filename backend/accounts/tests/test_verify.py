from collections import Counter
from datetime import timedelta

import pytest

from accounts.models import SignInCode, User
from accounts.tasks import purge_sign_in_codes
from tests.helpers import (
    EMAIL,
    build_wrong_code,
    get_error,
    post_code_request,
    post_verification,
    request_code,
    run_concurrently,
    sign_in,
)

pytestmark = pytest.mark.usefixtures("clock")


def fail_verification(failure_count):
    code = request_code()
    for _ in range(failure_count):
        assert get_error(post_verification(build_wrong_code(code))) == (400, "invalid_code")
    return code


def reach_daily_failure_limit():
    """Return a code that is correct and has attempts left."""
    return [fail_verification(failure_count) for failure_count in (5, 5, 4, 1)][-1]


def test_returns_a_30_day_session_for_a_new_account():
    body = post_verification(request_code()).json()
    assert body["expiresAt"] == "2027-04-09T12:00:00Z"
    assert body["account"] == {"email": EMAIL, "ageDeclared16": False, "premium": False, "premiumExpiresAt": None}


def test_ignores_case_and_surrounding_spaces():
    assert post_verification(f" {request_code()} ", " ANA@example.com ").status_code == 200


def test_second_sign_in_reuses_the_account_and_keeps_the_first_session():
    first_client = sign_in(EMAIL)
    sign_in(EMAIL.upper())
    assert User.objects.count() == 1
    assert first_client.get("/account").status_code == 200


def test_code_is_single_use():
    code = request_code()
    post_verification(code)
    assert get_error(post_verification(code)) == (400, "code_expired")


def test_code_belongs_to_its_address(monkeypatch):
    values = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _bound: next(values))
    code = request_code()
    request_code("other@example.com")
    assert get_error(post_verification(code, "other@example.com")) == (400, "invalid_code")


def test_new_code_replaces_the_previous_one(monkeypatch):
    values = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _bound: next(values))
    previous_code = request_code()
    request_code()
    assert get_error(post_verification(previous_code)) == (400, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected"), [(599, (200, None)), (600, (400, "code_expired"))])
def test_code_is_valid_for_10_minutes(clock, age_seconds, expected):
    code = request_code()
    clock.shift(timedelta(seconds=age_seconds))
    assert get_error(post_verification(code)) == expected


@pytest.mark.parametrize(("failure_count", "expected"), [(4, (200, None)), (5, (400, "code_expired"))])
def test_code_allows_5_attempts(failure_count, expected):
    assert get_error(post_verification(fail_verification(failure_count))) == expected


@pytest.mark.parametrize("code", ["12345", "1234567", "12345a", "١٢٣٤٥٦"])
def test_malformed_code_uses_no_attempt(code):
    request_code()
    assert get_error(post_verification(code)) == (400, "invalid_request")
    assert SignInCode.objects.get().attempt_count == 0


def test_failure_is_the_same_for_known_and_unknown_addresses():
    sign_in()
    assert post_verification("123456", EMAIL).json() == post_verification("123456", "unknown@example.com").json()


def test_new_codes_do_not_reset_the_daily_failure_limit():
    response = post_verification(reach_daily_failure_limit())
    assert get_error(response) == (429, "rate_limited")
    assert response.json()["resetAt"] == "2027-03-11T12:00:00Z"


def test_no_code_is_sent_at_the_daily_failure_limit():
    reach_daily_failure_limit()
    assert get_error(post_code_request()) == (429, "rate_limited")


def test_daily_failure_limit_ends_after_24_hours(clock):
    reach_daily_failure_limit()
    clock.shift(timedelta(days=1))
    assert post_verification(fail_verification(1)).status_code == 200


def test_limits_an_ip_across_addresses():
    statuses = [post_verification("123456", f"user{index}@example.com").status_code for index in range(61)]
    assert statuses == [400] * 60 + [429]


def test_concurrent_verifications_of_one_code_yield_one_token():
    code = request_code()
    errors = run_concurrently(lambda: get_error(post_verification(code)), 20)
    assert Counter(errors) == {(200, None): 1, (400, "code_expired"): 19}


def test_concurrent_wrong_codes_get_5_attempts_in_total():
    wrong_code = build_wrong_code(request_code())
    errors = run_concurrently(lambda: get_error(post_verification(wrong_code)), 20)
    assert Counter(errors) == {(400, "invalid_code"): 5, (400, "code_expired"): 15}


def test_purge_deletes_expired_codes_only(clock):
    request_code("expired@example.com")
    clock.shift(timedelta(minutes=11))
    request_code(EMAIL)
    purge_sign_in_codes()
    assert SignInCode.objects.get().email == EMAIL


@pytest.mark.parametrize(("age_hours", "expected_row_count"), [(23, 1), (25, 0)])
def test_purge_keeps_failures_while_they_count(clock, age_hours, expected_row_count):
    fail_verification(1)
    clock.shift(timedelta(hours=age_hours))
    purge_sign_in_codes()
    assert SignInCode.objects.count() == expected_row_count
