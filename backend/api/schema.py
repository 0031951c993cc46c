"""Building blocks for the `extend_schema` declarations of the views."""

from collections import defaultdict

from django.conf import settings
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse

from api.errors import STATUS_BY_ERROR_CODE, ErrorCode
from api.serializers import ApiErrorSerializer

BODY_ERRORS = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.MALFORMED_JSON,
    ErrorCode.BODY_TOO_LARGE,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE,
)

ACCEPT_LANGUAGE_PARAMETER = OpenApiParameter(
    "Accept-Language",
    location=OpenApiParameter.HEADER,
    description=f"The interface language: {', '.join(dict(settings.LANGUAGES))}. Any other value selects English.",
)


def describe_errors(*codes: ErrorCode) -> dict[int, OpenApiResponse]:
    """Return one response for each status of `codes`, plus the 500 and 503 that any endpoint can return."""
    codes_by_status = defaultdict(list)
    for code in (*codes, ErrorCode.INTERNAL_ERROR, ErrorCode.SERVICE_UNAVAILABLE):
        codes_by_status[STATUS_BY_ERROR_CODE[code]].append(f"`{code}`")
    return {
        status: OpenApiResponse(ApiErrorSerializer, description=", ".join(names))
        for status, names in sorted(codes_by_status.items())
    }
