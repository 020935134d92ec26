from datetime import UTC, date, datetime

import pytest

from beneficiaries.tasks import apply_automatic_status_changes
from beneficiaries.tests.factories import ChildFactory, PregnantWomanFactory

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def _move_to_midnight_of_28_february_in_india(time_machine):
    time_machine.move_to(datetime(2026, 2, 27, 18, 35, tzinfo=UTC))


def run_task_and_get_exit(beneficiary):
    apply_automatic_status_changes.delay()
    beneficiary.refresh_from_db()
    return beneficiary.status, beneficiary.exit_date, beneficiary.exit_reason


@pytest.mark.parametrize("dob", [date(2020, 2, 28), date(2020, 2, 29)])
def test_task_exits_a_child_on_the_sixth_birthday(dob):
    assert run_task_and_get_exit(ChildFactory(dob=dob)) == ("exited", date(2026, 2, 28), "turnedSix")


def test_task_keeps_a_child_the_day_before_the_sixth_birthday():
    assert run_task_and_get_exit(ChildFactory(dob=date(2020, 3, 1))) == ("active", None, None)


def test_task_exits_a_woman_who_delivered_on_31_august():
    woman = PregnantWomanFactory(type="lactating", lmp_date=None, delivery_date=date(2025, 8, 31))

    assert run_task_and_get_exit(woman) == ("exited", date(2026, 2, 28), "lactationEnded")


def test_task_renews_the_change_time_but_not_updated_at():
    child = ChildFactory(dob=date(2020, 2, 28))
    child.refresh_from_db()
    updated_at, changed_at = child.updated_at, child.changed_at

    run_task_and_get_exit(child)

    assert child.updated_at == updated_at
    assert child.changed_at > changed_at
