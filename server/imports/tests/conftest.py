import pytest

from accounts.models import Role
from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from regions.tests.factories import RegionFactory


@pytest.fixture
def district(db):
    return RegionFactory(name="Sitapur")


@pytest.fixture
def admin_client(district):
    return create_client(UserFactory(role=Role.ADMIN, region=district))
