"""Generates the demo account's diary. The nutrient values are approximate sample figures."""

import random
from datetime import date, timedelta
from typing import NamedTuple

from dev.sample_changes import (
    DEFAULT_TIMESTAMP,
    Json,
    build_entry,
    build_goal,
    build_nutrients,
    build_snapshot,
)

DAY_COUNT = 75
MEAL_GOALS = {"breakfast": 45, "lunch": 45, "dinner": 45, "snacks": 15}
MEAL_HOURS = {"breakfast": 7, "lunch": 12, "dinner": 18, "snacks": 15}


class DemoFood(NamedTuple):
    """Nutrients are per 100 g."""

    name: str
    serving_label: str
    grams: float
    carbs: float
    fiber: float
    kcal: float
    protein: float
    fat: float


APPLE = DemoFood("Apple", "1 medium", 182, 13.8, 2.4, 52, 0.3, 0.2)
BLUEBERRIES = DemoFood("Blueberries", "½ cup", 74, 14.5, 2.4, 57, 0.7, 0.3)
OATMEAL = DemoFood("Oatmeal, cooked", "1 cup", 234, 12, 1.7, 71, 2.5, 1.5)
YOGURT = DemoFood("Greek yogurt, plain", "1 container", 170, 3.6, 0, 59, 10.2, 0.4)
EGGS = DemoFood("Scrambled eggs", "2 eggs", 122, 1.6, 0, 149, 10, 11)
BREAD = DemoFood("Whole-wheat bread", "1 slice", 32, 42.7, 6, 252, 12.4, 3.5)
SOUP = DemoFood("Lentil soup", "1 bowl", 300, 10.2, 3.4, 62, 3.7, 1.1)
SALAD = DemoFood("Caesar salad", "1 bowl", 220, 7.5, 1.5, 160, 5, 12.5)
CHICKEN = DemoFood("Chicken breast, grilled", "1 breast", 150, 0, 0, 165, 31, 3.6)
SALMON = DemoFood("Salmon, baked", "1 fillet", 154, 0, 0, 206, 22.1, 12.4)
RICE = DemoFood("Brown rice, cooked", "¾ cup", 146, 23, 1.8, 112, 2.3, 0.8)
PASTA = DemoFood("Spaghetti with tomato sauce", "1 plate", 340, 19.5, 1.8, 108, 3.8, 1.5)
BROCCOLI = DemoFood("Broccoli, steamed", "½ cup", 78, 7.2, 3.3, 35, 2.4, 0.4)
ALMONDS = DemoFood("Almonds", "1 handful", 28, 21.6, 12.5, 579, 21.2, 49.9)
CHOCOLATE = DemoFood("Dark chocolate", "2 squares", 20, 45.9, 10.9, 598, 7.8, 42.6)

MENUS = {
    "breakfast": [[OATMEAL, BLUEBERRIES], [EGGS, BREAD, APPLE], [YOGURT, BLUEBERRIES, ALMONDS]],
    "lunch": [[SOUP, BREAD], [SALAD, CHICKEN, BREAD], [CHICKEN, RICE]],
    "dinner": [[SALMON, RICE, BROCCOLI], [CHICKEN, SALAD], [PASTA, BROCCOLI]],
    "snacks": [[ALMONDS], [YOGURT, CHOCOLATE], [APPLE], []],
}


def build_demo_diary(last_day: date) -> list[Json]:
    """Return meal goals and `DAY_COUNT` days of entries that end on `last_day`."""
    generator = random.Random(0)
    days = [last_day - timedelta(days=offset) for offset in reversed(range(DAY_COUNT))]
    changes = [build_goal(days[0].isoformat(), meal, grams) for meal, grams in MEAL_GOALS.items()]
    for day in days:
        for meal, menus in MENUS.items():
            time = f"{MEAL_HOURS[meal]:02d}:{generator.randrange(0, 60, 5):02d}"
            for food in generator.choice(menus):
                changes.append(
                    build_entry(
                        date=day.isoformat(),
                        time=time,
                        meal=meal,
                        createdAt=DEFAULT_TIMESTAMP + len(changes),
                        **build_serving_fields(food),
                    )
                )
    return changes


def build_serving_fields(food: DemoFood) -> Json:
    per100 = build_nutrients(
        carbs=food.carbs, fiber=food.fiber, kcal=food.kcal, protein=food.protein, fat=food.fat
    )
    serving = {"label": food.serving_label, "grams": food.grams, "isVolume": False}
    return {
        "foodId": None,
        "foodSnapshot": build_snapshot(name=food.name, servings=[serving], per100=per100),
        "servingLabel": food.serving_label,
        "grams": food.grams,
    }
