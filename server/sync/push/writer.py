from typing import Any
from uuid import UUID

from django.db.models.functions import Now

from core.errors import RefusalError
from core.models import AuthoredRecord, ChangeLogEntry, ChangeOutcome
from sync.collection import Collection
from sync.models import Conflict
from sync.push.changes import Change
from sync.push.merge import decide_outcome, order_after
from sync.push.state import PushState
from sync.rules.base import MissingParentError, NotEmptyError, WriteRules

# Columns that a push never updates.
PRESERVED_COLUMNS = {"id", "created_by", "last_sync_at"}

Version = dict[str, Any]


class CollectionWriter:
    """Decides each change of one collection in memory, then saves them all in a fixed number of queries."""

    def __init__(self, collection: Collection, rules: WriteRules[Any], state: PushState) -> None:
        self.collection = collection
        self.rules = rules
        self.state = state
        self.content_fields = [
            name
            for name, field in collection.fields.items()
            if not field.read_only and name not in rules.derived_fields
        ]
        self.stored_records: dict[UUID, Any] = {}
        self.created_records: list[Any] = []
        self.replacements: list[tuple[Any, Any]] = []
        self.retained_records: list[Any] = []
        self.repeated_ids: list[UUID] = []

    def write_changes(self, changes: list[Change]) -> None:
        self.stored_records = self.collection.model.objects.in_bulk([change.record.id for change in changes])
        self.rules.load_related([change.record for change in changes], list(self.stored_records.values()))
        # A change may depend on a later one, as a child does on her mother: repeat while any is accepted.
        while len(blocked_changes := self._decide_changes(changes)) not in (0, len(changes)):
            changes = blocked_changes
        self._save_records()
        self.rules.update_dependents(self.replacements)

    def _decide_changes(self, changes: list[Change]) -> list[Change]:
        """Return the changes that were refused for the state of another record."""
        for change in changes:
            self.state.refusals.pop(change, None)
            try:
                self._decide_change(change, self.stored_records.get(change.record.id))
            except RefusalError as error:
                self.state.refusals[change] = error
        refusals = self.state.refusals
        return [change for change in changes if isinstance(refusals.get(change), MissingParentError | NotEmptyError)]

    def _decide_change(self, change: Change, stored: Any) -> None:
        pushed = change.record
        if self.state.is_repeat(change):
            self.repeated_ids.append(pushed.id)
            self._log_change(change, ChangeOutcome.REPEATED, None, [])
            return
        self._stamp_authors(pushed, stored)
        self.rules.authorize_change(pushed, stored)
        self.rules.prepare_record(pushed, stored)
        outcome = decide_outcome(change, stored)
        if outcome == ChangeOutcome.LOST_CONFLICT:
            self.rules.merge_losing_version(pushed, stored)
            self.retained_records.append(stored)
        else:
            self.rules.check_winning_version(pushed, stored)
            self._replace_record(pushed, stored)
        self._record_outcome(change, stored, outcome)

    def _stamp_authors(self, pushed: Any, stored: Any) -> None:
        pushed.updated_by_id = self.state.context.scope.user.id
        pushed.device_id = self.state.device_id
        if isinstance(pushed, AuthoredRecord):
            pushed.created_by_id = stored.created_by_id if stored else pushed.updated_by_id

    def _replace_record(self, pushed: Any, stored: Any) -> None:
        if stored is None:
            self.created_records.append(pushed)
        else:
            order_after(pushed, stored)
            self.replacements.append((pushed, stored))

    def _record_outcome(self, change: Change, stored: Any, outcome: ChangeOutcome) -> None:
        pushed = change.record
        pushed_version = self.collection.serializer.to_representation(pushed)
        stored_version = self.collection.serializer.to_representation(stored) if stored else {}
        changed_fields = [
            name for name in self.content_fields if stored and pushed_version[name] != stored_version[name]
        ]
        if changed_fields and outcome == ChangeOutcome.WON_CONFLICT:
            self._record_conflict(pushed, pushed_version, stored, stored_version)
        elif changed_fields and outcome == ChangeOutcome.LOST_CONFLICT:
            self._record_conflict(stored, stored_version, pushed, pushed_version)
        self.state.changed_owners.add(self.rules.get_owner(pushed))
        self._log_change(change, outcome, pushed_version, changed_fields)

    def _record_conflict(self, winner: Any, winning_version: Version, loser: Any, losing_version: Version) -> None:
        owner = self.rules.get_owner(winner)
        conflict = Conflict(
            updated_at=self.state.received_at,
            collection=self.collection.name,
            record_id=winner.id,
            centre_id=owner.centre_id,
            region_id=owner.region_id,
            winning_version=winning_version,
            losing_version=losing_version,
            winning_user_id=winner.updated_by_id,
            losing_user_id=loser.updated_by_id,
        )
        self.state.conflicts.append(conflict)

    def _log_change(
        self, change: Change, outcome: ChangeOutcome, payload: Version | None, changed_fields: list[str]
    ) -> None:
        entry = ChangeLogEntry(
            collection=self.collection.name,
            record_id=change.record.id,
            user_id=self.state.context.scope.user.id,
            device_id=self.state.device_id,
            sequence_number=change.sequence_number,
            updated_at=change.record.updated_at,
            received_at=self.state.received_at,
            payload=payload,
            changed_fields=changed_fields,
            outcome=outcome,
        )
        self.state.log_entries.append(entry)

    def _save_records(self) -> None:
        """Every accepted change renews its row's change time, so the next pull corrects the device."""
        model = self.collection.model
        # Updates go first: one may free a unique value, such as a centre's code, that a new record takes.
        model.objects.bulk_create(
            [*(pushed for pushed, _ in self.replacements), *self.retained_records],
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=[field.name for field in model._meta.concrete_fields if field.name not in PRESERVED_COLUMNS],
        )
        # A plain insert cannot overwrite a row that a request holding other locks created under the same id.
        model.objects.bulk_create(self.created_records)
        if self.repeated_ids:
            model.objects.filter(id__in=self.repeated_ids).update(changed_at=Now())
