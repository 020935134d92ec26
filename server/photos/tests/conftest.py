import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from centres.tests.factories import CentreFactory


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    return tmp_path


@pytest.fixture
def centre(db):
    return CentreFactory()


@pytest.fixture
def worker_client(centre):
    return create_client(UserFactory(centres=[centre]))


@pytest.fixture
def other_centre(centre):
    return CentreFactory(region=centre.region)


@pytest.fixture
def other_worker_client(other_centre):
    return create_client(UserFactory(region=other_centre.region, centres=[other_centre]))
