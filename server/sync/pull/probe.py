"""Finds the collections that a routine pull must read. Most have no change, and building their queries would cost
several times the rest of the request."""

from datetime import datetime
from uuid import UUID

from django.db import connection

from centres.scope import Scope
from sync.collection import CHANGED_AT, Collection

# Both conditions are index lookups. The directory's ignores the scope, so it can only err towards reading.
DIRECTORY_CONDITION = "(SELECT max(changed_at) FROM {table}) >= %(since)s"
CENTRE_CONDITION = "EXISTS (SELECT FROM {table} WHERE centre_id = ANY(%(centre_ids)s) AND changed_at >= %(since)s)"


def drop_unchanged_collections(
    collections: list[Collection], scope: Scope, centre_ids: set[UUID], since: datetime
) -> list[Collection]:
    """Return those of collections that may have a row for this pull, in one query."""
    conditions = ", ".join(_build_condition(collection, scope) for collection in collections)
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT {conditions}", {"centre_ids": list(centre_ids), "since": since})
        outcomes = cursor.fetchone()
    return [collection for collection, may_have_rows in zip(collections, outcomes, strict=True) if may_have_rows]


def _build_condition(collection: Collection, scope: Scope) -> str:
    if collection.get_change_time(scope) != CHANGED_AT:
        return "true"
    condition = DIRECTORY_CONDITION if collection.select_directory else CENTRE_CONDITION
    return condition.format(table=collection.model._meta.db_table)
