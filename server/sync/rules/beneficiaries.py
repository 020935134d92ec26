from uuid import UUID

from django.utils import timezone

from beneficiaries.enums import BeneficiaryStatus
from beneficiaries.models import Beneficiary
from beneficiaries.services import recompute_nutrition_statuses
from beneficiaries.status_changes import apply_status_changes
from beneficiaries.validation import validate_beneficiary
from core.errors import ForbiddenError, InvalidError
from sync.rules.base import MissingParentError
from sync.rules.centre_records import CentreRecordRules


def get_links(beneficiary: Beneficiary) -> dict[str, UUID]:
    links = {"motherId": beneficiary.mother_id, "previousRecordId": beneficiary.previous_record_id}
    return {field_name: linked_id for field_name, linked_id in links.items() if linked_id}


def is_deceased(beneficiary: Beneficiary | None) -> bool:
    return beneficiary is not None and beneficiary.status == BeneficiaryStatus.DECEASED


class BeneficiaryRules(CentreRecordRules[Beneficiary]):
    def load_related(self, pushed_records: list[Beneficiary], stored_records: list[Beneficiary]) -> None:
        linked_ids = {linked_id for record in pushed_records for linked_id in get_links(record).values()}
        self.centre_id_by_id = dict(Beneficiary.objects.filter(id__in=linked_ids).values_list("id", "centre_id"))
        own_centre_ids = {record.centre_id for record in [*pushed_records, *stored_records]}
        self.load_centres({*own_centre_ids, *self.centre_id_by_id.values()})

    def authorize_change(self, pushed: Beneficiary, stored: Beneficiary | None) -> None:
        super().authorize_change(pushed, stored)
        if self.scope.is_worker and is_deceased(pushed) != is_deceased(stored):
            raise ForbiddenError
        stored_links = get_links(stored) if stored else {}
        for field_name, linked_id in get_links(pushed).items() - stored_links.items():
            if linked_id == pushed.id:
                raise InvalidError({field_name: ["invalid"]})
            if linked_id not in self.centre_id_by_id:
                raise MissingParentError
            self.require_centre(self.centre_id_by_id[linked_id])

    def prepare_record(self, pushed: Beneficiary, stored: Beneficiary | None) -> None:
        if pushed.registration_date is None:
            pushed.registration_date = stored.registration_date if stored else timezone.localdate(pushed.updated_at)
        validate_beneficiary(pushed)
        apply_status_changes(pushed, self.context.today)
        if stored:
            # An exit that the daily job has not stored yet is no difference between the versions.
            apply_status_changes(stored, self.context.today)

    def check_winning_version(self, pushed: Beneficiary, stored: Beneficiary | None) -> None:
        is_active = pushed.status == BeneficiaryStatus.ACTIVE and not pushed.deleted
        if is_active and self.is_deleted_by_centre_id[pushed.centre_id]:
            raise ForbiddenError
        self.centre_id_by_id[pushed.id] = pushed.centre_id

    def update_dependents(self, replacements: list[tuple[Beneficiary, Beneficiary]]) -> None:
        recompute_nutrition_statuses([pushed.id for pushed, stored in replacements if pushed.dob != stored.dob])
