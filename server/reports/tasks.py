from collections.abc import Iterable
from uuid import UUID

from celery import shared_task
from django.core.cache import cache
from django.utils import timezone

from core.signals import announce_changes
from reports.selectors import select_outdated_centres
from reports.services import refresh_summaries

# After this long a queued job counts as lost, and its centre can be queued again.
QUEUED_TIMEOUT_SECONDS = 30 * 60


def _get_queued_key(centre_id: UUID | str) -> str:
    return f"summary-refresh-queued:{centre_id}"


def queue_summary_refreshes(centre_ids: Iterable[UUID], delay_seconds: int = 0) -> None:
    """Queue a job for each centre that has none waiting."""
    for centre_id in centre_ids:
        if cache.add(_get_queued_key(centre_id), True, QUEUED_TIMEOUT_SECONDS):
            refresh_centre_summaries.apply_async((str(centre_id),), countdown=delay_seconds)


@shared_task
def refresh_centre_summaries(centre_id: str) -> None:
    # Deleted first, so that a change during the computation queues another job.
    cache.delete(_get_queued_key(centre_id))
    if refresh_summaries(UUID(centre_id), timezone.localdate()):
        announce_changes(["centreSummaries"], [UUID(centre_id)])


@shared_task
def refresh_outdated_summaries() -> None:
    """Cover a new day, a new month, a new centre, and a change whose job was lost."""
    queue_summary_refreshes(select_outdated_centres(timezone.localdate()).values_list("id", flat=True))
