from dataclasses import dataclass
from datetime import date

from ai.model_client import ModelReply, request_completion
from ai.prompts import TRIP_PROMPT, format_prompt
from ai.text import truncate_line

MAX_SUGGESTION_COUNT = 12
MAX_TEXT_LENGTH = 80
MAX_REASON_LENGTH = 160


class SuggestionReply(ModelReply):
    text: str
    reason: str


class TripReply(ModelReply):
    suggestions: list[SuggestionReply]


@dataclass(frozen=True)
class TripSuggestion:
    text: str
    reason: str


def suggest_trip_items(
    *, destination: str, start_date: date, end_date: date, language: str, month: int | None = None
) -> list[TripSuggestion]:
    """Ask the model for packing ideas, and drop blank and duplicate ones."""
    data = {
        "destination": destination,
        "start_date": start_date.isoformat(),
        "end_date": end_date.isoformat(),
        "month": month or start_date.month,
    }
    reply = request_completion(format_prompt(TRIP_PROMPT, language), data, TripReply)

    suggestions_by_text: dict[str, TripSuggestion] = {}
    for item in reply.suggestions:
        if text := truncate_line(item.text, MAX_TEXT_LENGTH):
            suggestion = TripSuggestion(text, truncate_line(item.reason, MAX_REASON_LENGTH))
            suggestions_by_text.setdefault(text.casefold(), suggestion)
    return list(suggestions_by_text.values())[:MAX_SUGGESTION_COUNT]
