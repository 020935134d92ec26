"""An administrator's actions on the users of her region. Each function takes the acting administrator first."""

from collections.abc import Collection
from uuid import UUID

from django.contrib.auth.hashers import UNUSABLE_PASSWORD_PREFIX
from django.db import transaction

from accounts import services as account_services
from accounts.models import Role, User
from accounts.selectors import find_user
from administration.codes import IssuedCode, issue_codes, revoke_codes
from administration.invitations import UserDetails, invite_users, send_invitations
from administration.models import CodePurpose
from administration.tasks import queue_code_mails
from centres.scope import Scope
from centres.services import assign_user
from core.errors import ConflictError, ForbiddenError, InvalidError
from core.locks import REGION_TREE_LOCK_ID, acquire_locks
from core.signals import announce_changes
from regions.models import Region


@transaction.atomic
def invite_user(admin: User, details: UserDetails) -> IssuedCode:
    scope = lock_admin_scope(admin)
    check_grant(scope, {details.region_id}, set(details.centre_ids))
    _check_unique_contact(details, user=None)
    return invite_users([details])[0]


@transaction.atomic
def update_user(admin: User, user_id: UUID, details: UserDetails) -> None:
    scope = lock_admin_scope(admin)
    user = _get_managed_user(scope, user_id)
    check_grant(scope, {details.region_id}, set(details.centre_ids) - set(user.assigned_centre_ids))
    _check_unique_contact(details, user)
    has_new_contact = (details.phone, details.email) != (user.phone, user.email)
    if has_new_contact or details.role != user.role:
        _check_centres_in_scope(scope, details.centre_ids)
    if has_new_contact:
        # The codes may have gone to a mistyped number or address.
        revoke_codes(user)
    user.name, user.phone, user.email = details.name, details.phone, details.email
    user.save(update_fields=["name", "phone", "email"])
    assign_user(user, details.role, details.region_id, details.centre_ids)
    _check_admin_remains(scope)


@transaction.atomic
def deactivate_user(admin: User, user_id: UUID) -> None:
    scope = lock_admin_scope(admin)
    user = _get_managed_user(scope, user_id)
    account_services.deactivate_user(user)
    revoke_codes(user)
    _check_admin_remains(scope)
    _announce_user(user)


@transaction.atomic
def reactivate_user(admin: User, user_id: UUID) -> None:
    scope = lock_admin_scope(admin)
    user = _get_managed_user(scope, user_id)
    _check_centres_in_scope(scope, user.assigned_centre_ids)
    user.is_active = True
    user.save(update_fields=["is_active", "changed_at"])
    _announce_user(user)


@transaction.atomic
def resend_invitation(admin: User, user_id: UUID) -> IssuedCode:
    user = _get_code_recipient(lock_admin_scope(admin), user_id)
    _check_invited(user)
    return send_invitations([user])[0]


@transaction.atomic
def revoke_invitation(admin: User, user_id: UUID) -> None:
    user = _get_managed_user(lock_admin_scope(admin), user_id)
    _check_invited(user)
    revoke_codes(user)
    _announce_user(user)


@transaction.atomic
def issue_reset_code(admin: User, user_id: UUID) -> IssuedCode:
    user = _get_code_recipient(lock_admin_scope(admin), user_id)
    if not user.has_usable_password():
        raise ConflictError("invitationNotAccepted")
    issued_codes = issue_codes([user], CodePurpose.ADMIN_RESET)
    queue_code_mails(issued_codes)
    return issued_codes[0]


@transaction.atomic
def sign_out_user(admin: User, user_id: UUID, admin_session_id: str) -> None:
    """Revoke the user's sessions. An administrator who names herself keeps admin_session_id."""
    account_services.revoke_sessions(_get_managed_user(lock_admin_scope(admin), user_id), admin_session_id)


def lock_admin_scope(admin: User) -> Scope:
    """Serialize with other writers of users and regions, then read admin again: one of them may have demoted her."""
    acquire_locks([REGION_TREE_LOCK_ID])
    current_admin = User.objects.filter(id=admin.id, role=Role.ADMIN, is_active=True).first()
    if current_admin is None:
        raise ForbiddenError
    return Scope(current_admin)


def check_grant(scope: Scope, region_ids: set[UUID], centre_ids: set[UUID]) -> None:
    """Raise unless the administrator may assign users to these regions and centres."""
    if not region_ids <= scope.managed_region_ids or centre_ids != scope.filter_centre_ids(centre_ids):
        raise ForbiddenError
    if Region.objects.filter(id__in=region_ids, deleted=True).exists():
        raise InvalidError({"regionId": ["invalid"]})


def _get_managed_user(scope: Scope, user_id: UUID) -> User:
    user = User.objects.select_for_update(no_key=True).filter(scope.match_managed_users(), id=user_id).first()
    if user is None:
        raise ForbiddenError
    return user


def _get_code_recipient(scope: Scope, user_id: UUID) -> User:
    user = _get_managed_user(scope, user_id)
    # Her own code would let whoever holds her unlocked phone skip the current password.
    if user == scope.user:
        raise ForbiddenError
    if not user.is_active:
        raise ConflictError("userInactive")
    _check_centres_in_scope(scope, user.assigned_centre_ids)
    return user


def _check_centres_in_scope(scope: Scope, centre_ids: Collection[UUID]) -> None:
    """A user's sign-in and role apply to all her centres, so the administrator must have all of them herself."""
    if set(centre_ids) != scope.filter_centre_ids(centre_ids):
        raise ConflictError("hasOutsideCentres")


def _check_unique_contact(details: UserDetails, user: User | None) -> None:
    identifiers = {"phone": details.phone, "email": details.email}
    field_errors = {
        name: ["duplicate"]
        for name, identifier in identifiers.items()
        if identifier and find_user(identifier) not in (None, user)
    }
    if field_errors:
        raise InvalidError(field_errors)


def _check_invited(user: User) -> None:
    if user.has_usable_password():
        raise ConflictError("invitationAccepted")


def _check_admin_remains(scope: Scope) -> None:
    """Call it after the write, which the error rolls back. An administrator who is only invited does not count."""
    admins = User.objects.filter(region_id=scope.user.region_id, role=Role.ADMIN, is_active=True)
    if not admins.exclude(password__startswith=UNUSABLE_PASSWORD_PREFIX).exists():
        raise ConflictError("lastAdministrator")


def _announce_user(user: User) -> None:
    announce_changes(["users"], user.assigned_centre_ids, [user.region_id])
