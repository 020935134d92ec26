import gzip
from collections import Counter
from uuid import uuid4

import orjson
import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from beneficiaries.models import Entry
from beneficiaries.tests.factories import ChildFactory, EntryFactory
from centres.services import assign_user
from centres.tests.factories import DailyRegisterFactory
from monitoring.tests.factories import ChecklistTemplateFactory, MonitoringRecordFactory
from regions.tests.factories import RegionFactory
from sync.registry import WRITABLE_COLLECTIONS
from sync.tests.device import Device, get_timestamp
from visits.tests.factories import HomeVisitFactory


def create_entries(child, entry_count):
    return Entry.objects.bulk_create(EntryFactory.build_batch(entry_count, beneficiary=child))


@pytest.mark.parametrize("name", WRITABLE_COLLECTIONS)
def test_pull_returns_the_shape_that_the_serializer_declares(name, supervisor, centre, child):
    EntryFactory(beneficiary=child)
    HomeVisitFactory(beneficiary=child, photo_keys=[uuid4()], counselling=["rest"], lat=27.5)
    MonitoringRecordFactory(centre=centre)
    DailyRegisterFactory(centre=centre, present_child_ids=[child.id])
    collection = WRITABLE_COLLECTIONS[name]

    records = supervisor.pull_records(name)

    rows = [collection.model.objects.get(id=record["id"]) for record in records]
    assert records
    assert records == [collection.serializer_class().to_representation(row) for row in rows]


def test_pull_returns_only_assigned_centres_and_their_records(worker, centre, other_centre, child):
    ChildFactory(centre=other_centre)

    assert worker.pull_ids("centres") == {str(centre.id)}
    assert worker.pull_ids("beneficiaries") == {str(child.id)}


def test_pull_ignores_centre_ids_out_of_scope(worker, centre, other_centre, child):
    ChildFactory(centre=other_centre)

    assert worker.pull_ids("beneficiaries", centreIds=f"{centre.id},{other_centre.id}") == {str(child.id)}


def test_pull_returns_no_records_for_empty_centre_ids(worker, child):
    assert worker.pull_ids("beneficiaries", centreIds="") == set()


def test_pull_treats_empty_parameters_as_absent(worker, child):
    assert worker.pull_ids("beneficiaries", since="", cursor="", recordsOnly="") == {str(child.id)}


def test_pull_returns_the_region_path_of_assigned_centres(worker, sector, district):
    RegionFactory(parent=district)

    assert worker.pull_ids("regions") == {str(sector.id), str(district.id), str(district.parent_id)}


def test_admin_pulls_records_only_of_the_centres_she_names(admin, centre, child):
    assert admin.pull_ids("beneficiaries") == set()
    assert admin.pull_ids("beneficiaries", centreIds=centre.id) == {str(child.id)}


def test_admin_pulls_nothing_of_another_district(other_admin, centre, child):
    assert other_admin.pull_ids("centres") == set()
    assert other_admin.pull_ids("beneficiaries", centreIds=centre.id) == set()


def test_records_only_omits_the_directory(worker, child):
    assert list(worker.pull(recordsOnly="true")["changes"]) == ["beneficiaries"]


def test_pull_includes_deleted_records(worker, centre):
    ChildFactory(centre=centre, deleted=True)

    assert [record["deleted"] for record in worker.pull_records("beneficiaries")] == [True]


def test_pull_returns_templates_of_ancestors_and_descendants_only(admin, district, sector):
    visible = [ChecklistTemplateFactory(region=region) for region in [district.parent, district, sector, None]]
    hidden = ChecklistTemplateFactory(region=RegionFactory(parent=district.parent))

    pulled_ids = admin.pull_ids("checklistTemplates")

    assert {str(template.id) for template in visible} <= pulled_ids
    assert str(hidden.id) not in pulled_ids


def test_worker_pulls_colleagues_without_contact_details(worker, coworker, admin, other_centre):
    UserFactory(region=other_centre.region, centres=[other_centre])

    phones = {record["id"]: record["phone"] for record in worker.pull_records("users")}

    assert phones == {str(worker.user.id): worker.user.phone, str(coworker.user.id): None, str(admin.user.id): None}


def test_admin_pulls_contact_details_and_invitation_state(admin, centre):
    invited = UserFactory(region=centre.region, centres=[centre], password=None, phone="9876543210")

    record = next(record for record in admin.pull_records("users") if record["id"] == str(invited.id))

    assert (record["phone"], record["isInvited"], record["centreIds"]) == ("9876543210", True, [str(centre.id)])


def test_worker_learns_that_a_colleague_left_her_centre(worker, coworker, sector):
    assign_user(coworker.user, "worker", sector.id, [])

    record = next(record for record in worker.pull_records("users") if record["id"] == str(coworker.user.id))

    assert record["centreIds"] == []


def test_rows_with_one_change_time_arrive_once_each_across_pages(supervisor, child, other_centre):
    entries = [*create_entries(child, 2500), *create_entries(ChildFactory(centre=other_centre), 2500)]
    Entry.objects.update(changed_at=timezone.now())

    pages = supervisor.pull_pages()

    pulled_ids = Counter(record["id"] for page in pages for record in page["changes"]["entries"])
    assert pulled_ids == Counter(str(entry.id) for entry in entries)
    assert [sum(map(len, page["changes"].values())) for page in pages[:-1]] == [2000, 2000]
    assert len({page["pulledAt"] for page in pages}) == 1


def test_directory_rows_arrive_once_each_across_pages(admin, district, monkeypatch):
    monkeypatch.setattr("sync.pull.selectors.PAGE_SIZE", 2)
    UserFactory.create_batch(4, region=district)

    assert len(admin.pull_records("users")) == len(admin.pull_ids("users")) == 5


def test_cursor_of_another_scope_version_restarts_the_pull(worker, centre, other_centre, child, monkeypatch):
    monkeypatch.setattr("sync.pull.selectors.PAGE_SIZE", 4)
    first_page = worker.pull()
    assign_user(worker.user, "worker", centre.region_id, [centre.id, other_centre.id])

    page = worker.pull(cursor=first_page["nextCursor"])

    assert page["profile"]["scopeVersion"] != first_page["profile"]["scopeVersion"]
    assert page["changes"]["regions"] == first_page["changes"]["regions"]


def test_malformed_cursor_restarts_the_pull(worker, centre):
    assert worker.pull(cursor="garbage")["changes"]["centres"][0]["id"] == str(centre.id)


def test_removed_assignment_takes_effect_on_the_next_request(worker, sector, centre, child):
    assign_user(worker.user, "worker", sector.id, [])

    assert worker.pull_ids("beneficiaries", centreIds=centre.id) == set()


def test_user_without_centres_can_pull_records_only(sector):
    device = Device(UserFactory(region=sector))

    assert device.pull(since=get_timestamp(days=-1), recordsOnly="true")["changes"] == {}


@pytest.mark.parametrize("name", ["since", "centreIds", "recordsOnly"])
def test_pull_rejects_a_malformed_parameter(worker, name):
    response = worker.client.get("/sync/pull", {name: "nonsense"})

    assert (response.status_code, response.json()) == (400, {"code": "invalid", "fieldErrors": {name: ["invalid"]}})


def test_pull_is_compressed(worker, child):
    response = worker.client.get("/sync/pull", headers={"Accept-Encoding": "gzip"})

    assert orjson.loads(gzip.decompress(response.content))["changes"]["beneficiaries"][0]["id"] == str(child.id)


def test_query_count_of_a_pull_does_not_grow_with_its_records(worker, child, count_queries):
    create_entries(child, 5)
    worker.pull()
    expected_count = count_queries(worker.pull)
    create_entries(child, 500)

    assert count_queries(worker.pull) == expected_count
