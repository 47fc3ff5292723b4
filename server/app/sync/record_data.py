"""The schema of `data` for each record kind. Every field is required; some are nullable."""

import datetime
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, model_validator
from pydantic_core import PydanticCustomError

from app.schemas import NoNul, RequestSchema, Timestamp

MAX_MEAL_GOAL_GRAMS = 500
MAX_DAY_GOAL_GRAMS = 1000


def check_calendar_date(text: str) -> str:
    try:
        datetime.date.fromisoformat(text)
    except ValueError as error:
        raise PydanticCustomError("date", "Date should exist in the calendar") from error
    return text


Meal = Literal["breakfast", "lunch", "dinner", "snacks"]
GoalScope = Literal[Meal, "day"]
Basis = Literal["mass", "volume", "count"]
UnitSystem = Literal["us", "metric"]
Headline = Literal["carbs", "net"]

LocalDate = Annotated[
    str, Field(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$"), AfterValidator(check_calendar_date)
]
LocalTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
FoodId = Annotated[str, Field(min_length=1, max_length=100), NoNul]
ServingLabel = Annotated[str, Field(min_length=1, max_length=200), NoNul]
CompanyName = Annotated[str, Field(max_length=200), NoNul]
Grams = Annotated[float, Field(gt=0, le=1_000_000)]
# The limit is high because a tiny serving has large per-100 values.
NutrientAmount = Annotated[float, Field(ge=0, le=10_000_000)]
GoalGrams = Annotated[float, Field(ge=0, le=MAX_DAY_GOAL_GRAMS)]


class Nutrients(RequestSchema):
    """A null value is unknown."""

    carbs: NutrientAmount
    fiber: NutrientAmount | None
    sugar_alcohol: NutrientAmount | None
    kcal: NutrientAmount | None
    protein: NutrientAmount | None
    fat: NutrientAmount | None


class Serving(RequestSchema):
    label: ServingLabel
    grams: Grams
    is_volume: bool


class FoodFacts(RequestSchema):
    basis: Basis
    servings: Annotated[list[Serving], Field(max_length=50)]
    per100: Nutrients
    carbs_exclude_fiber: bool


class FoodSnapshot(FoodFacts):
    name: Annotated[str, Field(min_length=1, max_length=300), NoNul]
    brand: CompanyName | None
    restaurant: CompanyName | None


class Portion(RequestSchema):
    """An amount of a food: `grams` × `quantity`, in the unit of the snapshot's basis."""

    food_id: FoodId | None
    food_snapshot: FoodSnapshot
    serving_label: ServingLabel
    grams: Grams
    quantity: Annotated[float, Field(gt=0, le=5000)]


class EntryData(Portion):
    date: LocalDate
    time: LocalTime | None
    meal: Meal
    created_at: Timestamp


class FavoriteData(RequestSchema):
    added_at: Timestamp
    food_snapshot: FoodSnapshot | None


class PresetData(RequestSchema):
    name: Annotated[str, Field(min_length=1, max_length=40), NoNul]
    items: Annotated[list[Portion], Field(min_length=1, max_length=100)]


class CustomFoodData(FoodFacts):
    name: Annotated[str, Field(min_length=1, max_length=60), NoNul]
    brand: Annotated[str, Field(max_length=60), NoNul] | None
    is_drink: bool
    barcode: Annotated[str, Field(pattern=r"^[0-9]{14}$")] | None
    serving_size: Annotated[float, Field(gt=0, le=100_000)]
    serving_unit: Literal["g", "oz", "ml", "fl oz", "piece"]


class GoalData(RequestSchema):
    """0 means no goal. A meal's goals are at most 500 g, the day's at most 1000 g."""

    effective_date: LocalDate
    scope: GoalScope
    carbs: GoalGrams
    net_carbs: GoalGrams

    @model_validator(mode="after")
    def check_meal_limit(self) -> Self:
        if self.scope != "day" and max(self.carbs, self.net_carbs) > MAX_MEAL_GOAL_GRAMS:
            raise PydanticCustomError(
                "meal_goal",
                "A meal's carbs and netCarbs should be at most {limit}",
                {"limit": MAX_MEAL_GOAL_GRAMS},
            )
        return self


class UnitsSettingData(RequestSchema):
    value: UnitSystem


class HeadlineSettingData(RequestSchema):
    value: Headline
