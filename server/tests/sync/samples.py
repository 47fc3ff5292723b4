from uuid import uuid4

from dev.sample_changes import (
    build_change,
    build_entry,
    build_goal,
    build_nutrients,
    build_portion,
    build_setting,
    build_snapshot,
)


def build_favorite(food_id="fdc:2657257"):
    return build_change("favorite", food_id, {"addedAt": 1, "foodSnapshot": build_snapshot()})


def build_preset(items=None):
    data = {"name": "Usual coffee", "items": items or [build_portion()]}
    return build_change("preset", str(uuid4()), data)


def build_custom_food():
    data = {
        "name": "Protein bar",
        "brand": None,
        "isDrink": False,
        "basis": "count",
        "servings": [{"label": "1 bar", "grams": 100, "isVolume": False}],
        "per100": build_nutrients(carbs=20, fiber=5, sugarAlcohol=3),
        "carbsExcludeFiber": False,
        "barcode": "00012345678905",
        "servingSize": 1,
        "servingUnit": "piece",
    }
    return build_change("customFood", str(uuid4()), data)


CHANGE_BUILDERS = {
    "entry": build_entry,
    "favorite": build_favorite,
    "preset": build_preset,
    "customFood": build_custom_food,
    "goal": lambda: build_goal("2027-01-10", "lunch", 45, 30),
    "units": lambda: build_setting("units", "us"),
    "headline": lambda: build_setting("headline", "net"),
}
