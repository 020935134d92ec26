from collections.abc import Callable
from datetime import date
from typing import NamedTuple

from beneficiaries.enums import EntryKind
from beneficiaries.models import Beneficiary, Entry
from beneficiaries.nutrition import MUAC_AGE_MONTHS, get_nutrition_status
from core.dates import count_completed_months
from reports.enrolment import is_child
from reports.summary.records import MonthContext
from reports.summary.tally import Tally

LAST_Z_SCORE_DAY = 1826
# A haemoglobin value, in g/dL, has the first level whose cutoff is above it.
HAEMOGLOBIN_CUTOFFS = {"severe": 7, "moderate": 10, "mild": 11}


def _is_in_muac_age_range(dob: date, day: date) -> bool:
    return count_completed_months(dob, day) in MUAC_AGE_MONTHS


def _is_in_z_score_age_range(dob: date, day: date) -> bool:
    return 0 <= (day - dob).days <= LAST_Z_SCORE_DAY


def _classify_z_score(entry: Entry, score_name: str) -> str | None:
    z_score = (entry.data.get("zScores") or {}).get(score_name)
    if z_score is None:
        return None
    if z_score < -3:
        return "severe"
    return "moderate" if z_score < -2 else "normal"


def _classify_muac(entry: Entry, dob: date) -> str | None:
    return get_nutrition_status(dob, entry.date, entry.data.get("muacCm"))


def _classify_underweight(entry: Entry, dob: date) -> str | None:
    return _classify_z_score(entry, "weightForAge")


def _classify_stunting(entry: Entry, dob: date) -> str | None:
    return _classify_z_score(entry, "heightForAge")


def _classify_wasting(entry: Entry, dob: date) -> str | None:
    if entry.data.get("hasOedema") and _is_in_z_score_age_range(dob, entry.date):
        return "severe"
    return _classify_z_score(entry, "weightForHeight")


def _classify_anaemia(haemoglobin: float) -> str:
    return next((level for level, cutoff in HAEMOGLOBIN_CUTOFFS.items() if haemoglobin < cutoff), "normal")


class Indicator(NamedTuple):
    name: str
    is_in_age_range: Callable[[date, date], bool]
    classify: Callable[[Entry, date], str | None]
    is_urgent: bool


INDICATORS = [
    Indicator("muac", _is_in_muac_age_range, _classify_muac, is_urgent=True),
    Indicator("underweight", _is_in_z_score_age_range, _classify_underweight, is_urgent=True),
    Indicator("stunting", _is_in_z_score_age_range, _classify_stunting, is_urgent=False),
    Indicator("wasting", _is_in_z_score_age_range, _classify_wasting, is_urgent=True),
]


def count_growth(tally: Tally, context: MonthContext) -> None:
    entries_by_child_id = context.group_newest_first(EntryKind.GROWTH)
    for child in filter(is_child, context.enrolled):
        _count_child(tally, child, entries_by_child_id[child.id], context.period.end_date)


def _count_child(tally: Tally, child: Beneficiary, newest_entries: list[Entry], end_date: date) -> None:
    tally.add("growth.measured" if newest_entries else "growth.notMeasured")
    is_severe = bool(newest_entries and newest_entries[0].data.get("hasOedema"))
    for indicator in INDICATORS:
        levels = (indicator.classify(entry, child.dob) for entry in newest_entries)
        level = next(filter(None, levels), None)
        result = level or ("notMeasured" if indicator.is_in_age_range(child.dob, end_date) else "outsideAgeRange")
        tally.add(f"{indicator.name}.{result}")
        if indicator.is_urgent and level == "severe":
            is_severe = True
    if is_severe:
        tally.add("growth.severe")


def count_anaemia(tally: Tally, context: MonthContext) -> None:
    checks_by_woman_id = context.group_newest_first(EntryKind.PREGNANCY_CHECK)
    for woman in (beneficiary for beneficiary in context.enrolled if not is_child(beneficiary)):
        readings = (check.data.get("haemoglobin") for check in checks_by_woman_id[woman.id])
        haemoglobin = next(filter(None, readings), None)
        tally.add(f"anaemia.{_classify_anaemia(haemoglobin) if haemoglobin else 'notMeasured'}")
