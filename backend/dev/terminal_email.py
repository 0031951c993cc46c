from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend


class TerminalEmailBackend(BaseEmailBackend):
    """Prints mails to stdout without the MIME headers and encodings of Django's console backend."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            print(f"\nTo: {', '.join(message.to)}\nSubject: {message.subject}\n\n{message.body}", flush=True)
        return len(email_messages)
