"""Builds changes in their wire format, for the demo diary, tests and benchmarks."""

from typing import Any
from uuid import uuid4

Json = dict[str, Any]

# In the past, so that any edit on a device wins over a sample.
DEFAULT_TIMESTAMP = 1_700_000_000_000
NUTRIENT_NAMES = ("carbs", "fiber", "sugarAlcohol", "kcal", "protein", "fat")


def build_nutrients(**values: float | None) -> Json:
    return dict.fromkeys(NUTRIENT_NAMES) | values


def build_snapshot(**overrides: object) -> Json:
    return {
        "name": "Apple",
        "brand": None,
        "restaurant": None,
        "basis": "mass",
        "servings": [
            {"label": "1 medium", "grams": 182, "isVolume": False},
            {"label": "1 small", "grams": 149, "isVolume": False},
            {"label": "1 cup, sliced", "grams": 109, "isVolume": True},
        ],
        "per100": build_nutrients(carbs=13.8, fiber=2.4, kcal=52, protein=0.3, fat=0.2),
        "carbsExcludeFiber": False,
    } | overrides


def build_portion(**overrides: object) -> Json:
    return {
        "foodId": "fdc:171688",
        "foodSnapshot": build_snapshot(),
        "servingLabel": "1 medium",
        "grams": 182,
        "quantity": 1,
    } | overrides


def build_change(
    kind: str, record_id: str, data: Json, updated_at: int = DEFAULT_TIMESTAMP
) -> Json:
    return {"kind": kind, "id": record_id, "updatedAt": updated_at, "deleted": False, "data": data}


def build_entry(**overrides: object) -> Json:
    """Build a new entry of one apple; `overrides` replace fields of its data."""
    data = build_portion(
        date="2027-01-10", time=None, meal="breakfast", createdAt=DEFAULT_TIMESTAMP
    )
    return build_change("entry", str(uuid4()), data | overrides)


def build_goal(effective_date: str, scope: str, carbs: float, net_carbs: float = 0) -> Json:
    data = {"effectiveDate": effective_date, "scope": scope, "carbs": carbs, "netCarbs": net_carbs}
    return build_change("goal", f"{effective_date}:{scope}", data)


def build_setting(name: str, value: str) -> Json:
    return build_change("setting", name, {"value": value})
