import os
import subprocess
import sys

import pytest

from app.worker import purge_expired_rows
from dev.databases import SERVER_DIRECTORY
from dev.processes import wait_until
from tests.support import count_rows


@pytest.mark.parametrize(
    "table", ["sessions", "reset_codes", "rate_limit_counters", "outbox_messages"]
)
def test_purge_deletes_only_expired_rows(device, other_account, run_with_db, sql, table):
    for each in (device, other_account):
        each.post("/auth/password-reset", {"email": each.email})
    row_count = count_rows(sql, table)
    sql.execute(
        f"UPDATE {table} SET expires_at = now() WHERE ctid = (SELECT ctid FROM {table} LIMIT 1)"
    )

    run_with_db(purge_expired_rows)

    assert count_rows(sql, table) == row_count - 1


def test_worker_process_delivers_queued_mail(device, database_url, sql):
    device.post("/auth/password-reset", {"email": device.email})

    with subprocess.Popen(
        [sys.executable, "-m", "dev.worker"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
        stdout=subprocess.PIPE,
        text=True,
    ) as worker:
        try:
            wait_until(lambda: count_rows(sql, "outbox_messages") == 0, "the outbox is empty")
        finally:
            worker.terminate()
        output, _ = worker.communicate()

    assert f"To: {device.email}" in output
