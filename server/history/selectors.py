from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery

from beneficiaries.models import Beneficiary
from centres.scope import Scope
from core.errors import ForbiddenError
from core.models import ChangeLogEntry, ChangeOutcome

COLLECTION_NAMES = ["centres", "beneficiaries"]
APPLIED_OUTCOMES = [ChangeOutcome.CREATED, ChangeOutcome.UPDATED, ChangeOutcome.WON_CONFLICT]


def select_history(scope: Scope, collection_name: str, record_id: UUID) -> QuerySet[ChangeLogEntry]:
    """Return the record's creation and its edits that differ in a field, each with `previous_payload`."""
    if scope.is_worker or not _is_in_scope(scope, collection_name, record_id):
        raise ForbiddenError
    entries = ChangeLogEntry.objects.filter(collection=collection_name, record_id=record_id)
    earlier_entries = entries.filter(id__lt=OuterRef("id"), outcome__in=APPLIED_OUTCOMES).order_by("-id")
    return (
        (entries.filter(outcome=ChangeOutcome.CREATED) | entries.exclude(changed_fields=[]))
        .annotate(previous_payload=Subquery(earlier_entries.values("payload")[:1]))
        .select_related("user")
    )


def _is_in_scope(scope: Scope, collection_name: str, record_id: UUID) -> bool:
    if collection_name == "centres":
        return bool(scope.filter_centre_ids([record_id]))
    return Beneficiary.objects.filter(scope.match_centres(), id=record_id).exists()
