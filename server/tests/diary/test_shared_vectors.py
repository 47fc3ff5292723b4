"""The app's test suite reads the same file."""

import json

import pytest

from app.diary.goals import Progress
from app.diary.numbers import format_nutrient
from app.diary.nutrition import get_net_carbs
from dev.databases import SERVER_DIRECTORY

VECTORS = json.loads((SERVER_DIRECTORY.parent / "test-vectors/nutrition.json").read_text())


@pytest.mark.parametrize("vector", VECTORS["netCarbs"], ids=str)
def test_net_carbs(vector):
    net_carbs = get_net_carbs(
        vector["carbs"], vector["fiber"], vector["sugarAlcohol"], vector["carbsExcludeFiber"]
    )

    assert net_carbs == pytest.approx(vector["expected"])


@pytest.mark.parametrize("vector", VECTORS["displayRounding"], ids=str)
def test_display_rounding(vector):
    assert format_nutrient(vector["value"]) == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["goalStatus"], ids=str)
def test_goal_status(vector):
    assert Progress(vector["total"], vector["goal"]).status == vector["expected"]
