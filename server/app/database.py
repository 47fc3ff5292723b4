"""The declarative base class and the PostgreSQL engine."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime

import psycopg
from sqlalchemy import URL, DateTime, MetaData, Text, exc, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from app.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
# Below the app's 15 s request timeout, so an overloaded server answers 503 in time.
POOL_TIMEOUT_SECONDS = 10
# TCP keepalives detect a database host that disappeared without closing its connections.
CONNECTION_PARAMETERS = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}

DATABASE_UNAVAILABLE_ERRORS = (
    exc.OperationalError,
    exc.InterfaceError,
    exc.TimeoutError,
    psycopg.OperationalError,
)

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {str: Text, datetime: DateTime(timezone=True)}  # noqa: RUF012


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


@asynccontextmanager
async def open_database(settings: DatabaseSettings) -> AsyncIterator[SessionFactory]:
    """Yield a session factory over a lazily connected pool, and close the pool on exit."""
    engine = create_async_engine(
        build_engine_url(settings.database_url),
        connect_args=CONNECTION_PARAMETERS,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Statement parameters hold diary content and must stay out of logged exceptions.
        hide_parameters=True,
    )
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()
