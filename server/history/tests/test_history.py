from uuid import uuid4

import pytest

from accounts.tests.factories import UserFactory
from beneficiaries.tests.factories import ChildFactory
from centres.tests.factories import CentreFactory
from sync.tests.device import Device, build_child, build_edit, get_timestamp

pytestmark = pytest.mark.django_db


@pytest.fixture
def centre():
    return CentreFactory()


@pytest.fixture
def worker(centre):
    return Device(UserFactory(name="Sunita Devi", region=centre.region, centres=[centre]))


@pytest.fixture
def supervisor(centre):
    return Device(UserFactory(role="supervisor", region=centre.region, centres=[centre]))


def request_history(device, collection, record_id, **parameters):
    return device.client.get("/history", {"collection": collection, "recordId": record_id, **parameters})


def list_entries(device, collection, record_id):
    return request_history(device, collection, record_id).json()["entries"]


def test_entry_names_the_user_the_time_and_the_fields(worker, supervisor, centre):
    change = build_edit(centre, rooms=3)
    worker.push(change)

    [entry] = list_entries(supervisor, "centres", centre.id)

    assert (entry["userName"], entry["changedFields"]) == ("Sunita Devi", ["rooms"])
    assert entry["version"]["rooms"] == 3
    assert entry["updatedAt"] == entry["version"]["updatedAt"]


def test_edit_precedes_the_creation_and_carries_the_previous_version(worker, supervisor, centre):
    creation = build_child(centre, name="Asha")
    worker.push(creation)
    worker.push(build_child(centre, name="Asha Kumari") | {"id": creation["id"]})

    entries = list_entries(supervisor, "beneficiaries", creation["id"])

    assert [entry["outcome"] for entry in entries] == ["updated", "created"]
    assert entries[0]["previousVersion"]["name"] == "Asha"


def test_repeated_and_empty_changes_are_omitted(worker, supervisor, centre):
    change = build_edit(centre, rooms=3) | {"sequenceNumber": 1}
    worker.push(change)
    worker.push(change)
    worker.push(change | {"sequenceNumber": 2})

    assert len(list_entries(supervisor, "centres", centre.id)) == 1


def test_losing_change_is_listed_but_is_no_previous_version(worker, supervisor, centre):
    supervisor.push(build_edit(centre, rooms=3))
    worker.push(build_edit(centre, updated_at=get_timestamp(hours=-1), rooms=4))
    supervisor.push(build_edit(centre, rooms=5))

    entries = list_entries(supervisor, "centres", centre.id)

    assert entries[1]["outcome"] == "lostConflict"
    assert entries[0]["previousVersion"]["rooms"] == 3


def test_cursor_continues_after_30_entries(worker, supervisor, centre):
    for index in range(32):
        worker.push(build_edit(centre, name=f"Name {index}"))

    first_page = request_history(supervisor, "centres", centre.id).json()
    last_page = request_history(supervisor, "centres", centre.id, cursor=first_page["nextCursor"]).json()

    assert len(first_page["entries"]) == 30
    assert [entry["version"]["name"] for entry in last_page["entries"]] == ["Name 1", "Name 0"]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("collection", ["centres", "beneficiaries"])
@pytest.mark.parametrize(
    ("role", "is_in_scope", "status_code"),
    [
        ("worker", True, 403),
        ("worker", False, 403),
        ("supervisor", True, 200),
        ("supervisor", False, 403),
        ("admin", True, 200),
        ("admin", False, 403),
    ],
)
def test_history_needs_a_supervising_role_and_the_record_in_scope(centre, collection, role, is_in_scope, status_code):
    record = centre if collection == "centres" else ChildFactory(centre=centre)
    own_centre = centre if is_in_scope else CentreFactory()
    device = Device(UserFactory(role=role, region=own_centre.region, centres=[own_centre]))

    assert request_history(device, collection, record.id).status_code == status_code


def test_unknown_record_gets_the_same_refusal_as_one_out_of_scope(supervisor):
    assert request_history(supervisor, "beneficiaries", uuid4()).json() == {"code": "forbidden"}


def test_other_collections_are_refused(supervisor):
    assert request_history(supervisor, "users", supervisor.user.id).json()["fieldErrors"] == {"collection": ["invalid"]}
