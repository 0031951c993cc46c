"""Turns document text into a reminder proposal. The text is never stored, queued or logged."""

import datetime
import re
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal, get_args

import pycountry
from django.utils import timezone

from ai.model_client import ModelReply, request_completion
from ai.prompts import DOCUMENT_PROMPT, format_prompt
from ai.text import normalize_line, truncate_line

Recurrence = Literal["none", "daily", "weekly", "monthly", "yearly"]
# No "health": the app sends no medical document, and the model proposes no health reminder.
ReminderType = Literal["standard", "renewal", "purchase"]
RECURRENCES = get_args(Recurrence)
REMINDER_TYPES = get_args(ReminderType)

MAX_TITLE_LENGTH = 120
MAX_NOTES_LENGTH = 500
MAX_SOURCE_LINE_LENGTH = 300
TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"
AMOUNT_PATTERN = r"^[0-9]{1,12}(\.[0-9]{1,3})?$"


class DocumentReply(ModelReply):
    title: str | None
    date: str | None
    date_source_line: str | None
    time: str | None
    recurrence: Recurrence | None
    type: ReminderType | None
    amount: str | None
    currency: str | None
    amount_source_line: str | None
    notes: str | None


@dataclass(frozen=True)
class DocumentProposal:
    title: str | None
    date: datetime.date | None
    date_source_line: str | None
    time: str | None
    recurrence: Recurrence | None
    type: ReminderType | None
    amount: str | None
    currency: str | None
    amount_source_line: str | None
    notes: str | None


def propose_reminder(text: str, language: str) -> DocumentProposal:
    """Ask the model for a proposal. A value that is not well formed becomes None and the others are kept."""
    data = {"today": timezone.now().date().isoformat(), "document": text}
    reply = request_completion(format_prompt(DOCUMENT_PROMPT, language), data, DocumentReply)

    normalized_text = normalize_line(text)
    date = _parse_date(reply.date)
    amount = _parse_amount(reply.amount)
    return DocumentProposal(
        title=truncate_line(reply.title or "", MAX_TITLE_LENGTH) or None,
        date=date,
        date_source_line=_verify_source_line(reply.date_source_line, normalized_text) if date else None,
        time=_match_pattern(reply.time, TIME_PATTERN),
        recurrence=reply.recurrence,
        type=reply.type,
        amount=amount,
        currency=_parse_currency(reply.currency) if amount else None,
        amount_source_line=_verify_source_line(reply.amount_source_line, normalized_text) if amount else None,
        notes=truncate_line(reply.notes or "", MAX_NOTES_LENGTH) or None,
    )


def _match_pattern(value: str | None, pattern: str) -> str | None:
    return value if value and re.fullmatch(pattern, value) else None


def _parse_date(value: str | None) -> datetime.date | None:
    try:
        date = datetime.date.fromisoformat(value or "")
    except ValueError:
        return None
    # A year outside this range is an OCR error or a placeholder such as 9999-12-31.
    return date if 1970 <= date.year < 2100 else None


def _parse_amount(value: str | None) -> str | None:
    amount = _match_pattern(value, AMOUNT_PATTERN)
    return amount if amount and Decimal(amount) > 0 else None


def _parse_currency(value: str | None) -> str | None:
    currency = pycountry.currencies.get(alpha_3=value or "")
    return str(currency.alpha_3) if currency else None


def _verify_source_line(line: str | None, normalized_text: str) -> str | None:
    """Return `line` only if the document contains it, disregarding whitespace, which models rarely copy exactly."""
    normalized_line = normalize_line(line or "")
    if normalized_line and normalized_line in normalized_text:
        return truncate_line(normalized_line, MAX_SOURCE_LINE_LENGTH)
    return None
