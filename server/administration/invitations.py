"""Creates invited users. The caller checks that the acting user may grant their roles, regions and centres."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction

from accounts.models import User
from administration.codes import IssuedCode, issue_codes
from administration.models import CodePurpose
from administration.tasks import queue_code_mails
from centres.models import Assignment
from core.signals import announce_changes


@dataclass(frozen=True)
class UserDetails:
    """Validated values: phone has 10 digits, and email is in lower case."""

    name: str
    phone: str
    email: str | None
    role: str
    region_id: UUID
    centre_ids: Collection[UUID] = ()


@transaction.atomic
def invite_users(invitees: Sequence[UserDetails]) -> list[IssuedCode]:
    """Create the users in a fixed number of queries, and return their codes in the order of invitees.

    A phone number or e-mail address that is in use raises IntegrityError. To exclude that, check for them while
    holding core.locks.REGION_TREE_LOCK_ID, as every writer of users does.
    """
    unusable_password = make_password(None)
    users = User.objects.bulk_create(_build_user(invitee, unusable_password) for invitee in invitees)
    assignments = Assignment.objects.bulk_create(
        Assignment(user=user, centre_id=centre_id)
        for user, invitee in zip(users, invitees, strict=True)
        for centre_id in set(invitee.centre_ids)
    )
    announce_changes(["users"], {assignment.centre_id for assignment in assignments})
    return send_invitations(users)


def send_invitations(users: Sequence[User]) -> list[IssuedCode]:
    """Issue a new invitation code for each user, and mail it to those who have an e-mail address."""
    issued_codes = issue_codes(users, CodePurpose.INVITATION)
    queue_code_mails(issued_codes)
    announce_changes(["users"], region_ids={user.region_id for user in users})
    return issued_codes


def _build_user(invitee: UserDetails, password: str) -> User:
    return User(
        name=invitee.name,
        phone=invitee.phone,
        email=invitee.email,
        role=invitee.role,
        region_id=invitee.region_id,
        password=password,
    )
