import pytest

from app.diary.portion_text import format_amount, format_portion
from app.sync.record_data import Portion
from dev.sample_changes import build_portion, build_snapshot


@pytest.mark.parametrize(
    ("basis", "label", "grams", "quantity", "units", "expected"),
    [
        ("mass", "1 medium", 182, 1, "metric", "1 medium · 182 g"),
        ("mass", "1 medium", 182, 2, "metric", "2 × medium · 364 g"),
        ("mass", "1 medium", 182, 1, "us", "1 medium · 6.4 oz"),
        ("mass", "½ cup", 122, 2, "metric", "2 × ½ cup · 244 g"),
        ("mass", "1 1/2 cups", 300, 0.5, "metric", "0.5 × 1 1/2 cups · 150 g"),
        ("mass", "g", 1, 85, "metric", "85 g"),
        ("mass", "g", 1, 100, "us", "3.5 oz"),
        ("mass", "g", 1, 5, "us", "0.18 oz"),
        ("mass", "100 g", 100, 1.5, "metric", "150 g"),
        ("mass", "oz", 28.35, 2, "metric", "56.7 g"),
        ("mass", "1½ oz", 42, 1, "us", "1.5 oz"),
        ("mass", "1 / 2 oz", 14, 1, "us", "0.5 oz"),
        ("mass", "ml", 1.04, 250, "metric", "250 ml"),
        ("mass", "1 egg", 50, 1, "metric", "1 egg · 50 g"),
        ("mass", "1/0 oz", 50, 1, "metric", "1/0 oz · 50 g"),
        ("volume", "8 fl oz", 240, 1, "us", "8 fl oz"),
        ("volume", "8 fl oz", 240, 1, "metric", "240 ml"),
        ("volume", "1 can", 355, 1, "us", "1 can · 12 fl oz"),
        ("count", "1 sandwich", 100, 1, "metric", "1 sandwich"),
        ("count", "1 sandwich", 100, 2, "us", "2 × sandwich"),
    ],
)
def test_portion_text(basis, label, grams, quantity, units, expected):
    portion = build_portion(
        foodSnapshot=build_snapshot(basis=basis), servingLabel=label, grams=grams, quantity=quantity
    )

    assert format_portion(Portion.model_validate(portion), units) == expected


def test_amount_starts_with_the_restaurant():
    portion = build_portion(foodSnapshot=build_snapshot(restaurant="Cafe", brand="Orchard"))

    assert format_amount(Portion.model_validate(portion), "metric") == "Cafe · 1 medium · 182 g"
