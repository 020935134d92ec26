from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from administration.invitations import UserDetails, invite_users
from administration.models import AccessCode
from administration.tests.helpers import (
    INVALID_CODE_BODY,
    NEW_PASSWORD,
    accept_invitation,
    extract_code,
    log_in,
    redeem_code,
)


def test_invited_user_gets_a_session_with_her_assignment(invitation, centre):
    profile = accept_invitation(invitation).json()["profile"]

    assert (profile["role"], profile["centreIds"]) == ("worker", [str(centre.id)])


def test_invited_user_signs_in_with_the_password_she_chose(invitation):
    accept_invitation(invitation)

    assert log_in("meena@example.org", NEW_PASSWORD).status_code == 200


def test_invitation_response_shows_the_user_as_invited(invitation):
    assert invitation["user"]["isInvited"] is True
    assert invitation["user"]["invitationExpiresAt"] == invitation["expiresAt"]


def test_invitation_mail_carries_the_code_in_both_languages(mailoutbox, invitation):
    [mail] = mailoutbox

    assert mail.to == ["meena@example.org"]
    assert extract_code(mail) == invitation["code"]
    assert "Namaste Meena Devi" in mail.body
    assert "नमस्ते Meena Devi" in mail.body


def test_user_without_email_gets_a_code_and_no_mail(admin_client, details, mailoutbox):
    invitation = admin_client.post("/users", {**details, "email": None}).json()

    assert accept_invitation(invitation).status_code == 200
    assert mailoutbox == []


def test_code_is_not_stored_in_plain_text(invitation):
    assert invitation["code"] not in str(AccessCode.objects.values().get())


def test_code_works_once(invitation):
    accept_invitation(invitation)

    assert accept_invitation(invitation).json() == INVALID_CODE_BODY


def test_code_does_not_work_for_another_user(invitation, worker):
    assert redeem_code(worker.phone, invitation["code"]).json() == INVALID_CODE_BODY


@pytest.mark.parametrize(("age", "status_code"), [(timedelta(days=13, hours=23), 200), (timedelta(days=14), 400)])
def test_invitation_expires_after_14_days(invitation, age, status_code):
    with time_machine.travel(timezone.now() + age):
        assert accept_invitation(invitation).status_code == status_code


@pytest.mark.parametrize(("password", "error_code"), [("neem-77", "tooShort"), ("password123", "tooCommon")])
def test_weak_password_is_refused_and_keeps_the_code(invitation, password, error_code):
    response = accept_invitation(invitation, password=password)

    assert response.json()["fieldErrors"] == {"password": [error_code]}
    assert accept_invitation(invitation).status_code == 200


def test_resending_replaces_the_code(admin_client, invitation):
    resent_invitation = admin_client.post(f"/users/{invitation['user']['id']}/invitation").json()

    assert accept_invitation(invitation).status_code == 400
    assert accept_invitation(resent_invitation).status_code == 200


def test_resending_is_refused_once_a_password_is_set(admin_client, worker):
    assert admin_client.post(f"/users/{worker.id}/invitation").json() == {"code": "invitationAccepted"}


def test_revoking_invalidates_the_code(admin_client, invitation):
    response = admin_client.delete(f"/users/{invitation['user']['id']}/invitation")

    assert response.json()["invitationExpiresAt"] is None
    assert accept_invitation(invitation).json() == INVALID_CODE_BODY


def test_correcting_the_email_address_invalidates_the_code(admin_client, invitation, details):
    admin_client.put(f"/users/{invitation['user']['id']}", {**details, "email": "meena.devi@example.org"})

    assert accept_invitation(invitation).json() == INVALID_CODE_BODY


def test_correcting_the_name_keeps_the_code(admin_client, invitation, details):
    admin_client.put(f"/users/{invitation['user']['id']}", {**details, "name": "Meena Kumari"})

    assert accept_invitation(invitation).status_code == 200


def test_reactivation_does_not_restore_the_code(admin_client, invitation):
    admin_client.post(f"/users/{invitation['user']['id']}/deactivation")
    admin_client.delete(f"/users/{invitation['user']['id']}/deactivation")

    assert accept_invitation(invitation).json() == INVALID_CODE_BODY


def test_bulk_invitation_takes_a_fixed_number_of_queries(centre, django_assert_max_num_queries):
    invitees = [
        UserDetails(f"Worker {index}", f"8{index:09}", None, "worker", centre.region_id, [centre.id])
        for index in range(200)
    ]

    with django_assert_max_num_queries(15):
        issued_codes = invite_users(invitees)

    assert redeem_code("8000000137", issued_codes[137].code).json()["profile"]["name"] == "Worker 137"
