from collections.abc import Iterable
from uuid import UUID

from accounts.models import User
from centres.models import Centre
from centres.scope import Scope
from centres.services import revise_scopes_after_region_moves
from core.errors import ConflictError, ForbiddenError, InvalidError
from core.locks import REGION_TREE_LOCK_ID
from regions.models import Region
from sync.rules.base import MissingParentError, NotEmptyError, Owner, WriteRules


class RegionRules(WriteRules[Region]):
    @classmethod
    def list_lock_ids(cls, scope: Scope, pushed_records: list[Region]) -> Iterable[UUID]:
        return [REGION_TREE_LOCK_ID] if scope.is_admin else []

    def load_related(self, pushed_records: list[Region], stored_records: list[Region]) -> None:
        # The user's subtree, kept current as changes are admitted.
        self.subtree = Region.objects.in_bulk(self.scope.managed_region_ids)
        parent_ids = {region.parent_id for region in pushed_records if region.parent_id}
        self.existing_parent_ids = set(Region.objects.filter(id__in=parent_ids).values_list("id", flat=True))
        deleted_ids = [region.id for region in pushed_records if region.deleted]
        self.non_empty_ids = {
            *Centre.objects.filter(region_id__in=deleted_ids, deleted=False).values_list("region_id", flat=True),
            *User.objects.filter(region_id__in=deleted_ids, deleted=False).values_list("region_id", flat=True),
        }

    def authorize_change(self, pushed: Region, stored: Region | None) -> None:
        if not self.scope.is_admin or (stored and stored.id not in self.subtree):
            raise ForbiddenError
        if pushed.parent_id in self.subtree or (stored and pushed.parent_id == stored.parent_id):
            return
        if pushed.parent_id == pushed.id:
            raise ConflictError("regionCycle")
        is_outside = pushed.parent_id is None or pushed.parent_id in self.existing_parent_ids
        raise ForbiddenError if is_outside else MissingParentError

    def check_winning_version(self, pushed: Region, stored: Region | None) -> None:
        if self._is_own_ancestor(pushed):
            raise ConflictError("regionCycle")
        if pushed.deleted and not self._is_empty(pushed):
            raise NotEmptyError("regionNotEmpty")
        parent = self._get_parent(pushed)
        if parent and parent.deleted and not pushed.deleted:
            raise InvalidError({"parentId": ["invalid"]})
        self.subtree[pushed.id] = pushed

    def _get_parent(self, region: Region) -> Region | None:
        return self.subtree.get(region.parent_id) if region.parent_id else None

    def _is_own_ancestor(self, region: Region) -> bool:
        ancestor = self._get_parent(region)
        while ancestor and ancestor.id != region.id:
            ancestor = self._get_parent(ancestor)
        return ancestor is not None

    def _is_empty(self, region: Region) -> bool:
        has_children = any(child.parent_id == region.id and not child.deleted for child in self.subtree.values())
        return not has_children and region.id not in self.non_empty_ids

    def update_dependents(self, replacements: list[tuple[Region, Region]]) -> None:
        # The push's later collections may refer to regions that were just created.
        self.context.scope = Scope(self.scope.user)
        moves = [(pushed, stored) for pushed, stored in replacements if pushed.parent_id != stored.parent_id]
        if moves:
            revise_scopes_after_region_moves(
                [pushed.id for pushed, _ in moves],
                {region.parent_id for move in moves for region in move if region.parent_id},
            )

    def get_owner(self, record: Region) -> Owner:
        return Owner(region_id=record.id)
