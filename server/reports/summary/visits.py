from datetime import date

from django.utils.timezone import localdate

from reports.summary.records import MonthContext
from reports.summary.tally import Tally
from reports.visit_schedule.scheduled_visit import ScheduledVisit


def count_visits(tally: Tally, context: MonthContext) -> None:
    period = context.period
    for visit in context.records.scheduled_visits:
        is_due = visit.due_date in period or _was_overdue_at_start(visit, period.start_date)
        if is_due and visit.cancelled_date > period.end_date:
            tally.add("visits.due")
            tally.add("visits.done" if visit.completed_date <= period.end_date else "visits.notDone")

    completing_ids = {visit.visit_id for visit in context.records.scheduled_visits}
    for home_visit in context.records.visits:
        if home_visit.id not in completing_ids and localdate(home_visit.date) in period:
            tally.add("visits.extra")


def _was_overdue_at_start(visit: ScheduledVisit, start_date: date) -> bool:
    return visit.due_date < start_date <= visit.completed_date and visit.missed_date > start_date
