"""Issues, checks and revokes one-time codes."""

import secrets
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet
from django.db.models.functions import Now
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import User
from administration.models import AccessCode, CodePurpose
from core.dates import get_current_time

CODE_DIGIT_COUNT = 8
MAX_FAILED_ATTEMPT_COUNT = 5
LIFETIME_BY_PURPOSE = {
    CodePurpose.INVITATION: timedelta(days=14),
    CodePurpose.ADMIN_RESET: timedelta(days=1),
    CodePurpose.MAIL_RESET: timedelta(hours=1),
}


@dataclass(frozen=True)
class IssuedCode:
    """The only place where a code exists in plain text."""

    user: User
    code: str = field(repr=False)
    expires_at: datetime


def compute_digest(user_id: UUID | str, code: str) -> str:
    """Return an HMAC under SECRET_KEY: a copy of the database alone does not allow trying all 10^8 codes."""
    return salted_hmac("administration.AccessCode", f"{user_id}:{code}", algorithm="sha256").hexdigest()


def format_code(code: str) -> str:
    return f"{code[:4]} {code[4:]}"


def select_valid_codes() -> QuerySet[AccessCode]:
    return AccessCode.objects.filter(
        user__is_active=True, expires_at__gt=timezone.now(), failed_attempt_count__lt=MAX_FAILED_ATTEMPT_COUNT
    )


@transaction.atomic
def issue_codes(users: Sequence[User], purpose: CodePurpose) -> list[IssuedCode]:
    """Return a new code per user, in the order of users. It replaces her earlier code of that purpose."""
    expires_at = get_current_time() + LIFETIME_BY_PURPOSE[purpose]
    issued_codes = [IssuedCode(user, _generate_code(), expires_at) for user in users]
    if purpose == CodePurpose.INVITATION:
        user_ids = [user.id for user in users]
        User.objects.filter(id__in=user_ids).update(invitation_expires_at=expires_at, changed_at=Now())
    AccessCode.objects.bulk_create(
        [_build_access_code(issued_code, purpose) for issued_code in issued_codes],
        update_conflicts=True,
        unique_fields=["user", "purpose"],
        update_fields=["digest", "expires_at", "failed_attempt_count"],
    )
    return issued_codes


def verify_code(user: User, code: str) -> bool:
    """Return whether code is one of the user's valid codes, and count a mismatch against all of them.

    The caller holds a lock on the user's row, so parallel guesses cannot exceed MAX_FAILED_ATTEMPT_COUNT.
    """
    valid_codes = select_valid_codes().filter(user=user)
    digest = compute_digest(user.id, code)
    if any(constant_time_compare(digest, access_code.digest) for access_code in valid_codes):
        return True
    if valid_codes.update(failed_attempt_count=F("failed_attempt_count") + 1) and not valid_codes.all().exists():
        # Shows administrators that the invitation needs resending.
        revoke_codes(user)
    return False


def revoke_codes(user: User) -> None:
    User.objects.filter(id=user.id).exclude(invitation_expires_at=None).update(
        invitation_expires_at=None, changed_at=Now()
    )
    AccessCode.objects.filter(user=user).delete()


def _generate_code() -> str:
    return str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)


def _build_access_code(issued_code: IssuedCode, purpose: CodePurpose) -> AccessCode:
    digest = compute_digest(issued_code.user.id, issued_code.code)
    return AccessCode(user=issued_code.user, purpose=purpose, digest=digest, expires_at=issued_code.expires_at)
