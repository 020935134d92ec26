from functools import partial

import pytest

from beneficiaries.models import Beneficiary
from beneficiaries.tests.factories import ChildFactory
from core.models import ChangeLogEntry
from sync.models import Conflict
from sync.tests.device import Device, build_change, build_child, build_edit, list_refusals
from sync.tests.threads import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)

DEVICE_COUNT = 6


def push_from_separate_devices(user, batches):
    return run_concurrently([partial(Device(user).push, *batch) for batch in batches])


def test_concurrent_edits_of_one_record_lose_no_version(worker, child):
    phones = {f"911111111{index}" for index in range(DEVICE_COUNT)}

    push_from_separate_devices(worker.user, [[build_edit(child, phone=phone)] for phone in phones])

    losing_phones = {conflict.losing_version["phone"] for conflict in Conflict.objects.all()}
    assert losing_phones | {Beneficiary.objects.get().phone} == phones


def test_concurrent_copies_of_one_push_create_the_record_once(worker, centre):
    change = build_child(centre) | {"sequenceNumber": 1}
    devices = [Device(worker.user) for _ in range(DEVICE_COUNT)]

    run_concurrently([partial(device.push, change, deviceId=worker.id) for device in devices])

    assert sorted(ChangeLogEntry.objects.values_list("outcome", flat=True)) == ["created", *["repeated"] * 5]


def test_concurrent_new_centres_with_one_code_store_one(admin, sector):
    payload = {"code": "07", "name": "Rampur", "regionId": sector.id}

    results = push_from_separate_devices(admin.user, [[build_change("centres", payload)] for _ in range(DEVICE_COUNT)])

    assert sorted(map(list_refusals, results)) == [[], *[[(409, "duplicateCode")]] * 5]


def test_pushes_that_name_centres_in_opposite_orders_do_not_deadlock(supervisor, child, other_centre):
    changes = [build_edit(child), build_edit(ChildFactory(centre=other_centre))]

    results = push_from_separate_devices(supervisor.user, [changes, changes[::-1]] * 3)

    assert [len(result["accepted"]) for result in results] == [2] * 6
