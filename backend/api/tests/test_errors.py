import json

import pytest

from ai.models import DailyUserAttempts
from api.errors import STATUS_BY_ERROR_CODE, ErrorCode
from tests.helpers import get_error, get_used_count

JSON = "application/json"
INVALID_BODIES = {
    "truncated JSON": ('{"text": ', JSON, (400, "malformed_json")),
    "invalid UTF-8": (b'{"text": "\xff"}', JSON, (400, "malformed_json")),
    "deep nesting": ("[" * 100_000, JSON, (400, "malformed_json")),
    "huge integer": ('{"month": ' + "9" * 5000 + "}", JSON, (400, "malformed_json")),
    "empty": ("", JSON, (400, "invalid_request")),
    "null": ("null", JSON, (400, "invalid_request")),
    "array": ("[]", JSON, (400, "invalid_request")),
    "lone surrogate": (
        '{"text": "\\ud83d", "language": "\\ud83d", "email": "\\ud83d"}',
        JSON,
        (400, "invalid_request"),
    ),
    "plain text": ("{}", "text/plain", (415, "unsupported_media_type")),
    "form": ("text=a", "application/x-www-form-urlencoded", (415, "unsupported_media_type")),
    "oversized": (json.dumps({"text": "x" * 256_000}), JSON, (413, "body_too_large")),
}


@pytest.mark.parametrize("path", ["/auth/request-code", "/ai/document"])
@pytest.mark.parametrize(("body", "content_type", "expected"), INVALID_BODIES.values(), ids=INVALID_BODIES)
def test_invalid_body_is_a_4xx_that_uses_no_quota(premium_client, path, body, content_type, expected):
    assert get_error(premium_client.generic("POST", path, body, content_type)) == expected
    assert (get_used_count(premium_client), DailyUserAttempts.objects.count()) == (0, 0)


def test_unknown_path_is_a_json_404(client):
    assert get_error(client.post("/unknown")) == (404, "not_found")


@pytest.mark.parametrize("method", ["GET", "OPTIONS"])
def test_wrong_method_is_a_json_405_that_uses_no_quota(premium_client, method):
    assert get_error(premium_client.generic(method, "/ai/document")) == (405, "method_not_allowed")
    assert get_used_count(premium_client) == 0


def test_disallowed_host_is_a_json_400(client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]
    assert get_error(client.get("/health")) == (400, "invalid_request")


def test_accept_header_does_not_change_the_format(client):
    assert client.get("/health", headers={"Accept": "text/html"}).json() == {"status": "ok"}


def test_responses_are_not_cacheable(premium_client):
    assert "no-store" in premium_client.get("/account").headers["Cache-Control"]


def test_every_error_code_has_a_status():
    assert set(STATUS_BY_ERROR_CODE) == set(ErrorCode)
