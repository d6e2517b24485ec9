"""Tells a package's name from the small print of a Drug Facts or Supplement Facts panel."""

import math
import statistics
from collections.abc import Collection, Sequence

from doseleaf.identification.photos.layout import is_same_row
from doseleaf.identification.photos.line_parsing import ParsedLine

HEADING_PHRASES = ("drugfacts", "supplementfacts", "nutritionfacts")
SUPPLEMENT_PHRASES = ("supplementfacts", "amountperserving", "servingsize", "dailyvalue")
# On a round bottle, a photo often shows a part of the panel without its heading.
BODY_PHRASES = (
    "askadoctor",
    "doctororpharmacist",
    "donotusewith",
    "otherinformation",
    "stopuseand",
)
PANEL_PHRASES = frozenset({*HEADING_PHRASES, *SUPPLEMENT_PHRASES, *BODY_PHRASES})
# Matched exactly, since "active ingredient" is nearly the same and is printed on fronts.
INGREDIENT_LIST_HEADINGS = ("inactiveingredient", "otheringredient")
# Body text is not taller than this multiple of the panel's median line.
MAX_BODY_HEIGHT_RATIO = 1.4
# A panel with more amounts than this does not say which ingredient names the product.
MAX_DRUG_AMOUNT_COUNT = 5
MAX_SUPPLEMENT_AMOUNT_COUNT = 1
# Rows that the law requires on any food, whatever it is sold for.
NUTRITION_WORDS = frozenset({"carbohydrate", "cholesterol", "fat", "fiber", "protein", "sugars"})


def has_facts_panel(lines: Sequence[ParsedLine]) -> bool:
    return _has_any_phrase(lines, PANEL_PHRASES) or any(
        line.letters.startswith(INGREDIENT_LIST_HEADINGS) for line in lines
    )


def select_display_lines(lines: Sequence[ParsedLine]) -> list[ParsedLine]:
    """Returns the lines that lie above the panel or are too large to be its body text."""
    body_height = statistics.median(line.line.height for line in lines)
    headings = [line.line for line in lines if _has_any_phrase([line], HEADING_PHRASES)]
    panel_top = min((line.center_y - line.height for line in headings), default=-math.inf)
    return [
        line
        for line in lines
        if not _has_any_phrase([line], PANEL_PHRASES)
        and not line.is_sentence
        and (
            line.line.height > MAX_BODY_HEIGHT_RATIO * body_height or line.line.center_y < panel_top
        )
    ]


def select_ingredient_rows(lines: Sequence[ParsedLine]) -> list[ParsedLine]:
    """Returns the lines that have an amount, in themselves or further along their row."""
    # A percentage that stands alone is a daily value.
    amount_lines = [
        line for line in lines if any(line.words or amount.unit != "%" for amount in line.amounts)
    ]
    is_supplement = _has_any_phrase(lines, SUPPLEMENT_PHRASES)
    if len(amount_lines) > (
        MAX_SUPPLEMENT_AMOUNT_COUNT if is_supplement else MAX_DRUG_AMOUNT_COUNT
    ):
        return []
    return [
        line
        for line in lines
        if not line.is_sentence
        and NUTRITION_WORDS.isdisjoint(line.words)
        and line.words != ("sodium",)
        and (line in amount_lines or any(_is_amount_of(other, line) for other in amount_lines))
    ]


def _has_any_phrase(lines: Sequence[ParsedLine], phrases: Collection[str]) -> bool:
    return any(line.has_phrase(phrase) for line in lines for phrase in phrases)


def _is_amount_of(amount_line: ParsedLine, line: ParsedLine) -> bool:
    return (
        not amount_line.words
        and is_same_row(line.line, amount_line.line)
        and amount_line.line.center_x > line.line.center_x
    )
