from datetime import date

import pytest

from app.diary.goals import MEALS, Progress, get_goal_grams
from app.sync.record_data import GoalData
from dev.sample_changes import build_goal

DAY = date(2027, 1, 10)


def build_record(effective_date, scope, carbs, net_carbs=0):
    return GoalData.model_validate(build_goal(effective_date, scope, carbs, net_carbs)["data"])


@pytest.mark.parametrize(
    ("day", "expected"), [(date(2026, 1, 1), 45), (date(2027, 1, 9), 45), (date(2027, 1, 10), 30)]
)
def test_goal_applies_from_its_effective_date_and_the_first_also_before(day, expected):
    records = [build_record("2027-01-01", "lunch", 45), build_record("2027-01-10", "lunch", 30)]

    assert get_goal_grams(records, day, "carbs")["lunch"] == expected


def test_goal_follows_the_headline():
    assert get_goal_grams([build_record("2027-01-01", "day", 50, 20)], DAY, "net")["day"] == 20


@pytest.mark.parametrize(("meal_count", "expected"), [(3, 0), (4, 120)])
def test_day_goal_is_the_sum_only_when_all_four_meals_have_one(meal_count, expected):
    records = [build_record("2027-01-01", meal, 30) for meal in MEALS[:meal_count]]

    assert get_goal_grams(records, DAY, "carbs")["day"] == expected


def test_own_day_goal_overrides_the_sum():
    records = [build_record("2027-01-01", scope, 30) for scope in (*MEALS, "day")]

    assert get_goal_grams(records, DAY, "carbs")["day"] == 30


@pytest.mark.parametrize(
    ("total", "expected"), [(28, "2.0 g left"), (30.04, "0.0 g left"), (33, "3.0 g over")]
)
def test_balance_uses_the_displayed_total(total, expected):
    assert Progress(total, goal=30).format_balance() == expected
