"""Formats an entry's amount the way the app does."""

import re
import unicodedata
from fractions import Fraction
from typing import Literal

from app.diary.numbers import format_decimal
from app.sync.record_data import Portion, UnitSystem

Dimension = Literal["mass", "volume"]

# Each unit's dimension, and its size in g or ml.
UNITS: dict[str, tuple[Dimension, float]] = {
    "g": ("mass", 1),
    "oz": ("mass", 28.35),
    "ml": ("volume", 1),
    "fl oz": ("volume", 29.57),
}
DISPLAY_UNITS: dict[UnitSystem, dict[Dimension, str]] = {
    "metric": {"mass": "g", "volume": "ml"},
    "us": {"mass": "oz", "volume": "fl oz"},
}

MEASURE_LABEL = re.compile(r"(?P<amount>.*?)\s*(?P<unit>g|fl oz|oz|ml)")
# Matches the "1 " of "1 medium", and not that of "1 1/2 cups".
LEADING_ONE = re.compile(r"^1 (?![0-9¼-¾⅐-⅞])")
DECIMAL = re.compile(r"[0-9]+[.,]?[0-9]*|[.,][0-9]+")
# "1,250" may mean 1.25 or 1250.
AMBIGUOUS_DECIMAL = re.compile(r"[1-9][0-9]{0,2},[0-9]{3}")
MIXED_FRACTION = re.compile(r"(?:(?P<whole>[0-9]+)\s+)?(?P<fraction>[0-9]+/0*[1-9][0-9]*)")
FRACTION_CHARACTER = re.compile(r"[¼-¾⅐-⅞]")
FRACTION_SLASH = re.compile(r"\s*[/\N{FRACTION SLASH}]\s*")


def format_amount(portion: Portion, units: UnitSystem) -> str:
    """Format the restaurant or brand, if any, and the portion."""
    vendor_name = portion.food_snapshot.restaurant or portion.food_snapshot.brand
    text = format_portion(portion, units)
    return f"{vendor_name} · {text}" if vendor_name else text


def format_portion(portion: Portion, units: UnitSystem) -> str:
    """Format as "1 medium · 182 g", "2 × medium · 364 g" or "85 g"."""
    servings = portion.serving_label
    if portion.quantity != 1:
        servings = f"{format_decimal(portion.quantity)} × {LEADING_ONE.sub('', servings)}"

    basis = portion.food_snapshot.basis
    if basis == "count":
        return servings
    return format_measure_portion(portion, units) or (
        f"{servings} · {format_measure(portion.grams * portion.quantity, basis, units)}"
    )


def format_measure_portion(portion: Portion, units: UnitSystem) -> str | None:
    """Format a portion whose label is only a measure ("g", "100 g", "12 fl oz")."""
    match = MEASURE_LABEL.fullmatch(portion.serving_label)
    label_amount = parse_label_amount(match["amount"] or "1") if match else None
    if match is None or label_amount is None:
        return None

    # A label of "8 fl oz" often weighs a rounded 240 ml; US mode shows it as the label prints it.
    dimension, metric_size = UNITS[match["unit"]]
    uses_label_size = dimension != portion.food_snapshot.basis or (
        units == "us" and metric_size != 1
    )
    size = label_amount * metric_size if uses_label_size else portion.grams
    return format_measure(size * portion.quantity, dimension, units)


def format_measure(metric_amount: float, dimension: Dimension, units: UnitSystem) -> str:
    unit = DISPLAY_UNITS[units][dimension]
    amount = metric_amount / UNITS[unit][1]
    return f"{format_decimal(amount, 2 if amount < 0.95 else 1)} {unit}"


def parse_label_amount(text: str) -> float | None:
    """Parse "1.5", "1,5", "1 1/2" or "1½"; return None for anything else."""
    text = FRACTION_CHARACTER.sub(r" \g<0>", text)
    text = FRACTION_SLASH.sub("/", unicodedata.normalize("NFKC", text)).strip()
    if DECIMAL.fullmatch(text) and not AMBIGUOUS_DECIMAL.fullmatch(text):
        return float(text.replace(",", "."))
    if match := MIXED_FRACTION.fullmatch(text):
        return float(int(match["whole"] or 0) + Fraction(match["fraction"]))
    return None
