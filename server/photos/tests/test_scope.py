import pytest
from rest_framework.test import APIClient

from accounts.models import Role
from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from beneficiaries.tests.factories import ChildFactory
from monitoring.tests.factories import MonitoringRecordFactory
from photos.tests.uploads import KEY, encode_image, upload_photo
from visits.tests.factories import HomeVisitFactory

OWNER_BUILDERS = {
    "centres": lambda centre: centre,
    "beneficiaries": lambda centre: ChildFactory(centre=centre),
    "homeVisits": lambda centre: HomeVisitFactory(beneficiary=ChildFactory(centre=centre)),
    "monitoringRecords": lambda centre: MonitoringRecordFactory(centre=centre),
}


@pytest.fixture
def supervisor_client(centre):
    return create_client(UserFactory(role=Role.SUPERVISOR, centres=[centre]))


def test_upload_needs_a_token(centre):
    assert upload_photo(APIClient(), centre).status_code == 401


def test_download_needs_a_token(worker_client, centre):
    upload_photo(worker_client, centre)

    assert APIClient().get(f"/media/{KEY}").status_code == 401


@pytest.mark.parametrize("owner_type", OWNER_BUILDERS)
def test_photo_is_visible_only_in_its_owners_centre(
    supervisor_client, worker_client, other_worker_client, centre, owner_type
):
    upload_photo(supervisor_client, OWNER_BUILDERS[owner_type](centre), ownerType=owner_type)

    assert worker_client.get(f"/media/{KEY}").status_code == 200
    assert other_worker_client.get(f"/media/{KEY}").status_code == 404


@pytest.mark.parametrize("owner_type", OWNER_BUILDERS)
def test_upload_for_an_owner_of_another_centre_is_refused(supervisor_client, other_centre, owner_type):
    response = upload_photo(supervisor_client, OWNER_BUILDERS[owner_type](other_centre), ownerType=owner_type)

    assert (response.status_code, response.json()) == (403, {"code": "forbidden"})


def test_key_cannot_be_taken_over_by_another_owner(worker_client, other_worker_client, centre, other_centre):
    original = encode_image(color="green")
    upload_photo(worker_client, centre, original)

    response = upload_photo(other_worker_client, other_centre, encode_image(color="red"))

    assert response.status_code == 403
    assert worker_client.get(f"/media/{KEY}").content == original


def test_naming_a_key_in_an_own_record_grants_no_access(worker_client, other_worker_client, centre, other_centre):
    upload_photo(worker_client, centre)
    ChildFactory(centre=other_centre, photo_key=KEY)

    assert other_worker_client.get(f"/media/{KEY}").status_code == 404


def test_worker_cannot_add_a_photo_to_an_inspection(worker_client, centre):
    response = upload_photo(worker_client, MonitoringRecordFactory(centre=centre), ownerType="monitoringRecords")

    assert response.status_code == 403


def test_administrator_reads_only_the_photos_of_her_region(worker_client, centre):
    upload_photo(worker_client, centre)
    own_admin, other_admin = UserFactory(role=Role.ADMIN, region=centre.region), UserFactory(role=Role.ADMIN)

    assert create_client(own_admin).get(f"/media/{KEY}").status_code == 200
    assert create_client(other_admin).get(f"/media/{KEY}").status_code == 404
