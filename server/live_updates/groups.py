"""The channel layer groups: which ones a device joins, and which ones a change is sent to."""

from collections.abc import Iterable
from uuid import UUID

from centres.models import Centre
from centres.scope import Scope
from regions.selectors import get_path_ids

# Every device inside a region pulls these collections of the region.
REGION_WIDE_COLLECTIONS = {"regions", "checklistTemplates"}
DIRECTORY_COLLECTIONS = {*REGION_WIDE_COLLECTIONS, "centres", "users"}


def build_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def build_centre_groups(centre_ids: Iterable[UUID]) -> set[str]:
    return {f"centre.{centre_id}" for centre_id in centre_ids}


def build_region_groups(region_ids: Iterable[UUID]) -> set[str]:
    return {f"region.{region_id}" for region_id in region_ids}


def build_admin_groups(region_ids: Iterable[UUID]) -> set[str]:
    return {f"admins.{region_id}" for region_id in region_ids}


def list_device_groups(scope: Scope, held_centre_ids: Iterable[UUID]) -> set[str]:
    """An administrator joins only the groups of held_centre_ids, since her device pulls no other centre's records."""
    groups = {build_user_group(scope.user.id), *build_region_groups(scope.path_region_ids)}
    if not scope.is_admin:
        return groups | build_centre_groups(scope.user.assigned_centre_ids)
    centre_groups = build_centre_groups(scope.filter_centre_ids(held_centre_ids))
    return groups | centre_groups | build_admin_groups([scope.user.region_id])


def list_managing_admin_groups(centre_ids: set[UUID], region_ids: set[UUID]) -> set[str]:
    centre_region_ids = Centre.objects.filter(id__in=centre_ids).values_list("region_id", flat=True).distinct()
    return build_admin_groups(get_path_ids({*region_ids, *centre_region_ids}))
