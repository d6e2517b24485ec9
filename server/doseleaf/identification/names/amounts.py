"""Strengths in a comparable unit, so that "25 mcg" equals "0.025 mg" and "1%" "10 mg/g"."""

import re
from dataclasses import dataclass
from decimal import Decimal

from doseleaf.identification.names.words import fold_text

_MILLIGRAMS_BY_UNIT = {
    **dict.fromkeys(("mg", "mgs", "milligram", "milligrams"), Decimal(1)),
    **dict.fromkeys(("mcg", "ug", "microgram", "micrograms"), Decimal("0.001")),
    **dict.fromkeys(("g", "gm", "gram", "grams"), Decimal(1000)),
}
_OTHER_UNITS = {"%": "%", "percent": "%", "iu": "iu", "units": "iu", "meq": "meq", "ml": "ml"}
_NUMBER = r"(?:[0-9]{1,7}(?:\.[0-9]{1,7})?|\.[0-9]{1,7})"
# A number that follows a letter is part of a name, as in "B12".
_AMOUNT = re.compile(
    rf"(?<![a-z0-9.])(?P<values>{_NUMBER}(?:/{_NUMBER}){{0,3}}) ?"
    rf"(?P<unit>{'|'.join([*_MILLIGRAMS_BY_UNIT, *_OTHER_UNITS])})(?![a-z])"
    rf"(?: ?(?:/|per ) ?(?P<base_value>{_NUMBER})? ?(?:ml|g)(?![a-z]))?"
)


@dataclass(frozen=True, slots=True)
class Amount:
    value: Decimal
    unit: str


def find_amounts(text: str) -> list[Amount]:
    """Returns each amount in `text`. "49/51 mg" holds two; "160 mg/5 mL" holds 160 mg."""
    return [amount for match in _AMOUNT.finditer(fold_text(text)) for amount in _parse_match(match)]


def find_strengths(text: str) -> list[Amount]:
    """Returns each amount in `text`, and each concentration also as a percentage."""
    return [*find_amounts(text), *find_percentages(text)]


def find_percentages(text: str) -> list[Amount]:
    """Returns each mass concentration in `text` as a percentage."""
    percentages = []
    for match in _AMOUNT.finditer(fold_text(text)):
        is_concentration = match.end() > match.end("unit") and match["unit"] in _MILLIGRAMS_BY_UNIT
        if is_concentration and (base_value := Decimal(match["base_value"] or 1)):
            percentages.append(Amount(_parse_match(match)[0].value / base_value / 10, "%"))
    return percentages


def remove_amounts(text: str) -> str:
    return _AMOUNT.sub(" ", fold_text(text))


def _parse_match(match: re.Match[str]) -> list[Amount]:
    values = [Decimal(value) for value in match["values"].split("/")]
    if scale := _MILLIGRAMS_BY_UNIT.get(match["unit"]):
        return [Amount(value * scale, "mg") for value in values]
    return [Amount(value, _OTHER_UNITS[match["unit"]]) for value in values]
