import re

from markupsafe import Markup

from dev.api_client import PASSWORD


def submit_form(browser, path, **fields):
    """Post `fields` with the CSRF token of a rendered form."""
    form_page = browser.get("/reset-password").text
    csrf_token = re.search(r'name="csrf_token" value="(\w+)"', form_page)[1]
    return browser.post(path, data=fields | {"csrf_token": csrf_token}, follow_redirects=False)


def sign_in(browser, device, path="/sign-in"):
    return submit_form(browser, path, email=device.email, password=PASSWORD)


def get_text(response):
    return Markup(response.text).striptags()
