"""Sets, resets and changes passwords. No outcome tells an anonymous caller whether an account exists."""

import logging
from datetime import timedelta

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction
from kombu.exceptions import OperationalError

from accounts.identifiers import normalize_identifier
from accounts.models import User
from accounts.selectors import find_user
from accounts.services import SessionTokens, revoke_sessions, start_session
from accounts.throttling import LOGIN_LIMIT, AttemptLimit, get_account_subject
from administration.codes import count_code_attempt, is_valid_code, reset_code_attempts, revoke_codes
from administration.tasks import REDACTION_OPTIONS, send_reset_code
from core.errors import InvalidError, UnavailableError
from core.signals import announce_changes

logger = logging.getLogger(__name__)

RESET_REQUEST_LIMIT = AttemptLimit("reset-request", max_attempts=3, window=timedelta(minutes=15))
PASSWORD_CHANGE_LIMIT = AttemptLimit("password-change", max_attempts=10, window=timedelta(minutes=15))


def request_reset_code(identifier: str) -> None:
    # Counted per identifier: one count per account would show that a phone number and an address belong together.
    RESET_REQUEST_LIMIT.count_attempt(normalize_identifier(identifier))
    try:
        send_reset_code.apply_async((identifier,), **REDACTION_OPTIONS)
    except OperationalError as error:
        logger.exception("The broker is unreachable, so a reset request was not queued.")
        raise UnavailableError from error


def redeem_code(identifier: str, code: str, password: str) -> SessionTokens:
    """Set the password and start a session. A wrong code and an unknown identifier get the same errors."""
    _check_strength(password)
    found_user = find_user(identifier)
    count_code_attempt(get_account_subject(identifier, found_user))
    with transaction.atomic():
        # The lock keeps two concurrent requests from both using the code.
        user = _lock_user(found_user) if found_user else None
        if user is None or not is_valid_code(user, code):
            raise InvalidError({"code": ["invalid"]})
        _replace_password(user, password, kept_session_id=None)
        return start_session(user)


def change_password(user: User, session_id: str, current_password: str, password: str) -> None:
    """Replace the password, and revoke every session but session_id."""
    _check_strength(password)
    PASSWORD_CHANGE_LIMIT.count_attempt(str(user.id))
    with transaction.atomic():
        locked_user = _lock_user(user)
        if not locked_user.check_password(current_password):
            raise InvalidError({"currentPassword": ["invalid"]})
        _replace_password(locked_user, password, kept_session_id=session_id)
    PASSWORD_CHANGE_LIMIT.reset(str(user.id))


def _lock_user(user: User) -> User:
    return User.objects.select_for_update(no_key=True).get(id=user.id)


def _check_strength(password: str) -> None:
    try:
        validate_password(password)
    except ValidationError as error:
        is_too_short = any(failure.code == "password_too_short" for failure in error.error_list)
        raise InvalidError({"password": ["tooShort" if is_too_short else "tooCommon"]}) from None


def _replace_password(user: User, password: str, kept_session_id: str | None) -> None:
    user.set_password(password)
    user.save(update_fields=["password", "changed_at"])
    revoke_codes(user)
    revoke_sessions(user, kept_session_id)
    LOGIN_LIMIT.reset(str(user.id))
    reset_code_attempts([user])
    announce_changes(["users"], region_ids=[user.region_id])
