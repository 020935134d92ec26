from collections.abc import Iterable
from uuid import UUID

from django.db import transaction
from django.dispatch import Signal

# Arguments: collections (set of names), centre_ids and region_ids (sets of UUIDs). region_ids covers the
# records that belong to a region and to no centre.
records_changed = Signal()


def announce_changes(
    collections: Iterable[str], centre_ids: Iterable[UUID] = (), region_ids: Iterable[UUID] = ()
) -> None:
    """Send records_changed once the current transaction commits. A receiver's exception is logged, not raised."""
    arguments = {"collections": set(collections), "centre_ids": set(centre_ids), "region_ids": set(region_ids)}
    transaction.on_commit(lambda: records_changed.send_robust(sender=None, **arguments))
