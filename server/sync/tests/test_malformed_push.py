import json
from copy import deepcopy

import pytest

from beneficiaries.models import Beneficiary
from beneficiaries.tests.factories import EntryFactory
from centres.tests.factories import DailyRegisterFactory
from monitoring.tests.factories import MonitoringRecordFactory
from sync.registry import WRITABLE_COLLECTIONS
from sync.tests.device import build_change, build_child, build_edit, build_entry, list_refusals
from visits.tests.factories import HomeVisitFactory

MALFORMED_VALUES = [
    *[None, True, -1, 1.5, 10**30, float("nan"), float("inf"), "", "a\x00b", "\ud800", "x" * 3000],
    *["0001-01-01", "9999-12-31", "0001-01-01T00:00:00+05:30", "9999-12-31T23:59:59-23:59"],
    *[[], [None], [[]], ["\ud800"], {}, {"\ud800": "\x00"}, {"type": []}],
]


def list_paths(value, path=()):
    children = value.items() if isinstance(value, dict) else enumerate(value) if isinstance(value, list) else []
    return [nested for key, child in children for nested in [(*path, key), *list_paths(child, (*path, key))]]


def replace_value(change, path, value):
    changed = parent = deepcopy(change)
    for key in path[:-1]:
        parent = parent[key]
    parent[path[-1]] = value
    return changed


def post_body(device, body):
    return device.client.post("/sync/push", body, content_type="application/json")


@pytest.mark.parametrize("name", WRITABLE_COLLECTIONS)
def test_each_change_with_a_malformed_value_gets_its_own_outcome(name, admin, centre, child):
    inspection = MonitoringRecordFactory(centre=centre)
    rows = {
        "regions": centre.region,
        "centres": centre,
        "checklistTemplates": inspection.template,
        "beneficiaries": child,
        "entries": EntryFactory(beneficiary=child, data={"muacCm": 12, "note": "a", "zScores": {"weightForAge": 1}}),
        "homeVisits": HomeVisitFactory(beneficiary=child, counselling=["rest"]),
        "monitoringRecords": inspection,
        "dailyRegisters": DailyRegisterFactory(centre=centre, present_child_ids=[child.id]),
    }
    template = build_edit(rows[name]) | {"sequenceNumber": 1}
    paths = list_paths(template)

    for value in MALFORMED_VALUES:
        new_changes = [template | {"id": build_change(name, {})["id"]} for _ in paths]
        result = admin.push(*map(replace_value, new_changes, paths, [value] * len(paths)))

        assert len(result["accepted"]) + len(result["errors"]) == len(paths)


@pytest.mark.parametrize("change", [None, 7, "text", [], {}, {"id": "\ud800", "collection": ["entries"]}])
def test_malformed_change_does_not_fail_its_batch(worker, centre, change):
    result = worker.push(change, build_child(centre))

    assert list_refusals(result) == [(400, "invalid")]
    assert Beneficiary.objects.count() == 1


@pytest.mark.parametrize("name", ["a\x00b", "\ud800\ud800", 12345, ["Asha"]])
def test_push_refuses_a_name_that_is_not_storable_text(worker, centre, name):
    assert worker.push(build_child(centre, name=name))["errors"][0]["fieldErrors"] == {"name": ["invalid"]}


@pytest.mark.parametrize("weight", [float("nan"), float("inf"), "11", True])
def test_push_refuses_a_weight_that_is_not_a_finite_number(worker, child, weight):
    result = worker.push(build_entry(child.id, data={"weightKg": weight}))

    assert result["errors"][0]["fieldErrors"] == {"data.weightKg": ["invalid"]}


def test_push_refuses_only_the_change_with_a_number_of_5000_digits(worker, child):
    changes = [build_entry(child.id, data={"weightKg": "HUGE"}), build_entry(child.id)]

    result = post_body(worker, json.dumps({"changes": changes}).replace('"HUGE"', "9" * 5000)).json()

    assert (list_refusals(result), result["accepted"]) == ([(400, "invalid")], [changes[1]["id"]])


@pytest.mark.parametrize("collection", ["unknown", "users", "conflicts"])
def test_push_refuses_a_collection_that_is_not_writable(admin, collection):
    assert admin.push(build_change(collection, {}))["errors"][0]["fieldErrors"] == {"collection": ["invalid"]}


def test_push_refuses_the_second_change_with_one_id(worker, centre):
    change = build_child(centre)

    result = worker.push(change, build_child(centre, name="Second") | {"id": change["id"]})

    assert result["errors"][0]["fieldErrors"] == {"id": ["duplicate"]}
    assert Beneficiary.objects.get().name == "Asha"


@pytest.mark.parametrize("body", ["{", "[]", "null", '{"changes": {}}', pytest.param("[" * 100_000, id="deep")])
def test_push_refuses_a_malformed_body(worker, body):
    response = post_body(worker, body)

    assert (response.status_code, response.json()["code"]) == (400, "invalid")


def test_push_refuses_501_changes(worker):
    assert post_body(worker, json.dumps({"changes": [{}] * 501})).status_code == 413


def test_push_refuses_a_body_over_5_megabytes(worker):
    response = post_body(worker, json.dumps({"changes": ["x" * 5 * 1024 * 1024]}))

    assert (response.status_code, response.json()) == (413, {"code": "tooLarge"})
