import re
import unicodedata

# C0 and C1 controls and bidirectional overrides, none of which belongs in a one-line field.
_CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


def normalize_line(text: str) -> str:
    """Return `text` as one NFC line with single spaces."""
    return " ".join(_CONTROL_CHARACTERS.sub(" ", unicodedata.normalize("NFC", text)).split())


def truncate_line(text: str, max_length: int) -> str:
    line = normalize_line(text)
    return line if len(line) <= max_length else f"{line[: max_length - 1].rstrip()}…"
