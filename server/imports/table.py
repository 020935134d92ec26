"""Finds the header and the data rows of a file."""

from dataclasses import dataclass

from imports.errors import FileError
from imports.headings import suggest_columns
from imports.spreadsheet import (
    MAX_EXTRA_ROW_COUNT,
    MAX_ROW_COUNT,
    Row,
    is_workbook,
    read_csv_candidates,
    read_workbook_sheets,
)


@dataclass(frozen=True)
class Table:
    header: Row
    rows: list[Row]
    is_delimited: bool

    def get_example(self, column_index: int) -> str:
        return next((cell for row in self.rows if (cell := row.get_cell(column_index))), "")


def read_table(content: bytes) -> Table:
    is_delimited = not is_workbook(content)
    row_lists = read_csv_candidates(content) if is_delimited else read_workbook_sheets(content)
    tables = [_split_header(rows, is_delimited) for rows in row_lists if rows]
    if not is_delimited and sum("code" in suggest_columns(table.header.cells) for table in tables) > 1:
        raise FileError("severalSheets")
    table = max(tables, key=lambda candidate: _rate_header(candidate.header), default=None)
    if table is None or not table.rows:
        raise FileError("noRows")
    if len(table.rows) > MAX_ROW_COUNT:
        raise FileError("tooManyRows")
    return table


def _split_header(rows: list[Row], is_delimited: bool) -> Table:
    header = max(rows[:MAX_EXTRA_ROW_COUNT], key=_rate_header)
    # A list made for printing repeats its header on each page.
    return Table(
        header, [row for row in rows if row.number > header.number and row.cells != header.cells], is_delimited
    )


def _rate_header(row: Row) -> tuple[int, int]:
    """One known word is no evidence: a title such as "District" or a centre called "Ward" has it too."""
    known_heading_count = len(suggest_columns(row.cells))
    return known_heading_count if known_heading_count > 1 else 0, sum(map(bool, row.cells))
