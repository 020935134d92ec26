from collections.abc import Iterable
from uuid import UUID

from django.db import connection

# Guards the region tree, and the region, code and deletion of every centre.
REGION_TREE_LOCK_ID = UUID(int=0)


def acquire_locks(lock_ids: Iterable[UUID]) -> None:
    """Hold a PostgreSQL advisory lock per id until the transaction ends.

    A centre's id guards the centre and all its records. Call this once per transaction, before reading what will
    be written: the sorted order is what prevents deadlocks.
    """
    keys = sorted({int.from_bytes(lock_id.bytes[8:], signed=True) for lock_id in lock_ids})
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(key) FROM unnest(%s::bigint[]) AS key", [keys])
