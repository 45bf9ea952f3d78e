"""The WebSocket that tells a device when to pull."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from app.auth.dependencies import InvalidTokenError, authenticate_token
from app.dependencies import Services, ServicesDependency
from app.errors import DATABASE_UNAVAILABLE_ERRORS
from app.schemas import ApiModel

router = APIRouter()

TOKEN_TIMEOUT_SECONDS = 15
CLOSE_CODE_INVALID_TOKEN = 4401
CLOSE_CODE_TOKEN_TIMEOUT = 4408


class TokenMessage(ApiModel):
    token: str


@router.websocket("/sync/live")
async def serve_live_socket(websocket: WebSocket, services: ServicesDependency) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        close_code = await run_until_closed(websocket, services)
        if close_code is not None:
            await websocket.close(close_code)


async def run_until_closed(websocket: WebSocket, services: Services) -> int | None:
    """Return the close code to send, or None if the client disconnected."""
    close_code = None
    try:
        token = await receive_token(websocket)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_change_signals(websocket, services, token))
            tasks.create_task(wait_for_disconnect(websocket))
    except* WebSocketDisconnect:
        pass
    except* TimeoutError:
        close_code = CLOSE_CODE_TOKEN_TIMEOUT
    except* (InvalidTokenError, ValidationError):
        close_code = CLOSE_CODE_INVALID_TOKEN
    except* DATABASE_UNAVAILABLE_ERRORS:
        close_code = status.WS_1013_TRY_AGAIN_LATER
    return close_code


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
        return TokenMessage.model_validate_json(await receive_text(websocket)).token


async def send_change_signals(websocket: WebSocket, services: Services, token: str) -> None:
    user = await run_in_threadpool(authenticate_token, services, token)
    async with services.change_listener.subscribe(user.id) as changed:
        await websocket.send_json({"type": "ready"})
        while True:
            await changed.wait()
            changed.clear()
            # The token can expire or be revoked while the socket is open.
            await run_in_threadpool(authenticate_token, services, token)
            await websocket.send_json({"type": "changed"})


async def wait_for_disconnect(websocket: WebSocket) -> None:
    """Discard client messages until WebSocketDisconnect is raised."""
    while True:
        await receive_text(websocket)


async def receive_text(websocket: WebSocket) -> str:
    """Like `WebSocket.receive_text`, but a binary message gives "" instead of a KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
