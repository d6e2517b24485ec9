"""Recognizes a person's name or address on any label, even one that is cropped to a few lines.

A given name identifies the surname beside it. Some of both are product words, as in "Ginger Rose".
"""

import re
from collections.abc import Sequence
from itertools import pairwise

from doseleaf.identification.names.vocabulary import Vocabulary
from doseleaf.identification.photos.package_words import COMMON_WORDS
from doseleaf.identification.photos.word_recovery import resolve_token

MIN_SURNAME_LENGTH = 3
MIN_JOINED_GIVEN_NAME_LENGTH = 4
# A misread word that is corrected to one of this length is an ingredient, not a surname.
MIN_INGREDIENT_LENGTH = 9

_GIVEN_NAME_TEXT = """
alan albert alice allegra amanda amber amy ana andrew angela ann anna anne anthony april arthur
ashley barbara basil betty beverly bonnie brenda brian bruce camila carl carlos carmen carol
carolyn catherine charles cheryl christine christopher crystal cynthia daisy daniel david dawn
deborah debra dennis diana diane dolores donald donna doris dorothy douglas edward elizabeth emily
emma eric errin eugene evelyn faith fern flora frances frank fred gary george gerald ginger gloria
grace gregory harold harry hazel heather helen henry holly hope howard irene iris ivy jack james
jane janet janice jasmine jason jean jeffrey jennifer jerry jessica joan joe john jose joseph joy
joyce juan judith judy julie june karen katherine kathleen kenneth kevin kimberly larry laura
laurel lawrence lily linda lisa lois louis louise luis margaret maria marie marilyn marjorie mark
martha mary matthew melissa michael michelle mildred myrtle nancy nora norma olive opal pamela
patricia patrick paul pearl peggy peter philip phyllis ralph raymond rebecca richard rita robert
roger ronald rosa rose rosemary roy ruby ruth sage samuel sandra sarah scott sharon shirley stephen
steven susan teresa terry theresa thomas timothy viola violet virginia walter wayne william willie
willow
"""
_PRODUCT_WORD_SURNAME_TEXT = """
ash bean bell berry best birch black brown bush cherry day fields fish forest fox gold good gray
green hall hawthorn hill king lamb lee long love marsh may moon moss park price reed rice rich
salmon silver snow stone strong sweet waters wells west white winter wolf wood woods young
"""
GIVEN_NAMES = frozenset(_GIVEN_NAME_TEXT.split())
_SURNAMES = GIVEN_NAMES.union(_PRODUCT_WORD_SURNAME_TEXT.split())

# "300 mg St. John's Wort" and "81 mg St. Joseph" are products.
_STREET = re.compile(
    r"\d{1,6} ?(?:[a-z.]{1,20} ){1,3}"
    r"(?:ave|avenue|blvd|circle|court|drive|hwy|lane|ln|rd|road|st(?!\.? ?jo)|street|terrace)\b",
    re.IGNORECASE,
)
_STATE_AND_ZIP_CODE = re.compile(r"[A-Za-z][, ]{1,2}[A-Z]{2} ?\d{5}(?:-\d{4})?$")


def is_address(text: str) -> bool:
    return bool(_STREET.match(text) or _STATE_AND_ZIP_CODE.search(text))


def remove_person_names(
    tokens: Sequence[str], vocabulary: Vocabulary, *, has_comma: bool
) -> list[str]:
    """A surname comes first only before a comma: "Fernway Ginger" is a maker and its product."""
    name_indices = {
        index for index, token in enumerate(tokens) if _is_joined_name(token, vocabulary)
    }
    indices_without_initials = [index for index, token in enumerate(tokens) if len(token) > 1]
    for first, second in pairwise(indices_without_initials):
        if _is_full_name(tokens[first], tokens[second], vocabulary) or (
            has_comma and _is_full_name(tokens[second], tokens[first], vocabulary)
        ):
            name_indices.update(range(first, second + 1))
    return [token for index, token in enumerate(tokens) if index not in name_indices]


def _is_joined_name(token: str, vocabulary: Vocabulary) -> bool:
    return token not in vocabulary and any(
        _is_full_name(token[:length], token[length:], vocabulary)
        for length in range(MIN_JOINED_GIVEN_NAME_LENGTH, len(token))
    )


def _is_full_name(given_name: str, surname: str, vocabulary: Vocabulary) -> bool:
    return given_name in GIVEN_NAMES and (
        surname in _SURNAMES or _can_be_surname(surname, vocabulary)
    )


def _can_be_surname(token: str, vocabulary: Vocabulary) -> bool:
    """Makers bear surnames, so only a product word or a common word rules one out."""
    if len(token) < MIN_SURNAME_LENGTH or not token.isalpha() or vocabulary.is_product_word(token):
        return False
    return not any(
        word in COMMON_WORDS
        or (len(word) >= MIN_INGREDIENT_LENGTH and vocabulary.is_product_word(word))
        for word in resolve_token(token, vocabulary, is_alone=True)
    )
