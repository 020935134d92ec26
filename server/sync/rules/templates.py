from collections.abc import Iterable
from uuid import UUID

from centres.scope import Scope
from core.errors import ForbiddenError, InvalidError
from monitoring.models import ChecklistTemplate
from monitoring.versions import merge_from_loser, merge_into_winner
from regions.models import Region
from sync.rules.base import MissingParentError, Owner, WriteRules


class ChecklistTemplateRules(WriteRules[ChecklistTemplate]):
    derived_fields = ["version", "earlierVersions"]

    @classmethod
    def list_lock_ids(cls, scope: Scope, pushed_records: list[ChecklistTemplate]) -> Iterable[UUID]:
        return [template.id for template in pushed_records]

    def load_related(self, pushed_records: list[ChecklistTemplate], stored_records: list[ChecklistTemplate]) -> None:
        region_ids = {template.region_id for template in pushed_records if template.region_id}
        self.existing_region_ids = set(Region.objects.filter(id__in=region_ids).values_list("id", flat=True))

    def authorize_change(self, pushed: ChecklistTemplate, stored: ChecklistTemplate | None) -> None:
        # The built-in template has no region, so nobody manages it.
        if not self.scope.is_admin or (stored and stored.region_id not in self.scope.managed_region_ids):
            raise ForbiddenError
        if pushed.region_id and pushed.region_id not in self.scope.managed_region_ids:
            raise ForbiddenError if pushed.region_id in self.existing_region_ids else MissingParentError

    def prepare_record(self, pushed: ChecklistTemplate, stored: ChecklistTemplate | None) -> None:
        pushed.region_id = pushed.region_id or (stored.region_id if stored else self.scope.user.region_id)
        if stored and pushed.region_id != stored.region_id:
            raise InvalidError({"regionId": ["immutable"]})

    def check_winning_version(self, pushed: ChecklistTemplate, stored: ChecklistTemplate | None) -> None:
        merge_into_winner(pushed, stored)

    def merge_losing_version(self, pushed: ChecklistTemplate, stored: ChecklistTemplate) -> None:
        merge_from_loser(stored, pushed)

    def get_owner(self, record: ChecklistTemplate) -> Owner:
        return Owner(region_id=record.region_id)
