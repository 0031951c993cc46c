"""A client for the chat-completions protocol, with a total deadline and no retries.

Requests and replies hold document text. No exception message or log line of this module may include either.
"""

import json
import time
from collections.abc import Mapping
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from typing import TypeVar

import httpx
from django.conf import settings
from pydantic import BaseModel, ConfigDict, Field, ValidationError

MAX_RESPONSE_BYTES = 256_000

# Threads start on demand. The bound only has to exceed the number of request threads in the process.
_executor = ThreadPoolExecutor(max_workers=256, thread_name_prefix="model-call")
_http_client = httpx.Client(limits=httpx.Limits(max_connections=None, max_keepalive_connections=20))


class ModelError(Exception):
    """The model produced no usable reply. The message is safe to log."""


class ModelReply(BaseModel):
    """Base of the reply schemas. Strict structured output needs closed objects, but extra keys are only ignored."""

    model_config = ConfigDict(coerce_numbers_to_str=True, json_schema_extra={"additionalProperties": False})


ReplyT = TypeVar("ReplyT", bound=ModelReply)


class _Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


def request_completion(instructions: str, data: Mapping[str, object], reply_type: type[ReplyT]) -> ReplyT:
    """Send `instructions` as the system message and `data` as JSON, so that user text cannot leave its string."""
    request_body = {
        "model": settings.AI_MODEL,
        "messages": [
            {"role": "system", "content": instructions},
            {"role": "user", "content": json.dumps(data, ensure_ascii=False)},
        ],
        "response_format": {"type": "json_schema", "json_schema": _build_json_schema(reply_type)},
    }
    timeout = settings.AI_TIMEOUT_SECONDS
    try:
        # httpx timeouts apply to each read and not to DNS. Waiting on another thread bounds the whole call.
        response_body = _executor.submit(_post_completion, request_body, timeout).result(timeout)
    except (TimeoutError, httpx.TimeoutException):
        raise ModelError(f"no reply within {timeout} s") from None
    except httpx.HTTPError as error:
        raise ModelError(f"transport error {type(error).__name__}") from None
    return _parse_reply(response_body, reply_type)


@cache
def _build_json_schema(reply_type: type[ModelReply]) -> dict[str, object]:
    return {"name": reply_type.__name__, "strict": True, "schema": reply_type.model_json_schema()}


def _post_completion(request_body: Mapping[str, object], timeout: float) -> bytes:
    deadline = time.monotonic() + timeout
    url = f"{settings.AI_BASE_URL.rstrip('/')}/chat/completions"
    headers = {"Authorization": f"Bearer {settings.AI_API_KEY}"}
    with _http_client.stream("POST", url, json=request_body, headers=headers, timeout=timeout) as response:
        if response.status_code != httpx.codes.OK:
            raise ModelError(f"HTTP status {response.status_code}")
        response_body = bytearray()
        for chunk in response.iter_bytes():
            response_body += chunk
            if len(response_body) > MAX_RESPONSE_BYTES:
                raise ModelError(f"response exceeds {MAX_RESPONSE_BYTES} bytes")
            # The caller has stopped waiting; this releases the thread and the connection.
            if time.monotonic() > deadline:
                raise TimeoutError
        return bytes(response_body)


def _parse_reply(response_body: bytes, reply_type: type[ReplyT]) -> ReplyT:
    try:
        choice = _Completion.model_validate_json(response_body).choices[0]
        if choice.message.refusal:
            raise ModelError("the model refused")
        if choice.finish_reason != "stop":
            raise ModelError(f"finish_reason is {choice.finish_reason[:30]!r}")
        return reply_type.model_validate_json(choice.message.content or "")
    except ValidationError as error:
        # The exception's own text quotes the input.
        raise ModelError(f"reply does not match {error.title}") from None
