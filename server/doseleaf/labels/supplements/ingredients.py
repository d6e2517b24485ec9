"""Collects every ingredient that a supplement label lists, for the allergy match on the phone."""

import re

from doseleaf.labels.ingredient_list import IngredientList
from doseleaf.labels.schemas import ActiveIngredient
from doseleaf.labels.supplements.rows import (
    format_amount,
    format_entry,
    get_name,
    get_other_ingredients,
    is_nutrition_line,
    iterate_rows,
)
from doseleaf.labels.supplements.statements import list_ingredient_statements
from doseleaf.labels.text.sentences import list_words, normalize_whitespace
from doseleaf.providers.json_client import JsonObject

_LIST_HEADING = re.compile(r"(?:contains?|less than|\d% or less)\b", re.IGNORECASE)
_UNCERTAIN_HEADING = re.compile(r"may (?:also )?contain", re.IGNORECASE)
_NONSPECIFIC_GROUP = re.compile(r"blend|header|unspecified|tbd|color|flavor|coating", re.I)
_NOTE_MARKUP_WORDS = frozenset(["form", "forms", "as", "from", "and", "alt", "name", "note"])


def collect_supplement_ingredients(record: JsonObject) -> IngredientList:
    ingredients = IngredientList()
    for statement in list_ingredient_statements(record):
        ingredients.add_statement(statement)
    for row in iterate_rows(record.get("ingredientRows")):
        _add_entry(ingredients, row, is_ingredient=not is_nutrition_line(row))
    for entry in get_other_ingredients(record):
        _add_entry(ingredients, entry, is_ingredient=True)
    ingredients.add_statement(get_other_ingredients_text(record))
    return ingredients


def get_other_ingredients_text(record: JsonObject) -> str:
    """Returns the unstructured list of other ingredients; the field often holds only a heading."""
    text = normalize_whitespace((record.get("otheringredients") or {}).get("text") or "")
    return text if set(list_words(text)) - {"other", "ingredients"} else ""


def list_active_ingredients(record: JsonObject) -> list[ActiveIngredient]:
    ingredients: dict[str, ActiveIngredient] = {}
    for row in iterate_rows(record.get("ingredientRows")):
        name = get_name(row)
        if name and not is_nutrition_line(row) and row.get("category") != "blend":
            amounts = {format_amount(quantity) for quantity in row.get("quantity") or []}
            amount = amounts.pop() if len(amounts) == 1 else ""
            strength = f"{amount} per serving" if amount else None
            ingredients.setdefault(name.lower(), ActiveIngredient(name=name, strength=strength))
    return list(ingredients.values())


def _add_entry(ingredients: IngredientList, entry: JsonObject, *, is_ingredient: bool) -> None:
    name = get_name(entry)
    _add_notes(ingredients, entry)
    if _UNCERTAIN_HEADING.match(name):
        ingredients.add_statement(format_entry(entry))
        return
    if _LIST_HEADING.match(name):
        ingredients.add_statement(format_entry(entry))
    elif is_ingredient:
        _add_name(ingredients, entry)
    for form in entry.get("forms") or []:
        _add_entry(ingredients, form, is_ingredient=True)


def _add_name(ingredients: IngredientList, entry: JsonObject) -> None:
    name = get_name(entry)
    ingredients.add_name(name)
    for alternate_name in entry.get("alternateNames") or []:
        ingredients.add_synonym(name, normalize_whitespace(alternate_name))
    # DSLD's group gives the common name of a trade or Latin name.
    group = normalize_whitespace(entry.get("ingredientGroup") or "")
    if not _NONSPECIFIC_GROUP.search(group) and not set(list_words(group)) <= set(list_words(name)):
        ingredients.add_synonym(name, group)


def _add_notes(ingredients: IngredientList, entry: JsonObject) -> None:
    """Most notes only restate the entry's name and forms."""
    known_text = " ".join([format_entry(entry), *(entry.get("alternateNames") or [])])
    known_words = _NOTE_MARKUP_WORDS.union(list_words(known_text))
    for key in ("notes", "description"):
        note = normalize_whitespace(entry.get(key) or "")
        if any(word.isalpha() and word not in known_words for word in list_words(note)):
            ingredients.add_statement(note)
