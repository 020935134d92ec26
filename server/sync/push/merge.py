from datetime import timedelta

from core.dates import truncate_to_milliseconds
from core.models import ChangeOutcome, WritableRecord
from sync.push.changes import Change

MIN_VERSION_INTERVAL = timedelta(milliseconds=1)


def decide_outcome(change: Change, stored: WritableRecord | None) -> ChangeOutcome:
    """Decide which version stays. The change is not a repeat."""
    if stored is None:
        return ChangeOutcome.CREATED
    pushed: WritableRecord = change.record
    is_based_on_stored = change.base_updated_at == truncate_to_milliseconds(stored.updated_at)
    is_same_device = (pushed.device_id, pushed.updated_by_id) == (stored.device_id, stored.updated_by_id)
    if is_based_on_stored or (pushed.device_id and is_same_device):
        return ChangeOutcome.UPDATED
    return ChangeOutcome.WON_CONFLICT if pushed.updated_at > stored.updated_at else ChangeOutcome.LOST_CONFLICT


def order_after(winner: WritableRecord, replaced: WritableRecord) -> None:
    """Make updated_at grow with each stored version, so that a baseUpdatedAt names exactly one of them."""
    winner.updated_at = max(winner.updated_at, truncate_to_milliseconds(replaced.updated_at) + MIN_VERSION_INTERVAL)
