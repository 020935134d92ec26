"""Decides for each row whether it creates a centre or updates one."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from centres.models import FACILITIES, Centre
from centres.scope import Scope
from centres.serializers import CentreSerializer
from imports.errors import RowError
from imports.region_planner import build_name_key
from imports.validation import validate_values

COPIED_FIELDS = ["name", "village", "district", "state", "lat", "lng", "rooms", "buildingCondition"]


@dataclass(frozen=True)
class PlannedCentre:
    # In its API shape. An existing centre keeps its updatedAt, which becomes the push's baseUpdatedAt.
    record: dict[str, Any]
    # "new", "updated" or "unchanged".
    outcome: str


def build_code_key(code: str) -> str:
    """A spreadsheet program drops the leading zeros of a code that it takes for a number."""
    return code.lstrip("0") if code.isdecimal() else code.casefold()


class CentrePlanner:
    def __init__(self, scope: Scope, codes: list[str]) -> None:
        self.serializer = CentreSerializer()
        self.planned_keys: set[tuple[str, str]] = set()
        self.centres_by_key: dict[str, list[Centre]] = defaultdict(list)
        for centre in scope.select_centres().filter(deleted=False):
            self.centres_by_key[build_code_key(centre.code)].append(centre)
        padded_widths = {len(code) for code in codes if code.isdecimal() and code.startswith("0")}
        # Where some cells kept their zeros, and all to one width, the others get theirs back.
        self.code_width = padded_widths.pop() if len(padded_widths) == 1 else 0

    def plan_centre(self, values: dict[str, Any], region_id: UUID, is_region_named: bool) -> PlannedCentre:
        """An empty cell leaves the value of an existing centre as it is."""
        centre = self._find_centre(values, region_id if is_region_named else None)
        stored_record = self.serializer.to_representation(centre) if centre else None
        base_record = stored_record or self._build_record(values["code"], region_id)
        facilities = {field: values[field] for field in FACILITIES if field in values}
        record = {
            **base_record,
            **{field: values[field] for field in COPIED_FIELDS if field in values},
            "facilities": {**base_record["facilities"], **facilities},
        }
        if ("lat" in values) != ("lng" in values):
            raise RowError("lng" if "lat" in values else "lat", "required")
        validate_values(self.serializer, record)
        if self._get_key(record) in self.planned_keys:
            raise RowError("code", "repeatedCode")
        if stored_record is None:
            return PlannedCentre(record, "new")
        return PlannedCentre(record, "unchanged" if record == stored_record else "updated")

    def reserve_code(self, centre: PlannedCentre) -> None:
        self.planned_keys.add(self._get_key(centre.record))

    def _get_key(self, record: dict[str, Any]) -> tuple[str, str]:
        return record["regionId"], build_code_key(record["code"])

    def _build_record(self, code: str, region_id: UUID) -> dict[str, Any]:
        padded_code = code.zfill(self.code_width) if code.isdecimal() else code
        return {"id": str(uuid4()), "code": padded_code, "regionId": str(region_id), "facilities": {}}

    def _find_centre(self, values: dict[str, Any], region_id: UUID | None) -> Centre | None:
        candidates = self.centres_by_key[build_code_key(values["code"])]
        matches = [centre for centre in candidates if region_id in (None, centre.region_id)]
        if len(matches) > 1:
            matches = [centre for centre in matches if centre.code == values["code"]] or matches
        if len(matches) > 1:
            raise RowError("code", "ambiguousCode")
        if matches:
            return matches[0]
        # Codes repeat across regions, but the same code and name elsewhere is this centre.
        if any(build_name_key(centre.name) == build_name_key(values.get("name", "")) for centre in candidates):
            raise RowError("code", "otherRegion")
        return None
