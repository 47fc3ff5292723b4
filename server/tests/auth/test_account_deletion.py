from app.models import Base
from dev.api_client import PASSWORD
from dev.sample_changes import build_entry
from tests.support import count_rows, get_error


def test_deletion_erases_every_row_of_the_account(client, device, sql):
    device.sync(build_entry())
    client.post("/auth/password-reset", json={"email": device.email})
    # Rate-limit counters hold only digests, and expire by themselves.
    tables = set(Base.metadata.tables) - {"rate_limit_counters"}
    assert all(count_rows(sql, table) for table in tables)

    response = device.post("/account/delete", {"password": PASSWORD})

    assert response.status_code == 204
    assert {table: count_rows(sql, table) for table in tables} == dict.fromkeys(tables, 0)


def test_wrong_password_returns_400_and_keeps_the_account(device):
    response = device.post("/account/delete", {"password": "wrong"})

    assert get_error(response) == (400, "wrong_password")
    assert device.get("/entitlement").status_code == 200


def test_deletion_keeps_other_accounts(device, other_account):
    entry = build_entry()
    device.sync(entry)
    other_account.sync(entry)

    device.post("/account/delete", {"password": PASSWORD})

    assert other_account.export_all() == [entry]
