import json

import pytest
from asgiref.sync import sync_to_async
from channels.testing import HttpCommunicator, WebsocketCommunicator
from django.db import connections

from accounts.services import revoke_sessions, start_session
from centres.services import assign_user
from config.asgi import application
from core.signals import announce_changes
from live_updates import consumers
from sync.tests.device import build_child

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30
HINT = {"type": "hint", "spreadSeconds": 0}


@pytest.fixture
async def open_socket():
    sockets = []

    async def open_and_track():
        sockets.append(WebsocketCommunicator(application, "/live"))
        await sockets[-1].connect(TIMEOUT_SECONDS)
        return sockets[-1]

    yield open_and_track
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)
    await sync_to_async(connections.close_all)()


@pytest.fixture
def subscribe(open_socket):
    async def open_subscribed_socket(device, centres=()):
        socket = await open_socket()
        tokens = await sync_to_async(start_session)(device.user)
        socket.subscription = {"accessToken": tokens.access_token, "centreIds": [str(centre.id) for centre in centres]}
        await list_messages(socket)
        return socket

    return open_subscribed_socket


async def list_messages(socket):
    """Return the messages so far. The reply to a repeated subscription marks their end."""
    await socket.send_json_to(socket.subscription)
    messages = []
    while (message := await socket.receive_json_from(TIMEOUT_SECONDS)) != {"type": "subscribed"}:
        messages.append(message)
    return messages


async def get_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def push_child(socket, centre):
    """Push through the ASGI application, with the session of socket."""
    body = json.dumps({"changes": [build_child(centre)]}).encode()
    headers = [
        (b"authorization", f"Bearer {socket.subscription['accessToken']}".encode()),
        (b"content-type", b"application/json"),
        (b"content-length", str(len(body)).encode()),
        (b"host", b"testserver"),
    ]
    request = HttpCommunicator(application, "POST", "/sync/push", body, headers)
    response = await request.get_response(TIMEOUT_SECONDS)
    await request.wait(TIMEOUT_SECONDS)
    assert len(json.loads(response["body"])["accepted"]) == 1


announce = sync_to_async(announce_changes)


async def test_push_sends_hint_without_record_data_to_coworker(subscribe, worker, coworker, centre):
    coworker_socket = await subscribe(coworker)

    await push_child(await subscribe(worker), centre)

    assert await list_messages(coworker_socket) == [HINT]


async def test_push_sends_no_hint_to_its_own_device(subscribe, worker, centre):
    socket, second_socket = await subscribe(worker), await subscribe(worker)

    await push_child(socket, centre)

    assert (await list_messages(socket), await list_messages(second_socket)) == ([], [HINT])


async def test_worker_gets_no_hint_for_unassigned_centre(subscribe, worker, other_centre):
    socket = await subscribe(worker, [other_centre])

    await announce(["entries"], [other_centre.id])

    assert await list_messages(socket) == []


async def test_admin_gets_hints_only_for_held_centres(subscribe, admin, centre, other_centre):
    socket = await subscribe(admin, [centre])

    await announce(["entries"], [centre.id, other_centre.id])

    assert await list_messages(socket) == [HINT]


async def test_admin_cannot_subscribe_to_centre_outside_her_region(subscribe, other_admin, centre):
    socket = await subscribe(other_admin, [centre])

    await announce(["centres"], [centre.id])

    assert await list_messages(socket) == []


async def test_user_change_in_region_reaches_admin_and_no_worker(subscribe, admin, worker, sector):
    admin_socket, worker_socket = await subscribe(admin), await subscribe(worker)

    await announce(["users"], region_ids=[sector.id])

    assert (await list_messages(admin_socket), await list_messages(worker_socket)) == ([HINT], [])


async def test_template_change_is_spread_over_devices_of_region(subscribe, supervisor, district):
    socket = await subscribe(supervisor)

    await announce(["checklistTemplates"], region_ids=[district.id])

    assert await list_messages(socket) == [{"type": "hint", "spreadSeconds": 120}]


async def test_summary_refresh_sends_no_hint(subscribe, admin, centre):
    socket = await subscribe(admin, [centre])

    await announce(["centreSummaries"], [centre.id])

    assert await list_messages(socket) == []


async def test_first_assignment_sends_hint(subscribe, worker, centre, sector):
    await sync_to_async(assign_user)(worker.user, "worker", sector.id, [])
    socket = await subscribe(worker)

    await sync_to_async(assign_user)(worker.user, "worker", sector.id, [centre.id])

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == HINT


async def test_revoked_session_is_closed(subscribe, worker):
    socket = await subscribe(worker)

    await sync_to_async(revoke_sessions)(worker.user)

    assert await get_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [('{"accessToken": "not-a-token"}', 4401), ("not JSON", 4400), ("[]", 4400), ("{}", 4400)],
)
async def test_bad_subscription_is_closed(open_socket, text, expected_code):
    socket = await open_socket()

    await socket.send_to(text)

    assert await get_close_code(socket) == expected_code


async def test_socket_without_subscription_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "SUBSCRIPTION_TIMEOUT_SECONDS", 0)

    assert await get_close_code(await open_socket()) == 4408
