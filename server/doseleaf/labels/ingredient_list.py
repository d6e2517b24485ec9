"""Accumulates a label's ingredient names, synonyms and statements without duplicates."""

import re

from doseleaf.labels.schemas import IngredientSynonyms
from doseleaf.labels.text.sentences import list_words, normalize_whitespace

# "Free form" and "free fatty acids" describe a molecule and claim no absence.
ABSENCE_COMPOUND = re.compile(
    r"\b(?:\w+- (?:and|or) )?\w+[- ]free\b(?![- ](?:form|acid|base|fatty|amino|range|of|from)\b)"
    r"|\bnon[- ]dairy\b",
    re.IGNORECASE,
)
_ABSENCE_CLAIM = re.compile(
    rf"{ABSENCE_COMPOUND.pattern}|\b(?:free of|free from|without|(?-i:no|No)(?! #?\d)) [^)]*",
    re.IGNORECASE,
)


class IngredientList:
    """Names and synonyms hold no absence claim; a name printed with one is also a statement."""

    def __init__(self) -> None:
        self._names: dict[str, str] = {}
        self._synonyms: dict[str, dict[str, str]] = {}
        self._statements: dict[str, str] = {}

    def add_name(self, printed_name: str) -> None:
        name = _remove_absence_claims(printed_name)
        if name != printed_name:
            self.add_statement(printed_name)
        _add_text(self._names, name)

    def add_synonym(self, printed_name: str, printed_synonym: str) -> None:
        self.add_name(printed_name)
        name = self._names.get(_remove_absence_claims(printed_name).lower())
        synonym = _remove_absence_claims(printed_synonym)
        if name and list_words(synonym) not in ([], list_words(name)):
            _add_text(self._synonyms.setdefault(name, {}), synonym)

    def add_statement(self, statement: str) -> None:
        _add_text(self._statements, statement)

    def get_names(self) -> list[str]:
        return list(self._names.values())

    def get_synonyms(self) -> list[IngredientSynonyms]:
        return [
            IngredientSynonyms(ingredient=name, synonyms=list(synonyms.values()))
            for name, synonyms in self._synonyms.items()
        ]

    def get_statements(self) -> list[str]:
        return list(self._statements.values())


def _remove_absence_claims(name: str) -> str:
    remainder, claim_count = _ABSENCE_CLAIM.subn("", name)
    return normalize_whitespace(remainder.replace("()", "")).strip(" ,:") if claim_count else name


def _add_text(texts_by_key: dict[str, str], text: str) -> None:
    if any(character.isalnum() for character in text):
        texts_by_key.setdefault(text.lower(), text)
