"""The journal and day pages.

The server does not know the user's time zone, so it never guesses "today": the journal opens on
the latest month that has entries.
"""

from datetime import date

from fastapi import APIRouter, Request, Response

from app.dependencies import Database
from app.diary import repository
from app.diary.dates import add_days, list_month_days, list_week_days
from app.diary.summaries import MonthSummary, summarize_day
from app.errors import NotFoundError
from app.web.dependencies import DiaryAccount
from app.web.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.get("/")
async def show_latest_month(request: Request, account: DiaryAccount, db: Database) -> Response:
    logged_months = await repository.list_logged_months(db, account.id)
    if not logged_months:
        return render_page(request, "empty_journal.html", cursor=account.revision)
    return await render_month(request, account, db, logged_months[-1], logged_months)


@router.get("/journal/{month_text}")
async def show_month(
    request: Request, account: DiaryAccount, db: Database, month_text: str
) -> Response:
    month = parse_path_date(f"{month_text}-01")
    logged_months = await repository.list_logged_months(db, account.id)
    return await render_month(request, account, db, month, logged_months)


@router.get("/day/{day_text}")
async def show_day(
    request: Request, account: DiaryAccount, db: Database, day_text: str
) -> Response:
    day = parse_path_date(day_text)
    week = list_week_days(day)
    preferences = await repository.load_preferences(db, account.id)
    entries_by_day = await repository.list_entries_by_day(db, account.id, week[0], week[-1])
    return render_page(
        request,
        "day.html",
        cursor=account.revision,
        preferences=preferences,
        summary=summarize_day(day, entries_by_day.get(day, []), preferences),
        week=week,
        logged_days=set(entries_by_day),
        previous_day=add_days(day, -1),
        next_day=add_days(day, 1),
    )


async def render_month(
    request: Request, account: DiaryAccount, db: Database, month: date, logged_months: list[date]
) -> Response:
    days = list_month_days(month)
    preferences = await repository.load_preferences(db, account.id)
    entries_by_day = await repository.list_entries_by_day(db, account.id, days[0], days[-1])
    summaries = [summarize_day(day, entries_by_day.get(day, []), preferences) for day in days]
    return render_page(
        request,
        "journal.html",
        cursor=account.revision,
        preferences=preferences,
        month=month,
        summary=MonthSummary(summaries),
        logged_months=logged_months,
        previous_month=max((each for each in logged_months if each < month), default=None),
        next_month=min((each for each in logged_months if each > month), default=None),
    )


def parse_path_date(text: str) -> date:
    try:
        return date.fromisoformat(text)
    except ValueError as error:
        raise NotFoundError from error
