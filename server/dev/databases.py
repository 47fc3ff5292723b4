"""Creates, migrates and drops databases for development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import unquote, urlsplit
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql

from app.database import CONNECT_TIMEOUT_SECONDS

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_TEST_DATABASE_URL = "postgresql://crumbtrail:crumbtrail@localhost:5432/postgres"


def replace_database_name(database_url: str, name: str) -> str:
    parts = urlsplit(database_url)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{name}{query}"


def connect_with_autocommit(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)


def create_database_if_missing(database_url: str) -> None:
    name = unquote(urlsplit(database_url).path.removeprefix("/"))
    with connect_with_autocommit(replace_database_name(database_url, "postgres")) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on TEST_DATABASE_URL's server, then drop it."""
    admin_url = os.environ.get("TEST_DATABASE_URL") or DEFAULT_TEST_DATABASE_URL
    name = f"crumbtrail_test_{uuid4().hex}"
    with connect_with_autocommit(admin_url) as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    try:
        database_url = replace_database_name(admin_url, name)
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_with_autocommit(admin_url) as connection:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            )
