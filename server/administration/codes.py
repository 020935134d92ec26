"""Issues, checks and revokes one-time codes."""

import secrets
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.db.models.functions import Now
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import User
from accounts.throttling import AttemptLimit
from administration.models import AccessCode, CodePurpose
from core.dates import get_current_time

CODE_DIGIT_COUNT = 8
LIFETIME_BY_PURPOSE = {
    CodePurpose.INVITATION: timedelta(days=14),
    CodePurpose.ADMIN_RESET: timedelta(days=1),
    CodePurpose.MAIL_RESET: timedelta(hours=1),
}
# Wrong attempts never revoke a code, or anyone who knows a phone number could do so. The short window keeps the wait
# after typing errors short, and the long one allows about 300 guesses in the lifetime of an invitation.
ATTEMPT_LIMITS = [
    AttemptLimit("code-burst", max_attempts=5, window=timedelta(minutes=15)),
    AttemptLimit("code-daily", max_attempts=20, window=timedelta(days=1)),
]


@dataclass(frozen=True)
class IssuedCode:
    """A code in plain text. The database stores only its digest."""

    user: User
    code: str = field(repr=False)
    expires_at: datetime


def compute_digest(user_id: UUID | str, code: str) -> str:
    """Return an HMAC under SECRET_KEY: a copy of the database alone does not allow trying all 10^8 codes."""
    return salted_hmac("administration.AccessCode", f"{user_id}:{code}", algorithm="sha256").hexdigest()


def format_code(code: str) -> str:
    return f"{code[:4]} {code[4:]}"


def select_valid_codes() -> QuerySet[AccessCode]:
    return AccessCode.objects.filter(user__is_active=True, expires_at__gt=timezone.now())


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
        update_fields=["digest", "expires_at"],
    )
    # Anyone can request a mailed code, so only an administrator's code renews the attempts.
    if purpose != CodePurpose.MAIL_RESET:
        reset_code_attempts(users)
    return issued_codes


def count_code_attempt(subject: str) -> None:
    for limit in ATTEMPT_LIMITS:
        limit.count_attempt(subject)


def reset_code_attempts(users: Sequence[User]) -> None:
    for limit in ATTEMPT_LIMITS:
        limit.reset(*(str(user.id) for user in users))


def is_valid_code(user: User, code: str) -> bool:
    digest = compute_digest(user.id, code)
    stored_digests = select_valid_codes().filter(user=user).values_list("digest", flat=True)
    return any(constant_time_compare(digest, stored_digest) for stored_digest in stored_digests)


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
