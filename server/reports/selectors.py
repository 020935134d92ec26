from datetime import date
from functools import reduce
from operator import or_
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from beneficiaries.models import Beneficiary, Entry
from centres.models import Centre, DailyRegister
from centres.scope import Scope
from monitoring.models import MonitoringRecord
from reports.models import CentreSummary
from reports.summary.records import CentreRecords
from visits.models import HomeVisit

SOURCE_MODELS = (Beneficiary, Entry, HomeVisit, MonitoringRecord, DailyRegister)


def select_summaries(scope: Scope) -> QuerySet[CentreSummary]:
    """Workers and supervisors get none: their devices hold the records and compute the summaries."""
    if not scope.is_admin:
        return CentreSummary.objects.none()
    return CentreSummary.objects.filter(scope.match_centres(), centre__deleted=False)


def match_centres_with_changed_records() -> Q:
    """Return the filter for centres without a checkpoint, or with a record that changed after it."""
    checkpoint_time = OuterRef("summary_checkpoint__records_read_at")
    conditions = (
        Q(Exists(model.objects.filter(centre_id=OuterRef("id"), changed_at__gte=checkpoint_time)))
        for model in SOURCE_MODELS
    )
    return reduce(or_, conditions, Q(summary_checkpoint=None))


def select_outdated_centres(today: date) -> QuerySet[Centre]:
    is_from_earlier_day = Q(summary_checkpoint__as_of_date__lt=today)
    return Centre.objects.filter(is_from_earlier_day | match_centres_with_changed_records(), deleted=False)


def load_centre_records(centre_id: UUID, start_date: date) -> CentreRecords:
    """Return the counted records that the figures of the months from start_date on depend on."""
    counted = Q(centre_id=centre_id, deleted=False)
    counted_for_beneficiary = counted & Q(is_entered_in_error=False, beneficiary__deleted=False)
    oldest_first = ("date", "updated_at", "id")
    return CentreRecords(
        beneficiaries=list(Beneficiary.objects.filter(counted)),
        entries=list(
            Entry.objects.filter(counted_for_beneficiary, date__gte=start_date)
            .order_by(*oldest_first)
            .only("beneficiary_id", "kind", "date", "data")
        ),
        visits=list(
            HomeVisit.objects.filter(counted_for_beneficiary)
            .order_by(*oldest_first)
            .only("beneficiary_id", "date", "next_due_date")
        ),
        inspections=list(MonitoringRecord.objects.filter(counted).order_by(*oldest_first).only("date", "score")),
        registers=list(DailyRegister.objects.filter(counted, date__gte=start_date)),
    )
