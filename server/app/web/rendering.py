"""The Jinja environment and the function that renders a page."""

from datetime import date, time
from pathlib import Path

from fastapi import Request, Response
from fastapi.templating import Jinja2Templates
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from app.diary import numbers, nutrition
from app.diary.portion_text import format_amount
from app.web.cookies import write_cookie
from app.web.csrf import get_csrf_token

WEB_DIRECTORY = Path(__file__).parent


def build_day_path(day: date) -> str:
    return f"/day/{day.isoformat()}"


def build_month_path(month: date) -> str:
    return f"/journal/{month.year:04d}-{month.month:02d}"


def format_time(local_time: str) -> str:
    """Format "13:05" as "1:05 PM"."""
    return time.fromisoformat(local_time).strftime("%I:%M %p").removeprefix("0")


environment = Environment(
    loader=FileSystemLoader(WEB_DIRECTORY / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(
    amount=format_amount,
    day_path=build_day_path,
    decimal=numbers.format_decimal,
    grams=numbers.format_grams,
    month_path=build_month_path,
    nutrient=numbers.format_nutrient,
    time=format_time,
)
environment.globals.update(
    sum_carb_counts=nutrition.sum_carb_counts, format_total=nutrition.format_total
)
templates = Jinja2Templates(env=environment)


def render_page(
    request: Request, template_name: str, status_code: int = 200, **context: object
) -> Response:
    csrf_token = get_csrf_token(request)
    context.update(
        csrf_token=csrf_token, account_email=getattr(request.state, "account_email", None)
    )
    response = templates.TemplateResponse(request, template_name, context, status_code)
    write_cookie(response, request.app.state.settings, "csrf", csrf_token)
    return response
