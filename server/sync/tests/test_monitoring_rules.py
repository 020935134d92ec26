from datetime import timedelta

import pytest
from django.utils import timezone

from monitoring.models import ChecklistTemplate, MonitoringRecord
from monitoring.tests.factories import ChecklistTemplateFactory, build_item
from sync.tests.device import Device, build_change, build_edit, get_timestamp, list_refusals

ORIGINAL_ITEMS = [build_item("q1"), build_item("q2", weight=3)]
FIRST_REVISION = [build_item("first")]
SECOND_REVISION = [build_item("second")]


@pytest.fixture
def template(district):
    return ChecklistTemplateFactory(
        region=district, items=ORIGINAL_ITEMS, updated_at=timezone.now() - timedelta(days=1)
    )


def build_revision(template, items, updated_at=None):
    earlier_versions = [{"version": 1, "items": ORIGINAL_ITEMS}]
    return build_edit(template, updated_at, version=2, items=items, earlierVersions=earlier_versions)


def build_inspection(centre, template, **payload):
    fields = {"centreId": centre.id, "templateId": template.id, "templateVersion": 1, "date": get_timestamp()}
    return build_change("monitoringRecords", fields | {"answers": {"q1": "yes", "q2": "no"}} | payload)


def get_stored_versions(template):
    template.refresh_from_db()
    return template.version, {entry["version"]: entry["items"] for entry in template.earlier_versions}


def test_server_recomputes_the_score(supervisor, centre, template):
    supervisor.push(build_inspection(centre, template, score=100))

    assert MonitoringRecord.objects.values_list("score", "items").get() == (25, ORIGINAL_ITEMS)


def test_forged_items_do_not_affect_the_score(supervisor, centre, template):
    supervisor.push(build_inspection(centre, template, items=[build_item("q1")]))

    assert MonitoringRecord.objects.get().score == 25


def test_inspection_on_an_old_version_is_scored_on_that_version(admin, supervisor, centre, template):
    admin.push(build_revision(template, FIRST_REVISION))

    supervisor.push(build_inspection(centre, template))

    assert MonitoringRecord.objects.values_list("template_version", "score").get() == (1, 25)


def test_inspection_needs_a_known_version(supervisor, centre, template):
    result = supervisor.push(build_inspection(centre, template, templateVersion=2))

    assert result["errors"][0]["fieldErrors"] == {"templateVersion": ["invalid"]}


def test_inspection_cannot_use_a_template_of_another_district(supervisor, centre):
    change = build_inspection(centre, ChecklistTemplateFactory())

    assert list_refusals(supervisor.push(change)) == [(403, "forbidden")]


def test_new_template_belongs_to_its_authors_region(admin, district):
    change = build_change("checklistTemplates", {"name": "Kitchen", "version": 1, "items": ORIGINAL_ITEMS})

    admin.push(change)

    assert ChecklistTemplate.objects.get(id=change["id"]).region == district


def test_nobody_edits_the_builtin_template(admin):
    change = build_edit(ChecklistTemplateFactory(region=None), name="Renamed")

    assert list_refusals(admin.push(change)) == [(403, "forbidden")]


def test_edit_of_the_name_keeps_the_version(admin, template):
    admin.push(build_edit(template, name="Renamed"))

    assert get_stored_versions(template) == (1, {})


def test_push_cannot_alter_or_drop_a_stored_version(admin, template):
    admin.push(build_edit(template, items=FIRST_REVISION))

    assert get_stored_versions(template) == (2, {1: ORIGINAL_ITEMS})


def test_later_arrival_that_wins_is_renumbered(admin, template):
    admin.push(build_revision(template, FIRST_REVISION, get_timestamp(hours=-1)))

    Device(admin.user).push(build_revision(template, SECOND_REVISION))

    assert get_stored_versions(template) == (3, {1: ORIGINAL_ITEMS, 2: FIRST_REVISION})


def test_inspection_on_a_version_that_lost_a_conflict_is_accepted(admin, centre, template):
    admin.push(build_revision(template, FIRST_REVISION))
    inspection = build_inspection(centre, template, templateVersion=2, items=SECOND_REVISION, answers={"second": "yes"})

    Device(admin.user).push(build_revision(template, SECOND_REVISION, get_timestamp(hours=-1)), inspection)

    assert get_stored_versions(template) == (2, {1: ORIGINAL_ITEMS, 3: SECOND_REVISION})
    assert MonitoringRecord.objects.values_list("template_version", "score").get() == (3, 100)
