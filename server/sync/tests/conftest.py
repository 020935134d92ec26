"""A state with one district, whose sector has two centres, and a device per role."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.factories import UserFactory
from beneficiaries.tests.factories import ChildFactory
from centres.tests.factories import CentreFactory
from regions.tests.factories import RegionFactory
from sync.tests.device import Device


@pytest.fixture
def district(db):
    return RegionFactory(name="Sitapur", parent=RegionFactory(name="Uttar Pradesh"))


@pytest.fixture
def sector(district):
    return RegionFactory(parent=district)


@pytest.fixture
def centre(sector):
    return CentreFactory(region=sector, code="01A")


@pytest.fixture
def other_centre(sector):
    return CentreFactory(region=sector)


@pytest.fixture
def child(centre):
    return ChildFactory(centre=centre, phone="9000000000")


@pytest.fixture
def worker(centre):
    return Device(UserFactory(region=centre.region, centres=[centre]))


@pytest.fixture
def coworker(centre):
    return Device(UserFactory(region=centre.region, centres=[centre]))


@pytest.fixture
def supervisor(sector, centre, other_centre):
    return Device(UserFactory(role="supervisor", region=sector, centres=[centre, other_centre]))


@pytest.fixture
def admin(district):
    return Device(UserFactory(role="admin", region=district))


@pytest.fixture
def other_admin(district):
    return Device(UserFactory(role="admin", region=RegionFactory(parent=district.parent)))


@pytest.fixture
def count_queries():
    def count(action):
        with CaptureQueriesContext(connection) as queries:
            action()
        return len(queries)

    return count
