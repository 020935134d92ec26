import pytest

from accounts.tests.factories import UserFactory
from centres.tests.factories import CentreFactory
from regions.tests.factories import RegionFactory
from sync.tests.device import build_change, build_edit, list_refusals


def test_push_creates_a_sub_region_listed_before_its_parent(admin, district):
    project = build_change("regions", {"name": "Project", "parentId": district.id})
    sector = build_change("regions", {"name": "Sector", "parentId": project["id"]})

    assert len(admin.push(sector, project)["accepted"]) == 2


def test_admin_renames_her_own_region(admin, district):
    assert admin.push(build_edit(district, name="Sitapur district"))["errors"] == []


def test_admin_cannot_create_a_root_region(admin):
    assert list_refusals(admin.push(build_change("regions", {"name": "Root"}))) == [(403, "forbidden")]


def test_admin_cannot_edit_an_ancestor_region(admin, district):
    assert list_refusals(admin.push(build_edit(district.parent, name="Renamed"))) == [(403, "forbidden")]


def test_admin_cannot_move_a_region_out_of_her_own(admin, sector, district):
    assert list_refusals(admin.push(build_edit(sector, parentId=district.parent_id))) == [(403, "forbidden")]


def test_region_cannot_be_its_own_parent(admin, sector):
    assert list_refusals(admin.push(build_edit(sector, parentId=sector.id))) == [(409, "regionCycle")]


def test_region_cannot_move_under_its_descendant(admin, sector):
    descendant = RegionFactory(parent=RegionFactory(parent=sector))

    assert list_refusals(admin.push(build_edit(sector, parentId=descendant.id))) == [(409, "regionCycle")]


def test_two_moves_in_one_push_cannot_form_a_cycle(admin, sector, district):
    sibling = RegionFactory(parent=district)

    result = admin.push(build_edit(sector, parentId=sibling.id), build_edit(sibling, parentId=sector.id))

    assert list_refusals(result) == [(409, "regionCycle")]


@pytest.mark.parametrize(
    ("factory", "relation"), [(RegionFactory, "parent"), (CentreFactory, "region"), (UserFactory, "region")]
)
def test_region_with_content_is_not_deleted(admin, sector, factory, relation):
    factory(**{relation: sector})

    assert list_refusals(admin.push(build_edit(sector, deleted=True))) == [(409, "regionNotEmpty")]


def test_region_is_deleted_by_the_push_that_empties_it(admin, sector):
    sub_region = RegionFactory(parent=sector)
    rows = [sector, sub_region, CentreFactory(region=sub_region)]

    assert admin.push(*[build_edit(row, deleted=True) for row in rows])["errors"] == []


def test_moving_a_region_changes_the_scope_version_of_its_staff(admin, worker, sector, district):
    scope_version = worker.pull()["profile"]["scopeVersion"]

    admin.push(build_edit(sector, parentId=RegionFactory(parent=district).id))

    assert worker.pull()["profile"]["scopeVersion"] != scope_version
