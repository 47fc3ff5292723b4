import pytest

from dev.api_client import PASSWORD
from tests.support import find_reset_code, get_error, post_login

NEW_PASSWORD = "a new password"


@pytest.fixture
def request_code(client, collect_mail):
    def request_reset_code(email):
        client.post("/auth/password-reset", json={"email": email})
        (mail,) = collect_mail()
        return find_reset_code(mail)

    return request_reset_code


def confirm_reset(device, code, password=NEW_PASSWORD):
    body = {"email": device.email, "code": code, "password": password}
    return device.client.post("/auth/password-reset/confirm", json=body)


def test_request_mails_the_account(client, device, collect_mail):
    response = client.post("/auth/password-reset", json={"email": device.email.upper()})

    assert (response.status_code, response.text) == (202, "")
    assert [mail["recipient"] for mail in collect_mail()] == [device.email]


def test_request_for_an_unknown_email_returns_202_and_mails_nothing(client, collect_mail):
    response = client.post("/auth/password-reset", json={"email": "nobody@example.com"})

    assert (response.status_code, response.text) == (202, "")
    assert collect_mail() == []


def test_code_replaces_the_password(client, device, request_code):
    assert confirm_reset(device, request_code(device.email)).status_code == 204

    assert post_login(client, device.email, NEW_PASSWORD).status_code == 200
    assert post_login(client, device.email, PASSWORD).status_code == 401


def test_reset_ends_every_session(device, second_device, request_code):
    confirm_reset(device, request_code(device.email))

    assert device.get("/entitlement").status_code == 401
    assert second_device.get("/entitlement").status_code == 401


def test_reset_leaves_other_accounts_signed_in(device, other_account, request_code):
    confirm_reset(device, request_code(device.email))

    assert other_account.get("/entitlement").status_code == 200


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0"])
def test_code_may_be_typed_with_separators(device, request_code, separator):
    code = request_code(device.email)

    assert confirm_reset(device, f" {code[:4]}{separator}{code[4:]}\n").status_code == 204


def test_code_works_once(device, request_code):
    code = request_code(device.email)
    confirm_reset(device, code)

    assert get_error(confirm_reset(device, code)) == (400, "invalid_reset_code")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(25, 204), (30, 400)])
def test_code_expires_after_30_minutes(device, request_code, sql, age_minutes, expected_status):
    code = request_code(device.email)
    sql.execute(
        "UPDATE reset_codes SET expires_at = expires_at - %s * interval '1 minute'", [age_minutes]
    )

    assert confirm_reset(device, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 204), (5, 400)])
def test_code_allows_five_attempts(device, request_code, wrong_attempt_count, expected_status):
    code = request_code(device.email)
    for _ in range(wrong_attempt_count):
        confirm_reset(device, "wrong")

    assert confirm_reset(device, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(device, request_code):
    first_code = request_code(device.email)
    second_code = request_code(device.email)

    assert confirm_reset(device, first_code).status_code == 400
    assert confirm_reset(device, second_code).status_code == 204


def test_code_does_not_work_for_another_account(device, other_account, request_code):
    request_code(other_account.email)

    assert confirm_reset(other_account, request_code(device.email)).status_code == 400


def test_rejected_password_does_not_use_up_the_code(device, request_code):
    code = request_code(device.email)

    assert confirm_reset(device, code, "short").status_code == 422
    assert confirm_reset(device, code).status_code == 204


def test_code_is_stored_hashed(device, request_code, sql):
    code = request_code(device.email)

    (code_hash,) = sql.execute("SELECT code_hash FROM reset_codes").fetchone()
    assert code not in code_hash
