import unicodedata

import bcrypt
import pytest

from app.auth import service
from dev.api_client import PASSWORD
from tests.support import count_rows, get_error, get_locations, post_login, post_raw_json

EMAIL = "user@example.com"


def post_signup(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/signup", json={"email": email, "password": password})


def test_login_returns_the_account_created_by_signup(client):
    account_id = post_signup(client).json()["accountId"]

    assert post_login(client, EMAIL).json()["accountId"] == account_id


def test_email_is_trimmed_and_case_insensitive(client):
    post_signup(client, " User@Example.COM\n")

    assert post_login(client, "\u00a0uSER@example.com ").status_code == 200


def test_signup_with_a_taken_email_returns_409(client):
    post_signup(client)

    assert get_error(post_signup(client, EMAIL.upper())) == (409, "email_taken")


@pytest.mark.parametrize(
    "email", ["", "user", "user@", "a b@example.com", "a\x00@example.com", "\ud800@example.com"]
)
def test_signup_rejects_an_invalid_email(device, email):
    response = post_raw_json(device, "/auth/signup", {"email": email, "password": PASSWORD})

    assert get_locations(response) == [["body", "email"]]


@pytest.mark.parametrize("password", ["a" * 8, "a" * 72, "é" * 36, " spaces kept "])
def test_password_within_the_limits_logs_in(client, password):
    post_signup(client, password=password)

    assert post_login(client, EMAIL, password).status_code == 200


@pytest.mark.parametrize(
    "password", ["a" * 7, "a" * 73, "é" * 37, "password\x00", "password\ud800"]
)
def test_signup_rejects_an_invalid_password(device, password):
    response = post_raw_json(device, "/auth/signup", {"email": EMAIL, "password": password})

    assert get_locations(response) == [["body", "password"]]


def test_validation_error_does_not_echo_the_password(client):
    assert "hunter2" not in post_signup(client, password="hunter2").text


def test_login_does_not_truncate_the_password(client):
    post_signup(client, password="a" * 72)

    assert post_login(client, EMAIL, "a" * 73).status_code == 401


def test_composed_and_decomposed_accents_are_the_same_password(client):
    post_signup(client, password=unicodedata.normalize("NFC", "crème brûlée"))

    response = post_login(client, EMAIL, unicodedata.normalize("NFD", "crème brûlée"))

    assert response.status_code == 200


def test_wrong_password_returns_401(client, device):
    assert get_error(post_login(client, device.email, "wrong")) == (401, "invalid_credentials")


def test_unknown_email_gets_the_same_response_as_a_wrong_password(client, device):
    wrong_password = post_login(client, device.email, "wrong")
    unknown_email = post_login(client, "nobody@example.com")

    assert (unknown_email.status_code, unknown_email.text) == (401, wrong_password.text)


def test_unknown_email_is_verified_at_the_configured_bcrypt_cost(start_client, monkeypatch):
    checked_hashes = []
    check_password = bcrypt.checkpw

    def record_hash(password, password_hash):
        checked_hashes.append(password_hash)
        return check_password(password, password_hash)

    monkeypatch.setattr(bcrypt, "checkpw", record_hash)

    post_login(start_client(bcrypt_rounds=5), "nobody@example.com")

    assert [password_hash[:7] for password_hash in checked_hashes] == [b"$2b$05$"]


def test_login_fails_when_the_password_changes_during_verification(
    client, device, sql, monkeypatch
):
    verify_password = service.verify_password

    async def verify_then_change_password(password, password_hash):
        sql.execute("UPDATE accounts SET password_hash = 'changed'")
        return await verify_password(password, password_hash)

    monkeypatch.setattr(service, "verify_password", verify_then_change_password)

    assert post_login(client, device.email).status_code == 401
    assert count_rows(sql, "sessions") == 1
