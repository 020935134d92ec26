import pytest

from beneficiaries.models import Beneficiary, Entry
from core.models import ChangeLogEntry
from core.signals import records_changed
from sync.tests.device import build_change, build_child, build_edit, build_entry, get_date, get_timestamp, list_refusals
from visits.models import HomeVisit


@pytest.fixture
def subscribe():
    receivers = []

    def connect(receiver):
        receivers.append(receiver)
        records_changed.connect(receiver)

    yield connect
    for receiver in receivers:
        records_changed.disconnect(receiver)


def test_push_stores_a_child_with_defaults(worker, centre):
    change = build_child(centre) | {"updatedAt": get_timestamp(days=-3)}

    result = worker.push(change)

    child = Beneficiary.objects.get(id=change["id"])
    assert result == {"accepted": [change["id"]], "conflicts": [], "errors": []}
    assert (child.name, child.status, child.registration_date.isoformat()) == ("Asha", "active", get_date(-3))


def test_push_needs_only_the_fields_of_the_specification(worker, centre):
    response = worker.client.post("/sync/push", {"changes": [build_child(centre)]})

    assert len(response.json()["accepted"]) == 1


def test_push_ignores_pushed_values_of_server_set_fields(worker, coworker, other_centre, child):
    forged_fields = {"createdBy": coworker.user.id, "centreId": other_centre.id, "nutritionStatus": "normal"}

    worker.push(build_entry(child.id, data={"muacCm": 11.0}, **forged_fields))

    entry = Entry.objects.get()
    assert (entry.created_by, entry.centre, entry.nutrition_status) == (worker.user, child.centre, "severe")


def test_edit_keeps_the_creator_and_records_the_editor(worker, coworker, child):
    worker.push(build_change("homeVisits", {"beneficiaryId": child.id, "date": get_timestamp(), "purpose": "growth"}))

    coworker.push(build_edit(HomeVisit.objects.get(), findings="Eats well"))

    visit = HomeVisit.objects.get()
    assert (visit.findings, visit.created_by, visit.updated_by) == ("Eats well", worker.user, coworker.user)


def test_push_applies_parents_before_children(worker, centre):
    mother = build_child(centre, type="lactating", dob=get_date(-9000), deliveryDate=get_date(-5))
    baby = build_child(centre, dob=get_date(-5), motherId=mother["id"])

    result = worker.push(build_entry(baby["id"]), baby, mother)

    assert (len(result["accepted"]), result["errors"]) == (3, [])


def test_entry_before_its_child_is_stored_on_retry(worker, centre):
    child = build_child(centre)
    entry = build_entry(child["id"]) | {"sequenceNumber": 1}

    assert list_refusals(worker.push(entry)) == [(409, "missingParent")]
    worker.push(child)
    worker.push(entry)
    assert Entry.objects.count() == 1


def test_refused_parent_leaves_its_children_unstored(worker, centre):
    child = build_child(centre, sex=None)

    assert list_refusals(worker.push(child, build_entry(child["id"]))) == [(400, "invalid"), (409, "missingParent")]


def test_change_log_names_the_author_device_and_changed_fields(worker, child):
    worker.push(build_edit(child, phone="9111111111") | {"sequenceNumber": 7})

    entry = ChangeLogEntry.objects.get()
    assert (entry.user, entry.device_id, entry.sequence_number) == (worker.user, worker.id, 7)
    assert (entry.outcome, entry.changed_fields, entry.payload["phone"]) == ("updated", ["phone"], "9111111111")


def test_query_count_of_a_push_does_not_grow_with_its_changes(worker, centre, count_queries):
    def push_children_with_entries(child_count):
        children = [build_child(centre) for _ in range(child_count)]
        return count_queries(lambda: worker.push(*children, *[build_entry(child["id"]) for child in children]))

    assert push_children_with_entries(250) == push_children_with_entries(25)
    assert Entry.objects.count() == 275


def test_push_announces_its_centres_and_collections(worker, child, subscribe, django_capture_on_commit_callbacks):
    announcements = []
    subscribe(lambda collections, centre_ids, **kwargs: announcements.append((collections, centre_ids)))

    with django_capture_on_commit_callbacks(execute=True):
        worker.push(build_entry(child.id))

    # The summary job runs eagerly in tests, and announces its own write.
    assert announcements == [({"entries"}, {child.centre_id}), ({"centreSummaries"}, {child.centre_id})]


@pytest.mark.django_db(transaction=True)
def test_failing_subscriber_does_not_fail_a_push(worker, child, subscribe):
    def raise_connection_error(**kwargs):
        raise ConnectionError

    subscribe(raise_connection_error)

    assert len(worker.push(build_entry(child.id))["accepted"]) == 1
