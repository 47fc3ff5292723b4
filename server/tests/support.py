import json
import re

from websockets.sync.client import connect

from dev.api_client import PASSWORD

SECRET_KEY = "9f2c4e7a1b8d3f605c9e2a7b4d1f8c3e"
RECEIVE_TIMEOUT_SECONDS = 30


def get_error(response):
    return response.status_code, response.json()["code"]


def get_locations(response):
    assert response.status_code == 422
    return [error["location"] for error in response.json()["errors"]]


def count_rows(sql, table):
    return sql.execute(f"SELECT count(*) FROM {table}").fetchone()[0]


def edit_change(change, milliseconds_later=1, **data):
    return change | {
        "updatedAt": change["updatedAt"] + milliseconds_later,
        "data": change["data"] | data,
    }


def post_raw_json(device, path, body):
    """Unlike httpx, json.dumps serializes NaN and lone surrogates."""
    headers = device.headers | {"Content-Type": "application/json"}
    content = json.dumps(body) if isinstance(body, dict) else body
    return device.client.post(path, content=content, headers=headers)


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def find_reset_code(mail):
    return re.search(r"\b\d{8}\b", mail["body"])[0]


def connect_live_socket(client, **options):
    return connect(f"ws://{client.base_url.netloc.decode()}/sync/live", proxy=None, **options)


def receive_message(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))
