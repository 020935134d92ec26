import pytest

from beneficiaries.models import Beneficiary
from beneficiaries.tests.factories import ChildFactory, EntryFactory, PregnantWomanFactory
from centres.services import assign_user
from centres.tests.factories import DailyRegisterFactory
from monitoring.tests.factories import ChecklistTemplateFactory, MonitoringRecordFactory
from sync.tests.device import build_child, build_edit, build_entry, list_refusals
from visits.tests.factories import HomeVisitFactory

FORBIDDEN = [(403, "forbidden")]

ROW_BUILDERS = {
    "regions": lambda centre: centre.region,
    "centres": lambda centre: centre,
    "checklistTemplates": lambda centre: ChecklistTemplateFactory(region=centre.region),
    "beneficiaries": lambda centre: ChildFactory(centre=centre),
    "entries": lambda centre: EntryFactory(beneficiary__centre=centre),
    "homeVisits": lambda centre: HomeVisitFactory(beneficiary__centre=centre),
    "monitoringRecords": lambda centre: MonitoringRecordFactory(centre=centre),
    "dailyRegisters": lambda centre: DailyRegisterFactory(centre=centre),
}
WORKER_COLLECTIONS = {"centres", "beneficiaries", "entries", "homeVisits", "dailyRegisters"}
EDITABLE_COLLECTIONS = {
    "worker": WORKER_COLLECTIONS,
    "supervisor": {*WORKER_COLLECTIONS, "monitoringRecords"},
    "admin": set(ROW_BUILDERS),
    "other_admin": set(),
}


@pytest.mark.parametrize("role", EDITABLE_COLLECTIONS)
def test_role_edits_only_its_collections(request, role, centre):
    changes = [build_edit(build_row(centre)) for build_row in ROW_BUILDERS.values()]

    result = request.getfixturevalue(role).push(*changes)

    accepted_collections = {change["collection"] for change in changes if change["id"] in result["accepted"]}
    assert accepted_collections == EDITABLE_COLLECTIONS[role]
    assert set(list_refusals(result)) <= set(FORBIDDEN)


@pytest.mark.parametrize("name", ROW_BUILDERS)
def test_push_refuses_record_from_unassigned_centre_and_reveals_nothing(worker, other_centre, name):
    change = build_edit(ROW_BUILDERS[name](other_centre))

    error = {"collection": name, "id": change["id"], "status": 403, "code": "forbidden", "fieldErrors": {}}
    assert worker.push(change) == {"accepted": [], "conflicts": [], "errors": [error]}


def test_push_refuses_a_new_child_for_an_unassigned_centre(worker, other_centre):
    assert list_refusals(worker.push(build_child(other_centre))) == FORBIDDEN


def test_push_refuses_taking_over_a_child_of_another_centre(worker, centre, other_centre):
    change = build_edit(ChildFactory(centre=other_centre), centreId=centre.id)

    assert list_refusals(worker.push(change)) == FORBIDDEN


def test_push_refuses_taking_over_an_entry_of_another_centre(worker, child, other_centre):
    change = build_edit(EntryFactory(beneficiary__centre=other_centre), beneficiaryId=child.id)

    assert list_refusals(worker.push(change)) == FORBIDDEN


def test_push_refuses_a_new_entry_for_a_child_of_another_centre(worker, other_centre):
    assert list_refusals(worker.push(build_entry(ChildFactory(centre=other_centre).id))) == FORBIDDEN


def test_push_refuses_a_link_to_a_mother_out_of_scope(worker, centre, other_centre):
    mother = PregnantWomanFactory(centre=other_centre)

    assert list_refusals(worker.push(build_child(centre, motherId=mother.id))) == FORBIDDEN


def test_centre_id_never_changes(supervisor, child, other_centre):
    result = supervisor.push(build_edit(child, centreId=other_centre.id))

    assert result["errors"][0]["fieldErrors"] == {"centreId": ["immutable"]}


def test_beneficiary_id_never_changes(worker, child):
    result = worker.push(build_edit(EntryFactory(beneficiary__centre=child.centre), beneficiaryId=child.id))

    assert result["errors"][0]["fieldErrors"] == {"beneficiaryId": ["immutable"]}


@pytest.mark.parametrize(("role", "expected_refusals"), [("worker", FORBIDDEN), ("supervisor", []), ("admin", [])])
@pytest.mark.parametrize(
    ("stored_fields", "pushed_fields"),
    [
        ({}, {"deleted": True}),
        ({"deleted": True}, {"deleted": False}),
        ({}, {"status": "deceased"}),
        ({"status": "deceased"}, {"status": "active"}),
    ],
)
def test_worker_alone_cannot_set_or_reverse_deletion_or_death(
    request, centre, role, expected_refusals, stored_fields, pushed_fields
):
    change = build_edit(ChildFactory(centre=centre, **stored_fields), **pushed_fields)

    assert list_refusals(request.getfixturevalue(role).push(change)) == expected_refusals


def test_refused_change_is_stored_when_retried_after_reassignment(worker, other_centre):
    change = build_child(other_centre) | {"sequenceNumber": 1}
    worker.push(change)
    assign_user(worker.user, "worker", other_centre.region_id, [other_centre.id])

    worker.push(change)

    assert Beneficiary.objects.filter(id=change["id"]).exists()
