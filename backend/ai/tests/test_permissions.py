from datetime import timedelta

import pytest

from tests.helpers import get_error, post_document, post_trip, put_age_declaration, put_receipt, sign_in


def get_usage(client):
    return client.get("/ai/usage")


pytestmark = [
    pytest.mark.usefixtures("clock"),
    pytest.mark.parametrize("send_request", [get_usage, post_trip, post_document]),
]


def test_requires_a_token(client, send_request):
    assert get_error(send_request(client)) == (401, "not_authenticated")


def test_requires_a_subscription(send_request):
    client = sign_in()
    put_age_declaration(client)
    assert get_error(send_request(client)) == (403, "premium_required")


def test_rejects_a_lapsed_subscription(premium_client, clock, send_request):
    put_receipt(premium_client, lifetime=timedelta(days=1))
    clock.shift(timedelta(days=1))
    assert get_error(send_request(premium_client)) == (403, "premium_required")


def test_requires_the_age_declaration(model_server, send_request):
    client = sign_in()
    put_receipt(client)
    assert get_error(send_request(client)) == (403, "age_declaration_required")
    assert not model_server.requests


def test_denial_carries_the_reset_time(send_request):
    assert send_request(sign_in()).json()["resetAt"] == "2027-04-01T00:00:00Z"
