from typing import Any
from uuid import UUID

from reports.tasks import queue_summary_refreshes

SOURCE_COLLECTIONS = {"beneficiaries", "entries", "homeVisits", "monitoringRecords", "dailyRegisters"}
# A device sends a round of entries in several pushes; one refresh after this delay covers them all.
DEBOUNCE_SECONDS = 30


def schedule_summary_refresh(collections: set[str], centre_ids: set[UUID], **kwargs: Any) -> None:
    if collections & SOURCE_COLLECTIONS:
        queue_summary_refreshes(centre_ids, DEBOUNCE_SECONDS)
