import json

import pytest
from django.conf import settings

from imports.tests.helpers import build_workbook, get_preview, list_problems, list_records, post_file
from imports.values import STATES

HEADINGS = ["Centre code", "Centre name", "State", "Rooms", "Toilet"]
CLEAN_CSV = (
    "Centre code,Centre name,State,Rooms,Toilet\n0101,रामपुर 1,Uttar Pradesh,2,yes\n0102,Devipur,Uttar Pradesh,1,no\n"
)
CLEAN_ROWS = [["0101", "रामपुर 1", "Uttar Pradesh", 2, "yes"], ["0102", "Devipur", "Uttar Pradesh", 1, "no"]]
NUMERIC_ROWS = [[101, "रामपुर 1", "Uttar Pradesh", 2.0, True], [102, "Devipur", "Uttar Pradesh", 1, 0]]

OFFICE_FILES = {
    "clean": CLEAN_CSV,
    "byte-order mark": "\ufeff" + CLEAN_CSV,
    "CRLF": CLEAN_CSV.replace("\n", "\r\n"),
    "semicolons": CLEAN_CSV.replace(",", ";"),
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "padding": CLEAN_CSV.replace(",", "\u00a0 ,  "),
    "upper case": CLEAN_CSV.upper().replace("DEVIPUR", "Devipur"),
    "title": "List of centres; Sitapur, January\n\n" + CLEAN_CSV,
    "empty rows": CLEAN_CSV.replace("\n", "\n\n,,,,\n"),
    "extra columns": CLEAN_CSV.replace("\n", ",note\n"),
    "repeated header": CLEAN_CSV.replace("\n0102", "\n" + ",".join(HEADINGS) + "\n0102"),
    "Hindi headings": CLEAN_CSV.replace(",".join(HEADINGS), "केन्द्र कोड,केंद्र का नाम,राज्य,कमरे,शौचालय (हाँ/नहीं)"),
    "Hindi values": CLEAN_CSV.replace("Uttar Pradesh", "उत्तर प्रदेश").replace("2,yes", "२,हाँ").replace("no", "नहीं"),
    "ones and zeros": CLEAN_CSV.replace("yes", "1").replace("no", "0"),
    "codes kept as text": CLEAN_CSV.replace("0101", '="0101"').replace("0102", "'0102"),
    "one code as a number": CLEAN_CSV.replace("0102", "102"),
    "workbook": build_workbook([HEADINGS, *CLEAN_ROWS]),
    "workbook with formatted numbers": build_workbook([["Title"], [], HEADINGS, *NUMERIC_ROWS], code_format="0000"),
    "workbook with a notes sheet": build_workbook([["Notes"], ["Checked in May"]], [HEADINGS, *CLEAN_ROWS]),
}


@pytest.mark.parametrize("content", OFFICE_FILES.values(), ids=OFFICE_FILES.keys())
def test_office_file_gives_the_clean_result(admin_client, district, content):
    common_fields = {"id": None, "regionId": str(district.id), "state": "Uttar Pradesh"}

    preview = get_preview(admin_client, content)

    assert preview["problems"] == []
    assert list_records(preview) == [
        {**common_fields, "code": "0101", "name": "रामपुर 1", "rooms": 2, "facilities": {"toilet": True}},
        {**common_fields, "code": "0102", "name": "Devipur", "rooms": 1, "facilities": {"toilet": False}},
    ]


@pytest.mark.parametrize(
    ("row", "expected_field", "expected_code"),
    [
        ("9.15701E+09,Sonari,Bihar,2,yes", "code", "roundedNumber"),
        (",Sonari,Bihar,2,yes", "code", "required"),
        ("0101,Sonari,Bihar,2,yes", "code", "repeatedCode"),
        ("0103,Sonari, East,Bihar,2,yes", "code", "extraCells"),
        ("0103,?????? 2,Bihar,2,yes", "name", "lostCharacters"),
        ("0103,#N/A,Bihar,2,yes", "name", "formulaError"),
        ("#REF!,Sonari,Bihar,2,yes", "code", "formulaError"),
        ("0103,S,Bihar,2,yes", "name", "tooShort"),
        ("0103,Sonari,Awadh,2,yes", "state", "unknownState"),
        ("0103,Sonari,Bihar,two,yes", "rooms", "notANumber"),
        ("0103,Sonari,Bihar,21,yes", "rooms", "outOfRange"),
        ("0103,Sonari,Bihar,2,partly", "toilet", "notYesOrNo"),
    ],
)
def test_problem_names_its_row_and_cause(admin_client, row, expected_field, expected_code):
    preview = get_preview(admin_client, f"{CLEAN_CSV}\n{row}")

    assert list_problems(preview) == [(5, expected_field, expected_code)]


REFUSED_FILES = {
    "notUtf8": CLEAN_CSV.encode("utf-16"),
    "oldWorkbook": b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1",
    "unreadable": build_workbook([HEADINGS])[:200],
    "noRows": b"",
    "unclosedQuote": 'Code,Name,Note\n1,Rampur,"new\n2,Devipur,old\n',
    "severalSheets": build_workbook([HEADINGS, *CLEAN_ROWS], [HEADINGS, *CLEAN_ROWS]),
    "tooManyRows": "Code,Name\n" + "1,Rampur\n" * 20_001,
    "tooLarge": b"x" * (5 * 1024 * 1024 + 1),
}


@pytest.mark.parametrize("expected_code", REFUSED_FILES)
def test_refused_file_names_the_cause(admin_client, expected_code):
    assert post_file(admin_client, "columns", REFUSED_FILES[expected_code]).json() == {"code": expected_code}


def test_repeated_headers_do_not_hide_that_a_file_has_too_many_rows(admin_client):
    content = ("Code,Name\n" + "1,Rampur\n" * 50) * 500

    assert post_file(admin_client, "columns", content).json() == {"code": "tooManyRows"}


def test_unknown_headings_are_listed_with_examples(admin_client):
    body = post_file(admin_client, "columns", "Kod;Naam\n0101;Rampur\n").json()

    assert body == {
        "rowCount": 1,
        "columns": [{"heading": "Kod", "example": "0101"}, {"heading": "Naam", "example": "Rampur"}],
        "suggestedIndexes": {},
    }


def test_states_equal_those_of_the_app():
    assert json.loads((settings.BASE_DIR.parent / "data" / "states.json").read_text(encoding="utf-8")) == STATES
