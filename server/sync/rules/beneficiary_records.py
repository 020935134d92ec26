from collections.abc import Iterable
from typing import Any, TypeVar
from uuid import UUID

from beneficiaries.models import Beneficiary, Entry
from beneficiaries.nutrition import get_nutrition_status
from beneficiaries.validation import validate_entry
from centres.scope import Scope
from core.errors import InvalidError
from sync.rules.base import MissingParentError
from sync.rules.centre_records import CentreRecordRules
from visits.models import HomeVisit
from visits.validation import validate_home_visit

BeneficiaryRecordT = TypeVar("BeneficiaryRecordT", bound=Entry | HomeVisit)


class BeneficiaryRecordRules(CentreRecordRules[BeneficiaryRecordT]):
    """The rules common to the records that take their centre from their beneficiary.

    Subclasses validate only content that changed: a corrected date of birth can invalidate a stored record, which
    the user must still be able to mark as entered in error.
    """

    @classmethod
    def list_lock_ids(cls, scope: Scope, pushed_records: list[BeneficiaryRecordT]) -> Iterable[UUID]:
        beneficiary_ids = {record.beneficiary_id for record in pushed_records}
        return Beneficiary.objects.filter(id__in=beneficiary_ids).values_list("centre_id", flat=True)

    def load_related(self, pushed_records: list[BeneficiaryRecordT], stored_records: list[BeneficiaryRecordT]) -> None:
        beneficiary_ids = {record.beneficiary_id for record in pushed_records}
        self.beneficiaries = Beneficiary.objects.only("centre_id", "type", "dob").in_bulk(beneficiary_ids)
        centre_ids = {beneficiary.centre_id for beneficiary in self.beneficiaries.values()}
        self.centre_ids_in_scope = self.scope.filter_centre_ids(
            centre_ids | {record.centre_id for record in stored_records}
        )

    def authorize_parent(self, pushed: BeneficiaryRecordT, stored: BeneficiaryRecordT | None) -> None:
        beneficiary = self.beneficiaries.get(pushed.beneficiary_id)
        # A beneficiary that another request committed after list_lock_ids() is in a centre that is not locked.
        if beneficiary is None or beneficiary.centre_id not in self.context.locked_ids:
            raise MissingParentError
        self.require_centre(beneficiary.centre_id)
        if stored and pushed.beneficiary_id != stored.beneficiary_id:
            raise InvalidError({"beneficiaryId": ["immutable"]})


def get_entered_content(entry: Entry) -> tuple[Any, ...]:
    return entry.kind, entry.date, {key: value for key, value in entry.data.items() if key != "zScores"}


class EntryRules(BeneficiaryRecordRules[Entry]):
    def prepare_record(self, pushed: Entry, stored: Entry | None) -> None:
        beneficiary = self.beneficiaries[pushed.beneficiary_id]
        if stored and get_entered_content(pushed) == get_entered_content(stored):
            # The stored z-scores may have been recomputed since the device pulled, which is no difference of content.
            pushed.data = stored.data
        else:
            validate_entry(pushed, beneficiary)
        pushed.centre_id = beneficiary.centre_id
        pushed.nutrition_status = get_nutrition_status(beneficiary.dob, pushed.date, pushed.data.get("muacCm"))


class HomeVisitRules(BeneficiaryRecordRules[HomeVisit]):
    def prepare_record(self, pushed: HomeVisit, stored: HomeVisit | None) -> None:
        beneficiary = self.beneficiaries[pushed.beneficiary_id]
        if stored is None or (pushed.date, pushed.next_due_date) != (stored.date, stored.next_due_date):
            validate_home_visit(pushed, beneficiary)
        pushed.centre_id = beneficiary.centre_id
