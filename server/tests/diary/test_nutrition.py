from app.diary.nutrition import CarbCounts, format_total, sum_carb_counts
from app.sync.record_data import Portion
from dev.sample_changes import build_nutrients, build_portion, build_snapshot


def build_serving(quantity=1, **per100):
    snapshot = build_snapshot(per100=build_nutrients(**per100))
    return Portion.model_validate(
        build_portion(foodSnapshot=snapshot, grams=100, quantity=quantity)
    )


def test_counts_scale_with_the_quantity():
    portion = build_serving(quantity=2, carbs=20, fiber=5, sugarAlcohol=3)

    assert sum_carb_counts([portion]) == CarbCounts(carbs=40, net_carbs=24)


def test_net_carbs_are_clamped_for_each_portion():
    portions = [build_serving(carbs=1, fiber=5), build_serving(carbs=10)]

    assert sum_carb_counts(portions).net_carbs == 10


def test_values_are_summed_unrounded():
    assert sum_carb_counts([build_serving(carbs=0.04)] * 10).carbs == 0.4


def test_nutrient_that_no_portion_lists_is_unknown():
    assert format_total([build_serving(carbs=1)], "fat") == "–"


def test_nutrient_that_some_portions_list_is_partial():
    portions = [build_serving(carbs=1), build_serving(carbs=1, fat=3)]

    assert format_total(portions, "fat") == "3.0+ g"


def test_calories_are_whole_numbers():
    assert format_total([build_serving(carbs=1, kcal=94.5)], "kcal") == "95"
