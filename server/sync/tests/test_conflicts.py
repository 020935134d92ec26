from datetime import timedelta

import pytest
from django.utils import timezone

from beneficiaries.models import Beneficiary
from beneficiaries.tests.factories import ChildFactory
from centres.services import assign_user
from sync.models import Conflict
from sync.tasks import delete_expired_conflicts
from sync.tests.device import build_child, build_edit, get_timestamp

EARLIER_PHONE = "9111111111"
LATER_PHONE = "9222222222"


@pytest.fixture
def child(centre):
    return ChildFactory(centre=centre, updated_at=timezone.now() - timedelta(days=7))


@pytest.fixture
def earlier_edit(child):
    return build_edit(child, get_timestamp(hours=-2), phone=EARLIER_PHONE) | {"sequenceNumber": 1}


@pytest.fixture
def later_edit(child):
    return build_edit(child, get_timestamp(hours=-1), phone=LATER_PHONE) | {"sequenceNumber": 2}


@pytest.fixture
def conflict(worker, coworker, earlier_edit, later_edit):
    worker.push(earlier_edit)
    return coworker.push(later_edit)["conflicts"][0]


def get_stored_phone():
    return Beneficiary.objects.get().phone


@pytest.mark.parametrize("order", [1, -1], ids=["earlier first", "later first"])
def test_later_edit_wins_and_both_authors_pull_the_conflict(worker, coworker, earlier_edit, later_edit, order):
    for device, change in [(worker, earlier_edit), (coworker, later_edit)][::order]:
        result = device.push(change)

    [conflict] = result["conflicts"]
    assert result["accepted"] == [later_edit["id"]]
    assert get_stored_phone() == conflict["winningVersion"]["phone"] == LATER_PHONE
    assert (conflict["losingVersion"]["phone"], conflict["losingUserId"]) == (EARLIER_PHONE, str(worker.user.id))
    assert worker.pull_records("conflicts") == coworker.pull_records("conflicts") == [conflict]


def test_stored_version_wins_a_tie(worker, coworker, earlier_edit, later_edit):
    worker.push(earlier_edit)

    coworker.push(later_edit | {"updatedAt": earlier_edit["updatedAt"]})

    assert get_stored_phone() == EARLIER_PHONE


def test_equal_concurrent_edits_make_no_conflict(worker, coworker, child, earlier_edit):
    worker.push(earlier_edit)

    assert coworker.push(build_edit(child, phone=EARLIER_PHONE))["conflicts"] == []


def test_edit_after_an_own_unpulled_edit_makes_no_conflict(worker, earlier_edit, later_edit):
    worker.push(earlier_edit)

    assert worker.push(later_edit)["conflicts"] == []


def test_requests_without_a_device_id_are_not_one_device(worker, earlier_edit, later_edit):
    worker.push(earlier_edit, deviceId=None)

    assert len(worker.push(later_edit, deviceId=None)["conflicts"]) == 1


def test_repeated_push_does_not_overwrite_a_later_edit(worker, coworker, earlier_edit):
    worker.push(earlier_edit)
    coworker.push(build_edit(Beneficiary.objects.get(), phone=LATER_PHONE))

    result = worker.push(earlier_edit)

    assert result == {"accepted": [earlier_edit["id"]], "conflicts": [], "errors": []}
    assert get_stored_phone() == LATER_PHONE


def test_delayed_copy_of_an_older_push_changes_nothing(worker, earlier_edit, later_edit):
    worker.push(later_edit)

    worker.push(earlier_edit)

    assert (get_stored_phone(), Conflict.objects.count()) == (LATER_PHONE, 0)


def test_repeated_losing_push_makes_one_conflict(worker, coworker, earlier_edit, later_edit):
    coworker.push(later_edit)

    worker.push(earlier_edit)
    worker.push(earlier_edit)

    assert Conflict.objects.count() == 1


@pytest.mark.parametrize("pusher", ["worker", "coworker"], ids=["repeat", "losing change"])
def test_change_without_effect_renews_the_change_time(request, worker, earlier_edit, later_edit, pusher):
    worker.push(later_edit)
    changed_at = Beneficiary.objects.get().changed_at

    request.getfixturevalue(pusher).push(earlier_edit)

    assert Beneficiary.objects.get().changed_at > changed_at


def test_sequential_edit_is_stored_after_the_version_it_replaces(worker, child):
    worker.push(build_edit(child, "1970-01-01T00:00:00.000Z", phone=LATER_PHONE))

    stored = Beneficiary.objects.get()
    assert stored.phone == LATER_PHONE
    assert timedelta(0) < stored.updated_at - child.updated_at <= timedelta(milliseconds=1)


def test_later_edit_from_a_phone_set_to_1970_wins(worker, coworker, child, earlier_edit):
    worker.push(earlier_edit)

    coworker.push(build_edit(child, "1970-01-01T00:00:00.000Z", phone=LATER_PHONE), sentAt="1970-01-01T00:10:00.000Z")

    assert get_stored_phone() == LATER_PHONE


def test_earlier_edit_from_a_phone_set_to_2035_loses(worker, coworker, child, later_edit):
    coworker.push(later_edit)

    worker.push(build_edit(child, "2035-01-01T00:00:00.000Z", phone=EARLIER_PHONE), sentAt="2035-01-01T02:00:00.000Z")

    assert get_stored_phone() == LATER_PHONE


def test_updated_at_is_clamped_to_the_server_clock(worker, centre):
    worker.push(build_child(centre) | {"updatedAt": "2135-01-01T00:00:00.000Z"})

    assert Beneficiary.objects.get().updated_at <= timezone.now()


def test_only_its_authors_pull_a_conflict(supervisor, conflict):
    assert supervisor.pull_records("conflicts") == []


def test_conflict_leaves_the_scope_with_its_record(worker, sector, conflict):
    assign_user(worker.user, "worker", sector.id, [])

    assert worker.pull_records("conflicts") == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_conflict_is_pulled_and_kept_for_90_days(worker, conflict, age_days, expected_count):
    Conflict.objects.update(updated_at=timezone.now() - timedelta(days=age_days))

    assert len(worker.pull_records("conflicts")) == expected_count
    delete_expired_conflicts.delay()
    assert Conflict.objects.count() == expected_count
