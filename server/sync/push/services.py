from collections.abc import Iterator
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Max
from django.utils import timezone

from accounts.models import User
from centres.scope import Scope
from core.dates import get_current_time
from core.locks import acquire_locks
from core.models import ChangeLogEntry, ChangeOutcome
from core.signals import announce_changes
from sync.collection import Collection
from sync.models import Conflict
from sync.push.changes import Change, ChangeParser, describe_error
from sync.push.state import PushState
from sync.push.writer import CollectionWriter
from sync.registry import COLLECTIONS
from sync.rules.base import NotEmptyError, RuleContext, WriteRules
from sync.serializers import ConflictSerializer

Batch = tuple[Collection, type[WriteRules[Any]], list[Change]]


def push_changes(user: User, device_id: str | None, sent_at: datetime | None, changes: list[Any]) -> dict[str, Any]:
    """Apply the raw changes of one request, and return the response body."""
    received_at = get_current_time()
    parsed_changes, errors = ChangeParser(sent_at, received_at).parse_changes(changes)
    state = _apply_changes(user, device_id or "", received_at, parsed_changes)
    for change, error in state.refusals.items():
        errors.append(describe_error(change.collection.name, str(change.record.id), error))
    return {
        "accepted": [change.record.id for change in parsed_changes if change not in state.refusals],
        "conflicts": ConflictSerializer(state.conflicts, many=True).data,
        "errors": errors,
    }


@transaction.atomic
def _apply_changes(user: User, device_id: str, received_at: datetime, changes: list[Change]) -> PushState:
    locked_ids = _lock_records(user, changes)
    context = RuleContext(Scope(user), timezone.localdate(received_at), locked_ids)
    state = PushState(context, device_id, received_at, _get_accepted_sequence_numbers(user, device_id, changes))

    _write_batches(list(_group_changes(changes)), state)
    blocked_deletions = [change for change, error in state.refusals.items() if isinstance(error, NotEmptyError)]
    _write_batches(list(_group_changes(blocked_deletions))[::-1], state)

    Conflict.objects.bulk_create(state.conflicts)
    ChangeLogEntry.objects.bulk_create(state.log_entries)
    _announce_push(state)
    return state


def _group_changes(changes: list[Change]) -> Iterator[Batch]:
    """Yield the changes by collection, parents first."""
    for collection in COLLECTIONS:
        batch = [change for change in changes if change.collection is collection]
        if batch and collection.rules_class:
            yield collection, collection.rules_class, batch


def _lock_records(user: User, changes: list[Change]) -> set[UUID]:
    scope = Scope(user)
    lock_ids: set[UUID] = set()
    for _, rules_class, batch in _group_changes(changes):
        lock_ids.update(rules_class.list_lock_ids(scope, [change.record for change in batch]))
    acquire_locks(lock_ids)
    return lock_ids


def _get_accepted_sequence_numbers(user: User, device_id: str, changes: list[Change]) -> dict[tuple[str, UUID], int]:
    if not device_id:
        return {}
    record_ids = [change.record.id for change in changes]
    rows = (
        ChangeLogEntry.objects.filter(record_id__in=record_ids, user_id=user.id, device_id=device_id)
        .values_list("collection", "record_id")
        .annotate(Max("sequence_number"))
    )
    return {(collection_name, record_id): sequence_number for collection_name, record_id, sequence_number in rows}


def _write_batches(batches: list[Batch], state: PushState) -> None:
    for collection, rules_class, batch in batches:
        CollectionWriter(collection, rules_class(state.context), state).write_changes(batch)


def _announce_push(state: PushState) -> None:
    if state.changed_owners:
        announce_changes(
            {entry.collection for entry in state.log_entries if entry.outcome != ChangeOutcome.REPEATED},
            {owner.centre_id for owner in state.changed_owners if owner.centre_id},
            {owner.region_id for owner in state.changed_owners if owner.region_id},
        )
