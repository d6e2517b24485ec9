"""Parses a typed name into terms and amounts."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from doseleaf.errors import InvalidRequestError
from doseleaf.identification.names.amounts import Amount, find_amounts, remove_amounts
from doseleaf.identification.names.word_classes import (
    CORPORATE_WORDS,
    FORM_BY_WORD,
    MODIFIER_WORDS,
    STOP_WORDS,
)
from doseleaf.identification.names.words import fold_text, split_name_words, split_provider_tokens

MAX_TERM_COUNT = 20
MIN_PREFIX_LENGTH = 3

_PRODUCT_CODE = re.compile(r"(?:(?:ndc|upc|ean|gtin)[ :#]*)?([0-9][0-9 -]*)")
_MIN_CODE_DIGIT_COUNT = 8
# What a pharmacy prints around the name. "Once Daily" and "One A Day" are product names.
_PHARMACY_WORDING = re.compile(
    r"""\b(?:take\ (?:[0-9]{1,2}|one|two)(?![0-9.])|once\ (?:a|per)\ day
    |(?:twice|(?:[2-6]|two|three|four)\ times)(?:\ a|\ per)?\ (?:day|daily)
    |every\ (?:day|morning|evening|night|[0-9]{1,2}\ hours)|by\ mouth|as\ needed|at\ bedtime
    |with\ (?:food|meals)|generic|rx[\ #:]{0,3}[0-9]{5,12})\b""",
    re.VERBOSE,
)
_DASHES = re.compile("[\u2010-\u2015\u2212]")


class TermRole(Enum):
    KEYWORD = auto()
    """Part of a product, ingredient or maker name. A listed product must match the keywords."""
    MODIFIER = auto()
    FORM = auto()
    NUMBER = auto()


@dataclass(frozen=True)
class Term:
    word: str
    role: TermRole


@dataclass(frozen=True)
class NameQuery:
    terms: tuple[Term, ...]
    amounts: tuple[Amount, ...]
    provider_tokens: tuple[str, ...]

    @property
    def keywords(self) -> list[str]:
        """The keywords as typed, except that those too short to search by come last."""
        words = [term.word for term in self.terms if term.role is TermRole.KEYWORD]
        return sorted(words, key=lambda word: len(word) < MIN_PREFIX_LENGTH)


def parse_product_code(text: str) -> str | None:
    """Returns the digits and hyphens of a typed NDC or UPC, or None if `text` is a name."""
    match = _PRODUCT_CODE.fullmatch(_DASHES.sub("-", fold_text(text)))
    if match is None or sum(map(str.isdigit, match[1])) < _MIN_CODE_DIGIT_COUNT:
        return None
    return re.sub("[ -]+", "-", match[1]).strip("-")


def parse_query(text: str) -> NameQuery:
    """Raises InvalidRequestError if `text` has no Latin letter or digit."""
    if not split_name_words(text):
        raise InvalidRequestError("query must contain a Latin letter or a digit.")
    name = _PHARMACY_WORDING.sub(" ", remove_amounts(text))
    words = [word for word in split_name_words(name) if word not in STOP_WORDS]
    words = list(dict.fromkeys(words or split_name_words(text)))[:MAX_TERM_COUNT]
    terms = [Term(word, _classify_word(word)) for word in words]
    if all(term.role is not TermRole.KEYWORD for term in terms):
        # "Extra Strength Pain Relief" is a whole product name.
        terms = [Term(word, TermRole.KEYWORD) for word in words]
    provider_tokens = split_provider_tokens(_PHARMACY_WORDING.sub(" ", fold_text(text)))
    return NameQuery(tuple(terms), tuple(find_amounts(text)), tuple(provider_tokens))


def _classify_word(word: str) -> TermRole:
    if not word.isalpha():
        return TermRole.NUMBER
    if word in FORM_BY_WORD:
        return TermRole.FORM
    if word in MODIFIER_WORDS or word in CORPORATE_WORDS:
        return TermRole.MODIFIER
    return TermRole.KEYWORD
