from functools import cached_property

from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from accounts.authentication import get_authenticated_user
from ai.documents import propose_reminder
from ai.permissions import HasDeclaredAge, IsPremium
from ai.quota import get_usage
from ai.serializers import (
    DocumentRequestSerializer,
    DocumentResponseSerializer,
    TripSuggestionsRequestSerializer,
    TripSuggestionsResponseSerializer,
    UsageSerializer,
)
from ai.services import track_model_call
from ai.throttling import MonthlyQuotaThrottle
from ai.trips import suggest_trip_items
from api.errors import ErrorCode
from api.schema import ACCEPT_LANGUAGE_PARAMETER, BODY_ERRORS, describe_errors
from api.serializers import validate_body

ACCESS_ERRORS = (ErrorCode.NOT_AUTHENTICATED, ErrorCode.PREMIUM_REQUIRED, ErrorCode.AGE_DECLARATION_REQUIRED)
MODEL_CALL_ERRORS = (*BODY_ERRORS, *ACCESS_ERRORS, ErrorCode.QUOTA_EXHAUSTED, ErrorCode.DAILY_LIMIT_REACHED)


class AiView(APIView):
    permission_classes = [IsAuthenticated, IsPremium, HasDeclaredAge]


class MeteredAiView(AiView):
    """Charges one unit of quota. DRF runs throttles before validation, so any later exception refunds the unit."""

    @cached_property
    def quota_throttle(self) -> MonthlyQuotaThrottle:
        return MonthlyQuotaThrottle()

    def get_throttles(self) -> list[BaseThrottle]:
        return [self.quota_throttle]

    def handle_exception(self, exc: Exception) -> Response:
        self.quota_throttle.refund_reservation()
        return super().handle_exception(exc)


class UsageView(AiView):
    @extend_schema(operation_id="getUsage", responses={200: UsageSerializer, **describe_errors(*ACCESS_ERRORS)})
    def get(self, request: Request) -> Response:
        """Return the subscription's usage in the current UTC month."""
        return Response(UsageSerializer(get_usage(get_authenticated_user(request))).data)


class TripSuggestionsView(MeteredAiView):
    @extend_schema(
        operation_id="suggestTripItems",
        parameters=[ACCEPT_LANGUAGE_PARAMETER],
        request=TripSuggestionsRequestSerializer,
        responses={200: TripSuggestionsResponseSerializer, **describe_errors(*MODEL_CALL_ERRORS)},
    )
    def post(self, request: Request) -> Response:
        """Propose seasonal items to pack. Only a 200 uses quota."""
        user = get_authenticated_user(request)
        trip = validate_body(TripSuggestionsRequestSerializer, request)
        with track_model_call(user):
            suggestions = suggest_trip_items(**trip, language=get_language_from_request(request))
        return Response(TripSuggestionsResponseSerializer({"suggestions": suggestions, "usage": get_usage(user)}).data)


class DocumentView(MeteredAiView):
    @extend_schema(
        operation_id="analyzeDocument",
        request=DocumentRequestSerializer,
        responses={200: DocumentResponseSerializer, **describe_errors(*MODEL_CALL_ERRORS)},
    )
    def post(self, request: Request) -> Response:
        """Propose a reminder from a document's text, which is not stored. Only a 200 uses quota."""
        user = get_authenticated_user(request)
        document = validate_body(DocumentRequestSerializer, request)
        with track_model_call(user):
            proposal = propose_reminder(**document)
        return Response(DocumentResponseSerializer({"proposal": proposal, "usage": get_usage(user)}).data)
