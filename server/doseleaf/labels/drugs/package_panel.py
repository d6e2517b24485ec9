"""Reads a dosage form and a strength from the text of a label's packages, if it states only one."""

import re

from doseleaf.labels.drugs.fields import get_openfda_values, get_texts
from doseleaf.providers.json_client import JsonObject

_FORM_BY_WORD = {
    "tablet": "Tablet",
    "caplet": "Tablet",
    "capsule": "Capsule",
    "softgel": "Capsule",
    "lozenge": "Lozenge",
    "suppository": "Suppository",
    "suspension": "Suspension",
    "solution": "Solution",
    "syrup": "Syrup",
    "injection": "Injection",
    "cream": "Cream",
    "ointment": "Ointment",
    "lotion": "Lotion",
    "spray": "Spray",
    "patch": "Patch",
}
# For other forms, an amount can be that of a container or of a volume.
_UNIT_DOSE_FORMS = ("Tablet", "Capsule")
# "Capsule-shaped" describes a tablet.
_FORM_WORD = re.compile(rf"\b({'|'.join(_FORM_BY_WORD)})s?\b(?![ -]shape)")
_RELEASE = re.compile(r"\b(extended|delayed)[ -]{0,3}release")
# The prefix and the suffix find a ratio such as "5/325 mg" or "20 mg/mL".
_AMOUNT = re.compile(r"([0-9][0-9,./]{0,15}|\.[0-9]{1,4}) ?(mg|mcg)\b( ?/ ?[0-9m]| per [0-9m])?")
_PLAIN_NUMBER = re.compile(r"[1-9][0-9]{0,3}(?:\.[0-9]+)?|[1-9],[0-9]{3}|0\.[0-9]+")


def find_package_form(record: JsonObject) -> str | None:
    """Returns the form as the NDC Directory spells it, such as "Tablet, extended release"."""
    text = _get_package_text(record)
    forms = {_FORM_BY_WORD[word] for word in _FORM_WORD.findall(text)}
    releases = {f"{release} release" for release in _RELEASE.findall(text)}
    return ", ".join([*forms, *releases]) if len(forms) == 1 and len(releases) <= 1 else None


def find_package_strength(record: JsonObject) -> str | None:
    """Returns the one amount that the packages of a single-ingredient tablet or capsule state.

    A label of several products can have package text for only some of them, so Drug Facts or the
    list of strengths must state the same amount and no other.
    """
    if len(get_openfda_values(record, "substance_name")) != 1:
        return None
    amounts = set(_AMOUNT.findall(_get_package_text(record)))
    if len(amounts) != 1 or not (find_package_form(record) or "").startswith(_UNIT_DOSE_FORMS):
        return None
    stated_text = " ".join(get_texts(record, "active_ingredient", "dosage_forms_and_strengths"))
    stated_amounts = set(_AMOUNT.findall(stated_text.lower()))
    if len(get_openfda_values(record, "product_ndc")) == 1:
        # A repackager of one strength keeps the maker's list of all strengths.
        is_confirmed = not stated_amounts or amounts <= stated_amounts
    else:
        is_confirmed = amounts == stated_amounts
    number, unit, ratio_suffix = amounts.pop()
    is_plain_amount = _PLAIN_NUMBER.fullmatch(number) and not ratio_suffix
    return f"{number} {unit}" if is_confirmed and is_plain_amount else None


def _get_package_text(record: JsonObject) -> str:
    return " ".join(get_texts(record, "package_label_principal_display_panel")).lower()
