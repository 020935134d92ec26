from typing import cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import User

SESSION_ID_CLAIM = "sid"


def get_session_id(request: Request) -> str:
    return cast(Token, request.auth)[SESSION_ID_CLAIM]


def get_session_user(token: Token) -> User:
    """Return the active user of the token's device session, or raise AuthenticationFailed."""
    try:
        return User.objects.get(sessions=token[SESSION_ID_CLAIM], is_active=True)
    except User.DoesNotExist as error:
        raise AuthenticationFailed from error


class DeviceSessionAuthentication(JWTAuthentication):
    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        return get_session_user(validated_token)


class DeviceSessionScheme(SimpleJWTScheme):
    target_class = "accounts.authentication.DeviceSessionAuthentication"
