from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

from app.diary.numbers import UNKNOWN_VALUE, format_nutrient, remove_float_noise, round_half_up
from app.sync.record_data import Headline, Portion

OptionalNutrient = Literal["fiber", "kcal", "protein", "fat"]


@dataclass(frozen=True)
class CarbCounts:
    carbs: float
    net_carbs: float

    def get_count(self, headline: Headline) -> float:
        return self.net_carbs if headline == "net" else self.carbs

    def get_other_count(self, headline: Headline) -> float:
        return self.carbs if headline == "net" else self.net_carbs


def get_net_carbs(
    carbs: float, fiber: float | None, sugar_alcohol: float | None, carbs_exclude_fiber: bool
) -> float:
    """Return carbs minus fiber and sugar alcohols, at least 0. Unknown values subtract nothing."""
    subtracted_fiber = 0 if carbs_exclude_fiber else fiber or 0
    return max(0, carbs - subtracted_fiber - (sugar_alcohol or 0))


def scale_to_portion(per100_value: float, portion: Portion) -> float:
    return per100_value * (portion.grams * portion.quantity / 100)


def sum_carb_counts(portions: Sequence[Portion]) -> CarbCounts:
    """Sum unrounded values. Net carbs are clamped at 0 for each portion."""
    carbs = net_carbs = 0.0
    for portion in portions:
        food = portion.food_snapshot
        per100 = food.per100
        net_per100 = get_net_carbs(
            per100.carbs, per100.fiber, per100.sugar_alcohol, food.carbs_exclude_fiber
        )
        carbs += scale_to_portion(per100.carbs, portion)
        net_carbs += scale_to_portion(net_per100, portion)
    return CarbCounts(remove_float_noise(carbs), remove_float_noise(net_carbs))


def format_total(portions: Sequence[Portion], nutrient: OptionalNutrient) -> str:
    """Format the sum of `nutrient`. A "+" marks a sum that lacks some portions' values."""
    known_values = [
        scale_to_portion(per100_value, portion)
        for portion in portions
        if (per100_value := getattr(portion.food_snapshot.per100, nutrient)) is not None
    ]
    if portions and not known_values:
        return UNKNOWN_VALUE
    total = sum(known_values)
    marker = "+" if len(known_values) < len(portions) else ""
    if nutrient == "kcal":
        return f"{round_half_up(total, 0):.0f}{marker}"
    return f"{format_nutrient(total)}{marker} g"
