"""Plans an import without writing. The app then pushes the planned records like any other change."""

from contextlib import suppress
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from centres.scope import Scope
from imports.centre_planner import CentrePlanner, PlannedCentre
from imports.errors import RowError
from imports.region_planner import RegionPlanner
from imports.spreadsheet import Row
from imports.table import Table
from imports.values import is_empty, parse_cells
from imports.worker_planner import PlannedWorker, WorkerPlanner
from regions.models import Region

REGION_FIELDS = ["project", "sector"]
MAX_SHOWN_VALUE_LENGTH = 80


@dataclass(frozen=True)
class Problem:
    row_number: int
    field: str
    code: str
    value: str


@dataclass
class Preview:
    regions: list[Region] = field(default_factory=list)
    centres: list[PlannedCentre] = field(default_factory=list)
    workers: list[PlannedWorker] = field(default_factory=list)
    problems: list[Problem] = field(default_factory=list)


class ImportPlanner:
    """columns maps each imported field to its column index. A row with a problem is left out whole."""

    def __init__(self, scope: Scope, table: Table, columns: dict[str, int]) -> None:
        self.table = table
        self.columns = columns
        self.region_planner = RegionPlanner(scope, self._list_values("district"))
        self.centre_planner = CentrePlanner(scope, self._list_values("code"))
        contacts = [*self._list_values("workerPhone"), *self._list_values("workerEmail")]
        self.worker_planner = WorkerPlanner(scope, contacts)
        # An empty cell in a column that other rows fill is usually part of a merged cell, not "no region".
        self.required_region_fields = [name for name in REGION_FIELDS if self._list_values(name)]

    def build_preview(self) -> Preview:
        preview = Preview()
        for row in self.table.rows:
            texts = {name: row.get_cell(index) for name, index in self.columns.items()}
            if all(map(is_empty, texts.values())):
                continue
            try:
                preview.centres.append(self._plan_row(row, texts))
            except RowError as error:
                value = texts.get(error.field, "")[:MAX_SHOWN_VALUE_LENGTH]
                preview.problems.append(Problem(row.number, error.field, error.code, value))
        used_region_ids = {UUID(centre.record["regionId"]) for centre in preview.centres}
        preview.regions = self.region_planner.list_new_regions(used_region_ids)
        preview.workers = list(self.worker_planner.workers_by_phone.values())
        return preview

    def _plan_row(self, row: Row, texts: dict[str, str]) -> PlannedCentre:
        # An unquoted delimiter inside a value shifts every cell after it.
        if self.table.is_delimited and any(row.cells[len(self.table.header.cells) :]):
            raise RowError("code", "extraCells")
        values = parse_cells(texts)
        for name in ["code", *self.required_region_fields]:
            if name not in values:
                raise RowError(name, "required")
        region_id = self.region_planner.resolve_region(values)
        centre = self.centre_planner.plan_centre(values, region_id, is_region_named=bool(self.required_region_fields))
        self.worker_planner.plan_worker(values, centre.record)
        self.centre_planner.reserve_code(centre)
        return centre

    def _list_values(self, name: str) -> list[Any]:
        values: list[Any] = []
        for row in self.table.rows if name in self.columns else []:
            # The row reports its own problem when it is planned.
            with suppress(RowError):
                values.extend(parse_cells({name: row.get_cell(self.columns[name])}).values())
        return values
