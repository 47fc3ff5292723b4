"""The process's one LISTEN connection, which wakes the WebSockets of a changed account."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from psycopg.conninfo import make_conninfo

from app.database import CONNECTION_PARAMETERS
from app.live.notifications import ALL_ACCOUNTS_PAYLOAD, CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class AccountListener:
    def __init__(self) -> None:
        self.events_by_account: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account may have changed."""
        event = asyncio.Event()
        events = self.events_by_account.setdefault(str(account_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self.events_by_account[str(account_id)]

    async def listen_forever(self, database_url: str) -> None:
        conninfo = make_conninfo(database_url, **CONNECTION_PARAMETERS)
        while True:
            try:
                await self.listen_until_disconnected(conninfo)
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnected(self, conninfo: str) -> None:
        async with await psycopg.AsyncConnection.connect(conninfo, autocommit=True) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while this process was not listening are lost.
            self.wake_subscribers(ALL_ACCOUNTS_PAYLOAD)
            async for notification in connection.notifies():
                self.wake_subscribers(notification.payload)

    def wake_subscribers(self, payload: str) -> None:
        account_ids = list(self.events_by_account) if payload == ALL_ACCOUNTS_PAYLOAD else [payload]
        for account_id in account_ids:
            for event in self.events_by_account.get(account_id, ()):
                event.set()


@asynccontextmanager
async def run_listener(database_url: str) -> AsyncIterator[AccountListener]:
    listener = AccountListener()
    task = asyncio.create_task(listener.listen_forever(database_url))
    try:
        yield listener
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
