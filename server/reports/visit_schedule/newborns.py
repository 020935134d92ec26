"""The five visits after a birth, which a mother and her babies share. Mirrors domain/newbornVisits.js."""

from collections import defaultdict
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from django.utils.timezone import localdate

from beneficiaries.models import Beneficiary
from reports.enrolment import get_exit_date, get_live_birth_date, is_child
from reports.visit_schedule.scheduled_visit import ScheduledVisit
from visits.models import HomeVisit


class Window(NamedTuple):
    """Days after birth. A visit from first_day to last_day completes the one due on due_day."""

    due_day: int
    first_day: int
    last_day: int


class Birth(NamedTuple):
    # The mother's id, or the baby's if no mother is linked.
    family_id: UUID
    day: date


WINDOWS = [Window(3, 0, 5), Window(7, 6, 12), Window(14, 13, 19), Window(21, 20, 26), Window(28, 27, 42)]
NEWBORN_PERIOD_DAYS = 42


def schedule_newborn_visits(beneficiaries: list[Beneficiary], visits: list[HomeVisit]) -> list[ScheduledVisit]:
    """visits are the whole centre's, oldest first."""
    beneficiaries_by_id = {beneficiary.id: beneficiary for beneficiary in beneficiaries}
    members_by_birth = defaultdict(list)
    for beneficiary in beneficiaries:
        if birth := _get_birth(beneficiary, beneficiaries_by_id):
            members_by_birth[birth].append(beneficiary)
    return [
        scheduled_visit
        for birth, members in members_by_birth.items()
        for scheduled_visit in _schedule_family_visits(birth.day, members, visits)
    ]


def _get_birth(beneficiary: Beneficiary, beneficiaries_by_id: dict[UUID, Beneficiary]) -> Birth | None:
    if not is_child(beneficiary):
        delivery_date = get_live_birth_date(beneficiary)
        return Birth(beneficiary.id, delivery_date) if delivery_date else None
    if beneficiary.mother_id is None:
        return Birth(beneficiary.id, beneficiary.dob)

    # An older sibling links to the same mother, so the dates decide whether the child belongs to her delivery.
    mother = beneficiaries_by_id.get(beneficiary.mother_id)
    delivery_date = get_live_birth_date(mother) if mother else None
    if delivery_date and abs((beneficiary.dob - delivery_date).days) <= NEWBORN_PERIOD_DAYS:
        return Birth(beneficiary.mother_id, delivery_date)
    return Birth(beneficiary.mother_id, beneficiary.dob)


def _schedule_family_visits(
    birth_date: date, members: list[Beneficiary], visits: list[HomeVisit]
) -> list[ScheduledVisit]:
    first_owed_day = (min(member.registration_date for member in members) - birth_date).days
    owed_windows = [window for window in WINDOWS if window.due_day >= first_owed_day]
    if not owed_windows:
        return []

    # The schedule ends with the last baby's exit, or with the mother's while no baby is registered.
    exit_date = max(map(get_exit_date, [member for member in members if is_child(member)] or members))
    member_ids = {member.id for member in members}
    family_visits = [visit for visit in visits if visit.beneficiary_id in member_ids]
    return [_schedule_window(window, birth_date, exit_date, family_visits) for window in owed_windows]


def _schedule_window(window: Window, birth_date: date, exit_date: date, visits: list[HomeVisit]) -> ScheduledVisit:
    due_date, first_date, last_date = (birth_date + timedelta(days=day) for day in window)
    for visit in visits:
        if first_date <= localdate(visit.date) <= min(last_date, exit_date):
            return ScheduledVisit(due_date, visit_id=visit.id, completed_date=localdate(visit.date))
    if exit_date <= last_date:
        return ScheduledVisit(due_date, cancelled_date=exit_date)
    return ScheduledVisit(due_date, missed_date=last_date + timedelta(days=1))
