import pytest


@pytest.fixture
def browser(start_client):
    client = start_client()
    client.headers["Accept"] = "text/html"
    return client
