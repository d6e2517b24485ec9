"""Tells a package's name from the small print of a Drug Facts or Supplement Facts panel."""

import statistics
from collections.abc import Sequence

from doseleaf.identification.photos.layout import is_same_row
from doseleaf.identification.photos.line_parsing import ParsedLine

PANEL_PHRASES = (
    "drugfacts",
    "supplementfacts",
    "nutritionfacts",
    "amountperserving",
    "servingsize",
    "dailyvalue",
    "askadoctor",
    "inactiveingredients",
)
# Body text is not taller than this multiple of the panel's median line.
MAX_BODY_HEIGHT_RATIO = 1.4
# Rows that the law requires on any food, whatever it is sold for.
NUTRITION_WORDS = frozenset({"calories", "carb", "carbohydrate", "cholesterol", "fat", "sugars"})


def has_facts_panel(lines: Sequence[ParsedLine]) -> bool:
    return any(line.has_phrase(phrase) for line in lines for phrase in PANEL_PHRASES)


def select_display_lines(lines: Sequence[ParsedLine]) -> list[ParsedLine]:
    """Returns the lines that are too large to be the panel's body text."""
    body_height = statistics.median(line.line.height for line in lines)
    return [line for line in lines if line.line.height > MAX_BODY_HEIGHT_RATIO * body_height]


def select_ingredient_rows(lines: Sequence[ParsedLine]) -> list[ParsedLine]:
    """Returns the lines that have an amount, in themselves or further along their row."""
    amount_lines = [line.line for line in lines if line.amounts and not line.words]
    return [
        line
        for line in lines
        if NUTRITION_WORDS.isdisjoint(line.words)
        and line.words != ("sodium",)
        and (
            line.amounts
            or any(
                is_same_row(line.line, other) and other.center_x > line.line.center_x
                for other in amount_lines
            )
        )
    ]
