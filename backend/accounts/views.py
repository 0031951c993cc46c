from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import services
from accounts.authentication import get_authenticated_user
from accounts.rate_limits import limit_code_requests, limit_receipt_checks, limit_verifications
from accounts.serializers import (
    AccountSerializer,
    AgeDeclarationRequestSerializer,
    CodeRequestSerializer,
    ReceiptRequestSerializer,
    SessionSerializer,
    VerifyRequestSerializer,
)
from api.errors import ErrorCode
from api.schema import ACCEPT_LANGUAGE_PARAMETER, BODY_ERRORS, describe_errors
from api.serializers import validate_body
from api.views import PublicView


class RequestCodeView(PublicView):
    @extend_schema(
        operation_id="requestCode",
        parameters=[ACCEPT_LANGUAGE_PARAMETER],
        request=CodeRequestSerializer,
        responses={204: None, **describe_errors(*BODY_ERRORS, ErrorCode.RATE_LIMITED)},
    )
    def post(self, request: Request) -> Response:
        """Mail a six-digit code, which replaces any earlier one. The response is the same for unknown addresses."""
        email = validate_body(CodeRequestSerializer, request)["email"]
        limit_code_requests(request, email)
        services.request_code(email, get_language_from_request(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyView(PublicView):
    @extend_schema(
        operation_id="verifyCode",
        request=VerifyRequestSerializer,
        responses={
            200: SessionSerializer,
            **describe_errors(*BODY_ERRORS, ErrorCode.INVALID_CODE, ErrorCode.CODE_EXPIRED, ErrorCode.RATE_LIMITED),
        },
    )
    def post(self, request: Request) -> Response:
        """Exchange a code for a session token. The first sign-in creates the account."""
        body = validate_body(VerifyRequestSerializer, request)
        limit_verifications(request)
        return Response(SessionSerializer(services.sign_in(**body)).data)


class SignOutView(APIView):
    @extend_schema(
        operation_id="signOut", request=None, responses={204: None, **describe_errors(ErrorCode.NOT_AUTHENTICATED)}
    )
    def post(self, request: Request) -> Response:
        """Revoke every token of the account."""
        services.sign_out(get_authenticated_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(
        operation_id="getAccount", responses={200: AccountSerializer, **describe_errors(ErrorCode.NOT_AUTHENTICATED)}
    )
    def get(self, request: Request) -> Response:
        """Return the age declaration and subscription state that the server holds."""
        return Response(AccountSerializer(request.user).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None, **describe_errors(ErrorCode.NOT_AUTHENTICATED)})
    def delete(self, request: Request) -> Response:
        """Delete the account. The subscription keeps its usage count."""
        services.delete_account(get_authenticated_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AgeDeclarationView(APIView):
    @extend_schema(
        operation_id="setAgeDeclaration",
        request=AgeDeclarationRequestSerializer,
        responses={200: AccountSerializer, **describe_errors(*BODY_ERRORS, ErrorCode.NOT_AUTHENTICATED)},
    )
    def put(self, request: Request) -> Response:
        """Store or withdraw the declaration that the user is at least 16."""
        user = get_authenticated_user(request)
        services.set_age_declaration(user, **validate_body(AgeDeclarationRequestSerializer, request))
        return Response(AccountSerializer(user).data)


class ReceiptView(APIView):
    @extend_schema(
        operation_id="submitReceipt",
        request=ReceiptRequestSerializer,
        responses={
            200: AccountSerializer,
            **describe_errors(
                *BODY_ERRORS, ErrorCode.INVALID_RECEIPT, ErrorCode.NOT_AUTHENTICATED, ErrorCode.RATE_LIMITED
            ),
        },
    )
    def put(self, request: Request) -> Response:
        """Verify a store receipt and link its subscription to the account. An expired one gives `premium: false`."""
        user = get_authenticated_user(request)
        receipt = validate_body(ReceiptRequestSerializer, request)["receipt"]
        limit_receipt_checks(request)
        services.link_subscription(user, receipt)
        return Response(AccountSerializer(user).data)
