from hashlib import blake2b

from django.db.models.functions import Lower

from accounts.identifiers import normalize_identifier
from accounts.models import User

# 48 bits fit a JavaScript number.
SCOPE_VERSION_BYTES = 6


def find_user(identifier: str) -> User | None:
    """Return the user, active or not, whose phone number or e-mail address is identifier."""
    normalized_identifier = normalize_identifier(identifier)
    if "@" in normalized_identifier:
        return User.objects.alias(lower_email=Lower("email")).filter(lower_email=normalized_identifier).first()
    return User.objects.filter(phone=normalized_identifier).first()


def get_scope_version(user: User) -> int:
    """Return a digest of everything that decides the user's scope. Devices compare it for equality only."""
    parts = [user.role, user.region_id, user.scope_revision, *user.assigned_centre_ids]
    return int.from_bytes(blake2b(" ".join(map(str, parts)).encode(), digest_size=SCOPE_VERSION_BYTES).digest())
