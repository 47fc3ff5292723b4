"""The pages for signing in, signing out and resetting a password."""

import re
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Query, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import ValidationError

from app.auth import password_reset, schemas, service, sessions
from app.dependencies import ClientIp, Database, Settings
from app.errors import InvalidCredentialsError, InvalidResetCodeError, RateLimitedError
from app.web.cookies import write_cookie
from app.web.csrf import verify_csrf_token
from app.web.dependencies import CookieIdentity
from app.web.rendering import render_page

router = APIRouter(include_in_schema=False)

# The only redirect targets after sign-in.
DIARY_PATH = re.compile(r"/(journal|day)/[0-9-]+")
CSRF_PROTECTED = [Depends(verify_csrf_token)]

FormText = Annotated[str, Form(max_length=10_000)]
NextPath = Annotated[str, Query(alias="next")]
FormError = ValidationError | InvalidCredentialsError | InvalidResetCodeError | RateLimitedError


@router.get("/sign-in")
async def show_sign_in(
    request: Request, identity: CookieIdentity, next_path: NextPath = "", notice: str = ""
) -> Response:
    if identity is not None:
        return redirect_to_diary(next_path)
    return render_form(request, "sign_in.html", notice=notice)


@router.post("/sign-in", dependencies=CSRF_PROTECTED)
async def sign_in(
    request: Request,
    db: Database,
    settings: Settings,
    client_ip: ClientIp,
    email: FormText = "",
    password: FormText = "",
    next_path: NextPath = "",
) -> Response:
    try:
        credentials = schemas.LoginRequest(email=email, password=password)
        session = await service.log_in(db, settings, credentials, client_ip)
    except (ValidationError, InvalidCredentialsError, RateLimitedError) as error:
        return render_form(request, "sign_in.html", error, email=email)
    response = redirect_to_diary(next_path)
    write_cookie(response, settings, "session", session.token)
    return response


@router.post("/sign-out", dependencies=CSRF_PROTECTED)
async def sign_out(identity: CookieIdentity, db: Database, settings: Settings) -> Response:
    if identity is not None:
        await sessions.end_session(db, identity)
    response = RedirectResponse("/sign-in?notice=signed-out", 303)
    write_cookie(response, settings, "session", None)
    return response


@router.get("/reset-password")
async def show_reset_request(request: Request) -> Response:
    return render_form(request, "reset_request.html")


@router.post("/reset-password", dependencies=CSRF_PROTECTED)
async def request_reset(
    request: Request, db: Database, settings: Settings, client_ip: ClientIp, email: FormText = ""
) -> Response:
    try:
        email = schemas.PasswordResetRequest(email=email).email
        await password_reset.request_password_reset(db, settings, email, client_ip)
    except (ValidationError, RateLimitedError) as error:
        return render_form(request, "reset_request.html", error, email=email)
    return render_form(request, "reset_confirm.html", email=email, notice="code-sent")


@router.get("/reset-password/confirm")
async def show_reset_confirmation(request: Request) -> Response:
    return render_form(request, "reset_confirm.html")


@router.post("/reset-password/confirm", dependencies=CSRF_PROTECTED)
async def confirm_reset(
    request: Request,
    db: Database,
    settings: Settings,
    client_ip: ClientIp,
    email: FormText = "",
    code: FormText = "",
    password: FormText = "",
) -> Response:
    try:
        confirmation = schemas.PasswordResetConfirmation(email=email, code=code, password=password)
        await password_reset.confirm_password_reset(db, settings, confirmation, client_ip)
    except (ValidationError, InvalidResetCodeError, RateLimitedError) as error:
        return render_form(request, "reset_confirm.html", error, email=email, code=code)
    return RedirectResponse("/sign-in?notice=password-changed", 303)


def redirect_to_diary(next_path: str) -> Response:
    return RedirectResponse(next_path if DIARY_PATH.fullmatch(next_path) else "/", 303)


def render_form(
    request: Request, template_name: str, error: FormError | None = None, **values: str
) -> Response:
    """Render a form with its `values`. Messages are keyed by field name, or by "form"."""
    if error is None:
        return render_page(request, template_name, form=values, errors={})
    if isinstance(error, ValidationError):
        messages = {str(detail["loc"][0]): detail["msg"] for detail in error.errors()}
        return render_page(request, template_name, 422, form=values, errors=messages)

    field_name = "code" if isinstance(error, InvalidResetCodeError) else "form"
    response = render_page(
        request, template_name, error.status_code, form=values, errors={field_name: error.message}
    )
    response.headers.update(error.get_headers())
    return response
