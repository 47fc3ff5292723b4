import pytest

from app.cli import main
from dev.sample_changes import build_entry


@pytest.fixture(autouse=True)
def set_database_url(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)


def test_grant_enables_sync(device_without_add_on):
    assert main(["grant", f" {device_without_add_on.email.upper()} "]) == 0

    assert device_without_add_on.post_changes().status_code == 200


def test_revoke_disables_sync_for_that_account_only(device, other_account):
    main(["revoke", device.email])

    assert device.post_changes().status_code == 403
    assert other_account.post_changes().status_code == 200


def test_records_survive_a_revocation(device):
    entry = build_entry()
    device.sync(entry)

    main(["revoke", device.email])
    main(["grant", device.email])

    assert device.export_all() == [entry]


def test_unknown_email_fails_with_a_message(capsys):
    assert main(["grant", "nobody@example.com"]) == 1
    assert "No account has the e-mail address nobody@example.com" in capsys.readouterr().err


def test_end_sessions_signs_every_account_out(device, other_account):
    main(["end-sessions"])

    assert device.get("/entitlement").status_code == 401
    assert other_account.get("/entitlement").status_code == 401
