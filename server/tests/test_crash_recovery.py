"""Kills the API process or PostgreSQL with SIGKILL while several devices upload."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from dataclasses import replace

import httpx2
import pytest

from dev.api_client import create_client, sign_up_with_add_on
from dev.databases import migrate_database
from dev.processes import is_healthy, run_server, wait_until
from dev.sample_changes import build_entry
from tests.postgres_cluster import run_postgres_cluster
from tests.support import connect_live_socket, receive_message

UPLOADER_COUNT = 4
BATCH_SIZE = 20
ENTRY_COUNT_BEFORE_CRASH = 400


@pytest.fixture(scope="module")
def cluster():
    with run_postgres_cluster() as cluster:
        migrate_database(cluster.url)
        yield cluster


@pytest.fixture
def start_server(cluster):
    with ExitStack() as stack:

        def start_server_process():
            server = stack.enter_context(run_server(cluster.url))
            return server, stack.enter_context(create_client(server.base_url))

        yield start_server_process


def upload_through_crash(device, crash):
    """Return the acknowledged ids, and each uploader's failure status (None: no response)."""
    acknowledged_ids = set()

    def upload_until_failure(uploader):
        while True:
            batch = [build_entry() for _ in range(BATCH_SIZE)]
            try:
                uploader.sync(*batch)
            except httpx2.HTTPStatusError as error:
                return error.response.status_code
            except httpx2.TransportError:
                return None
            acknowledged_ids.update(entry["id"] for entry in batch)

    with ThreadPoolExecutor(UPLOADER_COUNT) as executor:
        uploads = [
            executor.submit(upload_until_failure, replace(device)) for _ in range(UPLOADER_COUNT)
        ]
        try:
            wait_until(lambda: len(acknowledged_ids) >= ENTRY_COUNT_BEFORE_CRASH, "uploads run")
        finally:
            crash()
    return acknowledged_ids, {upload.result() for upload in uploads}


def export_ids(device):
    return {change["id"] for change in device.export_all()}


def test_killing_the_server_loses_no_acknowledged_change(start_server):
    server, client = start_server()
    device = sign_up_with_add_on(client)

    acknowledged_ids, _ = upload_through_crash(device, server.process.kill)

    _, device.client = start_server()
    assert acknowledged_ids <= export_ids(device)


def test_killing_postgresql_loses_no_acknowledged_change(cluster, start_server):
    server, client = start_server()
    device = sign_up_with_add_on(client)

    acknowledged_ids, failure_statuses = upload_through_crash(device, cluster.kill)
    cluster.start()

    wait_until(lambda: is_healthy(server.base_url), "the same API process is healthy")
    assert failure_statuses == {503}
    assert acknowledged_ids <= export_ids(device)


def test_open_socket_gets_messages_after_postgresql_returns(cluster, start_server):
    _, client = start_server()
    device = sign_up_with_add_on(client)
    with connect_live_socket(client) as socket:
        socket.send(device.token)
        receive_message(socket)

        cluster.kill()
        cluster.start()
        device.sync(build_entry())

        assert receive_message(socket) == {"cursor": device.cursor}
