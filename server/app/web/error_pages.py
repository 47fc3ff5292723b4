from urllib.parse import urlencode

from fastapi import Request, Response
from fastapi.responses import RedirectResponse

from app.errors import ApiError, EntitlementRequiredError, InvalidSessionError
from app.web.rendering import render_page


def render_error_page(request: Request, error: ApiError) -> Response:
    if isinstance(error, InvalidSessionError):
        return RedirectResponse(f"/sign-in?{urlencode({'next': request.url.path})}", 303)
    if isinstance(error, EntitlementRequiredError):
        return render_page(request, "no_add_on.html", error.status_code)
    return render_page(request, "error.html", error.status_code, error=error)
