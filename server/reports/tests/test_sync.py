from unittest import mock

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError

from accounts.tests.factories import UserFactory
from centres.tests.factories import CentreFactory
from regions.tests.factories import RegionFactory
from reports.tasks import refresh_centre_summaries, refresh_outdated_summaries
from sync.tests.device import Device, build_child, build_edit


@pytest.fixture
def centre(db):
    centre = CentreFactory()
    refresh_outdated_summaries()
    return centre


@pytest.fixture
def worker(centre):
    return Device(UserFactory(region=centre.region, centres=[centre]))


@pytest.fixture
def push_child(worker, centre, django_capture_on_commit_callbacks):
    def push():
        with django_capture_on_commit_callbacks(execute=True):
            return worker.push(build_child(centre))

    return push


def count_children(centre):
    figures = centre.summaries.get(month=f"{timezone.localdate():%Y-%m}").figures
    return figures.get("beneficiaries", {}).get("child", 0)


def test_push_refreshes_summary(centre, push_child):
    push_child()

    assert count_children(centre) == 1


def test_pushes_share_one_waiting_job(push_child):
    with mock.patch.object(refresh_centre_summaries, "apply_async") as apply_async:
        push_child()
        push_child()

    assert apply_async.call_count == 1


def test_push_after_finished_job_refreshes_again(centre, push_child):
    push_child()
    push_child()

    assert count_children(centre) == 2


def test_push_is_accepted_while_broker_is_down(push_child):
    with mock.patch.object(refresh_centre_summaries, "apply_async", side_effect=OperationalError):
        result = push_child()

    assert len(result["accepted"]) == 1


def test_periodic_job_catches_up_after_redis_outage(centre, push_child):
    with mock.patch("reports.tasks.cache.add", side_effect=ConnectionError):
        push_child()
    assert count_children(centre) == 0

    refresh_outdated_summaries()

    assert count_children(centre) == 1


def test_admin_pulls_summaries_of_her_region(centre):
    admin = Device(UserFactory(role="admin", region=centre.region))

    assert [summary["centreId"] for summary in admin.pull_records("centreSummaries")] == [str(centre.id)] * 13


def test_admin_pulls_no_summaries_of_another_region(centre):
    other_admin = Device(UserFactory(role="admin", region=RegionFactory()))

    assert other_admin.pull_records("centreSummaries") == []


def test_worker_pulls_no_summaries(worker):
    assert worker.pull_records("centreSummaries") == []


@pytest.mark.django_db(transaction=True)
def test_admin_pulls_summaries_of_restored_centre(centre):
    admin = Device(UserFactory(role="admin", region=centre.region))
    admin.push(build_edit(centre, deleted=True))
    since = admin.pull()["pulledAt"]

    admin.push(build_edit(centre, deleted=False))

    assert len(admin.pull_records("centreSummaries", since=since)) == 13
