import pytest

from beneficiaries.models import Beneficiary
from beneficiaries.tests.factories import ChildFactory, EntryFactory, PregnantWomanFactory
from centres.services import assign_user
from sync.tests.device import build_child, build_edit, build_entry, list_refusals

FORBIDDEN = [(403, "forbidden")]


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
