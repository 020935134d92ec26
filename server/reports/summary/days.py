from datetime import date
from uuid import UUID

from centres.models import DailyRegister
from reports.summary.records import MonthContext
from reports.summary.tally import Tally

PersonDays = set[tuple[UUID, date]]


def count_daily_work(tally: Tally, context: MonthContext) -> None:
    """Count days, not records, so that a day with both a register and an individual entry counts once."""
    open_registers = [register for register in context.registers if register.is_open]
    snack_registers = [register for register in open_registers if register.has_snack]
    hot_meal_registers = [register for register in open_registers if register.has_hot_meal]

    presences = _collect_register_days(context, open_registers) | {
        (entry.beneficiary_id, entry.date) for entry in context.list_entries("attendance") if entry.data["isPresent"]
    }
    snacks = _collect_register_days(context, snack_registers) | _collect_meal_entry_days(context, "snack")
    hot_meals = _collect_register_days(context, hot_meal_registers) | _collect_meal_entry_days(context, "hotMeal")
    meals = snacks | hot_meals

    open_dates = _collect_dates(open_registers, presences | meals)
    tally.add("days.open", len(open_dates))
    tally.add("days.closed", sum(register.date not in open_dates for register in context.registers))
    tally.add("days.feeding", len(_collect_dates(snack_registers + hot_meal_registers, meals)))
    tally.add("days.preschool", sum(register.has_preschool_activity for register in open_registers))
    tally.add("attendance.children", _count_people(presences))
    tally.add("attendance.childDays", len(presences))
    tally.add("meals.people", _count_people(meals))
    tally.add("meals.snack", len(snacks))
    tally.add("meals.hotMeal", len(hot_meals))


def _collect_register_days(context: MonthContext, registers: list[DailyRegister]) -> PersonDays:
    return {
        (child_id, register.date)
        for register in registers
        for child_id in register.present_child_ids
        if child_id in context.records.beneficiaries_by_id
    }


def _collect_meal_entry_days(context: MonthContext, meal: str) -> PersonDays:
    return {(entry.beneficiary_id, entry.date) for entry in context.list_entries("meal") if meal in entry.data["meals"]}


def _collect_dates(registers: list[DailyRegister], person_days: PersonDays) -> set[date]:
    return {register.date for register in registers} | {day for _, day in person_days}


def _count_people(person_days: PersonDays) -> int:
    return len({person_id for person_id, _ in person_days})
