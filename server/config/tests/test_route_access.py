"""Every route against every role, inside and outside its scope. test_collection_access.py covers push and pull."""

from collections.abc import Callable
from dataclasses import dataclass
from types import SimpleNamespace
from uuid import uuid4

import pytest
from django.urls import URLResolver, get_resolver

from accounts.services import start_session
from accounts.tests.factories import PASSWORD, UserFactory
from administration.invitations import send_invitations
from administration.tests.helpers import NEW_PASSWORD, build_details
from beneficiaries.tests.factories import ChildFactory
from config.tests.callers import (
    ADMIN,
    ALL_ADMINS,
    ALL_CALLERS,
    ALL_USERS,
    CENTRE_USERS,
    SUPERVISOR_AND_ADMIN,
    collect_results,
)
from imports.tests.helpers import post_file
from photos.tests.uploads import KEY, upload_photo

CENTRES_CSV = "Centre code,Centre name\n01,Rampur\n"
UNKNOWN_PHONE = "8000000001"


@dataclass(frozen=True)
class Access:
    allowed_callers: set[str]
    success_status: int
    # Takes a client and the `data` fixture, and returns the response to a valid request.
    send_request: Callable
    refusal_status: int = 403

    def get_expected_status(self, caller):
        if caller in self.allowed_callers:
            return self.success_status
        return 401 if caller == "anonymous" else self.refusal_status


ACCESS_BY_ROUTE = {
    "GET health": Access(ALL_CALLERS, 200, lambda client, data: client.get("/health")),
    "POST auth/login": Access(
        ALL_CALLERS,
        200,
        lambda client, data: client.post("/auth/login", {"identifier": data.user.phone, "password": PASSWORD}),
    ),
    "POST auth/refresh": Access(
        ALL_CALLERS,
        200,
        lambda client, data: client.post("/auth/refresh", {"refreshToken": start_session(data.user).refresh_token}),
    ),
    "POST auth/forgot-password": Access(
        ALL_CALLERS, 204, lambda client, data: client.post("/auth/forgot-password", {"identifier": data.user.phone})
    ),
    "POST auth/redeem-code": Access(
        ALL_CALLERS,
        200,
        lambda client, data: client.post(
            "/auth/redeem-code", {"identifier": data.invitee.phone, "code": data.code, "password": NEW_PASSWORD}
        ),
    ),
    "POST auth/logout": Access(ALL_USERS, 204, lambda client, data: client.post("/auth/logout")),
    "POST auth/change-password": Access(
        ALL_USERS,
        200,
        lambda client, data: client.post(
            "/auth/change-password", {"currentPassword": PASSWORD, "password": NEW_PASSWORD}
        ),
    ),
    "POST sync/push": Access(ALL_USERS, 200, lambda client, data: client.post("/sync/push", {"changes": []})),
    "GET sync/pull": Access(ALL_USERS, 200, lambda client, data: client.get("/sync/pull")),
    "POST sync/z-scores": Access(ALL_USERS, 204, lambda client, data: client.post("/sync/z-scores", {"updates": []})),
    "POST media": Access(CENTRE_USERS, 201, lambda client, data: upload_photo(client, data.centre, key=uuid4())),
    "GET media/<uuid:key>": Access(
        CENTRE_USERS, 200, lambda client, data: client.get(f"/media/{KEY}"), refusal_status=404
    ),
    "GET history": Access(
        SUPERVISOR_AND_ADMIN,
        200,
        lambda client, data: client.get("/history", {"collection": "beneficiaries", "recordId": data.child.id}),
    ),
    "POST users": Access(
        ADMIN, 201, lambda client, data: client.post("/users", build_details(data.user, phone=UNKNOWN_PHONE))
    ),
    "PUT users/<uuid:user_id>": Access(
        ADMIN, 200, lambda client, data: client.put(f"/users/{data.user.id}", build_details(data.user))
    ),
    "POST users/<uuid:user_id>/deactivation": Access(
        ADMIN, 200, lambda client, data: client.post(f"/users/{data.user.id}/deactivation")
    ),
    "DELETE users/<uuid:user_id>/deactivation": Access(
        ADMIN, 200, lambda client, data: client.delete(f"/users/{data.user.id}/deactivation")
    ),
    "POST users/<uuid:user_id>/invitation": Access(
        ADMIN, 201, lambda client, data: client.post(f"/users/{data.invitee.id}/invitation")
    ),
    "DELETE users/<uuid:user_id>/invitation": Access(
        ADMIN, 200, lambda client, data: client.delete(f"/users/{data.invitee.id}/invitation")
    ),
    "POST users/<uuid:user_id>/reset-code": Access(
        ADMIN, 201, lambda client, data: client.post(f"/users/{data.user.id}/reset-code")
    ),
    "DELETE users/<uuid:user_id>/sessions": Access(
        ADMIN, 204, lambda client, data: client.delete(f"/users/{data.user.id}/sessions")
    ),
    "POST imports/columns": Access(ALL_ADMINS, 200, lambda client, data: post_file(client, "columns", CENTRES_CSV)),
    "POST imports/preview": Access(
        ALL_ADMINS, 200, lambda client, data: post_file(client, "preview", CENTRES_CSV, code=0, name=1)
    ),
    "POST imports/workers": Access(
        ADMIN,
        200,
        lambda client, data: client.post(
            "/imports/workers", {"workers": [build_details(data.user, phone=UNKNOWN_PHONE)]}
        ),
    ),
}


@pytest.fixture
def data(centre, clients, settings, tmp_path):
    """The records that the requests name. All belong to `centre`."""
    settings.MEDIA_ROOT = tmp_path
    upload_photo(clients["worker"], centre)
    invitee = UserFactory(region=centre.region, centres=[centre], password=None)
    [invitation] = send_invitations([invitee])
    return SimpleNamespace(
        centre=centre,
        child=ChildFactory(centre=centre),
        user=UserFactory(region=centre.region, centres=[centre]),
        invitee=invitee,
        code=invitation.code,
    )


def list_routes(resolver, prefix=""):
    for entry in resolver.url_patterns:
        path = f"{prefix}{entry.pattern}"
        if isinstance(entry, URLResolver):
            yield from list_routes(entry, path)
        else:
            methods = entry.callback.view_class().allowed_methods
            yield from (f"{method} {path}" for method in methods if method != "OPTIONS")


def test_every_route_has_an_access_row():
    assert set(list_routes(get_resolver())) == set(ACCESS_BY_ROUTE)


@pytest.mark.parametrize("route", ACCESS_BY_ROUTE)
def test_route_admits_only_its_callers(clients, data, route):
    access = ACCESS_BY_ROUTE[route]

    statuses = collect_results(clients, lambda client: access.send_request(client, data).status_code)

    assert statuses == {caller: access.get_expected_status(caller) for caller in ALL_CALLERS}


def test_import_preview_matches_a_centre_only_for_its_administrator(clients, centre):
    content = f"Centre code,Centre name\n{centre.code},{centre.name}\n"

    responses = collect_results(clients, lambda client: post_file(client, "preview", content, code=0, name=1))

    assert {caller for caller, response in responses.items() if str(centre.id) in response.text} == ADMIN
