import asyncio
from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from app.database import open_database
from app.factory import create_app
from app.mail.service import deliver_due_messages
from app.models import Base
from app.settings import ApiSettings
from dev.api_client import create_client, log_in, sign_up, sign_up_with_add_on
from dev.databases import connect_with_autocommit, create_temporary_database
from dev.processes import run_server
from dev.recording_mailer import RecordingMailer
from dev.sandbox_verifier import SandboxReceiptVerifier
from tests.support import SECRET_KEY

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    max_examples=60,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def sql(database_url):
    """A direct connection to the test database, which is emptied first."""
    with connect_with_autocommit(database_url) as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(f"DELETE FROM {table.name}")
        yield connection


@pytest.fixture
def settings(database_url, sql):
    return ApiSettings(
        database_url=database_url, secret_key=SECRET_KEY, bcrypt_rounds=4, rate_limit_per_ip=1000
    )


@pytest.fixture
def start_client(settings):
    """Starts an application with production settings, except for `overrides`."""
    with ExitStack() as stack:

        def start_test_client(verifier=None, client_ip="192.0.2.1", **overrides):
            app = create_app(
                settings.model_copy(update=overrides), verifier or SandboxReceiptVerifier()
            )
            return stack.enter_context(
                TestClient(app, base_url="https://testserver", client=(client_ip, 50000))
            )

        yield start_test_client


@pytest.fixture
def client(start_client):
    return start_client()


@pytest.fixture
def device(client):
    return sign_up_with_add_on(client)


@pytest.fixture
def second_device(client, device):
    return log_in(client, device.email)


@pytest.fixture
def other_account(client):
    return sign_up_with_add_on(client)


@pytest.fixture
def device_without_add_on(client):
    return sign_up(client)


@pytest.fixture
def run_with_db(settings):
    """Runs `job(db, *arguments)` the way the worker does."""

    async def run_job(job, *arguments):
        async with open_database(settings) as session_factory, session_factory() as db:
            await job(db, *arguments)

    return lambda job, *arguments: asyncio.run(run_job(job, *arguments))


@pytest.fixture
def collect_mail(run_with_db):
    def deliver_mail():
        mailer = RecordingMailer()
        run_with_db(deliver_due_messages, mailer)
        return mailer.mails

    return deliver_mail


@pytest.fixture(scope="session")
def server_clients(database_url):
    """Clients of two API processes that share the test database."""
    with (
        run_server(database_url) as first_server,
        run_server(database_url) as second_server,
        create_client(first_server.base_url) as first_client,
        create_client(second_server.base_url) as second_client,
    ):
        yield first_client, second_client
