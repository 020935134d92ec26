from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from core.errors import RefusalError
from core.models import ChangeLogEntry
from sync.models import Conflict
from sync.push.changes import Change
from sync.rules.base import Owner, RuleContext


@dataclass
class PushState:
    """What the collections of one push share."""

    context: RuleContext
    # Empty if the request names no device.
    device_id: str
    received_at: datetime
    # The highest sequence number accepted from this device before, by (collection name, record id).
    accepted_sequence_numbers: dict[tuple[str, UUID], int]

    log_entries: list[ChangeLogEntry] = field(default_factory=list)
    conflicts: list[Conflict] = field(default_factory=list)
    refusals: dict[Change, RefusalError] = field(default_factory=dict)
    changed_owners: set[Owner] = field(default_factory=set)

    def is_repeat(self, change: Change) -> bool:
        accepted_number = self.accepted_sequence_numbers.get((change.collection.name, change.record.id))
        return (
            accepted_number is not None
            and change.sequence_number is not None
            and change.sequence_number <= accepted_number
        )
