from collections.abc import Iterable
from uuid import UUID

from django.db.models.expressions import RawSQL

from regions.models import Region

# The ORM has no recursive queries. UNION, unlike UNION ALL, also ends on a cycle.
SUBTREE_SQL = """
    WITH RECURSIVE subtree(id) AS (
        SELECT unnest(%s::uuid[])
        UNION SELECT child.id FROM regions_region child JOIN subtree ON child.parent_id = subtree.id
    ) SELECT id FROM subtree
"""
PATH_SQL = """
    WITH RECURSIVE path(id) AS (
        SELECT unnest(%s::uuid[])
        UNION SELECT region.parent_id FROM regions_region region JOIN path ON region.id = path.id
    ) SELECT id FROM path
"""


def get_subtree_ids(region_ids: Iterable[UUID]) -> set[UUID]:
    """Return region_ids and the ids of all their descendants."""
    return _select_ids(SUBTREE_SQL, region_ids)


def get_path_ids(region_ids: Iterable[UUID]) -> set[UUID]:
    """Return region_ids and the ids of all their ancestors."""
    return _select_ids(PATH_SQL, region_ids)


def _select_ids(sql: str, region_ids: Iterable[UUID]) -> set[UUID]:
    return set(Region.objects.filter(id__in=RawSQL(sql, [list(region_ids)])).values_list("id", flat=True))
