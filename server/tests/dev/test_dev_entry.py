import asyncio

import pytest

from dev.demo_account import DEMO_EMAIL, DEMO_PASSWORD, create_demo_account_if_missing
from tests.support import count_rows, post_login

PREVIEW_ORIGIN = "http://localhost:8081"


def get_allowed_origin(client, origin):
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}
    return client.options("/sync", headers=headers).headers.get("Access-Control-Allow-Origin")


@pytest.mark.parametrize(
    ("origin", "expected"),
    [(PREVIEW_ORIGIN, PREVIEW_ORIGIN), ("http://localhost.example.com", None)],
)
def test_dev_entry_allows_only_localhost_origins(server_clients, origin, expected):
    assert get_allowed_origin(server_clients[0], origin) == expected


def test_production_allows_no_origin(client):
    assert get_allowed_origin(client, PREVIEW_ORIGIN) is None


def test_demo_account_signs_in_and_has_a_diary(client, settings):
    asyncio.run(create_demo_account_if_missing(settings))

    token = post_login(client, DEMO_EMAIL, DEMO_PASSWORD).json()["token"]
    page = client.get("/sync/export", headers={"Authorization": f"Bearer {token}"}).json()

    assert {change["kind"] for change in page["changes"]} == {"goal", "entry"}


def test_seeding_twice_adds_nothing(settings, sql):
    asyncio.run(create_demo_account_if_missing(settings))
    record_count = count_rows(sql, "records")

    asyncio.run(create_demo_account_if_missing(settings))

    assert count_rows(sql, "records") == record_count
