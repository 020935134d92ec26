from collections import defaultdict
from collections.abc import Collection
from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F, Q, QuerySet
from django.db.models.functions import Now

from beneficiaries.enums import BeneficiaryStatus, BeneficiaryType
from beneficiaries.models import Beneficiary, Entry
from beneficiaries.nutrition import get_nutrition_status
from beneficiaries.status_changes import CHILD_EXIT_MONTHS, DERIVED_FIELDS, LACTATION_MONTHS, apply_status_changes
from core.dates import add_months
from core.locks import acquire_locks
from core.signals import announce_changes

CENTRES_PER_TRANSACTION = 100
# Adding months clamps 31 August to 28 February, so subtracting them again can fall up to three days short.
MONTH_END_MARGIN = timedelta(days=3)


def apply_due_exits(today: date) -> None:
    """Exit the beneficiaries whose exit is due. updated_at stays, so this never overrides an offline edit."""
    centre_ids = list(_select_exit_candidates(today).values_list("centre_id", flat=True).distinct())
    for start_index in range(0, len(centre_ids), CENTRES_PER_TRANSACTION):
        _apply_due_exits_in_centres(centre_ids[start_index : start_index + CENTRES_PER_TRANSACTION], today)


def _select_exit_candidates(today: date) -> QuerySet[Beneficiary]:
    children = Q(type=BeneficiaryType.CHILD, dob__lte=add_months(today, -CHILD_EXIT_MONTHS) + MONTH_END_MARGIN)
    mothers = Q(delivery_date__lte=add_months(today, -LACTATION_MONTHS) + MONTH_END_MARGIN)
    return Beneficiary.objects.filter(children | mothers, status=BeneficiaryStatus.ACTIVE, deleted=False)


@transaction.atomic
def _apply_due_exits_in_centres(centre_ids: list[UUID], today: date) -> None:
    acquire_locks(centre_ids)
    candidates = list(_select_exit_candidates(today).filter(centre_id__in=centre_ids))
    for beneficiary in candidates:
        apply_status_changes(beneficiary, today)
    exited = [beneficiary for beneficiary in candidates if beneficiary.status == BeneficiaryStatus.EXITED]
    if exited:
        Beneficiary.objects.bulk_create(
            exited, update_conflicts=True, unique_fields=["id"], update_fields=[*DERIVED_FIELDS, "changed_at"]
        )
        announce_changes(["beneficiaries"], {beneficiary.centre_id for beneficiary in exited})


def recompute_nutrition_statuses(beneficiary_ids: Collection[UUID]) -> None:
    """Recompute the entries' nutrition_status from their beneficiary's corrected date of birth. updated_at stays."""
    entries = Entry.objects.filter(beneficiary_id__in=beneficiary_ids, data__has_key="muacCm")
    entry_ids_by_status = defaultdict(list)
    for entry in entries.annotate(dob=F("beneficiary__dob")):
        nutrition_status = get_nutrition_status(entry.dob, entry.date, entry.data["muacCm"])
        if nutrition_status != entry.nutrition_status:
            entry_ids_by_status[nutrition_status].append(entry.id)
    for nutrition_status, entry_ids in entry_ids_by_status.items():
        Entry.objects.filter(id__in=entry_ids).update(nutrition_status=nutrition_status, changed_at=Now())
