from dataclasses import dataclass
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.authentication import SESSION_ID_CLAIM, get_session_user
from accounts.models import DeviceSession, User
from accounts.selectors import find_user
from accounts.throttling import LOGIN_LIMIT, get_account_subject


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str
    user: User


def log_in(identifier: str, password: str) -> SessionTokens:
    user = _verify_credentials(identifier, password)
    with transaction.atomic():
        # Hashing takes long enough for a new password to revoke the sessions meanwhile, which would miss this one.
        unchanged_user = User.objects.filter(id=user.id, password=user.password, is_active=True)
        if not unchanged_user.select_for_update(no_key=True).exists():
            raise AuthenticationFailed
        return start_session(user)


def _verify_credentials(identifier: str, password: str) -> User:
    """Return the active user. An unknown identifier gets the same error, delay and throttling as a wrong password."""
    user = find_user(identifier)
    subject = get_account_subject(identifier, user)
    LOGIN_LIMIT.count_attempt(subject)
    if user is None:
        make_password(password)
        raise AuthenticationFailed
    if not user.check_password(password) or not user.is_active:
        raise AuthenticationFailed
    LOGIN_LIMIT.reset(subject)
    return user


def start_session(user: User) -> SessionTokens:
    return issue_tokens(user, str(DeviceSession.objects.create(user=user).id))


def refresh_session(encoded_token: str) -> SessionTokens:
    """Issue new tokens. encoded_token stays valid, so a refresh whose response was lost can be repeated."""
    try:
        token = RefreshToken(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise AuthenticationFailed from error
    return issue_tokens(get_session_user(token), token[SESSION_ID_CLAIM])


def revoke_session(session_id: UUID | str) -> None:
    DeviceSession.objects.filter(id=session_id).delete()


def revoke_sessions(user: User, kept_session_id: UUID | str | None = None) -> None:
    sessions = DeviceSession.objects.filter(user=user)
    (sessions.exclude(id=kept_session_id) if kept_session_id else sessions).delete()


def deactivate_user(user: User) -> None:
    """Also revoke her sessions, so that reactivation does not restore the tokens of a lost phone."""
    user.is_active = False
    user.save(update_fields=["is_active", "changed_at"])
    revoke_sessions(user)


def issue_tokens(user: User, session_id: str) -> SessionTokens:
    refresh_token = RefreshToken.for_user(user)
    refresh_token[SESSION_ID_CLAIM] = session_id
    return SessionTokens(str(refresh_token.access_token), str(refresh_token), user)
