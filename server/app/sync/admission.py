"""Admits sync requests to the connection pool in arrival order.

The pool's own queue lets a new request overtake a waiting one, so under load some requests starve
until they time out. A semaphore is first in, first out.
"""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Request

from app.errors import ServiceUnavailableError

# Below the app's 15 s request timeout.
ADMISSION_TIMEOUT_SECONDS = 10


async def acquire_sync_slot(request: Request) -> AsyncIterator[None]:
    semaphore: asyncio.Semaphore = request.state.sync_semaphore
    try:
        async with asyncio.timeout(ADMISSION_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError as error:
        raise ServiceUnavailableError from error
    try:
        yield
    finally:
        semaphore.release()
