import pytest

from app.entitlements.verifier import RefusingReceiptVerifier
from dev.api_client import PASSWORD, log_in, sign_up
from dev.sample_changes import build_entry
from tests.support import count_rows, get_error

RECEIPT = {"receipt": "sandbox:1"}


def has_add_on(device):
    return device.get("/entitlement").json()["syncAddOn"]


def test_new_account_has_no_add_on(device_without_add_on, other_account):
    assert has_add_on(device_without_add_on) is False


def test_receipt_entitles_every_device_of_the_account(client, device_without_add_on):
    response = device_without_add_on.post("/entitlement", RECEIPT)

    assert response.json()["syncAddOn"] is True
    assert has_add_on(log_in(client, device_without_add_on.email)) is True


def test_receipt_can_be_posted_again_by_its_owner(device_without_add_on):
    device_without_add_on.post("/entitlement", RECEIPT)

    assert device_without_add_on.post("/entitlement", RECEIPT).status_code == 200


def test_receipt_entitles_one_account(device_without_add_on, other_account):
    other_account.post("/entitlement", RECEIPT)

    response = device_without_add_on.post("/entitlement", RECEIPT)

    assert get_error(response) == (409, "receipt_taken")
    assert has_add_on(device_without_add_on) is False


def test_account_deletion_releases_the_receipt(device_without_add_on, other_account):
    other_account.post("/entitlement", RECEIPT)
    other_account.post("/account/delete", {"password": PASSWORD})

    assert device_without_add_on.post("/entitlement", RECEIPT).status_code == 200


@pytest.mark.parametrize("receipt", ["forged", "sandbox:", "sandbox:" + "x" * 10_000])
def test_refused_receipt_returns_400(device_without_add_on, receipt):
    response = device_without_add_on.post("/entitlement", {"receipt": receipt})

    assert get_error(response) == (400, "receipt_refused")
    assert has_add_on(device_without_add_on) is False


def test_production_verifier_refuses_a_sandbox_receipt(start_client):
    device = sign_up(start_client(RefusingReceiptVerifier()))

    assert get_error(device.post("/entitlement", RECEIPT)) == (400, "receipt_refused")


def test_sync_returns_403_without_the_add_on(device_without_add_on, sql):
    response = device_without_add_on.post_changes(build_entry())

    assert get_error(response) == (403, "entitlement_required")
    assert count_rows(sql, "records") == 0


def test_export_returns_403_without_the_add_on(device_without_add_on):
    assert get_error(device_without_add_on.get("/sync/export")) == (403, "entitlement_required")
