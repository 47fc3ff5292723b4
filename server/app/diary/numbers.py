import math

# Floating-point error below this many decimals is removed before rounding or comparing.
NOISE_DECIMALS = 9
UNKNOWN_VALUE = "–"


def remove_float_noise(value: float) -> float:
    return round(value, NOISE_DECIMALS)


def round_half_up(value: float, decimals: int) -> float:
    factor = 10.0**decimals
    return math.floor(remove_float_noise(value * factor) + 0.5) / factor


def format_nutrient(grams: float) -> str:
    """Format with one decimal and no unit: "25.1"."""
    return f"{round_half_up(grams, 1):.1f}"


def format_grams(grams: float) -> str:
    return f"{format_nutrient(grams)} g"


def format_decimal(value: float, max_decimals: int = 2) -> str:
    """Format with no trailing zeros. `max_decimals` must be at least 1."""
    return f"{round_half_up(value, max_decimals):.{max_decimals}f}".rstrip("0").rstrip(".")
