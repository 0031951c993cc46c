"""Renders every failure, inside or outside a DRF view, in the shape of `ApiErrorSerializer`."""

import logging
import math
from typing import Any

import kombu.exceptions
import redis
from django import db
from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.http import HttpRequest, JsonResponse
from django.utils import timezone
from rest_framework import exceptions

from api.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode
from api.serializers import ApiErrorSerializer

logger = logging.getLogger(__name__)


def build_error_response(error: ApiError, **extra_fields: object) -> JsonResponse:
    status = STATUS_BY_ERROR_CODE[error.code]
    body = {"code": error.code, "message": error.message, **extra_fields}
    headers = {}
    if error.reset_at is not None:
        body["reset_at"] = error.reset_at
        if status == 429:
            headers["Retry-After"] = str(max(1, math.ceil((error.reset_at - timezone.now()).total_seconds())))
    if status == 401:
        headers["WWW-Authenticate"] = 'Bearer realm="api"'
    return JsonResponse(ApiErrorSerializer(body).data, status=status, headers=headers)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    """Return None for an unexpected `exception`, so that Django logs it and calls `handle_server_error`."""
    match exception:
        case ApiError():
            error = exception
        case exceptions.ValidationError():
            error = ApiError(ErrorCode.INVALID_REQUEST, "The request body is invalid.")
            return build_error_response(error, field_errors=exception.detail)
        case exceptions.ParseError():
            error = ApiError(ErrorCode.MALFORMED_JSON, "The request body is not valid JSON.")
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            error = ApiError(ErrorCode.NOT_AUTHENTICATED, "The bearer token is missing, expired or revoked.")
        case exceptions.MethodNotAllowed():
            error = ApiError(ErrorCode.METHOD_NOT_ALLOWED, str(exception.detail))
        case exceptions.UnsupportedMediaType():
            error = ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE, "Content-Type must be application/json.")
        case RequestDataTooBig():
            error = ApiError(
                ErrorCode.BODY_TOO_LARGE, f"The request body exceeds {settings.DATA_UPLOAD_MAX_MEMORY_SIZE} bytes."
            )
        case db.OperationalError() | redis.RedisError() | kombu.exceptions.OperationalError():
            logger.error("The database, cache or broker is unavailable.", exc_info=exception)
            error = ApiError(ErrorCode.SERVICE_UNAVAILABLE, "A backing service is unavailable.")
        case _:
            return None
    return build_error_response(error)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, "The request line or a header is invalid."))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.NOT_FOUND, "No endpoint matches the request path."))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "An unexpected error occurred."))
