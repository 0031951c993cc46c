import json

import pytest

from dev.fake_model_server import Behavior
from tests.helpers import get_error, get_used_count, post_trip


@pytest.fixture
def get_suggestion_texts(premium_client, model_server):
    def request_suggestions(reply_texts):
        suggestions = [{"text": text, "reason": "Cold"} for text in reply_texts]
        model_server.behavior = Behavior(content=json.dumps({"suggestions": suggestions}))
        return [suggestion["text"] for suggestion in post_trip(premium_client).json()["suggestions"]]

    return request_suggestions


def test_returns_suggestions_with_reasons(premium_client):
    expected = {"text": "Warm coat", "reason": "Days are usually cold at this time of year."}
    assert post_trip(premium_client).json()["suggestions"][0] == expected


@pytest.mark.parametrize(("language", "expected"), [("fr-FR", "Manteau chaud"), ("es", "Abrigo"), ("de", "Warm coat")])
def test_asks_for_the_accepted_language(premium_client, language, expected):
    assert post_trip(premium_client, language).json()["suggestions"][0]["text"] == expected


@pytest.mark.parametrize(("fields", "expected_month"), [({}, 12), ({"month": 1}, 1)])
def test_sends_the_trip_as_data(premium_client, model_server, fields, expected_month):
    post_trip(premium_client, **fields)
    expected = {"destination": "Oslo", "start_date": "2027-12-20", "end_date": "2028-01-03", "month": expected_month}
    assert json.loads(model_server.requests[0].body["messages"][1]["content"]) == expected


def test_accepts_a_day_trip(premium_client):
    assert post_trip(premium_client, startDate="2027-05-01", endDate="2027-05-01").status_code == 200


def test_drops_blank_and_duplicate_suggestions(get_suggestion_texts):
    assert get_suggestion_texts(["Scarf", " ", "SCARF ", "Hat"]) == ["Scarf", "Hat"]


def test_returns_at_most_12_suggestions(get_suggestion_texts):
    assert len(get_suggestion_texts([f"Item {index}" for index in range(30)])) == 12


def test_unknown_destination_has_no_suggestions(get_suggestion_texts):
    assert get_suggestion_texts([]) == []


@pytest.mark.parametrize(
    ("field", "value"),
    [("endDate", "2027-12-19"), ("startDate", "2027-02-30"), ("destination", " "), ("month", 13)],
)
def test_invalid_field_uses_no_quota(premium_client, model_server, field, value):
    response = post_trip(premium_client, **{field: value})
    assert get_error(response) == (400, "invalid_request")
    assert list(response.json()["fieldErrors"]) == [field]
    assert (len(model_server.requests), get_used_count(premium_client)) == (0, 0)
