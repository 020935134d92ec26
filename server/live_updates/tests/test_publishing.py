import asyncio
from types import SimpleNamespace

from live_updates import publishing
from live_updates.publishing import PublishAfterResponseMiddleware, publish_event


async def handle_request(group_send, send, monkeypatch):
    async def application(scope, receive, send):
        publish_event({"centre.1"}, {"type": "send.hint"})
        await send("response")

    monkeypatch.setattr(publishing, "get_channel_layer", lambda: SimpleNamespace(group_send=group_send))
    await PublishAfterResponseMiddleware(application)({"path": "/users"}, None, send)


async def test_event_is_sent_after_response(monkeypatch):
    destinations = []

    async def record_destination(destination, *arguments):
        destinations.append(destination)

    await handle_request(record_destination, record_destination, monkeypatch)

    assert destinations == ["response", "centre.1"]


async def test_unresponsive_channel_layer_times_out_with_warning(monkeypatch, caplog):
    monkeypatch.setattr(publishing, "PUBLISH_TIMEOUT_SECONDS", 0)

    await handle_request(lambda *arguments: asyncio.Event().wait(), lambda message: asyncio.sleep(0), monkeypatch)

    assert caplog.messages == ["Live updates were not sent, because the channel layer failed: TimeoutError."]
