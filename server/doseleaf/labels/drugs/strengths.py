"""Reads strengths and the dosage form from an over-the-counter label's active ingredients."""

import re

from doseleaf.labels.display_names import format_display_name
from doseleaf.labels.drugs.fields import get_openfda_values, get_texts
from doseleaf.labels.drugs.product_data import read_active_names
from doseleaf.labels.schemas import ActiveIngredient
from doseleaf.labels.text.sentences import list_words
from doseleaf.providers.json_client import JsonObject

_AMOUNT = r"(\d[\d,]{0,8}(?:\.\d{1,4})?) ?(mg|mcg|g|units|IU|%)(?![a-z/])"
_AMOUNT_AFTER_NAME = rf"(?: [a-z-]+){{0,4}}?[ ,:(.]{{0,3}}{_AMOUNT}(?!,? (?:or|and|to) \d)"
_DOSE_UNIT = re.compile(r"\b(?:in each|per) ([^)]{1,40})", re.IGNORECASE)
_VOLUME = re.compile(r"(?:\b\d{1,3}(?:\.\d{1,2})? ?)?mL\b|\bgram\b", re.IGNORECASE)
_FORM = re.compile(r"tablet|caplet|capsule|softgel|gelcap|lozenge|suppository|packet", re.I)


def list_active_ingredients(record: JsonObject) -> list[ActiveIngredient]:
    """Strengths are given only if the label has one product and one amount for every name."""
    has_openfda = bool(record.get("openfda"))
    names = (
        get_openfda_values(record, "substance_name") if has_openfda else read_active_names(record)
    )
    text = " ".join(get_texts(record, "active_ingredient"))
    first_words = ["".join(list_words(name)[:1]) for name in names]
    strengths = [_find_strength(word, text) for word in first_words]
    is_unambiguous = (
        len(get_openfda_values(record, "product_ndc")) == 1
        and len(set(first_words)) == len(names)
        and all(strengths)
    )
    ingredients = [
        ActiveIngredient(
            name=format_display_name(name), strength=strength if is_unambiguous else None
        )
        for name, strength in zip(names, strengths, strict=True)
    ]
    # `substance_name` is unordered, and a combined strength must follow the printed order.
    lowercase_text = text.lower()
    return sorted(ingredients, key=lambda item: lowercase_text.find(item.name.split()[0].lower()))


def find_dosage_form(record: JsonObject) -> str | None:
    units = " ".join(_DOSE_UNIT.findall(" ".join(get_texts(record, "active_ingredient"))))
    forms = {form.capitalize() for form in _FORM.findall(units)}
    return forms.pop() if len(forms) == 1 else None


def _find_strength(name_word: str, text: str) -> str | None:
    pattern = rf"\b{re.escape(name_word)}{_AMOUNT_AFTER_NAME}"
    amounts = set(re.findall(pattern, text, re.IGNORECASE))
    volumes = {volume for unit in _DOSE_UNIT.findall(text) for volume in _VOLUME.findall(unit)}
    if len(amounts) != 1 or len(volumes) > 1:
        return None
    number, unit = amounts.pop()
    if unit == "%":
        return f"{number}%"
    amount = f"{number} {unit if unit == 'IU' else unit.lower()}"
    return f"{amount}/{volumes.pop().replace('gram', 'g')}" if volumes else amount
