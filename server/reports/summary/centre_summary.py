from datetime import date
from typing import TypedDict

from django.utils.timezone import localdate

from reports.summary.days import count_daily_work
from reports.summary.health import count_anaemia, count_growth
from reports.summary.period import Period
from reports.summary.population import count_changes, count_enrolled
from reports.summary.records import CentreRecords, MonthContext
from reports.summary.services import count_ration, count_vaccines
from reports.summary.tally import Figures, Tally
from reports.summary.visits import count_visits


class SummaryContent(TypedDict):
    figures: Figures
    latest_score: float | None
    latest_inspection_date: date | None


def count_inspections(tally: Tally, context: MonthContext) -> None:
    for inspection in context.records.inspections:
        if localdate(inspection.date) not in context.period:
            continue
        tally.add("monitoring.inspections")
        if inspection.score is not None:
            tally.add("monitoring.scored")
            tally.add("monitoring.scoreSum", inspection.score)


COUNTERS = [
    count_enrolled,
    count_changes,
    count_growth,
    count_anaemia,
    count_visits,
    count_inspections,
    count_vaccines,
    count_ration,
    count_daily_work,
]


def build_summary(records: CentreRecords, period: Period) -> SummaryContent:
    context = MonthContext(records, period)
    tally = Tally()
    for count in COUNTERS:
        count(tally, context)

    inspections = [inspection for inspection in records.inspections if localdate(inspection.date) <= period.end_date]
    scores = [inspection.score for inspection in inspections if inspection.score is not None]
    return {
        "figures": tally.build_figures(),
        "latest_score": scores[-1] if scores else None,
        "latest_inspection_date": localdate(inspections[-1].date) if inspections else None,
    }
