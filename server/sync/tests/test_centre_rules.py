from datetime import date
from uuid import uuid4

import pytest

from centres.models import Centre, DailyRegister
from centres.registers import derive_register_id
from centres.tests.factories import CentreFactory
from regions.tests.factories import RegionFactory
from sync.tests.device import build_change, build_child, build_edit, get_date, get_timestamp, list_refusals


def build_centre(region_id, code="02"):
    return build_change("centres", {"code": code, "name": "Rampur", "regionId": region_id})


def build_register(centre, **payload):
    change = build_change("dailyRegisters", {"centreId": centre.id, "date": "2025-06-02", **payload})
    return change | {"id": derive_register_id(centre.id, date(2025, 6, 2))}


def get_scope_versions(*devices):
    return [device.pull()["profile"]["scopeVersion"] for device in devices]


def test_admin_creates_a_region_a_centre_and_a_child_in_one_push(admin, district):
    region = build_change("regions", {"name": "New sector", "parentId": district.id})
    centre = build_centre(region["id"])

    result = admin.push(build_child(Centre(id=centre["id"])), centre, region)

    assert (len(result["accepted"]), result["errors"]) == (3, [])


@pytest.mark.parametrize("role", ["worker", "supervisor", "other_admin"])
def test_only_the_regions_admin_creates_a_centre(request, role, sector):
    assert list_refusals(request.getfixturevalue(role).push(build_centre(sector.id))) == [(403, "forbidden")]


@pytest.mark.parametrize("field_name", ["code", "regionId"])
def test_supervisor_cannot_change_code_or_region(supervisor, centre, district, field_name):
    change = build_edit(centre, **{field_name: {"code": "99", "regionId": district.id}[field_name]})

    assert list_refusals(supervisor.push(change)) == [(403, "forbidden")]


def test_admin_cannot_move_a_centre_out_of_her_region(admin, centre):
    assert list_refusals(admin.push(build_edit(centre, regionId=RegionFactory().id))) == [(403, "forbidden")]


def test_centre_waits_for_its_region(admin):
    assert list_refusals(admin.push(build_centre(uuid4()))) == [(409, "missingParent")]


def test_code_is_unique_in_its_region_whatever_its_case(admin, centre):
    [error] = admin.push(build_centre(centre.region_id, "01a"))["errors"]

    assert (error["status"], error["code"], error["fieldErrors"]) == (409, "duplicateCode", {"code": ["duplicate"]})


def test_code_is_unique_within_one_push(admin, sector):
    assert list_refusals(admin.push(build_centre(sector.id), build_centre(sector.id))) == [(409, "duplicateCode")]


def test_code_may_repeat_in_another_region(admin, centre, district):
    assert admin.push(build_centre(district.id, centre.code))["errors"] == []


def test_new_centre_takes_the_code_that_the_same_push_frees(admin, centre):
    assert admin.push(build_edit(centre, deleted=True), build_centre(centre.region_id, centre.code))["errors"] == []


def test_centre_with_active_beneficiaries_is_not_deleted(supervisor, centre, child):
    assert list_refusals(supervisor.push(build_edit(centre, deleted=True))) == [(409, "hasActiveBeneficiaries")]


def test_centre_is_deleted_by_the_push_that_exits_its_last_beneficiary(supervisor, centre, child):
    exit_change = build_edit(child, status="transferred", exitDate=get_date(), exitReason="otherCentre")

    result = supervisor.push(build_edit(centre, deleted=True), exit_change)

    assert result["errors"] == []
    assert Centre.objects.get(id=centre.id).deleted


def test_moving_a_centre_changes_the_scope_version_of_its_staff_and_admin(admin, worker, other_admin, centre, district):
    old_versions = get_scope_versions(admin, worker, other_admin)

    admin.push(build_edit(centre, regionId=district.id))

    new_versions = get_scope_versions(admin, worker, other_admin)
    assert [old != new for old, new in zip(old_versions, new_versions, strict=True)] == [True, True, False]


def test_centre_cannot_join_a_deleted_region(admin, district):
    centre = CentreFactory(region=district)

    result = admin.push(build_edit(centre, regionId=RegionFactory(parent=district, deleted=True).id))

    assert result["errors"][0]["fieldErrors"] == {"regionId": ["invalid"]}


def test_register_needs_the_id_derived_from_centre_and_date(worker, centre):
    assert list_refusals(worker.push(build_register(centre) | {"id": uuid4()})) == [(409, "duplicateDay")]


def test_two_phones_marking_one_day_give_one_register_and_a_conflict(worker, coworker, centre, child):
    worker.push(build_register(centre) | {"updatedAt": get_timestamp(hours=-1)})

    result = coworker.push(build_register(centre, presentChildIds=[child.id]))

    assert DailyRegister.objects.get().present_child_ids == [child.id]
    assert result["conflicts"][0]["losingVersion"]["presentChildIds"] == []
