"""WebSocket /live. The token is the first message, because a URL would end up in proxy logs."""

import asyncio
from contextlib import suppress
from uuid import UUID

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from waxfolio.accounts.tokens import decode_token_id, get_token_user
from waxfolio.database import AppSessionFactory, SessionFactory
from waxfolio.errors import ApiError
from waxfolio.http.dependencies import AppSettings
from waxfolio.live.events import EventType
from waxfolio.live.hub import EventHub
from waxfolio.schemas import ApiModel

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


class Authentication(ApiModel):
    token: str


@router.websocket("/live")
async def stream_events(
    websocket: WebSocket, session_factory: AppSessionFactory, settings: AppSettings
) -> None:
    await websocket.accept()
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            return
        token = Authentication.model_validate_json(message.get("text") or "").token
        token_id = decode_token_id(token, signing_secret=settings.signing_secret.get_secret_value())
    except (ApiError, TimeoutError, ValidationError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(send_events, websocket, session_factory, token_id)
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        task_group.cancel_scope.cancel()


async def send_events(
    websocket: WebSocket, session_factory: SessionFactory, token_id: UUID
) -> None:
    def get_user_id() -> UUID:
        with session_factory() as session:
            return get_token_user(session, token_id=token_id).id

    hub: EventHub = websocket.app.state.event_hub
    with suppress(WebSocketDisconnect):
        try:
            with hub.subscribe_user(await run_in_threadpool(get_user_id)) as subscription:
                subscription.add_event(EventType.VAULT)  # Covers changes made before connecting.
                while event_types := await subscription.wait_for_events():
                    if EventType.ACCOUNT in event_types:  # Sign-out and deletion revoke the token.
                        await run_in_threadpool(get_user_id)
                    for event_type in event_types:
                        await websocket.send_json({"type": event_type})
        except ApiError:
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except OperationalError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
