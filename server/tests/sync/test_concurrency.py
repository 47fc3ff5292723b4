from concurrent.futures import ThreadPoolExecutor

from app.sync import admission
from dev.api_client import log_in, sign_up_with_add_on
from dev.processes import wait_until
from dev.sample_changes import build_entry
from tests.support import edit_change, get_error

DEVICE_COUNT = 8
BATCH_COUNT = 15


def create_devices(server_clients):
    """Sign one account in on several devices, spread over both API processes."""
    email = sign_up_with_add_on(server_clients[0]).email
    return [log_in(server_clients[index % 2], email) for index in range(DEVICE_COUNT)]


def wait_until_blocking(sql):
    query = "SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    wait_until(lambda: sql.execute(query).rowcount, "a request waits for this connection's lock")


def test_concurrent_pushes_lose_nothing_and_no_cursor_skips_a_record(server_clients):
    devices = create_devices(server_clients)
    pushed_ids = set()

    def push_and_pull(device):
        pulled_ids = set()
        for batch_index in range(BATCH_COUNT):
            batch = [build_entry() for _ in range(1 + batch_index % 5)]
            pushed_ids.update(entry["id"] for entry in batch)
            pulled_ids.update(change["id"] for change in device.sync(*batch)["changes"])
        return pulled_ids

    with ThreadPoolExecutor(DEVICE_COUNT) as executor:
        pulled_id_sets = list(executor.map(push_and_pull, devices))

    for device, pulled_ids in zip(devices, pulled_id_sets, strict=True):
        assert pulled_ids | {change["id"] for change in device.sync()["changes"]} == pushed_ids


def test_concurrent_edits_of_one_record_leave_the_latest(server_clients):
    devices = create_devices(server_clients)
    entry = build_entry()
    edits = [edit_change(entry, -index, quantity=index + 1) for index in range(DEVICE_COUNT)]

    with ThreadPoolExecutor(DEVICE_COUNT) as executor:
        list(executor.map(lambda device, edit: device.sync(edit), devices, edits))

    assert devices[0].export_all() == [edits[0]]


def test_push_takes_its_revision_after_the_lock_holder_commits(device, sql):
    with ThreadPoolExecutor(1) as executor:
        with sql.transaction():
            sql.execute("UPDATE accounts SET revision = 10")
            push = executor.submit(device.sync, build_entry())
            wait_until_blocking(sql)

        assert push.result()["cursor"] == 11


def test_sync_that_gets_no_slot_in_time_returns_503(start_client, sql, monkeypatch):
    monkeypatch.setattr(admission, "ADMISSION_TIMEOUT_SECONDS", 0)
    device = sign_up_with_add_on(start_client(database_pool_size=1))

    with ThreadPoolExecutor(1) as executor, sql.transaction():
        sql.execute("SELECT FROM accounts FOR UPDATE")
        executor.submit(device.sync, build_entry())
        wait_until_blocking(sql)

        assert get_error(device.post_changes()) == (503, "service_unavailable")


def test_rejected_sync_releases_its_slot(start_client):
    device = sign_up_with_add_on(start_client(database_pool_size=1))
    device.post_changes(build_entry(grams=0))

    assert device.post_changes().status_code == 200
