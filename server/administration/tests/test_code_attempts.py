from datetime import timedelta
from unittest import mock

import pytest
from redis.exceptions import ConnectionError as RedisConnectionError

from administration.tests.helpers import (
    accept_invitation,
    extract_code,
    issue_reset_code,
    redeem_code,
    request_reset_code,
)

INVITED_PHONE = "9876500002"
UNKNOWN_PHONE = "7000000000"


def submit_wrong_codes(identifier, attempt_count):
    return [redeem_code(identifier, "wrong").status_code for _ in range(attempt_count)]


@pytest.fixture
def locked_invitation(invitation, time_machine):
    """An invitation after 20 wrong attempts, at a time when the last 15-minute window has ended."""
    for _ in range(4):
        submit_wrong_codes(INVITED_PHONE, 5)
        time_machine.shift(timedelta(minutes=16))
    return invitation


@pytest.mark.parametrize("phone", [INVITED_PHONE, UNKNOWN_PHONE])
def test_sixth_attempt_is_throttled_with_or_without_an_account(invitation, phone):
    assert submit_wrong_codes(phone, 6) == [400, 400, 400, 400, 400, 429]


@pytest.mark.parametrize(("attempt_count", "status_code"), [(4, 200), (5, 429)])
def test_five_wrong_attempts_lock_the_right_code(invitation, attempt_count, status_code):
    submit_wrong_codes(INVITED_PHONE, attempt_count)

    assert accept_invitation(invitation).status_code == status_code


def test_phone_and_email_share_the_attempts(invitation):
    submit_wrong_codes("meena@example.org", 5)

    assert accept_invitation(invitation).status_code == 429


def test_code_works_again_after_fifteen_minutes(invitation, time_machine):
    submit_wrong_codes(INVITED_PHONE, 30)

    time_machine.shift(timedelta(minutes=16))

    assert accept_invitation(invitation).status_code == 200


def test_twenty_wrong_attempts_lock_the_code_beyond_fifteen_minutes(locked_invitation):
    assert accept_invitation(locked_invitation).status_code == 429


def test_code_works_again_after_a_day(locked_invitation, time_machine):
    time_machine.shift(timedelta(days=1))

    assert accept_invitation(locked_invitation).status_code == 200


def test_resent_invitation_works_at_once(admin_client, locked_invitation):
    resent_invitation = admin_client.post(f"/users/{locked_invitation['user']['id']}/invitation").json()

    assert accept_invitation(resent_invitation).status_code == 200


def test_reset_code_of_an_administrator_works_at_once(admin_client, worker):
    submit_wrong_codes(worker.phone, 5)

    assert redeem_code(worker.phone, issue_reset_code(admin_client, worker)).status_code == 200


def test_mailed_reset_code_does_not_renew_the_attempts(client, worker, mailoutbox):
    submit_wrong_codes(worker.phone, 5)

    request_reset_code(client, worker.phone)

    assert redeem_code(worker.phone, extract_code(mailoutbox[0])).status_code == 429


def test_code_is_not_checked_while_the_cache_is_unreachable(invitation):
    with mock.patch("accounts.throttling.cache.add", side_effect=RedisConnectionError):
        response = accept_invitation(invitation)

    assert (response.status_code, response.json()) == (503, {"code": "unavailable"})


def test_administrator_gets_the_code_while_the_cache_is_unreachable(admin_client, details):
    with mock.patch("accounts.throttling.cache.delete_many", side_effect=RedisConnectionError):
        invitation = admin_client.post("/users", details).json()

    assert accept_invitation(invitation).status_code == 200
