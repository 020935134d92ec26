from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from beneficiaries.models import Beneficiary, Entry
from centres.models import Centre, DailyRegister
from centres.scope import Scope
from core.errors import ForbiddenError, InvalidError
from monitoring.models import MonitoringRecord
from sync.rules.base import MissingParentError, Owner, WriteRules
from visits.models import HomeVisit

CentreRecordT = TypeVar("CentreRecordT", bound=Beneficiary | Entry | HomeVisit | MonitoringRecord | DailyRegister)


class CentreRecordRules(WriteRules[CentreRecordT]):
    """The rules common to the records that belong to one centre for life."""

    @classmethod
    def list_lock_ids(cls, scope: Scope, pushed_records: list[CentreRecordT]) -> Iterable[UUID]:
        return [record.centre_id for record in pushed_records]

    def load_related(self, pushed_records: list[CentreRecordT], stored_records: list[CentreRecordT]) -> None:
        self.load_centres({record.centre_id for record in [*pushed_records, *stored_records]})

    def load_centres(self, centre_ids: set[UUID]) -> None:
        self.is_deleted_by_centre_id = dict(Centre.objects.filter(id__in=centre_ids).values_list("id", "deleted"))
        self.centre_ids_in_scope = self.scope.filter_centre_ids(centre_ids)

    def authorize_change(self, pushed: CentreRecordT, stored: CentreRecordT | None) -> None:
        if stored:
            self.require_centre(stored.centre_id)
        self.authorize_parent(pushed, stored)
        super().authorize_change(pushed, stored)

    def authorize_parent(self, pushed: CentreRecordT, stored: CentreRecordT | None) -> None:
        # Only an administrator can have a new centre waiting in her queue.
        if self.scope.is_admin and pushed.centre_id not in self.is_deleted_by_centre_id:
            raise MissingParentError
        self.require_centre(pushed.centre_id)
        if stored and pushed.centre_id != stored.centre_id:
            raise InvalidError({"centreId": ["immutable"]})

    def require_centre(self, centre_id: UUID) -> None:
        if centre_id not in self.centre_ids_in_scope:
            raise ForbiddenError

    def get_owner(self, record: CentreRecordT) -> Owner:
        return Owner(centre_id=record.centre_id)
