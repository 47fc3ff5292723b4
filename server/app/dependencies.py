"""FastAPI dependencies that every feature uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from app.settings import ApiSettings


async def get_settings(connection: HTTPConnection) -> ApiSettings:
    settings: ApiSettings = connection.app.state.settings
    return settings


async def open_db_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield the request's database session. Services commit; anything else is rolled back."""
    async with connection.state.session_factory() as db:
        yield db


async def get_client_ip(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


Settings = Annotated[ApiSettings, Depends(get_settings)]
# The function scope returns the connection to the pool before a slow client reads the response.
Database = Annotated[AsyncSession, Depends(open_db_session, scope="function")]
ClientIp = Annotated[str, Depends(get_client_ip)]
