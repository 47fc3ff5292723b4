from dev.sample_changes import build_entry
from tests.support import edit_change


def test_sync_does_not_return_another_accounts_records(device, other_account):
    other_account.sync(build_entry(), build_entry())
    entry = build_entry()

    assert device.sync(entry)["changes"] == [entry]


def test_export_does_not_return_another_accounts_records(device, other_account):
    other_account.sync(build_entry())

    assert device.export_all() == []


def test_change_does_not_overwrite_another_accounts_record_with_the_same_id(device, other_account):
    entry = build_entry()
    other_account.sync(entry)

    device.sync(edit_change(entry, quantity=3) | {"deleted": True})

    assert other_account.export_all() == [entry]


def test_losing_change_does_not_reveal_another_accounts_record_with_the_same_id(
    device, other_account
):
    entry = build_entry()
    other_account.sync(edit_change(entry, quantity=3))
    device.sync(entry)

    assert device.sync(edit_change(entry, -1))["changes"] == [entry]


def test_cursor_does_not_reflect_another_accounts_activity(device, other_account):
    other_account.sync(build_entry(), build_entry())

    assert device.sync(build_entry())["cursor"] == 1
