"""Totals and goal progress of a meal, a day and a month."""

from dataclasses import dataclass
from datetime import date

from app.diary.goals import MEALS, Progress, get_goal_grams
from app.diary.nutrition import CarbCounts, sum_carb_counts
from app.diary.repository import Preferences
from app.sync.record_data import EntryData, Headline, Meal


@dataclass(frozen=True)
class Summary:
    entries: list[EntryData]
    counts: CarbCounts
    progress: Progress


@dataclass(frozen=True)
class DaySummary:
    day: date
    total: Summary
    meals: dict[Meal, Summary]


@dataclass(frozen=True)
class MonthSummary:
    days: list[DaySummary]

    @property
    def logged_days(self) -> list[DaySummary]:
        return [day for day in self.days if day.total.entries]

    @property
    def daily_average(self) -> float:
        """Days without entries do not count."""
        totals = [day.total.progress.total for day in self.logged_days]
        return sum(totals) / len(totals) if totals else 0

    @property
    def goal_day_count(self) -> int:
        return sum(day.total.progress.status != "none" for day in self.logged_days)

    @property
    def within_goal_day_count(self) -> int:
        return sum(day.total.progress.status in ("within", "warning") for day in self.logged_days)

    @property
    def chart_maximum(self) -> float:
        """The largest total or goal; at least 1, so that it can divide."""
        progresses = [day.total.progress for day in self.days]
        return max(1, *(max(progress.total, progress.goal) for progress in progresses))


def summarize_entries(entries: list[EntryData], goal: float, headline: Headline) -> Summary:
    counts = sum_carb_counts(entries)
    return Summary(entries, counts, Progress(counts.get_count(headline), goal))


def summarize_day(day: date, entries: list[EntryData], preferences: Preferences) -> DaySummary:
    headline = preferences.headline
    goals = get_goal_grams(preferences.goals, day, headline)
    meals = {
        meal: summarize_entries(
            [entry for entry in entries if entry.meal == meal], goals[meal], headline
        )
        for meal in MEALS
    }
    return DaySummary(day, summarize_entries(entries, goals["day"], headline), meals)
