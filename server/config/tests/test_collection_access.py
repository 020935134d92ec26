"""Every collection against every role, inside and outside its scope."""

from collections.abc import Callable
from dataclasses import dataclass

import pytest

from accounts.tests.factories import UserFactory
from beneficiaries.tests.factories import ChildFactory, EntryFactory
from centres.tests.factories import CentreFactory, DailyRegisterFactory
from config.tests.callers import (
    ADMIN,
    ALL_USERS,
    CENTRE_USERS,
    SECTOR_USERS,
    SUPERVISOR_AND_ADMIN,
    collect_results,
)
from core.dates import format_timestamp
from monitoring.tests.factories import ChecklistTemplateFactory, MonitoringRecordFactory
from regions.tests.factories import RegionFactory
from reports.models import CentreSummary
from sync.models import Conflict
from sync.registry import COLLECTIONS, WRITABLE_COLLECTIONS
from sync.tests.device import build_change, build_edit
from visits.tests.factories import HomeVisitFactory

NOBODY = frozenset()


@dataclass(frozen=True)
class Access:
    # Takes the `centre` fixture and returns a stored row that belongs to it or to its sector.
    create_row: Callable
    readers: set[str]
    editors: set[str] = NOBODY
    creators: set[str] = NOBODY
    deleters: set[str] = NOBODY


def create_conflict(centre):
    """The centre's worker is one author. The other is in the same sector but does not have the centre."""
    return Conflict.objects.create(
        collection="centres",
        record_id=centre.id,
        centre=centre,
        winning_version={},
        losing_version={},
        winning_user=centre.region.users.get(role="worker", assignments__centre=centre),
        losing_user=centre.region.users.exclude(assignments__centre=centre).get(role="worker"),
    )


FIELD_RECORD_ACCESS = {
    "readers": CENTRE_USERS,
    "editors": CENTRE_USERS,
    "creators": CENTRE_USERS,
    "deleters": SUPERVISOR_AND_ADMIN,
}

ACCESS_BY_COLLECTION = {
    "regions": Access(lambda centre: centre.region, SECTOR_USERS, editors=ADMIN, creators=ADMIN, deleters=ADMIN),
    "centres": Access(
        lambda centre: centre, CENTRE_USERS, editors=CENTRE_USERS, creators=ADMIN, deleters=SUPERVISOR_AND_ADMIN
    ),
    "checklistTemplates": Access(
        lambda centre: ChecklistTemplateFactory(region=centre.region),
        SECTOR_USERS,
        editors=ADMIN,
        creators=ADMIN,
        deleters=ADMIN,
    ),
    "users": Access(lambda centre: UserFactory(region=centre.region, centres=[centre]), CENTRE_USERS),
    "conflicts": Access(create_conflict, {"worker"}),
    "centreSummaries": Access(
        lambda centre: CentreSummary.objects.create(centre=centre, month="2026-04", figures={}), ADMIN
    ),
    "beneficiaries": Access(lambda centre: ChildFactory(centre=centre), **FIELD_RECORD_ACCESS),
    "entries": Access(lambda centre: EntryFactory(beneficiary__centre=centre), **FIELD_RECORD_ACCESS),
    "homeVisits": Access(lambda centre: HomeVisitFactory(beneficiary__centre=centre), **FIELD_RECORD_ACCESS),
    "monitoringRecords": Access(
        lambda centre: MonitoringRecordFactory(centre=centre),
        CENTRE_USERS,
        editors=SUPERVISOR_AND_ADMIN,
        creators=SUPERVISOR_AND_ADMIN,
        deleters=SUPERVISOR_AND_ADMIN,
    ),
    "dailyRegisters": Access(lambda centre: DailyRegisterFactory(centre=centre), **FIELD_RECORD_ACCESS),
}


def pull_record(client, centre, name, row):
    """Ask for the centre's records by its id, whether or not the caller has it."""
    changes = client.get("/sync/pull", {"centreIds": centre.id}).json().get("changes", {})
    return next((record for record in changes.get(name, []) if record["id"] == str(row.id)), None)


def list_accepted_callers(clients, change):
    responses = collect_results(clients, lambda client: client.post("/sync/push", {"changes": [change]}))
    return {caller for caller, response in responses.items() if response.json().get("accepted")}


def create_unreferenced_row(name, centre):
    """Return a row that can be deleted, which `centre` and its sector cannot be while others refer to them."""
    if name == "regions":
        return RegionFactory(parent=centre.region)
    if name == "centres":
        return CentreFactory(region=centre.region)
    return ACCESS_BY_COLLECTION[name].create_row(centre)


def test_every_collection_has_an_access_row():
    assert {collection.name for collection in COLLECTIONS} == set(ACCESS_BY_COLLECTION)


@pytest.mark.parametrize("name", ACCESS_BY_COLLECTION)
def test_only_readers_pull_a_record(clients, centre, name):
    access = ACCESS_BY_COLLECTION[name]
    row = access.create_row(centre)

    records = collect_results(clients, lambda client: pull_record(client, centre, name, row))

    assert {caller for caller, record in records.items() if record} == access.readers


@pytest.mark.parametrize("name", WRITABLE_COLLECTIONS)
def test_only_editors_push_an_edit(clients, centre, name):
    access = ACCESS_BY_COLLECTION[name]
    change = build_edit(access.create_row(centre))

    assert list_accepted_callers(clients, change) == access.editors


@pytest.mark.parametrize("name", WRITABLE_COLLECTIONS)
def test_only_creators_push_a_new_record(clients, centre, name):
    row = create_unreferenced_row(name, centre)
    change = build_edit(row)
    row.delete()

    assert list_accepted_callers(clients, change) == ACCESS_BY_COLLECTION[name].creators


@pytest.mark.parametrize("name", WRITABLE_COLLECTIONS)
def test_only_deleters_push_a_deletion(clients, centre, name):
    access = ACCESS_BY_COLLECTION[name]
    row = RegionFactory(parent=centre.region) if name == "regions" else access.create_row(centre)

    assert list_accepted_callers(clients, build_edit(row, deleted=True)) == access.deleters


@pytest.mark.parametrize("name", WRITABLE_COLLECTIONS)
def test_refusal_of_an_outdated_edit_reveals_nothing(clients, centre, name):
    """An accepted edit without baseUpdatedAt can return the stored version in a conflict."""
    access = ACCESS_BY_COLLECTION[name]
    change = build_edit(access.create_row(centre), updated_at="2020-01-01T00:00:00.000Z") | {"baseUpdatedAt": None}
    refused_clients = {caller: clients[caller] for caller in ALL_USERS - access.editors}

    bodies = collect_results(refused_clients, lambda client: client.post("/sync/push", {"changes": [change]}).json())

    error = {"collection": name, "id": change["id"], "status": 403, "code": "forbidden", "fieldErrors": {}}
    assert bodies == {caller: {"accepted": [], "conflicts": [], "errors": [error]} for caller in refused_clients}


@pytest.mark.parametrize("name", sorted(ACCESS_BY_COLLECTION.keys() - WRITABLE_COLLECTIONS.keys()))
def test_nobody_pushes_to_a_pull_only_collection(clients, centre, name):
    row = ACCESS_BY_COLLECTION[name].create_row(centre)
    change = build_change(name, {"deleted": True}, id=str(row.id))

    assert list_accepted_callers(clients, change) == NOBODY


def test_only_her_administrator_pulls_the_phone_number_of_another_user(clients, centre):
    user = UserFactory(region=centre.region, centres=[centre])

    records = collect_results(clients, lambda client: pull_record(client, centre, "users", user))

    assert {caller for caller, record in records.items() if record and record["phone"]} == ADMIN


def test_only_users_of_the_centre_update_z_scores(clients, centre):
    entry = EntryFactory(beneficiary__centre=centre)
    update = {
        "id": entry.id,
        "updatedAt": format_timestamp(entry.updated_at),
        "dob": entry.beneficiary.dob,
        "sex": entry.beneficiary.sex,
        "zScores": {"weightForAge": -1.75, "heightForAge": None, "weightForHeight": None},
    }

    def send_update(client):
        client.post("/sync/z-scores", {"updates": [update]})
        entry.refresh_from_db()
        return entry.data.get("zScores")

    stored_scores = collect_results(clients, send_update)

    assert {caller for caller, scores in stored_scores.items() if scores} == CENTRE_USERS
