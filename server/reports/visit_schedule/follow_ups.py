"""Monthly pregnancy visits and visits due by next_due_date. Mirrors domain/followUpVisits.js."""

from datetime import date
from itertools import zip_longest
from typing import NamedTuple
from uuid import UUID

from django.utils.timezone import localdate

from beneficiaries.models import Beneficiary
from core.dates import add_months
from reports.enrolment import get_exit_date, is_child
from reports.visit_schedule.scheduled_visit import ScheduledVisit
from visits.models import HomeVisit


class Opening(NamedTuple):
    """A day that opens a follow-up: a day with a visit, or the registration."""

    day: date
    visit_id: UUID | None = None
    next_due_date: date | None = None


def schedule_follow_ups(beneficiary: Beneficiary, visits: list[HomeVisit]) -> list[ScheduledVisit]:
    """visits are the beneficiary's own, oldest first."""
    openings = _list_openings(beneficiary, visits)
    follow_ups = (_schedule_follow_up(beneficiary, *pair) for pair in zip_longest(openings, openings[1:]))
    return [follow_up for follow_up in follow_ups if follow_up]


def _list_openings(beneficiary: Beneficiary, visits: list[HomeVisit]) -> list[Opening]:
    last_visits_by_day = {localdate(visit.date): visit for visit in visits}
    openings = [Opening(day, visit.id, visit.next_due_date) for day, visit in last_visits_by_day.items()]
    if openings and openings[0].day <= beneficiary.registration_date:
        return openings
    return [Opening(beneficiary.registration_date), *openings]


def _is_pregnant_on(beneficiary: Beneficiary, day: date) -> bool:
    return not is_child(beneficiary) and day < (beneficiary.delivery_date or date.max)


def _schedule_follow_up(
    beneficiary: Beneficiary, opening: Opening, next_opening: Opening | None
) -> ScheduledVisit | None:
    is_pregnant = _is_pregnant_on(beneficiary, opening.day)
    due_date = opening.next_due_date or (add_months(opening.day, 1) if is_pregnant else None)
    if due_date is None:
        return None
    exit_date = get_exit_date(beneficiary)
    if opening.day >= exit_date:
        return None

    # A visit on the day of an exit still counts, whereas one on the day of delivery is postnatal.
    if next_opening and next_opening.day <= exit_date and _is_pregnant_on(beneficiary, next_opening.day) == is_pregnant:
        return ScheduledVisit(due_date, visit_id=next_opening.visit_id, completed_date=next_opening.day)
    if is_pregnant and beneficiary.delivery_date:
        return ScheduledVisit(due_date, cancelled_date=min(exit_date, beneficiary.delivery_date))
    return ScheduledVisit(due_date, cancelled_date=exit_date)
