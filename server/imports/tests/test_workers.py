import pytest

from accounts.models import User
from accounts.tests.factories import UserFactory
from centres.tests.factories import CentreFactory
from imports.tests.helpers import get_preview, list_problems
from regions.tests.factories import RegionFactory

HEADER = "Code,Name,AWW name,Mobile no\n"
PHONE = "9876543210"


@pytest.fixture
def centre(district):
    return CentreFactory(region=district, code="1", name="Rampur")


def post_worker(client, centre):
    worker = {"name": "Sunita Devi", "phone": PHONE, "regionId": str(centre.region_id), "centreIds": [str(centre.id)]}
    return client.post("/imports/workers", {"workers": [worker]})


def test_one_phone_number_on_two_rows_is_one_worker(admin_client):
    content = f"{HEADER}1,Rampur,Sunita Devi,+91 98765 43210\n2,Devipur,SUNITA DEVI,09876543210"

    (worker,) = get_preview(admin_client, content)["workers"]

    assert (worker["phone"], worker["centreNames"], worker["outcome"]) == (PHONE, ["Rampur (1)", "Devipur (2)"], "new")


def test_one_phone_number_under_two_names_is_a_problem(admin_client):
    content = f"{HEADER}1,Rampur,Sunita Devi,{PHONE}\n2,Devipur,Meena Kumari,{PHONE}"

    assert list_problems(get_preview(admin_client, content)) == [(3, "workerPhone", "contactRepeated")]


def test_phone_number_of_another_districts_user_is_a_problem(admin_client):
    UserFactory(name="Sunita Devi", phone=PHONE)

    preview = get_preview(admin_client, f"{HEADER}1,Rampur,Sunita Devi,{PHONE}")

    assert list_problems(preview) == [(2, "workerPhone", "contactInUse")]


def test_worker_who_already_has_the_centre_is_unchanged(admin_client, district, centre):
    UserFactory(name="Sunita Devi", phone=PHONE, region=district, centres=[centre])

    assert get_preview(admin_client, f"{HEADER}1,Rampur,Sunita Devi,{PHONE}")["workers"][0]["outcome"] == "unchanged"


def test_new_worker_is_invited_to_her_centre(admin_client, centre):
    (issued_code,) = post_worker(admin_client, centre).json()

    assert User.objects.get(phone=issued_code["phone"]).assigned_centre_ids == [centre.id]


def test_repeated_request_returns_a_code_without_a_second_user(admin_client, centre):
    post_worker(admin_client, centre)

    issued_codes = post_worker(admin_client, centre).json()

    assert (len(issued_codes), User.objects.filter(phone=PHONE).count()) == (1, 1)


def test_active_worker_gains_the_centre_and_gets_no_code(admin_client, district, centre):
    other_centre = CentreFactory(region=district)
    UserFactory(phone=PHONE, region=district, centres=[other_centre])

    response = post_worker(admin_client, centre)

    assert response.json() == []
    assert set(User.objects.get(phone=PHONE).assigned_centre_ids) == {centre.id, other_centre.id}


def test_centre_of_another_district_is_refused(admin_client):
    assert post_worker(admin_client, CentreFactory()).status_code == 403


def test_deleted_region_is_refused(admin_client, district):
    centre = CentreFactory(region=RegionFactory(parent=district, deleted=True), deleted=True)

    assert post_worker(admin_client, centre).json()["fieldErrors"] == {"regionId": ["invalid"]}


def test_user_of_another_district_is_not_assigned(admin_client, centre):
    UserFactory(phone=PHONE)

    assert post_worker(admin_client, centre).json() == {"code": "contactInUse"}
