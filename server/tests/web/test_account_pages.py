import pytest

from dev.api_client import PASSWORD
from tests.support import count_rows, find_reset_code, post_login
from tests.web.support import get_text, sign_in, submit_form

SESSION_COOKIE = "__Host-crumbtrail_session"
FORM_PATHS = ["/sign-in", "/sign-out", "/reset-password", "/reset-password/confirm"]


def test_session_cookie_is_httponly_samesite_and_secure(browser, device):
    cookie = sign_in(browser, device).headers["Set-Cookie"]

    assert cookie.startswith(f"{SESSION_COOKIE}=")
    assert {"HttpOnly", "SameSite=lax", "Secure"} <= set(cookie.split("; "))


def test_wrong_password_returns_the_form_without_the_password(browser, device):
    response = submit_form(browser, "/sign-in", email=device.email, password="hunter2")

    assert response.status_code == 401
    assert "password is not correct" in get_text(response)
    assert "hunter2" not in response.text


def test_invalid_email_is_explained_and_escaped(browser):
    response = submit_form(browser, "/sign-in", email='"><script>', password=PASSWORD)

    assert "must have an @-sign" in get_text(response)
    assert "<script>" not in response.text


@pytest.mark.parametrize(
    ("next_path", "expected"),
    [
        ("/day/2027-01-10", "/day/2027-01-10"),
        ("//other.example.com", "/"),
        ("https://other.example.com/day/2027-01-10", "/"),
    ],
)
def test_sign_in_redirects_only_to_diary_pages(browser, device, next_path, expected):
    assert sign_in(browser, device, f"/sign-in?next={next_path}").headers["Location"] == expected


def test_sign_in_shares_the_rate_limit_of_the_api(browser, client, device):
    for _ in range(10):
        post_login(client, device.email, "wrong")

    response = sign_in(browser, device)

    assert response.status_code == 429
    assert "Too many attempts" in get_text(response)


def test_sign_out_ends_the_session_on_the_server(browser, client, device):
    sign_in(browser, device)
    token = browser.cookies[SESSION_COOKIE]

    submit_form(browser, "/sign-out")

    response = client.get("/entitlement", headers={"Authorization": f"Bearer {token}"})
    assert response.status_code == 401


@pytest.mark.parametrize("path", FORM_PATHS)
@pytest.mark.parametrize("csrf_token", ["", "0" * 64, "é"])
def test_form_with_a_wrong_csrf_token_does_nothing(browser, device, sql, path, csrf_token):
    sign_in(browser, device)
    fields = {"email": device.email, "password": PASSWORD, "csrf_token": csrf_token}

    response = browser.post(path, data=fields)

    assert "This form has expired" in get_text(response)
    assert (count_rows(sql, "sessions"), count_rows(sql, "reset_codes")) == (2, 0)


def test_form_without_a_csrf_cookie_returns_400(browser, device):
    response = browser.post("/sign-in", data={"email": device.email, "password": PASSWORD})

    assert response.status_code == 400


def test_cookie_does_not_authenticate_the_api(browser, device):
    sign_in(browser, device)

    assert browser.get("/sync/export", headers={"Accept": "application/json"}).status_code == 401


def test_reset_page_is_the_same_for_an_unknown_email(browser, device):
    known = submit_form(browser, "/reset-password", email=device.email)
    unknown = submit_form(browser, "/reset-password", email="nobody@example.com")

    assert (unknown.status_code, get_text(unknown)) == (200, get_text(known))


def test_short_new_password_is_explained_and_keeps_the_code(browser, device, collect_mail):
    submit_form(browser, "/reset-password", email=device.email)
    code = find_reset_code(collect_mail()[0])

    response = submit_form(
        browser, "/reset-password/confirm", email=device.email, code=code, password="short"
    )

    assert "Use at least 8 characters." in get_text(response)
    assert f'value="{code}"' in response.text


@pytest.mark.parametrize("path", ["/sign-in", "/missing", "/health"])
def test_response_is_not_cached_and_has_a_content_security_policy(browser, path):
    headers = browser.get(path).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["Content-Security-Policy"].startswith("default-src 'none'")
