from centres.tests.factories import CentreFactory
from imports.tests.helpers import get_preview, list_problems
from regions.tests.factories import RegionFactory


def test_missing_project_and_sector_are_planned_once(admin_client, district):
    content = "District,Project,Sector,Code,Name\nSitapur,Biswan,Sanda,1,Rampur\nSITAPUR,BISWAN,SANDA,2,Devipur"

    project, sector = get_preview(admin_client, content)["regions"]

    assert (project["name"], project["parentId"]) == ("Biswan", str(district.id))
    assert (sector["name"], sector["parentId"]) == ("Sanda", project["id"])


def test_sector_without_a_project_column_is_found_deeper_in_the_tree(admin_client, district):
    sector = RegionFactory(name="Sanda", parent=RegionFactory(parent=district))

    (centre,) = get_preview(admin_client, "Sector,Code,Name\nSanda,1,Rampur")["centres"]

    assert centre["record"]["regionId"] == str(sector.id)


def test_sector_name_that_occurs_twice_is_ambiguous(admin_client, district):
    RegionFactory.create_batch(2, name="Sanda", parent=district)

    assert list_problems(get_preview(admin_client, "Sector,Code,Name\nSanda,1,Rampur")) == [
        (2, "sector", "ambiguousRegion")
    ]


def test_sector_cell_emptied_by_merging_is_a_problem(admin_client):
    preview = get_preview(admin_client, "Sector,Code,Name\nSanda,1,Rampur\n,2,Devipur")

    assert list_problems(preview) == [(3, "sector", "required")]


def test_row_with_a_problem_plans_no_region(admin_client):
    assert get_preview(admin_client, "Sector,Code,Name\nSanda,1,R")["regions"] == []


def test_code_without_its_leading_zeros_updates_the_existing_centre(admin_client, district):
    existing = CentreFactory(region=district, code="09157010214", name="Rampur")

    (centre,) = get_preview(admin_client, "Code,Name\n9157010214,Rampur 2")["centres"]

    assert centre["outcome"] == "updated"
    assert (centre["record"]["id"], centre["record"]["code"]) == (str(existing.id), "09157010214")


def test_empty_cell_keeps_the_stored_value(admin_client, district):
    CentreFactory(region=district, code="1", name="Rampur", rooms=3)

    (centre,) = get_preview(admin_client, "Code,Name,Rooms\n1,Rampur,")["centres"]

    assert (centre["outcome"], centre["record"]["rooms"]) == ("unchanged", 3)


def test_centre_of_another_district_is_not_matched(admin_client):
    CentreFactory(code="1", name="Rampur")

    assert get_preview(admin_client, "Code,Name\n1,Rampur")["centres"][0]["outcome"] == "new"


def test_same_centre_under_another_sector_is_a_problem(admin_client, district):
    CentreFactory(region=RegionFactory(name="Sanda", parent=district), code="1", name="Rampur")

    assert list_problems(get_preview(admin_client, "Sector,Code,Name\nDewa,1,Rampur")) == [(2, "code", "otherRegion")]


def test_row_of_another_district_is_a_problem(admin_client):
    preview = get_preview(admin_client, "District,Code,Name\nSitapur,1,Rampur\nHardoi,2,Devipur")

    assert list_problems(preview) == [(3, "district", "outsideRegion")]
