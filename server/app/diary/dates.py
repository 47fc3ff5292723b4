import calendar
from datetime import date, timedelta


def add_days(day: date, day_count: int) -> date | None:
    """Return None beyond the ends of the calendar (years 1 and 9999)."""
    try:
        return day + timedelta(days=day_count)
    except OverflowError:
        return None


def list_week_days(day: date) -> list[date]:
    """Return Monday to Sunday of the week of `day`."""
    week = (add_days(day, weekday - day.weekday()) for weekday in range(7))
    return [week_day for week_day in week if week_day is not None]


def list_month_days(month: date) -> list[date]:
    _, day_count = calendar.monthrange(month.year, month.month)
    return [month.replace(day=day_number) for day_number in range(1, day_count + 1)]
