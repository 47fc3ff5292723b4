import pytest

from app.rate_limits.service import get_client_network
from dev.api_client import PASSWORD
from tests.support import get_error, post_login

EMAIL = "user@example.com"


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/signup", {"email": EMAIL, "password": PASSWORD}),
        ("/auth/login", {"email": EMAIL, "password": PASSWORD}),
        ("/auth/password-reset", {"email": EMAIL}),
        ("/auth/password-reset/confirm", {"email": EMAIL, "code": "1", "password": PASSWORD}),
        ("/account/delete", {"password": "wrong"}),
    ],
)
def test_eleventh_attempt_for_an_email_returns_429(device, path, body):
    statuses = [device.post(path, body).status_code for _ in range(11)]

    assert statuses.index(429) == 10


def test_429_carries_retry_after(start_client):
    client = start_client(rate_limit_per_email=1)
    post_login(client, EMAIL)

    response = post_login(client, EMAIL)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_email_limit_holds_across_applications_and_ip_addresses(start_client):
    post_login(start_client(rate_limit_per_email=1), EMAIL)

    other_client = start_client(client_ip="192.0.2.2", rate_limit_per_email=1)

    assert post_login(other_client, EMAIL).status_code == 429


def test_ip_limit_spans_email_addresses(start_client):
    client = start_client(rate_limit_per_ip=2)

    statuses = [post_login(client, f"user{index}@example.com").status_code for index in range(3)]

    assert statuses == [401, 401, 429]


def test_ip_limit_does_not_affect_another_ip_address(start_client):
    post_login(start_client(rate_limit_per_ip=1), EMAIL)

    other_client = start_client(client_ip="192.0.2.2", rate_limit_per_ip=1)

    assert post_login(other_client, EMAIL).status_code == 401


def test_limit_resets_when_the_window_ends(start_client, sql):
    client = start_client(rate_limit_per_email=1)
    post_login(client, EMAIL)
    sql.execute("UPDATE rate_limit_counters SET expires_at = now()")

    assert [post_login(client, EMAIL).status_code for _ in range(2)] == [401, 429]


def test_successful_logins_do_not_use_up_the_email_limit(client, device):
    assert {post_login(client, device.email).status_code for _ in range(11)} == {200}


@pytest.mark.parametrize(
    ("client_ip", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8::1:2:3:4", "2001:db8::/64"),
    ],
)
def test_client_network(client_ip, expected):
    assert get_client_network(client_ip) == expected
