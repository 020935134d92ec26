"""These tests commit, because pulledAt depends on the transactions that are open."""

from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import User
from beneficiaries.tests.factories import ChildFactory
from centres.models import Centre
from centres.tests.factories import CentreFactory
from sync.tests.device import build_child, get_timestamp
from sync.tests.threads import hold_transaction

pytestmark = pytest.mark.django_db(transaction=True)


def pull_until_idle(device):
    """Return pulledAt. The second pull passes the millisecond of the device's own last sync stamp."""
    device.pull()
    return device.pull()["pulledAt"]


def test_idle_pull_is_empty_small_and_cheap(worker, child, count_queries):
    since = pull_until_idle(worker)

    response = worker.client.get("/sync/pull", {"since": since})

    assert response.json()["changes"] == {}
    assert len(response.content) < 1000
    assert count_queries(lambda: worker.pull(since=since)) == 4


def test_change_of_a_centre_out_of_scope_leaves_a_pull_empty(worker):
    since = pull_until_idle(worker)

    CentreFactory()

    assert worker.pull(since=since)["changes"] == {}


def test_week_old_offline_edit_reaches_other_devices(worker, coworker, centre, child):
    since = pull_until_idle(coworker)
    change = build_child(centre) | {"updatedAt": get_timestamp(days=-7)}

    worker.push(change)

    assert coworker.pull_ids("beneficiaries", since=since) == {change["id"]}


def test_transaction_that_commits_late_is_still_pulled(worker, centre):
    with hold_transaction(lambda: ChildFactory(centre=centre, name="Late")):
        page = worker.pull()

    assert "beneficiaries" not in page["changes"]
    assert [record["name"] for record in worker.pull_records("beneficiaries", since=page["pulledAt"])] == ["Late"]


def test_sync_of_a_colleague_leaves_a_workers_pull_empty(worker, coworker):
    since = pull_until_idle(worker)

    coworker.pull()

    assert worker.pull(since=since)["changes"] == {}


def test_admin_pulls_the_last_sync_of_a_worker_and_her_centre(admin, worker, centre):
    since = pull_until_idle(admin)

    worker.pull()

    changes = admin.pull(since=since)["changes"]
    assert [(record["id"], record["lastSyncAt"] >= since) for record in changes["users"] + changes["centres"]] == [
        (str(worker.user.id), True),
        (str(centre.id), True),
    ]


def test_sync_of_a_supervisor_is_no_sync_of_her_centres(supervisor, centre):
    supervisor.pull()

    assert Centre.objects.get(id=centre.id).last_sync_at is None


@pytest.mark.parametrize(("age_minutes", "is_renewed"), [(4, False), (6, True)])
def test_last_sync_is_renewed_every_five_minutes(worker, age_minutes, is_renewed):
    last_sync_at = timezone.now() - timedelta(minutes=age_minutes)
    User.objects.update(last_sync_at=last_sync_at)

    worker.pull()

    assert (User.objects.get().last_sync_at > last_sync_at) == is_renewed
