"""Collects every ingredient that a drug label lists, for the allergy match on the phone."""

import re

from doseleaf.labels.display_names import format_display_name
from doseleaf.labels.drugs.fields import get_openfda_values, get_texts
from doseleaf.labels.drugs.ingredient_statements import (
    INACTIVE_INGREDIENT_CUE,
    list_description_statements,
    list_notice_statements,
    list_product_data_statements,
)
from doseleaf.labels.drugs.section_definitions import (
    ACTIVE_INGREDIENTS,
    INACTIVE_INGREDIENTS,
    strip_heading,
)
from doseleaf.labels.ingredient_list import ABSENCE_COMPOUND, IngredientList
from doseleaf.labels.text.sentences import NEGATION, list_words, split_at, split_sentences
from doseleaf.providers.json_client import JsonObject

MAX_NAME_LENGTH = 80

_UNCERTAIN_PRESENCE = re.compile(r"may (?:also )?contain|one or more", re.IGNORECASE)
_PROSE = re.compile(r"\bcontains?\b|\bfacility\b|:|\bfree\W{0,3}$", re.IGNORECASE)
_CONTACT_TEXT = re.compile(r"\bQuestions(?:\?| or comments)", re.IGNORECASE)
_LIST_PUNCTUATION = re.compile(r"[(\[)\]]|[;•]|,(?!\d)| - ")
_REFERRAL = re.compile(r"(?:please )?(?:see|refer)\b|n/?a\b|not a", re.IGNORECASE)
_INVERTED_NAME = re.compile(
    r"\b(STARCH|CELLULOSE|LACTOSE|LECITHIN|GELATIN|OIL|WAX), (?!UNSPECIFIED)([A-Z]{3,})\b"
)
_COMMON_EXCIPIENT = re.compile(
    r"""water|alcohol|\w*cellulose|hypromelloses?|starch|stear\w+|sucrose|lactose|dextrose|mannitol
    |sorbitol|polysorbate|\w*povidones?|dioxide|talc|gelatin|glycerin|glycol|petrolatum|paraffin
    |\w*paraben|edetate|hydroxide|hydrochloric|citric|histidine|albumin|trehalose|norflurane
    |phosphate|\w*siloxane""",
    re.VERBOSE,
)


def collect_drug_ingredients(record: JsonObject) -> IngredientList:
    ingredients = IngredientList()
    for name in get_openfda_values(record, "substance_name"):
        ingredients.add_name(format_display_name(name))
    for text in _get_inactive_texts(record):
        _add_inactive_text(ingredients, text)
    product_data_statements = list_product_data_statements(record)
    for statement in [
        *(
            strip_heading(ACTIVE_INGREDIENTS, text)
            for text in get_texts(record, "active_ingredient")
        ),
        *list_description_statements(record),
        *list_notice_statements(record),
        *product_data_statements,
    ]:
        ingredients.add_statement(statement)
    for match in _INVERTED_NAME.finditer(" ".join(product_data_statements)):
        ingredients.add_synonym(match.group().capitalize(), f"{match[2]} {match[1]}".lower())
    return ingredients


def has_inactive_ingredient_data(record: JsonObject) -> bool:
    if any(not _REFERRAL.match(text) for text in _get_inactive_texts(record)):
        return True
    statements = list_description_statements(record)
    if any(map(INACTIVE_INGREDIENT_CUE.search, statements)):
        return True
    # Other lists mark no ingredient as inactive, and some labels list only active ones.
    active_texts = get_texts(record, "active_ingredient") + get_openfda_values(
        record, "substance_name", "generic_name", "brand_name"
    )
    listing_texts = get_texts(record, "spl_product_data_elements") + [
        text for text in statements if "contains" in text and not NEGATION.search(text)
    ]
    other_words = set(list_words(" ".join(listing_texts))) - set(list_words(" ".join(active_texts)))
    return any(_COMMON_EXCIPIENT.fullmatch(word) for word in other_words)


def _get_inactive_texts(record: JsonObject) -> list[str]:
    texts = get_texts(record, "inactive_ingredient")
    return list(filter(list_words, (strip_heading(INACTIVE_INGREDIENTS, text) for text in texts)))


def _add_inactive_text(ingredients: IngredientList, text: str) -> None:
    # A footnote such as "*may contain" qualifies names in other sentences.
    if _UNCERTAIN_PRESENCE.search(text):
        ingredients.add_statement(text)
        return
    if contact_text := _CONTACT_TEXT.search(text):
        ingredients.add_statement(text[contact_text.start() :])
        text = text[: contact_text.start()]
    for sentence in split_sentences(text):
        for item in [sentence] if _is_prose(sentence) else _split_list(sentence):
            if _is_prose(item) or len(item) > MAX_NAME_LENGTH:
                ingredients.add_statement(item)
            else:
                ingredients.add_name(re.sub(r"^and ", "", item.strip(",;•-.* ")))


def _is_prose(text: str) -> bool:
    """A claim within one name, as in "dye-free flavor", leaves the rest of a list intact."""
    remainder = re.sub(r"(?i)\bnon-\w+", "", ABSENCE_COMPOUND.sub("", text))
    return bool(NEGATION.search(remainder) or _PROSE.search(text))


def _split_list(text: str) -> list[str]:
    """Splits at separators outside brackets. The comma of "1,2-hexanediol" is no separator."""
    boundaries = []
    depth = 0
    for match in _LIST_PUNCTUATION.finditer(text):
        if match.group() in "([":
            depth += 1
        elif match.group() in ")]":
            depth = max(0, depth - 1)
        elif depth == 0:
            boundaries.append(match.end())
    return split_at(text, boundaries)
