from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import services
from accounts.authentication import get_session_id
from accounts.serializers import LoginSerializer, RefreshSerializer, SessionSerializer
from core.serializers import describe_errors


class PublicView(APIView):
    """Ignores the Authorization header, which may hold an expired token."""

    authentication_classes = []
    permission_classes = []

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header, DRF turns a 401 into a 403.
        return "Bearer"


class LoginView(PublicView):
    @extend_schema(
        operation_id="login",
        request=LoginSerializer,
        responses={200: SessionSerializer, **describe_errors(400, 401, 413, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Start a device session."""
        serializer = LoginSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return Response(SessionSerializer(services.log_in(**serializer.validated_data)).data)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshSession",
        request=RefreshSerializer,
        responses={200: SessionSerializer, **describe_errors(400, 401, 413)},
    )
    def post(self, request: Request) -> Response:
        """Renew both tokens. A 401 means that the session has ended."""
        serializer = RefreshSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return Response(SessionSerializer(services.refresh_session(serializer.validated_data["refreshToken"])).data)


class LogoutView(APIView):
    @extend_schema(operation_id="logout", request=None, responses={204: None, **describe_errors(401)})
    def post(self, request: Request) -> Response:
        """Revoke every token of this device session."""
        services.revoke_session(get_session_id(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
