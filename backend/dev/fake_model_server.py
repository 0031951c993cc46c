"""A chat-completions server on loopback that stands in for the model."""

import json
import re
import threading
import time
from collections import deque
from contextlib import suppress
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any, Self

from dev.fake_document_proposal import build_document_reply
from dev.fake_trip_suggestions import build_trip_reply

LANGUAGE_CODES = {"English": "en", "French": "fr", "Spanish": "es"}


class Outcome(StrEnum):
    SUCCEED = "succeed"
    FAIL = "fail"
    REFUSE = "refuse"
    TRUNCATE = "truncate"
    MALFORMED = "malformed"


@dataclass(frozen=True)
class Behavior:
    outcome: Outcome = Outcome.SUCCEED
    delay_seconds: float = 0
    # The HTTP status of Outcome.FAIL.
    failure_status: int = 500
    # Replaces the canned message content.
    content: str | None = None
    # If set, the body is sent one byte at a time with this pause, which defeats a per-read timeout.
    byte_interval_seconds: float = 0


@dataclass(frozen=True)
class RecordedRequest:
    path: str
    authorization: str | None
    body: dict[str, Any]


class FakeModelServer(ThreadingHTTPServer):
    """Serves on a free port while used as a context manager. Assign `behavior` to change the next replies."""

    request_queue_size = 256

    def __init__(self, behavior: Behavior | None = None) -> None:
        super().__init__(("127.0.0.1", 0), _CompletionHandler)
        self.behavior = behavior or Behavior()
        self.requests: deque[RecordedRequest] = deque(maxlen=200)

    @property
    def base_url(self) -> str:
        return f"http://127.0.0.1:{self.server_port}/v1"

    def __enter__(self) -> Self:
        threading.Thread(target=self.serve_forever, daemon=True).start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.shutdown()
        self.server_close()


class _CompletionHandler(BaseHTTPRequestHandler):
    server: FakeModelServer
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True

    def handle(self) -> None:
        # A client that reaches its deadline closes the connection.
        with suppress(ConnectionError):
            super().handle()

    def do_POST(self) -> None:
        request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        behavior = self.server.behavior
        self.server.requests.append(RecordedRequest(self.path, self.headers["Authorization"], request_body))
        time.sleep(behavior.delay_seconds)

        status, response = _build_response(request_body, behavior)
        response_body = json.dumps(response).encode()
        self.send_response(status)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(response_body)))
        self.end_headers()
        chunk_size = 1 if behavior.byte_interval_seconds else len(response_body)
        for offset in range(0, len(response_body), chunk_size):
            self.wfile.write(response_body[offset : offset + chunk_size])
            time.sleep(behavior.byte_interval_seconds)

    def log_message(self, format: str, *args: object) -> None:
        """Keep the access log out of the terminal."""


def _build_response(request_body: dict[str, Any], behavior: Behavior) -> tuple[int, dict[str, Any]]:
    match behavior.outcome:
        case Outcome.FAIL:
            return behavior.failure_status, {
                "error": {"type": "server_error", "message": "The stand-in is set to fail."}
            }
        case Outcome.REFUSE:
            return 200, _build_completion(None, refusal="I can't help with that.")
        case Outcome.MALFORMED:
            return 200, _build_completion('Here is the JSON: {"title": ')
        case Outcome.TRUNCATE:
            return 200, _build_completion(_build_content(request_body), finish_reason="length")
        case Outcome.SUCCEED:
            return 200, _build_completion(behavior.content or _build_content(request_body))


def _build_completion(content: str | None, refusal: str | None = None, finish_reason: str = "stop") -> dict[str, Any]:
    message = {"role": "assistant", "content": content, "refusal": refusal}
    return {"object": "chat.completion", "choices": [{"index": 0, "message": message, "finish_reason": finish_reason}]}


def _build_content(request_body: dict[str, Any]) -> str:
    instructions, user_content = (message["content"] for message in request_body["messages"])
    language = LANGUAGE_CODES[re.findall("|".join(LANGUAGE_CODES), instructions)[0]]
    data = json.loads(user_content)
    if "document" in data:
        return json.dumps(build_document_reply(data["document"], language, date.fromisoformat(data["today"])))
    return json.dumps(build_trip_reply(data["month"], language))
