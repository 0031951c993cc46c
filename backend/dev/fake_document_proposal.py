"""A few regular expressions that imitate a model reading an ordinary document, quoting its real lines."""

import re
from collections.abc import Iterator
from contextlib import suppress
from datetime import date
from decimal import Decimal

MONTH_PATTERNS = [
    "january|janvier|enero|jan",
    "february|f[ée]vrier|febrero|feb",
    "march|mars|marzo|mar",
    "april|avril|abril|apr",
    "may|mai|mayo",
    "june|juin|junio|jun",
    "july|juillet|julio|jul",
    "august|ao[uû]t|agosto|aug",
    "september|septembre|septiembre|sept?",
    "october|octobre|octubre|oct",
    "november|novembre|noviembre|nov",
    "december|d[ée]cembre|diciembre|dec",
]
MONTH = rf"(?P<month>{'|'.join(MONTH_PATTERNS)})\b"
DATE_PATTERNS = [
    r"\b(?P<year>\d{4})-(?P<month>\d\d)-(?P<day>\d\d)\b",
    r"\b(?P<day>\d\d?)[/.-](?P<month>\d\d?)[/.-](?P<year>\d{4})\b",
    r"\b(?P<month>\d\d?)/(?P<day>1[3-9]|[23]\d)/(?P<year>\d{4})\b",
    rf"\b(?P<day>\d\d?)(?:er|st|nd|rd|th)? (?:de )?{MONTH}(?: (?:de )?(?P<year>\d{{4}}))?",
    rf"\b{MONTH} (?P<day>\d\d?)\b(?:,? (?P<year>\d{{4}}))?",
]
AMOUNT_PATTERN = r"(?<![\d.,])(?P<units>\d{1,3}(?:[\s.,]\d{3}){1,3}|\d{1,9})[.,](?P<cents>\d\d)(?![\d]|[.,]\d)"
TOTAL_PATTERN = r"total|\bdue\b|payer|pagar|montant|importe|amount|premium|\bprim[ae]\b|cotisation|pri(ce|x)|precio"
DEADLINE_PATTERN = r"\bdue\b|\bby\b|before|until|[ée]ch[ée]ance|avant|limite|jusqu|vencimiento|antes|hasta|ren[eo]"
CURRENCY_PATTERNS = {"EUR": r"€|\bEUR", "GBP": r"£|\bGBP", "CHF": r"\bCHF", "USD": r"\$|\bUSD"}
TYPE_PATTERNS = {"purchase": r"warranty|garant[ií][ea]\b(?!s)", "renewal": r"renew|renouvel|reconduc|renova|renuev"}
MONTHLY_PATTERN = r"monthly|every month|per month|mensu[ae]l|par mois|chaque mois|cada mes|al mes"

TITLES = {
    "standard": {"en": "Pay {issuer}", "fr": "Payer {issuer}", "es": "Pagar a {issuer}"},
    "renewal": {"en": "{issuer} renewal", "fr": "Renouvellement {issuer}", "es": "Renovación de {issuer}"},
    "purchase": {"en": "{issuer} warranty", "fr": "Garantie {issuer}", "es": "Garantía de {issuer}"},
}
NOTES = {
    "standard": {
        "en": "Check whether it is paid by direct debit.",
        "fr": "Vérifiez si le paiement se fait par prélèvement.",
        "es": "Comprueba si el pago está domiciliado.",
    },
    "renewal": {
        "en": "Check the notice period before it renews.",
        "fr": "Vérifiez le délai de préavis avant le renouvellement.",
        "es": "Comprueba el plazo de preaviso antes de la renovación.",
    },
    "purchase": {
        "en": "Keep the proof of purchase.",
        "fr": "Conservez la preuve d’achat.",
        "es": "Conserva el justificante de compra.",
    },
}


def build_document_reply(text: str, language: str, today: date) -> dict[str, str | None]:
    lines = [line.strip() for line in text.splitlines() if line.strip()] or [""]
    reminder_type = _find_key(TYPE_PATTERNS, text) or "standard"
    issuer = re.split(r" [-–—|] |,", lines[0])[0][:40].strip()

    dates = [(_has_match(DEADLINE_PATTERN, line), value, line) for line in lines for value in _find_dates(line, today)]
    _, due_date, date_line = max(dates, default=(False, None, None))
    amounts = [(_has_match(TOTAL_PATTERN, line), value, line) for line in lines for value in _find_amounts(line)]
    _, amount, amount_line = max(amounts, default=(False, None, None))

    recurrence = "monthly" if _has_match(MONTHLY_PATTERN, text) else "none"
    return {
        "title": TITLES[reminder_type][language].format(issuer=issuer),
        "date": due_date.isoformat() if due_date else None,
        "date_source_line": date_line,
        "time": None,
        "recurrence": "yearly" if reminder_type == "renewal" else recurrence,
        "type": reminder_type,
        "amount": str(amount) if amount else None,
        "currency": _find_key(CURRENCY_PATTERNS, text),
        "amount_source_line": amount_line,
        "notes": NOTES[reminder_type][language],
    }


def _has_match(pattern: str, text: str) -> bool:
    return re.search(pattern, text, re.IGNORECASE) is not None


def _find_key(patterns: dict[str, str], text: str) -> str | None:
    return next((key for key, pattern in patterns.items() if _has_match(pattern, text)), None)


def _find_dates(line: str, today: date) -> Iterator[date]:
    for pattern in DATE_PATTERNS:
        for match in re.finditer(pattern, line, re.IGNORECASE):
            # The patterns also match impossible dates, such as 31/02.
            with suppress(ValueError):
                yield date(int(match["year"] or today.year), _parse_month(match["month"]), int(match["day"]))


def _parse_month(month: str) -> int:
    for number, pattern in enumerate(MONTH_PATTERNS, start=1):
        if re.fullmatch(pattern, month, re.IGNORECASE):
            return number
    return int(month)


def _find_amounts(line: str) -> Iterator[Decimal]:
    for match in re.finditer(AMOUNT_PATTERN, line):
        units = re.sub(r"\D", "", match["units"])
        yield Decimal(f"{units}.{match['cents']}")
