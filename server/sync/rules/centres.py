from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from beneficiaries.enums import BeneficiaryStatus
from beneficiaries.models import Beneficiary
from centres.models import Centre
from centres.scope import Scope
from centres.services import revise_scopes_after_centre_moves
from core.errors import ConflictError, ForbiddenError, InvalidError
from core.locks import REGION_TREE_LOCK_ID
from regions.models import Region
from reports.services import renew_summary_change_times
from sync.rules.base import MissingParentError, NotEmptyError, Owner, WriteRules


def get_code_key(centre: Centre | None) -> tuple[UUID, str] | None:
    """Return what no two centres may share, or None for a centre that holds no code."""
    return None if centre is None or centre.deleted else (centre.region_id, centre.code.casefold())


class CentreRules(WriteRules[Centre]):
    @classmethod
    def list_lock_ids(cls, scope: Scope, pushed_records: list[Centre]) -> Iterable[UUID]:
        centre_ids = [centre.id for centre in pushed_records]
        return centre_ids if scope.is_worker else [REGION_TREE_LOCK_ID, *centre_ids]

    def load_related(self, pushed_records: list[Centre], stored_records: list[Centre]) -> None:
        region_ids = {centre.region_id for centre in pushed_records}
        self.centre_ids_in_scope = self.scope.filter_centre_ids(centre.id for centre in stored_records)
        self.is_deleted_by_region_id = dict(Region.objects.filter(id__in=region_ids).values_list("id", "deleted"))
        region_centres = Centre.objects.filter(region_id__in=region_ids, deleted=False).only(
            "region_id", "code", "deleted"
        )
        self.code_counts = Counter(get_code_key(centre) for centre in region_centres)
        active_beneficiaries = Beneficiary.objects.filter(
            centre_id__in=[centre.id for centre in pushed_records if centre.deleted],
            status=BeneficiaryStatus.ACTIVE,
            deleted=False,
        )
        self.non_empty_centre_ids = set(active_beneficiaries.values_list("centre_id", flat=True).distinct())

    def authorize_change(self, pushed: Centre, stored: Centre | None) -> None:
        super().authorize_change(pushed, stored)
        if stored and stored.id not in self.centre_ids_in_scope:
            raise ForbiddenError
        if not self.scope.is_admin:
            if stored is None or (pushed.code, pushed.region_id) != (stored.code, stored.region_id):
                raise ForbiddenError
        elif pushed.region_id not in self.scope.managed_region_ids:
            raise ForbiddenError if pushed.region_id in self.is_deleted_by_region_id else MissingParentError

    def prepare_record(self, pushed: Centre, stored: Centre | None) -> None:
        pushed.last_sync_at = stored.last_sync_at if stored else None

    def check_winning_version(self, pushed: Centre, stored: Centre | None) -> None:
        if pushed.deleted and pushed.id in self.non_empty_centre_ids:
            raise NotEmptyError("hasActiveBeneficiaries")
        if not pushed.deleted and self.is_deleted_by_region_id[pushed.region_id]:
            raise InvalidError({"regionId": ["invalid"]})
        new_key, old_key = get_code_key(pushed), get_code_key(stored)
        if new_key and new_key != old_key and self.code_counts[new_key] > 0:
            raise ConflictError("duplicateCode", {"code": ["duplicate"]})
        self.code_counts[old_key] -= 1
        self.code_counts[new_key] += 1

    def update_dependents(self, replacements: list[tuple[Centre, Centre]]) -> None:
        restored_ids = [pushed.id for pushed, stored in replacements if stored.deleted and not pushed.deleted]
        renew_summary_change_times(restored_ids)
        moves = [(pushed, stored) for pushed, stored in replacements if pushed.region_id != stored.region_id]
        if moves:
            revise_scopes_after_centre_moves(
                [pushed.id for pushed, _ in moves], {centre.region_id for move in moves for centre in move}
            )

    def get_owner(self, record: Centre) -> Owner:
        return Owner(centre_id=record.id)
