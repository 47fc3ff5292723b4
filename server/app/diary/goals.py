from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Literal, get_args

from app.diary.numbers import format_grams, remove_float_noise, round_half_up
from app.sync.record_data import GoalData, GoalScope, Headline, Meal

MEALS: tuple[Meal, ...] = get_args(Meal)
WARNING_RATIO = 0.9

GoalStatus = Literal["none", "within", "warning", "over"]


@dataclass(frozen=True)
class Progress:
    """A headline total against its goal. A `goal` of 0 means no goal."""

    total: float
    goal: float

    @property
    def status(self) -> GoalStatus:
        """Compares the displayed (rounded) total with the goal."""
        if self.goal == 0:
            return "none"
        displayed_total = round_half_up(self.total, 1)
        if displayed_total > self.goal:
            return "over"
        is_near_goal = displayed_total >= remove_float_noise(self.goal * WARNING_RATIO)
        return "warning" if is_near_goal else "within"

    @property
    def percent(self) -> float:
        return min(100, 100 * self.total / self.goal) if self.goal else 0

    def format_balance(self) -> str:
        """Format the distance to the goal: "2.0 g left" or "3.0 g over"."""
        remaining = self.goal - round_half_up(self.total, 1)
        return f"{format_grams(abs(remaining))} {'over' if remaining < 0 else 'left'}"


def get_goal_grams(
    records: Sequence[GoalData], day: date, headline: Headline
) -> dict[GoalScope, float]:
    """Return each scope's goal on `day`, 0 for none. `records` is sorted by effective date.

    Days before the first effective date use that date's goals. A day without a goal of its own
    has the sum of the meal goals when all four are set.
    """
    goals: dict[GoalScope, float] = dict.fromkeys(get_args(GoalScope), 0)
    for record in records:
        if record.effective_date <= max(day.isoformat(), records[0].effective_date):
            goals[record.scope] = record.net_carbs if headline == "net" else record.carbs

    meal_goals = [goals[meal] for meal in MEALS]
    if goals["day"] == 0 and all(meal_goals):
        goals["day"] = remove_float_noise(sum(meal_goals))
    return goals
