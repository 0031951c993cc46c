from typing import Any

from rest_framework import serializers


class NormalizedEmailField(serializers.EmailField):
    """Ignores case and surrounding whitespace."""

    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class CodeRequestSerializer(serializers.Serializer[Any]):
    email = NormalizedEmailField()


class VerifyRequestSerializer(serializers.Serializer[Any]):
    email = NormalizedEmailField()
    code = serializers.RegexField(r"^[0-9]{6}$")


class AgeDeclarationRequestSerializer(serializers.Serializer[Any]):
    ageDeclared16 = serializers.BooleanField(source="has_declared_age")


class ReceiptRequestSerializer(serializers.Serializer[Any]):
    receipt = serializers.CharField(help_text="The store's receipt or purchase token, opaque to the app.")


class AccountSerializer(serializers.Serializer[Any]):
    email = serializers.CharField()
    ageDeclared16 = serializers.BooleanField(source="has_declared_age")
    premium = serializers.BooleanField(source="is_premium")
    premiumExpiresAt = serializers.DateTimeField(source="subscription.expires_at", allow_null=True)


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField(help_text="Send as `Authorization: Bearer <token>`.")
    expiresAt = serializers.DateTimeField(source="expires_at")
    account = AccountSerializer(source="user")
