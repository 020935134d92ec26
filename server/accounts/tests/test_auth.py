from datetime import timedelta

import pytest
import time_machine
from django.contrib.auth.hashers import make_password
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import User
from accounts.services import deactivate_user, revoke_sessions
from accounts.tests.clients import create_client
from accounts.tests.factories import PASSWORD, UserFactory

PHONE = "9876543210"


@pytest.fixture
def user(db):
    return UserFactory(name="Sunita Devi", phone=PHONE, email="Sunita@example.org")


def log_in(identifier=PHONE, password=PASSWORD):
    return APIClient().post("/auth/login", {"identifier": identifier, "password": password})


def request_refresh(session):
    return APIClient().post("/auth/refresh", {"refreshToken": session["refreshToken"]})


def log_out(access_token):
    return APIClient().post("/auth/logout", headers={"Authorization": f"Bearer {access_token}"})


def fail_login(identifier, attempt_count):
    for _ in range(attempt_count):
        log_in(identifier, "wrong-password")


@pytest.mark.parametrize(
    "identifier", [PHONE, "+91 98765 43210", "098765-43210", "९८७६५४३२१०", "sunita@example.org", " SUNITA@Example.ORG "]
)
def test_login_accepts_phone_or_email_as_typed(user, identifier):
    assert log_in(identifier).json()["profile"]["id"] == str(user.id)


def test_login_returns_the_profile(user):
    profile = log_in().json()["profile"]

    assert isinstance(profile.pop("scopeVersion"), int)
    assert profile == {
        "id": str(user.id),
        "name": "Sunita Devi",
        "phone": PHONE,
        "email": "Sunita@example.org",
        "role": "worker",
        "regionId": str(user.region_id),
        "centreIds": [],
    }


@pytest.mark.parametrize("identifier", [PHONE, "9000011111", "nobody@example.org"])
def test_failed_login_does_not_reveal_whether_the_account_exists(user, identifier):
    response = log_in(identifier, "wrong-password")

    assert (response.status_code, response.json()) == (401, {"code": "unauthorized"})


def test_deactivated_user_cannot_log_in(user):
    deactivate_user(user)

    assert log_in().status_code == 401


def test_login_fails_when_the_password_is_replaced_during_its_check(user, monkeypatch):
    def replace_password_and_match(checked_user, password):
        User.objects.update(password=make_password("neem-leaf-77"))
        return True

    monkeypatch.setattr(User, "check_password", replace_password_and_match)

    assert log_in().status_code == 401


def test_login_names_the_malformed_fields(db):
    response = APIClient().post("/auth/login", {"identifier": "a\x00b"})

    assert response.json() == {"code": "invalid", "fieldErrors": {"identifier": ["invalid"], "password": ["required"]}}


@pytest.mark.parametrize("identifier", [PHONE, "9000011111"])
def test_login_is_throttled_after_ten_failures_whether_or_not_the_account_exists(user, identifier):
    fail_login(identifier, 10)

    response = log_in(identifier)

    assert (response.status_code, response.json()) == (429, {"code": "throttled"})


def test_phone_and_email_share_one_limit(user):
    fail_login("sunita@example.org", 10)

    assert log_in(PHONE).status_code == 429


def test_throttling_does_not_affect_other_accounts_at_the_same_address(user):
    fail_login(PHONE, 11)

    assert log_in(UserFactory().phone).status_code == 200


def test_throttling_ends_after_fifteen_minutes(user):
    fail_login(PHONE, 11)

    with time_machine.travel(timezone.now() + timedelta(minutes=16)):
        assert log_in().status_code == 200


def test_successful_login_resets_the_failure_count(user):
    fail_login(PHONE, 9)
    log_in()
    fail_login(PHONE, 9)

    assert log_in().status_code == 200


def test_refresh_can_be_repeated(user):
    session = log_in().json()

    assert [request_refresh(session).status_code, request_refresh(session).status_code] == [200, 200]


def test_refresh_extends_the_session_beyond_thirty_days(user):
    start_time = timezone.now()
    session = log_in().json()
    with time_machine.travel(start_time + timedelta(days=29)):
        renewed_session = request_refresh(session).json()

    with time_machine.travel(start_time + timedelta(days=31)):
        assert (request_refresh(session).status_code, request_refresh(renewed_session).status_code) == (401, 200)


def test_access_token_expires_after_a_day(user):
    session = log_in().json()

    with time_machine.travel(timezone.now() + timedelta(hours=25)):
        assert log_out(session["accessToken"]).status_code == 401


def test_tokens_are_not_interchangeable(user):
    session = log_in().json()

    assert request_refresh({"refreshToken": session["accessToken"]}).status_code == 401
    assert log_out(session["refreshToken"]).status_code == 401


def test_logout_revokes_both_tokens(user):
    session = log_in().json()

    assert log_out(session["accessToken"]).status_code == 204
    assert (log_out(session["accessToken"]).status_code, request_refresh(session).status_code) == (401, 401)


def test_logout_keeps_the_sessions_of_other_devices(user):
    other_session = log_in().json()

    log_out(log_in().json()["accessToken"])

    assert request_refresh(other_session).status_code == 200


def test_deactivation_takes_effect_on_the_next_request(user):
    client = create_client(user)
    user.is_active = False
    user.save()

    assert client.get("/sync/pull").status_code == 401


def test_reactivation_does_not_restore_tokens(user):
    session = log_in().json()
    deactivate_user(user)
    user.is_active = True
    user.save()

    assert request_refresh(session).status_code == 401


def test_revoke_sessions_excludes_the_kept_session(user):
    kept_session = log_in().json()
    kept_session_id = user.sessions.get().id
    other_session = log_in().json()

    revoke_sessions(user, kept_session_id)

    assert (request_refresh(kept_session).status_code, request_refresh(other_session).status_code) == (200, 401)
