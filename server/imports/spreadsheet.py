"""Reads a CSV or XLSX file into rows of text."""

import csv
import io
import re
import zipfile
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import islice
from typing import Any

import openpyxl

from imports.errors import FileError

MAX_ROW_COUNT = 20_000
# A title, the header and a total can stand around the rows.
MAX_EXTRA_ROW_COUNT = 30
MAX_COLUMN_COUNT = 100
MAX_UNPACKED_BYTES = 100 * 1024 * 1024
CSV_DELIMITERS = ",;\t"
ZIP_SIGNATURE = b"PK\x03\x04"
# The container of .xls files and of password-protected .xlsx files.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
INVISIBLE_PATTERN = re.compile("[\x00\u200b\u200e\u200f\u202a-\u202e\ufeff]")


@dataclass(frozen=True)
class Row:
    # As a spreadsheet program shows it, from 1.
    number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


def is_workbook(content: bytes) -> bool:
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise FileError("oldWorkbook")
    return content.startswith(ZIP_SIGNATURE)


def read_csv_candidates(content: bytes) -> list[list[Row]]:
    """Return the rows as each delimiter gives them; the headings decide which reading is right."""
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise FileError("notUtf8") from error
    try:
        return [_read_csv(text, delimiter) for delimiter in CSV_DELIMITERS]
    except csv.Error as error:
        raise FileError("unreadable") from error


def _read_csv(text: str, delimiter: str) -> list[Row]:
    cell_lists = list(csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True))
    # A quote that is never closed makes one cell of all the lines after it.
    if text.count('"') % 2 and any("\n" in cell for cells in cell_lists for cell in cells):
        raise FileError("unclosedQuote")
    return _collect_rows(cell_lists)


def read_workbook_sheets(content: bytes) -> list[list[Row]]:
    """Return the rows of each visible sheet."""
    try:
        if sum(entry.file_size for entry in zipfile.ZipFile(io.BytesIO(content)).infolist()) > MAX_UNPACKED_BYTES:
            raise FileError("tooManyRows")
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        return [_read_sheet(sheet) for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    except FileError:
        raise
    # openpyxl documents no exception types, and a damaged file raises many.
    except Exception as error:
        raise FileError("unreadable") from error


def _read_sheet(sheet: Any) -> list[Row]:
    # Some programs store wrong dimensions, which would cut the sheet short.
    sheet.reset_dimensions()
    return _collect_rows([_format_cell(cell) for cell in cells] for cells in sheet.iter_rows())


def _format_cell(cell: Any) -> str:
    value = cell.value
    if isinstance(value, bool) or not isinstance(value, int | float) or value != int(value):
        return "" if value is None else str(value)
    # A number format of zeros is how a spreadsheet shows the leading zeros of a code.
    width = len(cell.number_format) if set(cell.number_format) == {"0"} else 0
    return str(int(value)).zfill(width)


def _collect_rows(cell_lists: Iterable[list[str]]) -> list[Row]:
    all_rows = (
        Row(number, [" ".join(INVISIBLE_PATTERN.sub("", cell).split()) for cell in cells[:MAX_COLUMN_COUNT]])
        for number, cells in enumerate(cell_lists, start=1)
    )
    max_count = MAX_ROW_COUNT + MAX_EXTRA_ROW_COUNT
    rows = list(islice((row for row in all_rows if any(row.cells)), max_count + 1))
    if len(rows) > max_count:
        raise FileError("tooManyRows")
    return rows
