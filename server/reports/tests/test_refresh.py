from datetime import date

import pytest
from django.core.management import call_command

from beneficiaries.tests.factories import ChildFactory, EntryFactory
from centres.tests.factories import CentreFactory
from reports.selectors import select_outdated_centres
from reports.services import refresh_summaries

TODAY = date(2026, 6, 15)


@pytest.fixture
def child(db):
    """A child who turns six on 20 June, in a centre whose summaries are up to date on TODAY."""
    child = ChildFactory(dob=date(2020, 6, 20), registration_date=date(2026, 1, 5))
    refresh_summaries(child.centre_id, TODAY)
    return child


def get_change_times(centre):
    return dict(centre.summaries.values_list("month", "changed_at"))


def list_months(centre):
    return sorted(centre.summaries.values_list("month", flat=True))


def test_centre_has_summaries_of_thirteen_months(child):
    months = list_months(child.centre)

    assert (len(months), months[0], months[-1]) == (13, "2025-06", "2026-06")


def test_new_month_replaces_oldest_summary(child):
    refresh_summaries(child.centre_id, date(2026, 7, 1))

    months = list_months(child.centre)
    assert (len(months), months[0], months[-1]) == (13, "2025-07", "2026-07")


def test_new_month_completes_previous_month(child):
    refresh_summaries(child.centre_id, date(2026, 7, 1))

    assert child.centre.summaries.get(month="2026-06").figures == {"changes": {"exits": 1}}


def test_new_day_updates_current_month(child):
    refresh_summaries(child.centre_id, date(2026, 6, 20))

    assert child.centre.summaries.get(month="2026-06").figures == {"changes": {"exits": 1}}


def test_late_entry_rewrites_only_its_month(child):
    earlier_change_times = get_change_times(child.centre)
    EntryFactory(beneficiary=child, date=date(2026, 3, 10))

    refresh_summaries(child.centre_id, TODAY)

    change_times = get_change_times(child.centre)
    assert [month for month in change_times if change_times[month] != earlier_change_times[month]] == ["2026-03"]


def test_edit_that_affects_no_figure_reports_no_change(child):
    child.phone = "9000000000"
    child.save()

    assert refresh_summaries(child.centre_id, TODAY) is False


def test_refreshed_centre_is_not_outdated(child):
    assert not select_outdated_centres(TODAY).exists()


def test_centre_is_outdated_after_record_changes(child):
    EntryFactory(beneficiary=child, date=TODAY)

    assert list(select_outdated_centres(TODAY)) == [child.centre]


def test_centre_is_outdated_on_next_day(child):
    assert list(select_outdated_centres(date(2026, 6, 16))) == [child.centre]


def test_deleted_centre_is_never_outdated(db):
    CentreFactory(deleted=True)

    assert not select_outdated_centres(TODAY).exists()


def test_command_with_all_option_recomputes_up_to_date_centre(db):
    centre = CentreFactory()
    call_command("refresh_summaries", verbosity=0)
    centre.summaries.update(latest_score=50)

    call_command("refresh_summaries", "--all", verbosity=0)

    assert not centre.summaries.filter(latest_score=50).exists()
