"""Sends events to the channel layer without delaying or failing the request that caused them."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from contextvars import ContextVar
from typing import Any

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from redis.exceptions import RedisError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.authentication import SESSION_ID_CLAIM

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 2

Event = dict[str, Any]
Delivery = tuple[str, Event]

_deferred_deliveries: ContextVar[list[Delivery] | None] = ContextVar("deferred_deliveries", default=None)


def publish_event(group_names: set[str], event: Event) -> None:
    """Send event to each group: after the response during a request, else at once."""
    deliveries = [(group_name, event) for group_name in group_names]
    deferred_deliveries = _deferred_deliveries.get()
    if deferred_deliveries is not None:
        deferred_deliveries.extend(deliveries)
    elif deliveries:
        async_to_sync(_send_deliveries)(deliveries, origin_session_id=None)


class PublishAfterResponseMiddleware:
    """ASGI middleware that sends a request's events once the client has its whole response."""

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        deliveries: list[Delivery] = []
        context_token = _deferred_deliveries.set(deliveries)
        try:
            await self.application(scope, receive, send)
        finally:
            _deferred_deliveries.reset(context_token)
        if deliveries:
            await _send_deliveries(deliveries, _get_syncing_session_id(scope))


def _get_syncing_session_id(scope: Any) -> str | None:
    """Return the session of a sync request. Its device pulls next in any case, so it gets no hint."""
    if not scope["path"].startswith("/sync/"):
        return None
    # The view has verified the token, or it would have changed nothing.
    encoded_token = dict(scope["headers"])[b"authorization"].split()[-1]
    return str(AccessToken(encoded_token, verify=False)[SESSION_ID_CLAIM])


async def _send_deliveries(deliveries: list[Delivery], origin_session_id: str | None) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None, "CHANNEL_LAYERS has no default layer."
    try:
        for group_name, event in deliveries:
            async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
                await channel_layer.group_send(group_name, {**event, "origin_session_id": origin_session_id})
    except (RedisError, OSError) as error:
        logger.warning("Live updates were not sent, because the channel layer failed: %s.", type(error).__name__)
