"""`WS /sync/live`: sends the account's cursor on connection and after every change."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status

from app.auth.models import Account
from app.auth.sessions import authenticate_token
from app.database import DATABASE_UNAVAILABLE_ERRORS
from app.entitlements.service import require_sync_add_on
from app.errors import ApiError, InvalidSessionError
from app.live.listener import AccountListener
from app.web.cookies import read_cookie

router = APIRouter()

TOKEN_TIMEOUT_SECONDS = 10
# An ApiError closes the socket with this number plus its HTTP status: 4401 or 4403.
APPLICATION_CLOSE_CODE_BASE = 4000


@router.websocket("/sync/live")
async def stream_cursors(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = read_same_origin_cookie(websocket) or await receive_token(websocket)
            await send_cursors(websocket, token)
        except ApiError as error:
            await websocket.close(APPLICATION_CLOSE_CODE_BASE + error.status_code, error.code)
        except DATABASE_UNAVAILABLE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


def read_same_origin_cookie(websocket: WebSocket) -> str | None:
    """Browsers attach cookies to sockets that other sites open, so the Origin must be this host."""
    scheme = "https" if websocket.app.state.settings.https_only else "http"
    if websocket.headers.get("origin") != f"{scheme}://{websocket.headers.get('host')}":
        return None
    return read_cookie(websocket, "session")


async def receive_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
    except TimeoutError as error:
        raise InvalidSessionError from error
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def send_cursors(websocket: WebSocket, token: str) -> None:
    """Run until the client disconnects. The session and add-on are checked on every change."""
    listener: AccountListener = websocket.state.listener
    account = await load_entitled_account(websocket, token)
    with listener.subscribe(account.id) as wake_event:
        disconnection = asyncio.create_task(wait_for_disconnect(websocket))
        disconnection.add_done_callback(lambda _: wake_event.set())
        try:
            sent_cursor = None
            while not disconnection.done():
                wake_event.clear()
                account = await load_entitled_account(websocket, token)
                if account.revision != sent_cursor and not disconnection.done():
                    await websocket.send_json({"cursor": account.revision})
                    sent_cursor = account.revision
                await wake_event.wait()
        finally:
            disconnection.cancel()


async def load_entitled_account(websocket: WebSocket, token: str) -> Account:
    """Use a short database session, so that an idle socket holds no connection."""
    async with websocket.state.session_factory() as db:
        identity = await authenticate_token(db, websocket.app.state.settings, token)
    require_sync_add_on(identity.account)
    return identity.account


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
