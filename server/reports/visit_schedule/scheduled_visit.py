from dataclasses import dataclass
from datetime import date
from uuid import UUID


@dataclass(frozen=True)
class ScheduledVisit:
    """Mirrors ScheduledVisit of domain/visits.js. A closing date that does not apply is date.max."""

    due_date: date
    # The home visit that completed it.
    visit_id: UUID | None = None
    completed_date: date = date.max
    # The day of the delivery or exit.
    cancelled_date: date = date.max
    # The day after a newborn window.
    missed_date: date = date.max
