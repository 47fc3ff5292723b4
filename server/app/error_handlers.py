"""Converts exceptions to responses: an HTML page for browsers, JSON for everything else."""

import logging

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app import errors
from app.database import DATABASE_UNAVAILABLE_ERRORS
from app.middleware import SECURITY_HEADERS
from app.web.error_pages import render_error_page

logger = logging.getLogger(__name__)

ERROR_TYPES_BY_HTTP_STATUS: dict[int, type[errors.ApiError]] = {
    404: errors.NotFoundError,
    405: errors.MethodNotAllowedError,
    413: errors.BodyTooLargeError,
}


def register_error_handlers(app: FastAPI) -> None:
    for exception_type in (
        errors.ApiError,
        RequestValidationError,
        HTTPException,
        *DATABASE_UNAVAILABLE_ERRORS,
        Exception,
    ):
        app.add_exception_handler(exception_type, handle_exception)


async def handle_exception(request: Request, exception: Exception) -> Response:
    error = convert_exception(exception)
    if "text/html" in request.headers.get("accept", ""):
        response = render_error_page(request, error)
    else:
        response = JSONResponse(error.build_body().model_dump(), error.status_code)
    # Starlette sends the response to an unexpected exception from outside all middleware.
    response.headers.update(SECURITY_HEADERS | error.get_headers())
    if isinstance(exception, HTTPException):
        response.headers.update(exception.headers or {})
    return response


def convert_exception(exception: Exception) -> errors.ApiError:
    if isinstance(exception, errors.ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        return errors.ValidationFailedError(
            [
                errors.InvalidValue(location=remove_union_tag(error["loc"]), message=error["msg"])
                for error in exception.errors()
            ]
        )
    if isinstance(exception, HTTPException):
        return ERROR_TYPES_BY_HTTP_STATUS.get(exception.status_code, errors.BadRequestError)()
    if isinstance(exception, DATABASE_UNAVAILABLE_ERRORS):
        logger.warning("Database unavailable: %s", type(exception).__name__)
        return errors.ServiceUnavailableError()
    return errors.InternalError()


def remove_union_tag(location: tuple[str | int, ...]) -> list[str | int]:
    """Drop the tag that Pydantic inserts after a change's index; it is not a key in the body."""
    if location[:2] == ("body", "changes"):
        return [*location[:3], *location[4:]]
    return list(location)
