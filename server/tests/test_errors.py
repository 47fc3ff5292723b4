import pytest
from fastapi.testclient import TestClient

from app.factory import create_app
from dev.api_client import sign_up
from dev.databases import replace_database_name
from tests.support import get_error


class BrokenVerifier:
    async def verify_receipt(self, receipt):
        raise RuntimeError("internal detail")


@pytest.fixture
def client_without_database(start_client, database_url):
    return start_client(database_url=replace_database_name(database_url, "crumbtrail_missing"))


def test_health_returns_200(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_returns_503_without_a_database(client_without_database):
    assert get_error(client_without_database.get("/health")) == (503, "service_unavailable")


def test_database_outage_is_not_reported_as_an_ended_session(client_without_database, device):
    response = client_without_database.get("/entitlement", headers=device.headers)

    assert response.status_code == 503


def test_browser_gets_an_error_page_without_a_database(client_without_database):
    response = client_without_database.get("/health", headers={"Accept": "text/html"})

    assert response.status_code == 503
    assert "Back in a moment" in response.text


def test_unknown_path_has_the_error_shape(client):
    assert get_error(client.get("/missing")) == (404, "not_found")


def test_wrong_method_has_the_error_shape(client):
    assert get_error(client.get("/sync")) == (405, "method_not_allowed")


def test_unexpected_exception_has_the_error_shape_and_no_detail(settings):
    app = create_app(settings, BrokenVerifier())
    with TestClient(app, raise_server_exceptions=False) as client:
        response = sign_up(client).post("/entitlement", {"receipt": "any"})

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text
