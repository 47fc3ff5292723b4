from datetime import timedelta

import jwt
import pytest

from tests.support import SECRET_KEY, get_error

PUBLIC_PATHS = {
    "/auth/signup",
    "/auth/login",
    "/auth/password-reset",
    "/auth/password-reset/confirm",
    "/health",
}


def read_claims(device):
    return jwt.decode(device.token, SECRET_KEY, algorithms=["HS256"])


def build_ended_token(device):
    device.post("/auth/logout")
    return device.token


INVALID_TOKEN_BUILDERS = {
    "missing": lambda device: None,
    "malformed": lambda device: "not-a-token",
    "wrong_key": lambda device: jwt.encode(read_claims(device), SECRET_KEY[::-1]),
    "unsigned": lambda device: jwt.encode(read_claims(device), None, "none"),
    "ended": build_ended_token,
}


@pytest.mark.parametrize("token_kind", INVALID_TOKEN_BUILDERS)
def test_every_private_route_returns_401_for_an_invalid_token(client, device, token_kind):
    token = INVALID_TOKEN_BUILDERS[token_kind](device)
    headers = {"Authorization": f"Bearer {token}"} if token else {}

    errors = {
        (method, path): get_error(client.request(method, path, headers=headers, json={}))
        for path, operations in client.app.openapi()["paths"].items()
        for method in operations
        if path not in PUBLIC_PATHS
    }

    assert ("post", "/sync") in errors
    assert errors == dict.fromkeys(errors, (401, "invalid_session"))


def test_logout_ends_only_its_own_session(device, second_device):
    assert device.post("/auth/logout").status_code == 204

    assert device.get("/entitlement").status_code == 401
    assert second_device.get("/entitlement").status_code == 200


def test_session_expires_after_180_days_unused(device, sql):
    sql.execute("UPDATE sessions SET expires_at = expires_at - interval '180 days'")

    assert device.get("/entitlement").status_code == 401


def test_use_on_day_179_renews_the_session(device, sql):
    sql.execute("UPDATE sessions SET expires_at = expires_at - interval '179 days'")

    device.get("/entitlement")

    (remaining_time,) = sql.execute("SELECT expires_at - now() FROM sessions").fetchone()
    assert remaining_time > timedelta(days=179)
