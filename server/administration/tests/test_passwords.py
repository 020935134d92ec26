from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from accounts.tests.clients import create_client
from accounts.tests.factories import PASSWORD, UserFactory
from administration.tests.helpers import (
    INVALID_CODE_BODY,
    NEW_PASSWORD,
    extract_code,
    is_signed_in,
    issue_reset_code,
    log_in,
    redeem_code,
    request_reset_code,
)

UNKNOWN_PHONE = "7000000000"


def change_password(client, current_password=PASSWORD):
    return client.post("/auth/change-password", {"currentPassword": current_password, "password": NEW_PASSWORD})


@pytest.mark.parametrize("identifier", ["+91 98765 00001", "Sunita@Example.org"])
def test_mailed_code_replaces_the_password(client, worker, mailoutbox, identifier):
    request_reset_code(client, identifier)

    redeem_code(identifier, extract_code(mailoutbox[0]))

    assert log_in(worker.phone, NEW_PASSWORD).status_code == 200
    assert log_in(worker.phone, PASSWORD).status_code == 401


def test_mailed_code_expires_after_an_hour(client, worker, mailoutbox):
    request_reset_code(client, worker.phone)

    with time_machine.travel(timezone.now() + timedelta(hours=1)):
        assert redeem_code(worker.phone, extract_code(mailoutbox[0])).json() == INVALID_CODE_BODY


def test_reset_request_has_one_response_for_every_kind_of_account(client, worker):
    phones = [worker.phone, UserFactory().phone, UserFactory(is_active=False).phone, UNKNOWN_PHONE]

    responses = [request_reset_code(client, phone) for phone in phones]

    assert {(response.status_code, response.content) for response in responses} == {(204, b"")}


@pytest.mark.parametrize("phone", ["9876500001", UNKNOWN_PHONE])
def test_fourth_reset_request_is_throttled_with_or_without_an_account(client, worker, phone):
    assert [request_reset_code(client, phone).status_code for _ in range(4)] == [204, 204, 204, 429]


def test_reset_request_mails_nothing_to_a_user_who_is_only_invited(client, invitation, mailoutbox):
    mailoutbox.clear()

    request_reset_code(client, invitation["user"]["phone"])

    assert mailoutbox == []


def test_reset_request_keeps_an_administrators_code(client, admin_client, worker):
    code = issue_reset_code(admin_client, worker)

    request_reset_code(client, worker.phone)

    assert redeem_code(worker.phone, code).status_code == 200


def test_password_works_until_the_reset_code_is_redeemed(admin_client, worker):
    issue_reset_code(admin_client, worker)

    assert log_in(worker.phone, PASSWORD).status_code == 200


def test_reset_revokes_earlier_sessions(admin_client, worker):
    other_device = create_client(worker)

    redeem_code(worker.phone, issue_reset_code(admin_client, worker))

    assert not is_signed_in(other_device)


def test_reset_ends_sign_in_throttling(admin_client, worker):
    for _ in range(11):
        log_in(worker.phone, "wrong-password")

    redeem_code(worker.phone, issue_reset_code(admin_client, worker))

    assert log_in(worker.phone, NEW_PASSWORD).status_code == 200


def test_administrator_cannot_issue_her_own_reset_code(admin_client, admin):
    assert admin_client.post(f"/users/{admin.id}/reset-code").status_code == 403


def test_reset_code_is_refused_for_a_deactivated_user(admin_client, sector):
    user = UserFactory(region=sector, is_active=False)

    assert admin_client.post(f"/users/{user.id}/reset-code").json() == {"code": "userInactive"}


def test_password_change_replaces_the_password(worker):
    change_password(create_client(worker))

    assert log_in(worker.phone, NEW_PASSWORD).status_code == 200


def test_password_change_revokes_only_the_other_sessions(worker):
    device, other_device = create_client(worker), create_client(worker)

    change_password(device)

    assert is_signed_in(device)
    assert not is_signed_in(other_device)


def test_password_change_revokes_outstanding_codes(admin_client, worker):
    code = issue_reset_code(admin_client, worker)

    change_password(create_client(worker))

    assert redeem_code(worker.phone, code).json() == INVALID_CODE_BODY


def test_password_change_refuses_a_wrong_current_password(worker):
    response = change_password(create_client(worker), "wrong-password")

    assert (response.status_code, response.json()["fieldErrors"]) == (400, {"currentPassword": ["invalid"]})


def test_password_change_is_throttled_after_ten_wrong_passwords(worker):
    device = create_client(worker)
    for _ in range(10):
        change_password(device, "wrong-password")

    assert change_password(device).status_code == 429


def test_password_change_needs_a_session(client):
    assert change_password(client).status_code == 401
