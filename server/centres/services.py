from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F, Q
from django.db.models.functions import Now
from django.utils import timezone

from accounts.models import Role, User
from centres.models import Assignment, Centre, FormerAssignment
from core.dates import get_current_time
from core.signals import announce_changes
from regions.selectors import get_path_ids, get_subtree_ids

# Limits how often a user's row is written, and so how often administrators pull it again.
LAST_SYNC_RESOLUTION = timedelta(minutes=5)


@transaction.atomic
def assign_user(user: User, role: str, region_id: UUID, centre_ids: Collection[UUID]) -> None:
    """Replace the user's role, region and centres. The caller checks that the acting user may grant them."""
    old_region_id = user.region_id
    old_centre_ids = set(user.assignments.values_list("centre_id", flat=True))
    removed_centre_ids = old_centre_ids - set(centre_ids)
    user.assignments.filter(centre_id__in=removed_centre_ids).delete()
    FormerAssignment.objects.bulk_create(
        [FormerAssignment(user=user, centre_id=centre_id) for centre_id in removed_centre_ids], ignore_conflicts=True
    )
    Assignment.objects.bulk_create(
        [Assignment(user=user, centre_id=centre_id) for centre_id in centre_ids], ignore_conflicts=True
    )
    user.role, user.region_id, user.updated_at = role, region_id, get_current_time()
    user.save(update_fields=["role", "region", "updated_at", "changed_at"])
    user.assigned_centre_ids = sorted(set(centre_ids))
    if region_id != old_region_id:
        former_region_ids = get_path_ids([old_region_id]) - get_path_ids([region_id])
        _revise_scopes(Q(role=Role.ADMIN, region_id__in=former_region_ids))
    announce_changes(["users"], {*old_centre_ids, *centre_ids}, {old_region_id, region_id})


def revise_scopes_after_centre_moves(centre_ids: Collection[UUID], region_ids: Collection[UUID]) -> None:
    """Change the scopeVersion of the affected users. region_ids holds the centres' old and new regions."""
    admins = Q(role=Role.ADMIN, region_id__in=get_path_ids(region_ids))
    _revise_scopes(admins | Q(assignments__centre_id__in=centre_ids))


def revise_scopes_after_region_moves(region_ids: Collection[UUID], parent_ids: Collection[UUID]) -> None:
    """Change the scopeVersion of the affected users. parent_ids holds the regions' old and new parents."""
    moved_region_ids = get_subtree_ids(region_ids)
    region_users = Q(region_id__in=moved_region_ids | get_path_ids(parent_ids))
    _revise_scopes(region_users | Q(assignments__centre__region_id__in=moved_region_ids))


def _revise_scopes(user_filter: Q) -> None:
    User.objects.filter(user_filter).update(scope_revision=F("scope_revision") + 1)


def record_sync(user: User) -> None:
    """Stamp last_sync_at on the user and, for a worker, on her centres. Their changed_at stays as it is."""
    if user.last_sync_at and timezone.now() - user.last_sync_at < LAST_SYNC_RESOLUTION:
        return
    User.objects.filter(id=user.id).update(last_sync_at=Now())
    if user.role == Role.WORKER:
        # One row per statement: locking several at once could deadlock with a push that writes these centres.
        for centre_id in user.assigned_centre_ids:
            Centre.objects.filter(id=centre_id).update(last_sync_at=Now())
