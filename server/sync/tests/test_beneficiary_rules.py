"""Today is 15 June 2026, from START_TIME of the root conftest.py."""

from datetime import date

from beneficiaries.models import Beneficiary, Entry
from beneficiaries.tasks import apply_automatic_status_changes
from beneficiaries.tests.factories import ChildFactory, EntryFactory, PregnantWomanFactory
from sync.tests.device import build_child, build_edit, list_refusals


def get_stored_exit():
    return Beneficiary.objects.values_list("status", "exit_date", "exit_reason").get()


def test_child_registered_before_turning_six_and_pushed_later_is_stored_as_exited(worker, centre):
    worker.push(build_child(centre, dob="2020-06-09", registrationDate="2026-06-08"))

    assert get_stored_exit() == ("exited", date(2026, 6, 9), "turnedSix")


def test_delivery_date_makes_a_pregnant_woman_lactating(worker, centre):
    worker.push(build_edit(PregnantWomanFactory(centre=centre), deliveryDate="2026-06-14"))

    assert Beneficiary.objects.values_list("type", "pregnancy_outcome").get() == ("lactating", "liveBirth")


def test_corrected_date_of_birth_undoes_an_automatic_exit(worker, centre):
    ChildFactory(centre=centre, dob=date(2020, 6, 15))
    apply_automatic_status_changes.delay()

    worker.push(build_edit(Beneficiary.objects.get(), dob="2021-06-15"))

    assert get_stored_exit() == ("active", None, None)


def test_offline_edit_does_not_conflict_with_the_daily_job(worker, centre):
    edit = build_edit(ChildFactory(centre=centre, dob=date(2020, 6, 15)), phone="9111111111")
    apply_automatic_status_changes.delay()

    result = worker.push(edit)

    assert (result["conflicts"], Beneficiary.objects.get().phone) == ([], "9111111111")
    assert get_stored_exit() == ("exited", date(2026, 6, 15), "turnedSix")


def test_corrected_date_of_birth_recomputes_nutrition_status(worker, child):
    entry = EntryFactory(beneficiary=child, data={"muacCm": 11.0}, nutrition_status="severe")

    worker.push(build_edit(child, dob="2026-02-01"))

    assert Entry.objects.values_list("nutrition_status", "updated_at").get() == (None, entry.updated_at)


def test_entry_from_before_a_corrected_birth_can_be_marked_as_entered_in_error(worker, child):
    entry = EntryFactory(beneficiary=child, date=date(2020, 1, 1))

    assert worker.push(build_edit(entry, isEnteredInError=True))["errors"] == []


def test_child_cannot_be_her_own_mother(worker, child):
    assert worker.push(build_edit(child, motherId=child.id))["errors"][0]["fieldErrors"] == {"motherId": ["invalid"]}


def test_deleted_centre_takes_no_active_beneficiary(worker, centre):
    centre.deleted = True
    centre.save()

    assert list_refusals(worker.push(build_child(centre))) == [(403, "forbidden")]
