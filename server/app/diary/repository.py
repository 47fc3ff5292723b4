"""Queries over one account's records that are not deleted."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.sync.models import Record
from app.sync.record_data import EntryData, GoalData, Headline, UnitSystem


@dataclass(frozen=True)
class Preferences:
    units: UnitSystem
    headline: Headline
    # Sorted by effective date.
    goals: list[GoalData]


async def load_preferences(db: AsyncSession, account_id: UUID) -> Preferences:
    result = await db.scalars(
        select(Record).where(
            Record.account_id == account_id, Record.kind.in_(["setting", "goal"]), ~Record.deleted
        )
    )
    records = result.all()
    settings = {record.id: record.data["value"] for record in records if record.kind == "setting"}
    goals = [GoalData.model_validate(record.data) for record in records if record.kind == "goal"]
    return Preferences(
        units=settings.get("units", "metric"),
        headline=settings.get("headline", "carbs"),
        goals=sorted(goals, key=lambda goal: goal.effective_date),
    )


async def list_entries_by_day(
    db: AsyncSession, account_id: UUID, first_day: date, last_day: date
) -> dict[date, list[EntryData]]:
    """Return the entries of each logged day in the range, in the order they were created."""
    rows = await db.scalars(
        select(Record.data).where(
            Record.account_id == account_id,
            Record.entry_date.between(first_day.isoformat(), last_day.isoformat()),
        )
    )
    entries_by_day: dict[date, list[EntryData]] = {}
    for entry in sorted(map(EntryData.model_validate, rows), key=lambda entry: entry.created_at):
        entries_by_day.setdefault(date.fromisoformat(entry.date), []).append(entry)
    return entries_by_day


async def list_logged_months(db: AsyncSession, account_id: UUID) -> list[date]:
    """Return the first day of each month that has entries, oldest first."""
    months = await db.scalars(
        select(func.left(Record.entry_date, len("YYYY-MM")))
        .where(Record.account_id == account_id, Record.entry_date.is_not(None))
        .distinct()
    )
    return sorted(date.fromisoformat(f"{month}-01") for month in months)
