from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Generic, TypeVar
from uuid import UUID

from centres.scope import Scope
from core.errors import ConflictError, ForbiddenError
from core.models import WritableRecord

RecordT = TypeVar("RecordT", bound=WritableRecord)


class MissingParentError(ConflictError):
    def __init__(self) -> None:
        super().__init__("missingParent")


class NotEmptyError(ConflictError):
    """Refuses a deletion. A later collection of the same push may empty the record, so the push tries again."""


@dataclass
class RuleContext:
    scope: Scope
    today: date
    locked_ids: set[UUID]


@dataclass(frozen=True)
class Owner:
    """Whom a record belongs to: a centre, or else a region."""

    centre_id: UUID | None = None
    region_id: UUID | None = None


class WriteRules(Generic[RecordT]):
    """A collection's rules for one push.

    A hook refuses a change by raising RefusalError. `pushed` is the unsaved row built from the payload, and `stored`
    is the row in the database, if any. Only list_lock_ids(), load_related() and update_dependents() may query,
    once for all changes.
    """

    # API names of the writable fields that the server overwrites, and that therefore never make a conflict.
    derived_fields: Sequence[str] = ()

    def __init__(self, context: RuleContext) -> None:
        self.context = context

    @property
    def scope(self) -> Scope:
        return self.context.scope

    @classmethod
    def list_lock_ids(cls, scope: Scope, pushed_records: list[RecordT]) -> Iterable[UUID]:
        """Return the ids to pass to core.locks.acquire_locks()."""
        raise NotImplementedError

    def load_related(self, pushed_records: list[RecordT], stored_records: list[RecordT]) -> None:
        """Read what the other hooks need. The locks are held."""

    def authorize_change(self, pushed: RecordT, stored: RecordT | None) -> None:
        """Check scope and role against both versions."""
        if self.scope.is_worker and pushed.deleted != (stored is not None and stored.deleted):
            raise ForbiddenError

    def prepare_record(self, pushed: RecordT, stored: RecordT | None) -> None:
        """Validate pushed against related records, and set the fields that the server derives."""

    def check_winning_version(self, pushed: RecordT, stored: RecordT | None) -> None:
        """Check the constraints between records. If this returns, pushed replaces stored."""

    def merge_losing_version(self, pushed: RecordT, stored: RecordT) -> None:
        """Copy into stored whatever must survive of a version that lost a conflict."""

    def update_dependents(self, replacements: list[tuple[RecordT, RecordT]]) -> None:
        """Update dependent rows after saving. replacements holds the (pushed, stored) pairs of updated records."""

    def get_owner(self, record: RecordT) -> Owner:
        raise NotImplementedError
