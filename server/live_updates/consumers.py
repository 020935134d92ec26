import asyncio
import json
import logging
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from redis.exceptions import RedisError
from rest_framework.exceptions import AuthenticationFailed, ValidationError
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.authentication import SESSION_ID_CLAIM, get_session_user
from centres.scope import Scope
from live_updates.groups import list_device_groups
from live_updates.publishing import Event
from live_updates.serializers import SubscriptionSerializer

logger = logging.getLogger(__name__)

SUBSCRIPTION_TIMEOUT_SECONDS = 20
CLOSE_CODE_TRY_AGAIN_LATER = 1013
# 4000 plus the HTTP status of the same meaning.
CLOSE_CODE_INVALID = 4400
CLOSE_CODE_UNAUTHORIZED = 4401
CLOSE_CODE_TIMEOUT = 4408


class HintConsumer(AsyncJsonWebsocketConsumer):
    """Tells a device when to pull. The token comes in a message, because proxies log URLs."""

    token: AccessToken
    held_centre_ids: list[UUID]

    def __init__(self) -> None:
        super().__init__()
        self.joined_groups: set[str] = set()
        self.timeout_task: asyncio.Task[None] | None = None
        self.is_closed = False

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except RedisError as error:
            logger.warning("A WebSocket was closed, because the channel layer failed: %s.", type(error).__name__)
            await send({"type": "websocket.close", "code": CLOSE_CODE_TRY_AGAIN_LATER})
        finally:
            self._cancel_timeout()

    async def dispatch(self, message: Any) -> None:
        # Events that were queued before the close must not send on the socket.
        if not self.is_closed or message["type"] == "websocket.disconnect":
            await super().dispatch(message)

    async def close(self, code: int | None = None, reason: str | None = None) -> None:
        self.is_closed = True
        await super().close(code, reason)

    async def connect(self) -> None:
        await self.accept()
        self.timeout_task = asyncio.create_task(self._close_after_timeout())

    async def disconnect(self, code: int) -> None:
        await self._replace_groups(set())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any) -> None:
        """Replace the subscription. A device sends a new one when the centres that it holds change."""
        self._cancel_timeout()
        try:
            serializer = SubscriptionSerializer(data=json.loads(text_data or ""))
            serializer.is_valid(raise_exception=True)
            self.token = AccessToken(serializer.validated_data["access_token"])
        except (ValueError, RecursionError, ValidationError):
            return await self.close(CLOSE_CODE_INVALID)
        except TokenError:
            return await self.close(CLOSE_CODE_UNAUTHORIZED)
        self.held_centre_ids = serializer.validated_data["centre_ids"]
        await self._subscribe_and_reply({"type": "subscribed"})

    async def send_hint(self, event: Event) -> None:
        if event["origin_session_id"] != self.token[SESSION_ID_CLAIM]:
            await self.send_json({"type": "hint", "spreadSeconds": event["spread_seconds"]})

    async def check_session(self, event: Event) -> None:
        """Follow a change of the user's assignments or sessions."""
        await self._subscribe_and_reply({"type": "hint", "spreadSeconds": 0})

    async def _subscribe_and_reply(self, reply: dict[str, Any]) -> None:
        try:
            group_names = await database_sync_to_async(self._list_groups)()
        except AuthenticationFailed:
            return await self.close(CLOSE_CODE_UNAUTHORIZED)
        await self._replace_groups(group_names)
        await self.send_json(reply)

    def _list_groups(self) -> set[str]:
        return list_device_groups(Scope(get_session_user(self.token)), self.held_centre_ids)

    async def _replace_groups(self, group_names: set[str]) -> None:
        for group_name in self.joined_groups - group_names:
            await self.channel_layer.group_discard(group_name, self.channel_name)
        for group_name in group_names - self.joined_groups:
            await self.channel_layer.group_add(group_name, self.channel_name)
        self.joined_groups = group_names

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(SUBSCRIPTION_TIMEOUT_SECONDS)
        await self.close(CLOSE_CODE_TIMEOUT)

    def _cancel_timeout(self) -> None:
        if self.timeout_task:
            self.timeout_task.cancel()
