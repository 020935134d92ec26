"""Turns the text of a cell into the value of its field."""

import json
import re
from collections.abc import Callable
from pathlib import Path
from typing import Any

from openpyxl.cell.cell import ERROR_CODES

from accounts.identifiers import normalize_phone
from centres.models import FACILITIES
from imports.errors import RowError
from imports.headings import build_key

DEVANAGARI_DIGITS = str.maketrans("०१२३४५६७८९", "0123456789")
NUMBER_PATTERN = re.compile(r"[+-]?[0-9]{1,9}(\.[0-9]+)?")
SCIENTIFIC_PATTERN = re.compile(r"[0-9]([.,][0-9]+)?E\+[0-9]+", re.IGNORECASE)
# The ways in which a CSV file keeps digits as text or has turned them into a decimal: ="012", '012, 12.0
WRAPPED_DIGITS_PATTERN = re.compile(r"=\"(.*)\"|'(.*)|([0-9]+)[.,]0+")
# A spreadsheet program writes these for Hindi letters when it saves a CSV file in a Western encoding.
LOST_CHARACTERS_PATTERN = re.compile("\\?\\?|\ufffd")
# What a cell holds in place of a value when its formula, such as a lookup of the name, has failed.
FORMULA_ERRORS = {*ERROR_CODES, "#SPILL!", "#ERROR!"}
EMPTY_MARKERS = {"", "-", "--", "\u2013", "na", "n/a", "n.a.", "null"}


def _index_by_key(spellings_by_value: dict[Any, list[str]]) -> dict[str, Any]:
    return {build_key(spelling): value for value, spellings in spellings_by_value.items() for spelling in spellings}


BOOLEAN_BY_KEY = _index_by_key(
    {
        True: ["yes", "y", "true", "1", "available", "हाँ", "हा", "है", "उपलब्ध"],
        False: ["no", "n", "false", "0", "not available", "नहीं", "नही", "ना", "उपलब्ध नहीं"],
    }
)
CONDITION_BY_KEY = _index_by_key(
    {
        "good": ["good", "अच्छी", "अच्छा"],
        "fair": ["fair", "average", "ठीक-ठाक", "ठीक", "सामान्य"],
        "poor": ["poor", "bad", "खराब", "जर्जर"],
    }
)
# The same list as the app's data/states.json.
STATES = json.loads(Path(__file__).with_name("states.json").read_text(encoding="utf-8"))
STATE_BY_KEY = _index_by_key({state["en"]: [state["en"], state["hi"]] for state in STATES})


def _build_lookup_parser(values_by_key: dict[str, Any], problem_code: str) -> Callable[[str, str], Any]:
    def parse_listed_value(field: str, text: str) -> Any:
        key = build_key(_parse_digits(field, text))
        if key not in values_by_key:
            raise RowError(field, problem_code)
        return values_by_key[key]

    return parse_listed_value


def _parse_digits(field: str, text: str) -> str:
    if SCIENTIFIC_PATTERN.fullmatch(text):
        raise RowError(field, "roundedNumber")
    match = WRAPPED_DIGITS_PATTERN.fullmatch(text)
    return "".join(match.groups("")) if match else text


def _parse_number(field: str, text: str) -> int | float:
    number_text = text.replace(",", ".")
    if not NUMBER_PATTERN.fullmatch(number_text):
        raise RowError(field, "notANumber")
    number = float(number_text)
    return int(number) if number.is_integer() else number


PARSER_BY_FIELD: dict[str, Callable[[str, str], Any]] = {
    "code": _parse_digits,
    "state": _build_lookup_parser(STATE_BY_KEY, "unknownState"),
    "lat": _parse_number,
    "lng": _parse_number,
    "rooms": _parse_number,
    "buildingCondition": _build_lookup_parser(CONDITION_BY_KEY, "unknownCondition"),
    "workerPhone": lambda field, text: normalize_phone(_parse_digits(field, text)),
    **dict.fromkeys(FACILITIES, _build_lookup_parser(BOOLEAN_BY_KEY, "notYesOrNo")),
}


def is_empty(text: str) -> bool:
    return text.casefold() in EMPTY_MARKERS


def parse_cells(texts_by_field: dict[str, str]) -> dict[str, Any]:
    """Return the values of the cells that are not empty, or raise RowError for the first that cannot be read."""
    values = {}
    for field, text in texts_by_field.items():
        if LOST_CHARACTERS_PATTERN.search(text):
            raise RowError(field, "lostCharacters")
        if text in FORMULA_ERRORS:
            raise RowError(field, "formulaError")
        if not is_empty(text):
            plain_text = text.translate(DEVANAGARI_DIGITS)
            values[field] = PARSER_BY_FIELD[field](field, plain_text) if field in PARSER_BY_FIELD else plain_text
    return values
