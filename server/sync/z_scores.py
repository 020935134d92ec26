"""Stores the z-scores that a phone recomputed after a date of birth or sex was corrected."""

from typing import Any

from django.db import transaction

from beneficiaries.models import Entry
from centres.scope import Scope
from core.dates import truncate_to_milliseconds
from core.locks import acquire_locks
from core.signals import announce_changes


def _is_applicable(update: dict[str, Any], entry: Entry) -> bool:
    stored_inputs = (truncate_to_milliseconds(entry.updated_at), entry.beneficiary.dob, entry.beneficiary.sex)
    is_current = (update["updated_at"], update["dob"], update["sex"]) == stored_inputs
    return is_current and update["z_scores"] != entry.data.get("zScores")


@transaction.atomic
def update_z_scores(scope: Scope, updates: list[dict[str, Any]]) -> None:
    """Apply each update whose inputs are still the stored ones, and ignore the others and those out of scope.

    updated_at, updated_by and device_id stay, so this neither overrides nor conflicts with a user's offline edit.
    """
    updates_by_id = {update["id"]: update for update in updates}
    entries = Entry.objects.filter(scope.match_centres(), id__in=updates_by_id, kind="growth")
    acquire_locks(entries.values_list("centre_id", flat=True).distinct())
    outdated_entries = [
        entry for entry in entries.select_related("beneficiary") if _is_applicable(updates_by_id[entry.id], entry)
    ]
    if not outdated_entries:
        return
    for entry in outdated_entries:
        entry.data["zScores"] = updates_by_id[entry.id]["z_scores"]
    Entry.objects.bulk_create(
        outdated_entries, update_conflicts=True, unique_fields=["id"], update_fields=["data", "changed_at"]
    )
    announce_changes(["entries"], {entry.centre_id for entry in outdated_entries})
