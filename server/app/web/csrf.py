"""CSRF protection by double submission: each form repeats the value of an HttpOnly cookie."""

import hmac
import secrets
from typing import Annotated

from fastapi import Form, Request

from app.errors import BadRequestError
from app.web.cookies import read_cookie


class ExpiredFormError(BadRequestError):
    message = "This form has expired. Make sure that cookies are allowed, then try again."


def get_csrf_token(request: Request) -> str:
    token = read_cookie(request, "csrf")
    return token if token and token.isascii() and token.isalnum() else secrets.token_hex(32)


async def verify_csrf_token(
    request: Request, csrf_token: Annotated[str, Form(max_length=64)] = ""
) -> None:
    expected_token = read_cookie(request, "csrf")
    if not expected_token or not hmac.compare_digest(csrf_token.encode(), expected_token.encode()):
        raise ExpiredFormError
