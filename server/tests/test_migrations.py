from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from app.database import build_engine_url
from app.models import Base
from dev.databases import (
    build_alembic_config,
    connect_with_autocommit,
    create_temporary_database,
)


def test_migrations_match_the_models(database_url):
    with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(build_alembic_config(database_url), "base")

        with connect_with_autocommit(database_url) as sql:
            tables = sql.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
            assert tables.fetchall() == [("alembic_version",)]
