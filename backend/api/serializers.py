from typing import Any

from rest_framework import serializers
from rest_framework.request import Request

from api.errors import ERROR_CODES


class ApiErrorSerializer(serializers.Serializer[Any]):
    """The body of every 4xx and 5xx response."""

    code = serializers.ChoiceField(choices=ERROR_CODES)
    message = serializers.CharField(help_text="For developers, in English. Not for display.")
    resetAt = serializers.DateTimeField(
        source="reset_at", required=False, help_text="When the limit or quota resets. Present on 403 and 429."
    )
    fieldErrors = serializers.DictField(
        source="field_errors",
        child=serializers.ListField(child=serializers.CharField()),
        required=False,
        help_text="Messages by field name, for `invalid_request`.",
    )


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(choices=["ok"])


def validate_body(serializer_class: type[serializers.Serializer[Any]], request: Request) -> dict[str, Any]:
    serializer = serializer_class(data=request.data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
