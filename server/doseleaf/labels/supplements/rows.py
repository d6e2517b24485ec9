"""Traverses the ingredient rows of a DSLD label."""

import re
from collections.abc import Iterator

from doseleaf.labels.text.sentences import normalize_whitespace
from doseleaf.providers.json_client import JsonObject

_NUTRITION_LINE = re.compile(
    r"""(?:(?:total|fat)\ )?calories(?:\ from\ .*)?|energy|cholesterol|sodium|(?:total\ )?protein
    |(?:(?:total|trans|other|saturated|(?:poly|mono)?unsaturated)\ )?fats?
    |(?:(?:total|other|net)\ )?carb(?:ohydrate)?s?|(?:(?:total|(?:includes\ )?added)\ )?sugars?
    |sugar\ alcohols?|(?:(?:total\ )?dietary\ |(?:in)?soluble\ )?fiber""",
    re.IGNORECASE | re.VERBOSE,
)
_UNIT_SYMBOLS = {"Gram(s)": "g", "grams": "g", "Calorie(s)": "", "{Calories}": ""}
_OPERATOR_SYMBOLS = {"=": "", "<=": "≤", ">=": "≥"}
_UNSTATED_UNITS = (None, "NP", "Not Present")


def iterate_rows(rows: list[JsonObject] | None) -> Iterator[JsonObject]:
    """Yields each of `rows`, followed by its nested rows."""
    for row in rows or []:
        yield row
        yield from iterate_rows(row.get("nestedRows"))


def get_other_ingredients(record: JsonObject) -> list[JsonObject]:
    return list(iterate_rows((record.get("otheringredients") or {}).get("ingredients")))


def get_name(entry: JsonObject) -> str:
    return normalize_whitespace(entry.get("name") or "")


def is_nutrition_line(row: JsonObject) -> bool:
    return bool(_NUTRITION_LINE.fullmatch(get_name(row)))


def format_entry(entry: JsonObject) -> str:
    """Returns the name with its forms, such as "Vitamin D (as Cholecalciferol)"."""
    forms = ", ".join(
        normalize_whitespace(f"{form.get('prefix') or ''} {format_entry(form)}")
        for form in entry.get("forms") or []
    )
    return f"{get_name(entry)} ({forms})" if forms else get_name(entry)


def format_amount(quantity: JsonObject) -> str:
    if quantity.get("unit") in _UNSTATED_UNITS or quantity.get("quantity") is None:
        return ""
    operator = quantity.get("operator") or ""
    operator = _OPERATOR_SYMBOLS.get(operator, operator)
    return f"{operator}{format_number(quantity['quantity'])} {format_unit(quantity)}".strip()


def format_number(number: float) -> str:
    return f"{number:,f}".rstrip("0").rstrip(".")


def format_unit(quantity: JsonObject) -> str:
    unit: str = quantity.get("unit") or ""
    return _UNIT_SYMBOLS.get(unit, unit).strip("{}")
