import json
import logging

import pytest

from dev.fake_model_server import Behavior, Outcome
from tests.helpers import get_error, get_used_count, post_document, post_trip

FAILURES = {
    "provider 500": Behavior(Outcome.FAIL),
    "provider 401": Behavior(Outcome.FAIL, failure_status=401),
    "provider 429": Behavior(Outcome.FAIL, failure_status=429),
    "not a completion": Behavior(Outcome.FAIL, failure_status=200),
    "refusal": Behavior(Outcome.REFUSE),
    "truncation": Behavior(Outcome.TRUNCATE),
    "malformed JSON": Behavior(Outcome.MALFORMED),
    "missing keys": Behavior(content="{}"),
    "array": Behavior(content="[]"),
    "oversized": Behavior(content=json.dumps({"suggestions": [], "padding": "x" * 300_000})),
}


@pytest.mark.parametrize("send_request", [post_trip, post_document])
@pytest.mark.parametrize("behavior", FAILURES.values(), ids=FAILURES)
def test_failure_is_a_refunded_503_without_retry(premium_client, model_server, behavior, send_request):
    model_server.behavior = behavior
    assert get_error(send_request(premium_client)) == (503, "service_unavailable")
    assert (len(model_server.requests), get_used_count(premium_client)) == (1, 0)


@pytest.mark.parametrize(
    "behavior", [Behavior(delay_seconds=2), Behavior(byte_interval_seconds=0.01)], ids=["silent", "slow body"]
)
def test_deadline_covers_the_whole_call(premium_client, model_server, settings, caplog, behavior):
    settings.AI_TIMEOUT_SECONDS = 0.2
    model_server.behavior = behavior
    assert get_error(post_trip(premium_client)) == (503, "service_unavailable")
    assert "no reply within 0.2 s" in caplog.text
    assert get_used_count(premium_client) == 0


def test_unreachable_provider_is_a_503(premium_client, settings, closed_port):
    settings.AI_BASE_URL = f"http://127.0.0.1:{closed_port}/v1"
    assert get_error(post_trip(premium_client)) == (503, "service_unavailable")


def test_uses_the_configured_address_model_and_key(premium_client, model_server, settings):
    settings.AI_BASE_URL, settings.AI_MODEL, settings.AI_API_KEY = f"{model_server.base_url}/", "model-1", "key-1"
    post_trip(premium_client)
    request = model_server.requests[0]
    assert request.path == "/v1/chat/completions"
    assert (request.body["model"], request.authorization) == ("model-1", "Bearer key-1")


@pytest.mark.parametrize("send_request", [post_trip, post_document])
def test_reply_schema_is_valid_for_strict_mode(premium_client, model_server, send_request):
    send_request(premium_client)
    schema = model_server.requests[0].body["response_format"]["json_schema"]["schema"]
    for definition in [schema, *schema.get("$defs", {}).values()]:
        assert definition["additionalProperties"] is False
        assert definition["required"] == list(definition["properties"])


def test_sends_nothing_about_the_account(premium_client, model_server):
    post_document(premium_client)
    assert list(json.loads(model_server.requests[0].body["messages"][1]["content"])) == ["today", "document"]
    assert list(model_server.requests[0].body) == ["model", "messages", "response_format"]


@pytest.mark.parametrize("behavior", [Behavior(), Behavior(Outcome.FAIL), Behavior(content='{"title": ["PRIVATE"]}')])
def test_document_text_is_never_logged(premium_client, model_server, caplog, behavior):
    caplog.set_level(logging.DEBUG)
    model_server.behavior = behavior
    post_document(premium_client, "PRIVATE total 12.00 EUR")
    assert caplog.records
    assert "PRIVATE" not in caplog.text
