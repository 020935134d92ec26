"""Invites and assigns the workers of an import."""

from collections.abc import Collection

from django.db import transaction
from django.db.models import Q
from django.db.models.functions import Lower

from accounts.models import Role, User
from administration.codes import IssuedCode
from administration.invitations import UserDetails, invite_users, send_invitations
from administration.users import check_grant, lock_admin_scope
from centres.scope import Scope
from centres.services import assign_user
from core.errors import ConflictError


def load_users_by_contact(contacts: Collection[str]) -> dict[str, User]:
    """Return the users who have one of contacts, by phone number and by lower-case e-mail address."""
    keys = {contact.lower() for contact in contacts}
    users = (
        User.objects.alias(lower_email=Lower("email"))
        .filter(Q(phone__in=keys) | Q(lower_email__in=keys))
        .prefetch_related("assignments__centre")
    )
    users_by_contact: dict[str, User] = {}
    for user in users:
        user.assigned_centre_ids = sorted(assignment.centre_id for assignment in user.assignments.all())
        users_by_contact.update({contact.lower(): user for contact in (user.phone, user.email) if contact})
    return users_by_contact


def can_assign_centres(scope: Scope, user: User) -> bool:
    """An import changes only active workers whose region and centres are all the administrator's."""
    region_ids = {user.region_id, *(assignment.centre.region_id for assignment in user.assignments.all())}
    return user.role == Role.WORKER and user.is_active and region_ids <= scope.managed_region_ids


@transaction.atomic
def import_workers(admin: User, workers: list[UserDetails]) -> list[IssuedCode]:
    """Return a code for each worker who has no password yet, so a request whose response was lost can be repeated."""
    scope = lock_admin_scope(admin)
    centre_ids = {centre_id for worker in workers for centre_id in worker.centre_ids}
    check_grant(scope, {worker.region_id for worker in workers}, centre_ids)
    contacts = [contact for worker in workers for contact in (worker.phone, worker.email) if contact]
    users_by_contact = load_users_by_contact(contacts)
    if len(set(contacts)) < len(contacts):
        raise ConflictError("contactInUse")

    new_workers, invited_users = [], []
    for worker in workers:
        user = users_by_contact.get(worker.phone)
        if users_by_contact.get(worker.email or "", user) != user or (user and not can_assign_centres(scope, user)):
            raise ConflictError("contactInUse")
        if user is None:
            new_workers.append(worker)
            continue
        if not set(worker.centre_ids) <= set(user.assigned_centre_ids):
            assign_user(user, user.role, user.region_id, {*user.assigned_centre_ids, *worker.centre_ids})
        if not user.has_usable_password():
            invited_users.append(user)
    return [*invite_users(new_workers), *send_invitations(invited_users)]
