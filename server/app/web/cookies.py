"""The web view's cookies."""

from typing import Literal

from starlette.requests import HTTPConnection
from starlette.responses import Response

from app.settings import ApiSettings

CookiePurpose = Literal["session", "csrf"]


def get_cookie_name(settings: ApiSettings, purpose: CookiePurpose) -> str:
    # Browsers accept a __Host- cookie only from this exact host over HTTPS.
    prefix = "__Host-" if settings.https_only else ""
    return f"{prefix}crumbtrail_{purpose}"


def read_cookie(connection: HTTPConnection, purpose: CookiePurpose) -> str | None:
    return connection.cookies.get(get_cookie_name(connection.app.state.settings, purpose))


def write_cookie(
    response: Response, settings: ApiSettings, purpose: CookiePurpose, value: str | None
) -> None:
    """Set a cookie that lasts until the browser closes, or delete it when `value` is None."""
    response.set_cookie(
        get_cookie_name(settings, purpose),
        value or "",
        max_age=0 if value is None else None,
        httponly=True,
        samesite="lax",
        secure=settings.https_only,
    )
