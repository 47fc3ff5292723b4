from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed

from app.cli import main as run_cli
from app.live import router
from dev.api_client import PASSWORD, sign_up, sign_up_with_add_on
from dev.databases import connect_with_autocommit
from dev.sample_changes import build_entry
from tests.support import connect_live_socket, receive_message


@pytest.fixture
def client(server_clients):
    """These tests use real sockets, so the device fixtures talk to a real process."""
    return server_clients[0]


@contextmanager
def open_subscription(client, device):
    with connect_live_socket(client) as socket:
        socket.send(device.token)
        receive_message(socket)
        yield socket


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_message(socket)
    return closure.value.rcvd.code


def connect_with_cookie(client, device, origin):
    headers = {"Cookie": f"crumbtrail_session={device.token}"}
    return connect_live_socket(client, origin=origin, additional_headers=headers)


def test_first_message_is_the_current_cursor(client, device):
    device.sync(build_entry())

    with connect_live_socket(client) as socket:
        socket.send(device.token)

        assert receive_message(socket) == {"cursor": device.cursor}


def test_message_crosses_two_api_processes(server_clients, device):
    with open_subscription(server_clients[1], device) as socket:
        device.sync(build_entry())

        assert receive_message(socket) == {"cursor": device.cursor}


def test_another_accounts_change_sends_nothing(client, device):
    with open_subscription(client, device) as socket:
        sign_up_with_add_on(client).sync(build_entry(), build_entry())
        device.sync(build_entry())

        assert receive_message(socket) == {"cursor": 1}


def test_change_missed_while_listen_was_disconnected_is_announced(client, device, database_url):
    with open_subscription(client, device) as socket, connect_with_autocommit(database_url) as sql:
        terminated = sql.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )
        device.sync(build_entry())

        assert terminated.rowcount > 0
        assert receive_message(socket) == {"cursor": device.cursor}


@pytest.mark.parametrize("message", ["not-a-token", "", "é", b"binary"])
def test_invalid_token_closes_with_4401(client, message):
    with connect_live_socket(client) as socket:
        socket.send(message)

        assert receive_close_code(socket) == 4401


def test_account_without_the_add_on_closes_with_4403(client):
    with connect_live_socket(client) as socket:
        socket.send(sign_up(client).token)

        assert receive_close_code(socket) == 4403


@pytest.mark.parametrize("path", ["/auth/logout", "/account/delete"])
def test_ending_the_session_closes_an_open_socket(client, device, path):
    with open_subscription(client, device) as socket:
        device.post(path, {"password": PASSWORD})

        assert receive_close_code(socket) == 4401


def test_revoking_the_add_on_closes_an_open_socket(client, device, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    with open_subscription(client, device) as socket:
        run_cli(["revoke", device.email])

        assert receive_close_code(socket) == 4403


def test_ending_all_sessions_closes_an_open_socket(client, device, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    with open_subscription(client, device) as socket:
        run_cli(["end-sessions"])

        assert receive_close_code(socket) == 4401


def test_cookie_authenticates_the_servers_own_origin(client, device):
    with connect_with_cookie(client, device, str(client.base_url)) as socket:
        assert receive_message(socket) == {"cursor": 0}


@pytest.mark.parametrize("origin", ["http://other.example.com", "http://127.0.0.1:1", "null", None])
def test_cookie_is_ignored_from_another_origin(client, device, origin):
    with connect_with_cookie(client, device, origin) as socket:
        socket.send("")

        assert receive_close_code(socket) == 4401


def test_socket_that_sends_no_token_times_out_with_4401(start_client, monkeypatch):
    monkeypatch.setattr(router, "TOKEN_TIMEOUT_SECONDS", 0)

    with start_client().websocket_connect("/sync/live") as socket:
        assert socket.receive()["code"] == 4401
