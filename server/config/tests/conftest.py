import pytest
from rest_framework.test import APIClient

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from centres.tests.factories import CentreFactory
from regions.tests.factories import RegionFactory


@pytest.fixture
def centre(db):
    """The centre whose records the access tests request, in a sector of a district."""
    return CentreFactory(region__parent=RegionFactory(parent=RegionFactory()))


@pytest.fixture
def users(centre):
    """A neighbour has another centre of the same sector. A remote user is in another district of the same state."""
    sector = centre.region
    neighbour_centre = CentreFactory(region=sector)
    remote_centre = CentreFactory(region__parent=sector.parent.parent)
    return {
        "worker": UserFactory(role="worker", region=sector, centres=[centre]),
        "supervisor": UserFactory(role="supervisor", region=sector, centres=[centre]),
        "admin": UserFactory(role="admin", region=sector.parent),
        "neighbour_worker": UserFactory(role="worker", region=sector, centres=[neighbour_centre]),
        "neighbour_supervisor": UserFactory(role="supervisor", region=sector, centres=[neighbour_centre]),
        "remote_worker": UserFactory(role="worker", region=remote_centre.region, centres=[remote_centre]),
        "remote_supervisor": UserFactory(role="supervisor", region=remote_centre.region, centres=[remote_centre]),
        "remote_admin": UserFactory(role="admin", region=remote_centre.region),
    }


@pytest.fixture
def clients(users):
    return {"anonymous": APIClient(), **{caller: create_client(user) for caller, user in users.items()}}
