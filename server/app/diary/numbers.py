import math

# Floating-point error below this many decimals is removed before rounding or comparing.
NOISE_DECIMALS = 9
UNKNOWN_VALUE = "–"


def remove_float_noise(value: float) -> float:
    return round(value, NOISE_DECIMALS)


def round_half_up(value: float, decimals: int) -> float:
    factor = 10.0**decimals
    return math.floor(remove_float_noise(value * factor) + 0.5) / factor


def format_nutrient(grams: float | None) -> str:
    """Format with one decimal and no unit: "25.1"."""
    return UNKNOWN_VALUE if grams is None else f"{round_half_up(grams, 1):.1f}"


def format_grams(grams: float | None) -> str:
    return UNKNOWN_VALUE if grams is None else f"{format_nutrient(grams)} g"


def format_calories(kcal: float | None) -> str:
    return UNKNOWN_VALUE if kcal is None else f"{round_half_up(kcal, 0):.0f}"


def format_decimal(value: float, max_decimals: int = 2) -> str:
    """Format with no trailing zeros. `max_decimals` must be at least 1."""
    return f"{round_half_up(value, max_decimals):.{max_decimals}f}".rstrip("0").rstrip(".")
