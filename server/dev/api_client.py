"""A minimal client of the HTTP API, for tests and benchmarks."""

from dataclasses import dataclass
from uuid import uuid4

import httpx2

from dev.sample_changes import Json

PASSWORD = "correct horse battery"


@dataclass
class Device:
    """A signed-in device. `sync` tracks its cursor the way the app does."""

    client: httpx2.Client
    email: str
    token: str
    account_id: str
    cursor: int = 0

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}

    def get(self, path: str) -> httpx2.Response:
        return self.client.get(path, headers=self.headers)

    def post(self, path: str, body: Json | None = None) -> httpx2.Response:
        return self.client.post(path, json=body, headers=self.headers)

    def post_changes(self, *changes: Json) -> httpx2.Response:
        return self.post("/sync", {"cursor": self.cursor, "changes": changes})

    def sync(self, *changes: Json) -> Json:
        page: Json = self.post_changes(*changes).raise_for_status().json()
        self.cursor = page["cursor"]
        return page

    def export_all(self) -> list[Json]:
        changes: list[Json] = []
        page: Json = {"cursor": 0, "hasMore": True}
        while page["hasMore"]:
            page = self.get(f"/sync/export?cursor={page['cursor']}").raise_for_status().json()
            changes += page["changes"]
        return changes


def open_session(client: httpx2.Client, path: str, email: str) -> Device:
    response = client.post(path, json={"email": email, "password": PASSWORD})
    session = response.raise_for_status().json()
    return Device(client, email, session["token"], session["accountId"])


def sign_up(client: httpx2.Client) -> Device:
    return open_session(client, "/auth/signup", f"{uuid4().hex}@example.com")


def sign_up_with_add_on(client: httpx2.Client) -> Device:
    device = sign_up(client)
    device.post("/entitlement", {"receipt": f"sandbox:{uuid4()}"}).raise_for_status()
    return device


def log_in(client: httpx2.Client, email: str) -> Device:
    return open_session(client, "/auth/login", email)


def create_client(base_url: str) -> httpx2.Client:
    return httpx2.Client(base_url=base_url, timeout=60, trust_env=False)
