from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_session_id
from accounts.serializers import IdentifierSerializer, SessionSerializer
from accounts.services import issue_tokens
from accounts.views import PublicView
from administration import passwords
from administration.serializers import CodeRedemptionSerializer, PasswordChangeSerializer
from centres.scope import get_scope
from core.serializers import describe_errors


class ResetRequestView(PublicView):
    @extend_schema(
        operation_id="requestResetCode",
        request=IdentifierSerializer,
        responses={204: None, **describe_errors(400, 413, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Mail a reset code if the account exists and has an e-mail address. The response is the same either way."""
        serializer = IdentifierSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        passwords.request_reset_code(**serializer.validated_data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CodeRedemptionView(PublicView):
    @extend_schema(
        operation_id="redeemCode",
        request=CodeRedemptionSerializer,
        responses={200: SessionSerializer, **describe_errors(400, 413, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Set a password with an invitation or a reset code, end the other sessions, and start a new one."""
        serializer = CodeRedemptionSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return Response(SessionSerializer(passwords.redeem_code(**serializer.validated_data)).data)


class PasswordChangeView(APIView):
    @extend_schema(
        operation_id="changePassword",
        request=PasswordChangeSerializer,
        responses={200: SessionSerializer, **describe_errors(400, 401, 413, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Replace the password, end the other sessions, and renew this one's tokens."""
        serializer = PasswordChangeSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        user = get_scope(request).user
        session_id = get_session_id(request)
        passwords.change_password(user, session_id, **serializer.validated_data)
        return Response(SessionSerializer(issue_tokens(user, session_id)).data)
