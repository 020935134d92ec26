import pytest
from django.db import transaction
from rest_framework.test import APIClient

from accounts.models import Role
from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from centres.tests.factories import CentreFactory
from regions.tests.factories import RegionFactory


@pytest.fixture(autouse=True)
def _run_commit_callbacks(db, monkeypatch):
    """Mails are queued on commit, which a test inside a transaction never reaches."""
    monkeypatch.setattr(transaction, "on_commit", lambda callback: callback())


@pytest.fixture
def district():
    return RegionFactory(parent=RegionFactory())


@pytest.fixture
def sector(district):
    return RegionFactory(parent=district)


@pytest.fixture
def centre(sector):
    return CentreFactory(region=sector)


@pytest.fixture
def admin(district):
    return UserFactory(role=Role.ADMIN, region=district)


@pytest.fixture
def admin_client(admin):
    return create_client(admin)


@pytest.fixture
def client():
    return APIClient()


@pytest.fixture
def worker(sector, centre):
    return UserFactory(region=sector, centres=[centre], phone="9876500001", email="sunita@example.org")


@pytest.fixture
def details(sector, centre):
    return {
        "name": "Meena Devi",
        "phone": "9876500002",
        "email": "meena@example.org",
        "role": "worker",
        "regionId": str(sector.id),
        "centreIds": [str(centre.id)],
    }


@pytest.fixture
def invitation(admin_client, details):
    return admin_client.post("/users", details).json()
