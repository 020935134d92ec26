from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID, uuid5

from django.db import transaction
from django.db.models.functions import Now

from centres.models import Centre
from core.locks import acquire_locks
from reports.models import CentreSummary, SummaryCheckpoint
from reports.selectors import load_centre_records, match_centres_with_changed_records
from reports.summary.centre_summary import build_summary
from reports.summary.period import Period, list_report_periods

CONTENT_FIELDS = ["figures", "latest_score", "latest_inspection_date"]


def refresh_summaries(centre_id: UUID, today: date) -> bool:
    """Bring the centre's summaries up to date and return whether any changed. Unchanged rows are not written."""
    records_read_at = _wait_for_writers(centre_id)
    with transaction.atomic():
        # One refresh of a centre runs at a time, on a lock of its own, so that it never delays a push.
        acquire_locks([uuid5(centre_id, "summaries")])
        periods = list_report_periods(today)
        outdated_periods = _filter_outdated_periods(centre_id, periods)
        if not outdated_periods:
            return False
        is_changed = _store_summaries(centre_id, outdated_periods)
        CentreSummary.objects.filter(centre_id=centre_id, month__lt=periods[0].month).delete()
        SummaryCheckpoint(centre_id=centre_id, records_read_at=records_read_at, as_of_date=today).save()
    return is_changed


def renew_summary_change_times(centre_ids: Collection[UUID]) -> None:
    """Have devices pull the summaries of restored centres, which no pull returned while they were deleted."""
    CentreSummary.objects.filter(centre_id__in=centre_ids).update(changed_at=Now())


@transaction.atomic
def _wait_for_writers(centre_id: UUID) -> datetime:
    """Return a time before which every change to the centre's records is committed: writers hold this lock."""
    acquire_locks([centre_id])
    return Centre.objects.values_list(Now(), flat=True).get(id=centre_id)


def _filter_outdated_periods(centre_id: UUID, periods: list[Period]) -> list[Period]:
    """A changed record can affect any month. A new day affects only the months that had not ended."""
    if Centre.objects.filter(match_centres_with_changed_records(), id=centre_id).exists():
        return periods
    as_of_date = SummaryCheckpoint.objects.get(centre_id=centre_id).as_of_date
    return [period for period in periods if period.end_date > as_of_date]


def _store_summaries(centre_id: UUID, periods: list[Period]) -> bool:
    records = load_centre_records(centre_id, periods[0].start_date)
    stored_rows = CentreSummary.objects.filter(centre_id=centre_id).values("month", *CONTENT_FIELDS)
    stored_contents = {row.pop("month"): row for row in stored_rows}
    contents = {period.month: build_summary(records, period) for period in periods}
    changed_summaries = [
        # The id follows from the centre and month, so a device never holds two summaries of one month.
        CentreSummary(id=uuid5(centre_id, month), centre_id=centre_id, month=month, **content)
        for month, content in contents.items()
        if content != stored_contents.get(month)
    ]
    CentreSummary.objects.bulk_create(
        changed_summaries,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[*CONTENT_FIELDS, "updated_at", "changed_at"],
    )
    return bool(changed_summaries)
