import re
from typing import Any

from django.conf import settings
from rest_framework import serializers
from rest_framework.validators import ProhibitSurrogateCharactersValidator

from ai import documents, trips

MAX_DOCUMENT_LENGTH = 20_000

_SURROGATE = re.compile(r"[\ud800-\udfff]")


class RegexSurrogateValidator(ProhibitSurrogateCharactersValidator):
    """The same check as its base class, whose Python loop over each character takes milliseconds for a document."""

    def __call__(self, value: str) -> None:
        if match := _SURROGATE.search(value):
            super().__call__(match[0])


class DocumentTextField(serializers.CharField):
    """Replaces NUL, which PDF extraction yields for unmapped glyphs and CharField would reject."""

    def __init__(self) -> None:
        super().__init__(min_length=1, max_length=MAX_DOCUMENT_LENGTH)
        self.validators = [
            RegexSurrogateValidator() if isinstance(validator, ProhibitSurrogateCharactersValidator) else validator
            for validator in self.validators
        ]

    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).replace("\x00", " ").strip()


class UsageSerializer(serializers.Serializer[Any]):
    periodStart = serializers.DateField(source="period_start")
    used = serializers.IntegerField(min_value=0)
    limit = serializers.IntegerField(min_value=0)
    resetAt = serializers.DateTimeField(source="reset_at")


class TripSuggestionsRequestSerializer(serializers.Serializer[Any]):
    destination = serializers.CharField(min_length=1, max_length=200)
    startDate = serializers.DateField(source="start_date")
    endDate = serializers.DateField(source="end_date", help_text="Not before `startDate`.")
    month = serializers.IntegerField(
        min_value=1, max_value=12, required=False, help_text="The trip's main month. Defaults to that of `startDate`."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end_date"] < attrs["start_date"]:
            raise serializers.ValidationError({"endDate": "endDate must not be before startDate."})
        return attrs


class TripSuggestionSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(max_length=trips.MAX_TEXT_LENGTH, help_text="The checklist item.")
    reason = serializers.CharField(max_length=trips.MAX_REASON_LENGTH, help_text="Why it suits the trip. May be empty.")


class TripSuggestionsResponseSerializer(serializers.Serializer[Any]):
    suggestions = TripSuggestionSerializer(many=True, help_text="Empty if the model does not know the destination.")
    usage = UsageSerializer()


class DocumentRequestSerializer(serializers.Serializer[Any]):
    text = DocumentTextField()
    language = serializers.ChoiceField(choices=settings.LANGUAGES, help_text="The language of the proposal.")


class DocumentProposalSerializer(serializers.Serializer[Any]):
    """A value is null when the document does not state it. A source line is null unless the text contains it."""

    title = serializers.CharField(max_length=documents.MAX_TITLE_LENGTH, allow_null=True)
    date = serializers.DateField(
        allow_null=True,
        help_text="The due date; for `renewal` the renewal date; for `purchase` the last day of the warranty.",
    )
    dateSourceLine = serializers.CharField(
        source="date_source_line", max_length=documents.MAX_SOURCE_LINE_LENGTH, allow_null=True
    )
    time = serializers.RegexField(documents.TIME_PATTERN, allow_null=True, help_text="HH:mm.")
    recurrence = serializers.ChoiceField(choices=documents.RECURRENCES, allow_null=True)
    type = serializers.ChoiceField(choices=documents.REMINDER_TYPES, allow_null=True)
    amount = serializers.RegexField(
        documents.AMOUNT_PATTERN, allow_null=True, help_text='A positive decimal in major units, such as "84.20".'
    )
    currency = serializers.RegexField(r"^[A-Z]{3}$", allow_null=True, help_text="The ISO 4217 code of `amount`.")
    amountSourceLine = serializers.CharField(
        source="amount_source_line", max_length=documents.MAX_SOURCE_LINE_LENGTH, allow_null=True
    )
    notes = serializers.CharField(max_length=documents.MAX_NOTES_LENGTH, allow_null=True)


class DocumentResponseSerializer(serializers.Serializer[Any]):
    proposal = DocumentProposalSerializer()
    usage = UsageSerializer()
