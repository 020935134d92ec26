"""Resolves each row to a region of the administrator's tree, planning the sub-regions that are missing."""

from collections import defaultdict
from typing import Any
from uuid import UUID, uuid4

from centres.scope import Scope
from core.fields import NameField
from imports.errors import RowError
from imports.headings import build_key
from imports.validation import validate_values
from regions.models import Region


def build_name_key(name: str) -> str:
    # A name in a script other than Latin or Devanagari has no key.
    return build_key(name) or name.casefold()


class RegionPlanner:
    def __init__(self, scope: Scope, district_names: list[str]) -> None:
        self.root_id = scope.user.region_id
        self.name_field = NameField()
        self.regions_by_id: dict[UUID, Region] = {}
        self.regions_by_key: dict[str, list[Region]] = defaultdict(list)
        self.new_region_ids: list[UUID] = []
        for region in Region.objects.filter(id__in=scope.managed_region_ids, deleted=False):
            self._add_region(region)
        self.root_key = build_name_key(self.regions_by_id[self.root_id].name)
        self.is_root_a_district = self.root_key in map(build_name_key, district_names)

    def resolve_region(self, values: dict[str, Any]) -> UUID:
        """Return the id of the region that the row's district, project and sector name."""
        if self.is_root_a_district and "district" in values and build_name_key(values["district"]) != self.root_key:
            raise RowError("district", "outsideRegion")
        region_id = self.root_id
        for field in self._list_levels(values):
            name = validate_values(self.name_field, values[field], {"body": field})
            candidates = [region for region in self.regions_by_key[build_name_key(name)] if region.id != self.root_id]
            matches = [region for region in candidates if region.parent_id == region_id]
            if not matches and field == "sector" and "project" not in values:
                matches = [region for region in candidates if region_id in self._list_path_ids(region.id)[1:]]
            if len(matches) > 1:
                raise RowError(field, "ambiguousRegion")
            region_id = matches[0].id if matches else self._plan_region(name, region_id)
        return region_id

    def list_new_regions(self, used_region_ids: set[UUID]) -> list[Region]:
        """Return the planned regions that used_region_ids need, parents first."""
        needed_ids = {path_id for region_id in used_region_ids for path_id in self._list_path_ids(region_id)}
        return [self.regions_by_id[region_id] for region_id in self.new_region_ids if region_id in needed_ids]

    def _list_levels(self, values: dict[str, Any]) -> list[str]:
        """Return the fields that name regions below the administrator's own, from the top."""
        fields = [field for field in ["state", "district", "project", "sector"] if field in values]
        keys = [build_name_key(values[field]) for field in fields]
        if self.root_key in keys:
            root_index = keys.index(self.root_key)
            # A project often has the name of its district.
            has_same_name_child = fields[root_index] in ("project", "sector") and self._has_child(self.root_key)
            return fields[root_index if has_same_name_child else root_index + 1 :]
        # Otherwise the district is only part of the address, unless the tree has it.
        first_fields = (
            ["district"] if "district" in values and self._has_child(build_name_key(values["district"])) else []
        )
        return [*first_fields, *(field for field in ["project", "sector"] if field in values)]

    def _has_child(self, name_key: str) -> bool:
        return any(region.parent_id == self.root_id for region in self.regions_by_key[name_key])

    def _list_path_ids(self, region_id: UUID | None) -> list[UUID]:
        """Return region_id and its ancestors within the administrator's tree."""
        path_ids = []
        while region_id is not None and region_id in self.regions_by_id:
            path_ids.append(region_id)
            region_id = self.regions_by_id[region_id].parent_id
        return path_ids

    def _plan_region(self, name: str, parent_id: UUID) -> UUID:
        region = Region(id=uuid4(), name=name, parent_id=parent_id)
        self._add_region(region)
        self.new_region_ids.append(region.id)
        return region.id

    def _add_region(self, region: Region) -> None:
        self.regions_by_id[region.id] = region
        self.regions_by_key[build_name_key(region.name)].append(region)
