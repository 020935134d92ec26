from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from django.db import connection

from accounts.models import Role, User
from accounts.tests.clients import create_client
from accounts.tests.factories import PASSWORD, UserFactory
from administration.tests.helpers import build_details, is_signed_in, log_in
from centres.tests.factories import CentreFactory
from regions.tests.factories import RegionFactory


def test_unknown_user_gets_the_same_refusal_as_one_out_of_scope(admin_client):
    assert admin_client.post(f"/users/{uuid4()}/deactivation").json() == {"code": "forbidden"}


def test_administrator_cannot_deactivate_the_administrator_above_her(admin_client, district):
    state_admin = UserFactory(role=Role.ADMIN, region=district.parent)

    assert admin_client.post(f"/users/{state_admin.id}/deactivation").status_code == 403


def test_update_replaces_details_and_assignment(admin_client, worker, district, sector):
    centre_id = str(CentreFactory(region=sector).id)
    changes = {"name": "सुनीता देवी", "role": "supervisor", "regionId": str(district.id), "centreIds": [centre_id]}

    user = admin_client.put(f"/users/{worker.id}", build_details(worker, phone="9876500009", **changes)).json()

    assert user.items() >= {**changes, "phone": "9876500009"}.items()


@pytest.mark.parametrize(
    ("overrides", "field_errors"),
    [
        ({"name": "M"}, {"name": ["tooShort"]}),
        ({"phone": "98765"}, {"phone": ["invalidPhone"]}),
        ({"phone": "9876500001"}, {"phone": ["duplicate"]}),
        ({"email": "meena"}, {"email": ["invalid"]}),
        ({"email": "meena@example.org\nBcc: other@example.org"}, {"email": ["invalid"]}),
        ({"email": "SUNITA@example.org"}, {"email": ["duplicate"]}),
        ({"role": "owner"}, {"role": ["invalid"]}),
        ({"role": "admin"}, {"centreIds": ["notApplicable"]}),
    ],
)
def test_invitation_names_the_invalid_field(admin_client, worker, details, overrides, field_errors):
    assert admin_client.post("/users", {**details, **overrides}).json()["fieldErrors"] == field_errors


def test_invitation_refuses_a_deleted_region(admin_client, details, district):
    region = RegionFactory(parent=district, deleted=True)

    response = admin_client.post("/users", {**details, "regionId": str(region.id)})

    assert response.json()["fieldErrors"] == {"regionId": ["invalid"]}


def test_administrator_cannot_grant_a_region_above_her_own(admin_client, admin, district):
    response = admin_client.put(f"/users/{admin.id}", build_details(admin, regionId=str(district.parent_id)))

    assert response.status_code == 403


def test_administrator_cannot_grant_a_centre_outside_her_region(admin_client, details):
    assert admin_client.post("/users", {**details, "centreIds": [str(CentreFactory().id)]}).status_code == 403


def test_update_keeps_an_outside_centre_that_the_user_already_has(admin_client, sector):
    outside_centre = CentreFactory()
    user = UserFactory(region=sector, centres=[outside_centre])

    response = admin_client.put(f"/users/{user.id}", build_details(user, name="Rekha Singh"))

    assert response.json()["centreIds"] == [str(outside_centre.id)]


def test_reset_code_is_refused_for_a_user_with_an_outside_centre(admin_client, sector):
    user = UserFactory(region=sector, centres=[CentreFactory()])

    assert admin_client.post(f"/users/{user.id}/reset-code").json() == {"code": "hasOutsideCentres"}


def test_email_change_is_refused_for_a_user_with_an_outside_centre(admin_client, sector):
    user = UserFactory(region=sector, centres=[CentreFactory()])

    response = admin_client.put(f"/users/{user.id}", build_details(user, email="admin@example.org"))

    assert response.json() == {"code": "hasOutsideCentres"}


def test_role_change_is_refused_for_a_user_with_an_outside_centre(admin_client, sector):
    user = UserFactory(region=sector, centres=[CentreFactory()])

    response = admin_client.put(f"/users/{user.id}", build_details(user, role="supervisor"))

    assert response.json() == {"code": "hasOutsideCentres"}


def test_deactivated_user_cannot_sign_in(admin_client, worker):
    admin_client.post(f"/users/{worker.id}/deactivation")

    assert log_in(worker.phone, PASSWORD).status_code == 401


def test_reactivated_user_signs_in_with_her_password(admin_client, worker):
    admin_client.post(f"/users/{worker.id}/deactivation")
    admin_client.delete(f"/users/{worker.id}/deactivation")

    assert log_in(worker.phone, PASSWORD).status_code == 200


def test_sign_out_revokes_the_users_sessions(admin_client, worker):
    lost_device = create_client(worker)

    admin_client.delete(f"/users/{worker.id}/sessions")

    assert not is_signed_in(lost_device)


def test_administrator_who_signs_herself_out_keeps_the_current_session(admin_client, admin):
    lost_device = create_client(admin)

    admin_client.delete(f"/users/{admin.id}/sessions")

    assert is_signed_in(admin_client)
    assert not is_signed_in(lost_device)


def test_last_administrator_cannot_be_deactivated(admin_client, admin):
    assert admin_client.post(f"/users/{admin.id}/deactivation").json() == {"code": "lastAdministrator"}
    assert is_signed_in(admin_client)


def test_last_administrator_cannot_move_to_a_sub_region(admin_client, admin, sector):
    response = admin_client.put(f"/users/{admin.id}", build_details(admin, regionId=str(sector.id)))

    assert response.json() == {"code": "lastAdministrator"}


def test_invited_administrator_does_not_replace_the_last_one(admin_client, admin, details, district):
    admin_client.post("/users", {**details, "role": "admin", "regionId": str(district.id), "centreIds": []})

    response = admin_client.put(f"/users/{admin.id}", build_details(admin, role="supervisor"))

    assert response.json() == {"code": "lastAdministrator"}


def test_administrator_can_change_her_role_when_another_remains(admin_client, admin, district):
    UserFactory(role=Role.ADMIN, region=district)

    assert admin_client.put(f"/users/{admin.id}", build_details(admin, role="supervisor")).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_one_administrator_remains_when_two_deactivate_each_other_concurrently(admin_client, admin, district):
    other_admin = UserFactory(role=Role.ADMIN, region=district)

    def deactivate_user(client, user):
        client.post(f"/users/{user.id}/deactivation")
        connection.close()

    with ThreadPoolExecutor() as executor:
        list(executor.map(deactivate_user, [admin_client, create_client(other_admin)], [other_admin, admin]))

    assert User.objects.filter(role=Role.ADMIN, is_active=True).count() == 1
